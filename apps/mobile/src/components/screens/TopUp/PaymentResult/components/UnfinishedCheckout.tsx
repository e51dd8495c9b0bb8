import { useTranslation } from 'react-i18next';
import { Lines, LinkLine } from 'src/components/common';

interface UnfinishedCheckoutProps {
  onReopen(): void;
  onBrowser(): void;
  onCancel(): void;
}

/** Quieter than a button, so that someone who has paid is not drawn to pay again. */
const UnfinishedCheckout = ({
  onReopen,
  onBrowser,
  onCancel,
}: UnfinishedCheckoutProps) => {
  const { t } = useTranslation();
  return (
    <Lines>
      <LinkLine
        icon="card"
        label={t('quickPay.result.reopen')}
        detail={t('quickPay.result.reopenDetail')}
        onPress={onReopen}
      />
      <LinkLine
        icon="share"
        label={t('quickPay.checkout.browser')}
        detail={t('quickPay.checkout.browserDetail')}
        onPress={onBrowser}
      />
      <LinkLine
        icon="close"
        label={t('quickPay.result.cancel')}
        onPress={onCancel}
      />
    </Lines>
  );
};

export default UnfinishedCheckout;
