import {
  fetchPaymentHistory,
  fetchStatements,
} from 'src/networking/statements';
import { pagedResource, usePagedResource } from './usePagedResource';

const statementsOf = pagedResource(
  'statements',
  fetchStatements,
  statement => statement.id,
);

const paymentsOf = pagedResource(
  'paymentHistory',
  fetchPaymentHistory,
  payment => payment.reference,
);

export const useStatements = (meterId: string) =>
  usePagedResource(statementsOf(meterId));

export const usePaymentHistory = (meterId: string) =>
  usePagedResource(paymentsOf(meterId));
