import { useTranslation } from 'react-i18next';
import { heldMeter } from 'src/account/linkedMeters';
import { waitingTokensOf } from 'src/account/meterCredit';
import {
  ActionButton,
  Banner,
  NoticePanel,
  ResourceList,
  ScreenFrame,
} from 'src/components/common';
import { useMeterCredit, useMeterTokens } from 'src/hooks';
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
  const credit = useMeterCredit(meterId);
  const meter = heldMeter(meterId);
  const [oldest] = waitingTokensOf(credit);
  const tokens = credit && withHeldTokens(list.data, credit.tokens);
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
                currency: oldest.currency,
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
        renderItem={token =>
          credit && (
            <TokenCard
              card={tokenCard(token, credit)}
              onComplain={() =>
                navigation.navigate('NewComplaint', {
                  meterId,
                  category: 'RechargeNotCredited',
                  paymentReference: token.paymentReference,
                })
              }
            />
          )
        }
      />
    </ScreenFrame>
  );
};

export default MeterTokens;
