import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';

type Value = number | string | boolean | Date | null | undefined;
type Column<Row> = [type: string, pick: (row: Row) => Value];

/**
 * In a subquery, so that one plan serves lists of every length. Given the bare
 * list, PostgreSQL plans each call anew, and scans whole tables for a long one.
 */
export const listOf = (type: string, values: Value[] | Placeholder) => {
  const list = sql.raw(`${type}[]`);
  return sql`(select ${sql.param(values)}::${list})::${list}`;
};

export const isAmong = (
  column: SQLWrapper,
  type: 'text' | 'uuid',
  values: Value[] | Placeholder,
) => sql`${column} = any(${listOf(type, values)})`;

/** Rows as a table named `given`, sent as one array a column. */
export function givenRows<Row>(
  rows: Row[],
  columns: Record<string, Column<Row>>,
): SQL {
  const arrays = Object.values(columns).map(([type, pick]) =>
    listOf(type, rows.map(pick)),
  );
  const names = sql.raw(Object.keys(columns).join(', '));
  return sql`unnest(${sql.join(arrays, sql`, `)}) as given (${names})`;
}

/** Times cross to and from the database as Unix milliseconds, which need no parsing. */
export const instantOf = (column: string) =>
  sql.raw(`(timestamptz 'epoch' + ${column} * interval '1 millisecond')`);

export const millisecondsOf = (column: string) =>
  sql.raw(`(date_part('epoch', ${column}) * 1000)::bigint`);
