import { randomUUID } from 'node:crypto';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { Aedes } from 'aedes';
import { listenOn, LOOPBACK } from '../loopback';

export interface Broker {
  /** Holds the password, which is new at each start. */
  url: string;
  close(): Promise<void>;
}

/** An MQTT broker inside this process, on a free loopback port. */
export async function startBroker(): Promise<Broker> {
  const password = randomUUID();
  const broker = await Aedes.createBroker({
    authenticate: (_client, _name, given, done) =>
      done(null, given?.toString() === password),
  });
  const server = createServer({ noDelay: true }, broker.handle);
  const port = await listenOn(server);
  return {
    url: `mqtt://sandbox:${password}@${LOOPBACK}:${port}`,
    async close() {
      await new Promise<void>(resolve => broker.close(resolve));
      await promisify(server.close.bind(server))();
    },
  };
}
