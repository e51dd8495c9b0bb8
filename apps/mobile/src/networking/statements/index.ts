import type { Page } from '@smart-gas-meter/domain/wire/common';
import type { PaymentRecord } from '@smart-gas-meter/domain/wire/payments';
import type { Statement } from '@smart-gas-meter/domain/wire/statements';
import { accountApi } from '../client';

const pagesOf =
  <Item>(list: string) =>
  (cursor: string | undefined, meterId: string) =>
    accountApi.get<Page<Item>>(
      `/meters/${encodeURIComponent(meterId)}/${list}`,
      { params: { cursor } },
    );

export const fetchStatements = pagesOf<Statement>('statements');

export const fetchPaymentHistory = pagesOf<PaymentRecord>('payments');
