import type { FeatureScreens } from './stack';

export const accountScreens: FeatureScreens = {};
