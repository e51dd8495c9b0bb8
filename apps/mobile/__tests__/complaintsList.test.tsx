import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  currentRoute,
  goTo,
  launchApp,
  relaunchApp,
  scrollToEnd,
  setOnline,
  storedOnDevice,
  tap,
} from './fixtures/app';
import {
  aComplaint,
  complaints,
  moveTo,
  standIn,
  supplier,
} from './fixtures/standIn';

const openList = () => launchApp({ signedIn: true, route: 'Complaints' });

describe('the list', () => {
  test('fails with a way to try again, and then says that it is empty', async () => {
    standIn.fail('GET /complaints', 'fault');
    await openList();
    await tap('Try again');
    expect(await screen.findByText('No complaints')).toBeVisible();
  });

  test('marks an unread change until the complaint has been opened', async () => {
    complaints.list = [moveTo(aComplaint(1, { unread: true }), 'InProgress')];
    await openList();
    await tap(/^New update\. No gas\. C-100001\. In progress\. Answer by/);
    await setOnline(false);
    await tap('Back');
    expect(
      screen.getByRole('button', { name: /^No gas\. C-100001/ }),
    ).toBeVisible();
    expect(standIn.calls('POST /complaints/:id/seen')).toMatchObject([
      { body: { entries: 2 } },
    ]);
  });

  test("calls a complaint overdue by the server's clock", async () => {
    complaints.list = [aComplaint()];
    standIn.moveClock(25 * 3_600_000);
    await openList();
    expect(await screen.findByText(/^Overdue since/)).toBeVisible();
  });

  test('loads the next page at the end', async () => {
    complaints.list = [1, 2, 3, 4].map(number => aComplaint(number));
    await openList();
    expect(screen.queryByText('C-100004')).toBeNull();
    await scrollToEnd();
    expect(await screen.findByText('C-100004')).toBeVisible();
  });

  test('opens offline, and so does a complaint that was only ever listed', async () => {
    complaints.list = [
      moveTo(aComplaint(), 'InProgress', { note: 'On our way.' }),
    ];
    await openList();
    await setOnline(false);
    await relaunchApp();
    await goTo('Complaints');
    await tap(/C-100001/);
    expect(screen.getByText('On our way.')).toBeVisible();
    expect(screen.getByText(/^No connection · Last updated/)).toBeVisible();
  });
});

describe('the leak notice', () => {
  test('C4: shows advice and dials the helpline on a fresh install, signed out and offline', async () => {
    await setOnline(false);
    await launchApp();
    await tap(/Smell gas/);
    expect(screen.getByText('Turn off the gas')).toBeVisible();
    expect(
      screen.getByText('A complaint does not replace the call.'),
    ).toBeVisible();
    await tap(/^Call the helpline, \d/);
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringMatching(/^tel:\d+$/),
    );
    expect(storedOnDevice()).toEqual([]);
  });

  test("gives the server's newer number, also where the phone cannot dial", async () => {
    supplier.helpline = '+91 (0000) 000-111, toll free';
    Linking.openURL.mockRejectedValueOnce(new Error('No dialler'));
    await launchApp({ route: 'LeakNotice' });
    await tap(/^Call the helpline, \+91/);
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+910000000111');
    expect(
      await screen.findByText(/could not open that\. Use \+91/),
    ).toBeOnTheScreen();
  });

  test('leads a signed-in customer on to a leak complaint, without repeating itself', async () => {
    await openList();
    await tap(/Smell gas/);
    await tap('Also raise a complaint');
    expect(currentRoute().name).toBe('NewComplaint');
    expect(await screen.findByRole('radio', { name: 'Leak' })).toBeChecked();
  });
});
