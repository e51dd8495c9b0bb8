import { createStore } from 'zustand';
import { erasePhotoFile } from 'src/device/photoFiles';
import type { Unsent } from 'src/types/complaints';
import { accountRecord } from './accountRecord';
import { unsentFormat } from './complaintDraftsFormat';

const NOTHING: Unsent = {
  drafts: [],
  notes: {},
  outbox: [],
  refusedPhotos: [],
};

/** Drafts and the outbox share one record, so no kill can leave a report in both or in neither. */
const saved = accountRecord<Unsent>('unsentComplaints', unsentFormat);

/** Null until this launch has changed something; the stored copy stands meanwhile. */
export const unsentStore = createStore<{ unsent: Unsent | null }>(() => ({
  unsent: null,
}));

export const heldUnsent = () =>
  unsentStore.getState().unsent ?? saved.read() ?? NOTHING;

export function changeUnsent(change: (held: Unsent) => Partial<Unsent>) {
  const held = heldUnsent();
  const unsent = { ...held, ...change(held) };
  saved.write(unsent);
  unsentStore.setState({ unsent });
}

export function forgetDrafts() {
  unsentStore.setState({ unsent: null });
  return erasePhotoFile();
}
