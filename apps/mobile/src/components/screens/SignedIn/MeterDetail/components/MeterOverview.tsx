import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Banner,
  FactLine,
  FigureTile,
  Lines,
  LinkLine,
  SideBySide,
} from 'src/components/common';
import { useClock, useSyncData } from 'src/hooks';
import { undeliveredTokens } from 'src/stores/syncData';
import type { SyncedMeter } from 'src/sync/provisionalMeter';
import type { ScreenProps } from 'src/types/routes';
import { ageLabel } from 'src/wording/dates';
import { adviceFor } from '../detailModel';
import BalanceSpotlight from './BalanceSpotlight';

const PAGES = [
  { route: 'MeterTokens', icon: 'keypad' },
  { route: 'Usage', icon: 'chart' },
  { route: 'Statements', icon: 'receipt' },
  { route: 'Plan', icon: 'document' },
] as const;

interface MeterOverviewProps {
  meter: SyncedMeter;
  stale: boolean;
  navigation: ScreenProps<'MeterDetail'>['navigation'];
}

const MeterOverview = ({ meter, stale, navigation }: MeterOverviewProps) => {
  const { t } = useTranslation();
  const now = useClock();
  const { id: meterId, serial, bleId, valveOpen, lastSyncAt } = meter;
  const toSync = undeliveredTokens(useSyncData(), { meterId, guest: false });
  const remedies = {
    tokens: () => navigation.navigate('MeterTokens', { meterId }),
    sync: () =>
      navigation.navigate('BluetoothSync', { meterId, serial, bleId }),
    complain: () =>
      navigation.navigate('NewComplaint', { meterId, category: 'MeterFault' }),
  };

  return (
    <>
      <BalanceSpotlight meter={meter} stale={stale} />
      {adviceFor(meter, toSync.length > 0).map(({ remedy, ...advice }) => (
        <Banner key={advice.tone} {...advice}>
          {remedy && (
            <ActionButton
              kind="link"
              label={t(`accounts.advice.remedy.${remedy}`)}
              onPress={remedies[remedy]}
            />
          )}
        </Banner>
      ))}
      <SideBySide>
        <FigureTile
          label={t('accounts.detail.valve')}
          value={t(
            valveOpen ? 'accounts.detail.open' : 'accounts.detail.closed',
          )}
          ink={valveOpen ? 'good' : 'problem'}
        />
        <FigureTile
          label={t('accounts.detail.lastSync')}
          value={
            lastSyncAt
              ? ageLabel(lastSyncAt, now)
              : t('accounts.detail.neverSynced')
          }
        />
      </SideBySide>
      <Lines>
        <LinkLine
          icon="bluetooth"
          tone="good"
          label={t('accounts.detail.sync')}
          detail={t('accounts.detail.syncDetail')}
          onPress={remedies.sync}
        />
        {PAGES.map(({ route, icon }) => (
          <LinkLine
            key={route}
            icon={icon}
            tone="good"
            label={t(`accounts.detail.pages.${route}.label`)}
            detail={t(`accounts.detail.pages.${route}.detail`)}
            onPress={() => navigation.navigate(route, { meterId })}
          />
        ))}
      </Lines>
      <Lines>
        <FactLine
          label={t('accounts.meter.consumerNumber')}
          value={meter.consumerNumber}
        />
        <FactLine label={t('accounts.meter.serial')} value={serial} />
      </Lines>
    </>
  );
};

export default MeterOverview;
