import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { useEffect } from 'react';
import { heldReceipts, restoreReceipts } from 'src/stores/receiptStore';
import { currentSession } from 'src/stores/session';
import { endRetries, followSetAside, setAside } from 'src/topUp/openReceipts';
import type { RootNavigation } from 'src/types/routes';
import { useReceipts } from './useReceipts';
import { useRepeat } from './useRepeat';

/** The system often kills an app while its customer is in their bank's. */
async function resumeTopUp(navigation: RootNavigation) {
  await restoreReceipts();
  const open = heldReceipts().filter(
    receipt => !receipt.setAside && (receipt.request.guest || currentSession()),
  );
  const interrupted = open.pop();
  for (const { request } of open) void setAside(request.requestId);
  if (!interrupted) {
    // A retry that the app's end cut short gets a last look.
    if (heldReceipts().some(({ retried }) => retried))
      await followSetAside().then(endRetries);
    return;
  }
  const { requestId, guest, amount } = interrupted.request;
  if (interrupted.payment) navigation.navigate('PaymentResult', { requestId });
  else
    navigation.navigate('RechargeAmount', {
      meter: interrupted.meter,
      guest,
      amount,
    });
}

export function useOpenPayments(navigation: RootNavigation) {
  useEffect(() => void resumeTopUp(navigation), [navigation]);
  const anySetAside = useReceipts(({ receipts }) =>
    receipts.some(receipt => receipt.setAside),
  );
  // The end of one payment is often the end of the others' wait, so they are asked after at once.
  const count = useReceipts(({ receipts }) => receipts.length);
  useRepeat(followSetAside, anySetAside ? 15 * SECOND_MS : null, count);
}
