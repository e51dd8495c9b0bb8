import { useTranslation } from 'react-i18next';
import { heldMeters } from 'src/account/linkedMeters';
import {
  ActionButton,
  Banner,
  NoticePanel,
  ResourceList,
  ScreenFrame,
} from 'src/components/common';
import { useMeterTokens, useSyncData } from 'src/hooks';
import { issuedTokens, undeliveredTokens } from 'src/stores/syncData';
import type { ScreenProps } from 'src/types/routes';
import { meterName } from 'src/utils/meters';
import { failureWords } from 'src/wording/failureWords';
import ApplianceWarning from '../../TopUp/BluetoothSync/components/ApplianceWarning';
import TokenCard from './components/TokenCard';
import { tokenCard, withHeldTokens } from './tokenModel';

const BLOCK_HEIGHTS = [128, 128, 128];

const MeterTokens = ({ navigation, route }: ScreenProps<'MeterTokens'>) => {
  const { t } = useTranslation();
  const { meterId } = route.params;
  const list = useMeterTokens(meterId);
  const syncData = useSyncData();
  const meter = heldMeters().find(({ id }) => id === meterId);
  const scope = { meterId, guest: false };
  const [oldest] = undeliveredTokens(syncData, scope);
  const tokens = withHeldTokens(list.data, issuedTokens(syncData, scope));
  const whyOnlyHeld = tokens && !list.data && list.failure;

  return (
    <ScreenFrame
      holdsList
      title={t('bluetooth.tokens.title')}
      subtitle={meter && meterName(meter)}
      footer={
        oldest && (
          <ActionButton
            icon="bluetooth"
            label={t('bluetooth.tokens.sync')}
            onPress={() =>
              navigation.navigate('BluetoothSync', {
                meterId,
                serial: oldest.serial,
                bleId: oldest.bleId,
              })
            }
          />
        )
      }>
      <ResourceList
        list={{ ...list, data: tokens }}
        header={
          (whyOnlyHeld || oldest) && (
            <>
              {whyOnlyHeld && (
                <Banner
                  tone="neutral"
                  title={failureWords(whyOnlyHeld).title}
                  message={t('bluetooth.tokens.onlyHeld')}
                />
              )}
              {oldest && <ApplianceWarning />}
            </>
          )
        }
        heights={BLOCK_HEIGHTS}
        empty={
          <NoticePanel
            icon="keypad"
            {...t('bluetooth.tokens.empty', { returnObjects: true })}
          />
        }
        renderItem={token => (
          <TokenCard
            card={tokenCard(token, syncData)}
            onComplain={() =>
              navigation.navigate('NewComplaint', {
                meterId,
                category: 'RechargeNotCredited',
                paymentReference: token.paymentReference,
              })
            }
          />
        )}
      />
    </ScreenFrame>
  );
};

export default MeterTokens;
