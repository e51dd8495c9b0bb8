import { hash } from 'node:crypto';
import {
  MONEY_PER_HUNDREDTH,
  moneyOf,
  rateOf,
  roundMoney,
  wholeMoney,
} from '@smart-gas-meter/domain/money';
import { fixedChargeForDay } from '@smart-gas-meter/domain/tariff';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { gasCreditToken } from '@smart-gas-meter/sts/creditToken';
import { tidAt } from '@smart-gas-meter/sts/tid';
import { expect, onTestFinished, test } from 'vitest';
import { addDays } from '../calendar';
import { takeReports } from '../reports/takeReports';
import { managementOf } from '../testing/testManagement';
import { addMeter, testPlan } from '../testing/testMeters';
import { hearReports, messageOf } from '../testing/testReadings';
import { startTestServer } from '../testing/testServer';
import {
  india,
  statementsOf,
  sweepAt,
  syncByPhone,
} from '../testing/testStatements';
import { amountOf, consumptionOf } from './amounts';
import { amountFor } from './lines';
import { datesBetween } from './months';
import { sumOf, total } from './total';

const METERS = Number(process.env.YEAR_METERS ?? 8);
const KINDS = ['online', 'patchy', 'phone only', 'tokens only', 'forgotten'];
/** Nobody syncs a forgotten meter until this day, by when its log has lost the first change of price. */
const REMEMBERED_ON = 252;
const LAST_DAY = '2027-12-31';
const rates = [
  ['2020-01-01', '49.50', '60'],
  ['2027-02-15', '60.00', '60'],
  ['2027-05-01', '44.37', '75'],
  ['2027-08-30', '52.11', '41'],
  ['2027-09-03', '47.00', '41'],
].map(([validFrom, ratePerScm, fixedMonthly]) => ({
  validFrom,
  ratePerScm,
  fixedMonthly,
}));

const chance = (...words) =>
  hash('sha256', words.join(), 'buffer').readUInt32BE() / 2 ** 32;

/** A household's day, with its own books of what the plan asks. Gives what its meter sends. */
function live(home, date, day) {
  const { device, kind, number } = home;
  const price = rates.findLast(({ validFrom }) => validFrom <= date);
  const [noon, evening] = [india(`${date}T13:00`), india(`${date}T20:00`)];
  const { counter, balance, decoderKey } = device.state;
  if (balance < wholeMoney(150))
    device.keyIn(
      gasCreditToken(
        Buffer.from(decoderKey, 'hex'),
        tidAt(noon),
        wholeMoney(700),
      ),
      noon,
    );
  const litres = Math.floor(chance(number, date) * 1_200);
  device.burn(litres, noon);
  home.gasCost += litres * rateOf(price.ratePerScm);
  if (day > 0)
    home.fixedCost += fixedChargeForDay(moneyOf(price.fixedMonthly), date);

  const isInSilence =
    chance(number, Math.floor(day / 23)) < 0.5 && date !== LAST_DAY;
  home.isHeard =
    kind === 'online' ||
    (['patchy', 'tokens only'].includes(kind) && !isInSilence);
  if (!home.isHeard) return [];
  return [...device.midnightsAfter(counter), device.reportUnasked(evening)].map(
    exchange => messageOf(home, exchange),
  );
}

/** A meter that is on its network enters the tokens that it is sent, which here are all for overcharges. */
async function enterSentTokens(server, homes) {
  const { sent } = server.meterNetwork;
  while (sent.length > 0) {
    const { serial, command } = sent.shift();
    const home = homes.find(one => one.serial === serial);
    if (!home.isHeard) continue;
    const { device } = home;
    const { creditTotal } = device.state;
    await hearReports(server, home, [device.hear(command, server.clock.now())]);
    home.givenByToken += device.state.creditTotal - creditTotal;
  }
}

/** The plan's price for the registers that the server was told, with an even share where it has none at a change. */
function gasCostAsTold(told) {
  const points = [...told].sort(([a], [b]) => a - b);
  function litresAt(at) {
    const [from, before] = points.findLast(([time]) => time <= at) ?? [at, 0];
    const [to, after] = points.find(([time]) => time > at) ?? [
      Infinity,
      before,
    ];
    return before + ((after - before) * (at - from)) / (to - from);
  }
  const registers = [
    ...rates.map(rate => rate.validFrom),
    addDays(LAST_DAY, 1),
  ].map(date => litresAt(india(`${date}T00:00`).getTime()));
  return total(
    [...rates.entries()],
    ([place, { ratePerScm }]) =>
      (registers[place + 1] - registers[place]) * rateOf(ratePerScm),
  );
}

