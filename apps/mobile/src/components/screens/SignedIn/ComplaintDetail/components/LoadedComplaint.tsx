import { isOpen, needsFollowUp } from '@smart-gas-meter/domain/complaintStates';
import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { onItsWayTo } from 'src/complaints/unsentItems';
import {
  ActionButton,
  Banner,
  type ButtonAction,
  OfflineBanner,
  PhotoSheet,
  ScreenFrame,
  type ShownPhoto,
  StaleNotice,
} from 'src/components/common';
import LeakReminder from 'src/components/screens/SignedOut/LeakNotice/components/LeakReminder';
import { type ResourceStatus, useClock, useOnline, useUnsent } from 'src/hooks';
import type { ScreenProps } from 'src/types/routes';
import { categoryLook } from 'src/wording/complaintWords';
import { useMarkAsRead, useNoteForm } from '../useComplaintActions';
import CommentSheet from './CommentSheet';
import ComplaintRecord from './ComplaintRecord';
import NextStep from './NextStep';
import SendingNotices from './SendingNotices';
import StatusPanel from './StatusPanel';

interface LoadedComplaintProps extends Pick<
  ScreenProps<'ComplaintDetail'>,
  'navigation'
> {
  complaint: Complaint;
  status: ResourceStatus;
}

const LoadedComplaint = ({
  complaint,
  status,
  navigation,
}: LoadedComplaintProps) => {
  const { t } = useTranslation();
  const now = useClock();
  const online = useOnline();
  const reopening = useNoteForm('Reopening', complaint);
  const unsent = useUnsent();
  const waiting = onItsWayTo(unsent, complaint);
  const isReopening = waiting.some(({ kind }) => kind === 'Reopening');
  const turnedBack = unsent.drafts.filter(
    draft => draft.refusedFor === complaint.id,
  );
  const isAboutLeak = [complaint, ...waiting, ...turnedBack].some(
    one => one.category === 'Leak',
  );
  const [commenting, setCommenting] = useState(false);
  const [photo, setPhoto] = useState<ShownPhoto | null>(null);
  useMarkAsRead(complaint);

  const { id, meterId, category, paymentReference, followUp } = complaint;
  const open = isOpen(complaint.status);
  const canReopen = !open && (isReopening || !needsFollowUp(complaint, now));
  if (commenting && !open) setCommenting(false);
  const openComplaint = (complaintId: string) =>
    navigation.push('ComplaintDetail', { complaintId });
  const openDraft = (draftId: string) =>
    navigation.push('NewComplaint', { draftId });

  function mainAction(): ButtonAction {
    if (open) {
      const label = t(
        reopening.field.value
          ? 'complaints.comment.resume'
          : 'complaints.comment.add',
      );
      return { icon: 'message', label, onPress: () => setCommenting(true) };
    }
    if (canReopen) {
      return {
        icon: 'reopen',
        label: t('complaints.reopen.action'),
        disabled: !online,
        busy: isReopening,
        onPress: reopening.send,
      };
    }
    if (followUp)
      return {
        label: t('complaints.view', { reference: followUp.reference }),
        onPress: () => openComplaint(followUp.id),
      };
    return {
      icon: 'plus',
      label: t('complaints.reopen.followUp'),
      onPress: () =>
        navigation.push('NewComplaint', {
          followUpOf: id,
          meterId,
          category,
          paymentReference: paymentReference ?? undefined,
        }),
    };
  }

  return (
    <>
      <ScreenFrame
        title={categoryLook(category).label}
        pullToRefresh={status}
        footer={
          <>
            {canReopen && online && !reopening.isValid && (
              <Banner message={t('complaints.reopen.noteTooLong')} />
            )}
            {canReopen && <OfflineBanner />}
            <ActionButton {...mainAction()} />
          </>
        }>
        <StaleNotice status={status} />
        <StatusPanel complaint={complaint} now={now} />
        {isAboutLeak && <LeakReminder answered={!open} />}
        <SendingNotices complaint={complaint} onOpenDraft={openDraft} />
        {!isReopening && (
          <NextStep
            complaint={complaint}
            now={now}
            noteField={reopening.field}
          />
        )}
        <ComplaintRecord
          complaint={complaint}
          onViewPhoto={setPhoto}
          onOpen={openComplaint}
          onOpenDraft={openDraft}
        />
      </ScreenFrame>
      <CommentSheet
        complaint={complaint}
        open={commenting}
        onClose={() => setCommenting(false)}
      />
      <PhotoSheet photo={photo} onClose={() => setPhoto(null)} />
    </>
  );
};

export default LoadedComplaint;
