import { hash } from 'node:crypto';

const { YEAR_SEED = '1' } = process.env;

/** Seeded numbers from 0 to 1. Each home has a series of its own, so that no race changes what befalls it. */
export function chanceOf(name) {
  let drawn = 0;
  return () =>
    hash('sha256', `${YEAR_SEED} ${name} ${drawn++}`, 'buffer').readUInt32BE() /
    2 ** 32;
}
