import { isOpen, needsFollowUp } from '@smart-gas-meter/domain/complaintStates';
import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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
import { type ResourceStatus, useClock, useOnline } from 'src/hooks';
import type { ScreenProps } from 'src/types/routes';
import { categoryLook } from 'src/wording/complaintWords';
import { useMarkAsRead, useReopening } from '../useComplaintActions';
import CommentSheet from './CommentSheet';
import ComplaintRecord from './ComplaintRecord';
import NextStep from './NextStep';
import StatusPanel from './StatusPanel';
import UnsentChanges from './UnsentChanges';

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
  const reopening = useReopening(complaint);
  const [commenting, setCommenting] = useState(false);
  const [photo, setPhoto] = useState<ShownPhoto | null>(null);
  useMarkAsRead(complaint);

  const { id, meterId, category, paymentReference, followUp } = complaint;
  const open = isOpen(complaint.status);
  const canReopen = !open && !needsFollowUp(complaint, now);
  if (commenting && !open) setCommenting(false);
  const openComplaint = (complaintId: string) =>
    navigation.push('ComplaintDetail', { complaintId });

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
        busy: reopening.busy,
        onPress: reopening.run,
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
            {canReopen && online && reopening.problem && (
              <Banner message={reopening.problem} />
            )}
            {canReopen && <OfflineBanner />}
            <ActionButton {...mainAction()} />
          </>
        }>
        <StaleNotice status={status} />
        <StatusPanel complaint={complaint} now={now} />
        {open && category === 'Leak' && <LeakReminder />}
        <UnsentChanges
          complaint={complaint}
          onFinish={subject =>
            navigation.replace('NewComplaint', {
              ...subject,
              leakAdviceSeen: true,
            })
          }
        />
        <NextStep complaint={complaint} now={now} noteField={reopening.field} />
        <ComplaintRecord
          complaint={complaint}
          onViewPhoto={setPhoto}
          onOpen={openComplaint}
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
