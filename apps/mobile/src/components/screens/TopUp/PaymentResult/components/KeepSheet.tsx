import { useTranslation } from 'react-i18next';
import { ActionButton, Down, Label, Sheet } from 'src/components/common';

interface KeepSheetProps {
  open: boolean;
  reason: string | null;
  onKeep(): void;
  onShare(): void;
  onErase(): void;
  onClose(): void;
}

/** Stands between a guest and erasing their only record of money that is not yet gas. */
const KeepSheet = ({
  open,
  reason,
  onKeep,
  onShare,
  onErase,
  onClose,
}: KeepSheetProps) => {
  const { t } = useTranslation();
  return (
    <Sheet
      open={open}
      title={t('quickPay.result.keep.title')}
      onClose={onClose}>
      <Label ink="soft">{reason}</Label>
      <Down>
        <ActionButton label={t('quickPay.result.keep.keep')} onPress={onKeep} />
        <ActionButton
          kind="outline"
          icon="share"
          label={t('quickPay.result.share')}
          onPress={onShare}
        />
        <ActionButton
          kind="danger"
          icon="trash"
          label={t('quickPay.result.keep.erase')}
          onPress={onErase}
        />
      </Down>
    </Sheet>
  );
};

export default KeepSheet;
