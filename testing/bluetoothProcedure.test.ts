import {
  decodeIdentity,
  decodeReportPage,
  encodeIdentity,
  GATT,
} from '@smart-gas-meter/domain/gattProfile';
import { decodeCommand } from '@smart-gas-meter/domain/meterFrames';
import { AirFault, Airwaves } from '@smart-gas-meter/sandbox/radio/airwaves';
import { isSignedBy } from '@smart-gas-meter/sts/reportTag';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cutLink, syncOverAir } from './airRadio';
import { CREDIT, makeMeter, NOW } from './radioMeter';

const SEEDED = { seed: 5, numRuns: 2_000 };

function scene(spec) {
  const neighbour = makeMeter(1);
  const { meter, issue, onAir } = makeMeter(2, spec);
  const air = new Airwaves(() => [neighbour.onAir, onAir]);
  const sync = (tokens, options) =>
    syncOverAir(air, { bleId: meter.pan, tokens, ...options });
  return { meter, issue, neighbour, air, sync };
}

describe('the sync procedure', () => {
  test('T10: reads the register, then enters tokens oldest first', async () => {
    const { issue, sync } = scene();
    const { answers, outcomes, steps } = await sync([issue(2), issue(1)]);
    expect(outcomes).toEqual(['Read', 'Applied', 'Applied']);
    expect(answers[1].token).toBe(issue(1).token);
    expect(answers[2].report).toMatchObject({
      balance: 2 * CREDIT,
      valveOpen: true,
    });
    expect(steps).toEqual([
      { name: 'Preparing' },
      { name: 'Finding' },
      { name: 'Connecting' },
      { name: 'Reading' },
      { name: 'Sending', position: 1, count: 2 },
      { name: 'Sending', position: 2, count: 2 },
    ]);
  });

  test('T2: a refused token does not hold back the next', async () => {
    const { meter, neighbour, issue, sync } = scene();
    meter.keyIn(issue(1).token, NOW);
    const { outcomes } = await sync([issue(1), neighbour.issue(2), issue(3)]);
    expect(outcomes).toEqual(['Read', 'Used', 'NotAuthentic', 'Applied']);
    expect(meter.state.creditTotal).toBe(2 * CREDIT);
  });

  test('T3: a token that starts with 0 arrives whole, in 20 bytes', async () => {
    const { issue, sync } = scene();
    const token = Array.from({ length: 99 }, (_, at) => issue(at + 1)).find(
      issued => issued.token.startsWith('0'),
    );
    const sizes = [];
    const { answers } = await sync([token], {
      meddle: ({ name, args, result }) =>
        void sizes.push((name === 'write' ? args[1] : (result ?? [])).length),
    });
    expect(Math.max(...sizes)).toBeLessThanOrEqual(20);
    expect(decodeCommand(answers[1].commandBytes).token).toBe(token.token);
    expect(answers[1].report.outcome).toBe('Applied');
  });

  test('T4: a link that drops after the write is mended, and hears "used"', async () => {
    const { meter, issue, sync } = scene();
    let drops = 1;
    const { answers } = await sync([issue(1)], {
      meddle: ({ name, when, args }) =>
        name === 'write' &&
        when === 'after' &&
        decodeCommand(args[1]).token &&
        drops-- > 0
          ? cutLink()
          : undefined,
    });
    expect(answers.map(({ report }) => report)).toMatchObject([
      { outcome: 'Read', creditTotal: 0 },
      { outcome: 'Used', creditTotal: CREDIT },
    ]);
    expect(meter.state.creditTotal).toBe(CREDIT);
  });

  test('T5: a second phone is turned away until the first has finished', async () => {
    const { meter, issue, sync } = scene();
    let meanwhile;
    await sync([issue(1)], {
      async meddle({ name }) {
        if (name === 'write') meanwhile ??= await sync([issue(1)]);
      },
    });
    expect(meanwhile.problem).toBe('Busy');
    expect((await sync([issue(1)])).outcomes).toEqual(['Read', 'Used']);
    expect(meter.state.creditTotal).toBe(CREDIT);
  });

  test("T9: nothing is written to a neighbour's meter, even one that poses as ours", async () => {
    const { neighbour, issue, sync } = scene();
    expect((await sync([issue(1)])).problem).toBeNull();
    const misled = await sync([issue(2)], {
      meddle: ({ name, when }) =>
        name === 'find' && when === 'after' ? neighbour.meter.pan : undefined,
    });
    expect(misled.problem).toBe('NotFound');
    expect(neighbour.meter.state.counter).toBe(0);
  });

  test('stops at a token that the meter may take later', async () => {
    const full = scene({ mostBalance: CREDIT });
    expect(await full.sync([1, 2, 3].map(full.issue))).toMatchObject({
      problem: 'Overflow',
      outcomes: ['Read', 'Applied', 'Overflow'],
    });

    const { meter, neighbour, issue, sync } = scene();
    for (const at of [1, 2, 3]) meter.keyIn(neighbour.issue(at).token, NOW);
    expect(await sync([1, 2].map(issue))).toMatchObject({
      problem: 'LockedOut',
      outcomes: ['Read', 'LockedOut'],
    });
  });

  test('waits for a slow meter, and gives up on a silent one', async () => {
    const { issue, sync } = scene();
    const working = polls => ({
      meddle: ({ args, when }) =>
        args[0] === GATT.reportPages[0] && when === 'after' && polls-- > 0
          ? new Uint8Array(18)
          : undefined,
    });
    expect((await sync([issue(1)], working(24))).problem).toBeNull();
    expect((await sync([issue(2)], working(25))).problem).toBe('NoAnswer');
  });

  test('does not talk to a meter of a later protocol version', async () => {
    const { meter, issue, sync } = scene();
    const { problem } = await sync([issue(1)], {
      meddle: ({ args, result }) =>
        args[0] === GATT.identity ? result?.with(0, 2) : undefined,
    });
    expect(problem).toBe('UnsupportedMeter');
    expect(meter.state.counter).toBe(0);
  });
});

