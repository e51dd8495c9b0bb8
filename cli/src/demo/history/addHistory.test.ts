import { moneyOf, wholeMoney } from '@smart-gas-meter/domain/money';
import { DAY_MS, later } from '@smart-gas-meter/domain/time';
import { addMeter, meterRow } from '@smart-gas-meter/server/testing/testMeters';
import { startTestServer } from '@smart-gas-meter/server/testing/testServer';
import { statementsOf } from '@smart-gas-meter/server/testing/testStatements';
import { addUser } from '@smart-gas-meter/server/testing/testUsers';
import { expect, onTestFinished, test } from 'vitest';
import { addHistory } from './addHistory';

test.each([
  '2027-01-06T06:30:00Z',
  '2028-02-29T18:31:00Z',
  '2027-07-20T03:45:00Z',
])(
  'a year up to %s leaves the meters, the statements and the audit in agreement',
  async now => {
    const server = await startTestServer({ now });
    onTestFinished(() => server.close());
    const until = server.clock.now();
    const madeAt = later(until, -365 * DAY_MS);
    const past = [];
    for (const closing of [850, 75, -35]) {
      const { device, id, serial } = await addMeter(server, {
        openedAt: madeAt,
        balance: '200',
      });
      past.push({
        meter: device,
        id,
        serial,
        madeAt,
        until,
        closingBalance: wholeMoney(closing),
      });
    }

    await addHistory(server.services, past);
    await server.runSweeps();

    expect(
      (await server.backOffice('GET', '/backoffice/audit')).body.faults,
    ).toEqual([]);
    const { token } = await addUser(server, { meters: past });
    for (const one of past) {
      const { balance, creditTotal, litres, counter } = one.meter.state;
      expect(Math.abs(balance - one.closingBalance)).toBeLessThan(
        wholeMoney(20),
      );
      expect(await meterRow(server, one)).toMatchObject({
        balance,
        creditTotal,
        litres,
        reportCounter: counter,
      });

      const statements = await statementsOf(server, one);
      expect(statements).toHaveLength(12);
      for (const { adjustment, lateLitres, issuedAt, month } of statements) {
        expect(Math.abs(adjustment)).toBeLessThan(moneyOf('0.03'));
        expect(lateLitres).toBe(0);
        expect(server.calendar.dateOf(later(issuedAt, -1))).toContain(month);
      }

      const { body } = await server.call('GET', `/meters/${one.id}/payments`, {
        token,
      });
      expect(
        new Set(body.items.map(item => item.tokenState ?? item.status)),
      ).toEqual(
        new Set(['DeliveredRemote', 'DeliveredBle', 'Failed', 'Cancelled']),
      );
    }
  },
);
