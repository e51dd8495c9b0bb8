import { useTranslation } from 'react-i18next';
import { useAccountId } from 'src/hooks';
import type { ScreenProps } from 'src/types/routes';
import LeakAdvice from './components/LeakAdvice';

const LeakNotice = ({ navigation }: ScreenProps<'LeakNotice'>) => {
  const { t } = useTranslation();
  const complain = {
    label: t('complaints.leak.complain'),
    onPress: () =>
      navigation.replace('NewComplaint', {
        category: 'Leak',
        leakAdviceSeen: true,
      }),
  };
  return <LeakAdvice afterwards={useAccountId() ? complain : undefined} />;
};

export default LeakNotice;
