import { DESCRIPTION_LIMITS } from '@smart-gas-meter/domain/complaintInput';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  EntryField,
  NoticePanel,
  PhotoSheet,
  ResourceView,
  RoundButton,
  ScreenFrame,
  type ShownPhoto,
} from 'src/components/common';
import LeakAdvice from 'src/components/screens/SignedOut/LeakNotice/components/LeakAdvice';
import LeakReminder from 'src/components/screens/SignedOut/LeakNotice/components/LeakReminder';
import { useMeters } from 'src/hooks';
import { discardDraft } from 'src/stores/complaintDrafts';
import type { ScreenProps } from 'src/types/routes';
import { measuredField } from 'src/wording/complaintWords';
import PhotoField from './components/PhotoField';
import PhotoSourceSheets from './components/PhotoSourceSheets';
import SendBar from './components/SendBar';
import SubjectFields from './components/SubjectFields';
import { useComplaintForm } from './useComplaintForm';
import { useDraftPhotos } from './useDraftPhotos';

const Composer = ({ navigation, route }: ScreenProps<'NewComplaint'>) => {
  const { t } = useTranslation();
  const { leakAdviceSeen = false, ...opening } = route.params ?? {};
  const [subject] = useState(opening);
  const linked = useMeters();
  const meters = linked.data ?? [];
  const form = useComplaintForm(subject, meters, ({ id }) => {
    if (navigation.isFocused())
      navigation.replace('ComplaintDetail', { complaintId: id });
  });
  const photos = useDraftPhotos(form);
  const [advised, setAdvised] = useState(leakAdviceSeen);
  const [discarding, setDiscarding] = useState(false);
  const [photo, setPhoto] = useState<ShownPhoto | null>(null);
  const { draft, sending } = form;
  const title = t(
    draft.followUpOf
      ? 'complaints.form.followUpTitle'
      : 'complaints.form.title',
  );

  if (draft.category === 'Leak' && !advised) {
    const carryOn = () => setAdvised(true);
    return (
      <LeakAdvice
        leading={
          <RoundButton icon="back" label={t('common.back')} onPress={carryOn} />
        }
        afterwards={{ label: t('complaints.leak.carryOn'), onPress: carryOn }}
      />
    );
  }

  if (meters.length === 0 && !draft.followUpOf) {
    return (
      <ScreenFrame title={title}>
        {draft.category === 'Leak' && <LeakReminder />}
        <ResourceView resource={linked}>
          {() => (
            <NoticePanel
              icon="meter"
              title={t('complaints.form.noMeterTitle')}
              message={t('complaints.form.noMeterMessage')}
              action={{
                label: t('complaints.form.addMeter'),
                onPress: () => navigation.navigate('AddMeter'),
              }}
            />
          )}
        </ResourceView>
      </ScreenFrame>
    );
  }

  function discard() {
    discardDraft(subject);
    navigation.goBack();
  }

  return (
    <>
      <ScreenFrame
        title={title}
        subtitle={form.isSaved ? t('complaints.form.saved') : undefined}
        trailing={
          form.isSaved &&
          !sending.busy && (
            <RoundButton
              icon="trash"
              label={t('complaints.form.discard')}
              onPress={() => setDiscarding(true)}
            />
          )
        }
        footer={<SendBar form={form} photos={photos} />}>
        <SubjectFields
          form={form}
          meters={meters}
          onOpen={complaintId =>
            navigation.push('ComplaintDetail', { complaintId })
          }
        />
        <EntryField
          {...measuredField(draft.description, DESCRIPTION_LIMITS, form.tried)}
          label={t('complaints.form.description')}
          placeholder={t('complaints.form.descriptionExample')}
          hint={t('complaints.form.descriptionHint', {
            least: DESCRIPTION_LIMITS.least,
          })}
          editable={!sending.busy}
          onChangeText={description => form.edit({ description })}
        />
        <PhotoField form={form} photos={photos} onView={setPhoto} />
      </ScreenFrame>
      <PhotoSourceSheets photos={photos} leak={draft.category === 'Leak'} />
      <PhotoSheet photo={photo} onClose={() => setPhoto(null)} />
      <ConfirmSheet
        danger
        open={discarding}
        title={t('complaints.form.discardTitle')}
        message={t('complaints.form.discardMessage')}
        confirm={{
          label: t('complaints.form.discardConfirm'),
          onPress: discard,
        }}
        cancelLabel={t('complaints.form.keep')}
        onClose={() => setDiscarding(false)}
      />
    </>
  );
};

/** Another subject is another form, with a draft of its own. */
const NewComplaint = (props: ScreenProps<'NewComplaint'>) => (
  <Composer key={JSON.stringify(props.route.params)} {...props} />
);

export default NewComplaint;
