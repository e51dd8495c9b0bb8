import {
  MONEY_PER_HUNDREDTH,
  MONEY_PER_WHOLE,
  scmText,
  type Litres,
  type Money,
} from '@smart-gas-meter/domain/money';
import type { StatementStatus } from '@smart-gas-meter/domain/wire/statements';
import { DateTime } from 'luxon';
import type { Settings } from '../../settings';
import { daysOf, firstDayOf } from '../months';
import {
  amountOf,
  consumptionOf,
  statusOf,
  stillDue,
  type MeterNow,
} from '../amounts';
import type { StatementRow } from '../tables';
import { typefaceFor } from './fonts';

export type Line = readonly [label: string, figure: string];

export interface Ledger {
  title: string;
  lines: Line[];
  total: Line;
}

export interface Charge {
  label: string;
  scm?: string;
  rate?: string;
  amount: string;
}

/** A statement put into words, ready to be laid out. */
export interface Invoice {
  month: string;
  issuedAt: Date;
  supplierName: string;
  customerName: string;
  meterFacts: Line[];
  invoiceFacts: Line[];
  status: StatementStatus;
  amount: string;
  consumption: string;
  closingBalance: string;
  charges: Charge[];
  balance: Ledger;
  register: Ledger;
  days: { label: string; litres: Litres | null }[];
  notes: string[];
}

interface InvoiceMeter extends MeterNow {
  serial: string;
  consumerNumber: string;
}

function moneyWriter(currency: string) {
  const formatIn = (currencyDisplay: 'symbol' | 'code') =>
    new Intl.NumberFormat(currency === 'INR' ? 'en-IN' : 'en', {
      style: 'currency',
      currency,
      currencyDisplay,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    });
  const withSymbol = formatIn('symbol');
  const format = typefaceFor(withSymbol.format(0).replace(/\s/g, ''))
    ? withSymbol
    : formatIn('code');
  return (money: Money, plus = '') =>
    signOf(money, plus) + format.format(Math.abs(money) / MONEY_PER_WHOLE);
}

const signOf = (count: number, plus: string) =>
  count < 0 ? '−' : count > 0 ? plus : '';

const scm = (litres: Litres, plus = '') =>
  signOf(litres, plus) + scmText(Math.abs(litres));

const when = <Item>(applies: boolean, item: Item) => (applies ? [item] : []);

function registerLedger(statement: StatementRow): Ledger {
  const { openingLitres, closingLitres, lateLitres } = statement;
  const used = consumptionOf(statement);
  const reset = (closingLitres ?? 0) - (openingLitres ?? 0) - used;
  const register = (litres: Litres | null) =>
    litres === null ? 'No reading' : scm(litres);
  return {
    title: 'Meter register, SCM',
    lines: [
      ['Opening register', register(openingLitres)],
      ['Used this month', scm(used - lateLitres, '+')],
      ...when<Line>(lateLitres !== 0, [
        'Prior-period use',
        scm(lateLitres, '+'),
      ]),
      ...when<Line>(reset !== 0, [
        'Register change, not charged',
        scm(reset, '+'),
      ]),
    ],
    total: ['Closing register', register(closingLitres)],
  };
}

export function describeInvoice(
  statement: StatementRow,
  meter: InvoiceMeter,
  settings: Settings,
): Invoice {
  const money = moneyWriter(settings.CURRENCY);
  const local = { zone: settings.TIME_ZONE, locale: 'en' };
  const dayText = (date: string, format: string) =>
    DateTime.fromISO(date, local).toFormat(format);
  const timeText = (at: Date, format: string) =>
    DateTime.fromJSDate(at, local).toFormat(format);
  const days = daysOf(statement.month);
  const month = dayText(firstDayOf(statement.month), 'LLLL yyyy');
  const number = `${meter.serial}-${dayText(firstDayOf(statement.month), 'yyLL')}`;
  const due = stillDue(statement, meter);
  const { lateLitres, lateGasCharge, lateCredit } = statement;
  const hasLateGas = lateLitres !== 0 || lateGasCharge !== 0;

  return {
    month,
    issuedAt: statement.issuedAt,
    supplierName: settings.SUPPLIER_NAME,
    customerName: statement.customerName,
    meterFacts: [
      ['Consumer number', meter.consumerNumber],
      ['Meter serial', meter.serial],
    ],
    invoiceFacts: [
      ['Invoice number', number],
      ['Period', `1 to ${days.length} ${month}`],
      ['Issued', timeText(statement.issuedAt, 'd LLLL yyyy')],
      ['Plan', statement.planName],
    ],
    status: statusOf(due),
    amount: money(amountOf(statement)),
    consumption: `${scm(consumptionOf(statement))} SCM`,
    closingBalance: money(statement.closingBalance),
    charges: [
      ...statement.gasLines.map(line => ({
        label:
          statement.gasLines.length > 1
            ? `Gas, from ${dayText(line.from, 'd LLLL')}`
            : 'Gas',
        scm: scm(line.litres),
        rate: money(line.rate * MONEY_PER_HUNDREDTH),
        amount: money(line.charge),
      })),
      ...when(hasLateGas, {
        label: 'Prior-period gas',
        scm: scm(lateLitres),
        amount: money(lateGasCharge),
      }),
      { label: 'Fixed charge', amount: money(statement.fixedCharge) },
    ],
    balance: {
      title: 'Prepaid balance',
      lines: [
        ['Opening balance', money(statement.openingBalance)],
        ['Credit added', money(statement.credit, '+')],
        ...when<Line>(lateCredit !== 0, [
          'Prior-period credit',
          money(lateCredit, '+'),
        ]),
        ['Gas', money(-statement.gasCharge)],
        ...when<Line>(hasLateGas, [
          'Prior-period gas',
          money(-lateGasCharge, '+'),
        ]),
        ['Fixed charge', money(-statement.fixedCharge)],
        ['Adjustment and rounding', money(statement.adjustment, '+')],
      ],
      total: ['Closing balance', money(statement.closingBalance)],
    },
    register: registerLedger(statement),
    days: days.map((date, index) => ({
      label: dayText(date, 'd ccc'),
      litres: statement.dailyLitres[index] ?? null,
    })),
    notes: [
      due > 0
        ? `${money(due)} is still due. Your next recharge clears it first.`
        : 'These charges were met from your prepaid credit. There is nothing to pay.',
      ...when(
        hasLateGas || lateCredit !== 0,
        'Prior-period lines come from readings that reached us after an earlier statement was issued.',
      ),
      `Last reading up to the month's end: ${timeText(statement.lastReadingAt, 'd LLLL yyyy, HH:mm')}. The fixed charge runs to the month's last day.`,
      'A dash is a day with no reading; its gas counts on the day of the next one. SCM is standard cubic metres.',
      `Questions, or a smell of gas? Call ${settings.HELPLINE}.`,
    ],
  };
}
