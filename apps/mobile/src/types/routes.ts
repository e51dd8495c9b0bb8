import type { NavigationContainerRef } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { QuickPayMeter } from '@smart-gas-meter/domain/wire/payments';
import type { ComplaintSubject } from './complaints';

/** `name` is the masked name for a guest, and the meter's own name for an account. */
export type RechargeMeter = Omit<QuickPayMeter, 'maskedName'> & {
  name: string;
  /** Credit does not reopen such a meter's valve. A guest is never told. */
  tampered?: boolean;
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
  Complaints: undefined;
  NewComplaint: (ComplaintSubject & { leakAdviceSeen?: boolean }) | undefined;
  ComplaintDetail: { complaintId: string };

  LeakNotice: undefined;
  RechargeAmount: { meter: RechargeMeter; guest: boolean; amount?: number };
  /** With `checkout`, the gateway's sheet opens over the result. */
  PaymentResult: { requestId: string; checkout?: boolean };
  BluetoothSync: OfMeter & {
    serial: string;
    bleId: string;
    guestPayment?: boolean;
  };
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

/** For work that opens a screen without being on one. */
export type RootNavigation = Pick<
  NavigationContainerRef<RouteParams>,
  'navigate'
>;
