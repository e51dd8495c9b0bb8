import {
  moneyText,
  roundMoney,
  wholeMoney,
} from '@smart-gas-meter/domain/money';
import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { createServer } from '../server';
import { addMeter } from '../testing/testMeters';
import { startPaymentServer } from '../testing/testPayments';
import { addUser } from '../testing/testUsers';
import { sendDueMessages } from '../messages/sweep';

const SEED = Number(process.env.NOTICES_SEED ?? 20_270_106);
const HOUSEHOLDS = Number(process.env.NOTICES_HOUSEHOLDS ?? 6);
const ROUNDS = 40;
const PLAN_THRESHOLD = wholeMoney(100);

const deed = fc.constantFrom(
  ...[10, 40, 40, 40, 70, 70, 70, 90, 200].map(amount => ['burn', amount]),
  ['pay', 100],
  ['pay', 200],
  ['topUp', 100],
  ['topUp', 200],
  ['deliver'],
  ...[50, 150, 300].map(amount => ['setThreshold', amount]),
);
const round = fc.record({
  deeds: fc.array(deed, { minLength: HOUSEHOLDS, maxLength: HOUSEHOLDS }),
  down: fc.constantFrom('', '', '', 'sms', 'sms', 'mail', 'sms mail'),
});

const NEWS = { Low: /low balance/, Off: /gas is off/, On: /back on/ };
const newsIn = text => Object.keys(NEWS).find(news => NEWS[news].test(text));
const balanceOf = ({ meter }) => meter.device.state.balance;
const waitingFor = ({ tokens }) =>
  tokens.reduce(
    (sum, { credited }) => sum + Math.round(wholeMoney(credited)),
    0,
  );

/** Left to chance, a balance wanders far from where there is any news. */
function nearThresholds(home, [name, amount]) {
  const isRich = balanceOf(home) + waitingFor(home) > wholeMoney(150);
  if (isRich && (name === 'pay' || name === 'topUp')) return ['burn', 70];
  return balanceOf(home) <= 0 && name === 'burn'
    ? ['topUp', 200]
    : [name, amount];
}

/** By the simulated meter's own books. */
function isTrue({ home, threshold }, text) {
  const balance = balanceOf(home);
  const soon = balance + waitingFor(home);
  const [, stated] =
    /(?:has|has only|is at) INR (-?\d+\.\d\d)/.exec(text) ?? [];
  if (stated && stated !== moneyText(roundMoney(balance))) return false;
  switch (newsIn(text)) {
    case 'Low':
      return balance > 0 && balance < threshold && soon === balance;
    case 'Off':
      return balance <= 0 && /is waiting/.test(text) === soon > 0;
    case 'On':
      return balance > 0;
    default:
      return home.tokens.some(({ token }) =>
        text.replaceAll(' ', '').includes(token),
      );
  }
}

/** What someone is owed once their messages can get through, by what they believe. */
function newsDue(person, isReachable) {
  const { home, threshold, believes } = person;
  const balance = balanceOf(home);
  const waiting = waitingFor(home);
  if (balance > 0 && believes === 'Low' && balance + waiting >= threshold)
    person.believes = 'Fine';
  if (!isReachable) return [];
  if (balance <= 0) {
    person.believes = 'Off';
    return believes === 'Off' ? [] : ['Off'];
  }
  const isLow = balance < threshold && waiting === 0;
  const knowsFigure = person.warnedOf === balance;
  if (isLow && believes !== 'Low')
    Object.assign(person, { believes: 'Low', warnedOf: balance });
  else if (believes === 'Off') person.believes = 'Fine';
  if (believes === 'Off') return ['On'];
  return isLow && believes === 'Fine' && !knowsFigure ? ['Low'] : [];
}

test(
  'through use, top-ups, thresholds and outages, two instances send one true message for each change',
  { timeout: 300_000 },
  async () => {
    const people = new Map();
    const untrue = [];
    const counts = { Low: 0, Off: 0, On: 0 };
    let outage = '';
    const isReachable = to =>
      !outage.includes(to.includes('@') ? 'mail' : 'sms');
    async function receive(to, text) {
      if (!isReachable(to)) throw new Error('down');
      const person = people.get(to);
      if (!isTrue(person, text)) untrue.push(text);
      if (newsIn(text)) person.got.push(newsIn(text));
    }
    const first = await startPaymentServer({
      adapters: {
        sms: { send: receive },
        mail: { send: (to, _subject, text) => receive(to, text) },
      },
    });
    const second = await createServer(first.settings, first.services);
    onTestFinished(() => second.close().then(first.close));

    const homes = [];
    for (let number = 0; number < HOUSEHOLDS; number++) {
      const meter = await addMeter(first, { balance: '250' });
      const contact = [
        { phone: meter.mobile },
        { phone: null, email: `${number}@home.example` },
        {},
      ][number % 3];
      const user = await addUser(first, { meters: [meter], ...contact });
      const home = { meter, user, tokens: [] };
      homes.push(home);
      for (const to of [meter.mobile, user.phone ?? user.email])
        people.set(to, {
          home,
          threshold: PLAN_THRESHOLD,
          believes: 'Fine',
          got: [],
        });
    }

    const doing = {
      async burn({ meter }, rupees) {
        meter.device.burn(rupees * 20, first.clock.now());
        await first.enter(meter, null);
      },
      async pay({ meter, tokens }, amount) {
        tokens.push((await first.pay(meter, { amount })).creditToken);
      },
      async deliver({ meter, tokens }) {
        for (const { token } of tokens.splice(0))
          await first.enter(meter, token);
      },
      topUp: (home, amount) =>
        doing.pay(home, amount).then(() => doing.deliver(home)),
      async setThreshold({ user }, amount) {
        people.get(user.phone ?? user.email).threshold = wholeMoney(amount);
        await first.call('PATCH', '/settings', {
          token: user.token,
          body: { lowBalanceThreshold: String(amount) },
        });
      },
    };

    const onBoth = work => Promise.all([first, second].map(work));
    for (const [at, { deeds, down }] of fc
      .sample(fc.noBias(round), { seed: SEED, numRuns: ROUNDS })
      .entries()) {
      outage = down;
      first.clock.advance(5 * MINUTE_MS);
      await Promise.all(
        homes.map((home, index) => {
          const [name, amount] = nearThresholds(home, deeds[index]);
          return doing[name](home, amount);
        }),
      );
      // A sender may well run before the review of what has just happened.
      await onBoth(({ services }) => sendDueMessages(services, 'phone'));
      await onBoth(instance => instance.runSweeps());
      for (const [to, person] of people) {
        const due = newsDue(person, isReachable(to));
        expect(person.got.splice(0), `${to} in round ${at}`).toEqual(due);
        for (const news of due) counts[news]++;
      }
    }
    expect(untrue).toEqual([]);
    for (const count of Object.values(counts))
      expect(count).toBeGreaterThan(2 * HOUSEHOLDS);
  },
);
