import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Icon,
  PhotoNote,
  PhotoTile,
  type ShownPhoto,
  Spinner,
  Tappable,
} from 'src/components/common';
import { photoFileUri } from 'src/device/photoFiles';
import { corners, gaps, paletteStyles } from 'src/theme';

interface PhonePhotoTileProps {
  name: string;
  number: number;
  /** Left out in a draft. */
  state?: 'sending' | 'failed' | 'refused';
  onView(photo: ShownPhoto): void;
  onRetry?(): void;
  onRemove?(): void;
}

/** A photo whose file is still on the phone. */
const PhonePhotoTile = ({
  name,
  number,
  state,
  onView,
  onRetry,
  onRemove,
}: PhonePhotoTileProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    // A missing file is refused when it is sent.
    photoFileUri(name).then(setUri, () => {});
  }, [name]);

  const view = {
    uri,
    label: t('complaints.photos.view', { number }),
    onPress: () =>
      uri &&
      onView({ uri, title: t('complaints.photos.numbered', { number }) }),
  };

  function tile() {
    if (!state) return <PhotoTile {...view} />;
    if (state === 'sending') {
      return (
        <PhotoTile
          {...view}
          label={t('complaints.photos.uploading', { number })}>
          <Spinner />
        </PhotoTile>
      );
    }
    const unusable = state === 'refused';
    const retry = {
      label: t('complaints.photos.retry', { number }),
      onPress: () => onRetry?.(),
    };
    return (
      <PhotoTile {...view} {...(!unusable && retry)}>
        <PhotoNote icon={unusable ? 'alert' : 'refresh'} ink="problem">
          {t(`complaints.photos.${unusable ? 'unusable' : 'retryShort'}`)}
        </PhotoNote>
      </PhotoTile>
    );
  }

  return (
    <View>
      {tile()}
      {onRemove && (
        <Tappable
          aria-label={t('complaints.photos.remove', { number })}
          onPress={onRemove}
          pressedScale={0.9}
          style={styles.corner}>
          <View style={styles.cross}>
            <Icon name="close" size={14} />
          </View>
        </Tappable>
      )}
    </View>
  );
};

const useStyles = paletteStyles(palette => ({
  // The target reaches past the corner, so that it leaves the middle of a small tile free.
  corner: {
    position: 'absolute',
    top: -gaps.medium,
    right: -gaps.medium,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cross: {
    padding: 5,
    borderRadius: corners.capsule,
    borderWidth: 1,
    borderColor: palette.fieldStroke,
    backgroundColor: palette.lifted,
  },
}));

export default PhonePhotoTile;
