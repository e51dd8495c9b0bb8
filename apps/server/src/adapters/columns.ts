import { bigint, customType, timestamp } from 'drizzle-orm/pg-core';

/** Money, litres or any count that can outgrow 32 bits. */
export const bigCount = () => bigint({ mode: 'number' });

export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
