import type { StaffRole } from '@smart-gas-meter/domain/wire/staff';
import { z } from 'zod';
import type { Api } from '../../http/api';
import { decimal, meterParams } from '../../http/schemas';
import type { Services } from '../../services';
import { consumerParams } from '../../supplies/schemas';
import { doOnce, preview, type Act, type Asking } from './act';
import { changeDetails } from './changeDetails';
import { changePlan } from './changePlan';
import { move } from './move';
import { replaceMeter } from './replaceMeter';
import {
  detailsFields,
  moveFields,
  moveResultSchema,
  planFields,
  replacementFields,
  replacementResultSchema,
  settleFields,
} from './schemas';
import { settle } from './settle';

interface ActRoute<Params, Fields, Reply> {
  method: 'POST' | 'PATCH';
  url: string;
  role: StaffRole;
  summary: string;
  params: z.ZodType<Params>;
  fields: z.ZodObject & z.ZodType<Fields>;
  reply: z.ZodType<Reply>;
  act: Act<NoInfer<Params & Fields>, NoInfer<Reply>>;
}

/** An act's route, and its twin that only says what it would do. */
function actRoute<Params extends object, Fields extends object, Reply>(
  api: Api,
  services: Services,
  route: ActRoute<Params, Fields, Reply>,
) {
  const { method, url, role, summary, params, fields, act } = route;
  const config = { access: 'backOffice', role } as const;
  const schemaWith = (requestId: z.ZodType) => ({
    params,
    body: fields.safeExtend({ requestId }),
    response: { 200: route.reply as z.ZodType },
  });
  function read(request: { params: unknown; body: unknown; actor: string }) {
    const body = request.body as Partial<Asking>;
    const { requestId = crypto.randomUUID(), note, ...given } = body;
    return {
      order: { ...given, ...(request.params as Params) } as Params & Fields,
      asking: { requestId, note: note || undefined, by: request.actor },
    };
  }

  api.route({
    method,
    url,
    config,
    // Setting details twice does no harm, so a PATCH needs no id.
    schema: {
      summary,
      ...schemaWith(method === 'PATCH' ? z.guid().optional() : z.guid()),
    },
    async handler(request) {
      const { order, asking } = read(request);
      return (await doOnce(services, act, order, asking)).reply;
    },
  });
  api.post(
    `${url}/preview`,
    {
      config: { ...config, changesNothing: true },
      schema: {
        summary: `${summary}: what it would do`,
        ...schemaWith(z.guid().optional()),
      },
    },
    request => preview(services, act, read(request).order, request.actor),
  );
}

const ofConsumer = (path: string) =>
  ({
    method: 'POST',
    url: `/backoffice/consumers/:consumerNumber${path}`,
    role: 'Agent',
    params: consumerParams,
  }) as const;

export function actRoutes(api: Api, services: Services): void {
  actRoute(api, services, {
    ...ofConsumer('/move'),
    summary: 'Move a customer out, a newcomer in, or both',
    fields: moveFields(services),
    reply: moveResultSchema,
    act: move,
  });
  actRoute(api, services, {
    ...ofConsumer('/meter'),
    summary: 'Replace a meter with one from stock',
    fields: replacementFields,
    reply: replacementResultSchema,
    act: replaceMeter,
  });
  actRoute(api, services, {
    ...ofConsumer('/plan'),
    role: 'Admin',
    summary: "Change a supply's plan from a date",
    fields: planFields,
    reply: z.object({ plan: z.string(), from: z.string() }),
    act: changePlan,
  });
  actRoute(api, services, {
    ...ofConsumer(''),
    method: 'PATCH',
    summary: "Change a customer's details",
    fields: detailsFields(services),
    reply: z.object({ linksEnded: z.number() }),
    act: changeDetails,
  });
  actRoute(api, services, {
    method: 'POST',
    url: '/backoffice/supplies/:meterId/settle',
    role: 'Finance',
    params: meterParams,
    summary: 'Settle with a customer who has left',
    fields: settleFields,
    reply: z.object({ settled: decimal }),
    act: settle,
  });
}
