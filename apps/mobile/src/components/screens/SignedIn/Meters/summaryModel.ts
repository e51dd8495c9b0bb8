import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { t } from 'src/i18n';
import { moneyLabel } from 'src/utils/format';
import { hasWaitingCredit, meterName, statusTag } from 'src/utils/meters';
import { ageLabel } from 'src/wording/dates';
import { todayLabel } from 'src/wording/meterWords';

/** What a meter's card shows, and the one sentence that a screen reader says for it. */
export function summaryOf(meter: Meter, now: Date) {
  const name = meterName(meter);
  const tag = statusTag(meter);
  const balance = moneyLabel(meter.balance, meter.currency);
  const reading = t('accounts.meter.lastReading', {
    age: ageLabel(meter.lastReadingAt, now),
  });
  const waiting = hasWaitingCredit(meter)
    ? t('accounts.meter.waiting', {
        amount: moneyLabel(meter.waitingCredit, meter.currency),
      })
    : null;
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
    today: todayLabel(meter, now),
    spoken: spoken.filter(Boolean).join(', '),
  };
}
