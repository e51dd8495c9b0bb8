import { Digits } from '../common/Digits';
import { Facts } from '../common/Facts';
import { api, dataOf } from '../networking/api';
import type { Supply } from '../networking/records';
import { money } from '../utils/format';
import { act, WHY } from './act';
import { AMOUNT, decimalOf } from './figures';
import { sameTenant } from './sameTenant';

export const giveCredit = (supply: Supply) =>
  act({
    title: 'Cash or goodwill',
    call: 'POST /backoffice/consumers/{consumerNumber}/credits',
    fields: {
      amount: AMOUNT,
      kind: {
        label: 'Kind',
        choices: {
          Cash: 'Cash that you have taken',
          Goodwill: 'Goodwill, at our own cost',
        },
      },
      note: { ...WHY, label: 'Receipt number or reason' },
    },
    check: sameTenant(supply),
    effect({ amount, kind }) {
      const { customerName, consumerNumber, money: position } = supply;
      return (
        <>
          <Facts
            of={{
              'For': `${customerName}, ${consumerNumber}`,
              'Balance now': money(position.balance),
              'Already waiting':
                Number(position.waiting) > 0 && money(position.waiting),
              [`${kind} to add`]: <b>{money(decimalOf(amount))}</b>,
            }}
          />
          <p>
            {position.creditMayBeDelayed
              ? 'The meter is off its network, so you get digits to hand over.'
              : 'It goes to the meter over the network.'}{' '}
            It cannot be taken back.
          </p>
        </>
      );
    },
    confirm: 'Give the credit',
    async run({ amount, kind, note }, requestId) {
      const payment = await dataOf(
        api.POST('/backoffice/consumers/{consumerNumber}/credits', {
          params: { path: supply },
          body: {
            requestId,
            kind: kind as 'Cash' | 'Goodwill',
            amount: Number(decimalOf(amount)),
            note,
          },
        }),
      );
      return (
        <>
          <p>
            {money(payment.amount)} is recorded as {payment.reference}. Its
            digits are:
          </p>
          {payment.token && <Digits token={payment.token} />}
        </>
      );
    },
  });
