import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { recordLibraries } from '../../scripts/notices/package.js';

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  base: '/desk/',
  plugins: [recordLibraries('desk')],
  // The content security policy allows no data: address.
  build: {
    outDir: '../../dist/desk',
    assetsInlineLimit: 0,
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
