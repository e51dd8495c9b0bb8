import { defineConfig } from 'vitest/config';

const sources = '{packages,apps/server,apps/sandbox,cli,testing}/**';
/** Suites that need more than Node have a file ending of their own, chosen by `--mode`. */
const separateSuites = ['reference', 'services', 'package'];

export default defineConfig(({ mode }) => {
  const isSeparate = separateSuites.includes(mode);
  return {
    test: {
      include: [`${sources}/*${isSeparate ? `.${mode}` : ''}.test.ts`],
      exclude: [
        '**/node_modules/**',
        ...(isSeparate ? [] : [`**/*.{${separateSuites}}.test.ts`]),
      ],
      globalSetup: 'testing/globalSetup.ts',
      // The default keeps a core back, which on two doubles the time.
      maxWorkers: '100%',
      testTimeout: 60_000,
      hookTimeout: 60_000,
    },
  };
});
