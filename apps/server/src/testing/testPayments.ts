import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  decodeCommand,
  encodeCommand,
} from '@smart-gas-meter/domain/meterFrames';
import { SimulatedGateway } from '@smart-gas-meter/sandbox/gateway/gateway';
import { gatewayRoutes } from '@smart-gas-meter/sandbox/gateway/gatewayRoutes';
import Fastify from 'fastify';
import { takeReports } from '../reports/takeReports';
import { startTestServer } from './testServer';
import { testEnvironment } from './testSettings';

const LOOPBACK = { host: '127.0.0.1', port: 0 };

/**
 * A test server whose real gateway adapter speaks HTTP to the simulated
 * gateway. That sends a webhook only when a test asks for one.
 */
export async function startPaymentServer({ environment, ...options } = {}) {
  const simulated = await SimulatedGateway.open({
    apiKey: testEnvironment.GATEWAY_API_KEY,
    webhookKey: testEnvironment.GATEWAY_WEBHOOK_KEY,
    webhookUrl: () => `${url}/webhooks/gateway`,
    clock: { now: () => server.clock.now() },
  });
  await simulated.setSwitches({ loseWebhooks: true });
  const gatewayCalls = [];
  const host = Fastify({ forceCloseConnections: true });
  host.addHook('onRequest', async ({ method, url }) => {
    gatewayCalls.push(`${method} ${url}`);
  });
  await host.register(gatewayRoutes(simulated));
  const server = await startTestServer({
    ...options,
    environment: {
      GATEWAY_URL: await host.listen(LOOPBACK),
      PAYMENTS_PER_MINUTE: '1000',
      ...environment,
    },
  });
  const url = await server.app.listen(LOOPBACK);

  /** As a guest, unless a `user` is given. */
  const requestPayment = (meter, { user, address, ...fields } = {}) =>
    server.call('POST', '/payments', {
      token: user?.token,
      address,
      body: {
        requestId: randomUUID(),
        meterId: meter.id,
        amount: 500,
        guest: !user,
        ...fields,
      },
    });

  async function startPayment(meter, fields) {
    const { status, body } = await requestPayment(meter, fields);
    if (status !== 200) throw new Error(body.message);
    return body;
  }

  /** Sets the gateway's record, and gives how many of its webhooks were acknowledged. */
  async function gatewaySays(
    payment,
    outcome,
    { webhooks = 1, ...fields } = {},
  ) {
    const record = await simulated.setOutcome(payment.gatewayRef, outcome);
    return simulated.announce(Object.assign(record, fields), webhooks);
  }

  const receipt = async (payment, user) =>
    (
      await server.call('GET', `/payments/${payment.id}`, {
        token: user?.token,
      })
    ).body;

  /** The meter's answer to a command to enter these digits, or to read its register. */
  function exchangeWith(meter, token = null, nonce = randomBytes(8)) {
    const command = encodeCommand({ seq: 1, nonce, token });
    return {
      command,
      report: meter.device.answer(command, server.clock.now()),
    };
  }

  const hear = (meter, { command, report }, channel = 'network') =>
    takeReports(server.services, channel, [
      { serial: meter.serial, message: Buffer.concat([command, report]) },
    ]);

  return {
    ...server,
    exchangeWith,
    hear,
    /** Has the meter answer, and the server hear it. */
    enter: (meter, token, channel) =>
      hear(meter, exchangeWith(meter, token), channel),
    /** The meter comes online, and answers each token that it is then sent. */
    async deliverAll(meter) {
      const { sent } = server.meterNetwork;
      let heard = sent.length;
      await hear(meter, exchangeWith(meter));
      while (heard < sent.length) {
        const { serial, command } = sent[heard++];
        if (serial === meter.serial)
          await hear(meter, exchangeWith(meter, decodeCommand(command).token));
      }
    },
    /** The digits of each command sent to the meter so far. */
    sentTo: ({ serial }) =>
      server.meterNetwork.sent
        .filter(sent => sent.serial === serial)
        .map(({ command }) => decodeCommand(command).token),
    cancel: async (payment, user) =>
      (
        await server.call('POST', `/payments/${payment.id}/cancel`, {
          token: user?.token,
        })
      ).body,
    faults: async () =>
      (await server.backOffice('GET', '/backoffice/audit')).body.faults,
    noticesOf: async ({ token }) =>
      (await server.call('GET', '/notices', { token })).body.notices,
    waitingOn: async (meter, { token }) =>
      (await server.call('GET', `/meters/${meter.id}`, { token })).body
        .waitingCredit,
    url,
    simulated,
    gatewayCalls,
    requestPayment,
    startPayment,
    gatewaySays,
    receipt,
    /** The receipt of a payment that has just succeeded. */
    async pay(meter, fields) {
      const payment = await startPayment(meter, fields);
      await gatewaySays(payment, 'Success');
      return receipt(payment, fields?.user);
    },
    /** As a restart of the database does. */
    async dropConnections() {
      const pool = server.db.$client;
      const [idle, other] = [await pool.connect(), await pool.connect()];
      const dropped = once(pool, 'error');
      idle.release();
      await other.query('select pg_terminate_backend($1)', [idle.processID]);
      other.release();
      await dropped;
    },
    async sweepAfter(ms) {
      server.clock.advance(ms);
      await server.runSweeps();
    },
    async close() {
      await server.close();
      await host.close();
    },
  };
}
