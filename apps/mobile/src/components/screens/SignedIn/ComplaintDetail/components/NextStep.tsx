import {
  closesAt,
  isOpen,
  isOverdue,
  REOPEN_DAYS,
  reopenProblem,
} from '@smart-gas-meter/domain/complaintStates';
import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Across,
  Down,
  EntryField,
  Label,
  Panel,
  Rule,
  StateTag,
} from 'src/components/common';
import { lastReply } from 'src/wording/complaintWords';
import { dateTimeLabel } from 'src/wording/dates';
import { timeLeftToReopen } from '../complaintModel';
import type { useNoteForm } from '../useComplaintActions';
import Escalation from './Escalation';

interface AdviceProps {
  title: string;
  message: string;
  tag?: ReactNode;
  children: ReactNode;
}

const Advice = ({ title, message, tag, children }: AdviceProps) => (
  <Panel>
    <Down gap={6}>
      <Across spread wrap>
        <Label size="large" weight="semibold" role="heading">
          {title}
        </Label>
        {tag}
      </Across>
      <Label size="small" ink="soft">
        {message}
      </Label>
    </Down>
    {children}
  </Panel>
);

interface NextStepProps {
  complaint: Complaint;
  now: Date;
  noteField: ReturnType<typeof useNoteForm>['field'];
}

/** What the customer can do when waiting is not enough. Draws nothing while an answer is on time. */
const NextStep = ({ complaint, now, noteField }: NextStepProps) => {
  const { t } = useTranslation();
  const { status, reference, resolvedAt, followUp } = complaint;
  const escalation = (
    <Down gap={0}>
      <Rule />
      <Escalation />
    </Down>
  );
  if (isOpen(status) || !resolvedAt) {
    const delay = lastReply(complaint) ? 'slow' : 'late';
    return (
      isOverdue(complaint, now) && (
        <Advice
          title={t(`complaints.detail.${delay}Title`)}
          message={t(`complaints.detail.${delay}`, { reference })}>
          {escalation}
        </Advice>
      )
    );
  }
  const problem = reopenProblem(complaint, now);
  if (problem) {
    const reason =
      problem === 'AlreadyReopened'
        ? t('complaints.reopen.used')
        : t('complaints.reopen.tooLate', { days: REOPEN_DAYS });
    const message = followUp
      ? t('complaints.reopen.followedUp', {
          reason,
          reference: followUp.reference,
        })
      : t('complaints.reopen.followUpAdvice', { reason });
    return (
      <Advice title={t('complaints.reopen.title')} message={message}>
        {escalation}
      </Advice>
    );
  }
  return (
    <Advice
      title={t('complaints.reopen.title')}
      tag={
        <StateTag tone="caution" label={timeLeftToReopen(resolvedAt, now)} />
      }
      message={t('complaints.reopen.until', {
        at: dateTimeLabel(closesAt(resolvedAt)),
      })}>
      <EntryField
        {...noteField}
        label={t('complaints.reopen.note')}
        placeholder={t('complaints.reopen.noteExample')}
      />
    </Advice>
  );
};

export default NextStep;
