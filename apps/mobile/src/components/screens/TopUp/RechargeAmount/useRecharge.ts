import { readAmount, readWholeAmount } from '@smart-gas-meter/domain/amount';
import { plainDigits } from '@smart-gas-meter/domain/typedText';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { linkedMeters } from 'src/account/linkedMeters';
import { meterCredit } from 'src/account/meterCredit';
import { useAction, useMeterCredit, useOpenSync } from 'src/hooks';
import { t } from 'src/i18n';
import { endRetries } from 'src/topUp/openReceipts';
import { dropUnanswered } from 'src/topUp/paying';
import {
  type EarlierMoney,
  earlierMoney,
  payIfNeeded,
} from 'src/topUp/payingTwice';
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
  const [earlier, setEarlier] = useState<EarlierMoney | null>(null);
  const [asking, setAsking] = useState(false);
  const credit = useMeterCredit(meter.meterId, meter);
  const sync = useOpenSync(meter);
  const reading = readAmount(typed);
  const amount = reading.ok ? reading.amount : null;

  // Not on unmount: a request must outlive the app's end, to be sent again under the same id.
  useEffect(
    () =>
      navigation.addListener(
        'beforeRemove',
        () => void Promise.all([dropUnanswered(), endRetries()]),
      ),
    [navigation],
  );

  function leaveFor(next: { name: keyof RouteParams; params?: object }) {
    // The lookup goes too, so the consumer number is not waiting behind the receipt.
    const behind = navigation
      .getState()
      .routes.filter(
        ({ key, name }) => key !== route.key && name !== 'QuickPayLookup',
      )
      .map(({ key, name, params: own }) => ({ key, name, params: own }));
    navigation.reset({
      index: behind.length,
      routes: [...behind, next],
    });
  }
  const showResult = (params: RouteParams['PaymentResult']) =>
    leaveFor({ name: 'PaymentResult', params });

  const paying = useAction(async (warned: boolean) => {
    setAsking(false);
    if (amount === null) return;
    const hasLeft = () => !navigation.isFocused();
    const requestId = await payIfNeeded(meter, {
      amount,
      guest,
      warned,
      hasLeft,
    });
    if (hasLeft()) return;
    if (requestId) return showResult({ requestId, checkout: true });
    setEarlier(earlierMoney(meter, meterCredit(meter.meterId, meter)));
    setAsking(true);
  });

  const hasClosed = paying.failure?.code === 'SupplyClosed';
  useEffect(() => {
    if (hasClosed && !guest) void linkedMeters().refresh();
  }, [hasClosed, guest]);

  function pay() {
    Keyboard.dismiss();
    void paying.run(false);
  }

  const follow =
    ({ requestId }: EarlierMoney) =>
    () => {
      setAsking(false);
      if (requestId) showResult({ requestId });
      else sync?.();
    };
  const present = earlierMoney(meter, credit);

  return {
    credit,
    sync,
    /** Set once the customer who was looked up has moved out. */
    lookUpAgain:
      hasClosed && guest && (() => leaveFor({ name: 'QuickPayLookup' })),
    /** Word of a payment that went through after the customer gave up on it. */
    lateSuccess: present?.kind === 'late' && {
      ...present,
      onFollow: follow(present),
    },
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
      earlier,
      onClose: () => setAsking(false),
      onFollow: follow(earlier),
      onPayAnyway: () => paying.run(true),
    },
  };
}
