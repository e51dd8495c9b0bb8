import { rateOf, wholeMoney } from '@smart-gas-meter/domain/money';
import type { Tariff } from './meters/meterState';

export const CURRENCY = 'INR';

/** What the sandbox sets on its meters, as a supplier's own meter system would. */
export const TARIFF: Tariff = {
  rate: rateOf('49.50'),
  fixedMonthly: wholeMoney(60),
  timeZone: 'Asia/Kolkata',
};

/** The plan that tells the server of that tariff. */
export const PLAN = {
  id: 'home-prepaid',
  name: 'Home Prepaid',
  validFrom: '2024-01-01',
  lowBalanceDefault: wholeMoney(100),
  taxPercent: '5',
  benefits: [
    'No security deposit',
    'No late fees',
    'A free safety check every year',
    'A warning before your balance runs out',
  ],
};

export const STAFF = [
  { email: 'agent@gas.example', name: 'Demo Agent', role: 'Agent' },
  { email: 'finance@gas.example', name: 'Demo Finance', role: 'Finance' },
  { email: 'admin@gas.example', name: 'Demo Admin', role: 'Admin' },
];
