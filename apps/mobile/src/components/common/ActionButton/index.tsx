import type { IconName } from 'src/assets/icons/outlines';
import { corners, gaps, paletteStyles, sizes, useCramped } from 'src/theme';
import Icon from '../Icon';
import type { Ink } from '../inks';
import Label from '../Label';
import Spinner from '../Spinner';
import Tappable from '../Tappable';

const INKS = {
  main: 'onAccent',
  outline: 'main',
  danger: 'problem',
  link: 'accent',
} satisfies Record<string, Ink>;

export interface ButtonAction {
  label: string;
  onPress(): void;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Said in place of the label, where the label alone would be unclear. */
  spoken?: string;
}

interface ActionButtonProps extends ButtonAction {
  kind?: keyof typeof INKS;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

const ActionButton = ({
  label,
  onPress,
  icon,
  busy,
  disabled,
  spoken,
  kind = 'main',
  grow,
}: ActionButtonProps) => {
  const styles = useStyles();
  const ink = disabled ? 'faint' : INKS[kind];
  // A link has no shape of its own, so it keeps its icon.
  const wordsOnly = useCramped() && kind !== 'link';
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={spoken ?? label}
      style={[
        styles.button,
        styles[kind],
        disabled && kind !== 'link' && styles.disabled,
        grow && styles.grow,
      ]}>
      {busy ? (
        <Spinner ink={ink} />
      ) : (
        icon && !wordsOnly && <Icon name={icon} ink={ink} />
      )}
      <Label
        size={kind === 'main' ? 'large' : 'normal'}
        weight="semibold"
        ink={ink}
        centred
        style={styles.label}>
        {label}
      </Label>
    </Tappable>
  );
};

const useStyles = paletteStyles(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.small,
    paddingHorizontal: gaps.gutter,
    paddingVertical: gaps.small,
    borderRadius: corners.capsule,
  },
  main: { minHeight: sizes.control, backgroundColor: palette.accent },
  outline: { borderWidth: 1, borderColor: palette.fieldStroke },
  danger: {
    minHeight: sizes.control,
    backgroundColor: palette.tones.problem.wash,
  },
  link: { paddingHorizontal: gaps.small },
  disabled: {
    backgroundColor: palette.well,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
}));

export default ActionButton;
