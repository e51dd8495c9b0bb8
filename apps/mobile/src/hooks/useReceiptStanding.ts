import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { Payment } from '@smart-gas-meter/domain/wire/payments';
import { standingOf } from 'src/topUp/standing';
import { useClock } from './useClock';
import { useSyncedToken } from './useSyncedToken';

export const useReceiptStanding = (payment: Payment) =>
  standingOf(
    payment,
    useSyncedToken(payment.creditToken),
    useClock(5 * SECOND_MS),
  );
