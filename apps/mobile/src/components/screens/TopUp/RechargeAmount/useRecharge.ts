import { readAmount, readWholeAmount } from '@smart-gas-meter/domain/amount';
import { plainDigits } from '@smart-gas-meter/domain/typedText';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAction } from 'src/hooks';
import { t } from 'src/i18n';
import type { Receipt } from 'src/stores/receipt';
import { dropUnanswered, pendingFor, startPayment } from 'src/topUp/paying';
import type { RouteParams, ScreenProps } from 'src/types/routes';
import { failureLine } from 'src/wording/failureWords';

/** The field has its own sign, so a pasted "₹500" or "Rs. 500/-" keeps only its figure. */
function withoutCurrency(typed: string) {
  const reading = readWholeAmount(typed);
  return reading.ok && /[^\d,.\s]/.test(plainDigits(typed))
    ? String(reading.amount)
    : typed;
}

export function useRecharge({
  navigation,
  route,
}: ScreenProps<'RechargeAmount'>) {
  const { meter, guest } = route.params;
  const [typed, setTyped] = useState(String(route.params.amount ?? ''));
  const [earlier, setEarlier] = useState<Receipt | null>(null);
  const [asking, setAsking] = useState(false);
  const reading = readAmount(typed);
  const amount = reading.ok ? reading.amount : null;

  // Not on unmount: a request must outlive the app's end, to be sent again under the same id.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void dropUnanswered()),
    [navigation],
  );

  function showResult(params: RouteParams['PaymentResult']) {
    // The lookup goes too, so the consumer number is not waiting behind the receipt.
    const behind = navigation
      .getState()
      .routes.filter(
        ({ key, name }) => key !== route.key && name !== 'QuickPayLookup',
      )
      .map(({ key, name, params: own }) => ({ key, name, params: own }));
    navigation.reset({
      index: behind.length,
      routes: [...behind, { name: 'PaymentResult', params }],
    });
  }

  const paying = useAction(async () => {
    setAsking(false);
    if (amount === null) return;
    const requestId = await startPayment(meter, amount, guest);
    if (navigation.isFocused()) showResult({ requestId, checkout: true });
  });

  function pay() {
    Keyboard.dismiss();
    const pending = pendingFor(meter.meterId);
    if (!pending) return void paying.run();
    setEarlier(pending);
    setAsking(true);
  }

  return {
    typed,
    amount,
    problem:
      reading.ok || reading.problem === 'Empty'
        ? null
        : t(`quickPay.amount.problem.${reading.problem}`),
    edit(text: string) {
      // What is on the button is what is being paid.
      if (paying.busy) return;
      paying.clearFailure();
      setTyped(withoutCurrency(text));
    },
    pay,
    busy: paying.busy,
    trouble:
      paying.failure &&
      t('quickPay.amount.notCharged', {
        reason: failureLine(
          paying.failure,
          t('quickPay.amount.refusal', { returnObjects: true }),
        ),
      }),
    /** The warning before a second payment for one meter. */
    twice: earlier && {
      open: asking,
      amount: earlier.request.amount,
      close: () => setAsking(false),
      see: () => showResult({ requestId: earlier.request.requestId }),
      payAnyway: paying.run,
    },
  };
}
