import {
  DESCRIPTION_LIMITS,
  textProblem,
} from '@smart-gas-meter/domain/complaintInput';
import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { useEffect, useState } from 'react';
import { linkedMeters } from 'src/account/linkedMeters';
import { keepNewComplaint, useAction, useDraft } from 'src/hooks';
import { t } from 'src/i18n';
import { asFailure } from 'src/networking';
import {
  discardDraft,
  draftAbout,
  hasContent,
  saveDraft,
} from 'src/stores/complaintDrafts';
import type { ComplaintDraft, ComplaintSubject } from 'src/types/complaints';
import { flashMessage } from 'src/utils/toast';
import { freshDraft } from './newComplaintModel';
import { sendDraft } from './sendDraft';

/** A follow-up keeps its meter, linked or not. Otherwise an only meter needs no choosing. */
function chosenMeterId(
  { meterId, followUpOf }: ComplaintDraft,
  meters: Meter[],
) {
  if (followUpOf) return meterId;
  if (meterId) return meters.find(({ id }) => id === meterId)?.id;
  return meters.length === 1 ? meters[0]?.id : undefined;
}

export function useComplaintForm(
  subject: ComplaintSubject,
  meters: Meter[],
  onSent: (complaint: Complaint) => void,
) {
  // Shown before the first change is saved, and again while the screen leaves.
  const [unsaved, setUnsaved] = useState(() => freshDraft(subject));
  const saved = useDraft(subject);
  const draft = saved ?? unsaved;
  const meterId = chosenMeterId(draft, meters);
  const [tried, setTried] = useState(false);
  const complete =
    !!meterId &&
    !!draft.category &&
    !textProblem(draft.description, DESCRIPTION_LIMITS);

  useEffect(
    () => () => {
      const left = draftAbout(subject);
      if (left && !hasContent(left)) discardDraft(subject);
    },
    [subject],
  );

  const save = (changes: Partial<ComplaintDraft>) =>
    saveDraft({ ...(draftAbout(subject) ?? unsaved), ...changes });

  const sending = useAction(async () => {
    setTried(true);
    if (!complete) return;
    save({ meterId });
    setUnsaved(draft);
    const { complaint, outcome } = await sendDraft(subject).catch(error => {
      if (asFailure(error).code === 'MeterNotFound')
        void linkedMeters().refresh();
      throw error;
    });
    keepNewComplaint(complaint);
    flashMessage(
      t(`complaints.form.${outcome}`, { reference: complaint.reference }),
    );
    onSent(complaint);
  });

  return {
    subject,
    draft,
    meterId,
    tried,
    complete,
    sending,
    isSaved: !!saved && hasContent(saved),
    /** What is on its way must not change under it. */
    edit(changes: Partial<ComplaintDraft>) {
      if (sending.busy) return;
      sending.clearFailure();
      save(changes);
    },
  };
}

export type ComplaintForm = ReturnType<typeof useComplaintForm>;
