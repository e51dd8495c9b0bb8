import {
  decimalText,
  MONEY_PER_HUNDREDTH,
  type Litres,
} from '@smart-gas-meter/domain/money';
import type { StatementStatus } from '@smart-gas-meter/domain/wire/statements';
import {
  amountOf,
  consumptionOf,
  invoiceNumberText,
  statusOf,
  stillDue,
  type MeterNow,
} from '../amounts';
import { datesBetween } from '../months';
import type { StatementRow } from '../tables';
import {
  balanceLedger,
  hasLateGas,
  registerLedger,
  type Ledger,
  type Line,
} from './ledgers';
import { notesOn } from './notes';
import {
  scm,
  when,
  writersFor,
  type InvoiceSettings,
  type Writers,
} from './wording';

export interface Charge {
  label: string;
  scm?: string;
  rate?: string;
  amount: string;
}

/** A statement put into words, ready to be laid out. */
export interface Invoice {
  title: string;
  month: string;
  issuedAt: Date;
  supplierName: string;
  supplierDetails: string[];
  customerName: string;
  address: string;
  meterFacts: Line[];
  invoiceFacts: Line[];
  status: StatementStatus;
  /** Shown with the status, since it is seldom the whole amount. */
  due: string | null;
  amount: string;
  consumption: string;
  closingBalance: string;
  charges: Charge[];
  taxes: Charge[];
  balance: Ledger;
  register: Ledger;
  days: { label: string; litres: Litres | null; estimated: boolean }[];
  notes: string[];
}

function chargesOf(statement: StatementRow, { money, day }: Writers): Charge[] {
  const { gasLines, firstDay, number } = statement;
  // An unnumbered statement dated its lines by their first use, not by their rate.
  const areDated =
    gasLines.length > 1 ||
    (number !== null && gasLines.some(({ from }) => from > firstDay));
  return [
    ...gasLines.map(line => ({
      label: areDated ? `Gas, from ${day(line.from, 'd LLLL')}` : 'Gas',
      scm: scm(line.litres),
      rate: money(line.rate * MONEY_PER_HUNDREDTH),
      amount: money(line.charge),
    })),
    ...when(hasLateGas(statement), {
      label: 'Prior-period gas',
      scm: scm(statement.lateLitres),
      amount: money(statement.lateGasCharge),
    }),
    { label: 'Fixed charge', amount: money(statement.fixedCharge) },
  ];
}

export function describeInvoice(
  statement: StatementRow,
  meter: MeterNow,
  settings: InvoiceSettings,
): Invoice {
  const write = writersFor(settings);
  const { money, day } = write;
  const { firstDay, lastDay, number, supplier } = statement;
  const serials = statement.meters.map(({ serial }) => serial).join(', then ');
  const due = stillDue(statement, meter);

  return {
    title: `${statement.isFinal ? 'Closing' : 'Gas'} statement and invoice`,
    month: day(firstDay, 'LLLL yyyy'),
    issuedAt: statement.issuedAt,
    supplierName: supplier?.name ?? settings.SUPPLIER_NAME,
    supplierDetails: [
      supplier?.address ?? '',
      supplier?.taxId ? `Tax id ${supplier.taxId}` : '',
    ].filter(Boolean),
    customerName: statement.customerName,
    address: statement.address,
    meterFacts: [
      ['Consumer number', statement.consumerNumber],
      ['Meter serial', serials],
    ],
    invoiceFacts: [
      [
        'Invoice number',
        number === null
          ? `${serials}-${day(firstDay, 'yyLL')}`
          : invoiceNumberText(number),
      ],
      [
        'Period',
        firstDay === lastDay
          ? day(lastDay)
          : `${day(firstDay, 'd')} to ${day(lastDay)}`,
      ],
      ['Issued', write.time(statement.issuedAt, 'd LLLL yyyy')],
      ['Plan', statement.planName],
    ],
    status: statusOf(due),
    due: due > 0 && number !== null ? money(due) : null,
    amount: money(amountOf(statement)),
    consumption: `${scm(consumptionOf(statement))} SCM`,
    closingBalance: money(statement.closingBalance),
    charges: chargesOf(statement, write),
    taxes: statement.taxLines.map(({ rate, charge, tax }) => ({
      label: `Includes tax at ${decimalText(rate, 2, 0)}% on ${money(charge - tax)}`,
      amount: money(tax),
    })),
    balance: balanceLedger(statement, write),
    register: registerLedger(statement),
    days: datesBetween(firstDay, lastDay).map(date => ({
      label: day(date, 'd ccc'),
      litres: statement.dailyLitres[Number(date.slice(8)) - 1] ?? null,
      estimated: statement.estimatedDays.includes(date),
    })),
    notes: [
      ...notesOn(statement, meter, write),
      `Questions, or a smell of gas? Call ${settings.HELPLINE}.`,
    ],
  };
}
