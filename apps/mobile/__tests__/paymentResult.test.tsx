import { act, screen } from '@testing-library/react-native';
import Share from 'react-native-share';
import { signOut } from '../src/account/signInAndOut';
import { currentRoute, tap } from './fixtures/app';
import { keychainEntries } from './fixtures/libraries/keychain';
import { lastPayment, settlePayment, standIn } from './fixtures/standIn';
import {
  hides,
  pageOpens,
  passTime,
  pay500,
  reachGateway,
  reachGatewaySignedIn,
  serverSettles,
  shows,
  withMeter,
} from './fixtures/topUp';

const POLL = 'GET /payments/:id';
const DIGITS = '0123 4567 8901 2345 6789';
const WAITING = 'Paid, not yet on your meter';
const returnFromGateway = () =>
  pageOpens('http://localhost:3000/checkout/return');

beforeEach(() => void jest.useFakeTimers());

test('the receipt follows the money from paid to the meter, then stops asking', async () => {
  await reachGateway();
  await serverSettles('Success', 'Issued');
  shows('Paid, on its way to your meter');
  shows(DIGITS);
  hides('New balance');

  await serverSettles('Success');
  for (const text of [
    'Success',
    'REF-1',
    '₹750.03',
    '₹500.00',
    '₹500.03',
    DIGITS,
    'Sync to meter now',
  ])
    shows(text);
  shows(/Delivered over the network/);
  shows('Tokens round up. The extra ₹0.03 is yours.');
  const polls = standIn.calls(POLL).length;
  await passTime(60_000);
  expect(standIn.calls(POLL)).toHaveLength(polls);
});

test('T1: a meter that never answers gets the digits, Bluetooth, and in time the helpline', async () => {
  withMeter({ balance: '-20.00' });
  await reachGateway();
  await serverSettles('Success', 'Issued');
  await passTime(20_000);
  shows(WAITING);
  shows(DIGITS);
  shows('Turn all gas appliances off');
  hides(/^Call/);
  standIn.moveClock(2 * 60_000);
  await passTime(2000);
  shows('Call 0000 000 000');
  hides('Raise a complaint');
  await tap('Sync to meter now');
  expect(currentRoute()).toMatchObject({
    name: 'BluetoothSync',
    params: { meterId: 'meter-1', serial: '42000000016', currency: 'INR' },
  });
});

test('credit that leaves a debt says that the gas is still off, and leads to paying the rest', async () => {
  withMeter({ balance: '-800.00' });
  await reachGateway();
  settlePayment('Success');
  await passTime(2000);
  shows('−₹299.97');
  shows('Pay at least ₹300 to turn it back on.');
  await tap('Recharge ₹300');
  shows('−₹299.97');
  shows('Pay ₹300');
  shows('Turn all gas appliances off');
});

test('P2: Failed, then confirmed two days later, becomes Success', async () => {
  await reachGateway();
  await serverSettles('Failed');
  shows('No money taken');
  standIn.moveClock(48 * 60 * 60_000);
  await serverSettles('Success');
  shows('Success');
  hides(/No money taken|Try again/);
});

test('P4, P5: a stale or repeated reply never undoes or doubles a success', async () => {
  await reachGateway();
  const releaseStalePoll = standIn.hold(POLL);
  await passTime(1500);
  settlePayment('Success', 'Issued');
  await returnFromGateway();
  await act(async () => releaseStalePoll());
  shows('Success');
  await passTime(5000);
  expect(screen.getAllByText(DIGITS)).toHaveLength(1);
});

test.each(['timeout', 'fault'])(
  'P7: a %s leaves it Pending with its reference, and polling goes on',
  async trouble => {
    await reachGateway();
    standIn.fail(POLL, trouble, Infinity);
    await returnFromGateway();
    shows('Pending');
    shows('REF-1');
    shows(/cannot check just now/);
    hides(/No money taken/);
    standIn.mend();
    await serverSettles('Success');
    shows('Success');
    hides(/cannot check just now/);
  },
);

test('P7: "No money taken" is withdrawn when the gateway turns out to hold the money', async () => {
  await reachGateway();
  await serverSettles('Failed');
  await serverSettles('Pending');
  shows('Not confirmed yet');
  hides(/No money taken|Try again/);
});

test('a stale Pending does not undo a refusal', async () => {
  await reachGateway();
  const releaseStalePoll = standIn.hold(POLL);
  await passTime(1500);
  settlePayment('Failed');
  await returnFromGateway();
  await act(async () => releaseStalePoll());
  shows('No money taken');
});

test('P7: a payment still Pending after a quarter of an hour offers the helpline', async () => {
  await reachGateway();
  await returnFromGateway();
  hides(/^Call/);
  standIn.moveClock(15 * 60_000);
  await passTime(6000);
  shows('Call 0000 000 000');
});

test('a refund shows no digits', async () => {
  await reachGateway();
  await serverSettles('Success', 'Failed');
  await serverSettles('Refunded');
  shows('Refunded');
  hides(DIGITS);
});

test("Share gives the reference and digits, but not the payment's id or the balance", async () => {
  await reachGateway();
  await serverSettles('Success');
  await tap('Share receipt');
  const { message } = Share.open.mock.calls[0][0];
  expect(message).toContain('Reference: REF-1');
  expect(message).toContain(`Credit token: ${DIGITS}`);
  expect(message).not.toMatch(/secret-payment-id|750/);
});

describe('signed in', () => {
  test('the payment carries the session, and Done goes back to the meter', async () => {
    await reachGatewaySignedIn();
    await serverSettles('Success');
    expect(standIn.calls('POST /payments')).toMatchObject([
      { signedIn: true, body: { guest: false } },
    ]);
    await tap('Done');
    expect(currentRoute().name).toBe('MeterDetail');
  });

  test('T2: a refused token opens a filled-in complaint', async () => {
    await reachGatewaySignedIn();
    await serverSettles('Success', 'Failed');
    shows('Paid, but the meter refused the token');
    hides(DIGITS);
    await tap(/Raise a complaint/);
    expect(currentRoute()).toMatchObject({
      name: 'NewComplaint',
      params: {
        meterId: 'meter-1',
        category: 'RechargeNotCredited',
        paymentReference: 'REF-1',
      },
    });
  });

  test('P6: a pending payment that was left warns before the next, until it settles', async () => {
    await reachGatewaySignedIn();
    await returnFromGateway();
    await tap('Close receipt');
    await tap('Recharge');
    await pay500();
    await tap('See that payment');
    shows('REF-1');
    await tap('Close receipt');
    settlePayment('Failed');
    await passTime(16_000);
    await tap('Recharge');
    await pay500();
    expect(lastPayment().reference).toBe('REF-2');
  });

  test('sign-out erases the open payment', async () => {
    await reachGatewaySignedIn();
    await act(signOut);
    expect(currentRoute().name).toBe('Welcome');
    expect([...keychainEntries.keys()]).toEqual([]);
  });
});
