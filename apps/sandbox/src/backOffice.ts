import { setTimeout as pause } from 'node:timers/promises';
import { moneyText, rateText, scmText } from '@smart-gas-meter/domain/money';
import type {
  CalendarDate,
  RefusalBody,
} from '@smart-gas-meter/domain/wire/common';
import type {
  MeterRegistration,
  RegistrationResult,
} from '@smart-gas-meter/domain/wire/supplierData';
import type { ManagementState } from '@smart-gas-meter/domain/wire/management';
import { PLAN, STAFF, TARIFF } from './demoTerms';
import type { FleetMeter, StoredMeter } from './meters/fleetMeter';
import { SandboxRefusal } from './refusal';

const LONGEST_WAIT_MS = 20_000;
const LOOK_EVERY_MS = 10;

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

  /** Safe to repeat. */
  async registerPlan() {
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

  /** Hands the server a meter's keys, and its figures at `openedAt`. */
  async registerMeter({ premises, state }: StoredMeter, openedAt: Date) {
    const meter: MeterRegistration = {
      consumerNumber: premises.consumerNumber,
      customerName: premises.customerName,
      mobile: premises.mobile,
      serial: state.serial,
      planId: PLAN.id,
      decoderKey: state.decoderKey,
      receiptKey: state.receiptKey,
      openedAt: openedAt.toISOString(),
      openingBalance: moneyText(state.balance),
      openingScm: scmText(state.litres),
    };
    const { rejected } = await this.#call<RegistrationResult>(
      'POST',
      '/meters',
      { meters: [meter] },
    );
    if (rejected[0])
      throw new SandboxRefusal(400, 'InvalidInput', rejected[0].message);
  }

  /** Waits until the server has taken in all that these meters have sent, and wants nothing more of them. */
  async untilHeard(meters: FleetMeter[]) {
    const giveUpAt = Date.now() + LONGEST_WAIT_MS;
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
    const { reportCounter, settingsAwaited, logAwaited } =
      await this.#call<ManagementState>('GET', `/meters/${serial}/management`);
    const owesAnswer =
      premises.online && isManaged && (settingsAwaited || logAwaited);
    return reportCounter >= lastSent.counter && !owesAnswer;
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
