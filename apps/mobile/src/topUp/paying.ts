import type { Payment } from '@smart-gas-meter/domain/wire/payments';
import { accountApi, publicApi } from 'src/account/api';
import { keepCreditView } from 'src/account/meterData';
import {
  asFailure,
  cancelPayment,
  createPayment,
  fetchPayment,
} from 'src/networking';
import { latestOf, type Receipt } from 'src/stores/receipt';
import {
  amendReceipt,
  eraseReceipt,
  heldReceipts,
  putReceipt,
  receiptIn,
} from 'src/stores/receiptStore';
import { supplierOffsetMinutes } from 'src/stores/supplier';
import type { MeterData } from 'src/stores/syncData';
import { saveSyncData } from 'src/stores/syncDataStore';
import type { RechargeMeter } from 'src/types/routes';
import { saysTheSame } from 'src/utils/meters';
import { newRequestId } from 'src/utils/requestId';

/** A guest's calls carry no session, even on a phone that has one. */
const apiFor = ({ guest }: { guest: boolean }) =>
  guest ? publicApi : accountApi;

/** The token outlasts the receipt, for a sync with no connection. It takes the place of any that it replaces. */
const withTokenOf =
  ({ creditToken: token, reference }: Payment) =>
  (data: MeterData): MeterData => {
    const others = data.tokens.filter(
      held => held.id !== token?.id && held.paymentReference !== reference,
    );
    const own = token && !token.deliveredAt && !token.refunded ? [token] : [];
    return {
      ...data,
      tokens: [...others, ...own].sort((a, b) => a.tid - b.tid),
    };
  };

async function takeReply(
  { request: { requestId }, payment: heldWhenAsked }: Receipt,
  reply: Payment,
  fields: Partial<Receipt> = {},
) {
  const receipt = receiptIn(heldReceipts(), requestId);
  if (!receipt) return;
  const payment = latestOf(receipt.payment, reply, heldWhenAsked);
  const held = receipt.payment?.meter;
  const meter = held && saysTheSame(held, payment.meter) ? held : payment.meter;
  await Promise.all([
    amendReceipt(requestId, { ...fields, payment: { ...payment, meter } }),
    keepCreditView(payment.meterId, payment.meter, withTokenOf(payment)),
  ]);
}

const unanswered = () => heldReceipts().filter(({ payment }) => !payment);

/** Drops requests that never reached the gateway's page. The server lets them lapse. */
export async function dropUnanswered() {
  await Promise.all(
    unanswered().map(({ request }) => eraseReceipt(request.requestId)),
  );
  await saveSyncData();
}

/** It is saved before anything is sent, so a retry finds the same payment. */
async function requestFor(
  meter: RechargeMeter,
  amount: number,
  guest: boolean,
) {
  const { meterId } = meter;
  const earlier = unanswered().find(
    ({ request }) =>
      request.meterId === meterId &&
      request.amount === amount &&
      request.guest === guest,
  );
  if (earlier) {
    const reply = await createPayment(apiFor(earlier.request), earlier.request);
    // Cancelled means that it ran out unseen, and the customer still wants to pay.
    if (reply.status !== 'Cancelled') return { receipt: earlier, reply };
  }
  const request = { requestId: newRequestId(), meterId, amount, guest };
  const receipt = {
    request,
    meter,
    payment: null,
    cancelUnsent: false,
    setAside: false,
    utcOffsetMinutes: supplierOffsetMinutes(),
  };
  await Promise.all([dropUnanswered(), putReceipt(receipt)]);
  return { receipt, reply: await createPayment(apiFor(request), request) };
}

/**
 * Gives the receipt's id, or null if the gateway's page is not to be shown.
 * `mayGoOn` is asked before the request and again after it, since the reply
 * brings the server's latest word on the meter.
 */
export async function startPayment(
  meter: RechargeMeter,
  amount: number,
  guest: boolean,
  mayGoOn: () => boolean,
): Promise<string | null> {
  if (!mayGoOn()) return null;
  const { receipt, reply } = await requestFor(meter, amount, guest);
  await keepCreditView(meter.meterId, reply.meter);
  if (!mayGoOn()) return null;
  await takeReply(receipt, reply);
  return receipt.request.requestId;
}

/** Asks the server where a payment stands, passing on a cancel that it has not heard. */
export async function checkPayment(requestId: string, returned = false) {
  const receipt = receiptIn(heldReceipts(), requestId);
  if (!receipt?.payment) return;
  const { payment, cancelUnsent } = receipt;
  try {
    if (cancelUnsent) {
      const reply = await cancelPayment(apiFor(payment), payment);
      await takeReply(receipt, reply, {
        cancelUnsent: false,
        cancelRefused: reply.status === 'Pending',
      });
    } else {
      await takeReply(
        receipt,
        await fetchPayment(apiFor(payment), payment, returned),
      );
    }
  } catch (error) {
    if (asFailure(error).code !== 'PaymentNotFound') throw error;
    await amendReceipt(requestId, { lapsed: true });
  }
}

/** Only a wish: the gateway's word decides, and the customer may have paid a moment ago. */
export async function askToCancel(requestId: string) {
  await amendReceipt(requestId, { cancelUnsent: true });
  await checkPayment(requestId);
}
