import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Banner,
  Label,
  OfflineBanner,
} from 'src/components/common';
import { useOnline } from 'src/hooks';
import type { ComplaintDraft } from 'src/types/complaints';
import type { ComplaintForm } from '../useComplaintForm';

interface SendBarProps {
  form: ComplaintForm;
  /** A photo that is still being fetched would be left behind. */
  addingPhoto: boolean;
}

function actionOf({ corrects, refusedFor }: ComplaintDraft) {
  if (corrects) return 'sendCorrection';
  return refusedFor ? 'sendAsNew' : 'send';
}

const SendBar = ({ form, addingPhoto }: SendBarProps) => {
  const { t } = useTranslation();
  const online = useOnline();
  const { draft, tried, complete } = form;
  const changesNothing = !!draft.corrects && !!draft.untouched;
  return (
    <>
      {tried && !complete && (
        <Label size="note" ink="problem" centred>
          {t('complaints.form.incomplete')}
        </Label>
      )}
      {draft.earlierSend && online && (
        <Banner tone="notice" message={t('complaints.form.checking')} />
      )}
      <OfflineBanner />
      <ActionButton
        icon="send"
        label={t(`complaints.form.${actionOf(draft)}`)}
        disabled={
          !online || !!draft.earlierSend || addingPhoto || changesNothing
        }
        onPress={form.send}
      />
    </>
  );
};

export default SendBar;
