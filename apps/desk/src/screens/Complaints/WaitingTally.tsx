import { Tally } from '../../common/Tally';
import { useQueue } from '../../hooks/useQueue';

export function WaitingTally() {
  const pages = useQueue('Waiting');
  const isUrgent = pages.data?.some(
    ({ category, overdue }) => category === 'Leak' || overdue,
  );
  return <Tally pages={pages} tone={isUrgent ? 'problem' : 'neutral'} />;
}
