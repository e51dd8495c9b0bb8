import type { FeatureScreens } from './stack';

export const complaintScreens: FeatureScreens = {};
