import { MINUTE_MS } from '@smart-gas-meter/domain/time';

let lastTouchedAt = Date.now();

for (const type of ['keydown', 'pointerdown', 'pointermove', 'wheel', 'click'])
  window.addEventListener(type, () => (lastTouchedAt = Date.now()), {
    capture: true,
    passive: true,
  });

/** Somebody has opened or touched this page in the last minute. */
export const isAttended = () => Date.now() - lastTouchedAt < MINUTE_MS;
