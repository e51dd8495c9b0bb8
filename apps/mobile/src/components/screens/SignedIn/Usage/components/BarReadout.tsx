import { useTranslation } from 'react-i18next';
import { Across, Down, Label } from 'src/components/common';
import { corners, gaps, paletteStyles, useCramped } from 'src/theme';
import type { UsageChart } from '../usageModel';
import StepArrow from './StepArrow';

interface BarReadoutProps {
  chart: UsageChart;
  chosen: number;
  onChoose(place: number): void;
}

/**
 * The chosen bar's figures, above the chart where the finger does not hide them.
 * A bar can be narrower than a thumb, so full-size arrows choose one too.
 */
const BarReadout = ({
  chart: { bars, period },
  chosen,
  onChoose,
}: BarReadoutProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const cramped = useCramped();
  const bar = bars[chosen];
  return (
    <Across gap={0} style={[styles.strip, cramped && styles.stacked]}>
      <Down
        gap={0}
        grow={!cramped}
        accessible
        aria-live="polite"
        style={styles.words}>
        <Label size="note" ink="soft">
          {bar?.title}
        </Label>
        <Label size="small" weight="semibold">
          {bar?.figures}
        </Label>
      </Down>
      <Across gap={0} spread>
        <StepArrow
          way="earlier"
          label={t(`statements.usage.barBefore.${period}`)}
          disabled={chosen === 0}
          onPress={() => onChoose(chosen - 1)}
        />
        <StepArrow
          way="later"
          label={t(`statements.usage.barAfter.${period}`)}
          disabled={chosen === bars.length - 1}
          onPress={() => onChoose(chosen + 1)}
        />
      </Across>
    </Across>
  );
};

const useStyles = paletteStyles(palette => ({
  strip: { borderRadius: corners.tile, backgroundColor: palette.well },
  stacked: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingTop: gaps.tiny,
  },
  words: { paddingLeft: gaps.medium, paddingVertical: gaps.small },
}));

export default BarReadout;
