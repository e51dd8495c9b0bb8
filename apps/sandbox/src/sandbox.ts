import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { BackOffice } from './backOffice';
import { SimulatedGateway } from './gateway/gateway';
import { openInbox, type Inbox } from './inbox/inbox';
import { startMailServer } from './inbox/mailServer';
import { startBroker } from './meters/broker';
import { connectFleet, type Fleet } from './meters/fleet';
import { liveOneBeat } from './meters/dailyUse';
import { openClock, type MovableClock } from './movableClock';
import { openStore } from './store';

export interface SandboxOptions {
  databaseUrl: string;
  backOffice: BackOffice;
  webhookUrl: string;
  /** Hears failures of work that no caller is waiting for. */
  onError(error: unknown): void;
}

/** The outside world, simulated. Its passwords and keys are new at each start. */
export interface Sandbox {
  clock: MovableClock;
  fleet: Fleet;
  gateway: SimulatedGateway;
  inbox: Inbox;
  backOffice: BackOffice;
  brokerUrl: string;
  mailUrl: string;
  smsPassword: string;
  /** Once the server is listening for reports: sets the meters and the gateway going. */
  start(): Promise<void>;
  close(): Promise<void>;
}

const BEAT_MS = 5 * SECOND_MS;

export async function openSandbox(options: SandboxOptions): Promise<Sandbox> {
  const { backOffice, onError } = options;
  const store = await openStore(options.databaseUrl);
  const clock = await openClock(store.shelf('clock'));
  const inbox = await openInbox(store.shelf('message'), clock);
  const gateway = await SimulatedGateway.open({
    clock,
    shelf: store.shelf('payment'),
    apiKey: randomUUID(),
    webhookKey: randomUUID(),
    webhookUrl: () => options.webhookUrl,
  });
  const mail = await startMailServer(inbox);
  const broker = await startBroker();
  const fleet = await connectFleet({
    brokerUrl: broker.url,
    clock,
    shelf: store.shelf('meter'),
    onError,
  });

  const beat = () =>
    Promise.all([
      gateway.webhooks.retryDue(),
      ...fleet.all().map(meter => liveOneBeat(meter, clock.now())),
    ]).catch(onError);
  let beats: NodeJS.Timeout | undefined;

  return {
    clock,
    fleet,
    gateway,
    inbox,
    backOffice,
    brokerUrl: broker.url,
    mailUrl: mail.url,
    smsPassword: randomUUID(),
    async start() {
      await fleet.reportAll();
      await backOffice.untilHeard(fleet.all()).catch(onError);
      beats = setInterval(() => void beat(), BEAT_MS);
    },
    async close() {
      clearInterval(beats);
      await fleet.close();
      await Promise.all([broker.close(), mail.close(), store.close()]);
    },
  };
}
