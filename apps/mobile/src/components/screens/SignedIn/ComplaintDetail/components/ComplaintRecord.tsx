import { isOpen } from '@smart-gas-meter/domain/complaintStates';
import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { useTranslation } from 'react-i18next';
import { heldMeter } from 'src/account/linkedMeters';
import { detailsOfComplaint, startCorrection } from 'src/complaints/drafts';
import { isAbout } from 'src/complaints/outbox';
import { onItsWayTo } from 'src/complaints/unsentItems';
import {
  ActionButton,
  FactLine,
  Label,
  Lines,
  LinkLine,
  Panel,
  PhotoRow,
  type ShownPhoto,
  StepTimeline,
} from 'src/components/common';
import { useUnsent } from 'src/hooks';
import { hasContent } from 'src/stores/complaintDrafts';
import { dateTimeLabel } from 'src/wording/dates';
import { timelineStep, unconfirmedStep } from '../complaintModel';
import FollowingPhoto from './FollowingPhoto';
import SentPhoto from './SentPhoto';

interface ComplaintRecordProps {
  complaint: Complaint;
  onViewPhoto(photo: ShownPhoto): void;
  onOpen(complaintId: string): void;
  onOpenDraft(draftId: string): void;
}

/** What has happened, and what was reported. */
const ComplaintRecord = ({
  complaint,
  onViewPhoto,
  onOpen,
  onOpenDraft,
}: ComplaintRecordProps) => {
  const { t } = useTranslation();
  const {
    history,
    description,
    correctedAt,
    photoUrls,
    meterId,
    serial,
    paymentReference,
    followUpOf,
  } = complaint;
  const nickname = heldMeter(meterId)?.nickname;
  const unsent = useUnsent();
  const waiting = onItsWayTo(unsent, complaint);
  const steps = [
    ...history.map(timelineStep),
    ...waiting.filter(({ kind }) => kind !== 'Photo').map(unconfirmedStep),
  ];
  const following = [
    ...waiting.filter(item => item.kind === 'Photo'),
    ...unsent.refusedPhotos.filter(isAbout(complaint)),
  ];
  const isCorrecting = unsent.drafts.some(
    draft =>
      draft.corrects?.requestId === complaint.requestId && hasContent(draft),
  );

  function correct() {
    const latest = waiting.filter(item => 'details' in item).pop();
    onOpenDraft(
      startCorrection(
        complaint,
        latest?.details ?? detailsOfComplaint(complaint),
      ),
    );
  }

  return (
    <>
      <Panel title={t('complaints.detail.timeline')}>
        <StepTimeline steps={steps} />
      </Panel>
      <Panel title={t('complaints.detail.yours')}>
        <Label selectable>{description}</Label>
        {correctedAt ? (
          <Label size="note" ink="soft">
            {t('complaints.detail.corrected', {
              at: dateTimeLabel(correctedAt),
            })}
          </Label>
        ) : null}
        {photoUrls.length + following.length > 0 && (
          <PhotoRow>
            {photoUrls.map((path, index) => (
              <SentPhoto
                key={path}
                path={path}
                number={index + 1}
                onView={onViewPhoto}
              />
            ))}
            {following.map((photo, index) => (
              <FollowingPhoto
                key={photo.name}
                photo={photo}
                number={photoUrls.length + index + 1}
                onView={onViewPhoto}
              />
            ))}
          </PhotoRow>
        )}
        {(isOpen(complaint.status) || isCorrecting) && (
          <ActionButton
            kind="outline"
            icon="edit"
            label={t(
              isCorrecting
                ? 'complaints.detail.finishCorrection'
                : 'complaints.outbox.correct',
            )}
            onPress={correct}
          />
        )}
      </Panel>
      <Lines>
        <FactLine
          label={t('complaints.detail.meter')}
          value={nickname ? `${nickname} · ${serial}` : serial}
        />
        {paymentReference !== null && (
          <FactLine
            label={t('complaints.detail.payment')}
            value={paymentReference}
          />
        )}
        {followUpOf && (
          <LinkLine
            icon="reopen"
            label={t('complaints.detail.follows', {
              reference: followUpOf.reference,
            })}
            onPress={() => onOpen(followUpOf.id)}
          />
        )}
      </Lines>
    </>
  );
};

export default ComplaintRecord;
