import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { useEffect } from 'react';
import { canStillChange, isAnswered, isPending } from 'src/stores/receipt';
import {
  eraseReceipt,
  heldReceipts,
  restoreReceipts,
} from 'src/stores/receiptStore';
import { currentSession } from 'src/stores/session';
import { checkPayment } from 'src/topUp/paying';
import type { RootNavigation } from 'src/types/routes';
import { useReceipts } from './useReceipts';
import { useRepeat } from './useRepeat';

/** The system often kills an app while its customer is in their bank's. */
async function resumeTopUp(navigation: RootNavigation) {
  await restoreReceipts();
  const interrupted = heldReceipts()
    .filter(
      ({ setAside, request }) =>
        !setAside && (request.guest || currentSession()),
    )
    .pop();
  if (!interrupted) return;
  const { requestId, guest, amount } = interrupted.request;
  if (interrupted.payment) navigation.navigate('PaymentResult', { requestId });
  else
    navigation.navigate('RechargeAmount', {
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

export function useOpenPayments(navigation: RootNavigation) {
  useEffect(() => void resumeTopUp(navigation), [navigation]);
  const anySetAside = useReceipts(({ receipts }) =>
    receipts.some(({ setAside }) => setAside),
  );
  useRepeat(followSetAside, anySetAside ? 15 * SECOND_MS : null);
}
