import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { PaymentRecord } from '@smart-gas-meter/domain/wire/payments';
import { accountApi } from 'src/account/api';
import { followWaitingTokens } from 'src/account/linkedMeters';
import { fetchPaymentHistory, fetchStatements } from 'src/networking';
import { pagedResource } from 'src/stores/pagedResource';
import { usePagedResource } from './usePagedResource';

const statementsOf = pagedResource(
  'statements',
  (cursor, meterId: string) => fetchStatements(accountApi, cursor, meterId),
  statement => statement.id,
);

/** A token that the credit position has not heard of would be taken for one that has arrived. */
async function loadPayments(cursor: string | undefined, meterId: string) {
  const page = await fetchPaymentHistory(accountApi, cursor, meterId);
  if (page.items.some(({ tokenState }) => tokenState === 'Issued'))
    await followWaitingTokens();
  return page;
}

const paymentsOf = pagedResource(
  'paymentHistory',
  loadPayments,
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
