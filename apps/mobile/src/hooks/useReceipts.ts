import { useStore } from 'zustand';
import { type ReceiptsState, receiptStore } from 'src/stores/receiptStore';

export const useReceipts = <Part>(select: (state: ReceiptsState) => Part) =>
  useStore(receiptStore, select);
