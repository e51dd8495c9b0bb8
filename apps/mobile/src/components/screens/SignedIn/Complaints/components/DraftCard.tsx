import { useTranslation } from 'react-i18next';
import type { ComplaintDraft } from 'src/types/complaints';
import { categoryLook } from 'src/wording/complaintWords';
import SummaryCard from './SummaryCard';

interface DraftCardProps {
  draft: ComplaintDraft;
  /** An earlier state of it has reached the supplier. */
  arrived: boolean;
  onPress(): void;
}

const DraftCard = ({
  draft: { category, description },
  arrived,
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
      subtitle={t(`complaints.list.${arrived ? 'changesNotSent' : 'notSent'}`)}
      tag={{ label: t('complaints.list.draft'), tone: 'caution' }}
      description={description.trim() || t('complaints.list.photosOnly')}
      onPress={onPress}
    />
  );
};

export default DraftCard;
