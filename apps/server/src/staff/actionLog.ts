import { unescape } from 'node:querystring';
import { REASON_HEADER } from '@smart-gas-meter/domain/wire/staff';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { actionOutcomes, actions } from './tables';
import { fieldsWithoutSecrets, textWithoutSecrets } from './withoutSecrets';

type Fields = Record<string, unknown>;

const fieldsOf = (value: unknown) =>
  (typeof value === 'object' && value !== null ? value : {}) as Fields;

function firstText(...values: unknown[]): string | null {
  const text = values.find(value => typeof value === 'string' && value);
  return typeof text === 'string' ? textWithoutSecrets(text) : null;
}

function describe(request: FastifyRequest, body: Fields) {
  const { note, reason, requestId, ...details } = body;
  const { url, schema } = request.routeOptions;
  const call = `${request.method} ${url}`;
  const inHeader = unescape(String(request.headers[REASON_HEADER] ?? ''));
  const [subject] = Object.values(fieldsOf(request.params));
  return {
    by: request.actor,
    what: schema?.summary ?? call,
    call,
    // One of our ids would be taken for a key.
    subject: z.guid().safeParse(subject).data ?? firstText(subject),
    why: firstText(note, reason, inHeader),
    details: fieldsWithoutSecrets(details),
  };
}

/**
 * Logs every back-office call that can change something, so that no route has
 * to remember to. The entry comes first: what cannot be logged is not done.
 */
export function logActions(api: Api, { db, clock, log }: Services): void {
  const bodies = new WeakMap<FastifyRequest, unknown>();
  const actionIds = new WeakMap<FastifyRequest, number>();
  const replies = new WeakMap<FastifyRequest, unknown>();

  /** Validation turns amounts into our own units; the log keeps them as they were sent. */
  async function keepBody(request: FastifyRequest) {
    bodies.set(request, request.body);
  }

  async function recordAction(request: FastifyRequest) {
    const [action] = await db
      .insert(actions)
      .values({
        at: clock.now(),
        ...describe(request, fieldsOf(bodies.get(request))),
      })
      .returning({ id: actions.id });
    if (action) actionIds.set(request, action.id);
  }

  async function keepReply(
    request: FastifyRequest,
    _reply: FastifyReply,
    payload: unknown,
  ) {
    replies.set(request, payload);
    return payload;
  }

  async function recordOutcome(
    request: FastifyRequest,
    { statusCode: status }: FastifyReply,
  ) {
    const actionId = actionIds.get(request);
    if (!actionId) return;
    const { code, reference, email } = fieldsOf(replies.get(request));
    await db
      .insert(actionOutcomes)
      .values({
        actionId,
        status,
        refusal: status >= 400 ? firstText(code) : null,
        record: firstText(reference, email),
      })
      // The change is made by now, and its caller must hear so.
      .catch(err => log.error({ err }, "An action's outcome was not logged"));
  }

  api.addHook('onRoute', route => {
    const { access, changesNothing } = route.config ?? {};
    if (access !== 'backOffice' || route.method === 'GET' || changesNothing)
      return;
    route.preValidation = [route.preValidation ?? [], keepBody].flat();
    route.preHandler = [recordAction, route.preHandler ?? []].flat();
    route.preSerialization = [route.preSerialization ?? [], keepReply].flat();
    route.onSend = [route.onSend ?? [], recordOutcome].flat();
  });
}
