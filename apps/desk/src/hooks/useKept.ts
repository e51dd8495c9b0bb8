import { useSyncExternalStore } from 'react';
import type { Kept } from '../utils/kept';

export const useKept = ({ watch, get }: Kept) =>
  useSyncExternalStore(watch, get);
