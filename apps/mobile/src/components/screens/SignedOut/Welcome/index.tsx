import { useTranslation } from 'react-i18next';
import { ActionButton, FormHeading, ScreenFrame } from 'src/components/common';
import type { ScreenProps } from 'src/types/routes';

const Welcome = ({ navigation }: ScreenProps<'Welcome'>) => {
  const { t } = useTranslation();
  return (
    <ScreenFrame leading={null} title={t('common.appName')}>
      <FormHeading
        title={t('quickPay.welcome.headline')}
        message={t('quickPay.welcome.lead')}
      />
      <ActionButton
        label={t('quickPay.welcome.quickPay')}
        onPress={() => navigation.navigate('QuickPayLookup')}
      />
      <ActionButton
        kind="outline"
        label={t('quickPay.welcome.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <ActionButton
        kind="link"
        icon="warning"
        label={t('quickPay.welcome.leak')}
        onPress={() => navigation.navigate('LeakNotice')}
      />
    </ScreenFrame>
  );
};

export default Welcome;
