import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  currentRoute,
  setAppState,
  setOnline,
  relaunchApp,
  tap,
} from './fixtures/app';
import { webViewCommands } from './fixtures/libraries/webView';
import { quickPay, settlePayment, standIn } from './fixtures/standIn';
import {
  androidBackButton,
  hides,
  pageOpens,
  passTime,
  reachGateway,
  serverSettles,
  shows,
  webViewTells,
} from './fixtures/topUp';

const RETURN = 'http://localhost:3000/checkout/return';
const CANCEL = 'POST /payments/:id/cancel';
const POLL = 'GET /payments/:id';
const UPI = 'upi://pay?pa=gas@bank&am=500';
const webView = () => screen.queryByTestId('web-view');
const failure = url => ({ nativeEvent: { url }, preventDefault: jest.fn() });

let pressBack;

beforeEach(async () => {
  jest.useFakeTimers();
  Linking.openURL.mockResolvedValue();
  pressBack = androidBackButton();
  await reachGateway();
});

test("the sheet loads the gateway's page privately, and vets every address itself", async () => {
  expect(webView().props).toMatchObject({
    source: { uri: 'https://gateway.example/pay/1' },
    incognito: true,
    originWhitelist: ['*'],
  });
  shows('Opening the payment page…');
  await webViewTells('onLoad');
  hides('Opening the payment page…');
  expect(await pageOpens('https://bank.example/checkout/return')).toBe(true);
  expect(webView()).not.toBeNull();
});

test('the return address is caught, and has the server ask the gateway at once', async () => {
  settlePayment('Success');
  expect(await pageOpens(`${RETURN}?status=succeeded`)).toBe(false);
  shows('Credit is on your meter');
  expect(standIn.calls(POLL).pop().query).toEqual({ returned: 'true' });
});

test('P4: a success address with no record at the gateway shows no success', async () => {
  await pageOpens(`${RETURN}?status=succeeded`);
  shows('Pending');
  hides('Success');
});

test.each([
  ['the close button', () => tap('Close')],
  ["Android's back", () => pressBack()],
  [
    'a swipe',
    () =>
      act(async () => fireEvent(screen.getByTestId('bottom-sheet'), 'close')),
  ],
  [
    'the cancel address',
    () => pageOpens(`${RETURN}?payment_id=1&status=cancelled`),
  ],
])('P10: %s lands on Cancelled with "Try again"', async (_way, leave) => {
  await leave();
  expect(currentRoute().name).toBe('PaymentResult');
  expect(webView()).toBeNull();
  shows('Cancelled');
  shows('REF-1');
  hides(/No money taken/);
  await tap('Try again');
  shows('Pay ₹500');
});

test.each([
  ['onError', failure('https://gateway.example/pay/1')],
  ['onHttpError', failure('https://bank.example/verify')],
  ['onRenderProcessGone', {}],
  ['onContentProcessDidTerminate', {}],
])(
  'P10: %s lands on the result, cancels nothing and offers the page again',
  async (handler, event) => {
    await webViewTells(handler, event);
    shows('Pending');
    shows(/payment page stopped working/);
    expect(standIn.calls(CANCEL)).toEqual([]);
    await tap('Open it again');
    expect(webView()).not.toBeNull();
  },
);

test('P3: paid and then closed ends as Success', async () => {
  quickPay.afterCancel = 'Success';
  await tap('Close');
  shows('Success');
  hides('Try again');
});

test('P3: a success that follows the cancel withdraws "Try again"', async () => {
  await tap('Close');
  shows('Try again');
  await serverSettles('Success');
  shows('Success');
  hides('Try again');
});

test('P7: a cancel that the gateway does not answer stays Pending', async () => {
  quickPay.afterCancel = 'Pending';
  await tap('Close');
  shows('Pending');
  shows('This payment cannot be cancelled now');
  shows('REF-1');
  hides(/No money taken|Try again/);
});

