import type { LedgerPlace } from '@smart-gas-meter/domain/wire/ledger';
import { sql, type SQL } from 'drizzle-orm';
import { REFERENCE_PREFIX } from '../../complaints/reference';
import { isPaidInOrOut, PAYING_PLACES } from '../../ledger/tables';

export interface Period {
  start: Date;
  /** The first moment after it. */
  end: Date;
}

export type CellType = 'text' | 'money' | 'time';

export interface ExportKind {
  /** The table that gives one row each, the unique indexed columns that order it, and which rows count. */
  table: string;
  order: string[];
  within(period: Period): SQL;
  /** Joined to a batch of that table's rows. */
  joins(period: Period): SQL;
  columns: Record<string, [CellType, SQL]>;
}

const customer: ExportKind['columns'] = {
  consumerNumber: ['text', sql`supplies.consumer_number`],
  customerName: ['text', sql`supplies.customer_name`],
};

const inOrOut = sql`case when from_place in ${PAYING_PLACES} then 1 else -1 end`;

/** Each entry by which money came in or, as a negative amount, went back out. */
const payments: ExportKind = {
  table: 'ledger_entries',
  order: ['at', 'id'],
  within: ({ start, end }) =>
    sql`${isPaidInOrOut} and at >= ${start} and at < ${end}`,
  joins: () =>
    sql`join supplies on supplies.id = supply_id join devices on devices.id = device_id`,
  columns: {
    at: ['time', sql`ledger_entries.at`],
    reference: ['text', sql`reference`],
    ...customer,
    serial: ['text', sql`serial`],
    kind: [
      'text',
      sql`case when from_place in ${PAYING_PLACES} then from_place else to_place end`,
    ],
    amount: ['money', sql`(amount - rounding) * ${inOrOut}`],
    credit: ['money', sql`amount * ${inOrOut}`],
    cause: ['text', sql`cause`],
    by: ['text', sql`actor`],
    note: ['text', sql`note`],
  },
};

const LISTED_PLACES: LedgerPlace[] = [...PAYING_PLACES, 'Waiting', 'Meter'];

const into = (place: LedgerPlace) =>
  sql`sum(case ${place}::text when to_place then amount when from_place then -amount end)`;
const total = (name: string): [CellType, SQL] => [
  'money',
  sql.raw(`coalesce(moved.${name}, 0)::bigint`),
];

/** In each row, waitingAtStart + paidIn - refunded + other = putOnMeter + waiting. */
const balances: ExportKind = {
  table: 'supplies',
  order: ['consumer_number', 'id'],
  within: ({ end }) => sql`opened_at < ${end}`,
  joins({ start, end }) {
    const inPeriod = (place: LedgerPlace) =>
      sql`coalesce(${into(place)} filter (where at >= ${start}), 0)`;
    return sql`cross join lateral (select * from meters where meters.id = supplies.id limit 1) as meter
      cross join lateral (
        select ${into('Waiting')} filter (where at < ${start}) as waiting_at_start,
          -(${inPeriod('Gateway')} + ${inPeriod('Cash')} + ${inPeriod('Goodwill')}) as paid_in,
          ${inPeriod('Refunded')} as refunded,
          sum(amount * ((from_place not in ${LISTED_PLACES})::int - (to_place not in ${LISTED_PLACES})::int))
            filter (where at >= ${start}) as other,
          ${inPeriod('Meter')} as put_on_meter,
          ${into('Waiting')} as waiting,
          ${into('Owed')} as owed
        from ledger_entries where supply_id = supplies.id and at < ${end}
      ) as moved`;
  },
  columns: {
    ...customer,
    serial: ['text', sql`meter.serial`],
    openedAt: ['time', sql`supplies.opened_at`],
    closedAt: ['time', sql`supplies.closed_at`],
    waitingAtStart: total('waiting_at_start'),
    paidIn: total('paid_in'),
    refunded: total('refunded'),
    other: total('other'),
    putOnMeter: total('put_on_meter'),
    waiting: total('waiting'),
    owed: total('owed'),
    balance: ['money', sql`meter.balance`],
    balanceAt: ['time', sql`meter.last_reading_at`],
  },
};

const complaints: ExportKind = {
  table: 'complaints',
  order: ['created_at', 'number'],
  within: ({ start, end }) =>
    sql`created_at >= ${start} and created_at < ${end}`,
  joins: () => sql`join supplies on supplies.id = supply_id`,
  columns: {
    reference: ['text', sql`${REFERENCE_PREFIX}::text || complaints.number`],
    createdAt: ['time', sql`complaints.created_at`],
    ...customer,
    category: ['text', sql`category`],
    status: ['text', sql`status`],
    answerBy: ['time', sql`answer_by`],
    resolvedAt: ['time', sql`resolved_at`],
    reopenedAt: ['time', sql`reopened_at`],
    takenBy: ['text', sql`taken_by`],
    paymentReference: ['text', sql`payment_reference`],
    description: ['text', sql`description`],
  },
};

export const EXPORT_KINDS = { payments, balances, complaints };
