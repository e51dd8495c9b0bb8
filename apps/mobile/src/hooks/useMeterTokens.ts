import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { meterTokens } from 'src/account/meterTokens';
import { usePagedResource } from './usePagedResource';

const REFRESH_MS = 10 * SECOND_MS;

export const useMeterTokens = (meterId: string) =>
  usePagedResource(meterTokens(meterId), REFRESH_MS);
