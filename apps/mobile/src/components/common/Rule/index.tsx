import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from 'src/theme';
import { OnSpotlight } from '../inks';

const Rule = () => {
  const { frostStroke, rule } = usePalette();
  const backgroundColor = useContext(OnSpotlight) ? frostStroke : rule;
  return <View style={[styles.rule, { backgroundColor }]} />;
};

const styles = StyleSheet.create({
  rule: { height: 1 },
});

export default Rule;
