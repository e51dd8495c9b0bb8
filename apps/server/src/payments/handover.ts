import type { Money } from '@smart-gas-meter/domain/money';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { devices } from '../devices/tables';
import { explainedTotal } from '../ledger/totals';
import type { Services } from '../services';
import { lockMeter } from '../supplies/meterRecords';
import { meters } from '../supplies/tables';
import { closeToken, stopToken, withdrawToken } from '../tokens/endings';
import { creditIn, READING_SLACK, tokensMaking } from '../tokens/evidence';
import { issueToken } from '../tokens/issue';
import { creditTokens } from '../tokens/tables';
import { newReference } from './references';
import type { Witness } from './success';
import { isStillDue, issueSuccessor } from './successors';
import { takeTid } from './tids';

// What a move or a replacement does with credit. Each step runs in that act's
// transaction, after `lockMeter`.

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
 * are in its balance, so they are closed. Gives the exact total that the figure
 * stands for, or undefined, changing nothing, if its tokens cannot make it.
 */
export async function closeKeyedInTokens(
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
  const keyedIn = tokensMaking(
    creditTotal - explained,
    possible,
    READING_SLACK,
  );
  if (!keyedIn) return undefined;
  for (const { id } of keyedIn) await closeToken(tx, id, witness);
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

/** A replacement, once the new device is installed: each waiting token gets a successor. Gives their credit. */
export async function reissueWaitingTokens(
  services: Services,
  tx: Queryable,
  ending: Ending,
  witness: Witness,
): Promise<Money> {
  const locked = await lockMeter(tx, eq(meters.id, ending.supplyId));
  const waiting = await tokensDue(tx, ending);
  for (const token of waiting) {
    const tid = await takeTid(tx, locked, witness.at);
    await issueSuccessor(
      services,
      tx,
      token,
      { device: locked.device, tid },
      witness,
    );
  }
  return creditIn(waiting);
}

/**
 * A replacement, once the new device is installed: a token for a balance above
 * zero that the caller has entered as going to `Transfer`. Gives its reference.
 */
export async function issueBalanceToken(
  services: Services,
  tx: Queryable,
  { supplyId, amount }: { supplyId: string; amount: Money },
  witness: Witness,
): Promise<string> {
  const locked = await lockMeter(tx, eq(meters.id, supplyId));
  const reference = newReference();
  const order = {
    supplyId,
    device: locked.device,
    paymentId: null,
    paidAt: null,
    reference,
    amount,
    currency: services.settings.CURRENCY,
    creditTotalBefore: locked.device.creditTotal,
    tid: await takeTid(tx, locked, witness.at),
  };
  await issueToken(services, tx, order, {
    ...witness,
    from: 'Transfer',
    cause: 'BalanceMoved',
    causeKey: `balance:${reference}`,
  });
  return reference;
}
