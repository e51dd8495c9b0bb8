import { moneyOf } from '@smart-gas-meter/domain/money';
import { Airwaves } from '@smart-gas-meter/sandbox/radio/airwaves';
import { addMeter } from '@smart-gas-meter/server/testing/testMeters';
import { addUser } from '@smart-gas-meter/server/testing/testUsers';
import { expect } from 'vitest';
import { syncOverAir } from './airRadio';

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
    },
    async sync(options) {
      const { tokens } = phone;
      const end = await syncOverAir(air, {
        bleId: meter.device.pan,
        tokens,
        ...options,
      });
      for (const { commandBytes, reportBytes } of end.answers) {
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
  const meter = await addMeter(server);
  const air = new Airwaves(() => [
    {
      pan: meter.device.pan,
      isManaged: meter.device.isManaged,
      hear: command => meter.device.hear(command, server.clock.now()),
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
