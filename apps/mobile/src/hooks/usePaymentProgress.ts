import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { AnsweredReceipt } from 'src/stores/receipt';
import { progressOf } from 'src/topUp/progress';
import { useClock } from './useClock';
import { useMeterCredit } from './useMeterCredit';

export const usePaymentProgress = (receipt: AnsweredReceipt) =>
  progressOf(
    receipt,
    useMeterCredit(receipt.payment.meterId, receipt.payment.meter),
    useClock(5 * SECOND_MS),
  );
