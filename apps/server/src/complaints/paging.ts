import { isOpen } from '@smart-gas-meter/domain/complaintStates';
import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import type { Queryable } from '../adapters/database';
import {
  queueMessages,
  withdrawFromOthers,
  withdrawMessages,
} from '../messages/outbox';
import type { Services } from '../services';
import { referenceOf } from './reference';
import type { FullComplaint } from './views';

const PAGE_EVERY_MS = 10 * MINUTE_MS;

type Paged = Pick<
  FullComplaint,
  'category' | 'status' | 'takenBy' | 'supplyId'
>;

const needsPaging = ({ category, status, takenBy }: Paged) =>
  category === 'Leak' && isOpen(status) && takenBy === null;

/** Pages run for as long as a leak has not been taken. Call this in the transaction of every change. */
export async function pageStaff(
  services: Services,
  tx: Queryable,
  complaint: FullComplaint,
  before?: Paged,
) {
  const key = `leak:${complaint.id}`;
  const isWanted = needsPaging(complaint);
  const isAtSameAddress = before?.supplyId === complaint.supplyId;
  if (before && needsPaging(before) && !(isWanted && isAtSameAddress))
    await withdrawMessages(tx, [key]);
  if (!isWanted) return;
  const contacts = services.settings.LEAK_CONTACTS;
  await withdrawFromOthers(tx, key, contacts);
  await queueMessages(
    services,
    tx,
    contacts.map(to => ({
      key,
      to,
      content: {
        kind: 'LeakReported',
        reference: referenceOf(complaint.number),
        consumerNumber: complaint.consumerNumber,
        address: complaint.address || 'address not on record',
        contact: complaint.authorsMobile ?? complaint.registeredMobile,
      },
      urgent: true,
      repeatEveryMs: PAGE_EVERY_MS,
    })),
  );
}
