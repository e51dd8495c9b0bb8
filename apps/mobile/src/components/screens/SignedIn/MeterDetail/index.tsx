import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Label,
  ResourceView,
  RoundButton,
  ScreenFrame,
  Sheet,
  SideBySide,
} from 'src/components/common';
import { useClock, useMeter, useSyncedMeter } from 'src/hooks';
import type { ScreenProps } from 'src/types/routes';
import { meterName, rechargeMeterOf } from 'src/utils/meters';
import { ageLabel } from 'src/wording/dates';
import { closingOf } from 'src/wording/meterWords';
import ClosedSupply from './components/ClosedSupply';
import MeterOverview from './components/MeterOverview';
import RemoveSheet from './components/RemoveSheet';
import RenameForm from './components/RenameForm';

const BLOCK_HEIGHTS = [220, 64, 300];

const MeterDetail = ({ navigation, route }: ScreenProps<'MeterDetail'>) => {
  const { t } = useTranslation();
  const resource = useMeter(route.params.meterId);
  const meter = useSyncedMeter(resource.data);
  const now = useClock();
  const [sheet, setSheet] = useState<'rename' | 'remove' | null>(null);
  const closeSheet = () => setSheet(null);
  const offline = resource.failure?.kind === 'offline';
  // A meter that was just removed must not slide away as an error.
  const leaving = !useIsFocused() && !meter;

  const closing = meter?.closed && closingOf(meter.closed, meter.currency);
  const lastReading =
    meter &&
    t('accounts.meter.lastReading', {
      age: ageLabel(meter.lastReadingAt, now),
    });
  const payee = resource.data && rechargeMeterOf(resource.data);
  const recharge = payee && meter?.credit.supplierReason === null && (
    <>
      {offline && (
        <Label size="note" ink="soft" centred>
          {t('common.noConnection')}
        </Label>
      )}
      <ActionButton
        icon="wallet"
        label={t('accounts.detail.recharge')}
        disabled={offline}
        onPress={() =>
          navigation.navigate('RechargeAmount', {
            guest: false,
            meter: payee,
          })
        }
      />
    </>
  );

  return (
    <>
      <ScreenFrame
        title={meter && meterName(meter)}
        subtitle={closing?.when ?? lastReading}
        trailing={
          <RoundButton
            washed
            icon="refresh"
            label={t('accounts.detail.refresh')}
            onPress={resource.refresh}
            busy={resource.refreshing}
          />
        }
        pullToRefresh={resource}
        footer={recharge}>
        {!leaving && (
          <ResourceView
            resource={{ ...resource, data: meter ?? null }}
            heights={BLOCK_HEIGHTS}>
            {shown => (
              <>
                {closing ? (
                  <ClosedSupply meter={shown} closing={closing} />
                ) : (
                  <MeterOverview
                    meter={shown}
                    stale={resource.failure !== null}
                    navigation={navigation}
                  />
                )}
                <SideBySide>
                  <ActionButton
                    grow
                    kind="outline"
                    icon="edit"
                    label={t('accounts.detail.rename')}
                    onPress={() => setSheet('rename')}
                  />
                  <ActionButton
                    grow
                    kind="danger"
                    icon="trash"
                    label={t('accounts.detail.remove')}
                    onPress={() => setSheet('remove')}
                  />
                </SideBySide>
              </>
            )}
          </ResourceView>
        )}
      </ScreenFrame>
      {resource.data && (
        <>
          <Sheet
            open={sheet === 'rename'}
            title={t('accounts.detail.renameTitle')}
            onClose={closeSheet}>
            <RenameForm meter={resource.data} onSaved={closeSheet} />
          </Sheet>
          <RemoveSheet
            meter={resource.data}
            open={sheet === 'remove'}
            onClose={closeSheet}
            onRemoved={() => navigation.popTo('Meters')}
          />
        </>
      )}
    </>
  );
};

export default MeterDetail;
