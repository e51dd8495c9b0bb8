import type { Feature } from '../feature';
import { deliveryJob } from './delivery';
import { tokenRoutes } from './routes';
import { resendDueTokens, textWaitingTokens } from './sweep';

export const tokensFeature: Feature = {
  name: 'tokens',
  routes: tokenRoutes,
  jobs: [deliveryJob],
  async sweep(services) {
    await resendDueTokens(services);
    await textWaitingTokens(services);
  },
};
