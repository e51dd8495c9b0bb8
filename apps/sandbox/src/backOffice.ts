import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { moneyText, rateText, scmText } from '@smart-gas-meter/domain/money';
import type {
  CalendarDate,
  RefusalBody,
} from '@smart-gas-meter/domain/wire/common';
import type {
  MeterRegistration,
  RegisteredMeter,
  RegistrationResult,
  SupplierPlan,
} from '@smart-gas-meter/domain/wire/supplierData';
import type { ManagementState } from '@smart-gas-meter/domain/wire/management';
import { PLAN, STAFF, TARIFF } from './demoTerms';
import type { FleetMeter, StoredMeter } from './meters/fleetMeter';
import type { MeterState } from './meters/meterState';
import { SandboxRefusal } from './refusal';

const LONGEST_WAIT_MS = 20_000;
/** After months have been skipped, each meter sends a report for every midnight. */
const MORE_FOR_EACH_METER_MS = 1_000;
const LOOK_EVERY_MS = 10;

function nullIfUnknown(error: unknown): null {
  if (error instanceof SandboxRefusal && error.statusCode === 404) return null;
  throw error;
}

/** The server's back-office API, which is all that the sandbox knows of the server. */
export class BackOffice {
  readonly #url: string;
  readonly #key: string;

  constructor(serverUrl: string, key: string) {
    this.#url = `${serverUrl}/backoffice`;
    this.#key = key;
  }

  /** `path` is under /backoffice. */
  fetch(method: string, path: string, body?: unknown): Promise<Response> {
    return fetch(`${this.#url}${path}`, {
      method,
      headers: {
        'authorization': `Bearer ${this.#key}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
    });
  }

  /** Only where it is missing, so that changes made at the desk last. */
  async registerPlan() {
    const known = await this.#call<{ plans: SupplierPlan[] }>('GET', '/plans');
    if (known.plans.some(({ id }) => id === PLAN.id)) return;
    const { validFrom, lowBalanceDefault, ...plan } = PLAN;
    const ratePerScm = rateText(TARIFF.rate);
    const fixedMonthly = moneyText(TARIFF.fixedMonthly);
    await this.#call('POST', '/plans', {
      ...plan,
      lowBalanceDefault: moneyText(lowBalanceDefault),
      rates: [{ validFrom, ratePerScm, fixedMonthly }],
    });
  }

  /** A new rate for the demo's plan. */
  async setRate(validFrom: CalendarDate, ratePerScm: string | number) {
    const fixedMonthly = moneyText(TARIFF.fixedMonthly);
    const rates = [{ validFrom, ratePerScm, fixedMonthly }];
    await this.#call('POST', '/plans', { id: PLAN.id, rates });
  }

  /** Only where there are none, so that changes made at the desk last. */
  async registerStaff() {
    const { items } = await this.#call<{ items: unknown[] }>('GET', '/staff');
    if (items.length > 0) return;
    for (const member of STAFF) await this.#call('POST', '/staff', member);
  }

  async registerMeter({ premises, state }: StoredMeter, openedAt: Date) {
    const { consumerNumber, customerName, mobile, address } = premises;
    const customer = { consumerNumber, customerName, mobile, address };
    await this.#register('/meters', state, openedAt, {
      ...customer,
      planId: PLAN.id,
    });
  }

  async registerSpare(state: MeterState, openedAt: Date) {
    await this.#register('/stock', state, openedAt, {});
  }

  /** Null for a meter in stock, in an empty home or off the wall. */
  async customerOf(serial: string) {
    try {
      const { consumerNumber, customerName, mobile } =
        await this.#call<RegisteredMeter>('GET', `/meters/${serial}`);
      return { consumerNumber, customerName, mobile };
    } catch (error) {
      return nullIfUnknown(error);
    }
  }

  async move(meter: FleetMeter, newcomer: object) {
    await this.#actOn(meter, 'move', newcomer);
  }

  /** As a fitter does, with the figures on the old meter's display. */
  async replace(old: FleetMeter, { serial }: FleetMeter) {
    const { litres, balance, creditTotal } = old.display;
    await this.#actOn(old, 'meter', {
      serial,
      finalScm: scmText(litres),
      finalBalance: moneyText(balance),
      finalCreditTotal: moneyText(creditTotal),
    });
  }

  /** Waits until the server has taken in all that these meters have sent, and wants nothing more of them. */
  async untilHeard(meters: FleetMeter[]) {
    const giveUpAt =
      Date.now() + LONGEST_WAIT_MS + meters.length * MORE_FOR_EACH_METER_MS;
    for (const meter of meters) {
      while (!(await this.#isInStep(meter))) {
        if (Date.now() > giveUpAt) {
          const message = `The server has not taken in the report of meter ${meter.serial}.`;
          throw new SandboxRefusal(504, 'ReportNotTaken', message);
        }
        await pause(LOOK_EVERY_MS);
      }
    }
  }

  async #isInStep({ serial, lastSent, premises, isManaged }: FleetMeter) {
    if (!lastSent) return true;
    const path = `/meters/${serial}/management`;
    const state = await this.#call<ManagementState>('GET', path).catch(
      nullIfUnknown,
    );
    // A restore has forgotten the meter, so the server wants nothing of it.
    if (!state) return true;
    const { reportCounter, settingsAwaited, logAwaited } = state;
    const owesAnswer =
      premises.online && isManaged && (settingsAwaited || logAwaited);
    return reportCounter >= lastSent.counter && !owesAnswer;
  }

  #actOn({ premises }: FleetMeter, act: string, fields: object) {
    const path = `/consumers/${premises.consumerNumber}/${act}`;
    return this.#call('POST', path, { requestId: randomUUID(), ...fields });
  }

  /** Hands the server a meter's keys, and its figures at `openedAt`. */
  async #register(
    path: string,
    state: MeterState,
    openedAt: Date,
    customer: Partial<MeterRegistration>,
  ) {
    const meter = {
      ...customer,
      serial: state.serial,
      decoderKey: state.decoderKey,
      receiptKey: state.receiptKey,
      openedAt: openedAt.toISOString(),
      openingBalance: moneyText(state.balance),
      openingScm: scmText(state.litres),
    };
    const { rejected } = await this.#call<RegistrationResult>('POST', path, {
      meters: [meter],
    });
    if (rejected[0])
      throw new SandboxRefusal(400, 'InvalidInput', rejected[0].message);
  }

  async #call<Reply>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Reply> {
    const reply = await this.fetch(method, path, body);
    if (reply.ok) return (await reply.json()) as Reply;
    const { code, message } = (await reply.json()) as RefusalBody;
    throw new SandboxRefusal(reply.status, code, message);
  }
}
