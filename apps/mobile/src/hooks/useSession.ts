import type { SignedIn } from '@smart-gas-meter/domain/wire/account';
import { create } from 'zustand';
import { nameCrashAccount, reportCrash } from 'src/device/crashReports';
import { secretRecord } from 'src/utils/records';

const savedSession = secretRecord<SignedIn>('session', 1);

export const useSession = create<{ session: SignedIn | null }>(() => ({
  session: null,
}));

export const currentSession = () => useSession.getState().session;

/** The signed-in account's id, or null. */
export const useAccountId = () =>
  useSession(({ session }) => session?.user.id ?? null);

function hold(session: SignedIn | null) {
  nameCrashAccount(session?.user.id ?? null);
  useSession.setState({ session });
}

const erasers: (() => unknown)[] = [];

/** Registers, once at a module's top level, something that must not outlive a session. */
export const eraseAtSignOut = (erase: () => unknown) =>
  void erasers.push(erase);

/** One eraser's failure must not spare the others. */
const eraseAccountData = () =>
  Promise.all(
    [savedSession.erase, ...erasers].map(async erase => {
      try {
        await erase();
      } catch (error) {
        reportCrash(error);
      }
    }),
  );

/** A keychain that cannot be read leaves this launch signed out, and erases nothing. */
export async function restoreSession() {
  await savedSession.read().then(hold, reportCrash);
}

export async function startSession(session: SignedIn) {
  // A kill in mid sign-out may have left the last account's data behind.
  await eraseAccountData();
  await savedSession.write(session).catch(reportCrash);
  hold(session);
}

/** The one way out, for the button, a deleted account and an expired session alike. */
export async function signOut() {
  if (!currentSession()) return;
  hold(null);
  await eraseAccountData();
}
