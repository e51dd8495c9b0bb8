import { GatewayFault } from '../adapters/gateway/paymentGateway';

async function* nothing() {}
async function fault() {
  throw new GatewayFault('This test has no gateway');
}

/** For a server with no sandbox: it has no payments, and keeps any record that it is given. */
export const emptyGateway = {
  open: fault,
  read: fault,
  cancel: fault,
  refund: fault,
  keep: async ({ copy }) => copy,
  listPayments: nothing,
  listRefunds: nothing,
  readWebhook: () => null,
};
