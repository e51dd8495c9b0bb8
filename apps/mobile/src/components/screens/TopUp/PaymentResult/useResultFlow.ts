import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shareText } from 'src/device/shareText';
import { useBackPress, usePaymentProgress } from 'src/hooks';
import { t } from 'src/i18n';
import type { AnsweredReceipt } from 'src/stores/receipt';
import { amendReceipt, eraseReceipt } from 'src/stores/receiptStore';
import type { ScreenProps } from 'src/types/routes';
import { flashMessage } from 'src/utils/toast';
import type { CheckoutExit } from './components/GatewaySheet';
import { reasonToKeep, sharedReceipt } from './receiptModel';
import { usePaymentWatch } from './usePaymentWatch';

/** What is open over the result, or why the gateway's page is not. */
type Layer = 'checkout' | 'brokenCheckout' | 'keep' | null;

export function useResultFlow(
  receipt: AnsweredReceipt,
  { navigation, route }: ScreenProps<'PaymentResult'>,
) {
  const { payment, meter, cancelUnsent } = receipt;
  const { requestId, guest, amount } = receipt.request;
  const progress = usePaymentProgress(receipt);
  const watch = usePaymentWatch(receipt);
  const pending = progress.phase === 'pending';
  const payable = pending && payment.checkoutUrl !== null && !cancelUnsent;
  const [layer, setLayer] = useState<Layer>(
    route.params.checkout && payable ? 'checkout' : null,
  );
  const keepReason = guest ? reasonToKeep(progress) : null;
  // Polling closes either sheet for good, by taking away its reason to be open.
  const checkoutOpen = layer === 'checkout';
  const keepOpen = layer === 'keep';
  if ((checkoutOpen && !pending) || (keepOpen && keepReason === null))
    setLayer(null);

  useEffect(
    () => void amendReceipt(requestId, { setAside: false }),
    [requestId],
  );

  function keep() {
    void amendReceipt(requestId, { setAside: true });
    navigation.goBack();
  }

  function erase() {
    void eraseReceipt(requestId);
    navigation.goBack();
  }

  function close() {
    if (keepReason !== null) setLayer('keep');
    // An account's pending payment is kept only to warn before a second one.
    else if (pending) keep();
    else erase();
  }

  useBackPress(close, useIsFocused() && !checkoutOpen && !keepOpen);

  return {
    progress,
    watch,
    checkoutOpen,
    checkoutBroke: layer === 'brokenCheckout',
    checkout: payable
      ? { onReopen: () => setLayer('checkout'), onCancel: watch.cancel }
      : undefined,
    leaveCheckout(exit: CheckoutExit) {
      setLayer(exit === 'broken' ? 'brokenCheckout' : null);
      void (exit === 'cancelled' ? watch.cancel() : watch.askAfterReturn());
    },
    keepSheet: {
      open: keepOpen,
      reason: keepReason,
      onKeep: keep,
      onErase: erase,
      onClose: () => setLayer(null),
    },
    close,
    share() {
      const { title, message } = sharedReceipt(receipt, progress);
      shareText(title, message).catch(() =>
        flashMessage(t('quickPay.result.shareFailed'), 'problem'),
      );
    },
    tryAgain() {
      void eraseReceipt(requestId);
      navigation.replace('RechargeAmount', { meter, guest, amount });
    },
    sync() {
      if (!payment.creditToken) return;
      const { meterId, serial, bleId } = payment.creditToken;
      navigation.navigate('BluetoothSync', {
        meterId,
        serial,
        bleId,
        guestPayment: guest,
      });
    },
    complain: guest
      ? undefined
      : () =>
          navigation.navigate('NewComplaint', {
            meterId: payment.meterId,
            category: 'RechargeNotCredited',
            paymentReference: payment.reference,
          }),
  };
}
