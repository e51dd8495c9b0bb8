import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { useEffect } from 'react';
import { navigationHandle } from 'src/routes/navigationHandle';
import { checkPayment } from 'src/topUp/paying';
import { canStillChange, isAnswered, isPending } from 'src/topUp/receipt';
import {
  eraseReceipt,
  heldReceipts,
  restoreReceipts,
  useReceipts,
} from 'src/topUp/receiptStore';
import { useRepeat } from './useRepeat';
import { currentSession } from './useSession';

/** The system often kills an app while its customer is in their bank's. */
async function resumeTopUp() {
  await restoreReceipts();
  const interrupted = heldReceipts()
    .filter(
      ({ setAside, request }) =>
        !setAside && (request.guest || currentSession()),
    )
    .pop();
  if (!interrupted) return;
  const { requestId, guest, amount } = interrupted.request;
  if (interrupted.payment)
    navigationHandle.navigate('PaymentResult', { requestId });
  else
    navigationHandle.navigate('RechargeAmount', {
      meter: interrupted.meter,
      guest,
      amount,
    });
}

const setAsideReceipts = () =>
  heldReceipts()
    .filter(isAnswered)
    .filter(({ setAside }) => setAside);

async function followSetAside() {
  await Promise.allSettled(
    setAsideReceipts()
      .filter(canStillChange)
      .map(({ request }) => checkPayment(request.requestId)),
  );
  // An account finds a settled payment in its history. A guest's stays until they close it.
  await Promise.all(
    setAsideReceipts()
      .filter(receipt => !receipt.payment.guest && !isPending(receipt))
      .map(({ request }) => eraseReceipt(request.requestId)),
  );
}

export function useReceiptUpkeep() {
  useEffect(() => void resumeTopUp(), []);
  const anySetAside = useReceipts(({ receipts }) =>
    receipts.some(({ setAside }) => setAside),
  );
  useRepeat(followSetAside, anySetAside ? 15 * SECOND_MS : null);
}
