import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { and, gt, isNotNull, min } from 'drizzle-orm';
import { Gauge } from 'prom-client';
import { outbox } from '../messages/tables';
import { isUnexplained } from '../payments/discrepancies';
import { discrepancies, isStillOpen, payments } from '../payments/tables';
import type { Services } from '../services';
import { isIssued } from '../tokens/delivery';
import { creditTokens } from '../tokens/tables';

/** Where money is waiting. Each count reads a partial index, so none grows with history. */
export function addGauges({
  db,
  clock,
  meterNetwork,
  metrics,
}: Services): void {
  const gauge = (
    name: string,
    help: string,
    read: () => PromiseLike<number> | number,
  ) =>
    new Gauge({
      name: `gas_${name}`,
      help,
      registers: [metrics],
      async collect() {
        this.set(await read());
      },
    });

  gauge('payments_open', 'Payments that are Created or Pending', () =>
    db.$count(payments, and(isNotNull(payments.askAt), isStillOpen)),
  );
  gauge('tokens_waiting', 'Credit paid for and not yet on its meter', () =>
    db.$count(creditTokens, isIssued),
  );
  gauge(
    'oldest_waiting_token_seconds',
    'How long the oldest of those has waited',
    async () => {
      const [oldest] = await db
        .select({ at: min(creditTokens.issuedAt) })
        .from(creditTokens)
        .where(isIssued);
      return oldest?.at
        ? (clock.now().getTime() - oldest.at.getTime()) / SECOND_MS
        : 0;
    },
  );
  gauge(
    'discrepancies_open',
    'Money at the gateway that our records do not explain',
    () => db.$count(discrepancies, isUnexplained),
  );
  gauge('messages_failing', 'SMS and e-mail that wait after a failed try', () =>
    db.$count(outbox, and(isNotNull(outbox.dueAt), gt(outbox.failures, 0))),
  );
  gauge(
    'meter_network_connected',
    '1 while this instance reaches the broker',
    () => Number(meterNetwork.isConnected()),
  );
}
