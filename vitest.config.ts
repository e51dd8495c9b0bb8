import { defineConfig } from 'vitest/config';

const sources = '{packages,apps/server,apps/sandbox,cli,testing}/**';
/** Suites that need more than Node have an ending, and an npm script, of their own. */
const suite = process.env.SUITE;

export default defineConfig({
  test: {
    include: [suite ? `${sources}/*.${suite}.test.ts` : `${sources}/*.test.ts`],
    exclude: [
      '**/node_modules/**',
      ...(suite ? [] : ['**/*.{reference,services,package}.test.ts']),
    ],
    globalSetup: 'testing/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
