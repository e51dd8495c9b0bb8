import { useIsFocused } from '@react-navigation/native';
import {
  COMMENT_LIMITS,
  NOTE_LIMITS,
  textProblem,
} from '@smart-gas-meter/domain/complaintInput';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { useEffect, useEffectEvent, useState } from 'react';
import { accountApi } from 'src/account/api';
import {
  complaintResource,
  heldComplaint,
  keepComplaint,
  useAction,
  useRepeat,
  useUnsentNote,
} from 'src/hooks';
import { t } from 'src/i18n';
import {
  asFailure,
  commentOnComplaint,
  markComplaintSeen,
  reopenComplaint,
} from 'src/networking';
import { forgetNote, hasArrived, saveNote } from 'src/stores/complaintDrafts';
import { flashMessage } from 'src/utils/toast';
import { measuredField } from 'src/wording/complaintWords';
import { failureLine } from 'src/wording/failureWords';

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

/** A refusal with 409 means that the complaint has moved on; this catches the screen up. */
async function catchUpAfter(error: unknown, id: string) {
  if (asFailure(error).status === 409) await complaintResource(id).refresh();
}

export function useReopening(complaint: Complaint) {
  const { id } = complaint;
  const text = useUnsentNote(id)?.text ?? '';
  const tooLong = textProblem(text, NOTE_LIMITS) !== null;
  const action = useAction(async () => {
    if (tooLong) return;
    try {
      keepComplaint(await reopenComplaint(accountApi, id, text));
      forgetNote(id);
    } catch (error) {
      await catchUpAfter(error, id);
      // An earlier try, or another phone, may have done it.
      if (heldComplaint(id)?.status !== 'Reopened') throw error;
    }
    flashMessage(t('complaints.reopen.done'));
  });
  return {
    run: action.run,
    busy: action.busy,
    // The note's own message may be scrolled out of sight of the button.
    problem: tooLong
      ? t('complaints.reopen.noteTooLong')
      : action.failure && failureLine(action.failure),
    field: {
      ...measuredField(text, NOTE_LIMITS, false),
      editable: !action.busy,
      onChangeText: (typed: string) => saveNote(complaint, typed),
    },
  };
}

export function useCommenting(complaint: Complaint, onSent: () => void) {
  const { id } = complaint;
  const note = useUnsentNote(id);
  const [tried, setTried] = useState(false);
  const action = useAction(async () => {
    setTried(true);
    if (!note || textProblem(note.text, COMMENT_LIMITS)) return;
    try {
      keepComplaint(
        await commentOnComplaint(accountApi, id, {
          requestId: note.requestId,
          note: note.text,
        }),
      );
    } catch (error) {
      if (asFailure(error).code === 'ComplaintNotOpen')
        flashMessage(t('complaints.comment.notOpen'), 'notice');
      await catchUpAfter(error, id);
      throw error;
    }
    flashMessage(t('complaints.comment.sent'));
    finish();
  });

  function finish() {
    forgetNote(id);
    setTried(false);
    action.clearFailure();
    onSent();
  }
  const arrivedUnheard = !action.busy && !!note && hasArrived(note, complaint);
  const finishUnheard = useEffectEvent(finish);
  useEffect(() => {
    if (arrivedUnheard) finishUnheard();
  }, [arrivedUnheard]);

  return {
    run: action.run,
    busy: action.busy,
    problem:
      action.failure &&
      failureLine(action.failure, {
        TooManyComments: t('complaints.comment.tooMany'),
      }),
    field: {
      ...measuredField(note?.text ?? '', COMMENT_LIMITS, tried),
      editable: !action.busy,
      onChangeText(typed: string) {
        action.clearFailure();
        saveNote(complaint, typed);
      },
    },
  };
}
