import { useTranslation } from 'react-i18next';
import { heldComplaint } from 'src/complaints/held';
import { Banner, HelplineButton } from 'src/components/common';
import LeakReminder from 'src/components/screens/SignedOut/LeakNotice/components/LeakReminder';
import type { ComplaintDraft } from 'src/types/complaints';
import { refusalReason, refusalTitle } from 'src/wording/complaintWords';

/** What the customer should know before writing. */
const DraftNotices = ({ draft }: { draft: ComplaintDraft }) => {
  const { t } = useTranslation();
  const { category, refusal, corrects, followUpOf } = draft;
  const earlier = followUpOf && !corrects ? heldComplaint(followUpOf) : null;
  return (
    <>
      {category === 'Leak' && <LeakReminder />}
      {refusal !== undefined && (
        <Banner
          tone="caution"
          title={refusalTitle(refusal)}
          message={refusalReason(refusal)}>
          {category !== 'Leak' && <HelplineButton kind="link" />}
        </Banner>
      )}
      {corrects && (
        <Banner
          tone="notice"
          icon="edit"
          message={t('complaints.form.correcting')}
        />
      )}
      {earlier && (
        <Banner
          tone="notice"
          icon="reopen"
          message={t('complaints.form.follows', {
            reference: earlier.reference,
          })}
        />
      )}
    </>
  );
};

export default DraftNotices;
