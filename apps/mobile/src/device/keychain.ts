import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const serviceOf = (name: string) => `smart-gas-meter.${name}`;

export async function readSecret(name: string): Promise<string | undefined> {
  const entry = await getGenericPassword({ service: serviceOf(name) });
  return entry ? entry.password : undefined;
}

export async function writeSecret(name: string, text: string): Promise<void> {
  const saved = await setGenericPassword(name, text, {
    service: serviceOf(name),
    // Out of backups, yet writable when a reply lands just after the screen locks.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!saved) throw new Error(`The keychain refused to save ${name}`);
}

export async function eraseSecret(name: string): Promise<void> {
  await resetGenericPassword({ service: serviceOf(name) });
}