describe('random bytes', () => {
  const bytes = (...lengths) =>
    fc.oneof(
      fc.uint8Array({ maxLength: 64 }),
      ...lengths.map(n => fc.uint8Array({ minLength: n, maxLength: n })),
    );

  test('are no identity or page unless they are exactly one', () => {
    fc.assert(
      fc.property(bytes(10, 18), value => {
        const identity = decodeIdentity(value);
        if (identity) {
          expect(encodeIdentity(identity.pan).slice(1)).toEqual(value.slice(1));
        }
        expect(decodeReportPage(value) !== null).toBe(value.length === 18);
      }),
      SEEDED,
    );
  });

  test('written to a meter are refused, and credit nothing', async () => {
    const tokenEntry = bytes(17).map(rest => Uint8Array.of(2, 1, ...rest));
    await fc.assert(
      fc.asyncProperty(fc.oneof(bytes(19), tokenEntry), async value => {
        const { meter, air } = scene();
        await air
          .write(air.connect(meter.pan), GATT.command, value)
          .catch(error => expect(error).toBeInstanceOf(AirFault));
        expect(meter.state.creditTotal).toBe(0);
      }),
      SEEDED,
    );
  });

  test("in place of the meter's answers never crash a sync or pass as signed", async () => {
    const damage = fc.tuple(fc.nat(8), bytes(17), fc.boolean());
    await fc.assert(
      fc.asyncProperty(damage, async ([damagedRead, junk, keepSeq]) => {
        const { meter, issue, sync } = scene();
        let reads = 0;
        const { answers } = await sync([issue(1)], {
          meddle({ name, when, result }) {
            if (name !== 'read' || when === 'before') return;
            if (reads++ !== damagedRead) return;
            return keepSeq ? Uint8Array.of(result[0], ...junk) : junk;
          },
        });
        const receiptKey = Buffer.from(meter.state.receiptKey, 'hex');
        const believed = answers.filter(({ commandBytes, reportBytes }) =>
          isSignedBy({ pan: meter.pan, receiptKey }, commandBytes, reportBytes),
        );
        for (const { report } of believed)
          expect(report.balance).toBe(report.outcome === 'Read' ? 0 : CREDIT);
        expect([0, CREDIT]).toContain(meter.state.creditTotal);
      }),
      SEEDED,
    );
  });
});
