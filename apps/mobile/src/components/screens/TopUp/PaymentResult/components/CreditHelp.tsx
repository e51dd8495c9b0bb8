import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Lines, LinkLine } from 'src/components/common';
import { useHelpline } from 'src/hooks/useSupplier';
import { showToast } from 'src/utils/toast';

/** For credit that is stuck. Complaints need an account, so a guest gets the helpline. */
const CreditHelp = ({ onComplain }: { onComplain?(): void }) => {
  const { t } = useTranslation();
  const helpline = useHelpline();
  const call = () =>
    Linking.openURL(`tel:${helpline.replace(/[^\d+]/g, '')}`).catch(() =>
      showToast(t('quickPay.result.callFailed', { helpline }), 'notice'),
    );
  return (
    <Lines>
      {onComplain ? (
        <LinkLine
          icon="message"
          label={t('quickPay.result.complain')}
          detail={t('quickPay.result.complainDetail')}
          onPress={onComplain}
        />
      ) : (
        <LinkLine
          icon="call"
          label={t('quickPay.result.call', { helpline })}
          detail={t('quickPay.result.callDetail')}
          onPress={call}
        />
      )}
    </Lines>
  );
};

export default CreditHelp;
