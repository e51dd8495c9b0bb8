import { takeReports } from '../reports/takeReports';
import { addUser } from './testUsers';

/** Posts [time, register] pairs for one meter, as the supplier would. */
export async function postReadings(server, { serial }, pairs) {
  const { status, body } = await server.backOffice(
    'POST',
    '/backoffice/readings',
    {
      readings: pairs.map(([at, cumulativeScm]) => ({
        serial,
        at,
        cumulativeScm,
      })),
    },
  );
  if (status !== 200) throw new Error(server.logLines.at(-1) ?? body.message);
  return body;
}

export const messageOf = ({ serial }, { command, report }) => ({
  serial,
  message: Buffer.concat([command, report]),
});

/** Takes a meter's signed exchanges as if they had come over its network. */
export const hearReports = (server, meter, exchanges) =>
  takeReports(
    server.services,
    'network',
    exchanges.map(exchange => messageOf(meter, exchange)),
  );

/** The buckets that a linked customer sees. */
export async function usageOf(
  server,
  meter,
  query = 'period=monthly&from=2024-01-01',
) {
  const { token } = await addUser(server, { meters: [meter] });
  const { body } = await server.call(
    'GET',
    `/meters/${meter.id}/usage?${query}`,
    { token },
  );
  return body.buckets;
}

export function burnAndReport({ device }, litres, at) {
  device.burn(litres, at);
  return device.reportUnasked(at);
}

/** The meter as the back office sees it. */
export const figuresOf = async (server, { serial }) =>
  (await server.backOffice('GET', `/backoffice/meters/${serial}`)).body;

/** One meter's rows in a review list, newest first. */
export async function listed(server, list, { serial }) {
  const path = `/backoffice/${list}?serial=${serial}&limit=200`;
  return (await server.backOffice('GET', path)).body.items;
}
