import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { corners, gaps, usePalette, type Tone } from 'src/theme';

/** A tile with a diagonal wash of a status colour. */
const TintedTile = ({
  tone,
  children,
}: {
  tone: Tone;
  children: ReactNode;
}) => {
  const palette = usePalette();
  const { fill, wash } = palette.tones[tone];
  const id = useId().replace(/\W/g, '');
  return (
    <View style={[styles.tile, { borderColor: wash }]}>
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
              <Stop
                offset={0}
                stopColor={fill}
                stopOpacity={palette.dark ? 0.16 : 0.12}
              />
              <Stop offset={0.6} stopColor={fill} stopOpacity={0.04} />
              <Stop offset={1} stopColor={fill} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${id})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    padding: gaps.medium,
    borderRadius: corners.tile,
    borderWidth: 1,
    overflow: 'hidden',
  },
});

export default TintedTile;
