import { useTranslation } from 'react-i18next';
import {
  AdviceBanners,
  FactLine,
  FigureTile,
  Lines,
  LinkLine,
  SideBySide,
} from 'src/components/common';
import { useClock } from 'src/hooks';
import type { SyncedMeter } from 'src/sync/provisionalMeter';
import type { Advice } from 'src/topUp/advice';
import type { ScreenProps } from 'src/types/routes';
import { ageLabel } from 'src/wording/dates';
import { adviceFor } from '../detailModel';
import BalanceSpotlight from './BalanceSpotlight';
import PageLink from './PageLink';

const PAGES = ['MeterTokens', 'Usage', 'Statements', 'Plan'] as const;

interface MeterOverviewProps {
  meter: SyncedMeter;
  stale: boolean;
  navigation: ScreenProps<'MeterDetail'>['navigation'];
}

const MeterOverview = ({ meter, stale, navigation }: MeterOverviewProps) => {
  const { t } = useTranslation();
  const now = useClock();
  const { id: meterId, serial, bleId, valveOpen, lastSyncAt } = meter;
  const sync = () =>
    navigation.navigate('BluetoothSync', {
      meterId,
      serial,
      bleId,
      currency: meter.currency,
    });
  const complain = (topic: Advice['topic']) =>
    navigation.navigate('NewComplaint', {
      meterId,
      category:
        topic === 'waiting' || meter.credit.refused > 0
          ? 'RechargeNotCredited'
          : 'MeterFault',
    });

  return (
    <>
      <BalanceSpotlight meter={meter} stale={stale} />
      <AdviceBanners
        advice={adviceFor(meter)}
        onSync={sync}
        onComplain={complain}
      />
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
        <FactLine
          label={t('accounts.meter.consumerNumber')}
          value={meter.consumerNumber}
        />
        <FactLine label={t('accounts.meter.serial')} value={serial} />
      </Lines>
      <Lines>
        <LinkLine
          icon="bluetooth"
          tone="good"
          label={t('accounts.detail.sync')}
          detail={t('accounts.detail.syncDetail')}
          onPress={sync}
        />
        {PAGES.map(route => (
          <PageLink key={route} route={route} meterId={meterId} />
        ))}
      </Lines>
    </>
  );
};

export default MeterOverview;
