import { cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';
import { recordBundledFiles } from './notices/package.js';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const workers = readdirSync('apps/server/src', { recursive: true })
  .filter(file => file.endsWith('.worker.ts'))
  .map(file => `apps/server/src/${file}`);

rmSync('dist/program', { recursive: true, force: true });
const { metafile } = await build({
  entryPoints: ['cli/src/main.ts', ...workers],
  outdir: 'dist/program',
  entryNames: '[name]',
  bundle: true,
  metafile: true,
  // Each command loads only its own part, so `serve` never loads the sandbox.
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // The root package's dependencies are those with binaries or data files of their own.
  external: Object.keys(dependencies),
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
});
recordBundledFiles('program', Object.keys(metafile.inputs));

for (const folder of ['migrations', 'assets']) {
  rmSync(`dist/${folder}`, { recursive: true, force: true });
  cpSync(`apps/server/${folder}`, `dist/${folder}`, { recursive: true });
}
