import { View } from 'react-native';
import type { IconName } from 'src/assets/icons/outlines';
import { corners, paletteStyles } from 'src/theme';
import LinkLine from '../LinkLine';

interface SwitchLineProps {
  label: string;
  detail?: string;
  icon?: IconName;
  on: boolean;
  disabled?: boolean;
  onChange(on: boolean): void;
}

/** The whole line is the switch, since the knob alone is too small a target. */
const SwitchLine = ({ on, onChange, ...line }: SwitchLineProps) => {
  const styles = useStyles();
  return (
    <LinkLine
      {...line}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={styles.knob} />
        </View>
      }
    />
  );
};

const useStyles = paletteStyles(palette => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: corners.capsule,
    backgroundColor: palette.fieldStroke,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.tones.good.fill },
  knob: {
    width: 22,
    height: 22,
    borderRadius: corners.capsule,
    backgroundColor: palette.onSpotlight,
  },
}));

export default SwitchLine;
