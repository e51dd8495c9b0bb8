import { writeFileSync } from 'node:fs';
import { compact } from './notices/licences.js';
import { worksOnPhones } from './notices/phoneApp.js';

writeFileSync(
  'apps/mobile/src/assets/notices.json',
  `${JSON.stringify(compact(await worksOnPhones()), null, 2)}\n`,
);
