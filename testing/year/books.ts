import { MONEY_PER_HUNDREDTH, wholeMoney } from '@smart-gas-meter/domain/money';
import { moneyTaken } from '@smart-gas-meter/sandbox/gateway/records';
import { LEAST_PAYMENT } from './town';

export const sum = (items, of = Number) =>
  [...items].reduce((total, item) => total + of(item), 0);

const net = place =>
  `sum(case '${place}' when to_place then amount when from_place then -amount else 0 end)::bigint`;

async function ledgerBySupply({ db }) {
  const { rows } = await db.$client.query(`
    select supply_id as id, ${net('Waiting')} as waiting, ${net('Owed')} as owed,
      ${net('WrittenOff')} as "writtenOff",
      sum(case when cause in ('Paid', 'BalanceMoved') then rounding else 0 end)::bigint as rounding,
      sum(case when cause = 'GivenBack' then amount else 0 end)::bigint as "givenBack"
    from ledger_entries group by supply_id`);
  return new Map(rows.map(row => [row.id, row]));
}

/** The ledger gives only what no gateway, meter or till can know. */
export async function suppliersBooks(server, { fleet, till }) {
  const ledger = [...(await ledgerBySupply(server)).values()];
  const meters = [...fleet.all.values()];
  return {
    moneyIn: {
      opening: sum(meters, meter => meter.opening),
      gateway: sum(server.simulated.all(), moneyTaken) * MONEY_PER_HUNDREDTH,
      cash: till.Cash,
      goodwill: till.Goodwill,
      rounding: sum(ledger, row => row.rounding),
    },
    moneyOut: {
      onMeters: sum(meters, meter => meter.device.state.balance),
      used: sum(meters, meter => meter.used),
      refunded: till.paidOut,
      waiting: sum(ledger, row => row.waiting),
      owed: sum(ledger, row => row.owed),
      writtenOff: sum(ledger, row => row.writtenOff),
    },
  };
}

/**
 * A customer holds just what they paid less what they used. On a silent meter they
 * may gain unseen gas, or pay the plan's price for it, but never gain or lose a payment.
 */
export async function wrongedCustomers(server, { customers }) {
  const ledger = await ledgerBySupply(server);
  return customers.flatMap(customer => {
    const { id, home, paid, used } = customer;
    const { owed = 0, rounding = 0, givenBack = 0 } = ledger.get(id) ?? {};
    const held =
      home.customer === customer ? home.meter.device.state.balance : owed;
    const surplus = held - (paid + rounding - used);
    const isRight = home.isAlwaysHeard
      ? surplus === givenBack
      : surplus <= used && surplus > -wholeMoney(LEAST_PAYMENT);
    return isRight ? [] : { consumerNumber: home.consumerNumber, id, surplus };
  });
}
