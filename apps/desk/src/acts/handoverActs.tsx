import { Digits } from '../common/Digits';
import { Facts } from '../common/Facts';
import { api, dataOf } from '../networking/api';
import type { Supply } from '../networking/records';
import { money } from '../utils/format';
import { act, WHY } from './act';
import { decimalField, decimalOf } from './figures';
import { sameTenant } from './sameTenant';

const optionalFigure = (label: string) => ({
  ...decimalField(label),
  optional: true,
});
const figureIn = (typed: string) => (typed ? decimalOf(typed) : undefined);

const isDebt = (owed: string) => owed.startsWith('-');

export const owingWords = (owed: string) =>
  isDebt(owed)
    ? `They owe us ${money(owed.slice(1))}`
    : `We owe them ${money(owed)}`;

const NAME = { label: "Newcomer's name" };
const MOBILE = { label: "Newcomer's mobile", type: 'tel' } as const;

const moveOf = (
  typed: Record<'name' | 'mobile' | 'finalScm' | 'note', string>,
) => ({
  name: typed.name || undefined,
  mobile: typed.mobile || undefined,
  finalScm: figureIn(typed.finalScm),
  note: typed.note,
});

export const recordMove = (supply: Supply) =>
  act({
    title: 'Record a move',
    call: 'POST /backoffice/consumers/{consumerNumber}/move',
    intro: `${supply.customerName} moves out now. With no newcomer, the home stands empty.`,
    fields: {
      name: { ...NAME, optional: true },
      mobile: { ...MOBILE, optional: true },
      finalScm: optionalFigure('Register now, in SCM'),
      note: WHY,
    },
    check: sameTenant(supply),
    async effect(typed) {
      const { closingBalance, waitingCredit, owed } = await dataOf(
        api.POST('/backoffice/consumers/{consumerNumber}/move/preview', {
          params: { path: supply },
          body: moveOf(typed),
        }),
      );
      return (
        <>
          <Facts
            of={{
              'Moves out': supply.customerName,
              'Closing balance': money(closingBalance),
              'Credit still waiting':
                Number(waitingCredit) > 0 && money(waitingCredit),
              'To settle': <b>{owingWords(owed)}</b>,
              'Moves in': typed.name
                ? `${typed.name}, ${typed.mobile}`
                : 'Nobody',
            }}
          />
          <p>
            The meter goes to zero, so the gas stops until a newcomer pays. This
            cannot be undone.
          </p>
        </>
      );
    },
    confirm: 'Record the move',
    async run(typed, requestId) {
      const { owed } = await dataOf(
        api.POST('/backoffice/consumers/{consumerNumber}/move', {
          params: { path: supply },
          body: { ...moveOf(typed), requestId },
        }),
      );
      return `${supply.customerName} has moved out. ${owingWords(owed)}.`;
    },
  });

export const recordMoveIn = (supply: Supply) =>
  act({
    title: 'Move someone in',
    call: 'POST /backoffice/consumers/{consumerNumber}/move',
    fields: { name: NAME, mobile: MOBILE, note: WHY },
    check: sameTenant(supply),
    async effect(body) {
      await api.POST('/backoffice/consumers/{consumerNumber}/move/preview', {
        params: { path: supply },
        body,
      });
      return `${body.name}, ${body.mobile}, takes consumer number ${supply.consumerNumber} with a balance of zero.`;
    },
    confirm: 'Move them in',
    async run(typed, requestId) {
      await api.POST('/backoffice/consumers/{consumerNumber}/move', {
        params: { path: supply },
        body: { ...typed, requestId },
      });
      return `${typed.name} has moved in, and can pay now.`;
    },
  });

const replacementOf = (
  typed: Record<
    'serial' | 'finalScm' | 'finalBalance' | 'finalCreditTotal' | 'note',
    string
  >,
) => ({
  ...typed,
  finalScm: figureIn(typed.finalScm),
  finalBalance: figureIn(typed.finalBalance),
  finalCreditTotal: figureIn(typed.finalCreditTotal),
});

export const replaceMeter = (supply: Supply) =>
  act({
    title: 'Replace the meter',
    call: 'POST /backoffice/consumers/{consumerNumber}/meter',
    intro: "Give the old meter's figures if it can still be read.",
    fields: {
      serial: { label: "New meter's serial", inputMode: 'numeric' },
      finalScm: optionalFigure('Old register, in SCM'),
      finalBalance: optionalFigure('Old balance'),
      finalCreditTotal: optionalFigure('Old lifetime credit'),
      note: WHY,
    },
    check: sameTenant(supply),
    async effect(typed) {
      const change = await dataOf(
        api.POST('/backoffice/consumers/{consumerNumber}/meter/preview', {
          params: { path: supply },
          body: replacementOf(typed),
        }),
      );
      return (
        <>
          <Facts
            of={{
              'Comes off': change.oldSerial,
              'Goes on': change.serial,
              'Balance to move': <b>{money(change.balanceMoved)}</b>,
              'Waiting credit to move': money(change.waitingMoved),
            }}
          />
          <p>
            The consumer number and history stay. Digits for the old meter will
            not work on the new one.
          </p>
        </>
      );
    },
    confirm: 'Replace it',
    async run(typed, requestId) {
      const { serial, token } = await dataOf(
        api.POST('/backoffice/consumers/{consumerNumber}/meter', {
          params: { path: supply },
          body: { ...replacementOf(typed), requestId },
        }),
      );
      return (
        <>
          <p>
            Meter {serial} is fitted.
            {token && ' If it has no network, key in the balance:'}
          </p>
          {token && <Digits token={token} />}
        </>
      );
    },
  });

export const settleWithLeaver = (leaver: {
  meterId: string;
  customerName: string;
  owed: string;
}) =>
  act({
    title: `Settle with ${leaver.customerName}`,
    call: 'POST /backoffice/supplies/{meterId}/settle',
    fields: {
      how: {
        label: 'How',
        choices: {
          Paid: isDebt(leaver.owed) ? 'They have paid us' : 'We have paid them',
          WrittenOff: 'Write it off',
        },
      },
      note: { ...WHY, label: 'Receipt number or reason' },
    },
    effect: ({ how }) =>
      `${owingWords(leaver.owed)}. The ledger will show that as ${how === 'Paid' ? 'paid' : 'written off'}. The desk itself sends no money.`,
    confirm: 'Settle',
    async run({ how, note }, requestId) {
      await api.POST('/backoffice/supplies/{meterId}/settle', {
        params: { path: leaver },
        body: {
          requestId,
          how: how as 'Paid' | 'WrittenOff',
          amount: leaver.owed,
          note,
        },
      });
      return 'Nothing is owed now.';
    },
  });
