import {
  MOST_LINKED_METERS,
  type LinkRequest,
  type OwnershipCodeSent,
} from '@smart-gas-meter/domain/wire/meters';
import { eq } from 'drizzle-orm';
import { stillThere } from '../users/views';
import type { Queryable } from '../adapters/database';
import { meterNotFound, Refusal } from '../http/refusal';
import { findMeter, hasNumber, type MeterRow } from '../supplies/meterRecords';
import type { Services } from '../services';
import { redeemCode, sendCode, type CodePurpose } from '../sign-in/codes';
import { addressLimit, burstLimit, dailyLimit } from '../sign-in/sendingLimits';
import { users } from '../users/tables';
import { judgeLookup } from '../limits/missedLookups';
import { meterLinks } from '../supplies/tables';

export interface Claimant {
  userId: string;
  address: string;
}

/** A code serves only the account that asked for it, so a stranger's guesses lock nobody else out. */
const claiming = (
  services: Services,
  { userId, address }: Claimant,
  consumerNumber: string,
  meter: MeterRow | undefined,
): CodePurpose => ({
  subject: `link:${userId}:${consumerNumber}`,
  limits: [
    addressLimit(services, address),
    dailyLimit(services, `linkBy:${userId}`),
    burstLimit(services, `linkTo:${consumerNumber}`),
    dailyLimit(services, `linkTo:${meter?.mobile}`),
  ],
});

export async function sendOwnershipCode(
  services: Services,
  claimant: Claimant,
  consumerNumber: string,
): Promise<OwnershipCodeSent> {
  const meter = await findMeter(services.db, hasNumber(consumerNumber));
  await judgeLookup(services, claimant.address, meter !== undefined);
  if (!meter) throw meterNotFound();
  await sendCode(
    services,
    claiming(services, claimant, consumerNumber, meter),
    { kind: 'phone', value: meter.mobile },
    code => ({ kind: 'LinkCode', code, serial: meter.serial }),
    meter.language,
  );
  return { mobileEnding: meter.mobile.slice(-2) };
}

async function requireRoom(
  db: Queryable,
  userId: string,
  meterId: string | undefined,
): Promise<void> {
  const links = await db
    .select({ meterId: meterLinks.supplyId })
    .from(meterLinks)
    .where(eq(meterLinks.userId, userId));
  if (links.some(link => link.meterId === meterId))
    throw new Refusal(409, 'AlreadyLinked', 'Already linked');
  if (links.length >= MOST_LINKED_METERS) {
    throw new Refusal(
      409,
      'MeterLimitReached',
      `Limit of ${MOST_LINKED_METERS} meters reached`,
    );
  }
}

/**
 * Gives the linked meter's id. An unknown number is answered like a wrong
 * code, so this call tells nobody which numbers exist.
 */
export async function linkMeter(
  services: Services,
  claimant: Claimant,
  { consumerNumber, code, nickname }: LinkRequest,
): Promise<string> {
  const { userId } = claimant;
  const meter = await findMeter(services.db, hasNumber(consumerNumber));
  await requireRoom(services.db, userId, meter?.id);
  const purpose = claiming(services, claimant, consumerNumber, meter);
  return redeemCode(services, purpose, code, async tx => {
    if (!meter) throw meterNotFound();
    // One account's links are added in turn, so requests sent together cannot pass the limit.
    const isUser = eq(users.id, userId);
    const user = stillThere(
      await tx.select().from(users).where(isUser).for('no key update'),
    );
    await requireRoom(tx, userId, meter.id);
    await tx.insert(meterLinks).values({
      userId,
      supplyId: meter.id,
      nickname,
      linkedAt: services.clock.now(),
    });
    if (!user.name && user.phone === meter.mobile)
      await tx.update(users).set({ name: meter.customerName }).where(isUser);
    return meter.id;
  });
}
