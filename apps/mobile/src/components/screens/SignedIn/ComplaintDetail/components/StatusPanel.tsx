import { isOpen, isOverdue } from '@smart-gas-meter/domain/complaintStates';
import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { useTranslation } from 'react-i18next';
import {
  Across,
  Down,
  Figure,
  IconDisc,
  IconLine,
  Label,
  Rule,
  SpotlightPanel,
  StateTag,
} from 'src/components/common';
import {
  categoryLook,
  complaintTag,
  lastReply,
  statusNote,
} from 'src/wording/complaintWords';

const StatusPanel = ({
  complaint,
  now,
}: {
  complaint: Complaint;
  now: Date;
}) => {
  const { t } = useTranslation();
  const { status, category, reference, history } = complaint;
  const { text, icon, overdue } = statusNote(complaint, now);
  const answer =
    status === 'Resolved'
      ? history[history.length - 1]?.note
      : isOverdue(complaint, now) && lastReply(complaint)?.note;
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
      <IconLine name={icon} size={18} ink="soft" beside="small">
        <Label size="small" weight="medium">
          {text}
        </Label>
        {answer ? (
          <Label size="small" ink="soft" numberOfLines={4}>
            {answer}
          </Label>
        ) : null}
      </IconLine>
    </SpotlightPanel>
  );
};

export default StatusPanel;
