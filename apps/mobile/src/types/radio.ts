/**
 * The phone's Bluetooth, for one sync. A call fails with a SyncFailure. It may
 * also never settle: the caller keeps the time and ends with `release`.
 */
export interface Radio {
  checkPermission: () => Promise<void>;
  askPermission: () => Promise<void>;
  poweredOn: () => Promise<void>;
  /** Scans for the meters' service until `wanted` is heard, and gives its device id. */
  find: (wanted: (serviceData: Uint8Array) => boolean) => Promise<string>;
  connect: (
    deviceId: string,
    options: { forgetServices: boolean },
  ) => Promise<void>;
  read: (characteristic: string) => Promise<Uint8Array>;
  /** A failure leaves it unknown whether the meter got the value. */
  write: (characteristic: string, value: Uint8Array) => Promise<void>;
  disconnect: () => Promise<void>;
  /** Stops any scan, connection and pending call. */
  release: () => Promise<void>;
}

/** Neither system tells "refused" from "never asked" without raising its prompt. */
export interface PermissionHistory {
  wasAsked(): boolean;
  noteAsked(): void;
}
