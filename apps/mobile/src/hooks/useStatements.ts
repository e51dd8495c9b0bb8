import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { PaymentRecord } from '@smart-gas-meter/domain/wire/payments';
import { accountApi } from 'src/account/api';
import { fetchPaymentHistory, fetchStatements } from 'src/networking';
import { pagedResource } from 'src/stores/pagedResource';
import { usePagedResource } from './usePagedResource';

const statementsOf = pagedResource(
  'statements',
  (cursor, meterId: string) => fetchStatements(accountApi, cursor, meterId),
  statement => statement.id,
);

const paymentsOf = pagedResource(
  'paymentHistory',
  (cursor, meterId: string) => fetchPaymentHistory(accountApi, cursor, meterId),
  payment => payment.reference,
);

export const useStatements = (meterId: string) =>
  usePagedResource(statementsOf(meterId));

const HISTORY_REFRESH_MS = { settled: 30 * SECOND_MS, moving: 5 * SECOND_MS };

const isMoving = ({ status, tokenState }: PaymentRecord) =>
  status === 'Pending' || tokenState === 'Issued';

export function usePaymentHistory(meterId: string) {
  const history = paymentsOf(meterId);
  const moving = history.firstPage.peek()?.data.items.some(isMoving);
  return usePagedResource(
    history,
    HISTORY_REFRESH_MS[moving ? 'moving' : 'settled'],
  );
}
