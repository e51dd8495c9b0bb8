import { and, eq, isNull, or, sql } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import type { GatewayPayment } from '../adapters/gateway/paymentGateway';
import { invalidInput, Refusal } from '../http/refusal';
import type { Services } from '../services';
import { hasNumber, hasSerial } from '../supplies/meterRecords';
import type { Decision } from './backOfficeSchemas';
import { isUnexplained } from './discrepancies';
import { paymentCopy } from './gatewayCopy';
import { askGateway, gatewayUnavailable, unlessGatewayFails } from './inquiry';
import { lockMeterBooks } from './meterBooks';
import { insertRebuilt } from './rebuild';
import { readReference, shortRefOf } from './references';
import { askForRefund, completeRefund, recordIntent } from './refunds';
import { recordRefunded } from './refundWords';
import { findByGatewayRef, settle } from './settle';
import { creditPayment, recordOwed } from './success';
import { canBeSettled, discrepancies, type PaymentRow } from './tables';
import { lockPayment } from './tids';

// Money that came and made no token is credited or refunded, once. Either marks
// its payment paid, which can happen only once; money with no payment is claimed on its entry.

type Difference = typeof discrepancies.$inferSelect;

const refuse = (why: string) => new Refusal(409, 'CannotSettle', why);
const alreadySettled = () =>
  new Refusal(
    409,
    'AlreadySettled',
    'This money has been credited, refunded or resolved already.',
  );

const isThisOpen = ({ gatewayRef }: Pick<Difference, 'gatewayRef'>) =>
  and(eq(discrepancies.gatewayRef, gatewayRef), isUnexplained);

/** By the gateway's name for it or by our reference. */
export async function findDifference(
  db: Queryable,
  name: string,
): Promise<Difference> {
  const [found] = await db
    .select()
    .from(discrepancies)
    .where(
      or(
        eq(discrepancies.gatewayRef, name),
        eq(discrepancies.reference, readReference(name)),
      ),
    );
  if (!found)
    throw new Refusal(404, 'NotFound', 'There is no such discrepancy.');
  if (!(await db.$count(discrepancies, isThisOpen(found))))
    throw alreadySettled();
  if (!canBeSettled(found.kind))
    throw refuse(
      'The gateway holds this money back, or has returned it. Deal with it there, then resolve it.',
    );
  return found;
}

/** Gives money that has no payment here a Pending one, unless somebody is refunding it. Says whether it did. */
const placeOnMeter = (
  services: Services,
  word: GatewayPayment,
  consumerNumber?: string,
) =>
  services.db.transaction(async tx => {
    const serial = paymentCopy.safeParse(word.copy).data?.serial;
    const which = consumerNumber
      ? hasNumber(consumerNumber)
      : serial && hasSerial(serial);
    if (!which)
      throw invalidInput('Give the consumerNumber that this money is for.');
    const { meter, unexplained } = await lockMeterBooks(tx, which);
    if (meter.serial !== serial && unexplained >= word.amount)
      throw refuse(
        'The meter holds unexplained credit that may be this money. Run the audit first.',
      );
    const claimed = await tx
      .update(discrepancies)
      .set({ kind: 'NotCredited', amount: word.amount })
      .where(and(isThisOpen(word), isNull(discrepancies.refundingBy)))
      .returning();
    if (claimed.length > 0) await insertRebuilt(services, tx, word, meter);
    return claimed.length > 0;
  });

/** Money for a meter that a restore forgot settles by itself once that meter is on a supply again. */
export async function placeOnReturnedMeters(services: Services): Promise<void> {
  const isInstalled = sql`exists (select from meters where meters.serial = discrepancies.serial and closed_at is null)`;
  const returned = await services.db
    .select({ gatewayRef: discrepancies.gatewayRef })
    .from(discrepancies)
    .where(
      and(eq(discrepancies.kind, 'UnknownMeter'), isUnexplained, isInstalled),
    );
  await unlessGatewayFails(services, async () => {
    for (const { gatewayRef } of returned) {
      const word = await services.gateway.read(gatewayRef);
      if (word && (await placeOnMeter(services, word)))
        await settle(services, word);
    }
  });
}

