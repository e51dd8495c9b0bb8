import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Banner,
  EntryField,
  OfflineBanner,
  Sheet,
} from 'src/components/common';
import { useOnline } from 'src/hooks';
import { useCommenting } from '../useComplaintActions';

interface CommentSheetProps {
  complaint: Complaint;
  open: boolean;
  onClose(): void;
}

/** Closing it loses nothing: the words wait on the phone. */
const CommentSheet = ({ complaint, open, onClose }: CommentSheetProps) => {
  const { t } = useTranslation();
  const online = useOnline();
  const comment = useCommenting(complaint, onClose);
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
      {online && comment.problem && <Banner message={comment.problem} />}
      <OfflineBanner />
      <ActionButton
        icon="send"
        label={t('complaints.comment.send')}
        disabled={!online}
        busy={comment.busy}
        onPress={comment.run}
      />
    </Sheet>
  );
};

export default CommentSheet;
