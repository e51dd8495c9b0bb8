export interface PaymentGateway {
  baseUrl: string;
}
