import { useStore } from 'zustand';
import { isAnswered } from 'src/stores/receipt';
import { type ReceiptsState, receiptStore } from 'src/stores/receiptStore';
import { useAccountId } from './useSession';

export const useReceipts = <Part>(select: (state: ReceiptsState) => Part) =>
  useStore(receiptStore, select);

/** Newest first. An account's own show only while it is signed in. */
export function useKeptReceipts() {
  const signedIn = Boolean(useAccountId());
  return useReceipts(state => state.receipts)
    .filter(isAnswered)
    .filter(({ payment, setAside }) => setAside && (payment.guest || signedIn))
    .reverse();
}
