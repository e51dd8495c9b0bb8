import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { FLAME_MARK } from 'src/assets/icons/outlines';
import { usePalette } from 'src/theme';

const TICK_COUNT = 37;
const LIT_TICKS = 28;
const TICKS = Array.from({ length: TICK_COUNT }, (_, index) => index);
const SWEEP_DEGREES = 270;

/** A meter's dial around the flame. It takes whatever height the screen has to spare. */
const BurnerArt = () => {
  const { accent, outline, panel, rule } = usePalette();
  return (
    <View style={styles.room} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="-130 -130 260 260"
        style={styles.drawing}>
        <Defs>
          <RadialGradient id="glow">
            <Stop offset={0.3} stopColor={accent} stopOpacity={0.28} />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={130} fill="url(#glow)" />
        {TICKS.map(tick => (
          <Line
            key={tick}
            y1={tick % 6 === 0 ? 86 : 93}
            y2={103}
            stroke={tick < LIT_TICKS ? accent : outline}
            strokeWidth={3}
            strokeLinecap="round"
            transform={`rotate(${45 + (tick * SWEEP_DEGREES) / (TICK_COUNT - 1)})`}
          />
        ))}
        <Circle r={68} fill={panel} stroke={rule} />
        <G transform="scale(3.8) translate(-12 -12.5)">
          <Path d={FLAME_MARK} fill={accent} fillRule="evenodd" />
        </G>
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 110, maxHeight: 320 },
  drawing: { position: 'absolute' },
});

export default BurnerArt;
