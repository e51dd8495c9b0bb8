import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { gaps } from 'src/theme';
import Sheet from '../Sheet';

export interface ShownPhoto {
  uri: string;
  title: string;
}

interface PhotoSheetProps {
  photo: ShownPhoto | null;
  onClose(): void;
}

const PhotoSheet = ({ photo, onClose }: PhotoSheetProps) => {
  // The last photo stays while the sheet slides away.
  const [shown, setShown] = useState(photo);
  if (photo && photo !== shown) setShown(photo);
  if (!shown) return null;
  return (
    <Sheet tall open={photo !== null} title={shown.title} onClose={onClose}>
      <Image
        source={{ uri: shown.uri }}
        resizeMode="contain"
        alt={shown.title}
        style={styles.photo}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({ photo: { flex: 1, margin: gaps.gutter } });

export default PhotoSheet;
