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

export const usePaymentHistory = (meterId: string) =>
  usePagedResource(paymentsOf(meterId));