test('a cancel made offline is passed on later, even after a restart', async () => {
  await setOnline(false);
  await tap('Close');
  shows('Pending');
  shows(/No connection/);
  shows('Your cancel is waiting to be sent');
  await relaunchApp();
  await setOnline(true);
  shows('Cancelled');
  expect(standIn.calls(CANCEL)).toHaveLength(1);
});

test.each(['Success', 'Failed'])(
  'P11: with no return reported, polling closes the sheet on %s',
  async status => {
    await serverSettles(status);
    expect(webView()).toBeNull();
    shows(status);
    expect(standIn.calls(CANCEL)).toEqual([]);
  },
);

test('P11: a return by POST that shows only as a navigation is caught too', async () => {
  await webViewTells('onNavigationStateChange', { url: RETURN });
  expect(webView()).toBeNull();
});

test('P19: "Open in browser" carries on the same payment, and cancels nothing', async () => {
  await tap('Open in browser');
  expect(Linking.openURL.mock.calls).toEqual([
    ['https://gateway.example/pay/1'],
  ]);
  await setAppState('background');
  settlePayment('Success');
  await setAppState('active');
  shows('Credit is on your meter');
  expect(standIn.calls(CANCEL)).toEqual([]);
  expect(quickPay.payments.size).toBe(1);
});

describe('P9: links to payment apps', () => {
  test.each([
    [UPI, UPI],
    ['phonepe://pay?am=500', 'phonepe://pay?am=500'],
    [
      'intent://pay?pa=gas@bank&am=500#Intent;scheme=upi;package=com.bank;component=x/.Y;end',
      UPI,
    ],
  ])('%s goes to the system', async (link, opened) => {
    expect(await pageOpens(link)).toBe(false);
    expect(Linking.openURL.mock.calls).toEqual([[opened]]);
  });

  test('other schemes are dropped', async () => {
    for (const link of [
      'sms:12345',
      'file:///data/x',
      'market://details?id=x',
      'intent://x#Intent;scheme=file;end',
      'intent://x#Intent;package=y;end',
    ]) {
      expect(await pageOpens(link)).toBe(false);
    }
    expect(Linking.openURL).not.toHaveBeenCalled();
    expect(webView()).not.toBeNull();
  });

  test('polling rests while the app is away, and resumes on return', async () => {
    await pageOpens(UPI);
    await setAppState('background');
    const polls = standIn.calls(POLL).length;
    await serverSettles('Success');
    expect(standIn.calls(POLL)).toHaveLength(polls);
    await setAppState('active');
    shows('Credit is on your meter');
  });

  test('closing after a visit to the payment app does not cancel', async () => {
    await pageOpens(UPI);
    await tap('Close');
    shows('Pending');
    expect(standIn.calls(CANCEL)).toEqual([]);
    await tap('Cancel payment');
    shows('Cancelled');
  });

  test('an app that was killed during the visit opens on the result', async () => {
    await pageOpens(UPI);
    await setAppState('background');
    settlePayment('Success');
    await relaunchApp();
    shows('Credit is on your meter');
  });

  test("Android's back after the visit cancels nothing, and then asks before the receipt goes", async () => {
    await pageOpens(UPI);
    await pressBack();
    shows('Not confirmed yet');
    await pressBack();
    shows('Keep this receipt?');
    await pressBack();
    expect(currentRoute().name).toBe('PaymentResult');
    expect(standIn.calls(CANCEL)).toEqual([]);
  });

  test('with no such app, the page stays usable', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
    await pageOpens(UPI);
    shows(/payment app is not on this phone/);
    await webViewTells('onError', failure(UPI));
    expect(webViewCommands.goBack).toHaveBeenCalledTimes(1);
    await passTime(1000);
    expect(webView()).not.toBeNull();
  });

  test("a bank's new window is left to the web view, which alone has the body of its POST", async () => {
    const { props } = webView();
    expect(props.onOpenWindow).toBeUndefined();
    expect(props.setSupportMultipleWindows).toBe(false);
    expect(props.javaScriptCanOpenWindowsAutomatically).toBe(true);
    expect(await pageOpens('https://bank.example/otp')).toBe(true);
    expect(webView().props.source).toEqual(props.source);
  });
});
