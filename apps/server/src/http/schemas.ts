import { z } from 'zod';

export const decimal = z
  .string()
  .meta({ description: 'An exact decimal', example: '500.02624' });
export const instantText = z.string().meta({ format: 'date-time' });

/** PostgreSQL cannot store a NUL or half of a surrogate pair. */
export const storableText = z
  .string()
  .refine(
    text => !/[\0\p{Surrogate}]/u.test(text),
    'holds a character that cannot be stored',
  );

export const meterParams = z.object({ meterId: z.guid() });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const pageLimit = z.coerce.number().int().min(1).max(200).default(30);

/** For a list in the order of one text column. */
export const paging = z.object({
  limit: pageLimit,
  cursor: storableText.optional(),
});

export const cursorLike = (form: RegExp) =>
  z.string().regex(form, 'must be the nextCursor of a page').optional();

/** Makes a page from a query that asked for one row more than `limit`. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  itemOf: (row: Row) => Item,
  cursorOf: (row: Row) => string,
) {
  const shown = rows.slice(0, limit);
  const last = shown.at(-1);
  return {
    items: shown.map(itemOf),
    nextCursor:
      rows.length > limit && last !== undefined ? cursorOf(last) : null,
  };
}
