import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer } from '@smart-gas-meter/server/testing/testServer';
import { Command } from 'commander';
import { vi } from 'vitest';
import { backOfficeCommands } from '../cli/src/backoffice';
import { CommandError } from '../cli/src/commandError';

/** Runs a back-office command in this process, and gives what a terminal would show. */
export async function run(...words) {
  const shown = { out: '', err: '' };
  const spies = [
    vi
      .spyOn(console, 'log')
      .mockImplementation(line => (shown.out += `${line}\n`)),
    vi
      .spyOn(console, 'error')
      .mockImplementation(line => (shown.err += `${line}\n`)),
    vi.spyOn(process.stderr, 'write').mockImplementation((text, done) => {
      shown.err += text;
      done?.();
    }),
  ];
  const program = new Command().exitOverride();
  for (const addCommands of backOfficeCommands) addCommands(program);
  try {
    await program.parseAsync(words, { from: 'user' });
    return { ...shown, status: process.exitCode ?? 0 };
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    return { ...shown, err: shown.err + error.message, status: 1 };
  } finally {
    process.exitCode = undefined;
    for (const spy of spies) spy.mockRestore();
  }
}

/** A listening test server, with the back-office commands pointed at it. */
export async function openBackOfficeDesk(options) {
  const server = await startTestServer(options);
  const folder = await mkdtemp(join(tmpdir(), 'imports-'));
  vi.stubEnv(
    'SERVER_URL',
    await server.app.listen({ host: '127.0.0.1', port: 0 }),
  );
  vi.stubEnv('BACKOFFICE_KEY', server.settings.BACKOFFICE_KEY);
  return {
    ...server,
    run,
    async importText(kind, text, ...options) {
      const file = join(folder, `${kind}.csv`);
      await writeFile(file, text);
      return run('import', kind, file, ...options);
    },
    async close() {
      vi.unstubAllEnvs();
      await server.close();
      await rm(folder, { recursive: true });
    },
  };
}
