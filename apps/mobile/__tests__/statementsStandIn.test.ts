import { pageOf } from '@smart-gas-meter/server/http/schemas';
import { paymentRecordSchema } from '@smart-gas-meter/server/payments/schemas';
import { planSchema } from '@smart-gas-meter/server/plans/schemas';
import { usageSchema } from '@smart-gas-meter/server/readings/schemas';
import { statementPageSchema } from '@smart-gas-meter/server/statements/schemas';
import { accountApi } from '../src/account/api';
import { signIn } from './fixtures/app';
import { billing, historyRecord, statementRecord } from './fixtures/standIn';

test.each([
  ['usage?period=daily&from=2027-01-01&to=2027-01-07', usageSchema],
  ['plan', planSchema],
  ['statements', statementPageSchema],
  ['payments', pageOf(paymentRecordSchema)],
])("the stand-in answers %s in the server's shape", async (path, schema) => {
  billing.buckets.daily.push({
    start: '2027-01-05',
    scm: '0.500',
    cost: '24.75',
    estimated: false,
  });
  billing.statements.push(statementRecord('2026-12'));
  billing.payments.push(historyRecord('7K2M9QX4TB'));
  await signIn();
  const reply = await accountApi.get(`/meters/meter-1/${path}`);
  expect(schema.parse(reply)).toEqual(reply);
});
