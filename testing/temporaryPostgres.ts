import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startLocalPostgres } from '../cli/src/postgres/localPostgres';

/** A folder that PostgreSQL's own account can enter, should the tests run as root. */
export async function temporaryFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'smart-gas-meter-'));
  await chmod(folder, 0o711);
  return folder;
}

export async function startTemporaryPostgres(
  settings: Record<string, string> = {},
) {
  const folder = await temporaryFolder();
  const postgres = await startLocalPostgres(folder, settings);
  return {
    url: postgres.url,
    async discard() {
      await postgres.discard();
      await rm(folder, { recursive: true });
    },
  };
}
