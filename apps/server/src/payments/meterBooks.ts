import { MONEY_PER_WHOLE, type Money } from '@smart-gas-meter/domain/money';
import { eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { meterNotFound } from '../http/refusal';
import { lifetimeTotal } from '../devices/condition';
import { devices } from '../devices/tables';
import { unexplainedCredit } from '../ledger/totals';
import { lockMeter } from '../supplies/meterRecords';
import { undeliveredFiles, type FileRow } from './paymentFiles';

/** A person reads a meter's display, which rounds; tokens differ by whole units. */
const READING_SLACK = MONEY_PER_WHOLE / 2;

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
  const sums = new Set([0]);
  for (const { token } of files) {
    for (const sum of [...sums]) {
      if (token && sum < figure) sums.add(sum + token.credited);
    }
  }
  const missOf = (sum: Money) => Math.abs(sum - figure);
  return [...sums]
    .filter(sum => missOf(sum) < READING_SLACK)
    .sort((a, b) => missOf(a) - missOf(b))[0];
}
