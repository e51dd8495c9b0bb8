import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { useTranslation } from 'react-i18next';
import { ActionButton } from 'src/components/common';
import { settingsLinkFor } from 'src/device/bluetoothSettings';
import type { SyncFailure } from 'src/device/syncFailure';
import { useClock } from 'src/hooks';
import { flashMessage } from 'src/utils/toast';

interface ProblemActionsProps {
  failure: SyncFailure | null;
  onRetry(): void;
}

/** The buttons under a sync that did not finish. */
const ProblemActions = ({ failure, onRetry }: ProblemActionsProps) => {
  const { t } = useTranslation();
  useClock(SECOND_MS);
  const seconds = Math.ceil(((failure?.retryAt ?? 0) - Date.now()) / SECOND_MS);
  const openSettings = failure && settingsLinkFor(failure.problem);

  return (
    <>
      {openSettings && (
        <ActionButton
          icon="settings"
          label={t('bluetooth.openSettings')}
          onPress={() =>
            openSettings().catch(() =>
              flashMessage(t('bluetooth.settingsFailed'), 'notice'),
            )
          }
        />
      )}
      <ActionButton
        kind={openSettings ? 'link' : 'main'}
        label={
          seconds > 0
            ? t('bluetooth.retryIn', { seconds })
            : t('common.tryAgain')
        }
        disabled={seconds > 0}
        onPress={onRetry}
      />
    </>
  );
};

export default ProblemActions;
