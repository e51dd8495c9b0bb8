import { isOpen } from '@smart-gas-meter/domain/complaintStates';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { createStore } from 'zustand';
import { linkedMeters } from 'src/account/linkedMeters';
import { t } from 'src/i18n';
import { asFailure, CallFailure } from 'src/networking';
import { heldUnsent } from 'src/stores/complaintDrafts';
import type { Outgoing } from 'src/types/complaints';
import { flashMessage } from 'src/utils/toast';
import { isPassedOn } from 'src/wording/complaintWords';
import { complaintResource, keepComplaint, keepNewComplaint } from './held';
import { isAbout, isInOutbox, settleArrived } from './outbox';
import { settleRefused } from './refusals';
import { request } from './requests';

/** A photo is too much data to try as often as words are. */
const PHOTO_PAUSE_SECONDS = 60;

interface Attempt {
  running: boolean;
  /** Why the last try gave no answer. */
  failure?: CallFailure;
  dueAtMs?: number;
}

/** This launch's tries, by request id. */
export const attemptStore = createStore<Partial<Record<string, Attempt>>>(
  () => ({}),
);

/** The id of the complaint that each draft became, for a screen that still shows it. */
export const arrivalStore = createStore<Partial<Record<string, string>>>(
  () => ({}),
);

const attemptAt = ({ requestId }: Outgoing) =>
  attemptStore.getState()[requestId];
const noteAttempt = ({ requestId }: Outgoing, attempt?: Attempt) =>
  attemptStore.setState({ [requestId]: attempt });

/** A limit or a lapsed session stops a request unread, and so says nothing of an earlier try. */
const isFinal = ({ kind, status }: CallFailure) =>
  kind === 'refused' && status !== 429 && status !== 401;

function takeAnswer(item: Outgoing, complaint: Complaint) {
  if (item.kind === 'Report') {
    keepNewComplaint(complaint);
    arrivalStore.setState({ [item.draftId]: complaint.id });
  } else keepComplaint(complaint);
  settleArrived(item, complaint);
  // News of a report that was answered long ago could pass for news of today's.
  if (item.kind !== 'Photo' && isOpen(complaint.status))
    flashMessage(
      t(`complaints.outbox.arrived.${item.kind}`, {
        reference: complaint.reference,
      }),
    );
}

function takeRefusal(item: Outgoing, { code = 'Refused' }: CallFailure) {
  settleRefused(item, code);
  if (code === 'MeterNotFound' || isPassedOn(code))
    void linkedMeters().refresh();
  // The complaint has moved on since the screen last heard.
  if (item.about.id) void complaintResource(item.about.id).refresh();
  if (isPassedOn(code))
    return flashMessage(t('complaints.outbox.passedOnTitle'));
  const isLeak = item.category === 'Leak' && item.kind !== 'Photo';
  flashMessage(
    t(`complaints.outbox.refused.${isLeak ? 'Leak' : item.kind}`),
    'problem',
  );
}

async function send(item: Outgoing) {
  noteAttempt(item, { ...attemptAt(item), running: true });
  const answer = await request(item).catch(asFailure);
  noteAttempt(item);
  if (!isInOutbox(item)) return;
  if (answer instanceof CallFailure && !isFinal(answer)) {
    const pause = item.kind === 'Photo' ? PHOTO_PAUSE_SECONDS : 0;
    const dueAtMs =
      Date.now() + (answer.retryAfterSeconds ?? pause) * SECOND_MS;
    return noteAttempt(item, { running: false, failure: answer, dueAtMs });
  }
  if (answer instanceof CallFailure) takeRefusal(item, answer);
  else takeAnswer(item, answer);
  await sendOutbox(isAbout(item.about));
}

/** One complaint's items go in order, but words never wait for a photo, nor one complaint for another. */
const mustWait = (item: Outgoing, earlier: Outgoing[]) =>
  earlier
    .filter(isAbout(item.about))
    .some(({ kind }) => kind !== 'Photo' || item.kind === 'Photo');

/** Tries what can go now. What gets no answer stays for the next call. */
export async function sendOutbox(
  isWanted: (item: Outgoing) => boolean = () => true,
): Promise<void> {
  const ready = heldUnsent().outbox.filter(
    (item, at, outbox) =>
      isWanted(item) &&
      !attemptAt(item)?.running &&
      !mustWait(item, outbox.slice(0, at)),
  );
  await Promise.all(ready.map(send));
}

/** Leaves alone what has been told to wait. */
export const sendWhatIsDue = () =>
  sendOutbox(item => (attemptAt(item)?.dueAtMs ?? 0) <= Date.now());
