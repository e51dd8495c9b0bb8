import {
  type Usage as UsageReply,
  USAGE_PERIODS,
  type UsagePeriod,
} from '@smart-gas-meter/domain/wire/usage';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceView, ScreenFrame, SegmentBar } from 'src/components/common';
import { useMeterName, useUsage, windowNow } from 'src/hooks';
import type { ScreenProps } from 'src/types/routes';
import NoReadings from './components/NoReadings';
import PeriodStepper from './components/PeriodStepper';
import UsageFigures from './components/UsageFigures';
import { type Measure, spanLabel } from './usageModel';

const LOADING_HEIGHTS = [96, 380];

const Usage = ({ route }: ScreenProps<'Usage'>) => {
  const { t } = useTranslation();
  const { meterId } = route.params;
  const [period, setPeriod] = useState<UsagePeriod>('daily');
  const [stepsBack, setStepsBack] = useState(0);
  const [measure, setMeasure] = useState<Measure>('scm');
  const usage = useUsage(meterId, period, stepsBack);

  // The last chart stays, dimmed, until the next one comes.
  const [lastShown, setLastShown] = useState<UsageReply | null>(null);
  if (usage.data && usage.data !== lastShown) setLastShown(usage.data);
  const loading = !usage.data && !usage.failure;
  const standIn = loading && lastShown?.buckets.length ? lastShown : null;

  return (
    <ScreenFrame
      title={t('statements.usage.title')}
      subtitle={useMeterName(meterId)}
      pullToRefresh={usage}
      pinned={
        <SegmentBar
          label={t('statements.usage.period')}
          options={USAGE_PERIODS.map(value => ({
            value,
            label: t(`statements.usage.${value}`),
          }))}
          value={period}
          onChange={chosen => {
            setPeriod(chosen);
            setStepsBack(0);
          }}
        />
      }>
      <PeriodStepper
        label={spanLabel(period, usage.data ?? windowNow(period, stepsBack))}
        stepsBack={stepsBack}
        onChange={setStepsBack}
      />
      <ResourceView
        resource={{ ...usage, data: usage.data ?? standIn }}
        heights={LOADING_HEIGHTS}>
        {shown =>
          shown.buckets.length === 0 ? (
            <NoReadings
              meterId={meterId}
              from={shown.from}
              onShowLatest={stepsBack > 0 ? () => setStepsBack(0) : undefined}
            />
          ) : (
            <UsageFigures
              usage={shown}
              dimmed={loading}
              measure={measure}
              onMeasure={setMeasure}
            />
          )
        }
      </ResourceView>
    </ScreenFrame>
  );
};

export default Usage;
