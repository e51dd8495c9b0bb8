import { useTranslation } from 'react-i18next';
import type { IconName } from 'src/assets/icons/outlines';
import type { UnsentItem } from 'src/complaints/unsentItems';
import { unsentTitle } from 'src/wording/complaintWords';
import SummaryCard from './SummaryCard';

const ICONS: Partial<Record<UnsentItem['state'], IconName>> = {
  refused: 'alert',
  unconfirmed: 'clock',
};

interface UnsentCardProps {
  item: UnsentItem;
  onPress(): void;
}

const UnsentCard = ({
  item: { state, category, words, opens },
  onPress,
}: UnsentCardProps) => {
  const { t } = useTranslation();
  const tone = state === 'refused' ? 'problem' : 'caution';
  return (
    <SummaryCard
      title={unsentTitle(category)}
      icon={ICONS[state] ?? 'edit'}
      iconTone={tone}
      subtitle={t(`complaints.list.unsent.${state}.line`)}
      tag={{ label: t(`complaints.list.unsent.${state}.tag`), tone }}
      description={
        words ||
        t(`complaints.list.${'draftId' in opens ? 'photosOnly' : 'reopening'}`)
      }
      onPress={onPress}
    />
  );
};

export default UnsentCard;
