import { randomUUID } from 'node:crypto';
import { moneyOf } from '@smart-gas-meter/domain/money';
import { adjustMeter } from '../meter-settings/adjust';
import { hearReports } from './testReadings';

/** Takes away the settings and log requests that the server has sent this meter. */
export function takeManagement({ meterNetwork }, { serial }) {
  const all = meterNetwork.management;
  meterNetwork.management = all.filter(sent => sent.serial !== serial);
  return all.filter(sent => sent.serial === serial).map(sent => sent.message);
}

/** A meter comes on its network: it reports, then answers until the server has no more settings or log to see to. */
export async function connect(server, meter, at = server.clock.now()) {
  takeManagement(server, meter);
  let exchanges = [meter.device.reportUnasked(at)];
  while (exchanges.length > 0) {
    await hearReports(server, meter, exchanges);
    exchanges = takeManagement(server, meter).flatMap(
      message => meter.device.hear(message, at) ?? [],
    );
  }
}

export async function setRate(server, plan, validFrom, ratePerScm) {
  const rates = [{ ...plan.rates[0], validFrom, ratePerScm }];
  const { status, body } = await server.backOffice(
    'POST',
    '/backoffice/plans',
    { id: plan.id, rates },
  );
  if (status !== 200) throw new Error(body.message);
}

export const adjust = (server, meter, amount) =>
  server.db.transaction(tx =>
    adjustMeter(server.services, tx, {
      supplyId: meter.id,
      deviceId: meter.deviceId,
      amount: moneyOf(String(amount)),
      otherPlace: 'WrittenOff',
      cause: 'AdjustmentFound',
      causeKey: randomUUID(),
      by: 'key',
    }),
  );

export const managementOf = async (server, { serial }) =>
  (await server.backOffice('GET', `/backoffice/meters/${serial}/management`))
    .body;

export const listedMeters = async (server, list) =>
  (await server.backOffice('GET', `/backoffice/${list}`)).body.items;
