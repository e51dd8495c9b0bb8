import { and, eq, lte } from 'drizzle-orm';
import type { Services } from '../services';
import { nextAsk, nextTry } from './deadlines';
import { askGateway } from './inquiry';
import { completeRefund } from './refunds';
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
    .select({ refund: refunds, gatewayRef: payments.gatewayRef })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(lte(refunds.askAt, clock.now()))
    .orderBy(refunds.askAt)
    .limit(ASKS_AT_ONCE);
  await Promise.all(
    due.map(async ({ refund: { paymentId, startedAt }, gatewayRef }) => {
      await db
        .update(refunds)
        .set({ askAt: nextTry(startedAt, clock.now()) })
        .where(
          and(eq(refunds.paymentId, paymentId), eq(refunds.state, 'Started')),
        );
      await completeRefund(services, gatewayRef);
    }),
  );
}
