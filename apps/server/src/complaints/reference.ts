import { ungroupedDigits } from '@smart-gas-meter/domain/typedText';

export const REFERENCE_PREFIX = 'C-';

export const referenceOf = (number: number) => `${REFERENCE_PREFIX}${number}`;

/** Reads a reference as it is quoted: "C-100042", "c 100 042" or the digits alone. */
export function numberIn(reference: string): number | null {
  const [, digits] = /^c?(\d{1,9})$/i.exec(ungroupedDigits(reference)) ?? [];
  return digits === undefined ? null : Number(digits);
}
