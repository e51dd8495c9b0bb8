import type { Money } from '@smart-gas-meter/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Across, Down, Label, Panel } from 'src/components/common';
import { gaps, useCramped } from 'src/theme';
import type { RechargeMeter } from 'src/types/routes';
import { sumLabel } from 'src/utils/format';

/** Names the meter that the money will go to. */
const PayeePanel = ({
  meter,
  balance,
}: {
  meter: RechargeMeter;
  balance: Money;
}) => {
  const { t } = useTranslation();
  const stacked = useCramped();
  const Layout = stacked ? Down : Across;
  return (
    <Panel accessible>
      <Layout gap={gaps.medium}>
        <Down gap={gaps.hair} grow={!stacked}>
          <Label size="large" weight="semibold">
            {meter.name}
          </Label>
          <Label size="note" ink="soft">
            {t('quickPay.meterSerial', { serial: meter.serial })}
          </Label>
        </Down>
        <Down gap={gaps.hair} style={!stacked && styles.balance}>
          <Label
            size="large"
            weight="semibold"
            ink={balance > 0 ? 'main' : 'problem'}>
            {sumLabel(balance, meter.currency)}
          </Label>
          <Label size="note" ink="soft">
            {t('quickPay.balance')}
          </Label>
        </Down>
      </Layout>
    </Panel>
  );
};

const styles = StyleSheet.create({ balance: { alignItems: 'flex-end' } });

export default PayeePanel;
