import type { Feature } from '../feature';
import type { Api } from '../http/api';
import { backOfficeRoutes } from './backOfficeRoutes';
import { counterCreditRoute } from './counterCredits';
import { placeOnReturnedMeters } from './creditOrRefund';
import { discrepancyRoutes } from './discrepancyRoutes';
import { awaitGatewayList, readGatewayList } from './gatewayList';
import { gatewayRoutes } from './gatewayRoutes';
import { historyRoute } from './history';
import { reviewGatewayList } from './catchUp';
import { sendOverchargesByToken } from './overcharges';
import { forgetOldSettlements } from './reconcile';
import { customerRoutes } from './routes';
import { settlementRoutes } from './settlementRoutes';
import { replaceTakenTokens } from './successors';
import {
  askAboutDuePayments,
  completeDueRefunds,
  pullBackDeadlines,
} from './sweep';

// A payment's steps. Each commits by itself and is safe to repeat, and the row's
// `askAt` has the sweep go on from wherever a kill left it.
//   1. start.ts    recordPayment  writes it as Created, and reserves its TID
//   2. start.ts    openCheckout   gives the gateway its copy, and makes it Pending
//   3. settle.ts   settle         takes the gateway's word, by webhook or inquiry.ts
//   4. success.ts  creditPayment  makes it a Success, with its token and ledger entry
// `tokens` then delivers it. After a restore, catchUp.ts puts it back before step 3.

export const paymentsFeature: Feature = {
  name: 'payments',
  routes(api, services) {
    customerRoutes(api, services);
    historyRoute(api, services);
    backOfficeRoutes(api, services);
    counterCreditRoute(api, services);
    discrepancyRoutes(api, services);
    settlementRoutes(api, services);
    api.register(async (scope: Api) => gatewayRoutes(scope, services));
  },
  async sweep(services) {
    await awaitGatewayList(services);
    await pullBackDeadlines(services);
    await askAboutDuePayments(services);
    await replaceTakenTokens(services);
    await completeDueRefunds(services);
    await forgetOldSettlements(services);
  },
};

/** A sweep of its own, since a long list must not hold up today's payments. */
export const gatewayListFeature: Feature = {
  name: 'gateway-list',
  async sweep(services, stopping) {
    if (!(await readGatewayList(services, stopping))) return;
    await placeOnReturnedMeters(services);
    await sendOverchargesByToken(services, stopping);
    await reviewGatewayList(services, stopping);
  },
};
