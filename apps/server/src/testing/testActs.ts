import { randomUUID } from 'node:crypto';
import { moneyOf } from '@smart-gas-meter/domain/money';
import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { connect } from './testManagement';
import { newRegistration } from './testMeters';
import { startPaymentServer } from './testPayments';

/** A payment server with a clerk at it. The clock moves a minute with each step. */
export async function startActServer(options) {
  const server = await startPaymentServer(options);

  function ask(meter, path, fields) {
    server.clock.advance(MINUTE_MS);
    return server.backOffice(
      path ? 'POST' : 'PATCH',
      path.startsWith('/settle')
        ? `/backoffice/supplies/${meter.id}${path}`
        : `/backoffice/consumers/${meter.consumerNumber}${path}`,
      { requestId: randomUUID(), ...fields },
    );
  }

  async function act(...asked) {
    const { status, body } = await ask(...asked);
    if (status === 200) return body;
    throw new Error(status < 500 ? body.message : server.logLines.join(''));
  }

  const ledgerOf = async ({ id }) =>
    (
      await server.backOffice(
        'GET',
        `/backoffice/supplies/${id}/ledger?limit=200`,
      )
    ).body.items;

  return {
    ...server,
    ask,
    act,
    ledgerOf,
    refusalOf: async (...asked) => (await ask(...asked)).body.code,
    /** Gives the newcomer's meter, with the reply as `left`. */
    async moveIn(meter, fields) {
      const { mobile } = newRegistration();
      const left = await act(meter, '/move', {
        name: 'Asha Rao',
        mobile,
        ...fields,
      });
      return { ...meter, id: left.meterId, mobile, left };
    },
    /** Gives the supply with its new device, and the reply as `moved`. */
    async replace(meter, { serial, device }, fields) {
      const moved = await act(meter, '/meter', { serial, ...fields });
      return { ...meter, serial, device, moved };
    },
    /** The meter comes on its network, and stays until the server has no more for it. */
    async bringOnline(meter) {
      server.clock.advance(MINUTE_MS);
      await connect(server, meter);
      await server.deliverAll(meter);
      await server.runSweeps();
      await connect(server, meter);
    },
    lookUp: async ({ consumerNumber }) =>
      (
        await server.call('POST', '/quickpay/lookup', {
          body: { consumerNumber },
        })
      ).body,
    heldIn: async (meter, place) =>
      (await ledgerOf(meter)).reduce(
        (sum, { from, to, amount }) =>
          sum + moneyOf(amount) * ((to === place) - (from === place)),
        0,
      ),
  };
}
