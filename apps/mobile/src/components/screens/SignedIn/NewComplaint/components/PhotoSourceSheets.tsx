import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  Down,
  Label,
  LinkLine,
  Rule,
  Sheet,
} from 'src/components/common';
import { Viewfinder } from 'src/device/camera';
import { useAction, useInFront } from 'src/hooks';
import { corners, gaps, paletteStyles } from 'src/theme';
import type { Shutter } from 'src/types/complaints';
import type { DraftPhotos } from '../useDraftPhotos';

interface PhotoSourceProps {
  photos: DraftPhotos;
  /** Near a leak the flash stays off. */
  leak: boolean;
}

const CameraPane = ({ photos, leak }: PhotoSourceProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const inFront = useInFront();
  const [shutter, setShutter] = useState<Shutter | null>(null);
  const capture = useAction(
    async () =>
      shutter && photos.capture(() => shutter.take(leak ? 'off' : 'auto')),
  );
  return (
    <Down grow gap={gaps.gutter} style={styles.pane}>
      <View style={styles.finder}>
        {!shutter && (
          <Label ink="soft" centred>
            {t('complaints.photos.starting')}
          </Label>
        )}
        <Viewfinder
          active={inFront}
          onShutter={setShutter}
          onFault={photos.cameraFailed}
        />
      </View>
      <ActionButton
        icon="camera"
        label={t('complaints.photos.shutter')}
        disabled={!shutter}
        busy={capture.busy}
        onPress={capture.run}
      />
    </Down>
  );
};

const PhotoSourceSheets = ({ photos, leak }: PhotoSourceProps) => {
  const { t } = useTranslation();
  return (
    <>
      <Sheet
        open={photos.sheet === 'source'}
        title={t('complaints.photos.add')}
        onClose={photos.closeSheet}>
        <Down gap={0}>
          <LinkLine
            icon="camera"
            tone="good"
            label={t('complaints.photos.take')}
            onPress={photos.openCamera}
          />
          <Rule />
          <LinkLine
            icon="image"
            tone="good"
            label={t('complaints.photos.choose')}
            onPress={photos.openGallery}
          />
        </Down>
      </Sheet>
      <Sheet
        tall
        open={photos.sheet === 'camera'}
        title={t('complaints.photos.take')}
        onClose={photos.closeSheet}>
        <CameraPane photos={photos} leak={leak} />
      </Sheet>
    </>
  );
};

const useStyles = paletteStyles(palette => ({
  pane: { padding: gaps.gutter },
  finder: {
    flex: 1,
    justifyContent: 'center',
    padding: gaps.gutter,
    overflow: 'hidden',
    borderRadius: corners.panel,
    backgroundColor: palette.well,
  },
}));

export default PhotoSourceSheets;
