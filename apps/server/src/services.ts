import type { EventEmitter } from 'node:events';
import type { Clock } from '@smart-gas-meter/domain/time';
import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import type { Database } from './adapters/database';
import type { PaymentGateway } from './adapters/gateway/paymentGateway';
import type { MailSender } from './adapters/mail';
import type { MeterNetwork } from './adapters/meterNetwork';
import type { SmsSender } from './adapters/sms';
import type { Vault } from './adapters/vault';
import type { BulkWork } from './bulkWork';
import type { Calendar } from './calendar';
import type { Settings } from './settings';
import type { TokenIssuer } from './adapters/tokenIssuer';

/** The outside world, which features reach only through what is passed in here. */
export interface Adapters {
  clock: Clock;
  log: Logger;
  gateway: PaymentGateway;
  tokenIssuer: TokenIssuer;
  meterNetwork: MeterNetwork;
  sms: SmsSender;
  mail: MailSender;
}

export interface Services extends Adapters {
  settings: Settings;
  db: Database;
  calendar: Calendar;
  vault: Vault;
  metrics: Registry;
  bulkWork: BulkWork;
  /** Emit a feature's name to have its sweep run now. Rows are the truth, so a lost call only means a wait. */
  wakeUps: EventEmitter;
}
