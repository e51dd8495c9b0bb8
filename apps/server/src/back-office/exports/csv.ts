import Papa from 'papaparse';

/** Without it, Excel reads UTF-8 in the computer's own code page. */
export const BYTE_ORDER_MARK = '\ufeff';

const FORMULA = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
/** As a number, it would lose its leading zeros or turn into scientific notation. */
const FRAGILE_DIGITS = /^(?:0\d+|\d{12,}|\d+e\d+)$/i;

/** An apostrophe goes before what a spreadsheet would run or alter. */
export const asText = (text: string) =>
  FORMULA.test(text) || FRAGILE_DIGITS.test(text) ? `'${text}` : text;

/** Some spreadsheets also split an unquoted cell at a semicolon or a tab. */
export const csvLines = (rows: string[][]) =>
  `${Papa.unparse(rows, { quotes: (cell: string) => /[;\t]/.test(cell) })}\r\n`;
