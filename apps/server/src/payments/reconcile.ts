import { moneyText, type Money } from '@smart-gas-meter/domain/money';
import { DAY_MS, later } from '@smart-gas-meter/domain/time';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import {
  DIFFERENCE_KINDS,
  type DifferenceKind,
  type SettlementResult,
} from '@smart-gas-meter/domain/wire/settlements';
import { lt, sql } from 'drizzle-orm';
import { millisecondsOf } from '../adapters/givenRows';
import { addDays } from '../calendar';
import { invalidInput } from '../http/refusal';
import type { Services } from '../services';
import { settlementRows } from './tables';

const MOST_LISTED = 1_000;

type Found = {
  kind: DifferenceKind;
  reference: string;
  gatewayRef: string | null;
  settled: Money;
  paid: Money;
  total: number;
};

const WORDING: Record<
  DifferenceKind,
  (settled: string, paid: string) => string
> = {
  NotCredited: settled =>
    `The processor took ${settled}, and no token was made. Credit or refund it.`,
  WrongAmount: (settled, paid) =>
    `The processor settled ${settled}, and ${paid} was credited.`,
  TakenBack: (settled, paid) =>
    `The processor returned money and kept ${settled}, but ${paid} is still credited.`,
  UnknownPayment: settled =>
    `The processor settled ${settled} for a payment that we do not have.`,
  NotSettled: (_settled, paid) =>
    `${paid} was credited, and the file does not have it.`,
};

/** A file's rows summed for each payment, which a row may name by either reference. */
const filed = (settlementId: string) => sql`
  select coalesce(named.reference, line.reference) as reference,
    coalesce(sum(line.amount) filter (where line.amount > 0), 0)::bigint as taken,
    sum(line.amount)::bigint as settled
  from settlement_rows as line left join payments as named on named.gateway_ref = line.reference
  where settlement_id = ${settlementId} group by 1`;

interface Days {
  from?: CalendarDate;
  to?: CalendarDate;
}

/** Unless told, a file covers the days on which its first and last payments began. */
async function daysCovered(
  { db, calendar }: Services,
  settlementId: string,
  given: Days,
) {
  const { rows } = await db.execute<
    Record<'first' | 'last', number | null>
  >(sql`
    select ${millisecondsOf('min(created_at)')} as first, ${millisecondsOf('max(created_at)')} as last
    from (${filed(settlementId)}) as filed join payments using (reference) where taken > 0`);
  const dayOf = (ms?: number | null) =>
    ms ? calendar.dateOf(new Date(ms)) : null;
  const from = given.from ?? dayOf(rows[0]?.first) ?? given.to ?? null;
  const to = given.to ?? dayOf(rows[0]?.last) ?? from;
  if (from && to && from > to)
    throw invalidInput(`The days run backwards, from ${from} to ${to}.`);
  return { from, to };
}

/**
 * Lists money that the processor took for a payment that we count as unpaid.
 * More than was asked is likelier a file in paise, or a refund with no sign.
 * Processors return such money by themselves, often in another day's file, and
 * from then on nobody can credit it. The gateway's own word of a wrong amount stands.
 */
async function noteUnpaidMoney(
  { db, clock }: Services,
  settlementId: string,
): Promise<void> {
  await db.execute(sql`
    insert into discrepancies (gateway_ref, reference, kind, gateway_status, amount, currency, noticed_at)
    select gateway_ref, reference, case when settled > 0 then 'NotCredited' else 'TakenBack' end,
      'in the settlement file', case when settled > 0 then settled else amount end,
      currency, ${clock.now()}
    from (${filed(settlementId)}) as filed join payments using (reference)
    where method = 'Gateway' and paid_at is null
      and (settled between 1 and amount or (settled <= 0 and taken - settled >= amount))
    order by gateway_ref
    on conflict (gateway_ref) do update set kind = excluded.kind, amount = excluded.amount,
      currency = excluded.currency, gateway_status = excluded.gateway_status, resolved_at = null
    where discrepancies.kind not in ('TakenBack', 'WrongAmount')
      and (discrepancies.resolved_at is null or discrepancies.gateway_status <> excluded.gateway_status)`);
}

