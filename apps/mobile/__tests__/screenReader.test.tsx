import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { goTo, launchApp, setOnline, tap } from './fixtures/app';
import { openSyncWith } from './fixtures/bluetooth';
import {
  lookUp,
  passTime,
  reachGateway,
  serverSettles,
} from './fixtures/topUp';

jest.mock('../src/sync/phoneLink', () => require('./fixtures/fakeMeterLink'));

describe.each([
  ['ios', 'announceForAccessibilityWithOptions', [{ queue: true }]],
  ['android', 'announceForAccessibility', []],
])('on %s', (system, method, options) => {
  const said = words =>
    expect(AccessibilityInfo[method]).toHaveBeenCalledWith(
      expect.stringContaining(words),
      ...options,
    );

  beforeEach(() => {
    jest.useFakeTimers();
    Platform.OS = system;
  });

  test("a payment's changes are read out, and its token in groups", async () => {
    await reachGateway();
    await serverSettles('Success', 'Issued');
    said('Success. Paid, ');
    expect(
      screen.getByLabelText(
        'Token 0 1 2 3, 4 5 6 7, 8 9 0 1, 2 3 4 5, 6 7 8 9',
      ),
    ).toBe(screen.getByText('0123 4567 8901 2345 6789'));
    await serverSettles('Success', 'DeliveredRemote');
    said('Credit is on your meter');
  });

  test('a screen that another covers keeps quiet', async () => {
    await reachGateway();
    await serverSettles('Success', 'Issued');
    await goTo('LeakNotice');
    AccessibilityInfo[method].mockClear();
    await serverSettles('Success', 'DeliveredRemote');
    await passTime(60_000);
    expect(
      screen.getByText('Credit is on your meter', {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
    expect(AccessibilityInfo[method]).not.toHaveBeenCalled();
  });

  test("a sync's result is read out, and then that the supplier has it", async () => {
    await openSyncWith(1);
    await setOnline(false);
    await tap('Start sync');
    ['Meter updated', 'was added.', 'Saved on this phone'].forEach(said);
    await setOnline(true);
    said('Your supplier has this update.');
  });

  test("a field's problem is read out", async () => {
    await launchApp({ route: 'QuickPayLookup' });
    await lookUp('12345');
    said('Too short');
  });
});
