import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { useState } from 'react';
import {
  detailsOf,
  editedDraft,
  heldDraft,
  saveDraft,
} from 'src/complaints/drafts';
import { freezeDraft } from 'src/complaints/outbox';
import { sendOutbox } from 'src/complaints/sending';
import type { ComplaintDraft } from 'src/types/complaints';

/** A follow-up or a correction keeps its meter, linked or not. Otherwise an only meter needs no choosing. */
function chosenMeterId(
  { meterId, followUpOf, corrects }: ComplaintDraft,
  meters: Meter[] | null,
) {
  if (followUpOf || corrects || !meters) return meterId;
  if (meterId) return meters.find(({ id }) => id === meterId)?.id;
  return meters.length === 1 ? meters[0]?.id : undefined;
}

export function useComplaintForm(
  draft: ComplaintDraft,
  meters: Meter[] | null,
) {
  const [tried, setTried] = useState(false);
  const meterId = chosenMeterId(draft, meters);
  const details = detailsOf({ ...draft, meterId });
  return {
    draft,
    meterId,
    tried,
    complete: details !== null,
    edit(changes: Partial<ComplaintDraft>) {
      // Work that was awaited may end after further changes.
      const held = heldDraft(draft.id) ?? draft;
      saveDraft(
        editedDraft(held, { meterId: held.meterId ?? meterId, ...changes }),
      );
    },
    send() {
      setTried(true);
      if (!details) return;
      freezeDraft(draft, details);
      void sendOutbox();
    },
  };
}

export type ComplaintForm = ReturnType<typeof useComplaintForm>;
