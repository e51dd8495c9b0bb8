import { useTranslation } from 'react-i18next';
import { LinkLine } from 'src/components/common';
import { usePaymentProgress } from 'src/hooks';
import type { AnsweredReceipt } from 'src/stores/receipt';
import { PHASE_LOOKS } from 'src/topUp/progress';
import { amountLabel } from 'src/utils/format';

interface KeptReceiptProps {
  receipt: AnsweredReceipt;
  onOpen(): void;
}

const KeptReceipt = ({ receipt, onOpen }: KeptReceiptProps) => {
  const { t } = useTranslation();
  const { payment, meter } = receipt;
  const { phase } = usePaymentProgress(receipt);
  const amount = amountLabel(payment.amount, payment.currency);
  return (
    <LinkLine
      {...PHASE_LOOKS[phase]}
      label={t('quickPay.amountFor', { amount, name: meter.name })}
      detail={t(`quickPay.result.${phase}.title`)}
      onPress={onOpen}
    />
  );
};

export default KeptReceipt;
