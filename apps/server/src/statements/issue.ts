import { getTableColumns, max, sql } from 'drizzle-orm';
import { takeTurn, type Queryable } from '../adapters/database';
import { givenRows, instantOf } from '../adapters/givenRows';
import { mapYielding } from '../bulkWork';
import { recordEntries } from '../ledger/recordEntries';
import { adjustMeter } from '../meter-settings/adjust';
import { readRateBook } from '../plans/rateBook';
import { plans } from '../plans/tables';
import type { Services } from '../services';
import { takeBilledUse } from './billedUse';
import { composeStatement, type Composed, type Issuer } from './compose';
import { anyDue, lockDueSupplies } from './dueSupplies';
import { monthAfter } from './months';
import { readPeriods } from './periods';
import { readPositions } from './positions';
import { endOf } from './schedule';
import { momentsOf } from './meterPeriods';
import { statements, type StatementRow } from './tables';

async function giveBack(services: Services, tx: Queryable, one: Composed) {
  const { supply, last, month, isFinal } = one.period;
  const entry = {
    supplyId: supply.id,
    deviceId: last.deviceId,
    amount: one.givenBack,
    cause: 'GivenBack',
    causeKey: `given-back:${supply.id}:${month}`,
    by: 'statement',
    note: `Overcharged on the statement for ${month}`,
  } as const;
  const at = services.clock.now();
  await (isFinal
    ? recordEntries(tx, [{ ...entry, at, from: 'WrittenOff', to: 'Owed' }])
    : adjustMeter(services, tx, { ...entry, otherPlace: 'WrittenOff' }));
}

/** The lock is held to the commit, so a transaction that fails leaves no gap in the series. */
async function lastNumber(tx: Queryable): Promise<number> {
  await takeTurn(tx, 'invoice numbers');
  const [last] = await tx
    .select({ number: max(statements.number) })
    .from(statements);
  return last?.number ?? 0;
}

const FIELDS = Object.entries(getTableColumns(statements))
  .map(([name, column]) => `"${name}" ${column.getSQLType()}`)
  .join();

/** As one JSON value: a parameter for each figure would cost more than working it out. */
async function storeNumbered(tx: Queryable, composed: Composed[]) {
  const last = await lastNumber(tx);
  const rows = composed.map(({ statement }, place): StatementRow => ({
    ...statement,
    id: crypto.randomUUID(),
    number: last + place + 1,
  }));
  await tx.insert(statements).select(sql`
    select * from json_to_recordset(${JSON.stringify(rows)}) as given (${sql.raw(FIELDS)})`);
}

/** Issues the next statement of each supply. The caller holds the locks on their devices. */
export async function issueNext(
  services: Services,
  tx: Queryable,
  supplyIds: string[],
): Promise<Composed[]> {
  if (supplyIds.length === 0) return [];
  const { calendar, clock, settings } = services;
  const issuer: Issuer = {
    calendar,
    book: await readRateBook(tx),
    plans: await tx.select().from(plans),
    supplier: {
      name: settings.SUPPLIER_NAME,
      address: settings.SUPPLIER_ADDRESS ?? '',
      taxId: settings.SUPPLIER_TAX_ID ?? '',
    },
    now: clock.now(),
  };
  const periods = await readPeriods(tx, calendar, supplyIds);
  const moments = periods.flatMap(period => momentsOf(calendar, period));
  const positionAt = await readPositions(tx, issuer, moments);
  const composed = await mapYielding(
    await takeBilledUse(tx, calendar, periods),
    period => composeStatement(issuer, period, positionAt),
  );
  for (const one of composed)
    if (one.givenBack > 0) await giveBack(services, tx, one);
  await tx.execute(sql`
    update supplies set statement_due_at = ${instantOf('given.due_at')}
    from ${givenRows(periods, {
      id: ['uuid', ({ supply }) => supply.id],
      due_at: [
        'bigint',
        ({ month, isFinal }) =>
          isFinal ? null : endOf(calendar, monthAfter(month)).getTime(),
      ],
    })}
    where supplies.id = given.id`);
  await storeNumbered(tx, composed);
  return composed;
}

/**
 * Issues every statement that is due, a page of supplies and one month of each
 * at a time. Each page commits by itself, so the next sweep goes on after a kill.
 */
export async function issueStatements(
  services: Services,
  stopping?: AbortSignal,
) {
  const { db, clock, bulkWork } = services;
  const now = clock.now();
  while (!stopping?.aborted && (await anyDue(db, now))) {
    await bulkWork.step(() =>
      db.transaction(async tx =>
        issueNext(services, tx, await lockDueSupplies(tx, now)),
      ),
    );
  }
}
