import { MONEY_PER_HUNDREDTH } from '@smart-gas-meter/domain/money';
import { moneyTaken } from '@smart-gas-meter/sandbox/gateway/records';
import { creditedFor } from '@smart-gas-meter/sts/creditToken';

/**
 * Compares, meter by meter, the money that payers parted with and the meter's
 * own lifetime credit. The server's records play no part. `lost` and `doubled` count meters.
 */
export function balanceBooks({ gateway, fleet }, orders) {
  const serialOf = new Map(
    orders.map(({ gatewayRef, serial }) => [gatewayRef, serial]),
  );
  const paid = gateway.all().filter(moneyTaken);
  const books = { paid: paid.length, lost: 0, doubled: 0 };
  for (const { serial, display } of fleet.all()) {
    const owed = paid
      .filter(({ id }) => serialOf.get(id) === serial)
      .reduce(
        (sum, payment) =>
          sum + creditedFor(moneyTaken(payment) * MONEY_PER_HUNDREDTH),
        0,
      );
    if (display.creditTotal < owed) books.lost++;
    if (display.creditTotal > owed) books.doubled++;
  }
  return books;
}
