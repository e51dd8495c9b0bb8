import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { corners, gaps, paletteStyles } from 'src/theme';
import Icon from '../Icon';
import Tappable from '../Tappable';

interface PhotoTileProps {
  /** Null while there is no picture to draw. */
  uri: string | null;
  label: string;
  onPress(): void;
  /** Stands in the middle, in place of the plain mark of a picture. */
  children?: ReactNode;
}

/** A square that fills its parent's width. */
const PhotoTile = ({ uri, label, onPress, children }: PhotoTileProps) => {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.tile}>
      {!children && <Icon name="image" size={28} ink="faint" />}
      {uri !== null && (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          aria-hidden
          style={StyleSheet.absoluteFill}
        />
      )}
      {children ? <View style={styles.plate}>{children}</View> : null}
    </Tappable>
  );
};

const useStyles = paletteStyles(palette => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corners.tile,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.well,
  },
  plate: {
    alignItems: 'center',
    gap: gaps.hair,
    padding: gaps.small,
    borderRadius: corners.banner,
    backgroundColor: palette.well,
  },
}));

export default PhotoTile;
