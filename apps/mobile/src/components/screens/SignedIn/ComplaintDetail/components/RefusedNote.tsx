import { useTranslation } from 'react-i18next';
import { saveNote } from 'src/complaints/drafts';
import { ActionButton, Banner } from 'src/components/common';
import { useUnsent } from 'src/hooks';
import { refusalReason, refusalTitle } from 'src/wording/complaintWords';

/** A comment or reopening that the server turned back, with its words. Draws nothing if there is none. */
const RefusedNote = ({ complaintId }: { complaintId: string }) => {
  const { t } = useTranslation();
  const note = useUnsent().notes[complaintId];
  if (!note?.refused) return null;
  const reason = refusalReason(note.refused.code);
  return (
    <Banner
      tone="caution"
      title={refusalTitle(note.refused.code)}
      message={
        note.text
          ? t('complaints.outbox.kept', { reason, words: note.text })
          : reason
      }>
      <ActionButton
        kind="link"
        label={t(`complaints.outbox.${note.text ? 'discardWords' : 'dismiss'}`)}
        onPress={() => saveNote(complaintId, '')}
      />
    </Banner>
  );
};

export default RefusedNote;
