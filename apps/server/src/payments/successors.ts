import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import type { Services } from '../services';
import { lockMeterById } from '../supplies/meterRecords';
import { stopToken, withdrawToken } from '../tokens/endings';
import { issueToken } from '../tokens/issue';
import { creditTokens, type TokenRow } from '../tokens/tables';
import { unlessGatewayFails } from './inquiry';
import type { Witness } from './success';
import { issueWithKeptTid, type LockedMeter } from './tids';

const AT_ONCE = 200;

/** For a query on `credit_tokens`: its credit is neither on a meter nor on its way elsewhere. */
export const isStillDue = and(
  isNull(creditTokens.deliveredAt),
  isNull(creditTokens.withdrawnTo),
  sql`not exists (select from refunds
    where refunds.payment_id = credit_tokens.payment_id and refunds.state <> 'Failed')`,
);

/** Passes a dead token's credit to a new one. The caller holds the locks of both devices. */
export async function issueSuccessor(
  services: Services,
  tx: Queryable,
  dead: TokenRow,
  next: { device: LockedMeter['device']; tid: number },
  witness: Witness,
): Promise<void> {
  const reason = { ...witness, cause: 'Reissued' } as const;
  await stopToken(tx, dead.id, 'MeterRemoved');
  await withdrawToken(tx, dead.id, 'Transfer', reason);
  const creditTotalBefore =
    next.device.id === dead.deviceId
      ? dead.creditTotalBefore
      : next.device.creditTotal;
  await issueToken(
    services,
    tx,
    { ...dead, ...next, creditTotalBefore },
    { ...reason, from: 'Transfer', causeKey: `successor:${dead.id}` },
  );
}

const isTaken = and(isStillDue, eq(creditTokens.failure, 'TidTaken'));

async function replaceTaken(services: Services, dead: TokenRow) {
  async function lockIfDue(tx: Queryable) {
    const locked = await lockMeterById(tx, dead.supplyId);
    const isStill = await tx.$count(
      creditTokens,
      and(eq(creditTokens.id, dead.id), isTaken),
    );
    const isInPlace =
      !locked.meter.closedAt && locked.device.id === dead.deviceId;
    return isStill && isInPlace ? locked : null;
  }
  await issueWithKeptTid(
    services,
    // By the digits: of two payments that share them, another restore may find the other one dead.
    { purpose: dead.token, reference: dead.reference, lockIfDue },
    (tx, device, tid) =>
      issueSuccessor(
        services,
        tx,
        dead,
        { device, tid },
        { at: services.clock.now(), by: 'meter' },
      ),
  );
}

/** A token whose TID was taken can never be applied, so a second one cannot double its credit. */
export async function replaceTakenTokens(services: Services): Promise<void> {
  const taken = await services.db
    .select()
    .from(creditTokens)
    .where(isTaken)
    .orderBy(creditTokens.tid)
    .limit(AT_ONCE);
  await unlessGatewayFails(services, async () => {
    for (const token of taken) await replaceTaken(services, token);
  });
}
