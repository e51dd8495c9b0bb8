/** A serial is the STS meter number: a 2- or 4-digit maker code, 8 digits and a Luhn digit. */
const ISSUER_BY_SERIAL_LENGTH: Partial<Record<number, string>> = {
  11: '600727',
  13: '0000',
};

export function withLuhnDigit(digits: string): string {
  let sum = 0;
  for (let place = 1; place <= digits.length; place++) {
    const digit = Number(digits[digits.length - place]);
    const weighted = place % 2 ? digit * 2 : digit;
    sum += weighted > 9 ? weighted - 9 : weighted;
  }
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

export const passesLuhn = (digits: string) =>
  /^\d+$/.test(digits) && withLuhnDigit(digits.slice(0, -1)) === digits;

export const isSerial = (text: string) =>
  text.length in ISSUER_BY_SERIAL_LENGTH && passesLuhn(text);

/** The 18-digit number that a meter's keys and signatures are bound to. */
export function panOf(serial: string): string {
  if (!isSerial(serial)) {
    throw new RangeError(
      'A meter serial has 11 or 13 digits and ends in its Luhn check digit',
    );
  }
  return withLuhnDigit(`${ISSUER_BY_SERIAL_LENGTH[serial.length]}${serial}`);
}
