import { act, fireEvent, screen } from '@testing-library/react-native';
import { currentRoute, launchApp, tap, typeInto } from './fixtures/app';
import { openSyncWith } from './fixtures/bluetooth';
import { fakeMeter } from './fixtures/fakeMeterLink';
import { quickPay } from './fixtures/standIn';
import { passTime, serverSettles, shows } from './fixtures/topUp';

jest.mock('../src/sync/phoneLink', () => require('./fixtures/fakeMeterLink'));

beforeEach(() => void jest.useFakeTimers());

const FOOTER = { pageX: 200, pageY: 800 };

const tapAt = (name, nativeEvent = FOOTER) =>
  act(async () =>
    fireEvent.press(screen.getByRole('button', { name }), { nativeEvent }),
  );

/** The second half lands on whatever has taken the first control's place. */
async function doubleTap(first, second) {
  await tapAt(first);
  await passTime(200);
  await tapAt(second, { pageX: 206, pageY: 795 });
  await passTime(1000);
}

test('a double tap neither cancels a sync that it starts nor restarts one that it cancels', async () => {
  fakeMeter.outcomes = { 1: 'hang' };
  await openSyncWith(1);
  await doubleTap('Start sync', 'Cancel');
  await doubleTap('Cancel', 'Try again');
  shows('Sync cancelled');
  expect(fakeMeter.sent).toHaveLength(1);
});

test('no double tap on the way through a top-up skips a screen', async () => {
  await launchApp({ route: 'QuickPayLookup' });
  await typeInto('Consumer number', '1000000001');
  await doubleTap('Find meter', 'Continue');
  expect(currentRoute().name).toBe('QuickPayLookup');
  await tap('Continue');
  await tap('₹500', 'radio');
  await doubleTap('Pay ₹500', 'Close');
  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  await serverSettles('Failed');
  await doubleTap('Try again', 'Pay ₹500');
  expect(quickPay.payments.size).toBe(1);
  await tap('Pay ₹500');
  await serverSettles('Success', 'Issued');
  await doubleTap('Sync to meter now', 'Start sync');
  expect(fakeMeter.sent).toEqual([]);
  await tap('Start sync');
  await doubleTap('Done', 'Done');
  expect(currentRoute().name).toBe('PaymentResult');
});

test('a quick tap somewhere else counts at once', async () => {
  await launchApp();
  await tapAt('Quick Pay');
  await tapAt('Back', { pageX: 28, pageY: 60 });
  expect(currentRoute().name).toBe('Welcome');
});
