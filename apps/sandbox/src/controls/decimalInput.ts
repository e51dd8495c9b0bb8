import { parseDecimal } from '@smart-gas-meter/domain/money';
import { z } from 'zod';

/** A JSON number or a decimal string, read as a count of 10^-places. */
export const decimalInput = (places: number, least: number, most: number) =>
  z.union([z.number(), z.string()]).transform((given, context) => {
    const text =
      typeof given === 'number' ? given.toFixed(places) : given.trim();
    const count = parseDecimal(text, places);
    if (count !== null && Number(text) >= least && Number(text) <= most)
      return count;
    context.addIssue(
      `must be a number from ${least} to ${most}, with at most ${places} decimal places`,
    );
    return z.NEVER;
  });
