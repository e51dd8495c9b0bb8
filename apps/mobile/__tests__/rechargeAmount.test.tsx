import { act, fireEvent, screen } from '@testing-library/react-native';
import { setGenericPassword } from 'react-native-keychain';
import {
  currentRoute,
  launchApp,
  relaunchApp,
  setOnline,
  storedOnDevice,
  tap,
  typeInto,
} from './fixtures/app';
import { keychainEntries } from './fixtures/libraries/keychain';
import { quickPay, refusal, settlePayment, standIn } from './fixtures/standIn';
import {
  hides,
  lookUp,
  pageOpens,
  passTime,
  pay500,
  reachAmount,
  reachGateway,
  serverSettles,
  shows,
  withMeter,
} from './fixtures/topUp';

const PAY = 'POST /payments';
const payButton = () => screen.getByRole('button', { name: /^Pay/ });
const requestIds = () => standIn.calls(PAY).map(({ body }) => body.requestId);

async function openAmount(meterFields = {}) {
  withMeter(meterFields);
  await launchApp();
  await reachAmount();
}

beforeEach(() => void jest.useFakeTimers());

test('each limit is allowed, and one past it is not', async () => {
  await openAmount();
  expect(payButton()).toBeDisabled();
  for (const [typed, problem] of [
    ['99', 'Minimum 100'],
    ['10001', 'Maximum 10,000'],
    ['five', /digits only/],
  ]) {
    await typeInto('Amount', typed);
    shows(problem);
    expect(payButton()).toBeDisabled();
  }
  for (const [typed, gas] of [
    ['100', '2.02 SCM'],
    ['10000', '202.02 SCM'],
  ]) {
    await typeInto('Amount', typed);
    shows(gas);
    expect(payButton()).toBeEnabled();
  }
});

test('P15: a pasted currency sign is not shown twice', async () => {
  await openAmount();
  await typeInto('Amount', '₹1,000');
  expect(screen.getByDisplayValue('1000')).toBeOnTheScreen();
});

test('P15: pasted amounts are read as meant, and "100.50" is refused with the reason', async () => {
  await openAmount();
  await typeInto('Amount', '100.50');
  shows('Whole amounts only, with no decimals.');
  await typeInto('Amount', '₹500');
  shows('Pay ₹500');
  await typeInto('Amount', '1,000');
  await tap('Pay ₹1,000');
  expect(standIn.calls(PAY)[0].body.amount).toBe(1000);
});

describe('before paying', () => {
  test('P14: 100 against a balance of −180 says that gas stays off, and what restores it', async () => {
    await openAmount({ balance: '-180.00' });
    await typeInto('Amount', '100');
    shows('Gas will stay off');
    shows(/Pay at least ₹181/);
    shows('All of it goes towards the ₹180.00 owed.');
    hides('Turn all gas appliances off');
    expect(payButton()).toBeEnabled();
    await tap('Change to ₹181');
    hides('Gas will stay off');
    shows('Turn all gas appliances off');
    shows('Pay ₹181');
  });

  test('a debt beyond one payment is to be paid in parts', async () => {
    await openAmount({ balance: '-12000.00' });
    shows(/It takes ₹12,001/);
    hides(/^Recharge ₹/);
  });

  test('a silent meter warns of delay, and of nothing else', async () => {
    await openAmount({ creditMayBeDelayed: true });
    shows('Credit may be delayed');
    hides(/appliances|off/);
  });

  test('a meter that needs the supplier is promised no gas, and takes no money', async () => {
    withMeter({ balance: '-40.00', needsSupplier: true });
    await launchApp({ route: 'QuickPayLookup' });
    await lookUp();
    shows('This meter needs the supplier');
    shows('Call 0000 000 000');
    hides(/turn it back on/);
    expect(screen.queryByRole('button', { name: /^Pay|Continue/ })).toBeNull();
  });

  test('credit that waits is not asked for again, and a second payment takes a second thought', async () => {
    await openAmount({ balance: '-40.00', waitingCredit: '500.02624' });
    shows('₹500.03 paid, not yet on your meter');
    hides(/Pay at least/);
    await pay500();
    shows('Credit is already waiting');
    expect(standIn.calls(PAY)).toEqual([]);
    await tap('Pay ₹500 anyway');
    expect(standIn.calls(PAY)).toHaveLength(1);
  });

  test("someone else's payment since the lookup is heard of before the gateway's page opens", async () => {
    await openAmount({ balance: '-40.00' });
    withMeter({ waitingCredit: '500.02624' });
    await pay500();
    shows('Credit is already waiting');
    await tap('Pay ₹500 anyway');
    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
    expect(quickPay.payments.size).toBe(1);
  });

  test('a meter that has come to need the supplier since the lookup opens no page, and nothing is kept', async () => {
    await openAmount({ balance: '-40.00' });
    await passTime(1000);
    withMeter({ needsSupplier: true, asOf: standIn.now().toISOString() });
    await pay500();
    shows('This meter needs the supplier');
    expect(screen.queryByTestId('web-view')).toBeNull();
    await tap('Back');
    expect(storedOnDevice()).toEqual([]);
  });

  test('beside Pay, an amount that leaves the gas off outranks credit that waits', async () => {
    await openAmount({ balance: '-680.00', waitingCredit: '500.02624' });
    await typeInto('Amount', '100');
    shows('Less than ₹180 leaves the gas off');
  });

  test('the estimate says what is left once a debt is paid', async () => {
    await openAmount({ balance: '-104.00' });
    await tap('₹500', 'radio');
    shows('10.10 SCM');
    shows(
      'The ₹104.00 owed is paid first, which leaves about 8.00 SCM to use.',
    );
  });

  test('offline, Pay is disabled with "No connection"', async () => {
    await openAmount();
    await tap('₹500', 'radio');
    await setOnline(false);
    shows('No connection');
    expect(payButton()).toBeDisabled();
  });
});

