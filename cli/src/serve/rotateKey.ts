import { openDatabase } from '@smart-gas-meter/server/adapters/database';
import { createVault } from '@smart-gas-meter/server/adapters/vault';
import type { KeyHolder } from '@smart-gas-meter/server/keys/masterKeys';
import { rotateMasterKey } from '@smart-gas-meter/server/keys/rotation';
import { createLog } from '@smart-gas-meter/server/log';
import { logCommand } from '@smart-gas-meter/server/staff/commandLog';
import { CommandError } from '../commandError';
import { explainFailure, productionSettings } from './productionSettings';

const MOST_NAMED = 10;

async function resealAll(holder: KeyHolder) {
  const { resealed, unopenedSerials } = await rotateMasterKey(holder);
  console.log(`Meters sealed with MASTER_KEY: ${resealed}`);
  if (unopenedSerials.length > 0) {
    throw new CommandError(
      `Meters that no key opens: ${unopenedSerials.length}, such as ${unopenedSerials.slice(0, MOST_NAMED).join(', ')}. Add their key to OTHER_MASTER_KEYS, and run this again.`,
    );
  }
}

export async function rotateKey(
  environment: NodeJS.ProcessEnv,
  why?: string,
): Promise<void> {
  const settings = productionSettings(environment);
  const db = openDatabase(settings, createLog(settings.LOG_LEVEL));
  const command = { call: 'rotate-key', what: 'Rotate the master key', why };
  await logCommand(db, command, () =>
    resealAll({ db, vault: createVault(settings) }),
  )
    .catch(explainFailure)
    .finally(() => db.$client.end());
  console.log(
    settings.OTHER_MASTER_KEYS.length > 0
      ? 'OTHER_MASTER_KEYS can now be removed.'
      : "No meter changed key, since OTHER_MASTER_KEYS is not set here. If the server's settings have changed, load them and run this again.",
  );
}