test(
  `a year of ${METERS} meters with price changes, silences and syncs: every statement adds up and agrees with its meter`,
  { timeout: 60_000 + METERS * 3_000 },
  async () => {
    const server = await startTestServer({ now: india('2027-01-06T12:00') });
    onTestFinished(() => server.close());
    const homes = [];
    for (let number = 0; number < METERS; number++) {
      const kind = KINDS[number % KINDS.length];
      const firmware = { tokensOnly: kind === 'tokens only' };
      const meter = await addMeter(server, {
        plan: { ...testPlan, rates },
        firmware,
      });
      homes.push({
        ...meter,
        kind,
        number,
        gasCost: 0,
        fixedCost: 0,
        givenByToken: 0,
        monthEnds: [],
        told: new Map([[server.clock.now().getTime(), 0]]),
      });
    }

    for (const [day, date] of datesBetween('2027-01-06', LAST_DAY).entries()) {
      server.clock.set(india(`${date}T20:00`));
      if (date.endsWith('-01')) await server.runSweeps();
      await takeReports(
        server.services,
        'network',
        homes.flatMap(home => live(home, date, day)),
      );
      await enterSentTokens(server, homes);
      for (const home of homes) {
        if (date !== LAST_DAY && chance(home.number, date, 'sync') > 1 / 30)
          continue;
        if (home.kind === 'forgotten' && day < REMEMBERED_ON) continue;
        await syncByPhone(server, home);
        home.isHeard = true;
      }
      for (const { device, told } of homes.filter(({ isHeard }) => isHeard)) {
        const { log = [], litres } = device.state;
        for (const { report } of log)
          told.set(report.meterTime * SECOND_MS, report.litres);
        told.set(server.clock.now().getTime(), litres);
      }
      const tomorrow = addDays(date, 1);
      if (!tomorrow.endsWith('-01')) continue;
      for (const home of homes)
        home.monthEnds.push(home.isHeard && home.device.state);
      await sweepAt(server, india(`${tomorrow}T00:00`));
    }

    const [causes, numbers] = [new Set(), []];
    for (const home of homes) {
      const all = await statementsOf(server, home);
      expect(all).toHaveLength(12);
      let [balance, givenBack] = [moneyOf('500'), 0];
      for (const [month, one] of all.entries()) {
        const where = `${home.kind} meter ${home.number}, ${one.month}`;
        expect(one.openingBalance, where).toBe(balance);
        balance +=
          one.credit + one.lateCredit - amountOf(one) + sumOf(one.lines);
        expect(one.closingBalance, where).toBe(balance);
        expect(one.unexplained, where).toBe(0);
        expect(
          Math.abs(amountFor(one.lines, 'Rounding')),
          where,
        ).toBeLessThanOrEqual(3 * MONEY_PER_HUNDREDTH);
        one.lines.forEach(({ cause }) => causes.add(cause));
        numbers.push(one.number);

        givenBack = amountFor(one.leftOff.adjusted, 'GivenBack');
        const meter = home.monthEnds[month];
        if (!meter) continue;
        const onItsWay = givenBack - (meter.settings?.given ?? 0);
        expect([one.closingLitres, balance], where).toEqual([
          meter.litres,
          roundMoney(meter.balance + onItsWay),
        ]);
      }
      const { litres, creditTotal } = home.device.state;
      expect(total(all, consumptionOf)).toBe(litres);
      const { kind, number, told, gasCost, fixedCost } = home;
      const which = `${kind} meter ${number}`;
      const billable = gasCostAsTold(told);
      if (['online', 'patchy'].includes(kind))
        expect(billable, which).toBe(gasCost);
      // A year is billed at the plan's price, and no more than that was taken.
      const slack = 12 * MONEY_PER_HUNDREDTH;
      expect(
        Math.abs(total(all, amountOf) - fixedCost - billable),
        which,
      ).toBeLessThan(slack);
      const { given } = (await managementOf(server, home)).sent;
      const left = balance + moneyOf(given) - givenBack;
      const paidForGas = moneyOf('500') + creditTotal - left - fixedCost;
      expect(paidForGas, which).toBeLessThan(
        Math.max(gasCost, billable) + slack,
      );
    }
    await server.runSweeps();
    await enterSentTokens(server, homes);
    for (const home of homes.filter(({ kind }) => kind === 'tokens only')) {
      const given = moneyOf((await managementOf(server, home)).sent.given);
      expect(given).toBeGreaterThan(0);
      expect(home.givenByToken).toBeGreaterThanOrEqual(given);
      expect(home.givenByToken).toBeLessThan(given + wholeMoney(1));
    }
    expect([...causes]).toEqual(
      expect.arrayContaining(['LatePrice', 'GivenBack', 'Rounding']),
    );
    expect(numbers.sort((a, b) => a - b)).toEqual(
      numbers.map((_, place) => place + 1),
    );
  },
);
