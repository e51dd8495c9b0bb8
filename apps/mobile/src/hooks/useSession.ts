import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { create, useStore } from 'zustand';
import { endLeftSessions } from 'src/account/leaving';
import { sessionStore } from 'src/stores/session';
import { useRepeat } from './useRepeat';

export const useSession = () => useStore(sessionStore, state => state.session);

/** The signed-in account's id, or null. */
export const useAccountId = () => useSession()?.user.id ?? null;

/** True from a sign-in until Meters has seen whether there is a meter to show. */
export const useJustSignedIn = create(() => false);

/** Tells the server of any sign-out that it has not heard of. */
export const useLeftSessions = () => useRepeat(endLeftSessions, MINUTE_MS);
