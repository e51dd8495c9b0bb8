import { later, SECOND_MS } from '@smart-gas-meter/domain/time';
import { LARGEST_TID, tidAt } from '@smart-gas-meter/sts/tid';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { TARIFF } from '../demoTerms';
import { dateIn, dayAfter } from '../meters/calendar';
import type { FleetMeter } from '../meters/fleetMeter';
import { SandboxRefusal } from '../refusal';
import type { Sandbox } from '../sandbox';
import type { Overview } from '../wire';
import { followCustomers } from './homeControls';
import { clockView, meterView, paymentView } from './views';

const MOST_IN_OVERVIEW = 30;
const FOLLOW_EVERY_MS = 5 * SECOND_MS;

const recipient = z.object({ to: z.string().optional() });
const outage = z.object({ down: z.boolean() });
const newRate = z.object({ ratePerScm: z.union([z.string(), z.number()]) });
const advance = z.object({ advanceSeconds: z.number().min(0) });

/** The demo's own households, and the newest of the meters made by control calls. */
const isWorthShowing = (meter: FleetMeter, place: number, all: FleetMeter[]) =>
  meter.premises.burnsDownTo !== null || place >= all.length - MOST_IN_OVERVIEW;

/** The inbox, the rate, the clock, and the view of everything that the demo page polls. */
export const worldControls =
  (sandbox: Sandbox, runSweeps: () => Promise<void>): FastifyPluginAsyncZod =>
  async app => {
    const { clock, fleet, gateway, inbox, backOffice } = sandbox;
    let followedAt = 0;

    async function shownMeters() {
      const shown = fleet.all().filter(isWorthShowing);
      if (Date.now() - followedAt > FOLLOW_EVERY_MS) {
        followedAt = Date.now();
        await followCustomers(sandbox, shown);
      }
      return shown.map(meter => meterView(meter, clock.now()));
    }

    async function hearEveryMeter() {
      await fleet.reportAll();
      await backOffice.untilHeard(fleet.all());
    }

    app.get(
      '/inbox',
      { schema: { querystring: recipient } },
      async ({ query }) => ({
        messages: inbox.messagesTo(query.to),
      }),
    );

    app.patch('/inbox', { schema: { body: outage } }, async ({ body }) => {
      inbox.down = body.down;
      return body;
    });

    app.post('/rate', { schema: { body: newRate } }, async ({ body }) => {
      const validFrom = dayAfter(dateIn(TARIFF.timeZone, clock.now()));
      await backOffice.setRate(validFrom, body.ratePerScm);
      await hearEveryMeter();
      return { validFrom };
    });

    app.get('/clock', async () => clockView(clock));

    app.post('/clock', { schema: { body: advance } }, async ({ body }) => {
      const ms = Math.round(body.advanceSeconds * SECOND_MS);
      if (!(tidAt(later(clock.now(), ms)) < LARGEST_TID)) {
        const message =
          'The clock cannot pass November 2045, when token identifiers run out.';
        throw new SandboxRefusal(400, 'InvalidInput', message);
      }
      const dayOf = (at: Date) => dateIn(TARIFF.timeZone, at);
      const passesMidnight = dayOf(later(clock.now(), ms)) > dayOf(clock.now());
      // In the time that is skipped, each online meter would have been sent any new price.
      if (passesMidnight) await hearEveryMeter();
      await clock.advance(ms);
      await hearEveryMeter();
      await gateway.webhooks.retryDue();
      await runSweeps();
      if (passesMidnight) await backOffice.untilHeard(fleet.all());
      return clockView(clock);
    });

    app.get('/overview', async (): Promise<Overview> => ({
      clock: clockView(clock),
      meters: await shownMeters(),
      payments: gateway
        .all()
        .slice(-MOST_IN_OVERVIEW)
        .map(paymentView)
        .reverse(),
      gateway: gateway.switches,
      messages: inbox.messagesTo().slice(0, MOST_IN_OVERVIEW),
    }));
  };