async function placeUnknown(
  services: Services,
  { gatewayRef, kind }: Difference,
  consumerNumber?: string,
) {
  const hasAnswered = await unlessGatewayFails(services, async () => {
    const word = await services.gateway.read(gatewayRef);
    if (!word || (word.state !== 'Paid' && kind !== 'LostCredit'))
      throw refuse('The gateway does not show this money as paid.');
    await placeOnMeter(services, word, consumerNumber);
  });
  if (!hasAnswered) throw gatewayUnavailable('Try again shortly.');
}

/** Gives a token for the money that came. */
export async function creditDifference(
  services: Services,
  difference: Difference,
  decision: Decision,
  consumerNumber?: string,
): Promise<void> {
  const { gatewayRef, currency } = difference;
  if (currency !== services.settings.CURRENCY)
    throw refuse(`It was paid in ${currency}. Refund it.`);
  if (!(await findByGatewayRef(services, gatewayRef)))
    await placeUnknown(services, difference, consumerNumber);
  const payment = await findByGatewayRef(services, gatewayRef);
  const { amount } = await findDifference(services.db, gatewayRef);
  if (amount <= 0) throw refuse('No money came. Resolve it.');
  if (
    !payment ||
    !(await creditPayment(services, payment, { ...decision, amount }))
  )
    throw alreadySettled();
}

async function refundUnknown(
  services: Services,
  difference: Difference,
  { by }: Decision,
) {
  const [claimed] = await services.db
    .update(discrepancies)
    .set({ refundingBy: by })
    .where(and(isThisOpen(difference), eq(discrepancies.kind, difference.kind)))
    .returning();
  if (!claimed) throw alreadySettled();
  const money = { ...claimed, reference: shortRefOf(claimed.gatewayRef) };
  if (!(await askForRefund(services, money, claimed.failedRefunds + 1)))
    throw gatewayUnavailable('Ask for the refund again shortly.');
}

const recordGoingBack = (
  services: Services,
  { amount, currency }: Difference,
  key: PaymentRow,
  decision: Decision,
  isDone: boolean,
) =>
  services.db.transaction(async tx => {
    const { payment, device } = await lockPayment(tx, key);
    if (payment.paidAt) throw alreadySettled();
    const at = services.clock.now();
    await recordOwed(tx, { ...payment, amount, currency }, device.id, {
      ...decision,
      at,
    });
    await recordIntent(tx, payment.id, at, decision);
    if (isDone) await recordRefunded(services, tx, payment);
  });

/** Sends the money back. The gateway refunds only what it shows as paid; staff return the rest `byHand`. */
export async function refundDifference(
  services: Services,
  difference: Difference,
  decision: Decision,
  byHand: boolean,
): Promise<void> {
  if (difference.kind === 'LostCredit')
    throw refuse(
      'Its token still works. Credit it, or resolve it if it was never given.',
    );
  if (difference.amount <= 0) throw refuse('No money came. Resolve it.');
  const payment = await findByGatewayRef(services, difference.gatewayRef);
  if (!payment && byHand)
    throw refuse(
      'It has no payment here. If you have returned it, resolve it.',
    );
  if (!payment) return refundUnknown(services, difference, decision);
  if (difference.kind === 'NotCredited' && !byHand) {
    await askGateway(services, payment);
    await findDifference(services.db, difference.gatewayRef);
    throw new Refusal(
      409,
      'RefundByHand',
      'The gateway does not know that it has this money, so it cannot return it. Refund it at the processor, then record that as done by hand.',
    );
  }
  await recordGoingBack(services, difference, payment, decision, byHand);
  await completeRefund(services, payment.reference);
}
