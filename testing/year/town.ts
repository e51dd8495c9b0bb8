import { randomUUID } from 'node:crypto';
import {
  moneyOf,
  moneyText,
  scmText,
  wholeMoney,
} from '@smart-gas-meter/domain/money';
import { MOST_REPORTS_IN_UPLOAD } from '@smart-gas-meter/domain/wire/tokens';
import { managementCommand } from '@smart-gas-meter/server/meter-settings/delivery';
import {
  addMeter,
  addSpare,
  newRegistration,
} from '@smart-gas-meter/server/testing/testMeters';
import { newAddress } from '../demoClient';
import { chanceOf } from './chance';
import { fleetOf } from './fleet';

const MOST_TRIES = 20;
export const LEAST_PAYMENT = 300;
const base64 = bytes => Buffer.from(bytes).toString('base64');

/** Homes, and what happens in them. */
export function townOf(server) {
  const fleet = fleetOf(server);
  const town = {
    fleet,
    homes: [],
    customers: [],
    spares: [],
    till: { Cash: 0, Goodwill: 0, paidOut: 0 },
    counts: {},
    count: name => void (town.counts[name] = (town.counts[name] ?? 0) + 1),
  };
  const { till, count } = town;

  /** As a clerk or a phone does, it sends the same request again after a failure. */
  async function insist(path, body, method = 'POST') {
    const token =
      path.startsWith('/backoffice') && server.settings.BACKOFFICE_KEY;
    for (let tries = 1; ; tries++, count('retries')) {
      const reply = await server.call(method, path, {
        body,
        token,
        address: newAddress(),
      });
      if (reply.status === 200) return reply.body;
      if (reply.status < 500 || tries === MOST_TRIES)
        throw Object.assign(new Error(`${path}: ${reply.body.message}`), {
          code: reply.body.code,
        });
    }
  }

  /** `job` is kept, so that it can be sent again after a restore. */
  function order(home, act, fields) {
    home.job = [
      `/backoffice/consumers/${home.consumerNumber}/${act}`,
      { requestId: randomUUID(), ...fields },
    ];
    return insist(...home.job);
  }

  /** `paid` and `used` are by the payer's and the meter's own count. */
  function arrive(home, id, paid) {
    home.customer = id && {
      id,
      home,
      paid,
      used: 0,
      chance: chanceOf(home.chance()),
    };
    if (id) town.customers.push(home.customer);
  }

  async function sync({ id: meterId }, meter, token) {
    const given = await insist('/quickpay/settings', { meterId }).catch(
      error => {
        if (error.code !== 'SupplyClosed') throw error;
      },
    );
    if (meter.isOffTheWall) return;
    count('syncs');
    const take = settings =>
      meter.device.hear(
        Buffer.concat([
          managementCommand({ takeSettings: true }),
          Buffer.from(settings, 'base64'),
        ]),
        server.clock.now(),
      );
    const exchanges = [
      ...(given?.settings ? [take(given.settings)] : []),
      server.exchangeWith(meter, token),
      ...fleet.logOf(meter, given?.logAfter ?? undefined),
    ];
    while (exchanges.length > 0)
      await insist('/quickpay/sync', {
        meterId,
        exchanges: exchanges
          .splice(0, MOST_REPORTS_IN_UPLOAD)
          .map(({ command, report }) => ({
            command: base64(command),
            report: base64(report),
          })),
      });
  }

  return Object.assign(town, {
    insist,

    async build(count, spares) {
      for (let number = 0; number < count; number++) {
        const made = await addMeter(server);
        const meter = fleet.add(made, number % 4 > 0);
        const home = {
          consumerNumber: made.consumerNumber,
          meter,
          chance: chanceOf(number),
          isAlwaysHeard: meter.online,
        };
        arrive(home, made.id, meter.opening);
        town.homes.push(home);
      }
      while (town.spares.length < spares)
        town.spares.push(fleet.add(await addSpare(server), false));
    },

    async pay(home) {
      const { customer, chance } = home;
      if (!customer) return;
      const [amount, way] = [
        LEAST_PAYMENT + 100 * Math.floor(chance() * 8),
        chance(),
      ];
      const payment = await insist('/payments', {
        requestId: randomUUID(),
        meterId: customer.id,
        amount,
        guest: true,
      }).catch(error => {
        if (error.code !== 'SupplyClosed') throw error;
      });
      if (!payment) return;
      await server.gatewaySays(payment, 'Success', { webhooks: 2 });
      count('payments');
      customer.paid += wholeMoney(amount);
      if (home.meter.online) return;
      const { creditToken } = await insist(
        `/payments/${payment.id}`,
        undefined,
        'GET',
      );
      const meter = fleet.all.get(creditToken?.serial);
      if (!meter || meter.isOffTheWall || way < 0.25) return;
      if (way < 0.5) meter.device.keyIn(creditToken.token, server.clock.now());
      else await sync(customer, meter, creditToken.token);
    },

    async credit(home) {
      const kind = home.chance() < 0.7 ? 'Cash' : 'Goodwill';
      await order(home, 'credits', { kind, amount: 300, note: 'At the desk' });
      till[kind] += wholeMoney(300);
      home.customer.paid += wholeMoney(300);
    },

    async move(home) {
      const newcomer = (!home.customer || home.chance() < 0.7) && {
        name: 'Asha Rao',
        mobile: newRegistration().mobile,
      };
      const read = home.customer &&
        home.chance() < 0.5 && {
          finalScm: scmText(home.meter.device.state.litres),
        };
      home.meter.givesLog = true;
      arrive(
        home,
        (await order(home, 'move', { ...newcomer, ...read })).meterId,
        0,
      );
    },

    async replace(home) {
      const [old, spare] = [home.meter, town.spares.pop()];
      const { serial } = Object.assign(spare, {
        online: old.online,
        givesLog: true,
      });
      Object.assign(old, { online: false, isOffTheWall: true });
      const { litres, balance, creditTotal } = old.device.state;
      const read = home.chance() < 0.7 && {
        finalScm: scmText(litres),
        finalBalance: moneyText(balance),
        finalCreditTotal: moneyText(creditTotal),
      };
      home.meter = spare;
      await order(home, 'meter', { serial, ...read });
    },

    changePlan: (home, from) =>
      order(home, 'plan', {
        plan: home.chance() < 0.5 ? 'home' : 'saver',
        from,
      }),

    async settleWithLeavers() {
      const { items } = await insist('/backoffice/owed', undefined, 'GET');
      for (const { meterId, owed: amount } of items) {
        const owed = moneyOf(amount);
        const leaver = town.customers.find(({ id }) => id === meterId);
        const how = owed < 0 && leaver.chance() < 0.5 ? 'WrittenOff' : 'Paid';
        await insist(`/backoffice/supplies/${meterId}/settle`, {
          requestId: randomUUID(),
          how,
          amount,
          note: 'Settled',
        });
        leaver.paid -= owed;
        if (owed > 0) till.paidOut += owed;
        else if (how === 'Paid') till.Cash -= owed;
      }
    },
  });
}
