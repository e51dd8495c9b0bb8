import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { sizes } from 'src/theme';
import { admitTap } from '../TapGuard/lastTap';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { damping: 18, stiffness: 240, mass: 0.8 };

interface TappableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  onPress(): void;
  /** Each of a run of quick taps counts, as on a stepper. */
  repeats?: boolean;
  /** Wide things shrink less, so that their edges move about as far. */
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a full-size target that shrinks under the finger. */
const Tappable = ({
  onPress,
  repeats,
  pressedScale = 0.97,
  style,
  ...pressable
}: TappableProps) => {
  const scale = useSharedValue(1);
  const shrink = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...pressable}
      onPress={event => {
        if (repeats || admitTap(event)) onPress();
      }}
      onPressIn={() => scale.set(withSpring(pressedScale, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={[styles.target, style, shrink]}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
});

export default Tappable;
