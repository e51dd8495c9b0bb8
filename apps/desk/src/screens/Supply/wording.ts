import { owingWords } from '../../acts/handoverActs';
import type { Tone } from '../../common/Tag';
import type { Payment, PaymentFile, Supply } from '../../networking/records';
import { inWords, money } from '../../utils/format';

type Position = Supply['money'];
type Advice = [tone: Tone, headline: string, detail: string];

const NEEDS_ENGINEER: Partial<Record<string, Advice>> = {
  Tamper: [
    'problem',
    'Send an engineer: the meter reports tampering',
    'It keeps the valve shut until that is cleared. Paying will not bring the gas back.',
  ],
  RefusesCredit: [
    'problem',
    'Send an engineer: the meter refuses credit',
    'Tell the caller not to pay again. Replace the meter, or have Finance refund what was refused.',
  ],
};
const NEEDS_METER: Advice = [
  'problem',
  'Fit a new meter: this one is out of service',
  'The caller cannot pay until it is replaced.',
];

function deliveryAdvice({
  waiting,
  creditMayBeDelayed,
  waitingRestoresGas,
}: Position): Advice {
  const how = creditMayBeDelayed
    ? 'The meter is off its network. Read out the digits for its keypad, or have the caller sync from the app beside it.'
    : 'It should arrive over the network shortly. The digits also work on the keypad.';
  return [
    'caution',
    `${money(waiting)} of credit is waiting for the meter`,
    `${how}${waitingRestoresGas ? ' That brings the gas back, so have them turn every appliance off first.' : ''}`,
  ];
}

/** The clerk's words for the step that the server has worked out. */
export function adviceFor({ money: position, owed }: Supply): Advice {
  const caveat = position.creditMayBeDelayed
    ? ' The meter is off its network and may have run out since, so ask what it shows.'
    : '';
  const advice: Record<Position['nextStep'], Advice> = {
    SupplyClosed: [
      'neutral',
      'This customer has moved out',
      `${Number(owed) ? owingWords(owed) : 'Nothing is owed'}. Nobody can pay into this supply.`,
    ],
    AskSupplier: NEEDS_ENGINEER[position.supplierReason ?? ''] ?? NEEDS_METER,
    DeliverCredit: deliveryAdvice(position),
    AwaitPayment: [
      'notice',
      `${money(position.pending)} is with the bank`,
      'The bank has not answered yet. Tell the caller not to pay again: the credit follows by itself.',
    ],
    ClaimRefused: [
      'problem',
      `The meter refused ${money(position.refused)}`,
      'We owe it to the customer. Open the payment below, where Finance can refund it.',
    ],
    Pay: [
      'problem',
      `The caller needs to pay at least ${money(position.leastToPay ?? 0)}`,
      `${Number(position.waiting) ? 'The waiting credit does not clear the debt' : 'The credit has run out'}. Quick Pay in the app needs only the consumer number.`,
    ],
    PaySoon: [
      'caution',
      'The balance is low',
      `No payment is waiting. Suggest a top-up.${caveat}`,
    ],
    Nothing: [
      'good',
      'All that was paid is on the meter',
      `If the caller has paid more than shows below, search for the reference on their receipt.${caveat}`,
    ],
  };
  return advice[position.nextStep];
}

const ROUTES = {
  Network: 'On the meter, by network',
  Bluetooth: 'On the meter, by Bluetooth',
  Unknown: 'On the meter',
};

/** `place` is the server's word on a token that no meter has signed for. */
export function whereIs(
  payment: Payment,
  place?: Position['tokens'][number]['place'],
): [Tone, string] {
  const { status, tokenState, route } = payment;
  if (status === 'Refunded') return ['notice', 'Refunded'];
  if (status === 'Created' || status === 'Pending')
    return payment.abandoned
      ? ['neutral', 'Started, not paid']
      : ['caution', 'With the bank'];
  if (status !== 'Success') return ['neutral', `${status}, not paid`];
  if (payment.owed) return ['notice', 'Owed after the move'];
  if (route || place === 'OnMeter') return ['good', ROUTES[route ?? 'Unknown']];
  if (place === 'Void') return ['notice', 'For an earlier meter'];
  return place === 'Refused' || tokenState === 'Failed'
    ? ['problem', 'Refused by the meter']
    : ['caution', 'Waiting for the meter'];
}

const FAILURES: Partial<Record<string, string>> = {
  Old: 'Too old for the meter',
  KeyExpired: "The meter's key has expired",
  NotAuthentic: "Our key is not the meter's",
  Unsupported: 'The meter cannot read it',
  TidTaken: 'Another token had its number',
  Unexplained: "Called used, but the meter's total does not show it",
};

export const failureOf = ({ failure }: PaymentFile) =>
  failure && (FAILURES[failure] ?? inWords(failure));
