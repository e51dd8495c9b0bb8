import { AMOUNT_LIMITS } from '@smart-gas-meter/domain/amount';
import { wholeMoney } from '@smart-gas-meter/domain/money';
import { later, MINUTE_MS } from '@smart-gas-meter/domain/time';
import { eq, or } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../http/api';
import { invalidInput, Refusal } from '../http/refusal';
import { storableText } from '../http/schemas';
import { queueMessages } from '../messages/outbox';
import type { Services } from '../services';
import { findMeter, hasNumber } from '../supplies/meterRecords';
import { consumerParams } from '../supplies/schemas';
import { paymentFileSchema } from './backOfficeSchemas';
import { creditDiscrepancy } from './creditOrRefund';
import { awaitGatewayList, noteLastPayment } from './gatewayList';
import { askGateway, CUSTOMER_WAIT_MS } from './inquiry';
import { fileView, selectFiles } from './paymentFiles';
import { counterRefOf, newReference } from './references';
import { checkAmount, lockPayableMeter, requestIdReused } from './start';
import { issuePaidToken } from './success';
import { discrepancies, payments } from './tables';
import { takeTid } from './tids';

const creditRequest = z.object({
  requestId: z.guid(),
  kind: z.enum(['Cash', 'Goodwill']),
  amount: z.number().meta({
    description: 'Whole units up to 10,000; cash from 100, goodwill from 1',
  }),
  note: storableText.trim().max(1_000).default(''),
});

type Credit = z.output<typeof creditRequest> & {
  consumerNumber: string;
  by: string;
};

function checkCredit({ kind, amount, note }: Credit): void {
  if (kind === 'Cash') return checkAmount(amount);
  if (!Number.isInteger(amount) || amount < 1 || amount > AMOUNT_LIMITS.most) {
    throw new Refusal(
      400,
      'AmountOutOfRange',
      `Goodwill must be a whole number from 1 to ${AMOUNT_LIMITS.most}.`,
    );
  }
  if (!note) throw invalidInput('Goodwill needs a note that says why.');
}

/** A payment that is paid from the start. Gives nothing if a twin of the request got there first. */
const recordPaidCredit = (services: Services, credit: Credit) =>
  services.db.transaction(async tx => {
    const locked = await lockPayableMeter(tx, hasNumber(credit.consumerNumber));
    if (await tx.$count(payments, eq(payments.requestId, credit.requestId)))
      return undefined;
    const { meter, device } = locked;
    const at = services.clock.now();
    const tid = await takeTid(tx, locked, at);
    const [payment] = await tx
      .insert(payments)
      .values({
        requestId: credit.requestId,
        reference: newReference(),
        gatewayRef: counterRefOf(credit.requestId),
        supplyId: meter.id,
        deviceId: device.id,
        guest: false,
        method: credit.kind,
        amount: wholeMoney(credit.amount),
        currency: services.settings.CURRENCY,
        tid,
        creditTotalBefore: device.creditTotal,
        status: 'Success',
        attempted: true,
        createdAt: at,
        expiresAt: at,
        paidAt: at,
        askAt: later(at, MINUTE_MS),
      })
      .onConflictDoNothing()
      .returning();
    if (!payment) return undefined;
    const witness = { at, by: credit.by, note: credit.note || null };
    await issuePaidToken(services, tx, { ...payment, tid, device }, witness);
    if (credit.kind === 'Cash') {
      const { amount, reference } = payment;
      await queueMessages(services, tx, [
        {
          key: `cash:${reference}`,
          to: { supplyId: meter.id },
          content: {
            kind: 'CashReceived',
            amount,
            reference,
            serial: device.serial,
          },
        },
      ]);
    }
    return payment;
  });

/** If a restore has forgotten this very request, its old digits still work, so it gets them again. */
async function recordOrRecall(services: Services, credit: Credit) {
  const { db } = services;
  const { requestId, consumerNumber, kind, amount, by, note } = credit;
  const [forgotten] = await db
    .select()
    .from(discrepancies)
    .where(eq(discrepancies.gatewayRef, counterRefOf(requestId)));
  if (!forgotten) {
    const payment = await recordPaidCredit(services, credit);
    if (payment) await askGateway(services, payment, CUSTOMER_WAIT_MS);
    return;
  }
  const meter = await findMeter(db, hasNumber(consumerNumber));
  if (
    forgotten.serial !== meter?.serial ||
    forgotten.gatewayStatus !== kind ||
    forgotten.amount !== wholeMoney(amount)
  )
    throw requestIdReused();
  await creditDiscrepancy(services, forgotten, { by, note });
}

/** Gives the one receipt for this request, however often it is sent. */
async function giveCredit(services: Services, credit: Credit) {
  checkCredit(credit);
  const find = async () =>
    (
      await selectFiles(services.db).where(
        or(
          eq(payments.requestId, credit.requestId),
          eq(payments.gatewayRef, counterRefOf(credit.requestId)),
        ),
      )
    )[0];
  let file = await find();
  if (!file?.payment.paidAt) {
    await awaitGatewayList(services);
    await recordOrRecall(services, credit);
    file = await find();
  }
  if (
    file?.consumerNumber !== credit.consumerNumber ||
    file.payment.method !== credit.kind ||
    file.payment.amount !== wholeMoney(credit.amount)
  )
    throw requestIdReused();
  noteLastPayment(services, file.payment.id);
  return fileView(file);
}

export function counterCreditRoute(api: Api, services: Services): void {
  api.post(
    '/backoffice/consumers/:consumerNumber/credits',
    {
      config: { access: 'backOffice', role: 'Finance' },
      schema: {
        summary: 'Give credit for cash, or as goodwill',
        params: consumerParams,
        body: creditRequest,
        response: { 200: paymentFileSchema },
      },
    },
    ({ params, body, actor }) =>
      giveCredit(services, { ...body, ...params, by: actor }),
  );
}
