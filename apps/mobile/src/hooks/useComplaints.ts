import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { useStore } from 'zustand';
import { accountApi } from 'src/account/api';
import { fetchComplaint, fetchComplaints } from 'src/networking';
import { cachedResource } from 'src/stores/cachedResource';
import { pagedResource } from 'src/stores/pagedResource';
import { usePagedResource } from './usePagedResource';
import { type ShownResource, useResource } from './useResource';

const LIST_REFRESH_MS = 30 * SECOND_MS;
const DETAIL_REFRESH_MS = 10 * SECOND_MS;

/** A history only grows; with the same history, being read and followed up are never undone. */
function newerOf(one: Complaint, other: Complaint): Complaint {
  if (one.history.length !== other.history.length)
    return one.history.length > other.history.length ? one : other;
  return {
    ...other,
    unread: one.unread && other.unread,
    followUp: other.followUp ?? one.followUp,
  };
}

const complaintPages = pagedResource(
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

export const useComplaints = () =>
  usePagedResource(complaintPages(), LIST_REFRESH_MS);

/** A row of the list, with whatever its own screen has learnt since. */
export function useNewest(row: Complaint): Complaint {
  const resource = complaintResource(row.id);
  useStore(resource.store);
  const own = resource.peek();
  return own ? newerOf(own.data, row) : row;
}

function listedCopy(id: string) {
  const list = complaintPages().firstPage.peek();
  const data = list?.data.items.find(complaint => complaint.id === id);
  return list && data ? { data, updatedAt: list.updatedAt } : null;
}

/** The list's copy stands in, so a complaint opens at once and offline. */
export function useComplaint(id: string): ShownResource<Complaint> {
  const own = useResource(complaintResource(id), DETAIL_REFRESH_MS);
  const listed = listedCopy(id);
  if (!listed) return own;
  return own.data
    ? { ...own, data: newerOf(listed.data, own.data) }
    : { ...own, ...listed };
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
