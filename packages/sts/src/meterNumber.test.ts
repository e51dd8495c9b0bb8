import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isSerial, panOf, withLuhnDigit } from './meterNumber';

test('a PAN is the issuer, the serial and a check digit', () => {
  expect(panOf('00000000000')).toBe('600727000000000009');
  expect(panOf('0100000000008')).toBe('000001000000000082');
});

test.each(['', '0000000000', '000000000000', '00000000001', '0000000000 '])(
  '"%s" is no serial',
  text => {
    expect(() => panOf(text)).toThrow('11 or 13 digits');
  },
);

test('one wrong digit never leaves a serial valid', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{10}$/),
      fc.nat(10),
      fc.nat(9),
      (body, place, digit) => {
        const serial = withLuhnDigit(body);
        const typed = serial.slice(0, place) + digit + serial.slice(place + 1);
        expect(isSerial(typed)).toBe(typed === serial);
      },
    ),
    { seed: 1 },
  );
});
