import { screen } from '@testing-library/react-native';
import { paymentsToOffer } from '../src/components/screens/SignedIn/NewComplaint/newComplaintModel';
import {
  currentRoute,
  goTo,
  launchApp,
  relaunchApp,
  setOnline,
  tap,
  typeInto,
} from './fixtures/app';
import { tokensWait } from './fixtures/bluetooth';
import {
  description,
  fillForm,
  openForm,
  WORDS,
  sheetsSettle,
} from './fixtures/complaintForm';
import {
  aComplaint,
  aMeter,
  aToken,
  billing,
  complaints,
  historyRecord,
  meters,
  moveTo,
  refusal,
  standIn,
} from './fixtures/standIn';

const RAISE = 'POST /complaints';
const requests = () => standIn.calls(RAISE).map(call => call.body);
const send = () => tap('Send complaint');

test('a complaint is sent, opens, and is in the list even if the signal then goes', async () => {
  await fillForm();
  await send();
  expect(requests()).toMatchObject([
    { meterId: 'meter-1', category: 'NoGas', description: WORDS },
  ]);
  expect(currentRoute()).toMatchObject({
    name: 'ComplaintDetail',
    params: { complaintId: 'complaint-1' },
  });
  await setOnline(false);
  await goTo('Complaints');
  expect(screen.getByRole('button', { name: /C-100001\. Open/ })).toBeVisible();
  expect(screen.queryByText('Draft')).toBeNull();
});

test('an incomplete form says what each field lacks, and sends nothing', async () => {
  meters.list.push(aMeter({ id: 'meter-2', nickname: 'Shop' }));
  await openForm();
  await typeInto('Description', '  No gas.  ');
  expect(screen.queryByRole('alert')).toBeNull();
  await send();
  for (const problem of [
    'Choose a meter.',
    'Choose what is wrong.',
    'Write at least 10 characters.',
  ])
    expect(screen.getByText(problem)).toBeVisible();
  expect(requests()).toEqual([]);
});

test('C6: the counter counts code points, and too long a text is kept but not sent', async () => {
  await fillForm();
  await typeInto('Description', `गैस ${'🔥'.repeat(998)}`);
  expect(screen.getByText('1002 / 1000')).toBeVisible();
  expect(screen.getByText('That is 2 characters too long.')).toBeVisible();
  await send();
  expect(requests()).toEqual([]);
});

test('with no meter, it leads to adding one', async () => {
  meters.list = [];
  await openForm();
  await tap('Add a meter');
  expect(currentRoute().name).toBe('AddMeter');
});

test('Leak shows the emergency notice first, and keeps what was typed', async () => {
  await fillForm();
  await tap('Leak', 'radio');
  expect(screen.getByText('Emergency helpline')).toBeVisible();
  expect(screen.queryByLabelText('Description')).toBeNull();
  await tap('Continue with the complaint');
  expect(description()).toHaveDisplayValue(WORDS);
  expect(
    screen.getByRole('button', { name: /^Call the helpline/ }),
  ).toBeVisible();
});

test('an open complaint of the same kind is pointed out, and a resolved one is not', async () => {
  complaints.list = [
    moveTo(aComplaint(1, { category: 'Billing' }), 'Resolved'),
    aComplaint(2),
  ];
  await openForm({ category: 'Billing' });
  await screen.findByLabelText('Description');
  expect(screen.queryByText('You already have one open')).toBeNull();
  await tap('No gas', 'radio');
  await tap('View C-100002');
  expect(currentRoute().params).toEqual({ complaintId: 'complaint-2' });
});

test.each([
  [{ category: 'Other' }, { category: 'Other' }],
  [{ category: 'Leak' }, { category: 'Leak', leakAdviceSeen: true }],
  [
    { category: 'RechargeNotCredited', paymentReference: 'FIRST' },
    { category: 'RechargeNotCredited', paymentReference: 'SECOND' },
  ],
])('%j is not called the same thing as %j', async (open, subject) => {
  complaints.list = [aComplaint(1, open)];
  await openForm(subject);
  await screen.findByLabelText('Description');
  expect(screen.queryByText('You already have one open')).toBeNull();
});

test('Back from the advice undoes a mis-tapped Leak', async () => {
  await fillForm();
  await tap('Leak', 'radio');
  await tap('Back');
  expect(screen.getByRole('radio', { name: 'No gas' })).toBeChecked();
});

test('what cannot be stored is dropped from pasted text', async () => {
  await fillForm();
  await typeInto('Description', 'No gas\0 at the hob\ud83d 🔥');
  await send();
  expect(requests()).toMatchObject([{ description: 'No gas at the hob 🔥' }]);
});

