import type { DetailsResult } from '@smart-gas-meter/domain/wire/supplyActs';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../adapters/database';
import { passComplaintsTo } from '../../complaints/newMobile';
import { payments } from '../../payments/tables';
import { isSupplyAt, lockMeter } from '../../supplies/meterRecords';
import { meterLinks, supplies } from '../../supplies/tables';
import { users } from '../../users/tables';
import type { Act } from './act';
import { lockLivedInHome } from './home';

type Supply = Pick<typeof supplies.$inferSelect, 'id' | 'mobile'>;

export type Details = Partial<
  Pick<
    typeof supplies.$inferSelect,
    'customerName' | 'mobile' | 'address' | 'language'
  >
>;

/** The carrier will give the old number to a stranger, who can then sign in to its account. */
async function clearOldAccount(tx: Queryable, supply: Supply, mobile: string) {
  const [account] = await tx
    .update(users)
    .set({ name: '' })
    .where(eq(users.phone, supply.mobile))
    .returning();
  if (!account) return;
  await passComplaintsTo(tx, mobile, { supplyId: supply.id, account });
  await tx
    .update(payments)
    .set({ userId: null })
    .where(
      and(eq(payments.userId, account.id), eq(payments.supplyId, supply.id)),
    );
}

/** Gives the number of links that ended. The caller has locked the supply's device. */
export async function saveDetails(
  tx: Queryable,
  supply: Supply,
  details: Details,
): Promise<number> {
  await tx.update(supplies).set(details).where(eq(supplies.id, supply.id));
  if (!details.mobile || details.mobile === supply.mobile) return 0;
  await clearOldAccount(tx, supply, details.mobile);
  // A link is only ever proved by a code to the registered mobile, so none outlives it.
  const ended = await tx
    .delete(meterLinks)
    .where(eq(meterLinks.supplyId, supply.id));
  return ended.rowCount ?? 0;
}

type DetailsOrder = Omit<Details, 'customerName'> & {
  consumerNumber: string;
  meterId?: string;
  name?: string;
};

export const changeDetails: Act<DetailsOrder, DetailsResult> = {
  name: 'details',
  async perform({ tx }, { consumerNumber, meterId, name, ...others }) {
    const { meter } = meterId
      ? await lockMeter(tx, isSupplyAt(consumerNumber, meterId))
      : await lockLivedInHome(tx, consumerNumber);
    const details = { ...others, customerName: name };
    return { linksEnded: await saveDetails(tx, meter, details) };
  },
};
