import { later, MINUTE_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';
import {
  GatewayFault,
  type GatewayPayment,
} from '../adapters/gateway/paymentGateway';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { CHECKOUT_LIFE_MS, isOpen } from './deadlines';
import { gatewayRecordOf } from './gatewayCopy';
import { recordEnd, settle } from './settle';
import { isStillOpen, payments, type PaymentRow } from './tables';

/** A customer is watching, so a slow gateway is left to the sweep. */
export const CUSTOMER_WAIT_MS = 4 * SECOND_MS;

/** The least time between two questions that a customer prompts about one payment. */
const GAP_MS = { cue: SECOND_MS, poll: 5 * SECOND_MS, latePoll: MINUTE_MS };

/** The gateway does not tell the bank of a cancel, nor ask it again, so one that was attempted is left to end by itself. */
const isAbandoned = (payment: PaymentRow, word: GatewayPayment, now: Date) =>
  isOpen(payment) && word.state === 'Unpaid' && now >= payment.expiresAt;

/** There is nothing to ask about cash or goodwill, but a restore must learn of its TID. */
async function leaveCopy(
  { db, gateway }: Services,
  payment: PaymentRow,
  timeoutMs?: number,
) {
  await gateway.keep(await gatewayRecordOf(db, payment), timeoutMs);
  if (payment.paidAt)
    await db
      .update(payments)
      .set({ askAt: null })
      .where(eq(payments.id, payment.id));
}

async function actOn(
  services: Services,
  payment: PaymentRow,
  word: GatewayPayment | null,
): Promise<void> {
  if (word) return settle(services, word);
  // It never reached the gateway, so no page was ever shown on which to pay.
  if (!payment.checkoutUrl && services.clock.now() >= payment.expiresAt)
    await recordEnd(services, payment, 'Cancelled');
}

export const gatewayUnavailable = (advice: string) =>
  new Refusal(
    503,
    'GatewayUnavailable',
    `The payment service is not answering. ${advice}`,
  );

/** Says whether the gateway answered. If it did not, the payment stays as it was. */
export async function unlessGatewayFails(
  { log }: Services,
  work: () => Promise<void>,
): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (err) {
    if (!(err instanceof GatewayFault)) throw err;
    log.warn({ err }, 'The gateway gave no answer');
    return false;
  }
}

/** Asks the gateway about a payment, cancels it there if it was abandoned, and settles it by the answer. */
export const askGateway = (
  services: Services,
  payment: PaymentRow,
  timeoutMs?: number,
): Promise<boolean> =>
  unlessGatewayFails(services, async () => {
    if (payment.method !== 'Gateway')
      return leaveCopy(services, payment, timeoutMs);
    const { gateway, clock } = services;
    let word = await gateway.read(payment.gatewayRef, timeoutMs);
    if (word && isAbandoned(payment, word, clock.now()))
      word = await gateway.cancel(payment.gatewayRef, timeoutMs);
    await actOn(services, payment, word);
  });

/** Asks about each of a supply's payments that may yet succeed. Says whether the gateway answered for all. */
export async function askAboutSupply(
  services: Services,
  supplyId: string,
): Promise<boolean> {
  const watched = await services.db
    .select()
    .from(payments)
    .where(and(eq(payments.supplyId, supplyId), isNotNull(payments.askAt)));
  for (const payment of watched)
    if (!(await askGateway(services, payment))) return false;
  return true;
}

/** Of any number of polls on any number of instances, one takes the turn. */
async function claimPrompt(
  { db, clock }: Services,
  { id, promptedAt }: PaymentRow,
): Promise<boolean> {
  const taken = await db
    .update(payments)
    .set({ promptedAt: clock.now() })
    .where(
      and(
        eq(payments.id, id),
        sql`${payments.promptedAt} is not distinct from ${promptedAt}`,
      ),
    )
    .returning({ id: payments.id });
  return taken.length > 0;
}

function turnHasCome(payment: PaymentRow, prompt: Prompt, now: Date) {
  const { promptedAt, createdAt } = payment;
  // A time well ahead was set by a clock that has since been put right.
  if ((promptedAt ?? createdAt) > later(now, MINUTE_MS)) return true;
  if (prompt === 'cue')
    return !promptedAt || now >= later(promptedAt, GAP_MS.cue);
  const isRecent = now < later(createdAt, CHECKOUT_LIFE_MS);
  const gapMs = isRecent ? GAP_MS.poll : GAP_MS.latePoll;
  return now >= later(promptedAt ?? createdAt, gapMs);
}

/** A `cue` is a sign that something has just happened, such as a return from the gateway's page. */
export type Prompt = 'cue' | 'poll';

/** Asks for a waiting customer in case the webhook was lost, unless we asked a moment ago. Says whether it did. */
export async function askForCustomer(
  services: Services,
  payment: PaymentRow,
  prompt: Prompt,
): Promise<boolean> {
  if (
    !payment.askAt ||
    !turnHasCome(payment, prompt, services.clock.now()) ||
    !(await claimPrompt(services, payment))
  ) {
    return false;
  }
  await askGateway(services, payment, CUSTOMER_WAIT_MS);
  return true;
}

/** A payment is Cancelled only when the gateway says so: the customer may have paid a moment ago. */
export async function cancelPayment(
  services: Services,
  payment: PaymentRow,
): Promise<void> {
  const { db, clock } = services;
  const now = clock.now();
  // The wish is written first, so the sweep carries it out if the gateway cannot now.
  const [wished] = await db
    .update(payments)
    .set({ expiresAt: now, askAt: now })
    .where(
      and(
        eq(payments.id, payment.id),
        isStillOpen,
        gt(payments.expiresAt, now),
      ),
    )
    .returning();
  if (wished) await askGateway(services, wished, CUSTOMER_WAIT_MS);
  else await askForCustomer(services, payment, 'cue');
}
