import type {
  AccountSettings,
  SettingsChange,
  SignedIn,
  User,
} from '@smart-gas-meter/domain/wire/account';
import { accountApi, publicApi } from '../client';

export const requestSignInCode = (identifier: string) =>
  publicApi.post('/auth/otp/request', { identifier });

export const verifySignInCode = (identifier: string, code: string) =>
  publicApi.post<SignedIn>('/auth/otp/verify', { identifier, code });

export const revokeSession = () => accountApi.post('/auth/sign-out');

export const fetchUser = () => accountApi.get<User>('/account');

export const deleteAccount = () => accountApi.delete('/account');

export const fetchSettings = () => accountApi.get<AccountSettings>('/settings');

export const changeSettings = (change: SettingsChange) =>
  accountApi.patch<AccountSettings>('/settings', change);
