import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LARGEST_TID, nextTid, tidAt } from './tid';

test('a TID is the minute since 2014 began, in UTC', () => {
  expect(tidAt(new Date('2014-03-01T13:10:59Z'))).toBe(85_750);
  expect(tidAt(new Date('2045-11-24T20:15:00Z'))).toBe(LARGEST_TID);
});

test('T10: TIDs always rise, and skip 00:01, even if the clock goes back', () => {
  const aroundMidnight = fc.date({
    min: new Date('2027-01-05T23:55:00Z'),
    max: new Date('2027-01-06T00:05:00Z'),
    noInvalidDate: true,
  });
  const reserved = tidAt(new Date('2027-01-06T00:01:00Z'));
  fc.assert(
    fc.property(fc.array(aroundMidnight), times => {
      times.reduce((last, now) => {
        const tid = nextTid(last, now);
        expect(tid).toBeGreaterThan(last);
        expect(tid).toBeGreaterThanOrEqual(tidAt(now));
        expect(tid).not.toBe(reserved);
        return tid;
      }, 0);
    }),
    { seed: 1 },
  );
});

test('there is no TID after the last', () => {
  expect(() => nextTid(LARGEST_TID, new Date('2027-01-06'))).toThrow('run out');
});
