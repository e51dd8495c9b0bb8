import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { openPool } from '../adapters/database';
import type { Services } from '../services';

const TIMEOUT_MS = 3 * SECOND_MS;
const FRESH_FOR_MS = SECOND_MS;

/**
 * A full disk still answers reads, and often a small update. So this takes new
 * blocks for a table that empties at each commit, and then waits for the log.
 */
const PROBE = `
  set local statement_timeout = ${TIMEOUT_MS};
  create temp table if not exists health_probe (n int) on commit delete rows;
  insert into health_probe select generate_series(1, 2000);
  insert into try_counts (key, tries, resets_at) values ('health', 0, 'epoch')
    on conflict (key) do update set tries = 0`;

/**
 * Asks whether the database can record a payment. It has its own connection, so
 * that a busy instance is not taken for a dead one, and callers share an answer.
 */
export function openProbe({ settings, log }: Services) {
  const pool = openPool(
    {
      connectionString: settings.DATABASE_URL,
      max: 1,
      idleTimeoutMillis: 0,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    },
    log,
  );
  let answer = Promise.resolve(false);
  let staleAt = 0;

  async function ask() {
    staleAt = Infinity;
    try {
      await pool.query(PROBE);
      return true;
    } catch (err) {
      log.error({ err }, 'The database failed the health check');
      return false;
    } finally {
      staleAt = performance.now() + FRESH_FOR_MS;
    }
  }

  return {
    canWrite: () => (performance.now() < staleAt ? answer : (answer = ask())),
    close: () => pool.end(),
  };
}
