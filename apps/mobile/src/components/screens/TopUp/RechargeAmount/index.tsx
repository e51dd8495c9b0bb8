import { AMOUNT_LIMITS, AMOUNT_PRESETS } from '@smart-gas-meter/domain/amount';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  AdviceBanners,
  Banner,
  ChoiceChips,
  EntryField,
  Label,
  OfflineBanner,
  ScreenFrame,
} from 'src/components/common';
import { useOnline } from 'src/hooks';
import { useCramped } from 'src/theme';
import { adviceBeforePaying } from 'src/topUp/advice';
import type { ScreenProps } from 'src/types/routes';
import { amountLabel, currencySign } from 'src/utils/format';
import CustomerLeft from './components/CustomerLeft';
import GasEstimate from './components/GasEstimate';
import PayeePanel from './components/PayeePanel';
import PayTwiceSheet from './components/PayTwiceSheet';
import SupplierNeeded from './components/SupplierNeeded';
import { useRecharge } from './useRecharge';

const LONGEST_PASTE = 32;

const RechargeAmount = (screen: ScreenProps<'RechargeAmount'>) => {
  const { t } = useTranslation();
  const online = useOnline();
  // With little room the amount comes first, and warnings scroll under it rather than cover it.
  const cramped = useCramped();
  const { meter } = screen.route.params;
  const {
    credit,
    sync,
    lateSuccess,
    typed,
    amount,
    problem,
    edit,
    pay,
    busy,
    trouble,
    twice,
    lookUpAgain,
  } = useRecharge(screen);
  const inCurrency = (whole: number) => amountLabel(whole, meter.currency);
  const choose = (whole: number) => edit(String(whole));
  const advice = adviceBeforePaying(credit, meter.currency, amount);
  const reminder =
    amount !== null &&
    trouble === null &&
    advice.find(item => item.reminder)?.reminder;
  const payee = <PayeePanel meter={meter} balance={credit.balance} />;

  if (lookUpAgain) return <CustomerLeft onLookUp={lookUpAgain} />;
  if (credit.supplierReason)
    return <SupplierNeeded payee={payee} advice={advice} />;

  const warnings = (
    <>
      <OfflineBanner />
      {online && trouble !== null && (
        <Banner title={t('quickPay.amount.notStarted')} message={trouble} />
      )}
      {online && reminder ? (
        <Label size="small" weight="medium" ink="caution" centred>
          {reminder}
        </Label>
      ) : null}
    </>
  );

  return (
    <>
      <ScreenFrame
        title={t('quickPay.amount.title')}
        subtitle={cramped ? meter.name : undefined}
        footer={
          <>
            {!cramped && warnings}
            <ActionButton
              icon="lock"
              label={
                amount === null
                  ? t('quickPay.amount.pay')
                  : t('quickPay.amount.payAmount', {
                      amount: inCurrency(amount),
                    })
              }
              onPress={pay}
              busy={busy}
              disabled={amount === null || !online}
            />
          </>
        }>
        {!cramped && payee}
        {lateSuccess && (
          <Banner
            tone="good"
            title={lateSuccess.title}
            message={lateSuccess.message}>
            <ActionButton
              kind="link"
              label={lateSuccess.action}
              onPress={lateSuccess.onFollow}
            />
          </Banner>
        )}
        <EntryField
          label={t('quickPay.amount.field')}
          hint={t('quickPay.amount.hint', {
            least: inCurrency(AMOUNT_LIMITS.least),
            most: inCurrency(AMOUNT_LIMITS.most),
          })}
          problem={problem}
          prefix={currencySign(meter.currency)}
          prominent
          value={typed}
          onChangeText={edit}
          inputMode="numeric"
          maxLength={LONGEST_PASTE}
          autoComplete="off"
        />
        {cramped && warnings}
        <ChoiceChips
          label={t('quickPay.amount.presets')}
          options={AMOUNT_PRESETS.map(value => ({
            value,
            label: inCurrency(value),
          }))}
          value={amount}
          onChange={choose}
          grow
        />
        <AdviceBanners advice={advice} onSync={sync} onAmount={choose} />
        <GasEstimate meter={meter} credit={credit} amount={amount} />
        {cramped && payee}
      </ScreenFrame>
      {twice && amount !== null && (
        <PayTwiceSheet {...twice} amount={inCurrency(amount)} />
      )}
    </>
  );
};

export default RechargeAmount;
