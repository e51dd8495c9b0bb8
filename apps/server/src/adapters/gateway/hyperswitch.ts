import { createHmac, timingSafeEqual } from 'node:crypto';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { z } from 'zod';
import { request } from 'undici';
import type { Settings } from '../../settings';
import {
  errorBody,
  linkBody,
  merchantBody,
  minorUnits,
  paymentBody,
  paymentListBody,
  refundBody,
  refundListBody,
  webhookBody,
} from './hyperswitchBodies';
import {
  GatewayFault,
  type GatewayRecord,
  type PaymentGateway,
} from './paymentGateway';

const DUPLICATE = 'HE_01';
const NOT_FOUND = 'HE_02';
const PAGE_SIZE = 100;
const SHORTEST_LINK_SECONDS = 60;

interface Reply {
  status: number;
  body: unknown;
}

const errorOf = (reply: Reply) => errorBody.safeParse(reply.body).data;

function bodyOf<Body>(reply: Reply, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(reply.body);
  if (reply.status === 200 && result.success) return result.data;
  throw new GatewayFault(
    `The gateway answered ${reply.status} with ${errorOf(reply) ?? 'a body that we cannot read'}`,
  );
}

/** Speaks to Hyperswitch's v1 API, with payment links for the hosted page. */
export function createHyperswitchGateway(settings: Settings): PaymentGateway {
  /** A GET, or with a body a POST. */
  async function call(
    path: string,
    body?: object,
    timeoutMs = Infinity,
  ): Promise<Reply> {
    try {
      // It follows no redirect, which would hand our key to another host.
      const response = await request(settings.GATEWAY_URL + path, {
        method: body ? 'POST' : 'GET',
        headers: {
          'api-key': settings.GATEWAY_API_KEY,
          'content-type': 'application/json',
        },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(
          Math.min(timeoutMs, settings.GATEWAY_TIMEOUT_MS),
        ),
      });
      return { status: response.statusCode, body: await response.body.json() };
    } catch (cause) {
      throw new GatewayFault('The gateway did not answer', { cause });
    }
  }

  const read: PaymentGateway['read'] = async (gatewayRef, timeoutMs) => {
    const path = `/payments/${gatewayRef}?force_sync=true`;
    const reply = await call(path, undefined, timeoutMs);
    return errorOf(reply) === NOT_FOUND ? null : bodyOf(reply, paymentBody);
  };

  /** Only the reply to the first create is sure to hold the link, but its form is fixed. */
  async function linkOfExisting(gatewayRef: string): Promise<string> {
    const reply = await call(`/payments/${gatewayRef}`);
    return (
      linkBody.safeParse(reply.body).data ??
      `${settings.GATEWAY_URL}/payment_link/${bodyOf(reply, merchantBody)}/${gatewayRef}?locale=en`
    );
  }

  const newPayment = (record: GatewayRecord) => ({
    payment_id: record.gatewayRef,
    description: record.reference,
    amount: minorUnits(record.amount, record.currency),
    currency: record.currency,
    profile_id: settings.GATEWAY_PROFILE_ID,
    metadata: record.copy,
  });

  return {
    read,

    async open({ returnUrl, lifeMs, ...record }) {
      const reply = await call('/payments', {
        ...newPayment(record),
        capture_method: 'automatic',
        authentication_type: 'three_ds',
        payment_link: true,
        payment_link_config: { skip_status_screen: true },
        return_url: returnUrl,
        session_expiry: Math.max(
          SHORTEST_LINK_SECONDS,
          Math.floor(lifeMs / SECOND_MS),
        ),
      });
      return errorOf(reply) === DUPLICATE
        ? linkOfExisting(record.gatewayRef)
        : bodyOf(reply, linkBody);
    },

    // A paid payment's metadata cannot be changed with every processor, so this is a new one with no link.
    async keep(record, timeoutMs) {
      let reply = await call('/payments', newPayment(record), timeoutMs);
      if (errorOf(reply) === DUPLICATE)
        reply = await call(
          `/payments/${record.gatewayRef}`,
          undefined,
          timeoutMs,
        );
      return bodyOf(reply, paymentBody).copy;
    },

    async *listPayments(since) {
      const query = new URLSearchParams({
        'limit': String(PAGE_SIZE),
        'created.gte': since.toISOString(),
      });
      for (let before = Infinity; ;) {
        const { data } = bodyOf(
          await call(`/payments/list?${query}`),
          paymentListBody,
        );
        yield data
          .filter(
            ({ profile_id: id }) => !id || id === settings.GATEWAY_PROFILE_ID,
          )
          .flatMap(body => paymentBody.safeParse(body).data ?? []);
        const oldest = data[PAGE_SIZE - 1];
        if (!oldest) return;
        // Pages overlap by a millisecond, since payments can share one.
        before = Math.min(oldest.created.getTime() + 1, before - 1);
        query.set('created.lt', new Date(before).toISOString());
      }
    },

    async *listRefunds(since) {
      for (let offset = 0; ; offset += PAGE_SIZE) {
        const reply = await call('/refunds/list', {
          start_time: since.toISOString(),
          limit: PAGE_SIZE,
          offset,
        });
        const { data } = bodyOf(reply, refundListBody);
        yield data;
        if (data.length < PAGE_SIZE) return;
      }
    },

    async cancel(gatewayRef, timeoutMs) {
      const reply = await call(`/payments/${gatewayRef}/cancel`, {}, timeoutMs);
      const refused = reply.status === 400 || reply.status === 404;
      return refused ? read(gatewayRef, timeoutMs) : bodyOf(reply, paymentBody);
    },

    async refund({ refundRef, gatewayRef, amount, currency }) {
      const reply = await call('/refunds', {
        refund_id: refundRef,
        payment_id: gatewayRef,
        amount: minorUnits(amount, currency),
      });
      if (reply.status !== 400) return bodyOf(reply, refundBody);
      // A repeat is refused, as a duplicate or as too much, and never replayed.
      const earlier = await call(`/refunds/${refundRef}?force_sync=true`);
      return errorOf(earlier) === NOT_FOUND
        ? { refundRef, gatewayRef, amount, currency, state: 'Failed' }
        : bodyOf(earlier, refundBody);
    },

    readWebhook(body, headers) {
      const given = Buffer.from(String(headers['x-webhook-signature-512']));
      const expected = Buffer.from(
        createHmac('sha512', settings.GATEWAY_WEBHOOK_KEY)
          .update(body)
          .digest('hex'),
      );
      if (given.length !== expected.length || !timingSafeEqual(given, expected))
        return null;
      return webhookBody.parse(JSON.parse(body.toString()));
    },
  };
}
