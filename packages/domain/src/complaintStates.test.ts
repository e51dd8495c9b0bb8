import { describe, expect, test } from 'vitest';
import { DESCRIPTION_LIMITS, textProblem } from './complaintInput';
import {
  closesAt,
  isOverdue,
  moveProblem,
  needsFollowUp,
  reopenProblem,
} from './complaintStates';
import { later, SECOND_MS } from './time';
import { COMPLAINT_ACTORS, COMPLAINT_STATUSES } from './wire/complaints';

const resolvedAt = '2027-01-06T06:30:00.000Z';
const sevenDaysOn = new Date('2027-01-13T06:30:00Z');
const justBefore = later(sevenDaysOn, -SECOND_MS);
const justAfter = later(sevenDaysOn, SECOND_MS);

const inStatus = (status, reopenedAt = null) => ({
  status,
  reopenedAt,
  resolvedAt: ['Resolved', 'Closed'].includes(status) ? resolvedAt : null,
});

const movesAllowed = (now, reopenedAt) =>
  COMPLAINT_STATUSES.flatMap(from =>
    COMPLAINT_STATUSES.flatMap(to =>
      COMPLAINT_ACTORS.filter(
        by => !moveProblem(inStatus(from, reopenedAt), to, by, now),
      ).map(by => `${from} > ${to} by ${by}`),
    ),
  ).sort();

const supplierMoves = [
  'InProgress > Resolved by Supplier',
  'Open > InProgress by Supplier',
  'Open > Resolved by Supplier',
  'Reopened > InProgress by Supplier',
  'Reopened > Resolved by Supplier',
];

describe('of every pair of states and every actor', () => {
  test('a second before 7 days, the author may reopen and nothing closes', () => {
    expect(movesAllowed(justBefore)).toEqual([
      ...supplierMoves,
      'Resolved > Reopened by Customer',
    ]);
  });

  test.each([sevenDaysOn, justAfter])(
    'from 7 days (%s), only the close is left',
    now => {
      expect(movesAllowed(now)).toEqual([
        ...supplierMoves,
        'Resolved > Closed by System',
      ]);
    },
  );

  test('a complaint that was reopened once is never reopened again', () => {
    expect(movesAllowed(justBefore, resolvedAt)).toEqual(supplierMoves);
  });
});

test.each([
  [inStatus('Open'), justBefore, 'NotResolved', false],
  [inStatus('Reopened', resolvedAt), justBefore, 'AlreadyReopened', false],
  [inStatus('Resolved'), justBefore, null, false],
  [inStatus('Resolved'), justAfter, 'ReopenTimeOver', true],
  [inStatus('Resolved', resolvedAt), justBefore, 'AlreadyReopened', true],
  [inStatus('Closed'), justAfter, 'ReopenTimeOver', true],
])(
  '%j at %s: reopening meets %s, follow-up %s',
  (complaint, now, problem, followUp) => {
    expect(reopenProblem(complaint, now)).toBe(problem);
    expect(needsFollowUp(complaint, now)).toBe(followUp);
  },
);

test('only a complaint that still waits for its answer is overdue', () => {
  const answerBy = closesAt(resolvedAt);
  expect(isOverdue({ status: 'Open', answerBy }, sevenDaysOn)).toBe(false);
  expect(
    COMPLAINT_STATUSES.filter(status =>
      isOverdue({ status, answerBy }, justAfter),
    ),
  ).toEqual(['Open', 'InProgress', 'Reopened']);
});

test.each([
  ['🔥'.repeat(9), 'TooShort'],
  ['\u200b'.repeat(12), 'TooShort'],
  [`  ${'a'.repeat(9)}\n`, 'TooShort'],
  ['गैस बंद है', null],
  ['🔥'.repeat(1000), null],
  ['क'.repeat(1001), 'TooLong'],
])(
  'C6: a description is measured in code points, after trimming (%#)',
  (text, problem) => {
    expect(textProblem(text, DESCRIPTION_LIMITS)).toBe(problem);
  },
);
