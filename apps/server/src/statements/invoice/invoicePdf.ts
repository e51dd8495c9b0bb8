import { drawDailyUse } from './dailyUse';
import {
  describeInvoice,
  type Charge,
  type Invoice,
  type Ledger,
  type Line,
} from './invoice';
import {
  COLOURS,
  FULL_WIDTH,
  Sheet,
  splitColumn,
  type Column,
  type Lettering,
} from './sheet';

const SECTION_GAP = 22;
const ROW = 18;
const BAND_HEIGHT = 68;
const FACT_LABEL_WIDTH = 100;
const NOTE_HEIGHT = 24;
const STATUS_COLOURS = {
  Paid: { fill: '#D1FAE5', ink: '#065F46' },
  Due: { fill: '#FDE68A', ink: '#78350F' },
};

const half = splitColumn(FULL_WIDTH, 2, 32);

function drawHeading(sheet: Sheet, invoice: Invoice) {
  const right: Lettering = { align: 'right' };
  const nameEnd = sheet.write(invoice.supplierName, half(0), sheet.y, {
    size: 18,
    bold: true,
    colour: COLOURS.accentInk,
  });
  const captionEnd = sheet.caption(
    'Gas statement and invoice',
    half(1),
    sheet.y,
    right,
  );
  const monthEnd = sheet.write(invoice.month, half(1), captionEnd, {
    ...right,
    size: 13,
    bold: true,
  });
  sheet.y = Math.max(nameEnd, monthEnd) + 8;
  sheet.rule(FULL_WIDTH, sheet.y);
  sheet.y += 14;
}

function drawFacts(sheet: Sheet, facts: Line[], column: Column, top: number) {
  const values = {
    x: column.x + FACT_LABEL_WIDTH,
    width: column.width - FACT_LABEL_WIDTH,
  };
  return facts.reduce((y, [label, value]) => {
    sheet.write(label, column, y, { colour: COLOURS.soft });
    return sheet.write(value, values, y) + 2;
  }, top);
}

function drawParties(sheet: Sheet, invoice: Invoice) {
  const captionEnd = sheet.caption('Customer', half(0), sheet.y + 1);
  const nameEnd = sheet.write(invoice.customerName, half(0), captionEnd + 2, {
    size: 12,
    bold: true,
  });
  sheet.y =
    Math.max(
      drawFacts(sheet, invoice.meterFacts, half(0), nameEnd + 1.5),
      drawFacts(sheet, invoice.invoiceFacts, half(1), sheet.y),
    ) + 12;
}

function drawBand(sheet: Sheet, invoice: Invoice) {
  const { pdf, y } = sheet;
  const { x, width } = FULL_WIDTH;
  pdf.roundedRect(x, y, width, BAND_HEIGHT, 12).fill(COLOURS.band);
  const third = splitColumn({ x: x + 20, width: width - 90 }, 3, 8);
  const figures: Line[] = [
    ['Amount', invoice.amount],
    ['Gas used', invoice.consumption],
    ['Closing balance', invoice.closingBalance],
  ];
  const size = figures.some(([, figure]) => figure.length > 13) ? 12 : 17;
  figures.forEach(([label, figure], index) => {
    sheet.caption(label, third(index), y + 16, { colour: COLOURS.softOnBand });
    sheet.write(figure, third(index), y + 28, {
      size,
      bold: true,
      colour: COLOURS.onBand,
    });
  });
  const tag = { x: x + width - 68, width: 48 };
  const { fill, ink } = STATUS_COLOURS[invoice.status];
  pdf.roundedRect(tag.x, y + 24, tag.width, 20, 10).fill(fill);
  sheet.write(invoice.status, tag, y + 27.5, {
    bold: true,
    colour: ink,
    align: 'center',
  });
  sheet.y += BAND_HEIGHT + SECTION_GAP;
}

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
  sheet.makeRoom(heightOf(balance));
  drawLedger(sheet, balance, half(0));
  drawLedger(sheet, register, half(1));
  sheet.y += heightOf(balance) + SECTION_GAP;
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
