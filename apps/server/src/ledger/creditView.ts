import { moneyText, type Money } from '@smart-gas-meter/domain/money';
import { LASTING_REFUSALS } from '@smart-gas-meter/domain/creditOffMeter';
import {
  SUPPLIER_REASONS,
  type CreditDetails,
  type GuestCreditView,
  type SupplierReason,
} from '@smart-gas-meter/domain/wire/creditView';
import { sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { z } from 'zod';
import { creditMayBeDelayed, isRemoved } from '../devices/condition';
import { decimal, instantText } from '../http/schemas';
import { meters } from '../supplies/tables';
import { waitingCredit } from './totals';

/** Refused by the present device, and not yet settled by staff. */
const refusedTokens = sql`from credit_tokens as refused
  where refused.device_id = meters.device_id and refused.supply_id = meters.id
    and refused.delivered_at is null and refused.state = 'Failed'
    and refused.withdrawn_to is null`;

const supplierReason = sql<SupplierReason | null>`case
  when meters.closed_at is not null then 'SupplyClosed'
  when (select ${isRemoved} from devices where devices.id = meters.device_id) then 'MeterRemoved'
  when (select true ${refusedTokens} and refused.failure in ${LASTING_REFUSALS}
    and not exists (
      select from credit_tokens as later
      where later.supply_id = refused.supply_id and later.tid > refused.tid
        and later.delivered_at is not null)
    limit 1) then 'RefusesCredit'
  when meters.tamper then 'Tamper' end`;

/** Selected from `meters`, these are all that the server gives `creditPosition`. */
export const creditColumns = {
  serial: meters.serial,
  balance: meters.balance,
  creditTotal: meters.creditTotal,
  reportCounter: meters.reportCounter,
  lastReadingAt: meters.lastReadingAt,
  lastHeardAt: meters.lastHeardAt,
  waitingCredit,
  issuedTokenIds: sql<string[]>`array(
    select issued.id::text from credit_tokens as issued
    where issued.device_id = meters.device_id and issued.supply_id = meters.id
      and issued.delivered_at is null and issued.state = 'Issued'
    order by issued.tid)`,
  refusedCredit: sql<Money>`(select coalesce(sum(refused.credited), 0)::bigint ${refusedTokens})`,
  supplierReason,
};

type CreditRow = SelectResultFields<typeof creditColumns>;

/** A token refused as old may be in the meter's total all the same, and then it is not waiting. */
const refusedPart = (row: CreditRow) =>
  Math.min(row.refusedCredit, row.waitingCredit);

export const guestCreditView = (
  row: CreditRow,
  now: Date,
): GuestCreditView => ({
  serial: row.serial,
  balance: moneyText(row.balance),
  balanceAt: row.lastReadingAt.toISOString(),
  reportCounter: row.reportCounter,
  waitingCredit: moneyText(row.waitingCredit - refusedPart(row)),
  issuedTokenIds: row.issuedTokenIds,
  creditMayBeDelayed: creditMayBeDelayed(row, now),
  needsSupplier: row.supplierReason !== null,
  asOf: now.toISOString(),
});

/** Read the clock after the row, so that no token in the row is issued later than `asOf`. */
export const creditView = (
  row: CreditRow,
  now: Date,
): GuestCreditView & CreditDetails => ({
  creditTotal: moneyText(row.creditTotal),
  ...guestCreditView(row, now),
  waitingCredit: moneyText(row.waitingCredit),
  refusedCredit: moneyText(refusedPart(row)),
  supplierReason: row.supplierReason,
});

export const guestCreditViewSchema = z.object({
  serial: z.string(),
  balance: decimal,
  balanceAt: instantText,
  reportCounter: z.number(),
  waitingCredit: decimal,
  issuedTokenIds: z.array(z.string()),
  creditMayBeDelayed: z.boolean(),
  needsSupplier: z.boolean(),
  asOf: instantText,
}) satisfies z.ZodType<GuestCreditView>;

export const creditDetailsSchema = z.object({
  creditTotal: decimal,
  refusedCredit: decimal,
  supplierReason: z.enum(SUPPLIER_REASONS).nullable(),
}) satisfies z.ZodType<CreditDetails>;
