import { plainDigits } from '@smart-gas-meter/domain/typedText';

/** Only these are folded, since NFKC on all of a cell would turn 12³ into 123. */
const FULL_WIDTH = /[\uff01-\uff5e]+/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

/** A number or a time in ASCII, whichever keyboard or word processor it came through. */
export const plainText = (cell: string) =>
  plainDigits(cell)
    .replace(FULL_WIDTH, wide => wide.normalize('NFKC'))
    .replace(DASHES, '-');
