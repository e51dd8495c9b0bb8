import { and, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../adapters/database';
import type { GatewayPayment } from '../adapters/gateway/paymentGateway';
import { invalidInput, Refusal } from '../http/refusal';
import type { Services } from '../services';
import { findMeter, hasNumber, hasSerial } from '../supplies/meterRecords';
import { meters } from '../supplies/tables';
import type { Decision } from './backOfficeSchemas';
import { isUnexplained } from './discrepancies';
import { paymentCopy } from './gatewayCopy';
import { askGateway, gatewayUnavailable, unlessGatewayFails } from './inquiry';
import { lockMeterBooks } from './meterBooks';
import { insertRebuilt } from './rebuild';
import { readReference, shortRefOf } from './references';
import { askForRefund, completeRefund, recordIntent } from './refunds';
import { recordRefunded } from './settleRefund';
import { findByGatewayRef, settle } from './settle';
import { creditPayment, recordOwed } from './success';
import {
  canBeSettled,
  discrepancies,
  FILE_KINDS,
  type PaymentRow,
} from './tables';
import { lockPayment } from './tids';

// Money that came and made no token is credited or refunded, once. Either marks
// its payment paid, which can happen only once; money with no payment is claimed on its entry.

type DiscrepancyRow = typeof discrepancies.$inferSelect;

const refuse = (why: string) => new Refusal(409, 'CannotSettle', why);
const alreadySettled = () =>
  new Refusal(
    409,
    'AlreadySettled',
    'This money has been credited, refunded or resolved already.',
  );

const isThisOpen = ({ gatewayRef }: Pick<DiscrepancyRow, 'gatewayRef'>) =>
  and(eq(discrepancies.gatewayRef, gatewayRef), isUnexplained);

/** By the gateway's name for it or by our reference. */
export async function findDiscrepancy(
  db: Queryable,
  name: string,
): Promise<DiscrepancyRow> {
  const [found] = await db
    .select()
    .from(discrepancies)
    .where(
      or(
        eq(discrepancies.gatewayRef, name),
        eq(discrepancies.reference, readReference(name)),
      ),
    )
    .orderBy(inArray(discrepancies.kind, FILE_KINDS));
  if (!found)
    throw new Refusal(404, 'NotFound', 'There is no such discrepancy.');
  if (!(await db.$count(discrepancies, isThisOpen(found))))
    throw alreadySettled();
  if (!canBeSettled(found.kind))
    throw refuse(
      'This money is held back, returned or wrongly settled. Deal with it at the gateway, then resolve it.',
    );
  return found;
}

/** Gives money that has no payment here a Pending one, unless somebody is refunding it. Says whether it did. */
const placeOnMeter = (services: Services, word: GatewayPayment, which: SQL) =>
  services.db.transaction(async tx => {
    const serial = paymentCopy.safeParse(word.copy).data?.serial;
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

/** For a query on `discrepancies`: the registration, replacement or move that a restore forgot has been entered again. */
const hasMeterReturned = sql`exists (
  select from meters where meters.serial = discrepancies.serial and closed_at is null
    and (discrepancies.kind = 'UnknownMeter' or opened_at >= discrepancies.noticed_at))`;

/** Such money settles by itself, unless it is cash, for which only the cash book can vouch. */
export async function placeOnReturnedMeters(services: Services): Promise<void> {
  const returned = await services.db
    .select()
    .from(discrepancies)
    .where(
      and(
        inArray(discrepancies.kind, ['UnknownMeter', 'UnknownPayment']),
        isUnexplained,
        hasMeterReturned,
      ),
    );
  await unlessGatewayFails(services, async () => {
    for (const { gatewayRef, serial } of returned) {
      const word = await services.gateway.read(gatewayRef);
      if (
        word &&
        serial &&
        (await placeOnMeter(services, word, hasSerial(serial)))
      )
        await settle(services, word);
    }
  });
}

/** The supply that money was paid for. Its meter alone cannot say, since a restore may have forgotten a move. */
async function payersSupply(db: Queryable, word: GatewayPayment): Promise<SQL> {
  const copy = paymentCopy.safeParse(word.copy).data;
  if (!copy)
    throw invalidInput('Give the consumerNumber that this money is for.');
  const named = eq(meters.id, copy.supplyId);
  if (await findMeter(db, named)) return named;
  if (await db.$count(discrepancies, and(isThisOpen(word), hasMeterReturned)))
    return hasSerial(copy.serial);
  throw refuse(
    `It was paid for meter ${copy.serial} by a customer whom a restore has forgotten. Enter their move again first, or give their consumer number.`,
  );
}

async function placeUnknown(
  services: Services,
  { gatewayRef, kind }: DiscrepancyRow,
  consumerNumber?: string,
) {
  const hasAnswered = await unlessGatewayFails(services, async () => {
    const word = await services.gateway.read(gatewayRef);
    if (!word || (word.state !== 'Paid' && kind !== 'LostCredit'))
      throw refuse('The gateway does not show this money as paid.');
    const which = consumerNumber
      ? hasNumber(consumerNumber)
      : await payersSupply(services.db, word);
    await placeOnMeter(services, word, which);
  });
  if (!hasAnswered) throw gatewayUnavailable('Try again shortly.');
}

/** Gives a token for the money that came. */
export async function creditDiscrepancy(
  services: Services,
  discrepancy: DiscrepancyRow,
  decision: Decision,
  consumerNumber?: string,
): Promise<void> {
  const { gatewayRef, currency } = discrepancy;
  if (currency !== services.settings.CURRENCY)
    throw refuse(`It was paid in ${currency}. Refund it.`);
  if (!(await findByGatewayRef(services, gatewayRef)))
    await placeUnknown(services, discrepancy, consumerNumber);
  const payment = await findByGatewayRef(services, gatewayRef);
  const { amount } = await findDiscrepancy(services.db, gatewayRef);
  if (amount <= 0) throw refuse('No money came. Resolve it.');
  if (
    !payment ||
    !(await creditPayment(services, payment, { ...decision, amount }))
  )
    throw alreadySettled();
}

async function refundUnknown(
  services: Services,
  discrepancy: DiscrepancyRow,
  { by }: Decision,
) {
  const [claimed] = await services.db
    .update(discrepancies)
    .set({ refundingBy: by })
    .where(
      and(isThisOpen(discrepancy), eq(discrepancies.kind, discrepancy.kind)),
    )
    .returning();
  if (!claimed) throw alreadySettled();
  const money = { ...claimed, reference: shortRefOf(claimed.gatewayRef) };
  if (!(await askForRefund(services, money, claimed.failedRefunds + 1)))
    throw gatewayUnavailable('Ask for the refund again shortly.');
}

const recordGoingBack = (
  services: Services,
  { amount, currency }: DiscrepancyRow,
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
export async function refundDiscrepancy(
  services: Services,
  discrepancy: DiscrepancyRow,
  decision: Decision,
  byHand: boolean,
): Promise<void> {
  // Only a payment of ours that a restore forgot has a serial, and a wrong amount made no token.
  if (discrepancy.serial && discrepancy.kind !== 'WrongAmount')
    throw refuse(
      'A restore forgot it, but its token still works. Credit it, or resolve it if no token was given.',
    );
  if (discrepancy.amount <= 0) throw refuse('No money came. Resolve it.');
  const payment = await findByGatewayRef(services, discrepancy.gatewayRef);
  if (!payment && byHand)
    throw refuse(
      'It has no payment here. If you have returned it, resolve it.',
    );
  if (!payment) return refundUnknown(services, discrepancy, decision);
  if (discrepancy.kind === 'NotCredited' && !byHand) {
    await askGateway(services, payment);
    await findDiscrepancy(services.db, discrepancy.gatewayRef);
    throw new Refusal(
      409,
      'RefundByHand',
      'The gateway does not know that it has this money, so it cannot return it. Refund it at the processor, then record that as done by hand.',
    );
  }
  await recordGoingBack(services, discrepancy, payment, decision, byHand);
  await completeRefund(services, payment.reference);
}
