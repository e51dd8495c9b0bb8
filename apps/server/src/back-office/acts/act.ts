import { hash } from 'node:crypto';
import { eq, TransactionRollbackError } from 'drizzle-orm';
import { takeTurn, type Queryable } from '../../adapters/database';
import { Refusal } from '../../http/refusal';
import { RowProblem } from '../../http/supplierFields';
import { awaitGatewayList } from '../../payments/gatewayList';
import type { Services } from '../../services';
import { doneActs } from '../tables';

/** Who asks for an act, and why. */
export interface Asking {
  requestId: string;
  by: string;
  note?: string;
}

/** What every step of an act works with. */
export interface Acting extends Asking {
  services: Services;
  tx: Queryable;
}

/** Something that staff do to a supply, in one transaction. */
export interface Act<Order, Reply> {
  name: string;
  /** Adds to the order what needs a call to the outside, which no transaction may wait for. A preview goes without. */
  prepare?<Given extends Order>(
    services: Services,
    order: Given,
  ): Promise<Given>;
  perform(acting: Acting, order: Order): Promise<Reply>;
  /** Takes out of a preview what must not be seen unless the act is done. */
  asPreview?(reply: Reply): Reply;
}

const digestOf = (name: string, order: object) =>
  hash('sha256', name + JSON.stringify(order, Object.keys(order).sort()));

/** For a file's row, which must have the same id at every run. */
export const requestIdOf = (...parts: string[]) =>
  hash('sha256', JSON.stringify(parts)).slice(0, 32);

/** Does an act once, however often its request is sent, and gives its first reply each time. */
export async function doOnce<Order extends object, Reply>(
  services: Services,
  act: Act<Order, Reply>,
  order: Order,
  asking: Asking,
): Promise<{ reply: Reply; isRepeat: boolean }> {
  const requestId = asking.requestId.toLowerCase();
  const digest = digestOf(act.name, order);
  await awaitGatewayList(services);
  const prepared = (await act.prepare?.(services, order)) ?? order;
  return services.db.transaction(async tx => {
    await takeTurn(tx, `request ${requestId}`);
    const [earlier] = await tx
      .select()
      .from(doneActs)
      .where(eq(doneActs.requestId, requestId));
    if (earlier?.digest === digest)
      return { reply: earlier.reply as Reply, isRepeat: true };
    if (earlier) {
      throw new Refusal(
        409,
        'RequestIdReused',
        'This request id or job number was already used with other details.',
      );
    }
    const reply = await act.perform({ ...asking, services, tx }, prepared);
    await tx.insert(doneActs).values({ requestId, digest, reply });
    return { reply, isRepeat: false };
  });
}

/** The act's real reply or refusal, from a transaction that is then undone. */
export async function preview<Order, Reply>(
  services: Services,
  act: Act<Order, Reply>,
  order: Order,
  by: string,
): Promise<Reply> {
  const requestId = crypto.randomUUID();
  let reply!: Reply;
  try {
    await services.db.transaction(async tx => {
      reply = await act.perform({ services, tx, requestId, by }, order);
      tx.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return act.asPreview?.(reply) ?? reply;
}

/** In a batch, a refusal stops only its own row. */
export function asRowProblem(error: unknown): RowProblem {
  if (error instanceof Refusal) return new RowProblem(error.message);
  throw error;
}
