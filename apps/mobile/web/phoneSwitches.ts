type Permission = 'granted' | 'denied';

/** The simulated phone's switches, which the demo page sets. */
interface PhoneSwitches {
  airplane: boolean;
  bluetoothPermission: Permission;
  radioOn: boolean;
  dropLinkAfterWrite: boolean;
  cameraPermission: Permission;
  /** The system's text size, as a multiple of the usual. */
  fontScale: number;
}

const STORAGE_KEY = 'sandbox:phone';

const NORMAL: PhoneSwitches = {
  airplane: false,
  bluetoothPermission: 'granted',
  radioOn: true,
  dropLinkAfterWrite: false,
  cameraPermission: 'granted',
  fontScale: 1,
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
