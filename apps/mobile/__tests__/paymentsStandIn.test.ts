import {
  paymentSchema,
  quickPayMeterSchema,
} from '@smart-gas-meter/server/payments/schemas';
import {
  createPayment,
  fetchPayment,
  lookUpMeter,
} from '../src/networking/payments';
import { settlePayment } from './fixtures/standIn';

test("the stand-in's Quick Pay replies have the server's shapes", async () => {
  const meter = await lookUpMeter('1000000001');
  expect(quickPayMeterSchema.parse(meter)).toEqual(meter);
  const opened = await createPayment({
    requestId: 'one',
    meterId: meter.meterId,
    amount: 500,
    guest: true,
  });
  expect(paymentSchema.parse(opened)).toEqual(opened);
  settlePayment('Success');
  const paid = await fetchPayment(opened, false);
  expect(paymentSchema.parse(paid)).toEqual(paid);
});
