import { AMOUNT_LIMITS, AMOUNT_PRESETS } from '@smart-gas-meter/domain/amount';
import { rateOf } from '@smart-gas-meter/domain/money';
import { estimatedScm } from '@smart-gas-meter/domain/tariff';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Banner,
  ChoiceChips,
  EntryField,
  FigureTile,
  Label,
  OfflineBanner,
  ScreenFrame,
  Sheet,
  SideBySide,
} from 'src/components/common';
import { useOnline } from 'src/hooks';
import { adviceBeforePaying } from 'src/topUp/advice';
import type { ScreenProps } from 'src/types/routes';
import {
  amountLabel,
  currencySign,
  moneyLabel,
  scmLabel,
} from 'src/utils/format';
import AdviceBanner from './components/AdviceBanner';
import PayeePanel from './components/PayeePanel';
import { useRecharge } from './useRecharge';

const LONGEST_PASTE = 32;

const RechargeAmount = (screen: ScreenProps<'RechargeAmount'>) => {
  const { t } = useTranslation();
  const online = useOnline();
  const { meter } = screen.route.params;
  const { typed, amount, problem, edit, pay, busy, trouble, twice } =
    useRecharge(screen);
  const inCurrency = (whole: number) => amountLabel(whole, meter.currency);
  const choose = (whole: number) => edit(String(whole));
  const rate = rateOf(meter.ratePerScm);
  const advice = adviceBeforePaying(meter, amount);
  const reminder = amount !== null && trouble === null && advice[0]?.reminder;

  return (
    <>
      <ScreenFrame
        title={t('quickPay.amount.title')}
        footer={
          <>
            <OfflineBanner />
            {online && trouble !== null && (
              <Banner
                title={t('quickPay.amount.notStarted')}
                message={trouble}
              />
            )}
            {online && reminder ? (
              <Label size="small" weight="medium" ink="caution" centred>
                {reminder}
              </Label>
            ) : null}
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
        <PayeePanel meter={meter} />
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
        {advice.map(item => (
          <AdviceBanner
            key={item.title}
            advice={item}
            currency={meter.currency}
            onChoose={choose}
          />
        ))}
        <SideBySide>
          <FigureTile
            label={t('quickPay.amount.estimate')}
            value={
              amount !== null && rate > 0
                ? scmLabel(estimatedScm(amount, rate))
                : t('quickPay.amount.noEstimate')
            }
          />
          <FigureTile
            label={t('quickPay.amount.rate')}
            value={moneyLabel(meter.ratePerScm, meter.currency)}
          />
        </SideBySide>
      </ScreenFrame>
      {twice && amount !== null && (
        <Sheet
          open={twice.open}
          title={t('quickPay.amount.twice.title')}
          onClose={twice.close}>
          <Label ink="soft">
            {t('quickPay.amount.twice.message', {
              amount: inCurrency(twice.amount),
            })}
          </Label>
          <ActionButton
            label={t('quickPay.amount.twice.see')}
            onPress={twice.see}
          />
          <ActionButton
            kind="outline"
            label={t('quickPay.amount.twice.payAgain', {
              amount: inCurrency(amount),
            })}
            onPress={twice.payAnyway}
          />
        </Sheet>
      )}
    </>
  );
};

export default RechargeAmount;
