import { useTranslation } from 'react-i18next';
import { Banner } from 'src/components/common';
import { leftUnsent } from 'src/stores/complaintDrafts';
import LeakReminder from '../../LeakNotice/components/LeakReminder';

/** Someone whose session ended as they tapped Send must not think that we have it. */
const UnsentReminder = () => {
  const { t } = useTranslation();
  const left = leftUnsent.read();
  if (!left) return null;
  return (
    <>
      {left.isLeak && <LeakReminder answered />}
      <Banner
        announced
        tone="caution"
        icon="clock"
        title={t('complaints.signOut.leftTitle')}
        message={t('complaints.signOut.left')}
      />
    </>
  );
};

export default UnsentReminder;
