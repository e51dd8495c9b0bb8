import { is, sql, type SQL } from 'drizzle-orm';
import { PgTimestamp, type PgColumn } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/**
 * Fields as one JSON column, which is null where `key` is. The driver and
 * Drizzle do work for each column of every query, which a busy read feels.
 * It carries text, numbers, booleans and timestamp columns.
 */
export function asOneColumn<Fields extends Record<string, PgColumn | SQL>>(
  key: PgColumn,
  fields: Fields,
): SQL<SelectResultFields<Fields> | null> {
  const slots = Object.entries(fields).map(([name, field], place) => ({
    name,
    place,
    isTime: is(field, PgTimestamp),
  }));
  const list = sql.join(Object.values(fields), sql`, `);
  return sql`case when ${key} is not null then json_build_array(${list}) end`.mapWith(
    (values: unknown[]) => {
      const row: Record<string, unknown> = {};
      for (const { name, place, isTime } of slots) {
        const value = values[place];
        row[name] =
          isTime && typeof value === 'string' ? new Date(value) : value;
      }
      return row as SelectResultFields<Fields>;
    },
  );
}
