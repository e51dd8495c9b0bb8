import { act, screen, waitFor } from '@testing-library/react-native';
import Share from 'react-native-share';
import { signOut } from '../src/account/signInAndOut';
import {
  currentRoute,
  goTo,
  launchApp,
  scrollToEnd,
  setOnline,
  tap,
} from './fixtures/app';
import { downloadReply, filesOnPhone } from './fixtures/libraries/fileSystem';
import {
  billing,
  historyRecord,
  meters,
  refusal,
  SESSION_TOKEN,
  standIn,
  statementRecord,
} from './fixtures/standIn';

const METER = { meterId: 'meter-1' };
const PDF = { status: 200, content: '%PDF-1.3\nan invoice\n%%EOF\n' };

const open = () =>
  launchApp({ signedIn: true, route: 'Statements', params: METER });
const savedFiles = () => [...filesOnPhone.values()].filter(Boolean);

function holdDownload() {
  let finish;
  downloadReply.mockReturnValueOnce(new Promise(resolve => (finish = resolve)));
  return () => act(async () => finish(PDF));
}

beforeEach(() => {
  filesOnPhone.clear();
  downloadReply.mockReset().mockResolvedValue(PDF);
  billing.statements.push(
    statementRecord('2026-12', { status: 'Due', due: '54.07' }),
    statementRecord('2026-11', { amount: '1240.50' }),
  );
});

describe('statements', () => {
  test('lists each month with its amount and whether it is paid', async () => {
    await open();
    await screen.findByRole('button', {
      name: 'December 2026, ₹802.50, Due, 15.00 SCM. ₹54.07 is due. Your next recharge pays that off first.',
    });
    expect(
      screen.getByRole('button', { name: /November 2026, ₹1,240.50, Paid/ }),
    ).toBeTruthy();
  });

  test('on a closed supply, a debt is paid to the supplier and not by a recharge', async () => {
    meters.list[0].closed = { at: '2026-12-20T08:35:00.000Z', owed: '-54.07' };
    await open();
    expect(
      await screen.findByText('₹54.07 is due. Call your supplier to pay it.'),
    ).toBeTruthy();
  });

  test('says when the first is still to come', async () => {
    billing.statements = [];
    await open();
    expect(await screen.findByText('No statements yet')).toBeTruthy();
  });

  test('acceptance 9: a tap downloads the PDF once and opens the share sheet', async () => {
    await open();
    const finish = holdDownload();
    await tap(/November 2026/);
    await tap(/November 2026/);
    await finish();

    expect(downloadReply).toHaveBeenCalledTimes(1);
    const [{ fromUrl, toFile, headers }] = downloadReply.mock.lastCall;
    expect(fromUrl).toMatch(/\/meters\/meter-1\/statements\/2026-11\/pdf$/);
    expect(headers).toEqual({ Authorization: `Bearer ${SESSION_TOKEN}` });
    expect(filesOnPhone.get(toFile)).toBe(PDF.content);
    expect(Share.open.mock.calls).toEqual([
      [
        {
          url: `file://${toFile}`,
          type: 'application/pdf',
          failOnCancel: false,
        },
      ],
    ]);
  });

  test.each([
    ['a server fault', { status: 500 }],
    ['too many tries', { status: 429 }],
    [
      "a Wi-Fi network's sign-in page",
      { status: 200, content: '<html>Sign in</html>' },
    ],
    ['half a file', { status: 200, content: '%PDF-1.3\nan inv' }],
    ['a dropped connection', { status: 200, content: '%PDF-', cut: true }],
  ])('%s is not shared or kept, and the next tap works', async (_, reply) => {
    await open();
    downloadReply.mockResolvedValueOnce(reply);
    await tap(/December 2026/);
    await screen.findByText(/Could not open the invoice/);
    expect(Share.open).not.toHaveBeenCalled();
    expect(savedFiles()).toEqual([]);

    await tap(/December 2026/);
    await waitFor(() => expect(Share.open).toHaveBeenCalledTimes(1));
    expect(screen.queryByText(/Could not open the invoice/)).toBeNull();
  });

  test('offline, the list stays and a tap says why nothing opens', async () => {
    await open();
    await screen.findByText('December 2026');
    await setOnline(false);
    await tap(/December 2026/);
    await screen.findByText(/Could not open the invoice. No connection/);
    expect(downloadReply).not.toHaveBeenCalled();
  });

  test('the share sheet does not open over another screen', async () => {
    await open();
    const finish = holdDownload();
    await tap(/December 2026/);
    await goTo('Plan', METER);
    await finish();
    expect(Share.open).not.toHaveBeenCalled();
  });

  test('a session that has ended is found out by the download', async () => {
    await open();
    await screen.findByText('December 2026');
    downloadReply.mockResolvedValueOnce({ status: 401 });
    standIn.fail('GET /meters/:id/statements', refusal(401, 'NotSignedIn'));
    await tap(/December 2026/);
    await waitFor(() => expect(currentRoute().name).toBe('Welcome'));
  });

  test('sign-out erases invoices, even one that was still on its way', async () => {
    await open();
    await tap(/December 2026/);
    await waitFor(() => expect(savedFiles()).toHaveLength(1));
    const finish = holdDownload();
    await tap(/November 2026/);
    await act(signOut);
    expect(savedFiles()).toEqual([]);
    await finish();
    expect(savedFiles()).toEqual([]);
    expect(Share.open).toHaveBeenCalledTimes(1);
  });
});

