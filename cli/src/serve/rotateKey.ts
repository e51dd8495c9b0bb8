import { openDatabase } from '@smart-gas-meter/server/adapters/database';
import { createVault } from '@smart-gas-meter/server/adapters/vault';
import { rotateMasterKey } from '@smart-gas-meter/server/keys/rotation';
import { createLog } from '@smart-gas-meter/server/log';
import { CommandError } from '../commandError';
import { explainFailure, productionSettings } from './productionSettings';

const MOST_NAMED = 10;

export async function rotateKey(environment: NodeJS.ProcessEnv): Promise<void> {
  const settings = productionSettings(environment);
  const db = openDatabase(settings, createLog(settings.LOG_LEVEL));
  const { resealed, unopenedSerials } = await rotateMasterKey({
    db,
    vault: createVault(settings),
  })
    .catch(explainFailure)
    .finally(() => db.$client.end());
  console.log(`Meters sealed with MASTER_KEY: ${resealed}`);
  if (unopenedSerials.length > 0) {
    throw new CommandError(
      `Meters that no key opens: ${unopenedSerials.length}, such as ${unopenedSerials.slice(0, MOST_NAMED).join(', ')}. Add their key to OTHER_MASTER_KEYS, and run this again.`,
    );
  }
  console.log('OTHER_MASTER_KEYS can now be removed.');
}
