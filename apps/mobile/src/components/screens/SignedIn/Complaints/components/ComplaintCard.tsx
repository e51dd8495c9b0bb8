import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { isOpen } from '@smart-gas-meter/domain/complaintStates';
import { useTranslation } from 'react-i18next';
import { isAbout } from 'src/complaints/outbox';
import { onItsWayTo } from 'src/complaints/unsentItems';
import { useClock, useNewest, useUnsent } from 'src/hooks';
import {
  categoryLook,
  complaintTag,
  statusNote,
} from 'src/wording/complaintWords';
import SummaryCard from './SummaryCard';

interface ComplaintCardProps {
  row: Complaint;
  onPress(): void;
}

const ComplaintCard = ({ row, onPress }: ComplaintCardProps) => {
  const { t } = useTranslation();
  const complaint = useNewest(row);
  const { category, status, reference, description, unread } = complaint;
  const { label, icon } = categoryLook(category);
  const note = statusNote(complaint, useClock());
  const unsent = useUnsent();

  function foot() {
    const [next] = onItsWayTo(unsent, complaint);
    if (next)
      return {
        text: t(`complaints.outbox.onItsWay.${next.kind}`),
        icon: 'send',
        ink: 'soft',
      } as const;
    if (unsent.refusedPhotos.some(isAbout(complaint)))
      return {
        text: t('complaints.outbox.refused.Photo'),
        icon: 'alert',
        ink: 'problem',
      } as const;
    return { ...note, ink: note.overdue ? 'problem' : 'soft' } as const;
  }

  return (
    <SummaryCard
      title={label}
      icon={icon}
      iconTone={category === 'Leak' && isOpen(status) ? 'problem' : 'neutral'}
      subtitle={
        complaint.correctedAt
          ? t('complaints.list.corrected', { reference })
          : reference
      }
      news={unread ? t('complaints.list.unread') : undefined}
      tag={complaintTag(status)}
      description={description}
      foot={foot()}
      onPress={onPress}
    />
  );
};

export default ComplaintCard;
