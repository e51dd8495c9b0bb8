import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLettering } from 'src/hooks';
import { gaps, type Lettering } from 'src/theme';
import Across from '../Across';
import Down from '../Down';
import Icon from '../Icon';

interface IconLineProps extends ComponentProps<typeof Icon> {
  /** The lettering of the first line. */
  beside: Lettering;
  children: ReactNode;
}

/** An icon that stays level with the first line of its words, at any text size. */
const IconLine = ({ beside, children, ...icon }: IconLineProps) => {
  const height = useLettering(beside).lineHeight;
  return (
    <Across align="flex-start">
      <View style={[styles.icon, { height }]}>
        <Icon {...icon} />
      </View>
      <Down gap={gaps.hair} grow style={styles.words}>
        {children}
      </Down>
    </Across>
  );
};

const styles = StyleSheet.create({
  icon: { justifyContent: 'center' },
  words: { alignItems: 'flex-start' },
});

export default IconLine;
