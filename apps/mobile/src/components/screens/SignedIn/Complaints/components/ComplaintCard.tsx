import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { isOpen } from '@smart-gas-meter/domain/complaintStates';
import { useTranslation } from 'react-i18next';
import { useClock } from 'src/hooks/useClock';
import { useNewest } from 'src/hooks/useComplaints';
import {
  categoryLook,
  complaintTag,
  standingLine,
} from 'src/utils/complaintWords';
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
  const standing = standingLine(complaint, useClock());
  return (
    <SummaryCard
      title={label}
      icon={icon}
      iconTone={category === 'Leak' && isOpen(status) ? 'problem' : 'neutral'}
      subtitle={reference}
      news={unread ? t('complaints.list.unread') : undefined}
      tag={complaintTag(status)}
      description={description}
      foot={{ ...standing, ink: standing.overdue ? 'problem' : 'soft' }}
      onPress={onPress}
    />
  );
};

export default ComplaintCard;
