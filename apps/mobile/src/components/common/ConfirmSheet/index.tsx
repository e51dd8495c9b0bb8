import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton, { type ButtonAction } from '../ActionButton';
import Banner from '../Banner';
import Down from '../Down';
import Label from '../Label';
import Sheet from '../Sheet';

interface ConfirmSheetProps {
  open: boolean;
  title: string;
  message: string;
  confirm: ButtonAction;
  danger?: boolean;
  /** Why the last try failed. */
  problem?: string | null;
  cancelLabel?: string;
  onClose(): void;
  /** Sits between the message and the buttons. */
  children?: ReactNode;
}

const ConfirmSheet = ({
  message,
  confirm,
  danger,
  problem,
  cancelLabel,
  children,
  ...sheet
}: ConfirmSheetProps) => {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <Label ink="soft">{message}</Label>
      {children}
      {problem ? <Banner message={problem} /> : null}
      <Down>
        <ActionButton {...confirm} kind={danger ? 'danger' : 'main'} />
        <ActionButton
          kind="link"
          label={cancelLabel ?? t('common.cancel')}
          onPress={sheet.onClose}
        />
      </Down>
    </Sheet>
  );
};

export default ConfirmSheet;
