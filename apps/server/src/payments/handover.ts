import type { Money } from '@smart-gas-meter/domain/money';
import { nextTid, tidAfter } from '@smart-gas-meter/sts/tid';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { devices } from '../devices/tables';
import { explainedTotal } from '../ledger/totals';
import type { Services } from '../services';
import { hasNumber, lockMeterById } from '../supplies/meterRecords';
import { closeToken, stopToken, withdrawToken } from '../tokens/endings';
import { creditIn, READING_SLACK, tokensMaking } from '../tokens/evidence';
import { issueToken } from '../tokens/issue';
import { takeBackFromNewcomer } from '../tokens/outcomes';
import { creditTokens } from '../tokens/tables';
import { keepTid } from './gatewayCopy';
import { CUSTOMER_WAIT_MS, unlessGatewayFails } from './inquiry';
import { newReference } from './references';
import type { Witness } from './success';
import { isStillDue, issueSuccessor } from './successors';
import { noteTidUsed, takeTid } from './tids';

// What a move or a replacement does with credit. A step that takes that act's
// transaction runs after `lockMeter`.

/** The supply, and the device that it had until this act. */
interface Ending {
  supplyId: string;
  deviceId: string;
}

const tokensDue = (tx: Queryable, { supplyId, deviceId }: Ending) =>
  tx
    .select()
    .from(creditTokens)
    .where(
      and(
        eq(creditTokens.deviceId, deviceId),
        eq(creditTokens.supplyId, supplyId),
        isStillDue,
      ),
    )
    .orderBy(creditTokens.tid);

/**
 * Comes first. Tokens that the device's lifetime total holds were keyed in and
 * are in its balance, so they are closed, and an earlier customer's taken off
 * again. Gives the exact total that the figure stands for, or undefined,
 * changing nothing, if its tokens cannot make it.
 */
export async function closeKeyedInTokens(
  services: Services,
  tx: Queryable,
  ending: Ending,
  creditTotal: Money,
  witness: Witness,
): Promise<Money | undefined> {
  const [device] = await tx
    .select({ explained: explainedTotal })
    .from(devices)
    .where(eq(devices.id, ending.deviceId));
  const explained = device?.explained ?? 0;
  const possible = (await tokensDue(tx, ending)).filter(
    ({ failure }) => failure !== 'TidTaken',
  );
  const ofLeavers = await tx
    .select()
    .from(creditTokens)
    .where(
      and(
        eq(creditTokens.deviceId, ending.deviceId),
        eq(creditTokens.withdrawnTo, 'Owed'),
        isNull(creditTokens.deliveredAt),
      ),
    );
  const keyedIn = tokensMaking(
    creditTotal - explained,
    [...possible, ...ofLeavers],
    READING_SLACK,
  );
  if (!keyedIn) return undefined;
  for (const { id } of keyedIn) await closeToken(tx, id, witness);
  await takeBackFromNewcomer(services, tx, witness.at, keyedIn);
  return explained + creditIn(keyedIn);
}

/** A move: the leaver is owed their waiting credit, which is given. Each later report is searched for those tokens. */
export async function withdrawWaitingTokens(
  tx: Queryable,
  ending: Ending,
  witness: Witness,
): Promise<Money> {
  const waiting = await tokensDue(tx, ending);
  for (const { id } of waiting) {
    await stopToken(tx, id, 'Withdrawn');
    await withdrawToken(tx, id, 'Owed', { ...witness, cause: 'MovedOut' });
  }
  return creditIn(waiting);
}

/**
 * Before a replacement: has the gateway keep the new device's first TID, so that
 * one entered again after a restore gives the same digits. A fitter is not kept
 * waiting for a gateway that is down; then it gives nothing.
 */
export async function keepFirstTid(
  services: Services,
  { consumerNumber, serial }: { consumerNumber: string; serial: string },
): Promise<number | undefined> {
  const [spare] = await services.db
    .select({
      lastTid: sql<number>`greatest(last_tid, (select max(tid) from credit_tokens
        where supply_id = (select meters.id from meters where ${hasNumber(consumerNumber)})))`,
    })
    .from(devices)
    .where(eq(devices.serial, serial));
  if (!spare) return undefined;
  const tid = nextTid(spare.lastTid, services.clock.now());
  const offer = { reference: `meter ${serial}`, serial, tid };
  let kept: number | undefined;
  await unlessGatewayFails(services, async () => {
    kept = await keepTid(services, 'fitting', offer, CUSTOMER_WAIT_MS);
  });
  return kept;
}

/**
 * A replacement, once the new device is installed: a token for a balance above
 * zero, which the caller has entered as going to `Transfer`, and a successor for
 * each waiting token. Gives the digits of the first, and the credit of the rest.
 */
export async function moveCreditToNewDevice(
  services: Services,
  tx: Queryable,
  {
    balance,
    firstTid,
    ...ending
  }: Ending & { balance: Money; firstTid?: number },
  witness: Witness,
): Promise<{ digits: string | null; waiting: Money }> {
  const { supplyId } = ending;
  const locked = await lockMeterById(tx, supplyId);
  const { device } = locked;
  let tid = firstTid ?? (await takeTid(tx, locked, witness.at));

  if (balance > 0) {
    const reference = newReference();
    const order = {
      supplyId,
      device,
      paymentId: null,
      paidAt: null,
      reference,
      amount: balance,
      currency: services.settings.CURRENCY,
      creditTotalBefore: device.creditTotal,
      tid,
    };
    await issueToken(services, tx, order, {
      ...witness,
      from: 'Transfer',
      cause: 'BalanceMoved',
      causeKey: `balance:${reference}`,
    });
  }
  const [forBalance] = await tokensDue(tx, { supplyId, deviceId: device.id });

  const waiting = await tokensDue(tx, ending);
  for (const token of waiting) {
    tid = tidAfter(tid);
    await issueSuccessor(services, tx, token, { device, tid }, witness);
  }
  await noteTidUsed(tx, { serial: device.serial, tid });
  return { digits: forBalance?.token ?? null, waiting: creditIn(waiting) };
}
