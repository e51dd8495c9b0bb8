import { moneyOf } from '@smart-gas-meter/domain/money';
import { templatesToRegister } from '../messages/registration';

/** Enough to fill any template, each at about its longest. */
export const sampleFacts = {
  code: '246813',
  serial: '42000012345',
  amount: moneyOf('10000'),
  balance: moneyOf('-1270.50624'),
  daysLeft: 12,
  token: '12345678901234567890',
  reference: '0123456789',
  consumerNumber: '7000012345',
  address: 'Flat 21, 14 MG Road, Pune',
  contact: '+919876500001',
  until: '2027-09-30T06:30:00Z',
};

export const templateIds = Object.fromEntries(
  templatesToRegister().map(({ name }, at) => [
    name,
    `1107000000000000${100 + at}`,
  ]),
);

export const dltEnvironment = (ids = templateIds) => ({
  SMS_ENTITY_ID: '1101000000000000001',
  SMS_TEMPLATE_IDS: Object.entries(ids)
    .map(pair => pair.join('='))
    .join(', '),
});
