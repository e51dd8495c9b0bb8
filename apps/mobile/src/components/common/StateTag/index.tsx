import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, gaps, type Tone, usePalette } from 'src/theme';
import { OnSpotlight } from '../inks';
import Label from '../Label';

const StateTag = ({ label, tone }: { label: string; tone: Tone }) => {
  const palette = usePalette();
  const frosted = useContext(OnSpotlight) !== null;
  const { wash, fill } = palette.tones[tone];
  return (
    <View
      style={[styles.tag, { backgroundColor: frosted ? palette.frost : wash }]}>
      <View
        style={[
          styles.dot,
          { backgroundColor: frosted ? palette.onSpotlight : fill },
        ]}
      />
      <Label size="note" weight="semibold" ink={tone} style={styles.label}>
        {label}
      </Label>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: gaps.tiny,
    borderRadius: corners.capsule,
  },
  label: { flexShrink: 1 },
  dot: { width: 6, height: 6, borderRadius: corners.capsule },
});

export default StateTag;
