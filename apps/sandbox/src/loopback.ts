import { once } from 'node:events';
import type { Server } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Listens, and gives the port: a free one unless `port` names it. */
export async function listenOn(server: Server, port = 0, host = LOOPBACK) {
  await once(server.listen(port, host), 'listening');
  const address = server.address();
  return typeof address === 'object' && address ? address.port : port;
}
