import { sql, type SQL } from 'drizzle-orm';

type Value = number | string | boolean | Date | null | undefined;
type Column<Row> = [type: string, pick: (row: Row) => Value];

/** Rows as a table named `given`, sent as one array a column. */
export function givenRows<Row>(
  rows: Row[],
  columns: Record<string, Column<Row>>,
): SQL {
  const arrays = Object.values(columns).map(
    ([type, pick]) => sql`${sql.param(rows.map(pick))}::${sql.raw(type)}[]`,
  );
  const names = sql.raw(Object.keys(columns).join(', '));
  return sql`unnest(${sql.join(arrays, sql`, `)}) as given (${names})`;
}

/** Times cross to and from the database as Unix milliseconds, which need no parsing. */
export const instantOf = (column: string) =>
  sql.raw(`(timestamptz 'epoch' + ${column} * interval '1 millisecond')`);

export const millisecondsOf = (column: string) =>
  sql.raw(`(date_part('epoch', ${column}) * 1000)::bigint`);
