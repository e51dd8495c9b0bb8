import type { Payment } from '@smart-gas-meter/domain/wire/payments';
import {
  cancelPayment,
  createPayment,
  fetchPayment,
} from 'src/networking/payments';
import { keepToken } from 'src/sync/waitingTokens';
import type { RechargeMeter } from 'src/types/routes';
import { newRequestId } from 'src/utils/requestId';
import { furtherOf, type Receipt, stageOf } from './receipt';
import {
  amendReceipt,
  eraseReceipt,
  heldReceipts,
  putReceipt,
  receiptIn,
} from './receiptStore';

async function takeReply(
  requestId: string,
  reply: Payment,
  fields: Partial<Receipt> = {},
) {
  const receipt = receiptIn(heldReceipts(), requestId);
  if (!receipt) return;
  const payment = furtherOf(receipt.payment, reply);
  const { creditToken, guest, id } = payment;
  await Promise.all([
    amendReceipt(requestId, { ...fields, payment }),
    creditToken && keepToken(creditToken, guest ? id : undefined),
  ]);
}

const unanswered = () => heldReceipts().filter(({ payment }) => !payment);

/** Drops requests that never reached the gateway's page. The server lets them lapse. */
export const dropUnanswered = () =>
  Promise.all(
    unanswered().map(({ request }) => eraseReceipt(request.requestId)),
  );

/** Gives the receipt's id. It is saved before anything is sent, so a retry finds the same payment. */
export async function startPayment(
  meter: RechargeMeter,
  amount: number,
  guest: boolean,
): Promise<string> {
  const { meterId } = meter;
  let request = unanswered()
    .map(receipt => receipt.request)
    .find(
      sent =>
        sent.meterId === meterId &&
        sent.amount === amount &&
        sent.guest === guest,
    );
  if (!request) {
    await dropUnanswered();
    request = { requestId: newRequestId(), meterId, amount, guest };
    await putReceipt({
      request,
      meter,
      payment: null,
      cancelUnsent: false,
      setAside: false,
    });
  }
  await takeReply(request.requestId, await createPayment(request));
  return request.requestId;
}

/** Asks the server where a payment stands, passing on a cancel that it has not heard. */
export async function checkPayment(requestId: string, returned = false) {
  const receipt = receiptIn(heldReceipts(), requestId);
  if (!receipt?.payment) return;
  const { payment, cancelUnsent } = receipt;
  if (cancelUnsent) {
    await takeReply(requestId, await cancelPayment(payment), {
      cancelUnsent: false,
    });
  } else {
    await takeReply(requestId, await fetchPayment(payment, returned));
  }
}

/** Only a wish: the gateway's word decides, and the customer may have paid a moment ago. */
export async function askToCancel(requestId: string) {
  await amendReceipt(requestId, { cancelUnsent: true });
  await checkPayment(requestId);
}

/** An earlier payment for this meter whose outcome is still unknown. */
export const pendingFor = (meterId: string) =>
  heldReceipts().find(
    ({ payment }) =>
      payment?.meterId === meterId && stageOf(payment) === 'pending',
  );
