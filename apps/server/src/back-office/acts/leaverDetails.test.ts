import { afterAll, expect, test } from 'vitest';
import { startActServer } from '../../testing/testActs';
import { addMeter } from '../../testing/testMeters';
import { addUser } from '../../testing/testUsers';

const server = await startActServer();
afterAll(() => server.close());

async function linked(meter) {
  const { token } = await addUser(server, {
    meters: [meter],
    phone: meter.mobile,
  });
  const canRead = async () =>
    (await server.call('GET', `/meters/${meter.id}/statements`, { token }))
      .status === 200;
  return { ...meter, canRead };
}

async function afterMove() {
  const leaver = await linked(await addMeter(server));
  const newcomer = await linked(await server.moveIn(leaver));
  expect(await leaver.canRead()).toBe(true);
  return [leaver, newcomer];
}

const mobileOf = async ({ id }) =>
  (await server.backOffice('GET', `/backoffice/supplies/${id}`)).body.mobile;

test("a leaver's new mobile shuts the old number out, and leaves the newcomer alone", async () => {
  const [leaver, newcomer] = await afterMove();
  const change = { meterId: leaver.id, mobile: '+919876500004' };

  expect(await server.act(leaver, '', change)).toEqual({ linksEnded: 1 });

  expect([await leaver.canRead(), await mobileOf(leaver)]).toEqual([
    false,
    change.mobile,
  ]);
  expect([await newcomer.canRead(), await mobileOf(newcomer)]).toEqual([
    true,
    newcomer.mobile,
  ]);
  expect((await server.ask(await addMeter(server), '', change)).status).toBe(
    404,
  );
  expect((await server.ask(leaver, '', { meterId: leaver.id })).status).toBe(
    400,
  );
});

test("staff see and end a closed supply's links", async () => {
  const [leaver, newcomer] = await afterMove();
  const path = `/backoffice/links/${leaver.consumerNumber}`;

  const { body } = await server.backOffice(
    'GET',
    `${path}?meterId=${leaver.id}`,
  );
  expect(body.links).toMatchObject([{ user: { phone: leaver.mobile } }]);
  await server.backOffice('POST', `${path}/remove`, {
    meterId: leaver.id,
    identifier: leaver.mobile,
  });

  expect([await leaver.canRead(), await newcomer.canRead()]).toEqual([
    false,
    true,
  ]);
});
