import type { MeterQuery } from '@smart-gas-meter/domain/consumerNumber';
import { rateText } from '@smart-gas-meter/domain/money';
import { later, MINUTE_MS } from '@smart-gas-meter/domain/time';
import type { QuickPayMeter } from '@smart-gas-meter/domain/wire/payments';
import { panOf } from '@smart-gas-meter/sts/meterNumber';
import { sql } from 'drizzle-orm';
import { perDatabase } from '../adapters/database';
import { meterNotFound, meterRemoved } from '../http/refusal';
import { requireSerialEnd } from '../limits/lookups';
import { tryCounts } from '../limits/tables';
import { rateInForce } from '../supplies/planTerms';
import { creditColumns, guestCreditView } from '../ledger/creditView';
import { hasNumber } from '../supplies/meterRecords';
import { meters } from '../supplies/tables';
import type { Services } from '../services';
import { maskedName } from './maskedName';

const value = sql.placeholder;
const isNumbered = sql`${hasNumber(value('consumerNumber'))} and ${meters.serial} like '%' || ${value('serialEnd')}`;
/** The window for misses opens at the first miss, not at the first lookup. */
const startsAfresh = sql`try_counts.resets_at <= ${value('now')} or try_counts.tries = 0`;

/**
 * Finds the meter and counts the lookup in one round trip. A hit locks the
 * count of misses too, so a burst takes turns and learns no more than a queue.
 */
const lookupStatement = perDatabase(db => {
  const counted = db.$with('counted', {
    key: tryCounts.key,
    tries: tryCounts.tries,
    resetsAt: tryCounts.resetsAt,
  }).as(sql`
    insert into try_counts (key, tries, resets_at) values
      (${value('lookupsKey')}, 1, ${value('lookupsResetAt')}),
      (${value('missesKey')}, (not exists (select from meters where ${isNumbered}))::int, ${value('missesResetAt')})
    on conflict (key) do update set
      tries = excluded.tries + case when ${startsAfresh} then 0 else try_counts.tries end,
      resets_at = case when ${startsAfresh} then excluded.resets_at else try_counts.resets_at end
    returning key, tries, resets_at`);
  return db
    .with(counted)
    .select({
      key: counted.key,
      tries: counted.tries,
      resetsAt: counted.resetsAt,
      // A crash may forget the last half second's counts, which is not worth a wait for the disk.
      unhurried: sql`set_config('synchronous_commit', 'off', true)`,
      meter: {
        id: meters.id,
        customerName: meters.customerName,
        ...creditColumns,
      },
      rate: rateInForce(value('today')),
    })
    .from(counted)
    .leftJoin(meters, isNumbered)
    .prepare('quickpay_lookup');
});

/**
 * A street that shares one address mostly types numbers that exist, and
 * someone walking the numbers mostly does not, so misses are limited apart.
 * Past either limit, hits and misses alike are asked for the serial's end.
 */
export async function findWithinLimits(
  services: Services,
  address: string,
  query: MeterQuery,
) {
  const { db, clock, calendar, settings } = services;
  const now = clock.now();
  const missesKey = `missedLookups:${address}`;
  const rows = await lookupStatement(db).execute({
    consumerNumber: query.consumerNumber,
    serialEnd: query.serialEnd ?? '',
    now,
    today: calendar.dateOf(now),
    lookupsKey: `lookups:${address}`,
    lookupsResetAt: later(now, MINUTE_MS),
    missesKey,
    missesResetAt: later(now, 10 * MINUTE_MS),
  });
  const waitsMs = rows
    .filter(({ key, tries, meter }) =>
      key === missesKey
        ? tries - (meter ? 0 : 1) >= settings.MISSED_LOOKUPS_PER_TEN_MINUTES
        : tries > settings.LOOKUPS_PER_MINUTE,
    )
    .map(({ resetsAt }) => resetsAt.getTime() - now.getTime());
  const [found] = rows;
  if (waitsMs.length > 0) {
    await requireSerialEnd(services, address, query, {
      isMatch: !!found?.meter,
      waitMs: Math.max(...waitsMs),
    });
  }
  if (!found?.meter) throw meterNotFound();
  return { meter: found.meter, rate: found.rate };
}

export async function lookUpMeter(
  services: Services,
  address: string,
  query: MeterQuery,
): Promise<QuickPayMeter> {
  const { clock, settings } = services;
  const { meter, rate } = await findWithinLimits(services, address, query);
  if (meter.supplierReason === 'MeterRemoved') throw meterRemoved();
  return {
    meterId: meter.id,
    maskedName: maskedName(meter.customerName),
    bleId: panOf(meter.serial),
    currency: settings.CURRENCY,
    ratePerScm: rateText(rate),
    ...guestCreditView(meter, clock.now()),
  };
}
