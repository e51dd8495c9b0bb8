import { transformAsync } from '@babel/core';
import path from 'node:path';
import { defineConfig, type Plugin, transformWithOxc } from 'vite';
import { recordLibraries } from '../../../scripts/notices/package.js';

const here = import.meta.dirname;

const ENDINGS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

/** The toast library ships JSX in .js files. */
const toastJsx: Plugin = {
  name: 'toast-jsx',
  enforce: 'pre',
  transform: {
    filter: { id: /react-native-toast-message\/.*\.js$/ },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

/** Without this, an animated style never learns which values it depends on. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /\/apps\/mobile\/src\/.*\.tsx?$/,
      code: 'react-native-reanimated',
    },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        cwd: here,
        configFile: false,
        babelrc: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return result?.code;
    },
  },
};

export default defineConfig({
  root: here,
  base: '/app/',
  logLevel: 'warn',
  plugins: [toastJsx, worklets, recordLibraries('app')],
  resolve: {
    extensions: [...ENDINGS.map(ending => `.web${ending}`), ...ENDINGS],
    alias: [
      {
        find: /^react-native$/,
        replacement: path.join(here, 'reactNative.tsx'),
      },
      { find: /^src\//, replacement: `${path.join(here, '../src')}/` },
    ],
  },
  oxc: { jsx: { runtime: 'automatic' } },
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    // The preview is served by the demo, so the server is its own origin.
    __BUILD_SETTINGS__: JSON.stringify({
      serverUrl: '',
      helpline: '0000 000 000',
      sentryDsn: '',
    }),
  },
  build: {
    outDir: path.join(here, '../../../dist/app'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4096,
    rolldownOptions: {
      onwarn(warning, warn) {
        // react-native-web marks its modules 'use client', which means nothing here.
        if (warning.code !== 'MODULE_LEVEL_DIRECTIVE') warn(warning);
      },
    },
  },
});
