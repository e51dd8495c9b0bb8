import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { corners, gaps, usePalette } from 'src/theme';
import { OnSpotlight } from '../inks';

interface SpotlightPanelProps {
  alarm?: boolean;
  children: ReactNode;
}

/** The gradient card. Labels, icons and tags inside it recolour themselves. */
const SpotlightPanel = ({ alarm, children }: SpotlightPanelProps) => {
  const palette = usePalette();
  const variant = alarm ? 'alarm' : 'normal';
  const { stops, glow } = palette.spotlight[variant];
  const id = useId().replace(/\W/g, '');
  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: stops[1], boxShadow: `0 10px 24px ${glow}` },
      ]}>
      <View style={styles.backing} aria-hidden>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={`${id}sweep`} x1="0" y1="0" x2="1" y2="1">
              {stops.map((colour, index) => (
                <Stop key={colour} offset={index / 2} stopColor={colour} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${id}sweep)`} />
        </Svg>
      </View>
      {palette.dark && (
        <View style={[styles.backing, styles.edge, { borderColor: glow }]} />
      )}
      <View style={styles.content}>
        <OnSpotlight value={variant}>{children}</OnSpotlight>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { borderRadius: corners.sheet },
  backing: {
    position: 'absolute',
    inset: 0,
    borderRadius: corners.sheet,
    overflow: 'hidden',
  },
  edge: { borderWidth: 1 },
  content: { padding: gaps.large, gap: gaps.gutter },
});

export default SpotlightPanel;
