import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@smart-gas-meter/domain/time';
import { addMeter } from './testMeters';
import { addUser } from './testUsers';

export const SEVEN_DAYS_MS = 7 * DAY_MS;

/** A signed-in customer with a meter, and what they and the back office can do about a complaint. */
export async function addComplainant(server, sharedMeter) {
  const meter = sharedMeter ?? (await addMeter(server));
  const user = await addUser(server, { meters: [meter] });
  const call = (method, url, body, headers) =>
    server.call(method, url, { body, headers, token: user.token });
  const raise = fields =>
    call('POST', '/complaints', {
      requestId: randomUUID(),
      meterId: meter.id,
      category: 'NoGas',
      description: 'No gas since this morning.',
      ...fields,
    });
  const reopen = ({ id }, note) =>
    call('POST', `/complaints/${id}/reopen`, { note });
  const read = async ({ id }) => (await call('GET', `/complaints/${id}`)).body;

  async function complaintThatIs(status, fields) {
    const { body: complaint } = await raise(fields);
    if (status === 'InProgress') await setStatus(server, complaint, status);
    if (['Resolved', 'Reopened', 'Closed'].includes(status))
      await setStatus(server, complaint, 'Resolved');
    if (status === 'Reopened') await reopen(complaint);
    if (status === 'Closed') {
      server.clock.advance(SEVEN_DAYS_MS);
      await server.runSweeps();
    }
    return read(complaint);
  }

  return {
    meter,
    user,
    call,
    raise,
    reopen,
    read,
    complaintThatIs,
    comment: ({ id }, note, requestId = randomUUID()) =>
      call('POST', `/complaints/${id}/comments`, { requestId, note }),
    upload: (file, type = 'image/jpeg') =>
      call('POST', '/complaint-photos', file, { 'content-type': type }),
  };
}

export const setStatus = (server, { id }, status, note) =>
  server.backOffice('POST', `/backoffice/complaints/${id}/status`, {
    status,
    note,
  });

export const refusalOf = ({ status, body }) => [status, body.code];
