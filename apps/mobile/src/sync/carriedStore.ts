import { createStore } from 'zustand';
import { reportCrash } from 'src/device/crashReports';
import { serverNow } from 'src/hooks/useClock';
import { eraseAtSignOut } from 'src/hooks/useSession';
import { secretRecord } from 'src/utils/records';
import { NOTHING_CARRIED, tidied, without, type Carried } from './carried';

/** Reports go in the keychain too: each repeats its token's digits. */
const saved = secretRecord<Carried>('carried', 1);

export const carriedStore = createStore<Carried>(() => NOTHING_CARRIED);

type Change = (carried: Carried) => Carried;

interface KeychainState {
  reading: Promise<boolean> | null;
  /** Made while it could not be read, and made again to what it turns out to hold. */
  missed: Change[];
  /** What it holds, as JSON; null if that is not known. */
  holds: string | null;
}

const keychain = createStore<KeychainState>(() => ({
  reading: null,
  missed: [],
  holds: null,
}));

async function readKeychain() {
  try {
    const stored = (await saved.read()) ?? NOTHING_CARRIED;
    const { missed } = keychain.getState();
    keychain.setState({ missed: [], holds: JSON.stringify(stored) });
    carriedStore.setState(missed.reduce((all, change) => change(all), stored));
    return true;
  } catch (error) {
    reportCrash(error);
    keychain.setState({ reading: null });
    return false;
  }
}

/** False if the keychain could not be read; the next call tries again. */
export function restoreCarried() {
  const reading = keychain.getState().reading ?? readKeychain();
  keychain.setState({ reading });
  return reading;
}

/**
 * Resolves once the change is saved. A keychain that fails does not stop a
 * sync: the next change, even an empty one, saves all that it has missed.
 */
export async function changeCarried(change: Change) {
  const restored = await restoreCarried();
  const before = carriedStore.getState();
  const after = tidied(change(before), serverNow());
  const text = JSON.stringify(after);
  if (text !== JSON.stringify(before)) carriedStore.setState(after);
  const { missed, holds } = keychain.getState();
  if (!restored) return keychain.setState({ missed: [...missed, change] });
  if (text === holds) return;
  keychain.setState({ holds: text });
  const empty = after.tokens.length + after.reports.length === 0;
  await (empty ? saved.erase() : saved.write(after)).catch(error => {
    reportCrash(error);
    keychain.setState({ holds: null });
  });
}

eraseAtSignOut(async () => {
  if (!(await restoreCarried())) await saved.erase();
  await changeCarried(carried =>
    without(carried, item => item.guestPaymentId === null),
  );
});
