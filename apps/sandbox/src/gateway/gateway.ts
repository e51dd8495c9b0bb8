import { later, SECOND_MS } from '@smart-gas-meter/domain/time';
import { keepNothing, type Shelf } from '../store';
import type { GatewaySwitches } from '../wire';
import { duplicate, GatewayError, missing } from './gatewayError';
import {
  paymentResource,
  refundedOf,
  refundResource,
  STATUS_OF_OUTCOME,
  type GatewayPayment,
  type GatewayRefund,
  type PaymentOutcome,
} from './records';
import { WebhookSender, type WebhookOptions } from './webhooks';

export interface GatewayOptions extends WebhookOptions {
  apiKey: string;
  shelf?: Shelf<GatewayPayment>;
}

type NewPayment = Pick<
  GatewayPayment,
  | 'id'
  | 'description'
  | 'amount'
  | 'currency'
  | 'returnUrl'
  | 'metadata'
  | 'authenticationType'
>;

const MOST_IN_A_MILLISECOND = 7;

/** The books of a payment gateway that speaks a subset of Hyperswitch. */
export class SimulatedGateway {
  readonly options: GatewayOptions;
  readonly webhooks: WebhookSender;
  readonly switches: GatewaySwitches = {
    down: false,
    delayMs: 0,
    loseWebhooks: false,
    refundStatus: 'succeeded',
  };
  readonly #shelf: Shelf<GatewayPayment>;
  readonly #payments = new Map<string, GatewayPayment>();
  #burst = { at: 0, count: 0 };

  private constructor(options: GatewayOptions) {
    this.options = options;
    this.webhooks = new WebhookSender(options);
    this.#shelf = options.shelf ?? keepNothing();
  }

  static async open(options: GatewayOptions): Promise<SimulatedGateway> {
    const gateway = new SimulatedGateway(options);
    for (const payment of await gateway.#shelf.load()) {
      gateway.#payments.set(payment.id, payment);
    }
    return gateway;
  }

  /** Oldest first, with those that have no link. */
  records(): GatewayPayment[] {
    return [...this.#payments.values()];
  }

  /** Those that a customer could pay, oldest first. */
  all(): GatewayPayment[] {
    return this.records().filter(({ returnUrl }) => returnUrl);
  }

  payment(id: string): GatewayPayment {
    const payment = this.#payments.get(id);
    if (!payment) throw missing('Payment');
    return payment;
  }

  #findRefund(refundId: string) {
    for (const payment of this.#payments.values()) {
      const refund = payment.refunds.find(({ id }) => id === refundId);
      if (refund) return { payment, refund };
    }
    return undefined;
  }

  /** The bank is asked about a failed refund only when the merchant insists. */
  async readRefund(refundId: string, isForced: boolean) {
    const found = this.#findRefund(refundId);
    if (!found) throw missing('Refund');
    const { payment, refund } = found;
    return isForced && refund.isPaidUnseen && refund.status === 'failed'
      ? this.#recordRefund(payment, { ...refund, status: 'succeeded' })
      : refundResource(payment, refund);
  }

