import { moneyOf } from '@smart-gas-meter/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Across, Down, Label, Panel } from 'src/components/common';
import { gaps } from 'src/theme';
import type { RechargeMeter } from 'src/types/routes';
import { moneyLabel } from 'src/utils/format';

/** Names the meter that the money will go to. */
const PayeePanel = ({ meter }: { meter: RechargeMeter }) => {
  const { t } = useTranslation();
  return (
    <Panel accessible>
      <Across gap={gaps.medium}>
        <Down gap={gaps.hair} grow>
          <Label size="large" weight="semibold" numberOfLines={2}>
            {meter.name}
          </Label>
          <Label size="note" ink="soft">
            {t('quickPay.meterSerial', { serial: meter.serial })}
          </Label>
        </Down>
        <Down gap={gaps.hair} style={styles.balance}>
          <Label
            size="large"
            weight="semibold"
            ink={moneyOf(meter.balance) > 0 ? 'main' : 'problem'}>
            {moneyLabel(meter.balance, meter.currency)}
          </Label>
          <Label size="note" ink="soft">
            {t('quickPay.balance')}
          </Label>
        </Down>
      </Across>
    </Panel>
  );
};

const styles = StyleSheet.create({ balance: { alignItems: 'flex-end' } });

export default PayeePanel;
