import { StyleSheet, View, type ViewProps } from 'react-native';
import { gaps } from 'src/theme';

interface DownProps extends ViewProps {
  gap?: number;
  /** Takes the room that is left, which also lets text wrap inside an `Across`. */
  grow?: boolean;
  centred?: boolean;
}

/** Lays its children one under another. */
const Down = ({
  gap = gaps.small,
  grow,
  centred,
  style,
  ...view
}: DownProps) => (
  <View
    {...view}
    style={[{ gap }, grow && styles.grow, centred && styles.centred, style]}
  />
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  centred: { alignItems: 'center' },
});

export default Down;
