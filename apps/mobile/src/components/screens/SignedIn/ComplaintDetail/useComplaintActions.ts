import { useIsFocused } from '@react-navigation/native';
import {
  COMMENT_LIMITS,
  NOTE_LIMITS,
  textProblem,
} from '@smart-gas-meter/domain/complaintInput';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { useState } from 'react';
import { accountApi } from 'src/account/api';
import { saveNote } from 'src/complaints/drafts';
import { keepComplaint } from 'src/complaints/held';
import { freezeNote, isAbout } from 'src/complaints/outbox';
import { sendOutbox } from 'src/complaints/sending';
import { useRepeat, useUnsent } from 'src/hooks';
import { markComplaintSeen } from 'src/networking';
import type { OutgoingNote } from 'src/types/complaints';
import { measuredField } from 'src/wording/complaintWords';

const MARK_AGAIN_MS = 30 * SECOND_MS;

export function useMarkAsRead({ id, unread, history }: Complaint) {
  const mark = () =>
    markComplaintSeen(accountApi, id, history.length).then(
      keepComplaint,
      () => {},
    );
  useRepeat(
    mark,
    useIsFocused() && unread ? MARK_AGAIN_MS : null,
    history.length,
  );
}

/** A comment and a reopening share one draft, so words that come too late for one serve the other. */
export function useNoteForm(kind: OutgoingNote['kind'], complaint: Complaint) {
  const text = useUnsent().notes[complaint.id]?.text ?? '';
  const [tried, setTried] = useState(false);
  const limits = kind === 'Comment' ? COMMENT_LIMITS : NOTE_LIMITS;
  const isValid = textProblem(text, limits) === null;
  return {
    isValid,
    field: {
      ...measuredField(text, limits, tried),
      onChangeText: (typed: string) => saveNote(complaint.id, typed),
    },
    send() {
      setTried(!isValid);
      if (!isValid) return;
      freezeNote(kind, complaint);
      void sendOutbox(isAbout(complaint));
    },
  };
}
