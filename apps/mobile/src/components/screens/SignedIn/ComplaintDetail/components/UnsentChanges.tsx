import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Banner } from 'src/components/common';
import { useDrafts } from 'src/hooks';
import { settleDraft } from 'src/stores/complaintDrafts';
import type { ComplaintSubject } from 'src/types/complaints';
import { revises } from 'src/utils/sentDraft';
import { useLatePhotos } from '../../NewComplaint/latePhotos';

interface UnsentChangesProps {
  complaint: Complaint;
  onFinish(subject: ComplaintSubject): void;
}

/** Draws nothing unless the complaint's draft holds more than has arrived. */
const UnsentChanges = ({ complaint, onFinish }: UnsentChangesProps) => {
  const { t } = useTranslation();
  const draft = useDrafts().find(held => revises(held, complaint));
  const uploading = useLatePhotos(late => late[complaint.id]);
  useEffect(() => settleDraft(complaint), [complaint]);
  if (!draft) return null;
  if (uploading)
    return (
      <Banner
        tone="notice"
        icon="image"
        message={t('complaints.detail.photosFollow')}
      />
    );
  return (
    <Banner tone="caution" message={t('complaints.detail.unsent')}>
      <ActionButton
        kind="link"
        label={t('complaints.detail.finish')}
        onPress={() => onFinish(draft.openedWith)}
      />
    </Banner>
  );
};

export default UnsentChanges;
