import { and, eq, isNull, not } from 'drizzle-orm';
import type { Feature } from '../feature';
import type { Services } from '../services';
import { backOfficeRoutes } from './backOfficeRoutes';
import { closeDueComplaints } from './closing';
import { customerRoutes } from './customerRoutes';
import { photoRoutes } from './photos/routes';
import { dropUnusedPhotos } from './photos/store';
import { complaints, STAGES } from './tables';
import { changeComplaint } from './timeline';

/** LEAK_CONTACTS may have changed since a leak that still waits was reported. */
async function pagePresentContacts(services: Services) {
  const { id, stage, canWait, takenBy } = complaints;
  const waiting = await services.db
    .select({ id })
    .from(complaints)
    .where(and(eq(stage, STAGES.open), not(canWait), isNull(takenBy)));
  // Every change brings a leak's pages up to date, even an empty one.
  for (const leak of waiting)
    await changeComplaint(services, eq(id, leak.id), {}, async () => {});
}

export const complaintsFeature: Feature = {
  name: 'complaints',
  routes(api, services) {
    customerRoutes(api, services);
    backOfficeRoutes(api, services);
    photoRoutes(api, services);
  },
  async start(services) {
    await pagePresentContacts(services);
    return async () => {};
  },
  async sweep(services) {
    await closeDueComplaints(services);
    await dropUnusedPhotos(services);
  },
};
