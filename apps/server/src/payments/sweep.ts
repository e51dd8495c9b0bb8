import { later } from '@smart-gas-meter/domain/time';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Services } from '../services';
import { CHECKOUT_LIFE_MS, latestAsk, nextAsk, nextTry } from './deadlines';
import { askGateway } from './inquiry';
import { askForRefund } from './refunds';
import { payments, refunds, type PaymentRow } from './tables';

const ASKS_AT_ONCE = 16;

/**
 * Putting the next question off is the claim, so instances share the work. The
 * last one is put off too, and struck out only once the gateway has answered.
 */
const claimDuePayments = ({ db, clock }: Services, dueBy: Date) =>
  db.transaction(async tx => {
    const due = await tx
      .select()
      .from(payments)
      .where(lte(payments.askAt, dueBy))
      .orderBy(payments.askAt)
      .limit(ASKS_AT_ONCE)
      .for('no key update', { skipLocked: true });
    const now = clock.now();
    for (const payment of due) {
      await tx
        .update(payments)
        .set({
          askAt: nextAsk(payment, now) ?? nextTry(payment.createdAt, now),
        })
        .where(eq(payments.id, payment.id));
    }
    return due;
  });

async function followUp(
  services: Services,
  payment: PaymentRow,
): Promise<boolean> {
  const { db, clock } = services;
  const isLast = nextAsk(payment, clock.now()) === null;
  const answered = await askGateway(services, payment);
  if (answered && isLast) {
    await db
      .update(payments)
      .set({ askAt: null })
      .where(
        and(eq(payments.id, payment.id), eq(payments.status, payment.status)),
      );
  }
  return answered;
}

/** Deadlines that a wrong clock set in the future start again from now. */
export async function pullBackDeadlines({ db, clock }: Services) {
  const now = clock.now();
  await db
    .update(payments)
    .set({
      askAt: now,
      createdAt: sql`least(created_at, ${now})`,
      expiresAt: sql`least(expires_at, ${later(now, CHECKOUT_LIFE_MS)})`,
      endedAt: sql`case when ended_at > ${now} then ${now} else ended_at end`,
    })
    .where(gt(payments.askAt, latestAsk(now)));
  await db
    .update(refunds)
    .set({ askAt: now })
    .where(gt(refunds.askAt, latestAsk(now)));
}

/** Finishes every payment that a lost webhook, a closed app or a killed server left open, and watches for late successes. */
export async function askAboutDuePayments(services: Services): Promise<void> {
  const dueBy = services.clock.now();
  const noteFailure = (err: unknown) => {
    services.log.error({ err }, 'A sweep failed to settle a payment');
    return true;
  };
  for (;;) {
    const due = await claimDuePayments(services, dueBy);
    const answers = await Promise.all(
      due.map(payment => followUp(services, payment).catch(noteFailure)),
    );
    // If the gateway is down, the rest keep their place for the next sweep.
    if (due.length < ASKS_AT_ONCE || !answers.includes(true)) return;
  }
}

/** Refunds are few and made by hand, and asking twice is harmless, so these need no claim. */
export async function completeDueRefunds(services: Services): Promise<void> {
  const { db, clock } = services;
  const due = await db
    .select({ refund: refunds, payment: payments })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(lte(refunds.askAt, clock.now()))
    .orderBy(refunds.askAt)
    .limit(ASKS_AT_ONCE);
  await Promise.all(
    due.map(async ({ refund: { paymentId, startedAt, attempt }, payment }) => {
      await db
        .update(refunds)
        .set({ askAt: nextTry(startedAt, clock.now()) })
        .where(
          and(eq(refunds.paymentId, paymentId), eq(refunds.state, 'Started')),
        );
      await askForRefund(services, payment, attempt);
    }),
  );
}
