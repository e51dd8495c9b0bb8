import { randomUUID } from 'node:crypto';
import { moneyOf } from '@smart-gas-meter/domain/money';
import { Airwaves } from '@smart-gas-meter/sandbox/radio/airwaves';
import {
  adjust,
  setRate,
} from '@smart-gas-meter/server/testing/testManagement';
import { addMeter, testPlan } from '@smart-gas-meter/server/testing/testMeters';
import { addUser } from '@smart-gas-meter/server/testing/testUsers';
import { expect } from 'vitest';
import { syncOverAir } from './airRadio';

const OPENING_BALANCE = '5000';

const base64 = bytes => Buffer.from(bytes).toString('base64');

/** Holds tokens and an outbox, and runs the app's sync procedure. */
async function addPhone(server, meter, air) {
  const { token } = await addUser(server, { meters: [meter] });
  async function ask(method, path, body) {
    const reply = await server.call(method, path, { token, body });
    expect(reply.status).toBe(200);
    return reply.body;
  }
  const phone = {
    ask,
    tokens: [],
    outbox: [],
    async refresh() {
      phone.tokens = (await ask('GET', '/waiting-tokens')).tokens;
      const { settings, logAfter } = await ask('POST', '/quickpay/settings', {
        meterId: meter.id,
      });
      phone.settings = settings ? Buffer.from(settings, 'base64') : undefined;
      phone.logAfter = logAfter;
    },
    async sync(options) {
      const { tokens, settings, logAfter } = phone;
      const end = await syncOverAir(air, {
        bleId: meter.device.pan,
        tokens,
        settings,
        logAfter,
        ...options,
      });
      for (const { commandBytes, reportBytes } of [
        ...end.answers,
        ...end.log,
      ]) {
        phone.outbox.push({
          command: base64(commandBytes),
          report: base64(reportBytes),
        });
      }
      return end;
    },
    async upload({ replyLost = false } = {}) {
      if (phone.outbox.length === 0) return;
      const { verdicts } = await ask('POST', `/meters/${meter.id}/reports`, {
        exchanges: phone.outbox,
      });
      expect(verdicts).not.toContain('Rejected');
      if (!replyLost) phone.outbox = [];
    },
  };
  return phone;
}

/** One meter on the real server, with two phones beside it. */
export async function addHousehold(server) {
  const plan = {
    ...testPlan,
    id: randomUUID(),
    rates: [{ ...testPlan.rates[0], fixedMonthly: '0' }],
  };
  const meter = await addMeter(server, { plan, balance: OPENING_BALANCE });
  let comingRate = 50;
  let adjusted = 0;
  let rateHeld = 0;
  const lastRateHeld = () =>
    meter.device.state.settings?.prices.at(-1).rate ?? 0;
  function expectNoPriceToGoBack() {
    expect(lastRateHeld()).toBeGreaterThanOrEqual(rateHeld);
    rateHeld = lastRateHeld();
  }
  const air = new Airwaves(() => [
    {
      pan: meter.device.pan,
      isManaged: meter.device.isManaged,
      hear(message) {
        const exchange = meter.device.hear(message, server.clock.now());
        expectNoPriceToGoBack();
        return exchange;
      },
    },
  ]);
  const phones = [
    await addPhone(server, meter, air),
    await addPhone(server, meter, air),
  ];
  let creditPaidFor = 0;

  return {
    meter,
    phones,
    /** Pays each amount through the gateway, and lets both phones collect the tokens. */
    async pay(amounts) {
      const tokens = [];
      for (const amount of amounts) {
        const { creditToken } = await server.pay(meter, { amount });
        creditPaidFor += moneyOf(creditToken.credited);
        tokens.push(creditToken.token);
      }
      for (const phone of phones) await phone.refresh();
      return tokens;
    },

    /** Raises a rate that is years off, and adjusts the balance. */
    async changeSettings(amount) {
      await setRate(server, plan, '2040-01-01', String(++comingRate));
      await adjust(server, meter, amount);
      adjusted += moneyOf(String(amount));
    },

    async syncCleanly() {
      const [phone] = phones;
      await phone.refresh();
      expect((await phone.sync()).problem).toBeNull();
      await phone.upload();
    },

    async expectEachCreditedOnce() {
      const [{ ask }] = phones;
      const { state } = meter.device;
      expect(state.creditTotal).toBe(creditPaidFor);
      expect(state.balance).toBe(
        moneyOf(OPENING_BALANCE) +
          creditPaidFor +
          adjusted -
          state.litres * 5000,
      );
      expect(lastRateHeld()).toBe(comingRate * 100);
      const { rows } = await server.db.$client.query(
        'select rank from readings where device_id = $1',
        [meter.deviceId],
      );
      const stored = new Set(rows.map(row => row.rank));
      expect(
        state.log.filter(({ report }) => !stored.has(report.counter)),
      ).toEqual([]);
      const { items } = await ask('GET', `/meters/${meter.id}/tokens`);
      expect(
        items.filter(token => !token.state.startsWith('Delivered')),
      ).toEqual([]);
      const shown = await ask('GET', `/meters/${meter.id}`);
      expect(moneyOf(shown.balance)).toBe(state.balance);
      expect(moneyOf(shown.waitingCredit)).toBe(0);
    },
  };
}
