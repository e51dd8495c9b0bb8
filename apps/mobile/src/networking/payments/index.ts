import type { MeterQuery } from '@smart-gas-meter/domain/consumerNumber';
import type {
  Payment,
  PaymentRequest,
  QuickPayMeter,
} from '@smart-gas-meter/domain/wire/payments';
import type { AccountApi, PublicApi } from '../client';

export const lookUpMeter = (api: PublicApi, query: MeterQuery) =>
  api.post<QuickPayMeter>('/quickpay/lookup', query);

export const createPayment = (
  api: PublicApi | AccountApi,
  request: PaymentRequest,
) => api.post<Payment>('/payments', request);

/** `returned` has the server ask the gateway at once. */
export const fetchPayment = (
  api: PublicApi | AccountApi,
  payment: Payment,
  returned: boolean,
) =>
  api.get<Payment>(`/payments/${payment.id}`, {
    params: returned ? { returned } : undefined,
  });

export const cancelPayment = (api: PublicApi | AccountApi, payment: Payment) =>
  api.post<Payment>(`/payments/${payment.id}/cancel`);
