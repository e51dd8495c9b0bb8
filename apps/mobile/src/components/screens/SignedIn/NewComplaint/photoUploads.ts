import { MOST_PHOTO_BYTES } from '@smart-gas-meter/domain/complaintInput';
import { create } from 'zustand';
import { accountApi } from 'src/account/api';
import { reportCrash } from 'src/device/crashReports';
import { erasePhotoFile, photoUpload } from 'src/device/photoFiles';
import { asFailure, CallFailure, uploadPhoto } from 'src/networking';
import { draftAbout, saveDraft } from 'src/stores/complaintDrafts';
import type {
  ComplaintDraft,
  ComplaintSubject,
  DraftPhoto,
} from 'src/types/complaints';

export type Upload =
  | { state: 'running'; share: number; done: Promise<void>; stop(): void }
  | { state: 'failed'; failure: CallFailure };

/** By the photo's name. Uploads go on when the form is left; a finished one is in its draft. */
export const useUploads = create<Partial<Record<string, Upload>>>(() => ({}));

const uploadOf = (name: string) => useUploads.getState()[name];
const setUpload = (name: string, upload?: Upload) =>
  useUploads.setState({ [name]: upload });

export function changePhotos(
  subject: ComplaintSubject,
  change: (photos: DraftPhoto[]) => DraftPhoto[],
) {
  const draft = draftAbout(subject);
  if (draft) saveDraft({ ...draft, photos: change(draft.photos) });
}

async function runUpload(
  subject: ComplaintSubject,
  name: string,
  signal: AbortSignal,
) {
  function showProgress(share: number) {
    const running = uploadOf(name);
    if (running?.state === 'running') setUpload(name, { ...running, share });
  }
  try {
    const { body, bytes } = await photoUpload(name).catch(() => {
      throw new CallFailure('refused', 'PhotoUnreadable');
    });
    if (bytes > MOST_PHOTO_BYTES)
      throw new CallFailure('refused', 'PhotoTooLarge');
    const { id } = await uploadPhoto(accountApi, body, showProgress, signal);
    changePhotos(subject, photos =>
      photos.map(photo => (photo.name === name ? { name, id } : photo)),
    );
    setUpload(name);
  } catch (error) {
    setUpload(
      name,
      signal.aborted
        ? undefined
        : { state: 'failed', failure: asFailure(error) },
    );
  }
}

/** Joins an upload that is under way. Never rejects: a failure goes to the store. */
export function startUpload(subject: ComplaintSubject, name: string) {
  const held = uploadOf(name);
  if (held?.state === 'running') return held.done;
  const control = new AbortController();
  const done = runUpload(subject, name, control.signal);
  setUpload(name, {
    state: 'running',
    share: 0,
    done,
    stop: () => control.abort(),
  });
  return done;
}

export function removePhoto(subject: ComplaintSubject, name: string) {
  changePhotos(subject, photos => photos.filter(photo => photo.name !== name));
  const held = uploadOf(name);
  if (held?.state === 'running') held.stop();
  erasePhotoFile(name).catch(reportCrash);
}

/** The file itself was refused, so sending it again is no use. */
export const isUnusable = (held?: Upload) =>
  held?.state === 'failed' &&
  held.failure.kind === 'refused' &&
  held.failure.code !== 'TooManyTries';

export function dropUnusable(subject: ComplaintSubject) {
  for (const { name } of draftAbout(subject)?.photos ?? []) {
    if (isUnusable(uploadOf(name))) removePhoto(subject, name);
  }
}

export const uploadedIds = ({ photos }: ComplaintDraft) =>
  photos.flatMap(({ id }) => id ?? []);

export async function uploadMissing(subject: ComplaintSubject) {
  const missing = (draftAbout(subject)?.photos ?? []).filter(
    ({ name, id }) => id === null && !isUnusable(uploadOf(name)),
  );
  await Promise.all(missing.map(({ name }) => startUpload(subject, name)));
}
