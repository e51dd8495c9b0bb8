import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { useTranslation } from 'react-i18next';
import { accountApi } from 'src/account/api';
import { dropMeter } from 'src/account/linkedMeters';
import { ConfirmSheet } from 'src/components/common';
import { useAction } from 'src/hooks';
import { asFailure, unlinkMeter } from 'src/networking';
import { meterName } from 'src/utils/meters';
import { flashMessage } from 'src/utils/toast';
import { failureLine } from 'src/wording/failureWords';

interface RemoveSheetProps {
  meter: Meter;
  open: boolean;
  onClose(): void;
  onRemoved(): void;
}

const RemoveSheet = ({ meter, open, onClose, onRemoved }: RemoveSheetProps) => {
  const { t } = useTranslation();
  const removing = useAction(async () => {
    await unlinkMeter(accountApi, meter.id).catch((error: unknown) => {
      // An earlier try, whose reply was lost, has already done it.
      if (asFailure(error).code !== 'MeterNotFound') throw error;
    });
    onRemoved();
    dropMeter(meter.id);
    flashMessage(t('accounts.detail.removed'));
  });

  return (
    <ConfirmSheet
      danger
      open={open}
      title={t('accounts.detail.removeQuestion', { name: meterName(meter) })}
      message={t(
        meter.closed ? 'moves.removeMeaning' : 'accounts.detail.removeMeaning',
      )}
      confirm={{
        label: t('accounts.detail.removeConfirm'),
        onPress: removing.run,
        busy: removing.busy,
      }}
      problem={removing.failure && failureLine(removing.failure)}
      onClose={() => {
        removing.clearFailure();
        onClose();
      }}
    />
  );
};

export default RemoveSheet;
