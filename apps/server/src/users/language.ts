import { eq } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import type { Contact } from './identifier';
import { users } from './tables';

/** The language chosen by the account at this number or address, if there is one. */
export async function languageOf(db: Queryable, { kind, value }: Contact) {
  const [user] = await db.select().from(users).where(eq(users[kind], value));
  return user?.language;
}