describe('one payment for one intent', () => {
  test('P6: Pay tapped twice sends one request, whose id was saved first', async () => {
    await openAmount();
    await tap('₹500', 'radio');
    const release = standIn.hold(PAY);
    const button = payButton();
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(requestIds()).toHaveLength(1);
    expect(JSON.stringify([...keychainEntries])).toContain(requestIds()[0]);
    await typeInto('Amount', '900');
    await act(async () => release());
    shows('₹500 for R**** K****');
  });

  test('P6: after a lost reply, and even a restart, Pay finds the same payment', async () => {
    await openAmount();
    standIn.fail(PAY, 'lostReply', 2);
    await pay500();
    shows(/You have not been charged/);
    await tap('Pay ₹500');
    await relaunchApp();
    await tap('Pay ₹500');
    expect(requestIds()).toHaveLength(3);
    expect(quickPay.payments.size).toBe(1);
    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });

  test('P6: a request that lapsed before Pay was tapped again gives way to a new one', async () => {
    await openAmount();
    standIn.fail(PAY, 'lostReply');
    await pay500();
    settlePayment('Cancelled');
    await tap('Pay ₹500');
    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
    expect(quickPay.payments.size).toBe(2);
  });

  test('a meter that is out of service is named as the cause', async () => {
    await openAmount();
    standIn.fail(PAY, refusal(409, 'MeterRemoved'));
    await pay500();
    shows(/out of service/);
  });

  test('P6: another amount after a lost reply gets another request id', async () => {
    await openAmount();
    standIn.fail(PAY, 'lostReply');
    await pay500();
    await tap('₹200', 'radio');
    await tap('Pay ₹200');
    expect(new Set(requestIds()).size).toBe(2);
  });

  test('P6: a deliberate second payment is accepted after a warning, and the first is kept', async () => {
    await reachGateway();
    await pageOpens('http://localhost:3000/checkout/return?status=processing');
    await tap('Close receipt');
    await tap('Keep for now');
    await reachAmount();
    await pay500();
    shows('A payment is still pending');
    expect(quickPay.payments.size).toBe(1);

    await tap('Pay ₹500 anyway');
    await serverSettles('Success');
    shows('REF-2');
    await tap('Done');
    await relaunchApp();
    await tap(/Not confirmed yet/);
    shows('REF-1');
  });

  test('a gateway that is down is named, and leaving stores nothing', async () => {
    await openAmount();
    standIn.fail(PAY, refusal(503, 'GatewayUnavailable'));
    await pay500();
    shows(/payment service is not answering/);
    await tap('Back');
    expect(storedOnDevice()).toEqual([]);
  });

  test('leaving while the request is out opens no page and stores nothing', async () => {
    await openAmount();
    const release = standIn.hold(PAY);
    await pay500();
    await tap('Back');
    await act(async () => release());
    expect(currentRoute().name).toBe('QuickPayLookup');
    expect(storedOnDevice()).toEqual([]);
  });

  test('a keychain that will not save does not stop the top-up, and is owned up to', async () => {
    await openAmount();
    await setGenericPassword.withImplementation(
      async () => false,
      async () => {
        await pay500();
        await serverSettles('Success', 'Issued');
      },
    );
    shows(/could not save the receipt/);
    await serverSettles('Success', 'Issued');
    hides(/could not save the receipt/);
  });
});
