import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { startActServer } from '../testing/testActs';
import { refusalOf, setStatus } from '../testing/testComplaints';
import { addMeter, newRegistration } from '../testing/testMeters';
import { addUser } from '../testing/testUsers';

test('an old number that repeats its requests is told which of them had arrived', async () => {
  const server = await startActServer();
  onTestFinished(() => server.close());
  const meter = await addMeter(server);
  const { token } = await addUser(server, {
    meters: [meter],
    phone: meter.mobile,
  });
  function requestTo(url, fields) {
    const first = randomUUID();
    return (requestId = first) =>
      server.call('POST', url, { token, body: { ...fields, requestId } });
  }
  const raise = requestTo('/complaints', {
    meterId: meter.id,
    category: 'NoGas',
    description: 'No gas since this morning.',
  });
  const { body: complaint } = await raise();
  await setStatus(server, complaint, 'Resolved');
  const path = `/complaints/${complaint.id}`;
  const later = [
    requestTo(`${path}/reopen`, {}),
    requestTo(`${path}/comments`, { note: 'Still none.' }),
    requestTo(`${path}/revisions`, { category: 'Other' }),
  ];
  for (const send of later) expect((await send()).status).toBe(200);

  await server.act(meter, '', { mobile: newRegistration().mobile });
  for (const send of [raise, ...later]) {
    expect(refusalOf(await send())).toEqual([409, 'ComplaintPassedOn']);
    expect((await send(randomUUID())).status).toBe(404);
  }
});
