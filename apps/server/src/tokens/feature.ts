import type { Feature } from '../feature';
import { tokenRoutes } from './routes';
import { resendDueTokens } from './sweep';
import { textWaitingTokens } from './texts';

export const tokensFeature: Feature = {
  name: 'tokens',
  routes: tokenRoutes,
  async sweep(services) {
    await resendDueTokens(services);
    await textWaitingTokens(services);
  },
};
