import { fileURLToPath } from 'node:url';

/** A path under `migrations` or `assets`; both stand one level above this file, and above the bundle. */
export const shippedFile = (path: string) =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));
