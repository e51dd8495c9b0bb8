import type { NavigationContainerRef } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CreditView } from '@smart-gas-meter/domain/wire/creditView';
import type { QuickPayMeter } from '@smart-gas-meter/domain/wire/payments';
import type { ComplaintSubject } from './complaints';

/** `name` is the masked name for a guest, and the meter's own name for an account. */
export type RechargeMeter = CreditView &
  Pick<QuickPayMeter, 'meterId' | 'currency' | 'ratePerScm'> & {
    name: string;
    /** Null in the oldest saved receipts. */
    bleId: string | null;
  };

type OfMeter = { meterId: string };

export type RouteParams = {
  Welcome: undefined;
  SignIn: undefined;
  QuickPayLookup: undefined;

  Meters: undefined;
  AddMeter: undefined;
  MeterDetail: OfMeter;
  MeterTokens: OfMeter;
  Usage: OfMeter;
  Plan: OfMeter;
  Statements: OfMeter;
  Settings: undefined;
  Licences: undefined;
  Complaints: undefined;
  /** Starts a fresh draft, unless `draftId` names one. */
  NewComplaint:
    | (ComplaintSubject & { draftId?: string; leakAdviceSeen?: boolean })
    | undefined;
  ComplaintDetail: { complaintId: string };

  LeakNotice: undefined;
  RechargeAmount: { meter: RechargeMeter; guest: boolean; amount?: number };
  /** With `checkout`, the gateway's sheet opens over the result. */
  PaymentResult: { requestId: string; checkout?: boolean };
  BluetoothSync: OfMeter & {
    serial: string;
    bleId: string;
    currency?: string;
  };
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

/** For work that opens a screen without being on one. */
export type RootNavigation = Pick<
  NavigationContainerRef<RouteParams>,
  'navigate'
>;
