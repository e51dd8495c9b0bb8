import type { Feature } from '../feature';
import { goRoundMeters } from './round';

export const meterSettingsFeature: Feature = {
  name: 'meter-settings',
  sweep: goRoundMeters,
};
