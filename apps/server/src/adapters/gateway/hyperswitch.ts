import type { Settings } from '../../settings';
import type { PaymentGateway } from './paymentGateway';

export function createHyperswitchGateway(settings: Settings): PaymentGateway {
  return { baseUrl: settings.GATEWAY_URL };
}
