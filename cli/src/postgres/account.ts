import { execFileSync, spawnSync } from 'node:child_process';

/** Who PostgreSQL runs as; empty for ourselves. */
export interface Account {
  uid?: number;
  gid?: number;
}

/** Where PostgreSQL's files go when its account cannot enter the usual folder. */
export const REACHABLE_FOLDER = '/var/lib/smart-gas-meter';

/** PostgreSQL refuses to run as root. */
export function postgresAccount(): Account {
  if (process.getuid?.() !== 0) return {};
  const name =
    spawnSync('id', ['postgres']).status === 0 ? 'postgres' : 'nobody';
  const idOf = (flag: string) =>
    Number(execFileSync('id', [flag, name], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

export const canEnter = (account: Account, folder: string): boolean =>
  account.uid === undefined ||
  spawnSync('test', ['-x', folder], { ...account, cwd: '/' }).status === 0;
