import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  Banner,
  Icon,
  Lines,
  LinkLine,
  Placeholder,
} from 'src/components/common';
import { useMeterCredit, usePaymentHistory } from 'src/hooks';
import { corners, paletteStyles } from 'src/theme';
import type { RouteParams } from 'src/types/routes';
import { dateTimeLabel } from 'src/wording/dates';
import { paymentLine, storyOf } from '../../Statements/historyModel';
import { paymentsToOffer } from '../newComplaintModel';
import Question from './Question';

interface PaymentChoiceProps {
  meter: Meter;
  chosen?: string;
  onChoose(reference?: string): void;
}

/** Optional, since a payment that went astray may not be in the list. A second tap takes the choice back. */
const PaymentChoice = ({ meter, chosen, onChoose }: PaymentChoiceProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<NativeStackNavigationProp<RouteParams>>();
  const { data, failure } = usePaymentHistory(meter.id);
  const payments = paymentsToOffer(data ?? [], chosen);
  const payment = payments.find(({ reference }) => reference === chosen);
  const position = useMeterCredit(meter.id, meter);
  const syncWouldHelp = payment
    ? storyOf(payment, position)?.place === 'Waiting'
    : position.waiting > 0;

  const rows = payments.map(record => {
    const { amount, when, reference, status, credit } = paymentLine(
      record,
      position,
    );
    return {
      value: record.reference,
      label: `${amount} · ${when}`,
      detail: `${credit?.text ?? status}\n${reference}`,
    };
  });
  if (chosen && !payment)
    rows.unshift({
      value: chosen,
      label: t('complaints.detail.payment'),
      detail: chosen,
    });

  function hint() {
    if (data) return rows.length ? undefined : t('complaints.payment.none');
    return failure ? t('complaints.payment.unavailable') : undefined;
  }

  return (
    <>
      <Question label={t('complaints.payment.which')} hint={hint()}>
        {!data && !failure && !chosen && <Placeholder heights={[76]} />}
        {rows.length > 0 && (
          <View role="radiogroup" aria-label={t('complaints.payment.which')}>
            <Lines>
              {rows.map(({ value, ...words }) => (
                <LinkLine
                  key={value}
                  {...words}
                  role="radio"
                  aria-checked={value === chosen}
                  onPress={() => onChoose(value === chosen ? undefined : value)}
                  trailing={
                    <View
                      style={[styles.ring, value === chosen && styles.chosen]}>
                      {value === chosen && (
                        <Icon name="check" size={14} ink="onAccent" />
                      )}
                    </View>
                  }
                />
              ))}
            </Lines>
          </View>
        )}
      </Question>
      {syncWouldHelp && (
        <Banner
          tone="notice"
          icon="bluetooth"
          title={t('complaints.payment.syncTitle')}
          message={t('complaints.payment.sync')}>
          <ActionButton
            kind="link"
            label={t('complaints.payment.syncNow')}
            onPress={() =>
              navigation.push('BluetoothSync', {
                meterId: meter.id,
                serial: meter.serial,
                bleId: meter.bleId,
              })
            }
          />
        </Banner>
      )}
      {payment?.creditedAt && (
        <Banner
          tone="good"
          message={t('complaints.payment.delivered', {
            at: dateTimeLabel(payment.creditedAt),
          })}
        />
      )}
    </>
  );
};

const useStyles = paletteStyles(palette => ({
  ring: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.capsule,
    borderWidth: 1.5,
    borderColor: palette.fieldStroke,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accent },
}));

export default PaymentChoice;