describe('a recharge that was not credited', () => {
  const about = { meterId: 'meter-1', category: 'RechargeNotCredited' };

  test('offers Bluetooth sync only for a payment whose credit is waiting', async () => {
    meters.list = [aMeter({ waitingCredit: '500.02624' })];
    billing.payments = [
      historyRecord('WAITING', { tokenState: 'Issued', creditedAt: null }),
      historyRecord('ARRIVED'),
    ];
    await openForm(about);
    await tap(/ARRIVED/, 'radio');
    expect(screen.getByText(/^Your meter confirmed this credit/)).toBeVisible();
    expect(screen.queryByText('Sync to meter now')).toBeNull();
    await tap(/WAITING/, 'radio');
    await tap('Sync to meter now');
    expect(currentRoute()).toMatchObject({
      name: 'BluetoothSync',
      params: { meterId: 'meter-1' },
    });
  });

  test("T2: a refused token's complaint opens filled in, and leaves another draft alone", async () => {
    await fillForm();
    await tap('Back');
    standIn.fail('GET /meters/:id/payments', 'fault');
    await goTo('NewComplaint', { ...about, paymentReference: 'REFUSED' });
    expect(screen.getByRole('radio', { name: /REFUSED/ })).toBeChecked();
    await send();
    expect(requests()).toMatchObject([
      {
        ...about,
        paymentReference: 'REFUSED',
        description: expect.stringContaining('REFUSED'),
      },
    ]);
    await goTo('Complaints');
    await tap(/Not sent yet/);
    expect(description()).toHaveDisplayValue(WORDS);
  });

  test.each([
    ['MeterDetail', undefined],
    ['MeterTokens', aToken(1).paymentReference],
    ['Statements', 'LISTED'],
  ])('can be reported from %s', async (route, paymentReference) => {
    tokensWait(1);
    billing.payments = [historyRecord('LISTED')];
    await launchApp({ signedIn: true, route, params: { meterId: 'meter-1' } });
    if (route === 'Statements') await tap(/Payment/, 'tab');
    await tap(/^Report a problem/);
    expect(currentRoute().name).toBe('NewComplaint');
    expect(currentRoute().params).toEqual({ ...about, paymentReference });
  });

  test('offers the paid top-ups that still wait ahead of later cancelled ones', async () => {
    const unpaid = { status: 'Cancelled', tokenState: null, creditedAt: null };
    const waiting = { tokenState: 'Issued', creditedAt: null };
    const history = [
      ...[1, 2, 3, 4, 5].map(n => historyRecord(`UNPAID-${n}`, unpaid)),
      ...[1, 2].map(n => historyRecord(`WAITING-${n}`, waiting)),
    ];
    expect(paymentsToOffer(history).slice(0, 3)).toEqual([
      history[5],
      history[6],
      history[0],
    ]);
    billing.payments = history.slice(4);
    await openForm(about);
    expect(screen.getAllByRole('radio', { name: /₹500/ })[0]).toHaveTextContent(
      /WAITING-1/,
    );
  });

  test("names only the payment that is chosen, in our words or the customer's", async () => {
    billing.payments = [historyRecord('FIRST'), historyRecord('SECOND')];
    await openForm({ ...about, paymentReference: 'FIRST' });
    await tap(/SECOND/, 'radio');
    expect(description()).toHaveDisplayValue(
      /^I paid for recharge SECOND, but/,
    );
    await typeInto('Description', 'My bank shows SECOND as paid.');
    await tap(/FIRST/, 'radio');
    await send();
    expect(requests()).toMatchObject([
      {
        paymentReference: 'FIRST',
        description: 'My bank shows FIRST as paid.',
      },
    ]);
  });
});

describe('a draft', () => {
  test('C5: survives going offline and a kill, and is sent once back online', async () => {
    await fillForm();
    await setOnline(false);
    expect(
      screen.getByRole('button', { name: 'Send complaint' }),
    ).toBeDisabled();
    expect(screen.getByText('No connection')).toBeVisible();
    await relaunchApp();
    await goTo('Complaints');
    await tap(/Not sent yet\. Draft/);
    await setOnline(true);
    await send();
    expect(complaints.list).toMatchObject([
      { category: 'NoGas', description: WORDS },
    ]);
  });

  test.each(['timeout', 'fault', 'lostReply'])(
    'C5: is sent again after a %s under the same request id',
    async how => {
      await fillForm();
      standIn.fail(RAISE, how);
      await send();
      expect(
        screen.getByText(/^We could not confirm that it arrived/),
      ).toBeVisible();
      await relaunchApp();
      expect(requests()[1]).toEqual(requests()[0]);
      expect(complaints.list).toHaveLength(1);
    },
  );

  test.each([
    ['FollowUpNotAllowed', 'followUpOf'],
    ['PaymentNotFound', 'paymentReference'],
  ])('refused as %s, can be sent without its %s', async (code, field) => {
    await openForm({
      meterId: 'meter-1',
      category: 'RechargeNotCredited',
      [field]: 'stale',
    });
    await typeInto('Description', WORDS);
    standIn.fail(RAISE, refusal(409, code));
    await send();
    await send();
    expect(requests().map(request => request[field])).toEqual([
      'stale',
      undefined,
    ]);
  });

  test('is discarded only after a question', async () => {
    await fillForm();
    await tap('Discard draft');
    await tap('Keep it');
    await sheetsSettle();
    expect(description()).toHaveDisplayValue(WORDS);
    await tap('Discard draft');
    await tap('Discard');
    expect(currentRoute().name).toBe('Meters');
    await goTo('Complaints');
    expect(await screen.findByText('No complaints')).toBeVisible();
  });

  test('is one of several', async () => {
    await fillForm();
    await tap('Back');
    await goTo('Complaints');
    await tap('New complaint');
    await typeInto('Description', 'The bill is too high.');
    await tap('Back');
    expect(screen.getAllByText('Not sent yet')).toHaveLength(2);
  });

  test('can be read and discarded once its only meter is gone', async () => {
    await fillForm();
    meters.list = [];
    await relaunchApp();
    await goTo('Complaints');
    await tap(/Not sent yet/);
    expect(description()).toHaveDisplayValue(WORDS);
    expect(screen.getByText(/no longer on your account/)).toBeVisible();
    await tap('Discard draft');
    await tap('Discard');
    expect(await screen.findByText('No complaints')).toBeVisible();
  });

  test('is named before a sign-out erases it', async () => {
    await fillForm();
    await goTo('Settings');
    await tap('Sign out');
    expect(screen.getByText(`• No gas: “${WORDS}”`)).toBeVisible();
  });
});
