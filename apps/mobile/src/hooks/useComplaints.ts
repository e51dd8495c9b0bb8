import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { Complaint } from '@smart-gas-meter/domain/wire/complaints';
import { useStore } from 'zustand';
import {
  complaintPages,
  complaintResource,
  listedCopy,
  newerOf,
} from 'src/complaints/held';
import { usePagedResource } from './usePagedResource';
import { type ShownResource, useResource } from './useResource';

const LIST_REFRESH_MS = 30 * SECOND_MS;
const DETAIL_REFRESH_MS = 10 * SECOND_MS;

export const useComplaints = () =>
  usePagedResource(complaintPages(), LIST_REFRESH_MS);

/** A row of the list, with whatever its own screen has learnt since. */
export function useNewest(row: Complaint): Complaint {
  const resource = complaintResource(row.id);
  useStore(resource.store);
  const own = resource.peek();
  return own ? newerOf(own.data, row) : row;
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
