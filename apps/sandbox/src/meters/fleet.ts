import { Socket } from 'node:net';
import {
  commandTopic,
  reportTopic,
  serialOfTopic,
  managementTopic,
} from '@smart-gas-meter/domain/meterTopics';
import type { Clock } from '@smart-gas-meter/domain/time';
import { connectAsync } from 'mqtt';
import { keepNothing, type Shelf } from '../store';
import { FleetMeter, type StoredMeter, type Surroundings } from './fleetMeter';

export interface FleetOptions {
  brokerUrl: string;
  clock: Clock;
  shelf?: Shelf<StoredMeter>;
  /** Hears failures of work that no caller is waiting for. */
  onError(error: unknown): void;
}

export interface Fleet {
  all(): FleetMeter[];
  find(serial: string): FleetMeter | undefined;
  /** Stores a new meter, which reports at once if it is online. */
  add(meter: StoredMeter): Promise<FleetMeter>;
  reportAll(): Promise<void>;
  close(): Promise<void>;
}

const RECONNECT_MS = 500;

/** Simulated meters that share one MQTT connection. */
export async function connectFleet({
  brokerUrl,
  clock,
  shelf = keepNothing(),
  onError,
}: FleetOptions): Promise<Fleet> {
  const stored = await shelf.load();
  const client = await connectAsync(
    brokerUrl,
    { reconnectPeriod: RECONNECT_MS },
    false,
  );
  const around: Surroundings = {
    clock,
    shelf,
    // A meter with no signal keeps no backlog: its next report holds all that was missed.
    publish(serial, { command, report }) {
      if (!client.connected) return;
      const message = Buffer.concat([command, report]);
      client.publish(reportTopic(serial), message, { qos: 1 });
    },
  };
  const meters = new Map(
    stored.map(meter => [meter.state.serial, new FleetMeter(meter, around)]),
  );
  const all = () => [...meters.values()];

  async function reportAll() {
    const online = all().filter(meter => meter.premises.online);
    await Promise.all(online.map(meter => meter.report()));
  }

  /** Else each report would wait 40 ms behind the acknowledgement before it. */
  function sendWithoutDelay() {
    if (client.stream instanceof Socket) client.stream.setNoDelay(true);
  }

  sendWithoutDelay();
  client.on('error', onError);
  client.on('connect', () => {
    sendWithoutDelay();
    reportAll().catch(onError);
  });
  client.on('message', (topic, command) => {
    meters.get(serialOfTopic(topic))?.hearFromNetwork(command).catch(onError);
  });
  await client.subscribeAsync([commandTopic('+'), managementTopic('+')], {
    qos: 1,
  });

  return {
    all,
    find: serial => meters.get(serial),
    async add(record) {
      const meter = new FleetMeter(record, around);
      meters.set(meter.serial, meter);
      await meter.report();
      return meter;
    },
    reportAll,
    close: () => client.endAsync(true),
  };
}
