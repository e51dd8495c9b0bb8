import { useTranslation } from 'react-i18next';
import { Down, NoticePanel } from 'src/components/common';
import { gaps } from 'src/theme';
import LeakReminder from '../../LeakNotice/components/LeakReminder';

/** Someone whose session ended as they tapped Send must not think that we have it. */
const UnsentReminder = ({ isLeak }: { isLeak: boolean }) => {
  const { t } = useTranslation();
  return (
    <Down gap={gaps.gutter}>
      {isLeak && <LeakReminder answered />}
      <NoticePanel
        icon="clock"
        tone="caution"
        title={t('complaints.signOut.leftTitle')}
        message={t('complaints.signOut.left')}
      />
    </Down>
  );
};

export default UnsentReminder;
