import { useTranslation } from 'react-i18next';
import { usePaymentProgress } from 'src/hooks';
import type { AnsweredReceipt } from 'src/stores/receipt';
import { PHASE_LOOKS } from 'src/topUp/progress';
import { amountLabel } from 'src/utils/format';
import { dateTimeLabel } from 'src/wording/dates';
import Lines from '../Lines';
import LinkLine from '../LinkLine';

interface KeptReceiptsProps {
  receipts: AnsweredReceipt[];
  onOpen(requestId: string): void;
}

const KeptReceipt = ({
  receipt,
  onOpen,
}: {
  receipt: AnsweredReceipt;
  onOpen(): void;
}) => {
  const { t } = useTranslation();
  const { payment, meter } = receipt;
  const { phase } = usePaymentProgress(receipt);
  const amount = amountLabel(payment.amount, payment.currency);
  const which = t('quickPay.result.dateAndReference', {
    date: dateTimeLabel(payment.paidAt ?? payment.createdAt),
    reference: payment.reference,
  });
  return (
    <LinkLine
      {...PHASE_LOOKS[phase]}
      label={t('quickPay.amountFor', { amount, name: meter.name })}
      detail={`${t(`quickPay.result.${phase}.title`)}\n${which}`}
      onPress={onOpen}
    />
  );
};

const KeptReceipts = ({ receipts, onOpen }: KeptReceiptsProps) =>
  receipts.length > 0 && (
    <Lines>
      {receipts.map(receipt => {
        const { requestId } = receipt.request;
        return (
          <KeptReceipt
            key={requestId}
            receipt={receipt}
            onOpen={() => onOpen(requestId)}
          />
        );
      })}
    </Lines>
  );

export default KeptReceipts;
