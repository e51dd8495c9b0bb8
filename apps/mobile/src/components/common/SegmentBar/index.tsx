import { View } from 'react-native';
import {
  corners,
  gaps,
  MOST_BAR_FONT_SCALE,
  paletteStyles,
  useCramped,
} from 'src/theme';
import type { ChoiceProps } from '../ChoiceChips';
import Label from '../Label';
import Tappable from '../Tappable';

/** Tabs in one capsule. */
const SegmentBar = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) => {
  const styles = useStyles();
  const cramped = useCramped();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            pressedScale={0.94}
            style={[
              styles.tab,
              cramped ? styles.asWords : styles.equal,
              chosen && styles.chosen,
            ]}>
            <Label
              size="small"
              weight="semibold"
              ink={chosen ? 'onAccent' : 'soft'}
              maxFontSizeMultiplier={MOST_BAR_FONT_SCALE}
              centred>
              {option.label}
            </Label>
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = paletteStyles(palette => ({
  track: {
    flexDirection: 'row',
    gap: gaps.tiny,
    padding: gaps.tiny,
    borderRadius: corners.capsule,
    backgroundColor: palette.well,
  },
  tab: {
    justifyContent: 'center',
    paddingHorizontal: gaps.small,
    borderRadius: corners.capsule,
  },
  equal: { flex: 1 },
  asWords: { flexGrow: 1, flexShrink: 1, paddingHorizontal: gaps.tiny },
  chosen: { backgroundColor: palette.accent },
}));

export default SegmentBar;
