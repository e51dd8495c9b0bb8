import { screen } from '@testing-library/react-native';
import {
  currentRoute,
  goTo,
  relaunchApp,
  setOnline,
  tap,
  typeInto,
} from './fixtures/app';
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

describe('a recharge that was not credited', () => {
  const about = { meterId: 'meter-1', category: 'RechargeNotCredited' };

  test('offers Bluetooth sync only for a payment whose credit is waiting', async () => {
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
    await goTo('NewComplaint');
    expect(description()).toHaveDisplayValue(WORDS);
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
      await goTo('NewComplaint');
      await send();
      expect(requests()[1]).toEqual(requests()[0]);
      expect(complaints.list).toHaveLength(1);
    },
  );

  test.each([
    [
      refusal(429, 'TooManyTries', { retryAfterSeconds: 600 }),
      /Wait 10 minutes/,
    ],
    [refusal(404, 'MeterNotFound'), /no longer on your account/],
  ])('is kept when it is refused (%#)', async (refused, words) => {
    await fillForm();
    standIn.fail(RAISE, refused);
    await send();
    expect(screen.getByText(words)).toBeVisible();
    expect(description()).toHaveDisplayValue(WORDS);
  });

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
    await goTo('NewComplaint');
    expect(description()).toHaveDisplayValue('');
  });
});
