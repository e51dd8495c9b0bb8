import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { useTranslation } from 'react-i18next';
import { isAbout } from 'src/complaints/outbox';
import { sendOutbox } from 'src/complaints/sending';
import { onItsWayTo } from 'src/complaints/unsentItems';
import { ActionButton, Banner } from 'src/components/common';
import { useAttempt, useOnline, useUnsent } from 'src/hooks';
import {
  refusalReason,
  refusalTitle,
  unconfirmedLine,
} from 'src/wording/complaintWords';
import RefusedNote from './RefusedNote';

interface SendingNoticesProps {
  complaint: Complaint;
  onOpenDraft(draftId: string): void;
}

/** What the customer has sent for this complaint that has no answer yet, or was turned back. */
const SendingNotices = ({ complaint, onOpenDraft }: SendingNoticesProps) => {
  const { t } = useTranslation();
  const online = useOnline();
  const unsent = useUnsent();
  const waiting = onItsWayTo(unsent, complaint);
  const next = waiting.find(({ kind }) => kind !== 'Photo') ?? waiting[0];
  const attempt = useAttempt(next);
  const isFirstTry = attempt?.running && !attempt.failure;
  return (
    <>
      {next && !isFirstTry && (
        <Banner
          tone="caution"
          icon="clock"
          title={t(`complaints.outbox.onItsWay.${next.kind}`)}
          message={
            next.kind === 'Photo'
              ? t('complaints.detail.photosFollow')
              : unconfirmedLine(attempt?.failure)
          }>
          <ActionButton
            kind="link"
            label={t('complaints.outbox.tryNow')}
            disabled={!online}
            busy={attempt?.running}
            onPress={() => sendOutbox(isAbout(complaint))}
          />
        </Banner>
      )}
      <RefusedNote complaintId={complaint.id} />
      {unsent.drafts.map(
        ({ id, refusal, refusedFor }) =>
          refusal !== undefined &&
          refusedFor === complaint.id && (
            <Banner
              key={id}
              tone="caution"
              title={refusalTitle(
                refusal,
                t('complaints.outbox.refused.Correction'),
              )}
              message={refusalReason(refusal)}>
              <ActionButton
                kind="link"
                label={t('complaints.outbox.openDraft')}
                onPress={() => onOpenDraft(id)}
              />
            </Banner>
          ),
      )}
      {unsent.refusedPhotos.filter(isAbout(complaint)).map(photo => (
        <Banner
          key={photo.name}
          tone="caution"
          title={t('complaints.outbox.refused.Photo')}
          message={refusalReason(photo.refusal)}
        />
      ))}
    </>
  );
};

export default SendingNotices;
