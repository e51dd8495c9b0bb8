import type { Command } from 'commander';

const SETTINGS_HELP = `
Settings come from the environment. Run it with none to see those that are
required; docs/install.md explains them.`;

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description(
      'run one production instance: the API, the desk, sweeps and the meter network',
    )
    .addHelpText('after', SETTINGS_HELP)
    .action(async () => {
      const { runServer } = await import('./runServer');
      await runServer(process.env);
    });

  program
    .command('rotate-key')
    .description(
      "seal every meter's keys with MASTER_KEY, so that OTHER_MASTER_KEYS can go",
    )
    .addHelpText('after', SETTINGS_HELP)
    .action(async () => {
      const { why } = program.opts<{ why?: string }>();
      const { rotateKey } = await import('./rotateKey');
      await rotateKey(process.env, why);
    });
}
