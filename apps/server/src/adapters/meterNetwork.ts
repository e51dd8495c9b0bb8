import { randomUUID } from 'node:crypto';
import { Socket } from 'node:net';
import {
  commandTopic,
  reportTopic,
  serialOfTopic,
  managementTopic,
} from '@smart-gas-meter/domain/meterTopics';
import mqtt from 'mqtt';
import type { Logger } from 'pino';
import type { Settings } from '../settings';

/** A message is a command followed by its report. A promise holds back the next message until it settles. */
export type MessageListener = (
  serial: string,
  message: Buffer,
) => Promise<void> | undefined;

export interface MeterNetwork {
  /** Best effort: a command is repeated until a signed report proves it. */
  send(serial: string, command: Uint8Array): void;
  /** The same for settings, or a request for the log. */
  sendManagement(serial: string, message: Uint8Array): void;
  /** Resolves once reports are flowing. */
  listen(onMessage: MessageListener): Promise<void>;
  isConnected(): boolean;
  close(): Promise<void>;
}

/** How long a start waits for the broker before going on without it. */
const FIRST_CONNECTION_MS = 5_000;

export function connectMeterNetwork(
  settings: Settings,
  log: Logger,
): MeterNetwork {
  const client = mqtt.connect(settings.MQTT_URL, {
    protocolVersion: 4,
    clientId: `server-${randomUUID()}`,
    resubscribe: false,
    reconnectOnConnackError: true,
  });
  client.on('error', err =>
    log.warn({ err }, 'The meter network is out of reach'),
  );
  client.on('connect', () => {
    // Messages are tiny, and waiting to fill a packet adds 40 ms to each credit.
    if (client.stream instanceof Socket) client.stream.setNoDelay(true);
  });
  const topic = `${settings.MQTT_SHARED_SUBSCRIPTION ? '$share/servers/' : ''}${reportTopic('+')}`;
  const subscribe = () =>
    client.subscribeAsync(topic, { qos: 1 }).then(
      () => undefined,
      (err: unknown) =>
        log.error({ err }, 'The broker refused our subscription'),
    );

  let isGathering = false;
  /** A write for each acknowledgement is a fifth of a flood's cost, so one turn's leave together. */
  function gatherAcknowledgements() {
    if (isGathering) return;
    isGathering = true;
    const { stream } = client;
    stream.cork();
    setImmediate(() => {
      isGathering = false;
      stream.uncork();
    });
  }

  function publish(to: string, message: Uint8Array) {
    // Queued while the broker is away, commands would pile up and arrive stale.
    if (client.connected) client.publish(to, Buffer.from(message), { qos: 1 });
  }

  return {
    send: (serial, command) => publish(commandTopic(serial), command),
    sendManagement: (serial, message) =>
      publish(managementTopic(serial), message),
    async listen(onMessage) {
      // Until `done`, the client reads no more, so a backlog waits at the broker.
      client.handleMessage = ({ topic: from, payload }, done) => {
        gatherAcknowledgements();
        const room = onMessage(serialOfTopic(from), Buffer.from(payload));
        if (room) void room.then(() => done());
        else done();
      };
      await new Promise<void>(resolve => {
        setTimeout(resolve, FIRST_CONNECTION_MS).unref();
        const begin = () => void subscribe().then(resolve);
        client.on('connect', begin);
        if (client.connected) begin();
      });
    },
    isConnected: () => client.connected,
    close: () => client.endAsync(true),
  };
}
