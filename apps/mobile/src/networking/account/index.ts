import type {
  AccountSettings,
  CodeSent,
  Language,
  SettingsChange,
  SignedIn,
  User,
} from '@smart-gas-meter/domain/wire/account';
import { type AccountApi, type PublicApi, sessionHeaders } from '../client';

interface Asker {
  identifier: string;
  callerId: string;
}

export const requestSignInCode = (
  api: PublicApi,
  asker: Asker,
  language?: Language,
) => api.post<CodeSent>('/auth/otp/request', { ...asker, language });

export const verifySignInCode = (api: PublicApi, asker: Asker, code: string) =>
  api.post<SignedIn>('/auth/otp/verify', { ...asker, code });

/** Takes the token, since the phone has already left that session. */
export const revokeSession = (api: PublicApi, token: string) =>
  api.post('/auth/sign-out', {}, { headers: sessionHeaders({ token }) });

export const fetchUser = (api: AccountApi) => api.get<User>('/account');

export const deleteAccount = (api: AccountApi) => api.delete('/account');

export const fetchSettings = (api: AccountApi) =>
  api.get<AccountSettings>('/settings');

export const changeSettings = (api: AccountApi, change: SettingsChange) =>
  api.patch<AccountSettings>('/settings', change);
