import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { corners, gaps, paletteStyles } from 'src/theme';

/** Blocks of these heights hold the place of what is loading. They keep still under Reduce Motion. */
const Placeholder = ({
  heights = [120, 72, 72],
}: {
  heights?: readonly number[];
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(0.7);
  const breathing = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.3, { duration: 900 }), -1, true)),
    [opacity],
  );
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.blocks, breathing]}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
};

const useStyles = paletteStyles(palette => ({
  blocks: { gap: gaps.medium },
  block: { borderRadius: corners.panel, backgroundColor: palette.block },
}));

export default Placeholder;
