import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from 'src/components/common';
import { corners, gaps, paletteStyles, sizes } from 'src/theme';
import type { Bar } from '../usageModel';

interface BarReadoutProps {
  bars: Bar[];
  chosen: number | null;
}

/** The tapped bar's figures, above the chart where neither bars nor the finger hide them. */
const BarReadout = ({ bars, chosen }: BarReadoutProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const bar = chosen !== null && bars[chosen];
  if (!bar) {
    return (
      <View aria-hidden style={styles.strip}>
        <Label size="note" ink="faint">
          {t('statements.usage.hint')}
        </Label>
      </View>
    );
  }
  return (
    <View style={styles.strip}>
      <View style={{ flex: chosen }} />
      <View style={styles.tip}>
        <Label size="tiny" ink="soft">
          {bar.title}
        </Label>
        <Label size="small" weight="semibold">
          {bar.figures}
        </Label>
      </View>
      <View style={{ flex: bars.length - 1 - chosen }} />
    </View>
  );
};

const useStyles = paletteStyles(palette => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control,
  },
  tip: {
    flexShrink: 1,
    paddingHorizontal: gaps.medium,
    paddingVertical: 6,
    borderRadius: corners.banner,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.lifted,
  },
}));

export default BarReadout;
