import { meterName } from 'src/utils/meters';
import { useMeter } from './useMeters';

/** For a title bar, so that an account with several meters sees whose figures these are. */
export function useMeterName(meterId: string) {
  const meter = useMeter(meterId).data;
  return meter && meterName(meter);
}
