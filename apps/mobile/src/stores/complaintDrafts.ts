import { createStore } from 'zustand';
import { erasePhotoFilesExcept } from 'src/device/photoFiles';
import type { ComplaintDraft, Unsent } from 'src/types/complaints';
import { storedRecord } from 'src/utils/records';
import { accountRecord, UNSENT, unsentRecordNames } from './accountRecord';
import { unsentFormat } from './complaintDraftsFormat';

const NOTHING: Unsent = {
  drafts: [],
  notes: {},
  outbox: [],
  refusedPhotos: [],
};

/** Drafts and the outbox share one record, so no kill can leave a report in both or in neither. */
const saved = accountRecord<Unsent>(UNSENT, unsentFormat);

/** All that a signed-out phone may show of what its last session left unsent. */
export const leftUnsent = storedRecord<{ isLeak: boolean }>('leftUnsent');

/** Null until this launch has changed something; the stored copy stands meanwhile. */
export const unsentStore = createStore<{ unsent: Unsent | null }>(() => ({
  unsent: null,
}));

export const heldUnsent = () =>
  unsentStore.getState().unsent ?? saved.read() ?? NOTHING;

export const hasContent = (draft: ComplaintDraft) =>
  !draft.untouched &&
  (draft.description.trim() !== '' || draft.photos.length > 0);

const isEmpty = ({ notes, ...lists }: Unsent) =>
  ![...Object.values(notes), ...Object.values(lists).flat()].some(Boolean);

export function changeUnsent(change: (held: Unsent) => Partial<Unsent>) {
  const held = heldUnsent();
  const unsent = { ...held, ...change(held) };
  const kept = { ...unsent, drafts: unsent.drafts.filter(hasContent) };
  if (isEmpty(kept)) saved.erase();
  else saved.write(kept);
  unsentStore.setState({ unsent });
}

export function noteLeftUnsent() {
  const { drafts, outbox } = heldUnsent();
  const written = [
    ...drafts.filter(hasContent),
    ...outbox.filter(({ kind }) => kind !== 'Photo'),
  ];
  const isLeak = written.some(({ category }) => category === 'Leak');
  if (written.length > 0) leftUnsent.write({ isLeak });
}

const photosIn = ({ drafts, outbox, refusedPhotos }: Unsent) => [
  ...drafts.flatMap(({ photos }) => photos),
  ...[...outbox, ...refusedPhotos].flatMap(item =>
    item.kind === 'Photo' ? item.name : [],
  ),
];

/** Empties memory, and erases each photo that no account's stored drafts or outbox name. */
export function closeUnsent() {
  unsentStore.setState({ unsent: null });
  return erasePhotoFilesExcept(
    unsentRecordNames().flatMap(name =>
      photosIn(storedRecord(name, unsentFormat).read() ?? NOTHING),
    ),
  );
}
