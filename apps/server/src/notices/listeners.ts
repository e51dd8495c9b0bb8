import { daysLeft } from '@smart-gas-meter/domain/daysLeft';
import type { Money } from '@smart-gas-meter/domain/money';
import { creditPosition } from '@smart-gas-meter/domain/creditPosition';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import { isAmong } from '../adapters/givenRows';
import { groupBy } from '../groupBy';
import { creditColumns, creditView } from '../ledger/creditView';
import type { Services } from '../services';
import { planThreshold } from '../supplies/planTerms';
import { recentUse } from '../supplies/recentUse';
import { meterLinks, meters } from '../supplies/tables';
import { users } from '../users/tables';
import type { Situation } from './news';

/** Someone who hears of a supply: a linked account, or with no `userId` its registered mobile. */
export interface Listener {
  supplyId: string;
  userId: string | null;
  situation: Situation;
  /** Differs whenever the meter has used or taken credit. */
  figures: string;
  getsNotices: boolean;
  getsMessages: 'All' | 'GasOffAndOn' | 'None';
}

/** Passes over an account or link that is being deleted, and holds the others until the transaction ends. */
const readAccounts = (tx: Queryable, supplyIds: string[]) =>
  tx
    .select({
      supplyId: meterLinks.supplyId,
      userId: users.id,
      phone: users.phone,
      notifyOn: users.notifyOn,
      threshold: users.lowBalanceThreshold,
    })
    .from(meterLinks)
    .innerJoin(users, eq(users.id, meterLinks.userId))
    .where(isAmong(meterLinks.supplyId, 'uuid', supplyIds))
    .for('key share', { skipLocked: true });

export async function readListeners(
  { clock, calendar, settings }: Services,
  tx: Queryable,
  supplyIds: string[],
): Promise<Listener[]> {
  const now = clock.now();
  const today = calendar.dateOf(now);
  const supplies = await tx
    .select({
      id: meters.id,
      mobile: meters.mobile,
      credit: creditColumns,
      planThreshold: planThreshold(today),
      recentUse: recentUse(today, settings.TIME_ZONE),
    })
    .from(meters)
    .where(isAmong(meters.id, 'uuid', supplyIds));
  const linked = groupBy(
    await readAccounts(tx, supplyIds),
    ({ supplyId }) => supplyId,
  );

  return supplies.flatMap(({ id, credit, ...supply }): Listener[] => {
    const view = creditView(credit, now);
    const seenWith = (chosen?: Money | null) => {
      const threshold = chosen ?? supply.planThreshold;
      return {
        supplyId: id,
        figures: `${credit.balance} ${credit.creditTotal}`,
        situation: {
          meterId: id,
          ...creditPosition({ views: [view], lowBalanceThreshold: threshold }),
          threshold,
          daysLeft: daysLeft({ recentUse: supply.recentUse, ...credit }, now),
        },
      };
    };
    const accounts = linked.get(id) ?? [];
    // The account at the registered mobile is texted as that, by its own settings.
    const holder = accounts.find(
      ({ phone }) => phone && phone === supply.mobile,
    );
    return [
      {
        userId: null,
        ...seenWith(holder?.threshold),
        getsNotices: false,
        getsMessages: holder?.notifyOn === false ? 'GasOffAndOn' : 'All',
      },
      ...accounts.map((account): Listener => ({
        userId: account.userId,
        ...seenWith(account.threshold),
        getsNotices: account.notifyOn,
        getsMessages: account.notifyOn && account !== holder ? 'All' : 'None',
      })),
    ];
  });
}
