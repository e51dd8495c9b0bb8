export const SYNC_PROBLEMS = [
  'BluetoothDenied',
  'LocationDenied',
  'RadioOff',
  'LocationOff',
  'NoBluetooth',
  'RadioNotReady',
  'ScanThrottled',
  'NotFound',
  'OutOfRange',
  'Busy',
  'NoAnswer',
  'UnsupportedMeter',
  'LockedOut',
  'Overflow',
  'Cancelled',
  'Interrupted',
] as const;

/** The last two are the server's word, and end a sync before the radio is used. */
export type SyncProblem =
  (typeof SYNC_PROBLEMS)[number] | 'SupplyClosed' | 'MeterReplaced';

export const isDenial = (problem: SyncProblem | null) =>
  problem === 'BluetoothDenied' || problem === 'LocationDenied';

/** Trying again cannot help. */
export const isFinal = (problem: SyncProblem) =>
  ['NoBluetooth', 'SupplyClosed', 'MeterReplaced'].includes(problem);

export class SyncFailure extends Error {
  constructor(
    readonly problem: SyncProblem,
    /** The phone's time before which another try is pointless. */
    readonly retryAt: number | null = null,
  ) {
    super(problem);
  }
}
