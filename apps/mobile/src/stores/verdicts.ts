import type { ReportVerdict } from '@smart-gas-meter/domain/wire/tokens';
import { createStore } from 'zustand';

/** By a report's base64: what the server has made of it since this launch. */
export type Verdicts = Partial<Record<string, ReportVerdict>>;
export const verdictStore = createStore<Verdicts>(() => ({}));
