import { isOpen } from '@smart-gas-meter/domain/complaintStates';
import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { useTranslation } from 'react-i18next';
import {
  Across,
  Down,
  Figure,
  Icon,
  IconDisc,
  Label,
  Rule,
  SpotlightPanel,
  StateTag,
} from 'src/components/common';
import {
  categoryLook,
  complaintTag,
  standingLine,
} from 'src/utils/complaintWords';

const StandingPanel = ({
  complaint,
  now,
}: {
  complaint: Complaint;
  now: Date;
}) => {
  const { t } = useTranslation();
  const { status, category, reference } = complaint;
  const { text, icon, overdue } = standingLine(complaint, now);
  return (
    <SpotlightPanel alarm={overdue || (category === 'Leak' && isOpen(status))}>
      <Across spread align="flex-start">
        <Down grow>
          <Figure label={t('complaints.detail.reference')} value={reference} />
        </Down>
        <IconDisc icon={categoryLook(category).icon} />
      </Across>
      <Across wrap aria-live="polite">
        <StateTag {...complaintTag(status)} />
        {overdue && (
          <StateTag label={t('complaints.detail.overdue')} tone="problem" />
        )}
      </Across>
      <Rule />
      <Across>
        <Icon name={icon} size={18} ink="soft" />
        <Down grow>
          <Label size="small" weight="medium">
            {text}
          </Label>
        </Down>
      </Across>
    </SpotlightPanel>
  );
};

export default StandingPanel;
