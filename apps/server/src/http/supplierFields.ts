import {
  MONEY_PLACES,
  parseDecimal,
  VOLUME_PLACES,
} from '@smart-gas-meter/domain/money';
import { DAY_MS, MINUTE_MS } from '@smart-gas-meter/domain/time';
import type { RejectedRow } from '@smart-gas-meter/domain/wire/supplierData';
import { DateTime } from 'luxon';
import { z } from 'zod';
import type { Services } from '../services';

/** What is wrong with one row of a batch. Not an Error: a stack for each would cost more than the batch. */
export class RowProblem {
  constructor(readonly message: string) {}
}

export function readRow<Row>(schema: z.ZodType<Row>, given: unknown) {
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) =>
    [...path, message].join(' '),
  );
  return new RowProblem(problems.join('; ').slice(0, 500));
}

export const rejectedRowsSchema = z.array(
  z.object({ index: z.number(), message: z.string() }),
) satisfies z.ZodType<RejectedRow[]>;

export const quoted = (value: unknown) =>
  (JSON.stringify(value) ?? 'nothing').slice(0, 60);

/** Far above any real register, yet small enough that its price is exact. */
const MOST_LITRES = 10 ** 12;

/** A register in SCM, as text or a JSON number, to the nearest litre. */
export function readRegister(given: unknown): number | RowProblem {
  const text = typeof given === 'number' ? String(given) : given;
  const [, kept = '', next = '0'] =
    (typeof text === 'string' &&
      /^(\d+|\d+\.\d{1,2}|\d+\.\d{3})(?:(?<=\.\d{3})(\d)\d*)?$/.exec(text)) ||
    [];
  const litres = parseDecimal(kept, VOLUME_PLACES);
  if (litres === null || litres > MOST_LITRES) {
    return new RowProblem(
      `${quoted(given)} is not a register: give SCM as a number such as 2300.150`,
    );
  }
  return next >= '5' ? litres + 1 : litres;
}

const ISO_TIME =
  /^((?:19[7-9]|2\d\d)\d-\d\d-(\d\d))(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d{1,9})?)?)(?:(Z)|([+-])([01]\d):?([0-5]\d)?)?)?$/;

type Zone = Pick<Services, 'calendar' | 'settings'>;

function inSupplierZone(
  { calendar, settings }: Zone,
  date: string,
  clockMs: number,
): number | RowProblem {
  const midnight = Date.parse(date);
  const start = calendar.startOf(date).getTime();
  const isOrdinaryDay =
    calendar.dateOf(new Date(start + DAY_MS - 1)) === date &&
    calendar.dateOf(new Date(start + DAY_MS)) !== date;
  if (isOrdinaryDay && clockMs - midnight < DAY_MS)
    return start + clockMs - midnight;
  const local = new Date(clockMs).toISOString().slice(0, -1);
  const time = DateTime.fromISO(local, { zone: settings.TIME_ZONE });
  const shown = `${local.slice(0, 16)} in ${settings.TIME_ZONE}`;
  if (time.toISO({ includeOffset: false }) !== local)
    return new RowProblem(`The clocks skipped ${shown}; add its offset`);
  if (time.getPossibleOffsets().length > 1)
    return new RowProblem(`${shown} happened twice; add its offset`);
  return time.toMillis();
}

/** An ISO 8601 time as Unix milliseconds. With no offset it is in the supplier's zone. */
export function readTime(zone: Zone, given: unknown): number | RowProblem {
  const [, date = '', day, clock = '00:00', utc, sign, hours, minutes = 0] =
    (typeof given === 'string' && ISO_TIME.exec(given)) || [];
  const clockMs = Date.parse(`${date}T${clock}Z`);
  // Date.parse takes 30 February for a day in March.
  if (Number.isNaN(clockMs) || new Date(date).getUTCDate() !== Number(day)) {
    return new RowProblem(
      `${quoted(given)} is not a time: write it as 2027-01-31T18:30 or 2027-01-31T13:00:00Z`,
    );
  }
  if (utc) return clockMs;
  if (!sign) return inSupplierZone(zone, date, clockMs);
  const offset = (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
  return sign === '+' ? clockMs - offset : clockMs + offset;
}

/** A decimal as text or a JSON number, read as a count of 10^-places. */
export const decimalField = (places: number, least: number, most: number) =>
  z.union([z.string(), z.number()]).transform((given, context) => {
    const count = parseDecimal(String(given), places);
    const scale = 10 ** places;
    if (count !== null && count >= least * scale && count <= most * scale)
      return count;
    context.addIssue({
      code: 'custom',
      message: `${quoted(given)} is not a number from ${least} to ${most} with at most ${places} decimal places`,
    });
    return z.NEVER;
  });

const MOST_MONEY = 1_000_000_000;
export const balanceField = decimalField(MONEY_PLACES, -MOST_MONEY, MOST_MONEY);
export const creditField = decimalField(MONEY_PLACES, 0, MOST_MONEY);

/** A supplier's clock may run a little ahead of ours. */
export const isFuture = (at: number, now: Date) =>
  at >= now.getTime() + MINUTE_MS;
