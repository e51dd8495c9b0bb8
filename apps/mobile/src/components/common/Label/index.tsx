import { StyleSheet, Text, type TextProps } from 'react-native';
import { useLettering } from 'src/hooks';
import { fontFamilies, type Lettering, type Weight } from 'src/theme';
import { type Ink, useInk } from '../inks';

interface LabelProps extends TextProps {
  size?: Lettering;
  ink?: Ink;
  weight?: Weight;
  centred?: boolean;
  maxFontSizeMultiplier?: number;
}

/** All text goes through here, so that it takes the theme's lettering and inks. */
const Label = ({
  size = 'normal',
  ink = 'main',
  weight,
  centred,
  maxFontSizeMultiplier,
  style,
  ...text
}: LabelProps) => (
  <Text
    allowFontScaling={false}
    {...text}
    style={[
      useLettering(
        size,
        typeof text.children === 'string' ? text.children : '',
        maxFontSizeMultiplier,
      ),
      { color: useInk(ink) },
      weight && { fontFamily: fontFamilies[weight] },
      centred && styles.centred,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});

export default Label;
