import { createStore } from 'zustand';
import { reportCrash } from 'src/device/crashReports';
import { eraseAtSignOut } from 'src/hooks/useSession';
import { secretRecord } from 'src/utils/records';
import { NOTHING_CARRIED, tidied, without, type Carried } from './carried';

/** Reports go in the keychain too: each repeats its token's digits. */
const saved = secretRecord<Carried>('carried', 1);

export const carriedStore = createStore<Carried>(() => NOTHING_CARRIED);

const restoring = createStore<Promise<boolean> | null>(() => null);

/** False if the keychain could not be read; the next call tries again. */
export function restoreCarried() {
  const restored =
    restoring.getState() ??
    saved.read().then(
      carried => {
        if (carried) carriedStore.setState(carried);
        return true;
      },
      error => {
        reportCrash(error);
        restoring.setState(null, true);
        return false;
      },
    );
  restoring.setState(restored, true);
  return restored;
}

/**
 * Resolves once the change is saved. A keychain that fails does not stop a
 * sync, since a token whose report is lost is proved by its next delivery.
 */
export async function changeCarried(change: (carried: Carried) => Carried) {
  const restored = await restoreCarried();
  const before = carriedStore.getState();
  const after = tidied(change(before));
  if (JSON.stringify(after) === JSON.stringify(before)) return;
  carriedStore.setState(after);
  if (!restored) return;
  const empty = after.tokens.length + after.reports.length === 0;
  await (empty ? saved.erase() : saved.write(after)).catch(reportCrash);
}

eraseAtSignOut(async () => {
  if (!(await restoreCarried())) await saved.erase();
  await changeCarried(carried =>
    without(carried, item => item.guestPaymentId === null),
  );
});
