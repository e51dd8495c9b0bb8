import { MINUTE_MS, SECOND_MS } from '@smart-gas-meter/domain/time';
import type { Payment } from '@smart-gas-meter/domain/wire/payments';
import { useEffect, useState } from 'react';
import { useOnline, useRepeat } from 'src/hooks';
import { t } from 'src/i18n';
import { asFailure, type CallFailure } from 'src/networking';
import {
  type AnsweredReceipt,
  canStillChange,
  isPending,
  stageOf,
} from 'src/stores/receipt';
import { serverNow } from 'src/stores/serverClock';
import { askToCancel, checkPayment } from 'src/topUp/paying';

/** Quick while news is likely, and gentler on the battery once it is not. */
function pauseMs(payment: Payment) {
  const ageMs =
    serverNow().getTime() - Date.parse(payment.paidAt ?? payment.createdAt);
  const expecting = ['pending', 'issued'].includes(stageOf(payment));
  if (expecting && ageMs < 5 * MINUTE_MS) return SECOND_MS;
  return ageMs < 30 * MINUTE_MS ? 3 * SECOND_MS : 10 * SECOND_MS;
}

/** Keeps a receipt in step with the server for as long as its payment can change. */
export function usePaymentWatch(receipt: AnsweredReceipt) {
  const { requestId } = receipt.request;
  const online = useOnline();
  const [failure, setFailure] = useState<CallFailure | null>(null);
  const [checking, setChecking] = useState(false);
  const watching = canStillChange(receipt);

  const noting = (call: Promise<void>) =>
    call.then(
      () => setFailure(null),
      error => setFailure(asFailure(error)),
    );

  async function whileWaiting(call: Promise<void>) {
    setChecking(true);
    await noting(call);
    setChecking(false);
  }

  useRepeat(
    () => noting(checkPayment(requestId)),
    watching ? pauseMs(receipt.payment) : null,
  );

  // A receipt that ended while it was set aside still shows the present balance.
  const [endedUnseen] = useState(!watching && !receipt.lapsed);
  useEffect(() => {
    if (endedUnseen) checkPayment(requestId).catch(() => {});
  }, [endedUnseen, requestId]);

  function staleness() {
    if (!watching) return null;
    if (!online || failure?.kind === 'offline')
      return t('quickPay.result.offline');
    return failure && t('quickPay.result.unreachable');
  }

  return {
    /** An answer that the customer has just asked for is on its way. */
    checking: checking && isPending(receipt),
    /** Why what is shown may be out of date. */
    staleness: staleness(),
    askAfterReturn: () => whileWaiting(checkPayment(requestId, true)),
    cancel: () => whileWaiting(askToCancel(requestId)),
  };
}
