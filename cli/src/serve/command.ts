import type { Command } from 'commander';

const SETTINGS_HELP = `
Settings come from the environment. Run it with none to see those that are
required; docs/production.md explains them all.`;

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description(
      'Run one production instance: the API, jobs and the meter network',
    )
    .addHelpText('after', SETTINGS_HELP)
    .action(async () => {
      const { runServer } = await import('./runServer');
      await runServer(process.env);
    });

  program
    .command('rotate-key')
    .description(
      "Seal every meter's keys with MASTER_KEY, so that OTHER_MASTER_KEYS can go",
    )
    .addHelpText('after', SETTINGS_HELP)
    .action(async () => {
      const { rotateKey } = await import('./rotateKey');
      await rotateKey(process.env);
    });
}
