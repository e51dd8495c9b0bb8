import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { useTranslation } from 'react-i18next';
import { heldMeters } from 'src/account/linkedMeters';
import {
  FactLine,
  Label,
  Lines,
  LinkLine,
  Panel,
  PhotoRow,
  type ShownPhoto,
  StepTimeline,
} from 'src/components/common';
import { timelineStep } from '../complaintModel';
import SentPhoto from './SentPhoto';

interface ComplaintRecordProps {
  complaint: Complaint;
  onViewPhoto(photo: ShownPhoto): void;
  onOpen(complaintId: string): void;
}

/** What has happened, and what was reported. */
const ComplaintRecord = ({
  complaint,
  onViewPhoto,
  onOpen,
}: ComplaintRecordProps) => {
  const { t } = useTranslation();
  const {
    history,
    description,
    photoUrls,
    meterId,
    serial,
    paymentReference,
    followUpOf,
  } = complaint;
  const nickname = heldMeters().find(({ id }) => id === meterId)?.nickname;
  return (
    <>
      <Panel title={t('complaints.detail.timeline')}>
        <StepTimeline steps={history.map(timelineStep)} />
      </Panel>
      <Panel title={t('complaints.detail.yours')}>
        <Label selectable>{description}</Label>
        {photoUrls.length > 0 && (
          <PhotoRow>
            {photoUrls.map((path, index) => (
              <SentPhoto
                key={path}
                path={path}
                number={index + 1}
                onView={onViewPhoto}
              />
            ))}
          </PhotoRow>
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
