import { setTimeout as pause } from 'node:timers/promises';
import { moneyText } from '@smart-gas-meter/domain/money';
import {
  DAY_MS,
  HOUR_MS,
  later,
  MINUTE_MS,
} from '@smart-gas-meter/domain/time';
import { startActServer } from '@smart-gas-meter/server/testing/testActs';
import { takeBackup } from '@smart-gas-meter/server/testing/testBackup';
import { setRate } from '@smart-gas-meter/server/testing/testManagement';
import { testPlan } from '@smart-gas-meter/server/testing/testMeters';
import { afterAll, expect, test } from 'vitest';
import { sum, suppliersBooks, wrongedCustomers } from './books';
import { chanceOf } from './chance';
import { townOf } from './town';

// YEAR_SUPPLIES=1000 runs a whole year. Without it, a few homes have three very eventful months.
const { YEAR_SUPPLIES } = process.env;
const [SUPPLIES, MONTHS, CHANCE_OF_EACH_ACT] = YEAR_SUPPLIES
  ? [Number(YEAR_SUPPLIES), 12, 0.015]
  : [12, 3, 0.2];
const CHANCE_OF_PAYING = 0.2;
const HOMES_AT_ONCE = 4;
const ACTS = ['move', 'replace', 'credit', 'changePlan'];

const server = await startActServer();
afterAll(() => server.close());
// As on a real clock, no two things happen at one instant.
const { now, advance } = server.clock;
server.clock.now = () => advance(1) ?? now();
const town = townOf(server);
const { fleet, counts, count } = town;
const random = chanceOf('kills');
const dateIn = days =>
  server.calendar.dateOf(later(server.clock.now(), days * DAY_MS));

/** What a server's death leaves: transactions cut short, and nothing sent that was still in hand. */
async function kill() {
  await pause(random() * 150);
  await server.db.$client
    .query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  server.meterNetwork.sent.length = server.meterNetwork.management.length = 0;
  count('kills');
  await pause(100);
}

async function catchUp() {
  await fleet.talk();
  await server.sweepAfter(HOUR_MS);
  await fleet.talk();
}

async function passMonth(month) {
  server.clock.set(Date.UTC(2027, month, 6, 0));
  const homeOf = new Map(town.homes.map(home => [home.meter, home]));
  for (const meter of fleet.all.values()) {
    const { customer, chance } = homeOf.get(meter) ?? {};
    const cost = fleet.burn(meter, customer ? Math.floor(chance() * 3_000) : 0);
    if (customer) customer.used += cost;
    meter.givesLog &&= !meter.online;
  }
  await fleet.talk(fleet.all.values());
  await catchUp();
}

/** Each act races a payment, and on a meter with no network its sync. */
async function workingDay() {
  const busy = town.homes.flatMap(home => {
    const act = home.customer
      ? ACTS[Math.floor(home.chance() / CHANCE_OF_EACH_ACT)]
      : home.chance() < 0.5 && 'move';
    return act || home.chance() < CHANCE_OF_PAYING ? { home, act } : [];
  });
  while (busy.length > 0) {
    const some = busy.splice(0, HOMES_AT_ONCE);
    server.clock.advance(2 * MINUTE_MS);
    await Promise.all([
      ...some.map(({ home }) => town.pay(home)),
      ...some.map(async ({ home, act }) => {
        if (!act) return;
        count(act);
        await pause(home.chance() * 200);
        await town[act](home, dateIn(10));
      }),
      some.some(({ act }) => act) &&
        (!counts.kills || random() < 0.3) &&
        kill(),
    ]);
  }
  await catchUp();
  await fleet.talk(
    town.homes.filter(({ job }) => job).map(({ meter }) => meter),
  );
  await catchUp();
}

/** An hour's work is lost. Staff then do as the manual says. */
async function loseAnHour() {
  const restore = await takeBackup(server);
  const homes = town.homes
    .filter(home => home.customer && home.meter.online)
    .slice(0, Math.max(4, SUPPLIES / 40));
  for (const [place, home] of homes.entries()) {
    server.clock.advance(2 * MINUTE_MS);
    home.job = null;
    if (place % 4 < 3) await town[ACTS[place % 4]](home);
    await town.pay(home);
    await fleet.talk();
  }
  await restore();
  await server.dropConnections();
  await fleet.talk(homes.map(({ meter }) => meter));
  await catchUp();

  const forgotten = homes.filter(({ job }) => job);
  const inAudit = new Set((await server.faults()).map(({ serial }) => serial));
  expect(inAudit).toEqual(new Set(forgotten.map(({ meter }) => meter.serial)));

  // Cash and goodwill have a copy at the gateway, and are credited from that.
  for (const home of forgotten.filter(({ job }) => !job[1].kind)) {
    const { meterId } = await town.insist(...home.job);
    if (meterId) home.customer.id = meterId;
  }
  await catchUp();
  const note = 'Restore';
  const { items } = await town.insist(
    '/backoffice/discrepancies',
    undefined,
    'GET',
  );
  for (const { gatewayRef } of items)
    await town.insist(`/backoffice/discrepancies/${gatewayRef}/credit`, {
      note,
    });
  await catchUp();
  await catchUp();
  for (const { serial } of await server.faults())
    await town.insist(`/backoffice/meters/${serial}/accept-settings`, { note });
  counts.forgottenActs = forgotten.length;
}

/** Replaced meters too are read, on a bench. */
async function hearEveryMeter() {
  for (const meter of fleet.all.values()) meter.online = true;
  await fleet.talk(fleet.all.values());
  await catchUp();
}

const asText = figures =>
  JSON.stringify(figures, (_, value) =>
    typeof value === 'number' ? moneyText(value) : value,
  );

test(
  `${SUPPLIES} supplies over ${MONTHS} months: all money is accounted for, to the last unit`,
  async () => {
    const saver = {
      ...testPlan,
      id: 'saver',
      rates: [
        { ...testPlan.rates[0], ratePerScm: '44.25', fixedMonthly: '70' },
      ],
    };
    await town.insist('/backoffice/plans', saver);
    await town.build(
      SUPPLIES,
      10 + SUPPLIES * MONTHS * CHANCE_OF_EACH_ACT * 1.3,
    );
    for (let month = 1; month <= MONTHS; month++) {
      await passMonth(month);
      await town.settleWithLeavers();
      if (month % 3 === 1)
        await setRate(server, testPlan, dateIn(20), `${50 + month}.35`);
      await workingDay();
      if (month === Math.ceil(MONTHS / 2)) await loseAnHour();
      if (YEAR_SUPPLIES) console.log(`Month ${month}`, JSON.stringify(counts));
    }
    await hearEveryMeter();
    await passMonth(MONTHS + 1);

    const { moneyIn, moneyOut } = await suppliersBooks(server, town);
    if (YEAR_SUPPLIES) console.log(asText({ moneyIn, moneyOut }));
    expect.soft(sum(Object.values(moneyOut))).toBe(sum(Object.values(moneyIn)));
    expect.soft(await wrongedCustomers(server, town)).toEqual([]);
    expect.soft(await server.faults()).toEqual([]);
    expect(moneyOut.waiting).toBe(0);
    expect(Object.keys(counts)).toEqual(
      expect.arrayContaining([...ACTS, 'syncs', 'kills']),
    );
  },
  (120 + SUPPLIES * 2) * 1_000,
);
