import type { Notice } from '@smart-gas-meter/domain/wire/notices';
import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { t } from 'src/i18n';
import type { PhoneNotification } from 'src/types/notifications';
import { amountLabel, moneyLabel } from 'src/utils/format';
import { meterName } from 'src/utils/meters';
import { calendarLabel } from 'src/wording/dates';
import { daysLeftLabel } from 'src/wording/meterWords';

type MeterNotice = Extract<Notice, { meterId: string }>;

function figureOf(notice: MeterNotice): string {
  switch (notice.kind) {
    case 'LowBalance':
    case 'GasOff':
    case 'GasOn':
      return moneyLabel(notice.balance, notice.currency);
    case 'PriceChange':
      return moneyLabel(notice.ratePerScm, notice.currency);
    case 'CreditArrived':
      // Not the credit: a screen beneath rounds that to fit its balances, and may differ by 0.01.
      return amountLabel(notice.amount ?? notice.credited, notice.currency);
    case 'PaymentConfirmedLate':
      return amountLabel(notice.amount, notice.currency);
  }
}

function newsOf(notice: MeterNotice, name: string): string {
  const facts = { name, figure: figureOf(notice) };
  return notice.kind === 'PriceChange'
    ? t('accounts.notices.PriceChange.body', {
        ...facts,
        fixed: moneyLabel(notice.fixedMonthly, notice.currency),
        date: calendarLabel(notice.validFrom),
      })
    : t(`accounts.notices.${notice.kind}.body`, facts);
}

function daysLeftOf(notice: MeterNotice): string | null {
  const words =
    notice.kind === 'LowBalance' ? daysLeftLabel(notice.daysLeft) : null;
  return words && t('accounts.notices.sentence', { words });
}

function nextStepOf(notice: MeterNotice): string | null {
  if (!('nextStep' in notice)) return null;
  const { nextStep, leastToPay, currency } = notice;
  switch (nextStep) {
    case 'Pay':
      return t('accounts.notices.nextStep.Pay', {
        least: amountLabel(leastToPay ?? 0, currency),
      });
    case 'PaySoon':
    case 'DeliverCredit':
    case 'ClaimRefused':
    case 'AskSupplier':
      return t(`accounts.notices.nextStep.${nextStep}`);
    default:
      return null;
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
        body:
          notice.replied && notice.status !== 'Resolved'
            ? t('complaints.repliedNotice')
            : t('accounts.notices.ComplaintChanged.body', {
                status: t(`complaints.status.${notice.status}`),
              }),
        target: { opens: 'complaint', id: notice.complaintId },
      };
    case 'LowBalance':
    case 'GasOff':
    case 'GasOn':
    case 'CreditArrived':
    case 'PriceChange':
    case 'PaymentConfirmedLate': {
      const meter = meters.find(({ id }) => id === notice.meterId);
      const name = meter ? meterName(meter) : t('accounts.notices.yourMeter');
      return {
        // Only the latest word on a meter's balance is worth keeping in the tray.
        id: ['PaymentConfirmedLate', 'PriceChange'].includes(notice.kind)
          ? notice.id
          : notice.meterId,
        title: t(`accounts.notices.${notice.kind}.title`),
        body: [newsOf(notice, name), daysLeftOf(notice), nextStepOf(notice)]
          .filter(Boolean)
          .join(' '),
        target: { opens: 'meter', id: notice.meterId },
      };
    }
    default:
      return null;
  }
}
