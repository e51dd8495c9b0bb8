import { GATT } from '@smart-gas-meter/domain/gattProfile';
import { SECOND_MS } from '@smart-gas-meter/domain/time';
import { Platform } from 'react-native';
import { BleManager, ScanMode, State } from 'react-native-ble-plx';
import type { PermissionHistory, Radio } from 'src/types/radio';
import { fromBase64, toBase64 } from 'src/utils/base64';
import {
  connectFailureOf,
  countScanStart,
  failureOf,
} from './bluetoothFailures';
import {
  askAndroidPermissions,
  checkAndroidPermissions,
  permissionRefusal,
} from './bluetoothPermission';
import { SyncFailure } from './syncFailure';

/** iOS sets no limit of its own. */
const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;

/** iOS repeats a device only if asked, and the service data may come with a repeat. */
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

const ignore = () => {};

function linkBroke(error: unknown): never {
  throw failureOf(error, 'OutOfRange');
}

/** Waits out Unknown and Resetting, which are normal for a moment. */
const settledState = (manager: BleManager) =>
  new Promise<State>((resolve, reject) => {
    function hear(state: State) {
      if (state === State.Unknown || state === State.Resetting) return;
      watch.remove();
      resolve(state);
    }
    // The library can send the current state itself, but leaves that call's rejection unhandled.
    const watch = manager.onStateChange(hear);
    manager.state().then(hear, reject);
  });

export function openRadio(permission: PermissionHistory): Radio {
  let made: BleManager | null = null;
  let deviceId: string | null = null;
  /** Making the manager is what raises iOS's prompt, so it waits until it is needed. */
  const manager = () => (made ??= new BleManager());

  function connection() {
    if (!made || deviceId === null) throw new SyncFailure('OutOfRange');
    return { ble: made, id: deviceId };
  }

  async function disconnect() {
    if (deviceId === null) return;
    const { ble, id } = connection();
    deviceId = null;
    await ble.cancelDeviceConnection(id).catch(ignore);
  }

  return {
    async checkPermission() {
      if (!permission.wasAsked()) return;
      if (Platform.OS === 'android') return checkAndroidPermissions();
      const state = await settledState(manager());
      if (state === State.Unauthorized) throw permissionRefusal();
    },

    async askPermission() {
      permission.noteAsked();
      if (Platform.OS === 'android') await askAndroidPermissions();
    },

    async poweredOn() {
      const state = await settledState(manager());
      if (state === State.Unauthorized) throw permissionRefusal();
      if (state === State.Unsupported) throw new SyncFailure('NoBluetooth');
      if (state === State.PoweredOff) throw new SyncFailure('RadioOff');
    },

    async find(wanted) {
      countScanStart();
      const ble = manager();
      try {
        return await new Promise<string>((resolve, reject) => {
          ble
            .startDeviceScan([GATT.service], SCAN_OPTIONS, (error, device) => {
              if (error) return reject(error);
              const data = device?.serviceData?.[GATT.service];
              if (device && data && wanted(fromBase64(data))) {
                resolve(device.id);
              }
            })
            .catch(reject);
        });
      } catch (error) {
        throw failureOf(error, 'RadioNotReady');
      } finally {
        await ble.stopDeviceScan().catch(ignore);
      }
    },

    async connect(id, { forgetServices }) {
      const ble = manager();
      deviceId = id;
      try {
        await ble.connectToDevice(id, {
          timeout: CONNECT_TIMEOUT_MS,
          ...(forgetServices && { refreshGatt: 'OnConnected' }),
        });
      } catch (error) {
        throw connectFailureOf(error);
      }
      await ble
        .discoverAllServicesAndCharacteristicsForDevice(id)
        .catch(linkBroke);
    },

    async read(characteristic) {
      const { ble, id } = connection();
      const { value } = await ble
        .readCharacteristicForDevice(id, GATT.service, characteristic)
        .catch(linkBroke);
      return fromBase64(value ?? '');
    },

    async write(characteristic, value) {
      const { ble, id } = connection();
      await ble
        .writeCharacteristicWithResponseForDevice(
          id,
          GATT.service,
          characteristic,
          toBase64(value),
        )
        .catch(linkBroke);
    },

    disconnect,

    async release() {
      // Started together, so that one call that hangs cannot keep the radio.
      await Promise.all([
        made?.stopDeviceScan().catch(ignore),
        disconnect(),
        made?.destroy(),
      ]);
    },
  };
}
