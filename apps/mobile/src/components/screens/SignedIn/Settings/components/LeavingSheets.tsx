import { useTranslation } from 'react-i18next';
import { deleteOwnAccount, leaveAccount } from 'src/account/leaving';
import { heldMeters } from 'src/account/linkedMeters';
import { hasWaitingCredit } from 'src/account/meterCredit';
import { Banner, ConfirmSheet } from 'src/components/common';
import { useAction } from 'src/hooks';
import { failureLine } from 'src/wording/failureWords';
import UnsentWarning from '../../Complaints/components/UnsentWarning';

interface LeavingSheetsProps {
  signingOut: boolean;
  deleting: boolean;
  onClose(): void;
}

const LeavingSheets = ({
  signingOut,
  deleting,
  onClose,
}: LeavingSheetsProps) => {
  const { t } = useTranslation();
  const deletion = useAction(deleteOwnAccount);
  const warning = heldMeters().some(hasWaitingCredit) && (
    <Banner tone="caution" message={t('accounts.settings.creditWaiting')} />
  );

  return (
    <>
      <ConfirmSheet
        open={signingOut}
        title={t('accounts.settings.signOutQuestion')}
        message={t('accounts.settings.signOutMeaning')}
        confirm={{
          label: t('accounts.settings.signOut'),
          onPress: leaveAccount,
        }}
        onClose={onClose}>
        {warning}
        <UnsentWarning />
      </ConfirmSheet>
      <ConfirmSheet
        danger
        open={deleting}
        title={t('accounts.settings.deleteQuestion')}
        message={t('accounts.settings.deleteMeaning')}
        confirm={{
          label: t('accounts.settings.deleteConfirm'),
          onPress: deletion.run,
          busy: deletion.busy,
        }}
        problem={deletion.failure && failureLine(deletion.failure)}
        onClose={() => {
          deletion.clearFailure();
          onClose();
        }}>
        {warning}
        <UnsentWarning />
      </ConfirmSheet>
    </>
  );
};

export default LeavingSheets;
