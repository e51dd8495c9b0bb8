import type { Page } from '@smart-gas-meter/domain/wire/common';
import type { PaymentRecord } from '@smart-gas-meter/domain/wire/payments';
import type { Statement } from '@smart-gas-meter/domain/wire/statements';
import type { AccountApi } from '../client';
import { meterPath } from '../meters';

const pagesOf =
  <Item>(list: string) =>
  (api: AccountApi, cursor: string | undefined, meterId: string) =>
    api.get<Page<Item>>(`${meterPath(meterId)}/${list}`, {
      params: { cursor },
    });

export const fetchStatements = pagesOf<Statement>('statements');

export const fetchPaymentHistory = pagesOf<PaymentRecord>('payments');
