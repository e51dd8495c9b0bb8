import type { IconName } from 'src/assets/icons/outlines';
import { corners, gaps, paletteStyles } from 'src/theme';
import Across from '../Across';
import Icon from '../Icon';
import Label from '../Label';
import Tappable from '../Tappable';

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange(value: Value): void;
}

/** One choice among a few. With `grow`, the chips share the row's width. */
const ChoiceChips = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
  grow,
}: ChoiceProps<Value> & { grow?: boolean }) => {
  const styles = useStyles();
  return (
    <Across role="radiogroup" aria-label={label} wrap>
      {options.map(option => {
        const chosen = option.value === value;
        const ink = chosen ? 'onAccent' : 'main';
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            pressedScale={0.95}
            style={[styles.chip, chosen && styles.chosen, grow && styles.grow]}>
            {option.icon && <Icon name={option.icon} size={16} ink={ink} />}
            <Label weight="medium" ink={ink} style={styles.label}>
              {option.label}
            </Label>
          </Tappable>
        );
      })}
    </Across>
  );
};

const useStyles = paletteStyles(palette => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: gaps.gutter,
    paddingVertical: gaps.tiny,
    borderRadius: corners.capsule,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.panel,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accent },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
}));

export default ChoiceChips;
