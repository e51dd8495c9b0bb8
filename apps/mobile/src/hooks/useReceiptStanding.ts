import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { AnsweredReceipt } from 'src/topUp/receipt';
import { standingOf } from 'src/topUp/standing';
import { useClock } from './useClock';
import { useSyncedToken } from './useSyncedToken';

export const useReceiptStanding = (receipt: AnsweredReceipt) =>
  standingOf(
    receipt,
    useSyncedToken(receipt.payment.creditToken),
    useClock(5 * SECOND_MS),
  );
