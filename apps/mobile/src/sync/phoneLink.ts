import { openRadio } from 'src/device/radio';
import { permissionHistory } from 'src/stores/bluetoothPermission';
import { createRadioLink } from './radioLink';

/** The app's one MeterLink. It touches Bluetooth only when it is called. */
export const meterLink = createRadioLink(() => openRadio(permissionHistory));
