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
} from 'src/components/common';
import { openAppSettings } from 'src/device/appSettings';
import { reportCrash } from 'src/device/crashReports';
import { useOnline } from 'src/hooks';
import { photoProblem } from '../newComplaintModel';
import { startUpload, useUploads } from '../photoUploads';
import type { ComplaintForm } from '../useComplaintForm';
import type { DraftPhotos } from '../useDraftPhotos';
import DraftPhotoTile from './DraftPhotoTile';
import Question from './Question';

interface PhotoFieldProps {
  form: ComplaintForm;
  photos: DraftPhotos;
  onView(photo: ShownPhoto): void;
}

const PhotoField = ({ form, photos, onView }: PhotoFieldProps) => {
  const { t } = useTranslation();
  const uploads = useUploads();
  const online = useOnline();
  const { draft, subject, sending } = form;
  const { trouble } = photos;
  const problems = draft.photos.flatMap(({ name }, index) => {
    const upload = uploads[name];
    return upload?.state === 'failed'
      ? photoProblem(upload.failure, index + 1)
      : [];
  });
  const leakHint =
    draft.category === 'Leak' ? t('complaints.photos.leakHint') : undefined;
  const waiting = !online && draft.photos.some(({ id }) => id === null);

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
        problem={problems.join('\n')}
        hint={waiting ? t('complaints.photos.waiting') : leakHint}>
        <PhotoRow>
          {draft.photos.map(({ name }, index) => (
            <DraftPhotoTile
              key={name}
              name={name}
              number={index + 1}
              upload={uploads[name]}
              onView={onView}
              onRetry={() => startUpload(subject, name)}
              onRemove={sending.busy ? undefined : () => photos.remove(name)}
            />
          ))}
          {draft.photos.length < PHOTO_LIMITS.count && !sending.busy && (
            <PhotoTile
              uri={null}
              label={t('complaints.photos.add')}
              onPress={photos.askForSource}>
              <Icon name="camera" size={24} ink="accent" />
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
