import type { Notice } from '@smart-gas-meter/domain/wire/notices';
import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { t } from 'src/i18n';
import type { PhoneNotification } from 'src/types/notifications';
import { amountLabel, moneyLabel } from 'src/utils/format';
import { meterName } from 'src/utils/meters';

type MeterNotice = Extract<Notice, { meterId: string }>;

function figureOf(notice: MeterNotice): string {
  switch (notice.kind) {
    case 'LowBalance':
      return moneyLabel(notice.balance, notice.currency);
    case 'CreditArrived':
      return moneyLabel(notice.credited, notice.currency);
    case 'PaymentConfirmedLate':
      return amountLabel(notice.amount, notice.currency);
  }
}

/** Null for a kind that only a later release knows. */
export function notificationFor(
  notice: Notice,
  meters: Meter[],
): PhoneNotification | null {
  switch (notice.kind) {
    case 'ComplaintChanged':
      return {
        id: notice.complaintId,
        title: t('accounts.notices.ComplaintChanged.title', {
          reference: notice.reference,
        }),
        body: t('accounts.notices.ComplaintChanged.body', {
          status: t(`complaints.status.${notice.status}`),
        }),
        target: { opens: 'complaint', id: notice.complaintId },
      };
    case 'LowBalance':
    case 'CreditArrived':
    case 'PaymentConfirmedLate': {
      const meter = meters.find(({ id }) => id === notice.meterId);
      const name = meter ? meterName(meter) : t('accounts.notices.yourMeter');
      return {
        // Only the latest word on a meter's balance is worth keeping in the tray.
        id: notice.kind === 'PaymentConfirmedLate' ? notice.id : notice.meterId,
        title: t(`accounts.notices.${notice.kind}.title`),
        body: t(`accounts.notices.${notice.kind}.body`, {
          name,
          figure: figureOf(notice),
        }),
        target: { opens: 'meter', id: notice.meterId },
      };
    }
    default:
      return null;
  }
}
