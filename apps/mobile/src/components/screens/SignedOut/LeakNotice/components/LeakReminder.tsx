import { useTranslation } from 'react-i18next';
import { ActionButton, Banner } from 'src/components/common';
import { useHelpline } from 'src/hooks';
import { openContact } from 'src/utils/contact';

/** Stays on every screen about a leak. */
const LeakReminder = ({ answered }: { answered?: boolean }) => {
  const { t } = useTranslation();
  const number = useHelpline();
  return (
    <Banner
      icon="warning"
      title={t(`complaints.leak.${answered ? 'still' : 'act'}`)}
      message={t('complaints.leak.notInstead')}>
      <ActionButton
        kind="link"
        icon="call"
        label={number}
        spoken={t('complaints.leak.callSpoken', { number })}
        onPress={() => openContact(number)}
      />
    </Banner>
  );
};

export default LeakReminder;
