import { api, dataOf } from '../networking/api';
import type { Difference, PaymentFile } from '../networking/records';
import { money } from '../utils/format';
import { act, WHY } from './act';

const refundPayment = ({ reference, amount, method }: PaymentFile) =>
  act({
    title: `Refund ${reference}`,
    call: 'POST /backoffice/payments/{reference}/refund',
    fields: { note: WHY },
    effect: () =>
      ({
        Gateway: `${money(amount)} goes back to the payer through the gateway, and the token is withdrawn.`,
        Cash: `The token is withdrawn. You hand ${money(amount)} back to the customer.`,
        Goodwill: `The token for ${money(amount)} is withdrawn. No money changes hands.`,
      })[method],
    confirm: `Refund ${money(amount)}`,
    async run(body) {
      const { data } = await api.POST(
        '/backoffice/payments/{reference}/refund',
        { params: { path: { reference } }, body },
      );
      if (data?.refund?.state === 'Failed')
        throw new Error('The gateway refused the refund. No money has moved.');
      return data?.status === 'Refunded'
        ? `${money(amount)} is refunded.`
        : 'The refund has begun. The gateway has yet to confirm it.';
    },
  });

const closePayment = ({ reference, amount, meterCreditTotal }: PaymentFile) =>
  act({
    title: `Count ${reference} as delivered`,
    call: 'POST /backoffice/payments/{reference}/close',
    fields: { note: WHY },
    effect: () =>
      `${money(amount)} counts as on the meter, and can never be refunded. This is refused unless the meter's lifetime credit of ${money(meterCreditTotal)} includes it.`,
    confirm: 'Count as delivered',
    async run(body) {
      await api.POST('/backoffice/payments/{reference}/close', {
        params: { path: { reference } },
        body,
      });
      return `${reference} counts as delivered.`;
    },
  });

/** What can be done about a token that the meter will not take. */
export const remediesFor = (file: PaymentFile) => ({
  'Refund': file.refundable && refundPayment(file),
  'Count as delivered': file.closable && closePayment(file),
});

export const explainDifference = ({ gatewayRef }: Difference) =>
  act({
    title: 'Mark as put right',
    call: 'POST /backoffice/discrepancies/{gatewayRef}/resolve',
    fields: { note: { ...WHY, label: 'What was done' } },
    effect: () => 'It leaves this list. No money moves.',
    confirm: 'Mark as put right',
    async run(body) {
      await api.POST('/backoffice/discrepancies/{gatewayRef}/resolve', {
        params: { path: { gatewayRef } },
        body,
      });
      return 'It is marked as put right.';
    },
  });

const OUTCOMES = {
  Credited: 'It is credited, and its token is on its way.',
  Refunded: 'It is refunded.',
  RefundStarted: 'The refund has begun. The gateway has yet to confirm it.',
};

export const creditDifference = ({
  gatewayRef,
  amount,
  currency,
}: Difference) =>
  act({
    title: 'Credit this money',
    call: 'POST /backoffice/discrepancies/{gatewayRef}/credit',
    fields: {
      consumerNumber: {
        label: 'Consumer number',
        optional: true,
        hint: 'Only for a payment that we have no record of.',
      },
      note: WHY,
    },
    effect: ({ consumerNumber }) =>
      `${money(amount, currency)} becomes a token for ${consumerNumber ? `consumer number ${consumerNumber}` : 'the meter that it was paid for'}.`,
    confirm: 'Credit it',
    async run({ consumerNumber, note }) {
      const { outcome } = await dataOf(
        api.POST('/backoffice/discrepancies/{gatewayRef}/credit', {
          params: { path: { gatewayRef } },
          body: { note, consumerNumber: consumerNumber || undefined },
        }),
      );
      return OUTCOMES[outcome];
    },
  });

export const refundDifference = ({
  kind,
  gatewayRef,
  amount,
  currency,
}: Difference) =>
  act({
    title: 'Refund this money',
    call: 'POST /backoffice/discrepancies/{gatewayRef}/refund',
    fields: {
      how: {
        label: 'How',
        initial: kind === 'NotCredited' ? 'byHand' : 'gateway',
        choices: {
          gateway: 'Through the gateway',
          byHand: 'It was returned at the processor',
        },
      },
      note: WHY,
    },
    effect: ({ how }) =>
      `${money(amount, currency)} ${how === 'byHand' ? 'is recorded as returned' : 'goes back to the payer'}, and can no longer be credited.`,
    confirm: 'Refund it',
    async run({ how, note }) {
      const { outcome } = await dataOf(
        api.POST('/backoffice/discrepancies/{gatewayRef}/refund', {
          params: { path: { gatewayRef } },
          body: { note, byHand: how === 'byHand' },
        }),
      );
      return OUTCOMES[outcome];
    },
  });
