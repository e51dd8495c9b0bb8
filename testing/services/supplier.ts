import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { BackOffice } from '@smart-gas-meter/sandbox/backOffice';
import { TARIFF } from '@smart-gas-meter/sandbox/demoTerms';
import { SimulatedGateway } from '@smart-gas-meter/sandbox/gateway/gateway';
import { gatewayRoutes } from '@smart-gas-meter/sandbox/gateway/gatewayRoutes';
import { connectFleet } from '@smart-gas-meter/sandbox/meters/fleet';
import { factoryState } from '@smart-gas-meter/sandbox/meters/meterState';
import { testEnvironment } from '@smart-gas-meter/server/testing/testSettings';
import { withLuhnDigit } from '@smart-gas-meter/sts/meterNumber';
import Fastify from 'fastify';
import { Cleanup } from '../../cli/src/demo/cleanup';
import { BEHIND_PROXY } from '../demoClient';
import { temporaryFolder } from '../temporaryPostgres';
import { startDebianPostgres } from './debianPostgres';
import { prepareInstance } from './instance';
import { startKannel, startSmtp } from './messengers';
import { startMosquitto } from './mosquitto';

async function serveGateway(options, cleanup) {
  const gateway = await SimulatedGateway.open({
    ...options,
    apiKey: randomUUID(),
    webhookKey: randomUUID(),
  });
  const app = Fastify({ forceCloseConnections: true }).register(
    gatewayRoutes(gateway),
  );
  cleanup.add(() => app.close());
  return {
    gateway,
    gatewayUrl: await app.listen({ host: '127.0.0.1', port: 0 }),
  };
}

function household(number, now) {
  const digits = String(number).padStart(8, '0');
  return {
    premises: {
      consumerNumber: `70${digits}`,
      customerName: `Household ${number}`,
      mobile: `+9198${digits}`,
      online: true,
      inRange: false,
      burnsDownTo: null,
    },
    state: factoryState(
      { serial: withLuhnDigit(`47${digits}`), balance: 0, tariff: TARIFF },
      now,
    ),
  };
}

async function assemble(cleanup, { meterUsers, environment }) {
  const folder = await temporaryFolder();
  cleanup.add(() => rm(folder, { recursive: true }));
  const postgres = await startDebianPostgres(folder);
  cleanup.add(postgres.discard);
  const broker = await startMosquitto(folder, meterUsers);
  cleanup.add(broker.stop);
  const kannel = await startKannel(folder);
  cleanup.add(kannel.stop);
  const smtp = await startSmtp(folder);
  cleanup.add(smtp.stop);

  const clock = {
    aheadMs: 0,
    serverErrorMs: 0,
    now: () => new Date(Date.now() + clock.aheadMs),
  };
  const instances = [];
  let turn = 0;
  const anyInstance = () => instances[turn++ % instances.length];
  const webhookUrl = () => `${anyInstance().url}/webhooks/gateway`;
  const { gateway, gatewayUrl } = await serveGateway(
    { clock, webhookUrl },
    cleanup,
  );

  for (const name of ['server-1', 'server-2']) {
    const settings = {
      ...testEnvironment,
      ...BEHIND_PROXY,
      DATABASE_URL: postgres.url,
      MQTT_URL: broker.tlsUrlFor(name),
      NODE_EXTRA_CA_CERTS: broker.certificate,
      SMS_URL: kannel.url,
      SMTP_URL: smtp.url,
      GATEWAY_URL: gatewayUrl,
      GATEWAY_API_KEY: gateway.options.apiKey,
      GATEWAY_WEBHOOK_KEY: gateway.options.webhookKey,
      SWEEP_SECONDS: '2',
      ...environment,
    };
    instances.push(await prepareInstance(settings, clock));
  }
  const stopInstances = () =>
    Promise.all(instances.map(instance => instance.stop()));
  const startInstances = () =>
    Promise.all(instances.map(instance => instance.start()));
  cleanup.add(stopInstances);
  // Together and on an empty database, so that their migrations race.
  await startInstances();

  const backOffice = new BackOffice(
    instances[0].url,
    testEnvironment.BACKOFFICE_KEY,
  );
  await backOffice.registerPlan();
  const fleet = await connectFleet({
    brokerUrl: broker.urlFor('fleet'),
    clock,
    onError() {},
  });
  cleanup.add(fleet.close);

  return {
    postgres,
    broker,
    kannel,
    smtp,
    gateway,
    fleet,
    instances,
    anyInstance,
    stopInstances,
    startInstances,
    async addMeter() {
      const record = household(fleet.all().length + 1, clock.now());
      await backOffice.registerMeter(record, clock.now());
      return fleet.add(record);
    },
    /** Restarts the instances at a later time, which meters and gateway share. */
    async skipAhead(ms) {
      await stopInstances();
      clock.aheadMs += ms;
      await startInstances();
      await fleet.reportAll();
    },
    /** The worst case: only the instances' clock is wrong, and an operator has vouched for it. */
    async setServerClockOut(ms) {
      if (ms === clock.serverErrorMs) return;
      await stopInstances();
      clock.serverErrorMs = ms;
      await startInstances();
    },
    close: () => cleanup.run(),
  };
}

/** A supplier's installation: two instances on Debian's PostgreSQL, Mosquitto, Kannel and a mail server. Meters and gateway are simulated. */
export async function startSupplier(options = {}) {
  const cleanup = new Cleanup();
  return assemble(cleanup, options).catch(async error => {
    await cleanup.run();
    throw error;
  });
}
