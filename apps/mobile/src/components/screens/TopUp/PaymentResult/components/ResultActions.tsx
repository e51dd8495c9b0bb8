import { useTranslation } from 'react-i18next';
import { ActionButton, type ButtonAction } from 'src/components/common';
import type { PaymentProgress } from 'src/topUp/progress';

interface ResultActionsProps {
  progress: PaymentProgress;
  /** Opens an earlier payment that went through after all. */
  earlier?: ButtonAction;
  onTryAgain(): void;
  onSync(): void;
  onDone(): void;
}

/** At most two buttons, with the next step as the main one. */
const ResultActions = ({
  progress: { phase, credit },
  earlier,
  onTryAgain,
  onSync,
  onDone,
}: ResultActionsProps) => {
  const { t } = useTranslation();
  const done = { label: t('common.done'), onPress: onDone };
  const sync: ButtonAction = {
    label: t('quickPay.result.sync'),
    icon: 'bluetooth',
    onPress: onSync,
  };
  const again: ButtonAction = {
    label: t('common.tryAgain'),
    icon: 'refresh',
    onPress: onTryAgain,
  };

  function actions() {
    switch (phase) {
      case 'failed':
      case 'cancelled':
        return [earlier ?? again];
      case 'waiting':
        return credit.supplierReason ? [done, sync] : [sync, done];
      case 'sending':
        return [done, sync];
      default:
        return [done];
    }
  }

  return actions().map((action, index) => (
    <ActionButton
      key={action.label}
      kind={index === 0 ? undefined : 'link'}
      {...action}
    />
  ));
};

export default ResultActions;
