import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { shareText } from 'src/device/shareText';
import { useBackPress, useInFront, usePaymentProgress } from 'src/hooks';
import { t } from 'src/i18n';
import type { AnsweredReceipt } from 'src/stores/receipt';
import { closeReceipt, noteShown, setAside } from 'src/topUp/openReceipts';
import { earlierMoney } from 'src/topUp/payingTwice';
import { hasEnded } from 'src/topUp/progress';
import type { ScreenProps } from 'src/types/routes';
import { viewIn } from 'src/utils/meters';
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

  const focused = useIsFocused();
  const inView = useInFront() && focused;
  const ended = hasEnded(progress);
  useEffect(() => {
    if (inView) void noteShown(requestId, ended);
  }, [requestId, inView, ended]);

  /** The page carries on the same payment there, and polling hears how it ends. */
  function openInBrowser() {
    if (payment.checkoutUrl === null) return;
    Linking.openURL(payment.checkoutUrl).catch(() =>
      flashMessage(t('quickPay.checkout.noBrowser'), 'problem'),
    );
  }

  function keep() {
    void setAside(requestId);
    navigation.goBack();
  }

  function erase() {
    void closeReceipt(receipt);
    navigation.goBack();
  }

  function turnTo(otherId: string) {
    void closeReceipt(receipt);
    navigation.replace('PaymentResult', { requestId: otherId });
  }

  function close() {
    if (keepReason !== null) setLayer('keep');
    // An account's pending payment is kept only to warn before a second one.
    else if (pending) keep();
    else erase();
  }

  useBackPress(close, focused && !checkoutOpen && !keepOpen);

  const earlier = earlierMoney(meter, progress.credit);
  const lateId = earlier?.kind === 'late' && earlier.requestId;
  const refused = receipt.cancelRefused ? 'cancelRefused' : null;
  const cancel = cancelUnsent ? 'cancelUnsent' : refused;

  return {
    progress,
    lateSuccess:
      earlier && lateId && lateId !== requestId
        ? {
            ...earlier,
            see: { label: earlier.action, onPress: () => turnTo(lateId) },
          }
        : undefined,
    /** What became of a cancel that has not ended the payment. */
    cancelWords:
      pending &&
      cancel &&
      t(`quickPay.result.${cancel}`, { returnObjects: true }),
    watch,
    checkoutOpen,
    checkoutBroke: layer === 'brokenCheckout',
    checkout: payable
      ? {
          onReopen: () => setLayer('checkout'),
          onBrowser: openInBrowser,
          onCancel: watch.cancel,
        }
      : undefined,
    leaveCheckout(exit: CheckoutExit) {
      setLayer(exit === 'broken' ? 'brokenCheckout' : null);
      if (exit === 'browser') openInBrowser();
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
      void setAside(requestId, { retried: true });
      navigation.replace('RechargeAmount', { meter, guest, amount });
    },
    /** For the rest of a debt. A receipt whose credit still waits is kept. */
    payMore(more: number) {
      void (ended ? closeReceipt(receipt) : setAside(requestId));
      navigation.replace('RechargeAmount', {
        meter: { ...meter, ...viewIn(payment.meter) },
        guest,
        amount: more,
      });
    },
    sync() {
      if (!payment.creditToken) return;
      const { meterId, serial, bleId, currency } = payment.creditToken;
      navigation.navigate('BluetoothSync', {
        meterId,
        serial,
        bleId,
        currency,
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