const isReturnedInFull = sql`exists (select from discrepancies
  where discrepancies.gateway_ref = payments.gateway_ref
    and discrepancies.kind = 'TakenBack' and discrepancies.amount >= payments.amount)`;

/** For a query that has `filed`: how each of its payments differs from ours, if it does. */
const filedAgainstOurs = sql`
  select filed.reference, gateway_ref, settled,
    case when paid_at is null then 0 else amount end as paid,
    case
      when id is null then case when settled <> 0 then 'UnknownPayment' end
      when paid_at is null then case when ${isReturnedInFull} then null
        when settled between 1 and amount then 'NotCredited' when settled <> 0 then 'WrongAmount' end
      when taken not in (0, amount) and settled <> amount then 'WrongAmount'
      when settled < least(taken, amount) and status <> 'Refunded' then 'TakenBack'
    end as kind
  from filed left join payments on payments.reference = filed.reference and method = 'Gateway'`;

/**
 * Lists what only the processor can put right, unless the gateway has told us of it.
 * An entry is named by what it says, so a file that is checked again adds and reopens nothing.
 * A hundred times the amount is a file in paise, which would list every payment.
 */
async function noteOtherDifferences(
  { db, clock, settings }: Services,
  settlementId: string,
): Promise<void> {
  await db.execute(sql`
    with filed as (${filed(settlementId)}), found as (${filedAgainstOurs})
    insert into discrepancies (gateway_ref, reference, kind, gateway_status, amount, currency, noticed_at)
    select 'file_' || left(md5(concat_ws(' ', kind, settled, reference)), 20), reference,
      kind || 'InFile', 'in the settlement file', settled, ${settings.CURRENCY}, ${clock.now()}
    from found
    where kind <> 'NotCredited'
      and not exists (select from payments
        where payments.reference = found.reference and payments.amount * 100 = abs(settled))
      and not exists (select from discrepancies as known
        where known.gateway_ref = coalesce(found.gateway_ref, found.reference)
          and (found.gateway_ref is null or (known.kind = found.kind and (known.kind = 'TakenBack' or paid = 0))))
    order by 1
    on conflict do nothing`);
}

/** Holds a file against our payments, both ways, and lists what its rows show as discrepancies. */
export async function compareSettlement(
  services: Services,
  settlementId: string,
  given: Days,
): Promise<SettlementResult> {
  const { db, calendar } = services;
  const { from, to } = await daysCovered(services, settlementId, given);
  const start = from && calendar.startOf(from);
  const end = to && calendar.startOf(addDays(to, 1));
  await noteUnpaidMoney(services, settlementId);
  await noteOtherDifferences(services, settlementId);
  const { rows } = await db.execute<Found>(sql`
    with filed as (${filed(settlementId)}), compared as (
      ${filedAgainstOurs}
      union all
      select reference, gateway_ref, 0, amount, 'NotSettled' from payments
      where paid_at >= ${start} and created_at >= ${start} and created_at < ${end}
        and method = 'Gateway' and status = 'Success'
        and not exists (select from filed where filed.reference = payments.reference)
    )
    select kind, reference, gateway_ref as "gatewayRef", settled, paid, count(*) over () as total
    from compared where kind is not null
    order by array_position(${sql.param(DIFFERENCE_KINDS)}::text[], kind), reference
    limit ${MOST_LISTED}`);

  const differences = rows.map(({ kind, reference, gatewayRef, ...sums }) => {
    const [settled, paid] = [moneyText(sums.settled), moneyText(sums.paid)];
    return {
      kind,
      reference,
      gatewayRef,
      settled,
      paid,
      message: WORDING[kind](settled, paid),
    };
  });
  return { from, to, differenceCount: rows[0]?.total ?? 0, differences };
}

export async function forgetOldSettlements({ db, clock }: Services) {
  await db
    .delete(settlementRows)
    .where(lt(settlementRows.receivedAt, later(clock.now(), -DAY_MS)));
}
