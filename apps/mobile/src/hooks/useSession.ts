import { create, useStore } from 'zustand';
import { sessionStore } from 'src/stores/session';

export const useSession = () => useStore(sessionStore, state => state.session);

/** The signed-in account's id, or null. */
export const useAccountId = () => useSession()?.user.id ?? null;

/** True from a sign-in until Meters has seen whether there is a meter to show. */
export const useJustSignedIn = create(() => false);
