import { createHmac, randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS, type Clock } from '@smart-gas-meter/domain/time';
import { request } from 'undici';
import { MERCHANT_ID } from './records';

export interface WebhookOptions {
  clock: Clock;
  webhookKey: string;
  /** Asked for each copy, so that copies can go to different instances. */
  webhookUrl(): string;
}

export interface WebhookEvent {
  type: string;
  content: { type: 'payment_details' | 'refund_details'; object: object };
}

interface Retry {
  body: string;
  failures: number;
  dueAt: number;
}

const REPLY_WITHIN_MS = 5 * SECOND_MS;
const RETRY_GAPS_IN_MINUTES = [
  1, 5, 5, 10, 10, 10, 10, 10, 60, 60, 60, 60, 60, 360, 360, 360,
];

export const signatureOf = (key: string, text: string) =>
  createHmac('sha512', key).update(text).digest('hex');

/** Sends signed events. Retries are not stored, so a restart loses them as a network might. */
export class WebhookSender {
  readonly #options: WebhookOptions;
  #retries: Retry[] = [];

  constructor(options: WebhookOptions) {
    this.#options = options;
  }

  /** Sends `copies` at once, and gives how many were acknowledged. */
  send({ type, content }: WebhookEvent, copies: number): Promise<number> {
    const body = JSON.stringify({
      merchant_id: MERCHANT_ID,
      event_id: `evt_${randomUUID()}`,
      event_type: type,
      timestamp: this.#options.clock.now(),
      content,
    });
    return this.#deliver(body, copies, 0);
  }

  async retryDue() {
    const now = this.#options.clock.now().getTime();
    const due = this.#retries.filter(retry => retry.dueAt <= now);
    this.#retries = this.#retries.filter(retry => retry.dueAt > now);
    await Promise.all(
      due.map(({ body, failures }) => this.#deliver(body, 1, failures)),
    );
  }

  async #deliver(body: string, copies: number, failures: number) {
    const replies = await Promise.all(
      Array.from({ length: copies }, () => this.#post(body)),
    );
    const acknowledged = replies.filter(Boolean).length;
    const gap = RETRY_GAPS_IN_MINUTES[failures];
    if (copies && !acknowledged && gap) {
      const dueAt = this.#options.clock.now().getTime() + gap * MINUTE_MS;
      this.#retries.push({ body, failures: failures + 1, dueAt });
    }
    return acknowledged;
  }

  async #post(body: string): Promise<boolean> {
    try {
      const reply = await request(this.#options.webhookUrl(), {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'x-webhook-signature-512': signatureOf(
            this.#options.webhookKey,
            body,
          ),
        },
        body,
        signal: AbortSignal.timeout(REPLY_WITHIN_MS),
      });
      await reply.body.dump();
      return reply.statusCode < 300;
    } catch {
      return false;
    }
  }
}
