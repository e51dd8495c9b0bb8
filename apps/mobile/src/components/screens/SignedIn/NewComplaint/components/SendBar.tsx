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
  /** A photo that is still being copied would be left behind. */
  addingPhoto: boolean;
}

function actionOf({ corrects, refusal }: ComplaintDraft) {
  if (corrects) return 'sendCorrection';
  return refusal === 'ComplaintNotOpen' ? 'sendAsNew' : 'send';
}

const SendBar = ({ form, addingPhoto }: SendBarProps) => {
  const { t } = useTranslation();
  const online = useOnline();
  const { draft, tried, complete } = form;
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
        disabled={!online || !!draft.earlierSend || addingPhoto}
        onPress={form.send}
      />
    </>
  );
};

export default SendBar;
