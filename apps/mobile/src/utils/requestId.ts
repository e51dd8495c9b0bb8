import { v4 } from 'uuid';

/** Hermes has no `crypto`. A request id has to be unique, but it unlocks nothing alone. */
const randomBytes = () =>
  Uint8Array.from({ length: 16 }, () => Math.floor(Math.random() * 256));

export const newRequestId = () => v4({ rng: randomBytes });
