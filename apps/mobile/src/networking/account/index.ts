import type {
  AccountSettings,
  SettingsChange,
  SignedIn,
  User,
} from '@smart-gas-meter/domain/wire/account';
import type { AccountApi, PublicApi } from '../client';

export const requestSignInCode = (api: PublicApi, identifier: string) =>
  api.post('/auth/otp/request', { identifier });

export const verifySignInCode = (
  api: PublicApi,
  identifier: string,
  code: string,
) => api.post<SignedIn>('/auth/otp/verify', { identifier, code });

export const revokeSession = (api: AccountApi) => api.post('/auth/sign-out');

export const fetchUser = (api: AccountApi) => api.get<User>('/account');

export const deleteAccount = (api: AccountApi) => api.delete('/account');

export const fetchSettings = (api: AccountApi) =>
  api.get<AccountSettings>('/settings');

export const changeSettings = (api: AccountApi, change: SettingsChange) =>
  api.patch<AccountSettings>('/settings', change);
