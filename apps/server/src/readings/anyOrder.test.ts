import { encodeCommand } from '@smart-gas-meter/domain/meterFrames';
import { litresOf, moneyOf, scmText } from '@smart-gas-meter/domain/money';
import { HOUR_MS } from '@smart-gas-meter/domain/time';
import { signReport } from '@smart-gas-meter/sts/reportTag';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addMeter, meterRow, testPlan } from '../testing/testMeters';
import { hearReports, postReadings, usageOf } from '../testing/testReadings';
import { startTestServer } from '../testing/testServer';

/** Midnight in Kolkata, so that readings on the hour meet the ends of days. */
const START = Date.parse('2026-10-19T18:30:00Z');
const plan = {
  ...testPlan,
  id: 'changing',
  rates: [
    { validFrom: '2020-01-01', ratePerScm: '50', fixedMonthly: '62' },
    { validFrom: '2026-10-28', ratePerScm: '53.17', fixedMonthly: '70' },
    { validFrom: '2026-11-04', ratePerScm: '48.03', fixedMonthly: '70' },
  ],
};

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const weighted = weights =>
  fc.constantFrom(
    ...Object.entries(weights).flatMap(([kind, weight]) =>
      Array(weight).fill(kind),
    ),
  );

const stepsOf = (kinds, leastHours) =>
  fc.array(
    fc.record({
      hours: fc.integer({ min: leastHours, max: 12 }),
      litres: fc.nat(2_000),
      kind: weighted(kinds),
      times: fc.oneof(
        { arbitrary: fc.constant(1), weight: 8 },
        fc.integer({ min: 2, max: 30 }),
      ),
    }),
    { minLength: 1, maxLength: 60, size: 'max' },
  );

/** What a meter and its supplier would send, with the faults that the steps ask for. */
function eventsOf(steps, openedAt) {
  const events = [];
  let [at, litres, counter] = [START, 100_000, 0];
  for (const step of steps.flatMap(each => Array(each.times).fill(each))) {
    at += step.hours * HOUR_MS;
    if (at > server.clock.now().getTime()) break;
    litres += step.kind === 'newLevel' ? 400_000 : step.litres;
    const shown = {
      zero: 0,
      spike: litres + 900_000,
      high: litres + 7_000,
      low: litres - 5_000,
    }[step.kind];
    const isSigned = step.kind === 'signed' && at >= openedAt;
    events.push({
      at,
      litres: shown ?? litres,
      counter: isSigned && ++counter,
    });
  }
  return events;
}

function signed({ device }, { at, litres, counter }) {
  const command = encodeCommand({
    seq: 1,
    nonce: new Uint8Array(8),
    token: null,
  });
  const receiptKey = Buffer.from(device.state.receiptKey, 'hex');
  const report = signReport({ pan: device.pan, receiptKey }, command, {
    outcome: 'Read',
    valveOpen: counter % 2 === 0,
    counter,
    meterTime: at / 1000,
    balance: 50_000_000 - litres * 5_000,
    litres,
    creditTotal: counter * 1_000,
    tid: 0,
  });
  return { command, report };
}

async function deliver(meter, events) {
  const reports = events.filter(event => event.counter);
  const readings = events.filter(event => !event.counter);
  const verdicts = await hearReports(
    server,
    meter,
    reports.map(event => signed(meter, event)),
  );
  expect(verdicts).not.toContain('Rejected');
  await postReadings(
    server,
    meter,
    readings.map(({ at, litres }) => [new Date(at), scmText(litres)]),
  );
}

async function everythingAbout(meter) {
  const rowsOf = async (table, owner, id, order) => {
    const { rows } = await server.db.execute(sql`
      select to_jsonb(stored) - ${owner}::text - 'tag' as row from ${sql.raw(table)} as stored
      where ${sql.raw(owner)} = ${id} order by ${sql.raw(order)}`);
    return rows.map(({ row }) => row);
  };
  const row = await meterRow(server, meter);
  const figures =
    'balance creditTotal litres valveOpen reportCounter lastReadingAt lastHeardAt settledRank';
  return {
    figures: figures.split(' ').map(name => [name, row[name]]),
    readings: await rowsOf('readings', 'device_id', meter.deviceId, 'at, rank'),
    days: await rowsOf('daily_usage', 'supply_id', meter.id, 'date'),
  };
}

