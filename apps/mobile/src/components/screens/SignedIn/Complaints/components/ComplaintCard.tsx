import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { isOpen } from '@smart-gas-meter/domain/complaintStates';
import { useTranslation } from 'react-i18next';
import { useClock, useNewest } from 'src/hooks';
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
  return (
    <SummaryCard
      title={label}
      icon={icon}
      iconTone={category === 'Leak' && isOpen(status) ? 'problem' : 'neutral'}
      subtitle={reference}
      news={unread ? t('complaints.list.unread') : undefined}
      tag={complaintTag(status)}
      description={description}
      foot={{ ...note, ink: note.overdue ? 'problem' : 'soft' }}
      onPress={onPress}
    />
  );
};

export default ComplaintCard;
