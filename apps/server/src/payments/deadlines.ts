import {
  DAY_MS,
  HOUR_MS,
  later,
  MINUTE_MS,
} from '@smart-gas-meter/domain/time';
import type { PaymentRow } from './tables';

export const CHECKOUT_LIFE_MS = 15 * MINUTE_MS;
/** Gateways confirm late, so a payment that ended unpaid is asked about for this long. */
const LATE_SUCCESS_MS = 3 * DAY_MS;
export const GUEST_RECEIPT_MS = 7 * DAY_MS;

const LONGEST_GAP_MS = 6 * HOUR_MS;

/** No question is put off for longer, unless by a clock that has since been put right. */
export const latestAsk = (now: Date) =>
  later(now, LONGEST_GAP_MS + CHECKOUT_LIFE_MS);

/** Each wait is as long as the whole wait so far, within bounds: most answers come early. */
export function nextTry(since: Date, now: Date, leastMs = MINUTE_MS): Date {
  const waitedMs = now.getTime() - since.getTime();
  return later(now, Math.min(Math.max(waitedMs, leastMs), LONGEST_GAP_MS));
}

export const isOpen = ({ status }: Pick<PaymentRow, 'status'>) =>
  status === 'Created' || status === 'Pending';

/** When to ask again after an answer that changed nothing; null to stop. */
export function nextAsk(payment: PaymentRow, now: Date): Date | null {
  const { endedAt, expiresAt } = payment;
  if (!endedAt) return now < expiresAt ? expiresAt : nextTry(expiresAt, now);
  return now < later(endedAt, LATE_SUCCESS_MS)
    ? nextTry(endedAt, now, CHECKOUT_LIFE_MS)
    : null;
}
