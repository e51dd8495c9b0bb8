import { accountFeature } from './account/feature';
import { auditFeature } from './audit/feature';
import { deskFeature } from './back-office/deskFeature';
import { backOfficeFeature } from './back-office/feature';
import { clockFeature } from './clock/feature';
import { complaintsFeature } from './complaints/feature';
import type { Feature } from './feature';
import { healthFeature } from './health/feature';
import { keysFeature } from './keys/masterKeys';
import { limitsFeature } from './limits/feature';
import { myMetersFeature } from './my-meters/feature';
import { messageFeatures } from './messages/feature';
import { meterSettingsFeature } from './meter-settings/feature';
import { metricsFeature } from './metrics/feature';
import { noticesFeature } from './notices/feature';
import { gatewayListFeature, paymentsFeature } from './payments/feature';
import { plansFeature } from './plans/feature';
import { readingsFeature } from './readings/feature';
import { reportsFeature } from './reports/feature';
import { signInFeature } from './sign-in/feature';
import { staffFeature } from './staff/feature';
import { statementsFeature } from './statements/feature';
import { supplierFeature } from './supplier/feature';
import { tokensFeature } from './tokens/feature';

/** Sweeps run in this order: payments before tokens, and messages last. */
export const features: Feature[] = [
  clockFeature,
  keysFeature,
  healthFeature,
  metricsFeature,
  supplierFeature,
  limitsFeature,
  // Before the customer's routes that it also serves to staff: see customerViews.ts.
  deskFeature,
  gatewayListFeature,
  paymentsFeature,
  tokensFeature,
  auditFeature,
  plansFeature,
  meterSettingsFeature,
  backOfficeFeature,
  readingsFeature,
  reportsFeature,
  signInFeature,
  staffFeature,
  accountFeature,
  myMetersFeature,
  statementsFeature,
  complaintsFeature,
  noticesFeature,
  ...messageFeatures,
];
