import { REOPEN_DAYS } from '@smart-gas-meter/domain/complaintStates';
import { DAY_MS, later } from '@smart-gas-meter/domain/time';
import { and, eq, lte } from 'drizzle-orm';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { moveComplaint } from './moving';
import { complaints } from './tables';

const PAGE_SIZE = 200;

async function close(services: Services, id: string) {
  try {
    await moveComplaint(services, eq(complaints.id, id), {
      status: 'Closed',
      by: 'System',
    });
  } catch (error) {
    // Its author reopened it at the last moment, or another instance closed it.
    if (!(error instanceof Refusal)) throw error;
  }
}

export async function closeDueComplaints(services: Services): Promise<void> {
  const resolvedBy = later(services.clock.now(), -REOPEN_DAYS * DAY_MS);
  let due;
  do {
    due = await services.db
      .select({ id: complaints.id })
      .from(complaints)
      .where(
        and(
          eq(complaints.status, 'Resolved'),
          lte(complaints.resolvedAt, resolvedBy),
        ),
      )
      .orderBy(complaints.resolvedAt)
      .limit(PAGE_SIZE);
    for (const { id } of due) await close(services, id);
  } while (due.length === PAGE_SIZE);
}
