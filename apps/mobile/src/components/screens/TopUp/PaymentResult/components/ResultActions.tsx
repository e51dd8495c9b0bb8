import { useTranslation } from 'react-i18next';
import { ActionButton } from 'src/components/common';
import type { Phase } from 'src/topUp/progress';

interface ResultActionsProps {
  phase: Phase;
  onTryAgain(): void;
  onSync(): void;
  onDone(): void;
}

/** At most two buttons, with the next step as the main one. */
const ResultActions = ({
  phase,
  onTryAgain,
  onSync,
  onDone,
}: ResultActionsProps) => {
  const { t } = useTranslation();
  const done = { label: t('common.done'), onPress: onDone };
  const sync = {
    label: t('quickPay.result.sync'),
    icon: 'bluetooth',
    onPress: onSync,
  } as const;

  if (phase === 'failed' || phase === 'cancelled') {
    return (
      <ActionButton
        label={t('common.tryAgain')}
        icon="refresh"
        onPress={onTryAgain}
      />
    );
  }
  if (phase === 'waiting') return <ActionButton {...sync} />;
  if (phase === 'sending') {
    return (
      <>
        <ActionButton {...done} />
        <ActionButton {...sync} kind="link" />
      </>
    );
  }
  return <ActionButton {...done} />;
};

export default ResultActions;
