import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  EntryField,
  OfflineBanner,
  Sheet,
} from 'src/components/common';
import LeakReminder from 'src/components/screens/SignedOut/LeakNotice/components/LeakReminder';
import { useOnline } from 'src/hooks';
import { useNoteForm } from '../useComplaintActions';

interface CommentSheetProps {
  complaint: Complaint;
  open: boolean;
  onClose(): void;
}

/** Closing it loses nothing: the words wait on the phone. */
const CommentSheet = ({ complaint, open, onClose }: CommentSheetProps) => {
  const { t } = useTranslation();
  const online = useOnline();
  const comment = useNoteForm('Comment', complaint);
  function send() {
    comment.send();
    if (comment.isValid) onClose();
  }
  return (
    <Sheet
      open={open}
      title={t('complaints.comment.add')}
      subtitle={complaint.reference}
      onClose={onClose}>
      <EntryField
        {...comment.field}
        label={t('complaints.comment.label')}
        placeholder={t('complaints.comment.example')}
      />
      <OfflineBanner />
      <ActionButton
        icon="send"
        label={t('complaints.comment.send')}
        disabled={!online}
        onPress={send}
      />
      {complaint.category === 'Leak' && <LeakReminder />}
    </Sheet>
  );
};

export default CommentSheet;
