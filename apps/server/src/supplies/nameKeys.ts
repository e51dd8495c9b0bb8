import { sql, type SQL } from 'drizzle-orm';

/** A name without its case, accents or punctuation, in an order that an index can give by prefix. */
export const plainName = (name: SQL) => sql`(plain_name(${name}) collate "C")`;

export const surnameFirst = (plain: SQL) =>
  sql`(regexp_replace(${plain}, '^(.*) (.*)$', '\\2 \\1'))`;

const name = plainName(sql`customer_name`);

/**
 * The ways in which a caller starts to say a name: whole, without its first
 * word or title, and surname first. Each is an ordinary index, whose cost does
 * not grow with the number of namesakes, as a trigram or full-text one's does.
 */
export const NAME_KEYS = {
  whole: name,
  second: sql`(substr(${name}, strpos(${name}, ' ') + 1))`,
  last: surnameFirst(name),
};
