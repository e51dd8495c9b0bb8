import { tmpdir } from 'node:os';
import { startTestServer } from '@smart-gas-meter/server/testing/testServer';
import { testEnvironment } from '@smart-gas-meter/server/testing/testSettings';
import { Command } from 'commander';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addArchiveCommand } from './archive';
import { addStaffCommands } from './backoffice/staff';
import { addServeCommand } from './serve/command';

function run(...words) {
  const program = new Command().exitOverride();
  addArchiveCommand(program);
  addServeCommand(program);
  addStaffCommands(program);
  return program.parseAsync(words, { from: 'user' });
}

async function startServerAndShell() {
  const server = await startTestServer();
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => {
    printed.mockRestore();
    vi.unstubAllEnvs();
    return server.close();
  });
  const { DATABASE_URL } = server.settings;
  const environment = {
    ...testEnvironment,
    DATABASE_URL,
    GATEWAY_URL: 'http://127.0.0.1',
  };
  for (const [name, value] of Object.entries(environment))
    vi.stubEnv(name, value);
  return { server, printed };
}

test('rotate-key lets the old key go only when it was run with both keys', async () => {
  const { printed } = await startServerAndShell();

  await run('rotate-key');
  expect(printed.mock.lastCall[0]).toMatch(/^No meter changed key/);

  vi.stubEnv('MASTER_KEY', '33'.repeat(32));
  vi.stubEnv('OTHER_MASTER_KEYS', testEnvironment.MASTER_KEY);
  await run('rotate-key');
  expect(printed).toHaveBeenLastCalledWith(
    'OTHER_MASTER_KEYS can now be removed.',
  );
});

test('commands that work on the database directly are in the action log', async () => {
  const { server } = await startServerAndShell();

  await run('rotate-key', '--why', 'Yearly');
  await run('archive-readings', tmpdir(), '--before', '2001-01-01', '--remove');
  vi.stubEnv('MASTER_KEY', '33'.repeat(32));
  await expect(run('rotate-key')).rejects.toThrow('MASTER_KEY is wrong');

  const { body } = await server.backOffice(
    'GET',
    '/backoffice/actions?by=command',
  );
  expect(body.items).toMatchObject([
    { call: 'rotate-key', why: null, outcome: 'Unknown' },
    { call: 'archive-readings', details: { remove: true }, outcome: 'Done' },
    { call: 'rotate-key', why: 'Yearly', outcome: 'Done' },
  ]);
});
