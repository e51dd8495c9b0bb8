import type { Invoice } from './invoice';
import type { Line } from './ledgers';
import {
  COLOURS,
  FULL_WIDTH,
  half,
  SECTION_GAP,
  splitColumn,
  type Column,
  type Lettering,
  type Sheet,
} from './sheet';

const BAND_HEIGHT = 68;
const FACT_LABEL_WIDTH = 100;
const SMALL_PRINT: Lettering = { size: 8, colour: COLOURS.soft };
const STATUS_COLOURS = {
  Paid: { fill: '#D1FAE5', ink: '#065F46' },
  Due: { fill: '#FDE68A', ink: '#78350F' },
};

export function drawHeading(sheet: Sheet, invoice: Invoice) {
  const right: Lettering = { align: 'right' };
  const nameEnd = sheet.write(invoice.supplierName, half(0), sheet.y, {
    size: 18,
    bold: true,
    colour: COLOURS.accentInk,
  });
  const captionEnd = sheet.caption(invoice.title, half(1), sheet.y, right);
  const monthEnd = sheet.write(invoice.month, half(1), captionEnd, {
    ...right,
    size: 13,
    bold: true,
  });
  const detailsEnd = invoice.supplierDetails.reduce(
    (y, detail) => sheet.write(detail, half(0), y, SMALL_PRINT),
    nameEnd,
  );
  sheet.y = Math.max(detailsEnd, monthEnd) + 8;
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

export function drawParties(sheet: Sheet, invoice: Invoice) {
  const captionEnd = sheet.caption('Customer', half(0), sheet.y + 1);
  const nameEnd = sheet.write(invoice.customerName, half(0), captionEnd + 2, {
    size: 12,
    bold: true,
  });
  const addressEnd = invoice.address
    ? sheet.write(invoice.address, half(0), nameEnd, SMALL_PRINT) + 2
    : nameEnd;
  sheet.y =
    Math.max(
      drawFacts(sheet, invoice.meterFacts, half(0), addressEnd + 1.5),
      drawFacts(sheet, invoice.invoiceFacts, half(1), sheet.y),
    ) + 12;
}

export function drawBand(sheet: Sheet, invoice: Invoice) {
  const { pdf, y } = sheet;
  const { x, width } = FULL_WIDTH;
  pdf.roundedRect(x, y, width, BAND_HEIGHT, 12).fill(COLOURS.band);
  const third = splitColumn({ x: x + 20, width: width - 90 }, 3, 8);
  const figures: Line[] = [
    ['Charges', invoice.amount],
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
  const tagY = y + (invoice.due ? 14 : 24);
  pdf.roundedRect(tag.x, tagY, tag.width, 20, 10).fill(fill);
  sheet.write(invoice.status, tag, tagY + 3.5, {
    bold: true,
    colour: ink,
    align: 'center',
  });
  if (invoice.due)
    sheet.write(
      invoice.due,
      { x: tag.x - 18, width: tag.width + 36 },
      tagY + 25,
      { size: 10, bold: true, colour: COLOURS.onBand, align: 'center' },
    );
  sheet.y += BAND_HEIGHT + SECTION_GAP;
}
