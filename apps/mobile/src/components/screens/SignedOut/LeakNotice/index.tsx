import { useTranslation } from 'react-i18next';
import { useAccountId } from 'src/hooks';
import { draftAbout, saveDraft } from 'src/stores/complaintDrafts';
import type { ScreenProps } from 'src/types/routes';
import LeakAdvice from './components/LeakAdvice';

const LEAK = { category: 'Leak' } as const;

const LeakNotice = ({ navigation }: ScreenProps<'LeakNotice'>) => {
  const { t } = useTranslation();
  const complain = {
    label: t('complaints.leak.complain'),
    onPress() {
      // A draft that began here and was turned to another category would send the leak down the slow queue.
      const earlier = draftAbout(LEAK);
      if (earlier) saveDraft({ ...earlier, ...LEAK });
      navigation.replace('NewComplaint', { ...LEAK, leakAdviceSeen: true });
    },
  };
  return <LeakAdvice afterwards={useAccountId() ? complain : undefined} />;
};

export default LeakNotice;
