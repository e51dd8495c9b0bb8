import type { Usage } from '@smart-gas-meter/domain/wire/usage';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Across,
  ChoiceChips,
  Down,
  Figure,
  Label,
  Panel,
  SpotlightPanel,
} from 'src/components/common';
import { gaps } from 'src/theme';
import { type Measure, MEASURES, usageChart, usageTotals } from '../usageModel';
import UsageBars from './UsageBars';

interface UsageFiguresProps {
  usage: Usage;
  dimmed: boolean;
  measure: Measure;
  onMeasure(measure: Measure): void;
}

const UsageFigures = ({
  usage,
  dimmed,
  measure,
  onMeasure,
}: UsageFiguresProps) => {
  const { t } = useTranslation();
  const totals = usageTotals(usage);
  return (
    <Down gap={gaps.medium} aria-busy={dimmed} style={dimmed && styles.dimmed}>
      <SpotlightPanel>
        <Across spread wrap gap={gaps.medium}>
          <Figure
            size="heading"
            label={t('statements.usage.gasUsed')}
            value={totals.scm}
            unit={t('common.scm')}
          />
          <Figure
            size="heading"
            label={t('statements.usage.gasCost')}
            value={totals.cost}
          />
        </Across>
      </SpotlightPanel>
      <Panel>
        <ChoiceChips
          grow
          label={t('statements.usage.measure')}
          options={MEASURES.map(value => ({
            value,
            label: t(`statements.usage.${value}`),
          }))}
          value={measure}
          onChange={onMeasure}
        />
        <UsageBars
          key={usage.period + usage.from}
          chart={usageChart(usage, measure)}
        />
        {usage.buckets.some(bucket => bucket.estimated) && (
          <Label size="note" ink="soft">
            {t('statements.usage.estimateNote')}
          </Label>
        )}
      </Panel>
      <Label size="note" ink="faint" centred>
        {t('statements.usage.note')}
      </Label>
    </Down>
  );
};

const styles = StyleSheet.create({ dimmed: { opacity: 0.5 } });

export default UsageFigures;
