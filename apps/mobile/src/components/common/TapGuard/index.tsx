import { StyleSheet, View } from 'react-native';
import { STRAY, useLastTap } from './lastTap';

/**
 * Covers the spot that was just tapped, so that a double tap also misses what
 * is not a Tappable: a sheet's backdrop, or the gateway's page.
 */
const TapGuard = () => {
  const { spot } = useLastTap();
  return (
    spot && (
      <View
        collapsable={false}
        style={[styles.cover, { left: spot.x - STRAY, top: spot.y - STRAY }]}
      />
    )
  );
};

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    width: 2 * STRAY,
    height: 2 * STRAY,
    userSelect: 'none',
  },
});

export default TapGuard;
