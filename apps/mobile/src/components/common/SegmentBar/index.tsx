import { View } from 'react-native';
import { corners, gaps, paletteStyles } from 'src/theme';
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
            style={[styles.tab, chosen && styles.chosen]}>
            <Label
              size="small"
              weight="semibold"
              ink={chosen ? 'onAccent' : 'soft'}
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
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: gaps.small,
    borderRadius: corners.capsule,
  },
  chosen: { backgroundColor: palette.accent },
}));

export default SegmentBar;
