import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { Platform } from 'react-native';
import {
  BleAndroidErrorCode,
  BleError,
  BleErrorCode,
} from 'react-native-ble-plx';
import { permissionRefusal } from './bluetoothPermission';
import { SyncFailure, type SyncProblem } from './syncFailure';

/** Android refuses a sixth scan within this window, and some versions do so silently. */
const SCAN_LIMIT = { starts: 5, windowMs: 30 * SECOND_MS };

let scanStarts: number[] = [];

export function countScanStart() {
  if (Platform.OS !== 'android') return;
  const now = Date.now();
  scanStarts = scanStarts.filter(
    at => at <= now && now - at < SCAN_LIMIT.windowMs,
  );
  if (scanStarts.length >= SCAN_LIMIT.starts) {
    const retryAt = Math.min(...scanStarts) + SCAN_LIMIT.windowMs;
    throw new SyncFailure('ScanThrottled', retryAt);
  }
  scanStarts.push(now);
}

const PROBLEMS: Partial<Record<BleErrorCode, SyncProblem>> = {
  [BleErrorCode.BluetoothUnsupported]: 'NoBluetooth',
  [BleErrorCode.BluetoothPoweredOff]: 'RadioOff',
  [BleErrorCode.BluetoothInUnknownState]: 'RadioNotReady',
  [BleErrorCode.BluetoothResetting]: 'RadioNotReady',
  [BleErrorCode.LocationServicesDisabled]: 'LocationOff',
  [BleErrorCode.DeviceConnectionFailed]: 'Busy',
  [BleErrorCode.DeviceAlreadyConnected]: 'Busy',
  [BleErrorCode.ServiceNotFound]: 'UnsupportedMeter',
  [BleErrorCode.ServicesNotDiscovered]: 'UnsupportedMeter',
  [BleErrorCode.CharacteristicNotFound]: 'UnsupportedMeter',
  [BleErrorCode.CharacteristicsNotDiscovered]: 'UnsupportedMeter',
  [BleErrorCode.CharacteristicInvalidDataFormat]: 'UnsupportedMeter',
};

/**
 * A broken link comes under many codes, which differ by system, so any code
 * not listed means `otherwise`. What is not the library's error passes through.
 */
export function failureOf(error: unknown, otherwise: SyncProblem): unknown {
  if (!(error instanceof BleError)) return error;
  if (error.errorCode === BleErrorCode.BluetoothUnauthorized) {
    return permissionRefusal();
  }
  if (error.errorCode === BleErrorCode.ScanStartFailed) {
    return new SyncFailure('ScanThrottled', Date.now() + SCAN_LIMIT.windowMs);
  }
  return new SyncFailure(PROBLEMS[error.errorCode] ?? otherwise);
}

/** On connecting, Android's catch-all status 133 is most often a meter that stopped advertising. */
export const connectFailureOf = (error: unknown) =>
  failureOf(
    error,
    error instanceof BleError &&
      error.androidErrorCode === BleAndroidErrorCode.Error
      ? 'Busy'
      : 'OutOfRange',
  );
