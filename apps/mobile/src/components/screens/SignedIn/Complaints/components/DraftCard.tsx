import { useTranslation } from 'react-i18next';
import type { ComplaintDraft } from 'src/types/complaints';
import { categoryLook } from 'src/utils/complaintWords';
import SummaryCard from './SummaryCard';

interface DraftCardProps {
  draft: ComplaintDraft;
  /** The reference that an earlier state of it was given. */
  sentAs?: string;
  onPress(): void;
}

const DraftCard = ({
  draft: { category, description },
  sentAs,
  onPress,
}: DraftCardProps) => {
  const { t } = useTranslation();
  return (
    <SummaryCard
      title={
        category ? categoryLook(category).label : t('complaints.list.untitled')
      }
      icon="edit"
      iconTone="caution"
      subtitle={
        sentAs
          ? t('complaints.list.changesNotSent', { reference: sentAs })
          : t('complaints.list.notSent')
      }
      tag={{ label: t('complaints.list.draft'), tone: 'caution' }}
      description={description.trim() || t('complaints.list.photosOnly')}
      onPress={onPress}
    />
  );
};

export default DraftCard;
