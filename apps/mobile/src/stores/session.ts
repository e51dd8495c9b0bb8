import type { SignedIn } from '@smart-gas-meter/domain/wire/account';
import { createStore } from 'zustand';
import { nameCrashAccount, reportCrash } from 'src/device/crashReports';
import { secretRecord } from './secretRecord';

const saved = secretRecord<SignedIn>('session');

export const sessionStore = createStore<{ session: SignedIn | null }>(() => ({
  session: null,
}));

export const currentSession = () => sessionStore.getState().session;

export function holdSession(session: SignedIn | null) {
  nameCrashAccount(session?.user.id ?? null);
  sessionStore.setState({ session });
}

/** A keychain that cannot be read leaves this launch signed out, and erases nothing. */
export async function restoreSession() {
  await saved.read().then(holdSession, reportCrash);
}

/** Even an unreadable session goes, or a later release could sign its account back in. */
export const eraseSavedSession = () => saved.destroy();

export async function saveSession(session: SignedIn) {
  await eraseSavedSession().catch(reportCrash);
  await saved.write(session).catch(reportCrash);
}
