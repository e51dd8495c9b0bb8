import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { desc, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import type { Calendar } from '../calendar';
import { groupBy } from '../groupBy';
import type { PlanTerm } from '../plans/rateBook';
import type { Stay } from '../readings/stays';
import { planTermsOf } from '../supplies/planTerms';
import { installations, supplies } from '../supplies/tables';
import { readDeviceBooks, type DeviceBook } from './deviceBooks';
import {
  firstDayOf,
  lastDayOf,
  monthAfter,
  monthOf,
  type Month,
} from './months';
import { endOf } from './schedule';
import { statements, type StatementRow } from './tables';

export type Installed = typeof installations.$inferSelect &
  Stay & { device: DeviceBook };

const handedOn = {
  month: statements.month,
  lastDay: statements.lastDay,
  closingLitres: statements.closingLitres,
  closingBalance: statements.closingBalance,
  creditTotal: statements.creditTotal,
  leftOff: statements.leftOff,
};

/** The time that a supply's next statement covers. Instants are Unix milliseconds. */
export interface Period {
  supply: typeof supplies.$inferSelect;
  terms: PlanTerm[];
  previous: Pick<StatementRow, keyof typeof handedOn> | null;
  month: Month;
  firstDay: CalendarDate;
  lastDay: CalendarDate;
  startsAt: number;
  endsAt: number;
  /** The supply closes with it. */
  isFinal: boolean;
  /** Every installation up to the period's end, oldest first. */
  installed: Installed[];
  /** Those that the period starts and ends on. */
  first: Installed;
  last: Installed;
}

/** The installations that served during a period, oldest first. */
export const servingIn = ({ installed, first }: Period) =>
  installed.slice(installed.indexOf(first));

function periodOf(
  calendar: Calendar,
  { supply, terms, previous }: Pick<Period, 'supply' | 'terms' | 'previous'>,
  all: Installed[],
): Period {
  const firstDay = previous
    ? firstDayOf(monthAfter(previous.month))
    : calendar.dateOf(supply.openedAt);
  const month = monthOf(firstDay);
  const startsAt = (
    previous ? calendar.startOf(firstDay) : supply.openedAt
  ).getTime();
  const closedAt = Math.max(startsAt, supply.closedAt?.getTime() ?? Infinity);
  const monthEndsAt = endOf(calendar, month).getTime();
  const isFinal = closedAt < monthEndsAt;
  const endsAt = Math.min(closedAt, monthEndsAt);
  const installed = all.filter(({ from }) => isFinal || from < endsAt);
  const last = installed.at(-1);
  if (!last) throw new Error(`Supply ${supply.id} has no installation`);
  return {
    supply,
    terms,
    previous,
    month,
    firstDay,
    lastDay: isFinal ? calendar.dateOf(new Date(endsAt)) : lastDayOf(month),
    startsAt,
    endsAt,
    isFinal,
    installed,
    first: installed.find(({ until }) => (until ?? 0) >= startsAt) ?? last,
    last,
  };
}

/** For each supply, the oldest month that it has no statement for. */
export async function readPeriods(
  db: Queryable,
  calendar: Calendar,
  supplyIds: string[],
): Promise<Period[]> {
  const newest = db
    .select(handedOn)
    .from(statements)
    .where(eq(statements.supplyId, supplies.id))
    .orderBy(desc(statements.month))
    .limit(1)
    .as('newest');
  const found = await db
    .select()
    .from(supplies)
    .leftJoinLateral(newest, sql`true`)
    .where(inArray(supplies.id, supplyIds));
  const rows = await db
    .select({
      row: installations,
      terms: planTermsOf(sql`installations.supply_id`),
    })
    .from(installations)
    .where(inArray(installations.supplyId, supplyIds))
    .orderBy(installations.startedAt, installations.endedAt);
  const bookOf = await readDeviceBooks(
    db,
    rows.map(({ row }) => row.deviceId),
  );
  const bySupply = groupBy(
    rows.map(({ row, terms }) => ({
      ...row,
      terms,
      from: row.startedAt.getTime(),
      until: row.endedAt?.getTime() ?? null,
      device: bookOf(row.deviceId),
    })),
    ({ supplyId }) => supplyId,
  );
  return found.map(({ supplies: supply, newest: previous }) => {
    const all = bySupply.get(supply.id) ?? [];
    const terms = all[0]?.terms ?? [];
    return periodOf(calendar, { supply, terms, previous }, all);
  });
}
