import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { startDemoProcess } from '../../../testing/demoProcess';
import { temporaryFolder } from '../../../testing/temporaryPostgres';
import { startLocalPostgres } from '../postgres/localPostgres';

const SLOW = { timeout: 180_000 };
let folder;
const running = [];

beforeAll(async () => {
  folder = await temporaryFolder();
});
afterEach(() => Promise.all(running.splice(0).map(demo => demo.stop())));
afterAll(async () => {
  // A failed test may have left a killed demo's PostgreSQL running.
  await (await startLocalPostgres(folder)).discard();
  await rm(folder, { recursive: true });
});

async function start(environment = {}) {
  const demo = await startDemoProcess({
    environment: { DATA_DIR: folder, ...environment },
  });
  running.push(demo);
  return demo;
}

const postgresIsRunning = () =>
  existsSync(join(folder, 'postgres/cluster/postmaster.pid'));

test(
  'it prints one loopback address, seeds each status, and leaves nothing after Ctrl-C',
  SLOW,
  async () => {
    const noPages = await mkdtemp(join(folder, 'pages-'));
    const demo = await start({
      BACKOFFICE_KEY: '',
      DEMO_APP_DIR: noPages,
      DEMO_PAGE_DIR: noPages,
    });
    expect(demo.output()).toMatch(
      /^The demo is ready at http:\/\/127\.0\.0\.1:\d+ .*\n$/,
    );
    expect((await demo.call('GET', '/health')).status).toBe(200);

    const { meters } = await demo.sandbox.control('GET', '/meters');
    const customer = await demo.addCustomer();
    const statuses = [];
    for (const meter of meters)
      statuses.push((await customer.link(meter)).status);
    expect(statuses).toEqual([
      'Active',
      'LowBalance',
      'ValveClosed',
      'Offline',
      'Tamper',
    ]);
    expect(meters.map(meter => meter.status)).toEqual(statuses);

    const secrets = join(folder, 'secrets.json');
    const token = JSON.parse(await readFile(secrets, 'utf8')).BACKOFFICE_KEY;
    expect(
      await demo.must('GET', '/backoffice/audit', { token }),
    ).toMatchObject({ faults: [] });
    expect((await stat(secrets)).mode & 0o077).toBe(0);

    expect(postgresIsRunning()).toBe(true);
    expect(await demo.stop('SIGINT')).toBe(0);
    expect(postgresIsRunning()).toBe(false);
  },
);

test(
  'after kill -9 the next start has lost nothing, and finishes what was under way',
  SLOW,
  async () => {
    const first = await start();
    const customer = await first.addCustomer();
    const meter = await first.sandbox.addMeter({ balance: 0 });
    const spent = await first.topUp(meter, 200);
    await first.sandbox.advanceClock(60);
    await first.sandbox.setMeter(meter, { online: false });
    const unheard = await first.startPayment(meter, 500);
    await first.sandbox.settle(unheard, 'Success', 0);
    const plan = { id: 'home-prepaid', lowBalanceDefault: '150.00' };
    await first.backOffice('POST', '/backoffice/plans', plan);
    await first.stop('SIGKILL');

    const second = await start();
    const { sandbox } = second;
    expect((await sandbox.control('GET', '/clock')).aheadSeconds).toBe(60);
    expect((await sandbox.control('GET', '/meters')).meters).toHaveLength(6);
    expect(await sandbox.inbox(customer.identifier)).toHaveLength(1);
    expect(await second.backOffice('GET', '/backoffice/plans')).toMatchObject({
      plans: [plan],
    });
    expect(
      (await second.call('GET', '/meters', { token: customer.token })).status,
    ).toBe(200);
    expect((await sandbox.keyIn(meter, spent.creditToken.token)).outcome).toBe(
      'Used',
    );

    await sandbox.setMeter(meter, { online: true });
    await sandbox.advanceClock(15 * 60);
    await second.paymentWhen(unheard, payment => payment.creditedAt);
    expect((await sandbox.meter(meter)).creditTotal).toBe('700.05248');
  },
);

test(
  'a port or folder in use gets a clear message, and another of each runs alongside',
  SLOW,
  async () => {
    const demo = await start();
    const { port } = new URL(demo.url);
    await expect(start({ PORT: port })).rejects.toThrow(
      `exited with 1: Port ${port} is in use. Stop what is using it, or set PORT to another.\n`,
    );
    await expect(start()).rejects.toThrow(
      `exited with 1: Another demo is using ${folder}.`,
    );

    const beside = await startDemoProcess();
    running.push(beside);
    const meter = await beside.sandbox.addMeter();
    const body = { consumerNumber: meter.consumerNumber };
    expect(
      (await beside.call('POST', '/quickpay/lookup', { body })).status,
    ).toBe(200);
    expect((await demo.call('POST', '/quickpay/lookup', { body })).status).toBe(
      404,
    );
  },
);

test(
  'a wrong setting is named, and nothing is left running',
  SLOW,
  async () => {
    await expect(start({ PORT: 'eighty' })).rejects.toThrow('PORT must be');
    await expect(start({ MAIL_FROM: 'nobody' })).rejects.toThrow(
      'MAIL_FROM is wrong',
    );
    expect(postgresIsRunning()).toBe(false);
  },
);
