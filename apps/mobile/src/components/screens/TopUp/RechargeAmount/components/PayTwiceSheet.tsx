import { useTranslation } from 'react-i18next';
import { ActionButton, Label, Sheet } from 'src/components/common';
import type { EarlierMoney } from 'src/topUp/payingTwice';

interface PayTwiceSheetProps {
  open: boolean;
  earlier: EarlierMoney;
  amount: string;
  onFollow(): void;
  onPayAnyway(): void;
  onClose(): void;
}

/** Stands between the customer and paying for gas that they have already bought. */
const PayTwiceSheet = ({
  open,
  earlier,
  amount,
  onFollow,
  onPayAnyway,
  onClose,
}: PayTwiceSheetProps) => {
  const { t } = useTranslation();
  return (
    <Sheet open={open} title={earlier.title} onClose={onClose}>
      <Label ink="soft">{earlier.message}</Label>
      <ActionButton label={earlier.action} onPress={onFollow} />
      <ActionButton
        kind="outline"
        label={t('quickPay.amount.twice.payAgain', { amount })}
        onPress={onPayAnyway}
      />
    </Sheet>
  );
};

export default PayTwiceSheet;
