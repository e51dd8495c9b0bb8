import type { Money } from '@smart-gas-meter/domain/money';
import { creditedFor } from '@smart-gas-meter/sts/creditToken';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { meterNotFound } from '../http/refusal';
import { lifetimeTotal } from '../devices/condition';
import { devices } from '../devices/tables';
import { unexplainedCredit } from '../ledger/totals';
import { lockMeter } from '../supplies/meterRecords';
import { creditIn, READING_SLACK, tokensMaking } from '../tokens/evidence';
import { isUnexplained } from './discrepancies';
import { undeliveredFiles, type FileRow } from './paymentFiles';
import { discrepancies } from './tables';

/** Locks a meter, and gives its credit that nothing explains with the payments that could. */
export async function lockMeterBooks(tx: Queryable, thisMeter: SQL) {
  const { meter } = await lockMeter(tx, thisMeter);
  const [totals] = await tx
    .select({ total: lifetimeTotal, unexplained: unexplainedCredit })
    .from(devices)
    .where(eq(devices.id, meter.deviceId));
  if (!totals) throw meterNotFound();
  const undelivered = (await undeliveredFiles(tx, meter.deviceId)).filter(
    ({ refund }) => refund === null || refund.state === 'Failed',
  );
  return { meter, ...totals, undelivered };
}

/** The sum that some of these payments' tokens make, or none of them, which a person would read as `figure`. */
export function creditMatching(
  figure: Money,
  files: FileRow[],
): Money | undefined {
  const tokens = files.flatMap(({ token }) => token ?? []);
  const matching = tokensMaking(figure, tokens, READING_SLACK);
  return matching && creditIn(matching);
}

const isForgotten = inArray(discrepancies.kind, [
  'UnknownPayment',
  'UnknownMeter',
  'LostCredit',
]);

/** As much of a device's unexplained credit as its open discrepancies can account for. */
export async function forgottenCredit(
  db: Queryable,
  deviceId: string,
): Promise<Money> {
  const listed = await db
    .select({ amount: discrepancies.amount, unexplained: unexplainedCredit })
    .from(devices)
    .innerJoin(discrepancies, eq(discrepancies.serial, devices.serial))
    .where(and(eq(devices.id, deviceId), isUnexplained, isForgotten));
  const most = listed.reduce((sum, { amount }) => sum + creditedFor(amount), 0);
  return Math.max(0, Math.min(most, listed[0]?.unexplained ?? 0));
}
