import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Banner,
  Label,
  OfflineBanner,
} from 'src/components/common';
import { useOnline } from 'src/hooks';
import { sendingProblem } from '../newComplaintModel';
import { PHOTO_NOT_UPLOADED } from '../sendDraft';
import type { ComplaintForm } from '../useComplaintForm';
import type { DraftPhotos } from '../useDraftPhotos';

interface SendBarProps {
  form: ComplaintForm;
  photos: DraftPhotos;
}

const SendBar = ({ form, photos }: SendBarProps) => {
  const { t } = useTranslation();
  const online = useOnline();
  const { sending, draft, tried, complete } = form;
  const notUploaded = draft.photos.filter(({ id }) => id === null);
  const aboutPhotos = sending.failure?.code === PHOTO_NOT_UPLOADED;
  const failure =
    aboutPhotos && notUploaded.length === 0 ? null : sending.failure;

  function sendWithoutThem() {
    notUploaded.forEach(({ name }) => photos.remove(name));
    return sending.run();
  }

  return (
    <>
      {tried && !complete && (
        <Label size="note" ink="problem" centred>
          {t('complaints.form.incomplete')}
        </Label>
      )}
      {failure && online && (
        <Banner message={sendingProblem(failure)}>
          {aboutPhotos && (
            <ActionButton
              kind="link"
              label={t('complaints.form.sendWithout', {
                count: notUploaded.length,
              })}
              onPress={sendWithoutThem}
            />
          )}
        </Banner>
      )}
      <OfflineBanner />
      <ActionButton
        icon="send"
        label={t('complaints.form.send')}
        disabled={!online}
        busy={sending.busy}
        onPress={sending.run}
      />
    </>
  );
};

export default SendBar;
