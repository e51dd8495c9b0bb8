import type { Instant } from './common';

/** Each may do all that those before it may. */
export const STAFF_ROLES = ['Agent', 'Finance', 'Admin'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const roleCovers = (held: StaffRole, needed: StaffRole) =>
  STAFF_ROLES.indexOf(held) >= STAFF_ROLES.indexOf(needed);

/** Why a change is made, percent-encoded, for a call whose body has no note. */
export const REASON_HEADER = 'x-reason';

/** Marks a call that a page made with nobody at it, which does not keep a session alive. */
export const UNATTENDED_HEADER = 'x-unattended';

export interface StaffMember {
  id: string;
  email: string;
  name: string;
  role: StaffRole;
  addedAt: Instant;
}

/** One change that was asked of the back office. */
export interface StaffAction {
  at: Instant;
  /** An e-mail address, `key`, or `command` for one that works on the database directly. */
  by: string;
  what: string;
  /** The method and the route. */
  call: string;
  /** The consumer number, serial, reference or id in the path. */
  subject: string | null;
  /** The reference or e-mail address that the reply named. */
  record: string | null;
  why: string | null;
  details: Record<string, unknown>;
  /** Unknown while it runs, and if the server failed or stopped before it answered. */
  outcome: 'Done' | 'Refused' | 'Unknown';
  /** The code of a refusal. */
  refusal: string | null;
}
