import { CONSUMER_NUMBER_DIGITS } from '@smart-gas-meter/domain/consumerNumber';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Banner,
  EntryField,
  FormHeading,
  HelplineButton,
  OfflineBanner,
  Placeholder,
  RoundButton,
  ScreenFrame,
  SerialEndField,
} from 'src/components/common';
import { useMeterCredit, useOnline } from 'src/hooks';
import type { ScreenProps } from 'src/types/routes';
import FoundMeter from './components/FoundMeter';
import { useLookup } from './useLookup';

/** Room for any way of grouping the digits, so that a paste is never cut short. */
const LONGEST_PASTE = 64;

const QuickPayLookup = ({ navigation }: ScreenProps<'QuickPayLookup'>) => {
  const { t } = useTranslation();
  const online = useOnline();
  const { numberField, serialField, find, busy, meter, trouble } = useLookup();
  const credit = useMeterCredit(meter?.meterId ?? '', meter);

  const action = meter
    ? {
        label: t('quickPay.lookup.continue'),
        onPress: () =>
          navigation.navigate('RechargeAmount', { meter, guest: true }),
      }
    : { label: t('quickPay.lookup.find'), onPress: find, busy };

  return (
    <ScreenFrame
      title={t('quickPay.lookup.title')}
      footer={
        <>
          <OfflineBanner />
          {online && trouble !== undefined && <Banner message={trouble} />}
          {credit?.supplierReason ? (
            <HelplineButton />
          ) : (
            <ActionButton {...action} disabled={!online} />
          )}
        </>
      }>
      <FormHeading
        title={t('quickPay.lookup.heading')}
        message={t('quickPay.lookup.lead')}
      />
      <EntryField
        label={t('quickPay.lookup.field')}
        hint={
          meter ? undefined : t('quickPay.lookup.hint', CONSUMER_NUMBER_DIGITS)
        }
        icon="hash"
        {...numberField}
        onSubmitEditing={find}
        inputMode="numeric"
        maxLength={LONGEST_PASTE}
        autoComplete="off"
        autoFocus
        trailing={
          numberField.value !== '' && (
            <RoundButton
              icon="closeCircle"
              label={t('quickPay.lookup.clear')}
              onPress={() => numberField.onChangeText('')}
            />
          )
        }
      />
      {serialField && !meter && (
        <SerialEndField {...serialField} onSubmitEditing={find} />
      )}
      {busy && <Placeholder heights={[188]} />}
      {meter && credit && <FoundMeter meter={meter} credit={credit} />}
    </ScreenFrame>
  );
};

export default QuickPayLookup;
