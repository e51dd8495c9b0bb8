import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { useStore } from 'zustand';
import { checkEarlierSends } from 'src/complaints/earlierSends';
import {
  arrivalStore,
  attemptStore,
  sendWhatIsDue,
} from 'src/complaints/sending';
import { heldUnsent, unsentStore } from 'src/stores/complaintDrafts';
import { useRepeat } from './useRepeat';
import { useAccountId } from './useSession';

const RETRY_MS = 10 * SECOND_MS;

export function useUnsent() {
  useStore(unsentStore);
  return heldUnsent();
}

export const useAttempt = (item?: { requestId: string }) =>
  useStore(attemptStore, attempts => item && attempts[item.requestId]);

/** The id of the complaint that a draft has become. */
export const useArrival = (draftId: string) =>
  useStore(arrivalStore, arrivals => arrivals[draftId]);

/** Nothing is awaited, so a slow photo never puts off the next try of a leak report. */
function workOutbox() {
  void checkEarlierSends();
  void sendWhatIsDue();
}

/** Keeps trying on whatever screen the customer is. */
export function useComplaintOutbox() {
  const accountId = useAccountId();
  useRepeat(workOutbox, accountId ? RETRY_MS : null, accountId);
}
