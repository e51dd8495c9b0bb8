import { phoneSwitches, watchPhoneSwitches } from '../../web/phoneSwitches';

export function watchConnection(listener: (online: boolean) => void) {
  const tell = () => listener(!phoneSwitches().airplane);
  tell();
  return watchPhoneSwitches(tell);
}
