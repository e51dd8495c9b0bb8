import { t } from 'src/i18n';
import type { SyncedMeter } from 'src/sync/provisionalMeter';
import { waitingLabel } from 'src/topUp/advice';
import { sumLabel } from 'src/utils/format';
import { meterName, statusTag } from 'src/utils/meters';
import { ageLabel } from 'src/wording/dates';
import { todayLabel } from 'src/wording/meterWords';

/** What a meter's card shows, and the one sentence that a screen reader says for it. */
export function summaryOf(meter: SyncedMeter, now: Date) {
  const { credit, currency } = meter;
  const name = meterName(meter);
  const tag = statusTag(meter);
  const balance = sumLabel(credit.balance, currency);
  const reading = t('accounts.meter.lastReading', {
    age: ageLabel(meter.lastReadingAt, now),
  });
  const waiting =
    [
      credit.waiting > 0 &&
        t('credit.waiting.title', { waiting: waitingLabel(credit, currency) }),
      credit.refused > 0 &&
        t('credit.refused.title', { sum: sumLabel(credit.refused, currency) }),
    ]
      .filter(Boolean)
      .join('. ') || null;
  const spoken = [
    name,
    tag.label,
    t('accounts.meter.balanceOf', { balance }),
    waiting,
    reading,
    t('accounts.meter.serialOf', { serial: meter.serial }),
  ];
  return {
    name,
    tag,
    balance,
    reading,
    waiting,
    waitingLook:
      credit.refused > 0
        ? ({ name: 'alert', ink: 'problem' } as const)
        : ({ name: 'clock', ink: 'notice' } as const),
    today: todayLabel(meter, now),
    spoken: spoken.filter(Boolean).join(', '),
  };
}
