import { drawDailyUse } from './dailyUse';
import { describeInvoice, type Charge, type Invoice } from './invoice';
import type { Ledger, Line } from './ledgers';
import { drawBand, drawHeading, drawParties } from './letterhead';
import {
  COLOURS,
  FULL_WIDTH,
  half,
  SECTION_GAP,
  Sheet,
  splitColumn,
  type Column,
  type Lettering,
} from './sheet';

const ROW = 16;
const NOTE_HEIGHT = 24;

function drawCharges(sheet: Sheet, invoice: Invoice) {
  const figure = splitColumn(half(1), 3, 0);
  const drawRow = (
    charge: Charge,
    pen: Sheet['write'],
    lettering: Lettering = {},
  ) => {
    sheet.makeRoom(2 * ROW);
    pen(charge.label, half(0), sheet.y, lettering);
    [charge.scm, charge.rate, charge.amount].forEach((text = '', index) =>
      pen(text, figure(index), sheet.y, { ...lettering, align: 'right' }),
    );
    sheet.y += ROW;
  };
  const write = sheet.write.bind(sheet);
  drawRow(
    { label: 'Charges', scm: 'SCM', rate: 'Rate per SCM', amount: 'Amount' },
    sheet.caption.bind(sheet),
  );
  sheet.rule(FULL_WIDTH, sheet.y - 4);
  for (const charge of invoice.charges) drawRow(charge, write);
  sheet.rule(FULL_WIDTH, sheet.y, COLOURS.ink);
  sheet.y += 4;
  drawRow({ label: 'Total', amount: invoice.amount }, write, { bold: true });
  for (const tax of invoice.taxes)
    drawRow(tax, write, { colour: COLOURS.soft });
  sheet.y += SECTION_GAP - 4;
}

const heightOf = (ledger: Ledger) => (ledger.lines.length + 2) * ROW;

function drawLedger(sheet: Sheet, ledger: Ledger, column: Column) {
  const drawLine = ([label, figure]: Line, y: number, bold = false) => {
    sheet.write(label, column, y, { bold });
    sheet.write(figure, column, y, { bold, align: 'right' });
  };
  sheet.caption(ledger.title, column, sheet.y);
  sheet.rule(column, sheet.y + ROW - 4);
  ledger.lines.forEach((line, index) =>
    drawLine(line, sheet.y + (index + 1) * ROW),
  );
  const totalY = sheet.y + heightOf(ledger) - ROW;
  sheet.rule(column, totalY, COLOURS.ink);
  drawLine(ledger.total, totalY + 4, true);
}

function drawLedgers(sheet: Sheet, { balance, register }: Invoice) {
  const height = Math.max(heightOf(balance), heightOf(register));
  sheet.makeRoom(height);
  drawLedger(sheet, balance, half(0));
  drawLedger(sheet, register, half(1));
  sheet.y += height + SECTION_GAP;
}

function drawNotes(sheet: Sheet, { notes }: Invoice) {
  notes.forEach((note, index) => {
    sheet.makeRoom(NOTE_HEIGHT);
    const lettering: Lettering =
      index === 0 ? { bold: true } : { size: 7.5, colour: COLOURS.soft };
    sheet.y = sheet.write(note, FULL_WIDTH, sheet.y, lettering) + 1;
  });
}

export function invoicePdf(
  ...facts: Parameters<typeof describeInvoice>
): Promise<Buffer> {
  const invoice = describeInvoice(...facts);
  const sheet = new Sheet({
    Title: `Gas statement, ${invoice.month}`,
    Author: invoice.supplierName,
    CreationDate: invoice.issuedAt,
  });
  drawHeading(sheet, invoice);
  drawParties(sheet, invoice);
  drawBand(sheet, invoice);
  drawCharges(sheet, invoice);
  drawLedgers(sheet, invoice);
  drawDailyUse(sheet, invoice);
  drawNotes(sheet, invoice);
  return sheet.finish();
}
