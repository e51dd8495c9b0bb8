import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from 'src/theme';
import Across from '../Across';

const LEAST_WIDTH = 120;

/** Gives its children equal shares of a row, or a row each when large text needs it. */
const SideBySide = ({ children }: { children: ReactNode }) => {
  const flexBasis = LEAST_WIDTH * useTextScale();
  return (
    <Across wrap align="stretch">
      {Children.toArray(children).map((child, place) => (
        <View key={place} style={[styles.share, { flexBasis }]}>
          {child}
        </View>
      ))}
    </Across>
  );
};

const styles = StyleSheet.create({
  share: { flexDirection: 'row', flexGrow: 1 },
});

export default SideBySide;
