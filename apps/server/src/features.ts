import type { Feature } from './feature';
import { healthFeature } from './health/feature';
import { limitsFeature } from './limits/feature';
import { supplierFeature } from './supplier/feature';

/** Sweeps run in this order: payments before tokens, and both before notices go out. */
export const features: Feature[] = [
  healthFeature,
  supplierFeature,
  limitsFeature,
];