  /** The bank pays a refund that the gateway has recorded as failed. */
  async bankPaysRefund(refundId: string) {
    const found = this.#findRefund(refundId);
    if (!found) throw missing('Refund');
    await this.#recordRefund(found.payment, {
      ...found.refund,
      isPaidUnseen: true,
    });
  }

  /** A link that has expired keeps its status; only its page stops taking money. */
  canBePaid(payment: GatewayPayment): boolean {
    return (
      payment.returnUrl !== '' &&
      payment.status === 'requires_payment_method' &&
      this.options.clock.now() < new Date(payment.expiresOn)
    );
  }

  async create(details: NewPayment, expirySeconds: number) {
    if (this.#payments.has(details.id)) throw duplicate('payment');
    const now = this.options.clock.now();
    return this.#record({
      ...details,
      status: 'requires_payment_method',
      amountReceived: null,
      created: this.#stamp(now).toISOString(),
      expiresOn: later(now, expirySeconds * SECOND_MS).toISOString(),
      refunds: [],
    });
  }

  async cancel(id: string): Promise<GatewayPayment> {
    const { status } = this.payment(id);
    // As upstream, a cancel at the bank's step is accepted and never reaches the bank.
    if (!status.startsWith('requires_')) {
      const message = `You cannot cancel this payment because it has status ${status}`;
      throw new GatewayError(400, 'IR_16', message);
    }
    return this.conclude(id, 'Cancelled');
  }

  /** The payer approves at the bank. If the gateway has cancelled meanwhile, it never hears. Tells nobody. */
  async bankTakesMoney(id: string): Promise<GatewayPayment> {
    const payment = this.payment(id);
    return ['cancelled', 'failed'].includes(payment.status)
      ? this.#record({ ...payment, isTakenUnseen: true })
      : this.setOutcome(id, 'Success');
  }

  /** An outcome that the gateway reached by itself: its webhook races the reply. */
  async conclude(id: string, outcome: PaymentOutcome) {
    const payment = await this.setOutcome(id, outcome);
    void this.announce(payment, this.#unaskedCopies);
    return payment;
  }

  /** Overwrites the record, whatever it was, and tells nobody. */
  async setOutcome(id: string, outcome: PaymentOutcome, received?: number) {
    const payment = this.payment(id);
    return this.#record({
      ...payment,
      status: STATUS_OF_OUTCOME[outcome],
      amountReceived:
        outcome === 'Success' ? (received ?? payment.amount) : null,
    });
  }

  /** Sends copies of the webhook for `payment` as it was given, and counts those acknowledged. */
  announce(payment: GatewayPayment, copies: number): Promise<number> {
    const object = paymentResource(payment);
    return this.webhooks.send(
      {
        type: `payment_${payment.status}`,
        content: { type: 'payment_details', object },
      },
      copies,
    );
  }

  async refund(paymentId: string, id: string, asked?: number) {
    const payment = this.payment(paymentId);
    if (payment.amountReceived === null) {
      const message = `This payment could not be refunded because it has status ${payment.status}`;
      throw new GatewayError(400, 'IR_14', message);
    }
    const amount = asked ?? payment.amountReceived;
    const promised = refundedOf(payment, one => one.status !== 'failed');
    // As upstream may, this answers a repeated full refund before it looks at the id.
    if (promised + amount > payment.amountReceived) {
      const message = 'The refund amount exceeds the amount captured';
      throw new GatewayError(400, 'IR_13', message);
    }
    if (this.#findRefund(id)) throw duplicate('refund');
    const created = this.options.clock.now().toISOString();
    const refund = { id, amount, created, status: this.switches.refundStatus };
    return this.#recordRefund(payment, refund);
  }

  /** Refunds left pending end once `refundStatus` says how. */
  async setSwitches(switches: Partial<GatewaySwitches>) {
    const { refundStatus: status } = Object.assign(this.switches, switches);
    if (status === 'pending') return;
    for (const { id, refunds } of this.all()) {
      for (const refund of refunds.filter(one => one.status === 'pending')) {
        await this.#recordRefund(this.payment(id), { ...refund, status });
      }
    }
  }

  /** A real gateway makes only a few payments in a millisecond, even if a test's clock stands still. */
  #stamp(now: Date): Date {
    const at = now.getTime();
    this.#burst = {
      at,
      count: at === this.#burst.at ? this.#burst.count + 1 : 0,
    };
    return later(now, Math.floor(this.#burst.count / MOST_IN_A_MILLISECOND));
  }

  get #unaskedCopies() {
    return this.switches.loseWebhooks ? 0 : 1;
  }

  async #recordRefund(payment: GatewayPayment, refund: GatewayRefund) {
    const others = payment.refunds.filter(({ id }) => id !== refund.id);
    await this.#record({ ...payment, refunds: [...others, refund] });
    const object = refundResource(payment, refund);
    void this.webhooks.send(
      {
        type: `refund_${refund.status}`,
        content: { type: 'refund_details', object },
      },
      refund.status === 'pending' ? 0 : this.#unaskedCopies,
    );
    return object;
  }

  async #record(changed: Omit<GatewayPayment, 'updated'>) {
    const updated = this.options.clock.now().toISOString();
    const payment: GatewayPayment = { ...changed, updated };
    this.#payments.set(payment.id, payment);
    await this.#shelf.save(payment.id, payment);
    return payment;
  }
}
