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

/**
 * Registers a meter, opened now with its register at 0, and gives its row with
 * `device`, the simulated meter itself. `firmware` goes to the device alone.
 */
export async function addMeter(
  server,
  {
    balance = '500',
    plan = testPlan,
    openedAt = server.clock.now(),
    firmware = {},
    ...fields
  } = {},
) {
  const registration = newRegistration({ planId: plan.id, ...fields });
  const [{ ratePerScm, fixedMonthly }] = plan.rates;
  const state = factoryState(
    {
      serial: registration.serial,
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
  const saved = await server.backOffice('POST', '/backoffice/plans', plan);
  if (saved.status !== 200) throw new Error(saved.body.message);
  const { body } = await server.backOffice('POST', '/backoffice/meters', {
    meters: [
      {
        decoderKey: state.decoderKey,
        receiptKey: state.receiptKey,
        openedAt: new Date(openedAt).toISOString(),
        openingBalance: balance,
        openingScm: state.litres / 1000,
        ...registration,
      },
    ],
  });
  if (body.registered !== 1) throw new Error(JSON.stringify(body));
  return {
    ...(await meterRow(server, registration)),
    device: new SimulatedMeter(state),
  };
}
