import type { FeatureScreens } from './stack';

export const statementScreens: FeatureScreens = {};
