import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { recordLibraries } from '../../../scripts/notices/package.js';

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  base: '/sandbox/page/',
  plugins: [recordLibraries('page')],
  build: { outDir: '../../../dist/page' },
});
