import {
  MOST_LINKED_METERS,
  type LinkRequest,
  type OwnershipCodeSent,
} from '@smart-gas-meter/domain/wire/meters';
import type { MeterQuery } from '@smart-gas-meter/domain/consumerNumber';
import { and, eq } from 'drizzle-orm';
import { stillThere } from '../users/views';
import type { Queryable } from '../adapters/database';
import { meterNotFound, Refusal } from '../http/refusal';
import {
  findMeter,
  hasNumber,
  requireMeter,
  type MeterRow,
} from '../supplies/meterRecords';
import type { Services } from '../services';
import { redeemCode, sendCode, wasRedeemed } from '../sign-in/codes';
import type { CodePurpose } from '../sign-in/purposes';
import { allowancesFor, dailyLimit } from '../sign-in/sendingLimits';
import { users } from '../users/tables';
import { findWithinLimits } from '../payments/lookup';
import { meterLinks, meters, supplies } from '../supplies/tables';

export interface Claimant {
  userId: string;
  address: string;
}

const UNUSED_CODES_OF_AN_ACCOUNT = 30;

/**
 * A code serves only the account that asked for it, so a stranger's guesses lock
 * nobody else out; and only while the mobile that it went to is the registered one.
 */
async function claiming(
  services: Services,
  { userId, address }: Claimant,
  consumerNumber: string,
  mobile = '',
): Promise<CodePurpose> {
  const target = `linkTo:${mobile}`;
  const holdsMobile = await services.db.$count(
    users,
    and(eq(users.id, userId), eq(users.phone, mobile)),
  );
  const byAccount = dailyLimit(
    services,
    `linkBy:${userId}`,
    UNUSED_CODES_OF_AN_ACCOUNT,
  );
  return {
    subject: `link:${userId}:${consumerNumber}:${mobile}`,
    target,
    caller: userId,
    allowances: allowancesFor(services, target, address, holdsMobile > 0).map(
      allowance => [byAccount, ...allowance],
    ),
  };
}

export async function sendOwnershipCode(
  services: Services,
  claimant: Claimant,
  query: MeterQuery,
): Promise<OwnershipCodeSent> {
  // Quick Pay's own lookup, so that a walker has one set of limits, not two.
  const found = await findWithinLimits(services, claimant.address, query);
  const meter = await requireMeter(services.db, eq(meters.id, found.meter.id));
  await sendCode(
    services,
    await claiming(services, claimant, query.consumerNumber, meter.mobile),
    { kind: 'phone', value: meter.mobile },
    code => ({ kind: 'LinkCode', code, serial: meter.serial }),
    meter.language,
  );
  return { mobileEnding: meter.mobile.slice(-2) };
}

export const isLink = (userId: string, meterId: string) =>
  and(eq(meterLinks.userId, userId), eq(meterLinks.supplyId, meterId));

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

/** Keeps a change of mobile, which ends every link, from passing one that is being made. */
async function holdMobile(tx: Queryable, { id, mobile }: MeterRow) {
  const held = await tx
    .select({ id: supplies.id })
    .from(supplies)
    .where(and(eq(supplies.id, id), eq(supplies.mobile, mobile)))
    .for('share');
  return held.length > 0;
}

/**
 * Gives the linked meter's id, also when asked again after a lost reply. An
 * unknown number is answered like a wrong code, so this call tells nobody
 * which numbers exist.
 */
export async function linkMeter(
  services: Services,
  claimant: Claimant,
  { consumerNumber, code, nickname }: LinkRequest,
): Promise<string> {
  const { userId } = claimant;
  const meter = await findMeter(services.db, hasNumber(consumerNumber));
  const purpose = await claiming(
    services,
    claimant,
    consumerNumber,
    meter?.mobile,
  );
  const isRepeat =
    meter &&
    (await wasRedeemed(services, purpose, code)) &&
    (await services.db.$count(meterLinks, isLink(userId, meter.id)));
  if (isRepeat) return meter.id;
  await requireRoom(services.db, userId, meter?.id);
  return redeemCode(services, purpose, code, async tx => {
    if (!meter || !(await holdMobile(tx, meter))) throw meterNotFound();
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
