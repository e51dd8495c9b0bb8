import { useSyncUpkeep } from 'src/hooks/useCarried';
import type { FeatureScreens } from './stack';

export const bluetoothScreens: FeatureScreens = {
  useBackground: useSyncUpkeep,
};
