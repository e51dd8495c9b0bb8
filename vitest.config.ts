import { defineConfig } from 'vitest/config';

const filesEnding = (ending: string) =>
  `{packages,apps/server,apps/sandbox,cli,testing}/**/*${ending}.test.ts`;
const dependencies = '**/node_modules/**';
/** Suites that need more than Node have a file ending of their own, chosen by `--mode`. */
const separateSuites = ['reference', 'services', 'package'];

/** Each file gets a process of its own. */
const isolated = (name: string) => ({
  name,
  include: [filesEnding(`.${name}`)],
  exclude: [dependencies],
});

/** Loading the server takes longer than most test files do, so these share their modules. */
const shared = {
  name: 'shared',
  isolate: false,
  setupFiles: 'testing/undoFakes.ts',
  include: [filesEnding('')],
  exclude: [dependencies, filesEnding(`.{mocked,${separateSuites}}`)],
};

export default defineConfig(({ mode }) => ({
  test: {
    projects: (separateSuites.includes(mode)
      ? [isolated(mode)]
      : [shared, isolated('mocked')]
    ).map(test => ({
      test: { ...test, testTimeout: 60_000, hookTimeout: 60_000 },
    })),
    globalSetup: 'testing/globalSetup.ts',
    // The default keeps a core back, which on two doubles the time.
    maxWorkers: '100%',
  },
}));
