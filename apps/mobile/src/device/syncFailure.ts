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
export type SyncProblem = (typeof SYNC_PROBLEMS)[number];

export const isDenial = (problem: SyncProblem | null) =>
  problem === 'BluetoothDenied' || problem === 'LocationDenied';

export class SyncFailure extends Error {
  constructor(
    readonly problem: SyncProblem,
    /** The phone's time before which another try is pointless. */
    readonly retryAt: number | null = null,
  ) {
    super(problem);
  }
}
