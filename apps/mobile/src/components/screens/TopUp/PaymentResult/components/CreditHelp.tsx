import { useTranslation } from 'react-i18next';
import { Lines, LinkLine } from 'src/components/common';
import { useHelpline } from 'src/hooks';
import { openContact } from 'src/utils/contact';

/** For money that is stuck. Complaints need an account, so a guest gets the helpline. */
const CreditHelp = ({ onComplain }: { onComplain?(): void }) => {
  const { t } = useTranslation();
  const helpline = useHelpline();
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
          onPress={() => openContact(helpline)}
        />
      )}
    </Lines>
  );
};

export default CreditHelp;
