import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Across, Icon, IconDisc } from 'src/components/common';
import { corners, usePalette } from 'src/theme';

const DISC = 60;
const CROSSING_MS = 1400;
/** How far along the way from phone to meter each spark lies. */
const SPARKS = { near: [0.15, 0.27, 0.39], far: [0.61, 0.73, 0.85] };

const Spark = ({ at, pulse }: { at: number; pulse: SharedValue<number> }) => {
  const backgroundColor = usePalette().onSpotlight;
  const glow = useAnimatedStyle(() => {
    const nearness = Math.max(0, 1 - Math.abs(pulse.value - at) / 0.15);
    return {
      opacity: 0.35 + 0.65 * nearness,
      transform: [{ scale: 1 + 0.6 * nearness }],
    };
  });
  return <Animated.View style={[styles.spark, { backgroundColor }, glow]} />;
};

/** A phone and a meter. While `live`, a pulse travels from one to the other. */
const LinkPicture = ({ live }: { live: boolean }) => {
  const pulse = useSharedValue(0);
  useEffect(() => {
    if (!live) return;
    const crossing = { duration: CROSSING_MS, easing: Easing.linear };
    pulse.value = withRepeat(withTiming(1, crossing), -1);
    return () => {
      cancelAnimation(pulse);
      pulse.value = 0;
    };
  }, [live, pulse]);
  const spark = (at: number) => <Spark key={at} at={at} pulse={pulse} />;

  return (
    <Across spread gap={0} aria-hidden>
      <IconDisc icon="mobile" size={DISC} />
      {SPARKS.near.map(spark)}
      <Icon name="bluetooth" size={24} />
      {SPARKS.far.map(spark)}
      <IconDisc icon="meter" size={DISC} />
    </Across>
  );
};

const styles = StyleSheet.create({
  spark: { width: 5, height: 5, borderRadius: corners.capsule },
});

export default LinkPicture;
