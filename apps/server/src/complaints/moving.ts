import {
  isOpen,
  moveProblem,
  supplierMoves,
} from '@smart-gas-meter/domain/complaintStates';
import type { ComplaintStatus } from '@smart-gas-meter/domain/wire/complaints';
import { eq, type SQL } from 'drizzle-orm';
import type { Services } from '../services';
import { answerByFor } from './answerTime';
import { refuse } from './refusals';
import { complaints, UNTAKEN } from './tables';
import {
  addEntry,
  changeComplaint,
  type Safeguards,
  type Writing,
} from './timeline';

function moveNotAllowed(from: ComplaintStatus, to: ComplaintStatus) {
  const moves = supplierMoves(from);
  const advice = moves.length
    ? `It can go to ${moves.join(' or ')}.`
    : 'Only its author can reopen a resolved complaint, and it closes by itself.';
  return refuse(
    'MoveNotAllowed',
    `The complaint is ${from}, so it cannot be set to ${to}. ${advice}`,
  );
}

/** Staff who move a complaint that nobody has taken take it by doing so. */
export const moveComplaint = (
  services: Services,
  which: SQL,
  { status, ...writing }: Writing & { status: ComplaintStatus },
) =>
  changeComplaint(services, which, writing, async (tx, complaint, now) => {
    const { by, staff, note } = writing;
    const problem = moveProblem(complaint, status, by, now);
    if (problem === 'MoveNotAllowed')
      throw moveNotAllowed(complaint.status, status);
    if (problem) throw refuse(problem);
    await addEntry(
      tx,
      complaint,
      { ...writing, kind: 'Change', status, at: now, note: note || null },
      {
        status,
        ...(staff && !complaint.takenBy && { takenBy: staff, takenAt: now }),
        ...(status === 'Resolved' && { resolvedAt: now }),
        ...(status === 'Reopened' && {
          ...UNTAKEN,
          resolvedAt: null,
          reopenedAt: now,
          answerBy: answerByFor(services.settings, complaint.category, now),
        }),
      },
    );
  });

interface Taking extends Safeguards {
  staff: string;
  /** Taking over names the colleague, so that it never happens by a race. */
  from?: string;
}

export const takeComplaint = (services: Services, which: SQL, taking: Taking) =>
  changeComplaint(services, which, taking, async (tx, complaint, now) => {
    const { staff, from } = taking;
    const { status, takenBy: holder } = complaint;
    if (!isOpen(status)) throw moveNotAllowed(status, 'InProgress');
    if (holder === staff) return;
    if (holder && holder !== from)
      throw refuse('AlreadyTaken', `${holder} has taken this complaint.`);
    await tx
      .update(complaints)
      .set({ status: 'InProgress', takenBy: staff, takenAt: now })
      .where(eq(complaints.id, complaint.id));
    if (status === 'InProgress') return;
    await addEntry(tx, complaint, {
      kind: 'Change',
      status: 'InProgress',
      by: 'Supplier',
      staff,
      at: now,
    });
  });
