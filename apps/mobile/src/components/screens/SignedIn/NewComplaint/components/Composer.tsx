import { DESCRIPTION_LIMITS } from '@smart-gas-meter/domain/complaintInput';
import type { ComplaintCategory } from '@smart-gas-meter/domain/wire/complaints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { discardDraft } from 'src/complaints/drafts';
import {
  ConfirmSheet,
  EntryField,
  HelplineButton,
  NoticePanel,
  PhotoSheet,
  ResourceView,
  RoundButton,
  ScreenFrame,
  type ShownPhoto,
} from 'src/components/common';
import LeakAdvice from 'src/components/screens/SignedOut/LeakNotice/components/LeakAdvice';
import LeakReminder from 'src/components/screens/SignedOut/LeakNotice/components/LeakReminder';
import { useBackPress, useMeters } from 'src/hooks';
import type { ComplaintDraft } from 'src/types/complaints';
import type { ScreenProps } from 'src/types/routes';
import { measuredField } from 'src/wording/complaintWords';
import { formTitle } from '../newComplaintModel';
import { useComplaintForm } from '../useComplaintForm';
import { useDraftPhotos } from '../useDraftPhotos';
import DraftNotices from './DraftNotices';
import PhotoField from './PhotoField';
import PhotoSourceSheets from './PhotoSourceSheets';
import SendBar from './SendBar';
import SubjectFields from './SubjectFields';

interface ComposerProps extends Pick<
  ScreenProps<'NewComplaint'>,
  'navigation'
> {
  draft: ComplaintDraft;
  isSaved: boolean;
  leakAdviceSeen: boolean;
}

const Composer = ({
  draft,
  isSaved,
  leakAdviceSeen,
  navigation,
}: ComposerProps) => {
  const { t } = useTranslation();
  const linked = useMeters();
  const meters =
    linked.data?.filter(
      ({ id, closed }) => !closed || (draft.corrects && id === draft.meterId),
    ) ?? null;
  const form = useComplaintForm(draft, meters);
  const photos = useDraftPhotos(form);
  const isLeak = draft.category === 'Leak';
  const [advice, setAdvice] = useState<'unread' | 'asked' | 'read'>(
    leakAdviceSeen ? 'read' : 'unread',
  );
  // Words already written stay in reach, whatever has become of their meter.
  const [hasWords] = useState(
    isSaved || !!(draft.followUpOf ?? draft.corrects),
  );
  const [discarding, setDiscarding] = useState(false);
  const [photo, setPhoto] = useState<ShownPhoto | null>(null);
  const title = formTitle(draft);

  // Leak is chosen only on carrying on from its advice, so Back undoes a mis-tap.
  const backFromAdvice = () => setAdvice('unread');
  useBackPress(backFromAdvice, advice === 'asked');
  const chooseCategory = (category: ComplaintCategory) =>
    category === 'Leak' && advice !== 'read'
      ? setAdvice('asked')
      : form.edit({ category });
  function carryOn() {
    setAdvice('read');
    if (!isLeak) form.edit({ category: 'Leak' });
  }

  if (advice === 'asked' || (isLeak && advice === 'unread')) {
    return (
      <LeakAdvice
        onBack={isLeak ? undefined : backFromAdvice}
        afterwards={{ label: t('complaints.leak.carryOn'), onPress: carryOn }}
      />
    );
  }

  const isAboutClosed = linked.data?.some(
    ({ id, closed }) => closed && (id === draft.meterId || !meters?.length),
  );
  if ((!meters?.length || isAboutClosed) && !hasWords && !isSaved) {
    return (
      <ScreenFrame title={title}>
        {isLeak && <LeakReminder />}
        <ResourceView resource={linked}>
          {() =>
            isAboutClosed ? (
              <NoticePanel
                icon="lock"
                {...t('moves.complaint', { returnObjects: true })}>
                <HelplineButton />
              </NoticePanel>
            ) : (
              <NoticePanel
                icon="meter"
                title={t('complaints.form.noMeterTitle')}
                message={t('complaints.form.noMeterMessage')}
                action={{
                  label: t('complaints.form.addMeter'),
                  onPress: () => navigation.navigate('AddMeter'),
                }}
              />
            )
          }
        </ResourceView>
      </ScreenFrame>
    );
  }

  return (
    <>
      <ScreenFrame
        title={title}
        subtitle={isSaved ? t('complaints.form.saved') : undefined}
        trailing={
          isSaved && (
            <RoundButton
              icon="trash"
              label={t('complaints.form.discard')}
              onPress={() => setDiscarding(true)}
            />
          )
        }
        footer={<SendBar form={form} addingPhoto={photos.adding} />}>
        <DraftNotices draft={draft} />
        <SubjectFields
          form={form}
          meters={meters}
          onCategory={chooseCategory}
          navigation={navigation}
        />
        <EntryField
          {...measuredField(draft.description, DESCRIPTION_LIMITS, form.tried)}
          label={t('complaints.form.description')}
          placeholder={t('complaints.form.descriptionExample')}
          hint={t('complaints.form.descriptionHint', {
            least: DESCRIPTION_LIMITS.least,
          })}
          onChangeText={description => form.edit({ description })}
        />
        <PhotoField draft={draft} photos={photos} onView={setPhoto} />
      </ScreenFrame>
      <PhotoSourceSheets photos={photos} leak={isLeak} />
      <PhotoSheet photo={photo} onClose={() => setPhoto(null)} />
      <ConfirmSheet
        danger
        open={discarding}
        title={t('complaints.form.discardTitle')}
        message={t('complaints.form.discardMessage')}
        confirm={{
          label: t('complaints.form.discardConfirm'),
          onPress: () => discardDraft(draft.id),
        }}
        cancelLabel={t('complaints.form.keep')}
        onClose={() => setDiscarding(false)}
      />
    </>
  );
};

export default Composer;
