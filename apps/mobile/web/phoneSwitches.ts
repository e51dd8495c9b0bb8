type Permission = 'granted' | 'denied';

/** The simulated phone's switches, which the demo page sets. */
interface PhoneSwitches {
  airplane: boolean;
  bluetoothPermission: Permission;
  radioOn: boolean;
  dropLinkAfterWrite: boolean;
  cameraPermission: Permission;
}

const STORAGE_KEY = 'sandbox:phone';

const NORMAL: PhoneSwitches = {
  airplane: false,
  bluetoothPermission: 'granted',
  radioOn: true,
  dropLinkAfterWrite: false,
  cameraPermission: 'granted',
};

export const phoneSwitches = (): PhoneSwitches => ({
  ...NORMAL,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
});

/** Returns how to stop watching. */
export function watchPhoneSwitches(listener: () => void) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
