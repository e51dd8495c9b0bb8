import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { AnsweredReceipt } from 'src/stores/receipt';
import { progressOf } from 'src/topUp/progress';
import { useClock } from './useClock';
import { useSyncedToken } from './useSyncedToken';

export const usePaymentProgress = (receipt: AnsweredReceipt) =>
  progressOf(
    receipt,
    useSyncedToken(receipt.payment.creditToken),
    useClock(5 * SECOND_MS),
  );
