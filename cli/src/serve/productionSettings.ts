import {
  readSettings,
  SettingsError,
  type Settings,
} from '@smart-gas-meter/server/settings';
import { CommandError } from '../commandError';

const SHORTEST_KEY = 24;
const LOOPBACK_NAMES = ['127.0.0.1', 'localhost', '[::1]'];

/** What the demo allows and a supplier must not. */
function weaknessesOf(environment: NodeJS.ProcessEnv): string[] {
  const isShort = (name: string) =>
    (environment[name]?.trim().length || SHORTEST_KEY) < SHORTEST_KEY;
  const isCleartext = (name: string) => {
    const url = URL.parse(environment[name] ?? '');
    return url?.protocol === 'http:' && !LOOPBACK_NAMES.includes(url.hostname);
  };
  return [
    ...['BACKOFFICE_KEY', 'METRICS_KEY']
      .filter(isShort)
      .map(
        name =>
          `  ${name} is wrong: must have at least ${SHORTEST_KEY} characters`,
      ),
    ...['PUBLIC_URL', 'GATEWAY_URL']
      .filter(isCleartext)
      .map(
        name =>
          `  ${name} is wrong: must use https, unless it is on this machine`,
      ),
  ];
}

export function productionSettings(environment: NodeJS.ProcessEnv): Settings {
  const weaknesses = weaknessesOf(environment);
  let heading = 'Check these settings:';
  try {
    const settings = readSettings(environment);
    if (!weaknesses.length) return settings;
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    heading = error.message;
  }
  throw new CommandError([heading, ...weaknesses].join('\n'));
}

/** For what fails once the settings meet the database. */
export function explainFailure(cause: unknown): never {
  if (cause instanceof CommandError) throw cause;
  const reason = cause instanceof Error ? cause.message : String(cause);
  throw new CommandError(
    cause instanceof SettingsError
      ? reason
      : `The database at DATABASE_URL could not be made ready: ${reason}`,
    { cause },
  );
}
