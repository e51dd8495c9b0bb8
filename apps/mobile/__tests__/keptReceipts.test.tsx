import { act, screen } from '@testing-library/react-native';
import { getGenericPassword } from 'react-native-keychain';
import Share from 'react-native-share';
import { signOut } from '../src/account/signInAndOut';
import {
  currentRoute,
  relaunchApp,
  setOnline,
  signIn,
  storedOnDevice,
  tap,
} from './fixtures/app';
import {
  lastPayment,
  refusal,
  settlePayment,
  standIn,
} from './fixtures/standIn';
import {
  androidBackButton,
  hides,
  pageOpens,
  passTime,
  pay500,
  reachAmount,
  reachGateway,
  reachGatewaySignedIn,
  serverSettles,
  shows,
} from './fixtures/topUp';

const POLL = 'GET /payments/:id';
const DIGITS = '0123 4567 8901 2345 6789';
const returnFromGateway = () =>
  pageOpens('http://localhost:3000/checkout/return');

beforeEach(() => void jest.useFakeTimers());

describe('after a restart', () => {
  test.each([
    ['a guest', reachGateway],
    ['an account', reachGatewaySignedIn],
  ])("P1, P8: the launch opens %s's result", async (_who, start) => {
    await start();
    settlePayment('Success');
    await relaunchApp();
    shows('Credit is on your meter');
  });

  test('P8: an unpaid one can be taken up again', async () => {
    await reachGateway();
    await relaunchApp();
    shows('Pending');
    await tap(/Open the payment page/);
    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });

  test('P12: the digits are there with no connection', async () => {
    await reachGateway();
    await serverSettles('Success', 'Issued');
    await setOnline(false);
    await relaunchApp();
    shows(DIGITS);
    shows(/No connection/);
  });

  test('a receipt that the keychain could not give at launch survives a new payment', async () => {
    await reachGateway();
    await getGenericPassword.withImplementation(
      () => Promise.reject(new Error('Locked')),
      relaunchApp,
    );
    await reachAmount('1000000002');
    await pay500();
    await serverSettles('Success');
    await tap('Done');
    await relaunchApp();
    shows('REF-1');
  });
});

describe("closing a guest's receipt", () => {
  test.each(['Success', 'Failed', 'Cancelled'])(
    '%s leaves nothing on the device',
    async status => {
      await reachGateway();
      await serverSettles(status);
      await tap('Close receipt');
      expect(currentRoute().name).toBe('Welcome');
      expect(storedOnDevice()).toEqual([]);
    },
  );

  test('waiting credit warns and offers Share first, and a late reply brings nothing back', async () => {
    const pressBack = androidBackButton();
    await reachGateway();
    await serverSettles('Success', 'Issued');
    const releasePoll = standIn.hold(POLL);
    await passTime(1500);
    await pressBack();
    shows(/credit is not on the meter yet/);
    await tap('Share receipt');
    expect(Share.open).toHaveBeenCalledTimes(1);
    await tap('Erase and close');
    await act(async () => releasePoll());
    expect(storedOnDevice()).toEqual([]);
  });

  test('a kept one goes on updating from Welcome, and outlives a sign-in', async () => {
    await reachGateway();
    await returnFromGateway();
    await tap('Close receipt');
    await tap('Keep for now');
    await act(signIn);
    await act(signOut);
    await relaunchApp();
    expect(currentRoute().name).toBe('Welcome');
    settlePayment('Success');
    await passTime(16_000);
    await tap(/Credit is on your meter/);
    await tap('Done');
    expect(storedOnDevice()).toEqual([]);
  });
});

describe('a receipt that the server no longer gives out', () => {
  async function lapse() {
    standIn.fail(POLL, refusal(404, 'PaymentNotFound'), Infinity);
    await passTime(16_000);
  }

  test('keeps its digits, no longer says that credit is waiting, and closes with no warning', async () => {
    await reachGateway();
    await serverSettles('Success', 'Issued');
    await lapse();
    shows('This receipt has expired');
    shows(DIGITS);
    hides(/not yet on your meter|not answered|To be credited/);
    await tap('Done');
    expect(storedOnDevice()).toEqual([]);
  });

  test('is not asked about again, and does not warn against the next payment', async () => {
    await reachGateway();
    await returnFromGateway();
    await tap('Close receipt');
    await tap('Keep for now');
    await lapse();
    const polls = standIn.calls(POLL).length;
    await relaunchApp();
    await passTime(60_000);
    shows(/^This receipt has expired/);
    expect(standIn.calls(POLL)).toHaveLength(polls);
    await reachAmount();
    await pay500();
    expect(lastPayment().reference).toBe('REF-2');
  });
});
