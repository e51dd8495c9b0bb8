import { StyleSheet, View, type ViewProps } from 'react-native';
import { gaps } from 'src/theme';

interface AcrossProps extends ViewProps {
  gap?: number;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
  wrap?: boolean;
  align?: 'center' | 'flex-start' | 'stretch' | 'baseline';
}

/** Lays its children side by side. */
const Across = ({
  gap = gaps.small,
  spread,
  wrap,
  align = 'center',
  style,
  ...view
}: AcrossProps) => (
  <View
    {...view}
    style={[
      styles.across,
      { alignItems: align, gap },
      spread && styles.spread,
      wrap && styles.wrap,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  across: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});

export default Across;
