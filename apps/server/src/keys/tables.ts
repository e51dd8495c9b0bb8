import { pgTable } from 'drizzle-orm/pg-core';
import { bytes } from '../adapters/columns';

/** Each master key that some meter's keys may be sealed with, known by a hash that it made. */
export const masterKeys = pgTable('master_keys', {
  mark: bytes().primaryKey(),
});
