import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { poppins, typefaceFor } from './fonts';

export const COLOURS = {
  ink: '#111827',
  soft: '#4B5563',
  rule: '#E5E7EB',
  well: '#F4F5F7',
  accent: '#10B981',
  estimate: '#9CA3AF',
  accentInk: '#047857',
  band: '#065F46',
  onBand: '#FFFFFF',
  softOnBand: '#D1FAE5',
};

/** A stretch of the page from left to right, in points. */
export interface Column {
  x: number;
  width: number;
}

export interface Lettering {
  size?: number;
  bold?: boolean;
  colour?: string;
  align?: 'left' | 'center' | 'right';
  tracking?: number;
}

const A4_WIDTH = 595.28;
const MARGIN = 40;
export const FULL_WIDTH: Column = { x: MARGIN, width: A4_WIDTH - 2 * MARGIN };

/** Said in place of the empty boxes that a font draws for letters that it lacks. */
const UNPRINTABLE = '(On record in a script that this invoice cannot print)';

export function splitColumn(
  { x, width }: Column,
  count: number,
  gap: number,
): (index: number) => Column {
  const each = (width - gap * (count - 1)) / count;
  return index => ({ x: x + index * (each + gap), width: each });
}

export const half = splitColumn(FULL_WIDTH, 2, 32);
export const SECTION_GAP = 16;

/** An A4 document that is filled from the top down. */
export class Sheet {
  readonly pdf: PDFKit.PDFDocument;
  /** Where the next section starts. */
  y = MARGIN;

  constructor(info: PDFKit.DocumentInfo) {
    this.pdf = new PDFDocument({
      size: 'A4',
      margin: 0,
      // With no first font, pdfkit does not look for its own Helvetica files.
      font: '',
      lang: 'en',
      info,
    });
  }

  /** Writes text, wrapped to the column, and gives its lower edge. */
  write(text: string, column: Column, y: number, lettering: Lettering = {}) {
    const { size = 9, bold, colour = COLOURS.ink } = lettering;
    const line = text.normalize().replace(/[\s\p{Control}]+/gu, ' ');
    const face = typefaceFor(line, bold);
    const { name, bytes } = face ?? poppins();
    this.pdf
      .registerFont(name, bytes)
      .font(name, face ? size : Math.min(size, 9))
      .fillColor(colour)
      .text(face ? line : UNPRINTABLE, column.x, y, {
        width: column.width,
        align: lettering.align,
        characterSpacing: lettering.tracking,
      });
    return this.pdf.y;
  }

  caption(text: string, column: Column, y: number, lettering: Lettering = {}) {
    return this.write(text.toUpperCase(), column, y, {
      size: 7,
      bold: true,
      tracking: 0.6,
      colour: COLOURS.soft,
      ...lettering,
    });
  }

  rule({ x, width }: Column, y: number, colour = COLOURS.rule) {
    this.pdf.rect(x, y, width, 0.6).fill(colour);
  }

  /** Turns the page unless so much still fits on this one. */
  makeRoom(height: number) {
    if (this.y + height <= this.pdf.page.height - MARGIN / 2) return;
    this.pdf.addPage();
    this.y = MARGIN;
  }

  finish(): Promise<Buffer> {
    this.pdf.end();
    return buffer(this.pdf);
  }
}
