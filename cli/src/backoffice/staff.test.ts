import { startTestServer } from '@smart-gas-meter/server/testing/testServer';
import { Command } from 'commander';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addStaffCommands } from './staff';

test('staff are added and removed by command, with the reason logged', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  vi.stubEnv(
    'SERVER_URL',
    await server.app.listen({ host: '127.0.0.1', port: 0 }),
  );
  vi.stubEnv('BACKOFFICE_KEY', server.settings.BACKOFFICE_KEY);
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  async function run(...words) {
    printed.mockClear();
    const program = new Command();
    addStaffCommands(program);
    await program.parseAsync(words, { from: 'user' });
    return printed.mock.calls.join('\n');
  }

  await run('staff', 'add', 'First@gas.example', 'First Admin', 'Admin');
  expect(await run('staff', 'list')).toMatch(/first@gas.example +Admin/);
  await run('staff', 'remove', 'FIRST@gas.example', '--why', 'Has left');
  expect(await run('staff', 'list')).toBe('There are no staff yet.');
  expect(await run('actions', '--by', 'key')).toMatch(
    /Remove a member.*first@gas.example +Done +Has left/,
  );
  await expect(run('staff', 'remove', 'first@gas.example')).rejects.toThrow(
    'is not a member',
  );
});
