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

test('commands that work on the database directly are in the action log', async () => {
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
