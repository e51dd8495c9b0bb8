import type {
  Payment,
  PaymentRequest,
} from '@smart-gas-meter/domain/wire/payments';
import type { RechargeMeter } from 'src/types/routes';

/** One top-up as this phone knows it, from just before Pay is sent until it is closed. */
export interface Receipt {
  request: PaymentRequest;
  meter: RechargeMeter;
  /** Null until the server answers. No page was shown by then, so no money can have moved. */
  payment: Payment | null;
  /** The customer cancelled, and the server has yet to hear of it. */
  cancelUnsent: boolean;
  /** The server heard the cancel, and the payment stayed Pending. */
  cancelRefused?: boolean;
  /** Left for later on purpose, so a launch does not open it. */
  setAside: boolean;
  /** The server no longer gives it out, so `payment` is only the last that this phone heard. */
  lapsed?: boolean;
  /** It ended unpaid and the customer is trying again. It is followed meanwhile, since gateways confirm late. */
  retried?: boolean;
  /** It has ended and been on screen, so it is held only in memory. */
  seen?: boolean;
  /** The supplier's, which a guest's phone keeps nowhere else. */
  utcOffsetMinutes?: number;
}

export type AnsweredReceipt = Receipt & { payment: Payment };

export const isAnswered = (receipt: Receipt): receipt is AnsweredReceipt =>
  receipt.payment !== null;

/** Where a payment stands, in the order that it moves. */
const STAGES = [
  'pending',
  'cancelled',
  'failed',
  'issued',
  'refused',
  'owed',
  'delivered',
  'refunded',
] as const;
export type Stage = (typeof STAGES)[number];

export function stageOf({ status, creditToken, owed }: Payment): Stage {
  switch (status) {
    case 'Created':
    case 'Pending':
      return 'pending';
    case 'Cancelled':
      return 'cancelled';
    case 'Failed':
      return 'failed';
    case 'Refunded':
      return 'refunded';
    case 'Success':
      if (owed) return 'owed';
      if (!creditToken || creditToken.state === 'Issued') return 'issued';
      return creditToken.state === 'Failed' ? 'refused' : 'delivered';
  }
}

/**
 * Replies can cross, and a late one must not take a receipt backwards. But an
 * unpaid payment can be Pending again, and a refused token can be replaced, so
 * the reply to a question asked since the last change always stands.
 */
export function latestOf(
  held: Payment | null,
  reply: Payment,
  heldWhenAsked: Payment | null,
): Payment {
  if (!held) return reply;
  if (heldWhenAsked && stageOf(held) === stageOf(heldWhenAsked)) return reply;
  return STAGES.indexOf(stageOf(held)) > STAGES.indexOf(stageOf(reply))
    ? held
    : reply;
}

/** Even Failed and Cancelled can change, since gateways confirm late. */
export const canStillChange = ({ payment, lapsed }: AnsweredReceipt) =>
  !lapsed && !['delivered', 'refunded'].includes(stageOf(payment));

/** Nobody knows yet whether money was taken. */
export const isPending = ({ payment, lapsed }: Receipt) =>
  !lapsed && payment !== null && stageOf(payment) === 'pending';

export const isUnpaid = ({ payment }: Receipt) =>
  payment?.status === 'Failed' || payment?.status === 'Cancelled';
