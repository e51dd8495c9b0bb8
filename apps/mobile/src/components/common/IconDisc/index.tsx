import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from 'src/assets/icons/outlines';
import { corners, type Tone, usePalette } from 'src/theme';
import Icon from '../Icon';
import { OnSpotlight } from '../inks';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

const IconDisc = ({ icon, tone = 'good', size = 40 }: IconDiscProps) => {
  const palette = usePalette();
  const backgroundColor = useContext(OnSpotlight)
    ? palette.frost
    : palette.tones[tone].wash;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} ink={tone} size={size / 2} />
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    borderRadius: corners.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconDisc;
