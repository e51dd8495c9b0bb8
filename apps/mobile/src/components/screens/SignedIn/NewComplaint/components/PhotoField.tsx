import { PHOTO_LIMITS } from '@smart-gas-meter/domain/complaintInput';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Banner,
  Icon,
  Label,
  PhotoRow,
  PhotoTile,
  type ShownPhoto,
  Spinner,
} from 'src/components/common';
import { openAppSettings } from 'src/device/appSettings';
import { reportCrash } from 'src/device/crashReports';
import type { ComplaintDraft } from 'src/types/complaints';
import type { DraftPhotos } from '../useDraftPhotos';
import PhonePhotoTile from './PhonePhotoTile';
import Question from './Question';

interface PhotoFieldProps {
  draft: ComplaintDraft;
  photos: DraftPhotos;
  onView(photo: ShownPhoto): void;
}

const PhotoField = ({ draft, photos, onView }: PhotoFieldProps) => {
  const { t } = useTranslation();
  const { trouble } = photos;
  const leakHint =
    draft.category === 'Leak' ? t('complaints.photos.leakHint') : undefined;
  if (photos.room === 0 && draft.photos.length === 0) return null;

  return (
    <>
      {/* Above the tiles, which are often the last thing in sight. */}
      {trouble && (
        <Banner
          tone="caution"
          message={t(`complaints.photos.trouble.${trouble}`)}>
          {trouble.endsWith('Denied') && (
            <ActionButton
              kind="link"
              icon="settings"
              label={t('complaints.photos.openSettings')}
              onPress={() => openAppSettings().catch(reportCrash)}
            />
          )}
        </Banner>
      )}
      <Question
        label={t('complaints.photos.title', { most: PHOTO_LIMITS.count })}
        hint={leakHint}>
        <PhotoRow>
          {draft.photos.map((name, index) => (
            <PhonePhotoTile
              key={name}
              name={name}
              number={index + 1}
              onView={onView}
              onRemove={() => photos.remove(name)}
            />
          ))}
          {photos.room > 0 && (
            <PhotoTile
              uri={null}
              label={t('complaints.photos.add')}
              onPress={photos.askForSource}>
              {photos.adding ? (
                <Spinner />
              ) : (
                <Icon name="camera" size={24} ink="accent" />
              )}
              <Label size="note" weight="semibold" ink="accent">
                {t('complaints.photos.addShort')}
              </Label>
            </PhotoTile>
          )}
        </PhotoRow>
      </Question>
    </>
  );
};

export default PhotoField;
