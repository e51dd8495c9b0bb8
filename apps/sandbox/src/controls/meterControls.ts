import { randomInt } from 'node:crypto';
import { TOKEN_DIGITS } from '@smart-gas-meter/domain/meterFrames';
import { MONEY_PLACES, VOLUME_PLACES } from '@smart-gas-meter/domain/money';
import { ungroupedDigits } from '@smart-gas-meter/domain/typedText';
import { withLuhnDigit } from '@smart-gas-meter/sts/meterNumber';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { TARIFF } from '../demoTerms';
import type { Fleet } from '../meters/fleet';
import type { FleetMeter } from '../meters/fleetMeter';
import { factoryState } from '../meters/meterState';
import { SandboxRefusal } from '../refusal';
import type { Sandbox } from '../sandbox';
import { decimalInput } from './decimalInput';
import { meterView } from './views';

export const params = z.object({ serial: z.string() });

const newMeter = z.object({
  customerName: z.string(),
  mobile: z.string(),
  address: z.string().default('1 Trial Lane, Sampleton'),
  balance: decimalInput(MONEY_PLACES, -9_999_999, 9_999_999),
  online: z.boolean().default(true),
  tokensOnly: z.boolean().default(false),
});

const switches = z
  .strictObject({
    online: z.boolean(),
    inRange: z.boolean(),
    tamper: z.boolean(),
    keyExpired: z.boolean(),
  })
  .partial();

const burning = z.object({ scm: decimalInput(VOLUME_PLACES, 0, 10_000) });

const keying = z.object({
  token: z
    .string()
    .transform(ungroupedDigits)
    .refine(
      digits => digits.length === TOKEN_DIGITS && /^\d+$/.test(digits),
      `must be ${TOKEN_DIGITS} digits`,
    ),
});

const tenRandomDigits = () => String(randomInt(1e9, 1e10));

export const newSerial = () => withLuhnDigit(tenRandomDigits());

export function requireMeter(fleet: Fleet, serial: string): FleetMeter {
  const meter = fleet.find(serial);
  if (meter) return meter;
  throw new SandboxRefusal(
    404,
    'MeterNotFound',
    'No simulated meter has that serial.',
  );
}

export const meterControls =
  ({ fleet, clock, backOffice }: Sandbox): FastifyPluginAsyncZod =>
  async app => {
    const meterAt = ({ serial }: { serial: string }) =>
      requireMeter(fleet, serial);

    async function viewOnceHeard(meter: FleetMeter) {
      await backOffice.untilHeard([meter]);
      return meterView(meter, clock.now());
    }

    app.get('/meters', async () => ({
      meters: fleet.all().map(meter => meterView(meter, clock.now())),
    }));

    app.post('/meters', { schema: { body: newMeter } }, async ({ body }) => {
      const { balance, tokensOnly, ...customer } = body;
      const now = clock.now();
      const serial = newSerial();
      const made = {
        state: factoryState(
          { serial, balance, tokensOnly, tariff: TARIFF },
          now,
        ),
        premises: {
          ...customer,
          consumerNumber: `8${tenRandomDigits()}`,
          inRange: true,
          burnsDownTo: null,
        },
      };
      await backOffice.registerMeter(made, now);
      return viewOnceHeard(await fleet.add(made));
    });

    app.get('/meters/:serial', { schema: { params } }, async request =>
      meterView(meterAt(request.params), clock.now()),
    );

    app.patch(
      '/meters/:serial',
      { schema: { params, body: switches } },
      async request => {
        const meter = meterAt(request.params);
        await meter.set(request.body);
        return viewOnceHeard(meter);
      },
    );

    app.post(
      '/meters/:serial/burn',
      { schema: { params, body: burning } },
      async request => {
        const meter = meterAt(request.params);
        const flowed = await meter.burn(request.body.scm);
        return { flowed, ...(await viewOnceHeard(meter)) };
      },
    );

    app.post(
      '/meters/:serial/keypad',
      { schema: { params, body: keying } },
      async request => {
        const meter = meterAt(request.params);
        const outcome = await meter.keyIn(request.body.token);
        await backOffice.untilHeard([meter]);
        return { accepted: outcome === 'Applied', outcome };
      },
    );
  };
