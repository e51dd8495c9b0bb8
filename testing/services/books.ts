import { MONEY_PER_HUNDREDTH } from '@smart-gas-meter/domain/money';
import { creditedFor } from '@smart-gas-meter/sts/creditToken';
import pg from 'pg';

async function tokensBySerial(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rows } = await client
    .query(
      `select serial, count(*)::int as count, sum(credited)::float8 as credited,
              count(*) filter (where delivered_at is null)::int as undelivered
       from credit_tokens join devices on devices.id = device_id group by serial`,
    )
    .finally(() => client.end());
  return new Map(rows.map(row => [row.serial, row]));
}

/**
 * Compares, meter by meter, three records that share no storage: the money that
 * the gateway took, the server's tokens, and the meter's own lifetime credit.
 */
export async function balanceBooks({ gateway, fleet, postgres }, orders) {
  const serialOf = new Map(
    orders.map(({ gatewayRef, serial }) => [gatewayRef, serial]),
  );
  const paid = gateway.all().filter(({ amountReceived }) => amountReceived);
  const tokens = await tokensBySerial(postgres.url);
  const books = {
    paid: paid.length,
    tokens: 0,
    undelivered: 0,
    lost: 0,
    doubled: 0,
  };

  for (const meter of fleet.all()) {
    const owed = paid
      .filter(({ id }) => serialOf.get(id) === meter.serial)
      .reduce(
        (sum, { amountReceived }) =>
          sum + creditedFor(amountReceived * MONEY_PER_HUNDREDTH),
        0,
      );
    const issued = tokens.get(meter.serial) ?? {
      count: 0,
      credited: 0,
      undelivered: 0,
    };
    const totals = [issued.credited, meter.display.creditTotal];
    books.tokens += issued.count;
    books.undelivered += issued.undelivered;
    if (totals.some(total => total < owed)) books.lost++;
    if (totals.some(total => total > owed)) books.doubled++;
  }
  return { ...books, isSettled: !books.lost && !books.undelivered };
}
