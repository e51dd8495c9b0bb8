import { keepCreditView } from 'src/account/meterData';
import {
  canStillChange,
  isAnswered,
  isPending,
  isUnpaid,
  type Receipt,
} from 'src/stores/receipt';
import {
  amendReceipt,
  eraseReceipt,
  heldReceipts,
} from 'src/stores/receiptStore';
import { releaseMeter, saveSyncData } from 'src/stores/syncDataStore';
import { uploadReports } from 'src/sync/outbox';
import type { RechargeMeter } from 'src/types/routes';
import { checkPayment } from './paying';

const answered = () => heldReceipts().filter(isAnswered);

const receiptsFor = (meterId: string) =>
  answered().filter(({ request }) => request.meterId === meterId);

async function erase({ request }: Receipt) {
  await Promise.all([
    eraseReceipt(request.requestId),
    releaseMeter(request.meterId),
  ]);
}

/** An unpaid receipt is followed only for as long as the customer is trying again. */
export const endRetries = () =>
  Promise.all(
    answered()
      .filter(receipt => receipt.retried && isUnpaid(receipt))
      .filter(({ request }) =>
        receiptsFor(request.meterId).every(({ retried }) => retried),
      )
      .map(erase),
  );

export const closeReceipt = (receipt: Receipt) =>
  Promise.all([erase(receipt), endRetries()]);

async function mark(requestId: string, fields: Partial<Receipt>) {
  await amendReceipt(requestId, fields);
  await saveSyncData();
}

/** Once a receipt that has ended is on screen, closing the app leaves nothing of it. */
export const noteShown = (requestId: string, ended: boolean) =>
  mark(requestId, { setAside: false, retried: false, seen: ended });

export const setAside = (requestId: string, { retried = false } = {}) =>
  mark(requestId, { setAside: true, retried, seen: false });

const check = (receipts: ReturnType<typeof answered>) =>
  Promise.allSettled(
    receipts
      .filter(canStillChange)
      .map(({ request }) => checkPayment(request.requestId)),
  );

/** Never rejects. */
export const checkReceiptsFor = (meterId: string) =>
  check(receiptsFor(meterId));

/** There is a connection, so all else that the phone holds of the meter is brought up to date too. */
export const noteLookup = (meter: RechargeMeter) =>
  Promise.all([
    keepCreditView(meter.meterId, meter),
    checkReceiptsFor(meter.meterId),
    uploadReports(),
  ]);

export async function followSetAside() {
  const left = () => answered().filter(receipt => receipt.setAside);
  await check(left());
  // An account finds a settled payment in its history. A guest's stays until they have seen it.
  await Promise.all(
    left()
      .filter(
        receipt =>
          !receipt.payment.guest && !receipt.retried && !isPending(receipt),
      )
      .map(closeReceipt),
  );
}

/** A payment that the customer gave up on, and that then went through. */
export const lateSuccessFor = (meterId: string) =>
  receiptsFor(meterId).find(
    ({ retried, payment }) => retried && payment.status === 'Success',
  );

export const pendingFor = (meterId: string) =>
  receiptsFor(meterId).find(isPending);
