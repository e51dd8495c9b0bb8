import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Across,
  ActionButton,
  Down,
  FlameMark,
  KeptReceipts,
  Label,
  Lines,
  LinkLine,
  NoticePanel,
  ResourceList,
  RoundButton,
  ScreenFrame,
} from 'src/components/common';
import {
  useJustSignedIn,
  useKeptReceipts,
  useMeters,
  useSupplier,
} from 'src/hooks';
import { gaps, useTextRoom } from 'src/theme';
import type { ScreenProps } from 'src/types/routes';
import { meterName } from 'src/utils/meters';
import { closingOf } from 'src/wording/meterWords';
import ClosedSummary from './components/ClosedSummary';
import MeterSummary from './components/MeterSummary';

const CARD_HEIGHTS = [250, 250];
const SHORTCUTS = [
  { route: 'Complaints', icon: 'message', label: 'accounts.meters.complaints' },
  { route: 'LeakNotice', icon: 'warning', label: 'accounts.meters.leak' },
] as const;
/** With less room the shortcuts share one row only without their icons. */
const ROOMY_WIDTH = 360;

const idOf = (meter: Meter) => meter.id;

const Meters = ({ navigation }: ScreenProps<'Meters'>) => {
  const { t } = useTranslation();
  const meters = useMeters();
  const kept = useKeptReceipts();
  const supplier = useSupplier();
  const roomy = useTextRoom() >= ROOMY_WIDTH;
  const count = meters.data?.length;
  const addMeter = () => navigation.navigate('AddMeter');

  useEffect(() => {
    if (count === undefined || !useJustSignedIn.getState()) return;
    useJustSignedIn.setState(false, true);
    if (count === 0 && navigation.isFocused()) navigation.navigate('AddMeter');
  }, [count, navigation]);

  function cardOf(meter: Meter) {
    const open = () =>
      navigation.navigate('MeterDetail', { meterId: meter.id });
    if (!meter.closed) return <MeterSummary meter={meter} onPress={open} />;
    const closing = closingOf(meter.closed, meter.currency);
    return (
      <ClosedSummary name={meterName(meter)} closing={closing} onPress={open} />
    );
  }

  const heading = count ? (
    <Across spread wrap gap={0}>
      <Down gap={0}>
        <Label size="capitals" ink="soft" role="heading">
          {t('accounts.meters.heading')}
        </Label>
        <Label size="title">{t('accounts.meters.count', { count })}</Label>
      </Down>
      <ActionButton
        kind="link"
        icon="plus"
        label={t('accounts.meters.add')}
        onPress={addMeter}
      />
    </Across>
  ) : null;

  return (
    <ScreenFrame
      holdsList
      title={supplier?.supplierName ?? t('common.appName')}
      leading={
        <View style={styles.mark}>
          <FlameMark size={28} />
        </View>
      }
      trailing={
        <RoundButton
          icon="settings"
          label={t('accounts.settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        <Across wrap align="stretch">
          {SHORTCUTS.map(({ route, icon, label }) => (
            <View key={route} style={styles.shortcut}>
              <ActionButton
                kind="outline"
                icon={roomy ? icon : undefined}
                label={t(label)}
                onPress={() => navigation.navigate(route)}
              />
            </View>
          ))}
        </Across>
      }>
      <ResourceList
        list={{ ...meters, keyOf: idOf }}
        heights={CARD_HEIGHTS}
        header={
          (heading || kept.length > 0) && (
            <>
              <KeptReceipts
                receipts={kept}
                onOpen={requestId =>
                  navigation.navigate('PaymentResult', { requestId })
                }
              />
              {heading}
            </>
          )
        }
        footer={
          <Lines>
            <LinkLine
              icon="wallet"
              tone="good"
              label={t('quickPay.welcome.quickPay')}
              aria-label={t('quickPay.welcome.quickPay')}
              detail={t('accounts.meters.quickPay')}
              onPress={() => navigation.navigate('QuickPayLookup')}
            />
          </Lines>
        }
        renderItem={cardOf}
        empty={
          <NoticePanel
            icon="meter"
            tone="good"
            title={t('accounts.meters.empty')}
            message={t('accounts.meters.emptyLead')}
            action={{
              label: t('accounts.meters.add'),
              icon: 'plus',
              onPress: addMeter,
            }}
          />
        }
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  mark: { paddingLeft: gaps.small, paddingRight: gaps.hair },
  shortcut: { flexGrow: 1 },
});

export default Meters;
