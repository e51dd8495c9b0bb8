import type {
  Payment,
  PaymentRequest,
  QuickPayMeter,
} from '@smart-gas-meter/domain/wire/payments';
import { accountApi, publicApi } from '../client';

/** A guest's calls carry no session, even on a phone that has one. */
const apiFor = ({ guest }: { guest: boolean }) =>
  guest ? publicApi : accountApi;

export const lookUpMeter = (consumerNumber: string) =>
  publicApi.post<QuickPayMeter>('/quickpay/lookup', { consumerNumber });

export const createPayment = (request: PaymentRequest) =>
  apiFor(request).post<Payment>('/payments', request);

/** `returned` has the server ask the gateway at once. */
export const fetchPayment = (payment: Payment, returned: boolean) =>
  apiFor(payment).get<Payment>(`/payments/${payment.id}`, {
    params: returned ? { returned } : undefined,
  });

export const cancelPayment = (payment: Payment) =>
  apiFor(payment).post<Payment>(`/payments/${payment.id}/cancel`);
