import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Icon,
  Label,
  PhotoTile,
  type ShownPhoto,
  Spinner,
  Tappable,
} from 'src/components/common';
import { photoFileUri } from 'src/device/photoFiles';
import { corners, gaps, paletteStyles } from 'src/theme';
import { isUnusable, type Upload } from '../photoUploads';

interface DraftPhotoTileProps {
  name: string;
  number: number;
  upload?: Upload;
  onView(photo: ShownPhoto): void;
  onRetry(): void;
  /** Left out while the complaint is on its way. */
  onRemove?(): void;
}

const DraftPhotoTile = ({
  name,
  number,
  upload,
  onView,
  onRetry,
  onRemove,
}: DraftPhotoTileProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    // A missing file shows as a failed upload.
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
    if (!upload) return <PhotoTile {...view} />;
    if (upload.state === 'running') {
      const percent = Math.round(upload.share * 100);
      return (
        <PhotoTile
          {...view}
          label={t('complaints.photos.uploading', { number, percent })}>
          <Spinner />
          <Label size="tiny">
            {t('complaints.photos.percent', { percent })}
          </Label>
        </PhotoTile>
      );
    }
    const unusable = isUnusable(upload);
    const retry = {
      label: t('complaints.photos.retry', { number }),
      onPress: onRetry,
    };
    return (
      <PhotoTile {...view} {...(!unusable && retry)}>
        <Icon name={unusable ? 'alert' : 'refresh'} ink="problem" />
        <Label size="tiny" ink="problem" centred>
          {t(`complaints.photos.${unusable ? 'unusable' : 'retryShort'}`)}
        </Label>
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

export default DraftPhotoTile;
