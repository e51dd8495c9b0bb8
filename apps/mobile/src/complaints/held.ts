import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { accountApi } from 'src/account/api';
import { fetchComplaint, fetchComplaints } from 'src/networking';
import { cachedResource } from 'src/stores/cachedResource';
import { pagedResource } from 'src/stores/pagedResource';

/** A history only grows; with the same history, being read and followed up are never undone. */
export function newerOf(one: Complaint, other: Complaint): Complaint {
  if (one.history.length !== other.history.length)
    return one.history.length > other.history.length ? one : other;
  return {
    ...other,
    unread: one.unread && other.unread,
    followUp: other.followUp ?? one.followUp,
  };
}

export const complaintPages = pagedResource(
  'complaints',
  cursor => fetchComplaints(accountApi, cursor),
  complaint => complaint.id,
);

export const complaintResource = cachedResource(
  'complaint',
  (id: string) => fetchComplaint(accountApi, id),
  {
    merge: newerOf,
  },
);

export function listedCopy(id: string) {
  const list = complaintPages().firstPage.peek();
  const data = list?.data.items.find(complaint => complaint.id === id);
  return list && data ? { data, updatedAt: list.updatedAt } : null;
}

export const heldComplaint = (id: string) =>
  (complaintResource(id).peek() ?? listedCopy(id))?.data;

/** Takes in the reply to a change. */
export const keepComplaint = (complaint: Complaint) =>
  complaintResource(complaint.id).put(complaint);

export function keepNewComplaint(complaint: Complaint) {
  keepComplaint(complaint);
  const { firstPage } = complaintPages();
  const page = firstPage.peek()?.data;
  if (page && !listedCopy(complaint.id))
    firstPage.put({ ...page, items: [complaint, ...page.items] });
}
