import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { useTranslation } from 'react-i18next';
import { NoticePanel } from 'src/components/common';
import { useMeter } from 'src/hooks';
import { dateTimeLabel, supplierMoment } from 'src/wording/dates';
import { closingOf } from 'src/wording/meterWords';

interface NoReadingsProps {
  meterId: string;
  from: CalendarDate;
  /** Given when the dates are not the latest. */
  onShowLatest?: () => void;
}

const NoReadings = ({ meterId, from, onShowLatest }: NoReadingsProps) => {
  const { t } = useTranslation();
  const meter = useMeter(meterId).data;
  if (meter?.closed)
    return (
      <NoticePanel
        icon="chart"
        title={t('statements.usage.emptyPastTitle')}
        message={closingOf(meter.closed, meter.currency).when}
      />
    );
  const readAt = meter?.lastReadingAt;
  if (onShowLatest || !readAt)
    return (
      <NoticePanel
        icon="chart"
        title={t('statements.usage.emptyPastTitle')}
        action={
          onShowLatest && {
            label: t('statements.usage.toLatest'),
            onPress: onShowLatest,
          }
        }
      />
    );
  // A reading within these dates that left no use can only be the opening one.
  return supplierMoment(readAt).format('YYYY-MM-DD') >= from ? (
    <NoticePanel
      icon="chart"
      title={t('statements.usage.emptyTitle')}
      message={t('statements.usage.emptyMessage')}
    />
  ) : (
    <NoticePanel
      icon="chart"
      title={t('statements.usage.emptyPastTitle')}
      message={t('statements.usage.silentSince', {
        when: dateTimeLabel(readAt),
      })}
    />
  );
};

export default NoReadings;
