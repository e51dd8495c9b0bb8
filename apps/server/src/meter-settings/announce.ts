import type { DatedPrice } from '@smart-gas-meter/domain/meterSettings';
import type { Queryable } from '../adapters/database';
import {
  notifyLinkedUsers,
  withdrawNews,
  type MeterNews,
} from '../notices/record';
import { pricesOnWire } from '../plans/views';
import type { Services } from '../services';

interface PriceChange {
  supplyId: string;
  was: DatedPrice[];
  now: DatedPrice[];
}

/** Tells linked accounts of each newly coming price, and takes back the news of one that no longer is. */
export async function announcePrices(
  { clock, settings }: Services,
  tx: Queryable,
  changes: PriceChange[],
): Promise<void> {
  const newsOf = (list: 'was' | 'now') =>
    changes.flatMap(({ supplyId: meterId, [list]: prices }) =>
      prices.slice(1).map((price): MeterNews => ({
        meterId,
        onceKey: `price:${meterId}:${price.validFrom}:${price.rate}:${price.fixedMonthly}`,
        content: {
          kind: 'PriceChange',
          meterId,
          currency: settings.CURRENCY,
          ...pricesOnWire(price),
        },
      })),
    );
  const [was, now] = [newsOf('was'), newsOf('now')];
  await withdrawNews(tx, without(was, now));
  await notifyLinkedUsers(tx, clock.now(), without(now, was));
}

function without(news: MeterNews[], others: MeterNews[]) {
  const keys = new Set(others.map(({ onceKey }) => onceKey));
  return news.filter(({ onceKey }) => !keys.has(onceKey));
}