/** Every event at least once, in any order, cut into batches of any size. */
const deliveriesOf = events =>
  fc
    .tuple(
      fc.oneof(
        fc.constant(events),
        fc.constant(events.toReversed()),
        fc.shuffledSubarray(events, { minLength: events.length }),
      ),
      fc.shuffledSubarray(events),
      fc.integer({ min: 2, max: 14 }),
    )
    .map(([all, repeats, count]) => {
      const sent = [...all, ...repeats.slice(0, 20)];
      const size = Math.ceil(sent.length / count);
      return Array.from({ length: count }, (_, index) =>
        sent.slice(index * size, (index + 1) * size),
      );
    });

const RUNS = { seed: 7, numRuns: 40, endOnFailure: true };

test('any order, batching and repetition leaves the same readings, verdicts, days and balance', async () => {
  const scenes = fc
    .record({
      steps: stepsOf(
        {
          clean: 14,
          signed: 3,
          zero: 1,
          spike: 1,
          high: 1,
          low: 1,
          newLevel: 1,
        },
        0,
      ),
      openedAt: fc.nat(120).map(hours => START + hours * HOUR_MS),
      openingScm: fc.constantFrom(undefined, '0', '100', '110'),
    })
    .chain(scene =>
      deliveriesOf(eventsOf(scene.steps, scene.openedAt)).map(batches => ({
        ...scene,
        batches,
      })),
    );
  await fc.assert(
    fc.asyncProperty(scenes, async ({ steps, batches, ...opening }) => {
      const tidy = await addMeter(server, { plan, ...opening });
      const jumbled = await addMeter(server, { plan, ...opening });
      await deliver(tidy, eventsOf(steps, opening.openedAt));
      for (const batch of batches) await deliver(jumbled, batch);
      expect(await everythingAbout(jumbled)).toEqual(
        await everythingAbout(tidy),
      );
    }),
    RUNS,
  );
});

/** Sums [start, litres, cost] rows by the period that each start falls in. */
function totalsBy(rows, periodOf) {
  const totals = {};
  for (const [start, litres, cost] of rows) {
    const [litresSoFar, costSoFar] = totals[periodOf(start)] ?? [0, 0];
    totals[periodOf(start)] = [litresSoFar + litres, costSoFar + cost];
  }
  return totals;
}

const PERIOD_OF = {
  daily: date => date,
  weekly(date) {
    const day = new Date(date);
    day.setUTCDate(day.getUTCDate() - ((day.getUTCDay() + 6) % 7));
    return day.toISOString().slice(0, 10);
  },
  monthly: date => `${date.slice(0, 7)}-01`,
};

test('each hour of a step is priced at the rate of its day, and days sum to weeks and months across rate changes', async () => {
  const scenes = stepsOf({ clean: 4, signed: 1 }, 1)
    .map(steps => eventsOf(steps, START))
    .chain(events => fc.tuple(fc.constant(events), deliveriesOf(events)));
  await fc.assert(
    fc.asyncProperty(scenes, async ([events, batches]) => {
      const meter = await addMeter(server, {
        plan,
        openedAt: START,
        openingScm: '100',
      });
      for (const batch of batches) await deliver(meter, batch);

      const priced = events.flatMap(({ at, litres }, index) => {
        const last = events[index - 1] ?? { at: START, litres: 100_000 };
        const hours = (at - last.at) / HOUR_MS;
        const usedIn = some =>
          Math.round((litres - last.litres) * (some / hours));
        return Array.from({ length: hours }, (_, hour) => {
          const date = new Date(last.at + (hour + 5.5) * HOUR_MS)
            .toISOString()
            .slice(0, 10);
          const used = usedIn(hour + 1) - usedIn(hour);
          const { ratePerScm } = plan.rates.findLast(
            rate => rate.validFrom <= date,
          );
          return [date, used, used * Math.round(ratePerScm * 100)];
        });
      });
      for (const [period, periodOf] of Object.entries(PERIOD_OF)) {
        const buckets = await usageOf(
          server,
          meter,
          `period=${period}&from=2026-10-01`,
        );
        const shown = buckets.map(({ start, scm, cost }) => [
          start,
          [litresOf(scm), moneyOf(cost)],
        ]);
        expect(Object.fromEntries(shown)).toEqual(totalsBy(priced, periodOf));
      }
    }),
    { ...RUNS, numRuns: 20 },
  );
});
