import type { Litres, Money } from '@smart-gas-meter/domain/money';
import type { CalendarDate } from '@smart-gas-meter/domain/wire/common';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { givenRows, instantOf, millisecondsOf } from '../adapters/givenRows';
import { explainedTotal, sumDelivered } from '../ledger/totals';
import { figuresAt, fixedChargeBetween } from '../readings/pricing';
import { inSeriesOrder, type Reading, type Use } from '../readings/reading';
import { sharesOf, STAMP_DOUBT_MS, type Prices } from '../readings/spreading';
import { isAccepted, isTrusted } from '../readings/tables';
import type { DeviceBook } from './deviceBooks';
import { total } from './total';

/** A device at an instant, in Unix milliseconds. */
export interface Moment {
  device: DeviceBook;
  at: number;
  /** The last day whose fixed charge counts. */
  day: CalendarDate;
  /** Counts credit that the ledger had put on the meter for this supply, though no reading shows it. */
  supplyId?: string;
  /** The register that was taken down then, if it is a handover. */
  litres?: Litres | null;
}

/** Where a device stood at a moment, by the readings to each side of it. */
export interface Position {
  litres: Litres | null;
  /** Without the adjustments that the meter had applied. */
  ownBalance: Money;
  applied: Money;
  creditTotal: Money;
  /** The part of that which the ledger had entered. */
  ledgerTotal: Money;
  chargedThrough: CalendarDate;
  /** The last reading by then, and the last that the meter signed. */
  readAt: number;
  signedAt: number;
  signedLitres: Litres | null;
}

type Surroundings = {
  before: Reading | null;
  after: Use | null;
  signed: Pick<Reading, 'at' | 'litres'> | null;
  ledgerTotal: Money | null;
};

const moment = instantOf('given.at');
const ofDevice = sql`from readings where device_id = given.device_id`;

// A reading at the stroke of midnight holds the use of the day before, and one
// whose gas `sharesOf` puts after a handover is not counted before it. The
// ledger's total is counted back from now, so as to read only the entries since.
const surroundings = (moments: Moment[]) => sql`
  select before.reading as before,
    (select json_build_object('at', ${millisecondsOf('at')}, 'litres', litres,
        'usedLitres', case when not is_history then used_litres end, 'spanMs', span_ms)
      ${ofDevice} and ${isAccepted} and at >= coalesce(before.at, opened_at)
        and (at, rank) > (coalesce(before.at, opened_at), coalesce(before.rank, -1))
      order by at, rank limit 1) as after,
    (select json_build_object('at', ${millisecondsOf('at')}, 'litres', litres)
      ${ofDevice} and ${isTrusted}
        and reported_at is not null and at <= least(${moment}, reported_at)
      order by at desc, rank desc limit 1) as signed,
    case when given.supply_id is not null then ${explainedTotal} - (
      select ${sumDelivered} from ledger_entries
      where supply_id = given.supply_id and device_id = given.device_id and at > ${moment}
    ) end as "ledgerTotal"
  from ${givenRows([...moments.entries()], {
    place: ['integer', ([place]) => place],
    device_id: ['uuid', ([, { device }]) => device.id],
    supply_id: ['uuid', ([, { supplyId }]) => supplyId],
    at: ['bigint', ([, { at }]) => at],
    register: ['bigint', ([, { litres }]) => litres],
  })}
  join devices on devices.id = given.device_id
  left join lateral (
    select at, rank, json_build_object('at', ${millisecondsOf('at')}, 'rank', rank,
      'litres', litres, 'balance', balance, 'creditTotal', credit_total) as reading
    ${ofDevice} and balance is not null and at <= ${moment}
      and (litres > register
        and at > ${instantOf(`(given.at - ${STAMP_DOUBT_MS} + span_ms)`)}) is not true
    order by at desc, rank desc limit 1
  ) as before on true
  order by place`;

function positionOf(
  prices: Prices,
  { device, at, day }: Moment,
  { before, after, signed, ledgerTotal }: Surroundings,
): Position {
  const dateOf = (time: number) => prices.calendar.dateOf(new Date(time));
  const read = figuresAt(device, before);
  const since = (after ? sharesOf(prices, device, after) : []).filter(
    share => share.until <= at,
  );
  // Digits that were keyed in are in the meter's total before the ledger learns which they were.
  const creditTotal = Math.max(ledgerTotal ?? 0, read.creditTotal);
  // A silent meter still takes its fixed charge, until it is taken out of service.
  const { removedAt } = device;
  const isRemoved =
    removedAt !== null && read.at <= removedAt && removedAt < at;
  const chargedThrough = isRemoved ? dateOf(removedAt) : day;
  const held =
    before && device.held.findLast(one => inSeriesOrder(one, before) <= 0);
  const applied = held?.adjustmentTotal ?? 0;
  return {
    applied,
    litres: before && before.litres + total(since, share => share.litres),
    ownBalance:
      read.balance -
      applied +
      (creditTotal - read.creditTotal) -
      total(since, share => share.cost) -
      fixedChargeBetween(prices, device.stays, dateOf(read.at), chargedThrough),
    creditTotal,
    ledgerTotal: ledgerTotal ?? 0,
    chargedThrough,
    readAt: read.at,
    signedAt: signed?.at ?? device.openedAt,
    signedLitres: signed?.litres ?? device.stays[0]?.startLitres ?? null,
  };
}

export type PositionAt = (moment: Moment) => Position;

const keyOf = ({ device, at, day, supplyId, litres }: Moment) =>
  [device.id, at, day, supplyId, litres].join();

/** One query for all the moments. Gives a look-up. */
export async function readPositions(
  db: Queryable,
  prices: Prices,
  moments: Moment[],
): Promise<PositionAt> {
  const { rows } = await db.execute<Surroundings>(surroundings(moments));
  const found = new Map<string, Position>();
  moments.forEach((one, place) => {
    const around = rows[place];
    if (around) found.set(keyOf(one), positionOf(prices, one, around));
  });
  return wanted => {
    const position = found.get(keyOf(wanted));
    if (!position) throw new Error('That moment was not asked for');
    return position;
  };
}
