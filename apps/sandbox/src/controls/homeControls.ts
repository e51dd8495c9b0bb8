import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { TARIFF } from '../demoTerms';
import type { FleetMeter } from '../meters/fleetMeter';
import { factoryState } from '../meters/meterState';
import { SandboxRefusal } from '../refusal';
import type { Sandbox } from '../sandbox';
import {
  newSerial,
  params as serialParams,
  requireMeter,
} from './meterControls';
import { meterView } from './views';

const NOBODY = { customerName: '', mobile: '' };
const NOT_FITTED = { ...NOBODY, consumerNumber: '' };

const newcomer = z
  .strictObject({ name: z.string(), mobile: z.string() })
  .partial();

/** Staff move people and meters without telling the sandbox, so it asks the server whose each meter is. */
export async function followCustomers(
  { backOffice }: Sandbox,
  meters: FleetMeter[],
) {
  const found = await Promise.all(
    meters.map(({ serial }) => backOffice.customerOf(serial)),
  );
  for (const [place, meter] of meters.entries()) {
    const isReplaced = found.some(
      other => other?.consumerNumber === meter.premises.consumerNumber,
    );
    await meter.rehouse(found[place] ?? (isReplaced ? NOT_FITTED : NOBODY));
  }
}

/** Stock, moves and replacements. */
export const homeControls =
  (sandbox: Sandbox): FastifyPluginAsyncZod =>
  async app => {
    const { fleet, clock, backOffice } = sandbox;

    async function addSpare() {
      const now = clock.now();
      const spec = { serial: newSerial(), balance: 0, tariff: TARIFF };
      const state = factoryState(spec, now);
      await backOffice.registerSpare(state, now);
      const reach = { online: true, inRange: true, burnsDownTo: null };
      return fleet.add({ state, premises: { ...NOT_FITTED, ...reach } });
    }

    async function fittedMeter(serial: string) {
      const meter = requireMeter(fleet, serial);
      await followCustomers(sandbox, [meter]);
      if (meter.premises.consumerNumber) return meter;
      throw new SandboxRefusal(409, 'NotFitted', 'That meter is in no home.');
    }

    async function viewOnceHeard(meter: FleetMeter) {
      await followCustomers(sandbox, [meter]);
      await backOffice.untilHeard([meter]);
      return meterView(meter, clock.now());
    }

    app.post('/spare-meters', async () => viewOnceHeard(await addSpare()));

    app.post(
      '/meters/:serial/move',
      { schema: { params: serialParams, body: newcomer } },
      async ({ params, body }) => {
        const meter = await fittedMeter(params.serial);
        await backOffice.move(meter, body);
        return viewOnceHeard(meter);
      },
    );

    app.post(
      '/meters/:serial/replace',
      { schema: { params: serialParams } },
      async ({ params }) => {
        const old = await fittedMeter(params.serial);
        const spare = await addSpare();
        // The gas stops first, so that the figures read off the old meter hold.
        await spare.rehouse({ burnsDownTo: old.premises.burnsDownTo });
        await old.rehouse({ burnsDownTo: null });
        await backOffice.replace(old, spare);
        await old.rehouse({ ...NOT_FITTED, online: false, inRange: false });
        return viewOnceHeard(spare);
      },
    );
  };
