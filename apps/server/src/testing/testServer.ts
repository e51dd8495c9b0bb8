import { createLog } from '../log';
import { createServer } from '../server';
import { readSettings } from '../settings';
import { createTestDatabase } from './testDatabase';
import { emptyGateway } from './testGateway';
import { testEnvironment } from './testSettings';

/** Stands still until it is moved. */
function stoppedClock(start) {
  let ms = new Date(start).getTime();
  return {
    now: () => new Date(ms),
    advance: by => void (ms += by),
    set: to => void (ms = new Date(to).getTime()),
  };
}

/** Keeps the commands sent, and lets a test speak as a meter. */
function recordedNetwork() {
  const network = {
    sent: [],
    management: [],
    hear: () => {
      throw new Error('Call startBackground() before speaking as a meter');
    },
    send: (serial, command) => void network.sent.push({ serial, command }),
    sendManagement: (serial, message) =>
      void network.management.push({ serial, message }),
    listen: async onMessage => void (network.hear = onMessage),
    isConnected: () => true,
    close: async () => {},
  };
  return network;
}

/**
 * The real server on a real database, with no sandbox: messages and commands
 * are recorded, and nothing runs in the background unless a test starts it.
 */
export async function startTestServer({
  environment = {},
  adapters = {},
  now = '2027-01-06T06:30:00Z',
  database: given,
} = {}) {
  const database = given ?? (await createTestDatabase());
  const settings = readSettings({
    ...testEnvironment,
    DATABASE_URL: database.url,
    ...environment,
  });
  const messages = [];
  const logLines = [];
  const server = await createServer(settings, {
    clock: stoppedClock(now),
    log: createLog(settings.LOG_LEVEL, {
      write: line => void logLines.push(line),
    }),
    meterNetwork: recordedNetwork(),
    gateway: environment.GATEWAY_URL ? undefined : emptyGateway,
    sms: { send: async (to, text) => void messages.push({ to, text }) },
    mail: {
      send: async (to, subject, text) =>
        void messages.push({ to, subject, text }),
    },
    ...adapters,
  });
  await server.app.ready();

  async function call(method, url, { body, token, headers, address } = {}) {
    const response = await server.app.inject({
      method,
      url,
      payload: body,
      remoteAddress: address,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const isJson =
      response.headers['content-type']?.includes('json') && response.body;
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  }

  /** A sweep logs its failures and goes on; a test wants to hear of them. */
  async function runSweeps() {
    const from = logLines.length;
    await server.runSweeps();
    const failure = logLines
      .slice(from)
      .find(line => line.includes('A sweep failed'));
    if (failure) throw new Error(failure);
  }

  return {
    ...server,
    ...server.services,
    messages,
    logLines,
    call,
    runSweeps,
    backOffice: (method, url, body) =>
      call(method, url, { body, token: settings.BACKOFFICE_KEY }),
    async close() {
      await server.close();
      await database.drop();
    },
  };
}
