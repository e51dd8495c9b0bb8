import { useContext } from 'react';
import { View } from 'react-native';
import { usePalette } from 'src/theme';
import { OnSpotlight } from '../inks';

const Rule = () => {
  const { frostStroke, rule } = usePalette();
  const backgroundColor = useContext(OnSpotlight) ? frostStroke : rule;
  return <View style={{ height: 1, backgroundColor }} />;
};

export default Rule;
