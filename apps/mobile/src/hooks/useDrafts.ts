import { useStore } from 'zustand';
import {
  draftAbout,
  heldUnsent,
  unsentStore,
} from 'src/stores/complaintDrafts';
import type { ComplaintSubject } from 'src/types/complaints';

function useUnsent() {
  useStore(unsentStore);
  return heldUnsent();
}

export const useDrafts = () => useUnsent().drafts;

export function useDraft(subject: ComplaintSubject) {
  useStore(unsentStore);
  return draftAbout(subject);
}

export const useUnsentNote = (complaintId: string) =>
  useUnsent().notes[complaintId];
