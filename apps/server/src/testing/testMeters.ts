import { moneyOf, rateOf } from '@smart-gas-meter/domain/money';
import { factoryState } from '@smart-gas-meter/sandbox/meters/meterState';
import { SimulatedMeter } from '@smart-gas-meter/sandbox/meters/simulatedMeter';
import { withLuhnDigit } from '@smart-gas-meter/sts/meterNumber';
import { eq } from 'drizzle-orm';
import { devices } from '../devices/tables';
import { findMeter, hasSerial } from '../supplies/meterRecords';

export const testPlan = {
  id: 'home',
  name: 'Home',
  benefits: ['No deposit'],
  lowBalanceDefault: '100',
  rates: [{ validFrom: '2020-01-01', ratePerScm: '50', fixedMonthly: '62' }],
};

let metersMade = 0;

/** A registration for a meter that no other test has. */
export function newRegistration(fields = {}) {
  const number = String(++metersMade).padStart(5, '0');
  return {
    serial: withLuhnDigit(`42000${number}`),
    consumerNumber: `70000${number}`,
    customerName: 'Ravi Kumar',
    mobile: `+9198000${number}`,
    planId: testPlan.id,
    ...fields,
  };
}

/** A device's row, under the id and details of the supply that it is on. */
export async function meterRow({ db }, { serial }) {
  const [device] = await db
    .select()
    .from(devices)
    .where(eq(devices.serial, serial));
  return device && { ...device, ...(await findMeter(db, hasSerial(serial))) };
}

/** Makes a simulated meter, and registers it at `path` with its keys and opening figures. */
async function addDevice(
  server,
  path,
  row,
  { balance, plan = testPlan, openedAt = server.clock.now(), firmware },
) {
  const [{ ratePerScm, fixedMonthly }] = plan.rates;
  const state = factoryState(
    {
      serial: row.serial,
      balance: moneyOf(String(balance)),
      tariff: {
        rate: rateOf(ratePerScm),
        fixedMonthly: moneyOf(fixedMonthly),
        timeZone: server.settings.TIME_ZONE,
      },
      ...firmware,
    },
    new Date(openedAt),
  );
  const { body } = await server.backOffice('POST', path, {
    meters: [
      {
        decoderKey: state.decoderKey,
        receiptKey: state.receiptKey,
        openedAt: new Date(openedAt).toISOString(),
        openingBalance: balance,
        openingScm: state.litres / 1000,
        ...row,
      },
    ],
  });
  if (body.registered !== 1) throw new Error(JSON.stringify(body));
  return {
    ...(await meterRow(server, row)),
    device: new SimulatedMeter(state),
  };
}

/**
 * Registers a meter, opened now with its register at 0, and gives its row with
 * `device`, the simulated meter itself. `firmware` goes to the device alone.
 */
export async function addMeter(
  server,
  { balance = '500', plan = testPlan, openedAt, firmware, ...fields } = {},
) {
  const saved = await server.backOffice('POST', '/backoffice/plans', plan);
  if (saved.status !== 200) throw new Error(saved.body.message);
  const row = newRegistration({ planId: plan.id, ...fields });
  const made = { balance, plan, openedAt, firmware };
  return addDevice(server, '/backoffice/meters', row, made);
}

/** The same, empty and in stock. */
export function addSpare(server, made = {}) {
  const { serial } = newRegistration();
  return addDevice(
    server,
    '/backoffice/stock',
    { serial },
    { balance: '0', ...made },
  );
}