describe('payment history', () => {
  const unpaid = { creditedAt: null, credited: null, tokenState: null };

  test.each([
    [{}, 'Success', '₹500.03 added over the network'],
    [{ method: 'Cash' }, 'Paid in cash', /₹500.03 added/],
    [{ method: 'Goodwill' }, 'Goodwill credit', /₹500.03 added/],
    [
      { tokenState: 'DeliveredBle', route: 'Bluetooth' },
      'Success',
      '₹500.03 added by Bluetooth',
    ],
    [
      { tokenState: 'Issued', creditedAt: null },
      'Success',
      'Paid, not yet on your meter',
    ],
    [{ tokenState: 'Failed' }, 'Success', 'The meter refused this credit'],
    [{ tokenState: 'Failed', status: 'Refunded' }, 'Refunded', /Sent back/],
    [{ ...unpaid, status: 'Pending' }, 'Pending', /do not pay again/],
    [{ ...unpaid, status: 'Failed' }, 'Failed', 'No money taken'],
    [{ ...unpaid, status: 'Cancelled' }, 'Cancelled', /no credit was added/],
  ])('shows %j with where its money is', async (fields, status, detail) => {
    meters.list[0].waitingCredit = '500.02624';
    billing.payments.push(historyRecord('7K2M9QX4TB', fields));
    await open();
    await tap('Payment history', 'tab');
    await screen.findByText(detail);
    for (const text of [status, '₹500', '4 Jan 2027, 2:05 pm']) {
      expect(screen.getByText(text)).toBeTruthy();
    }
  });

  test('loads older pages, and keeps what it has when one fails', async () => {
    billing.payments.push(
      ...['A', 'B', 'C', 'D'].map(name => historyRecord(name)),
    );
    await open();
    await tap('Payment history', 'tab');
    await screen.findByText('Reference C');
    expect(screen.queryByText('Reference D')).toBeNull();

    standIn.fail('GET /meters/:id/payments', 'timeout');
    await scrollToEnd();
    await tap('Try again');
    await screen.findByText('Reference D');
    expect(screen.getByText('Reference A')).toBeTruthy();
  });

  test('says when there are none', async () => {
    await open();
    await tap('Payment history', 'tab');
    expect(await screen.findByText('No payments yet')).toBeTruthy();
  });
});
