import { EventEmitter } from 'node:events';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Registry } from 'prom-client';
import { openDatabase } from './adapters/database';
import { createHyperswitchGateway } from './adapters/gateway/hyperswitch';
import { createSmtpMail } from './adapters/mail';
import { connectMeterNetwork } from './adapters/meterNetwork';
import { migrateDatabase } from './adapters/migrations';
import { createKannelSms } from './adapters/sms';
import { createVault } from './adapters/vault';
import { runSweeps, startBackground, type Background } from './background';
import { BulkWork } from './bulkWork';
import { createCalendar } from './calendar';
import { SteadyClock } from './clock/steadyClock';
import { features } from './features';
import { guardsFor } from './guards';
import { buildApp } from './http/app';
import { requireMasterKeys } from './keys/masterKeys';
import { createLog } from './log';
import { checkRegistration } from './messages/registration';
import type { Adapters, Services } from './services';
import type { Settings } from './settings';
import { logActions } from './staff/actionLog';
import { createStsIssuer } from './adapters/tokenIssuer';

export interface Server {
  /** Not yet listening. What is added to it stands outside the API's guards. */
  app: FastifyInstance;
  services: Services;
  /** Starts the sweeps and the meter network's listener. */
  startBackground(): Promise<void>;
  runSweeps(): Promise<void>;
  /** Adds memory, CPU and event-loop figures to the metrics; once for a process. */
  reportProcessMetrics(): void;
  /** Finishes what is under way, then lets go of everything. */
  close(): Promise<void>;
}

/** Migrates the database and builds the server on the adapters that the settings name, or on those given. */
export async function createServer(
  settings: Settings,
  given: Partial<Adapters> = {},
): Promise<Server> {
  checkRegistration(settings);
  const log = given.log ?? createLog(settings.LOG_LEVEL);
  await migrateDatabase(settings.DATABASE_URL, log);
  const vault = createVault(settings);
  const db = openDatabase(settings, log);
  const clock = await requireMasterKeys({ db, vault })
    .then(
      () =>
        given.clock ??
        new SteadyClock(db, log, settings.TIME_CONFIRMED).start(),
    )
    .catch(async (refusal: unknown) => {
      await db.$client.end();
      throw refusal;
    });
  const services: Services = {
    settings,
    log,
    db,
    calendar: createCalendar(settings.TIME_ZONE),
    vault,
    metrics: new Registry(),
    bulkWork: new BulkWork(),
    wakeUps: new EventEmitter(),
    clock,
    gateway: given.gateway ?? createHyperswitchGateway(settings),
    tokenIssuer: given.tokenIssuer ?? createStsIssuer(vault),
    meterNetwork: given.meterNetwork ?? connectMeterNetwork(settings, log),
    sms: given.sms ?? createKannelSms(settings.SMS_URL),
    mail: given.mail ?? createSmtpMail(settings),
  };
  const app = buildApp(services, guardsFor(services), api => {
    logActions(api, services);
    for (const feature of features) feature.routes?.(api, services);
  });
  let background: Background | undefined;
  return {
    app,
    services,
    async startBackground() {
      background = await startBackground(services);
    },
    runSweeps: () => background?.runSweeps() ?? runSweeps(services),
    reportProcessMetrics: () =>
      collectDefaultMetrics({ register: services.metrics }),
    async close() {
      await app.close();
      await background?.stop();
      await services.meterNetwork.close();
      await services.db.$client.end();
    },
  };
}
