import { readdirSync, readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { readPlist } from './projectFiles.mjs';
import { installed, nativePackages, readText } from './tools.mjs';

const NOT_IN_A_RELEASE =
  /(^|[\\/])(node_modules|examples?|debug|\w*tests?)[\\/]/i;

const files = ['react-native', ...nativePackages].flatMap(library =>
  readdirSync(installed(library), { recursive: true })
    .filter(file => !NOT_IN_A_RELEASE.test(file))
    .map(file => ({ library, file: installed(library, file) })),
);

const filesLike = pattern => files.filter(({ file }) => pattern.test(file));

export const iosSources = () =>
  filesLike(/\.(m|mm|swift|h|cpp)$/).map(({ library, file }) => ({
    library,
    code: readText(file),
  }));

export const privacyManifests = () =>
  filesLike(/\.xcprivacy$/).map(({ file }) => readPlist(file));

/** Notifee's is inside an AAR, which is a zip that holds it as plain text. */
export const androidManifests = () => [
  ...filesLike(/AndroidManifest\w*\.xml$/).map(({ file }) => readText(file)),
  ...filesLike(/\.aar$/).flatMap(({ file }) =>
    Object.values(
      unzipSync(readFileSync(file), {
        filter: ({ name }) => name === 'AndroidManifest.xml',
      }),
    ).map(bytes => strFromU8(bytes)),
  ),
];
