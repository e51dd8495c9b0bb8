import { CHECKOUT_RETURN_PATH } from '@smart-gas-meter/domain/wire/payments';

/** The native projects declare the same list. */
const PAYMENT_APP_SCHEMES = [
  'upi',
  'tez',
  'gpay',
  'phonepe',
  'paytmmp',
  'paytm',
  'bhim',
  'credpay',
  'amazonpay',
  'mobikwik',
];

export type CheckoutLink =
  | { kind: 'return'; cancelled: boolean }
  | { kind: 'paymentApp'; url: string }
  | { kind: 'page' }
  | { kind: 'barred' };

/** What the gateway's page tells the sheet around it. */
export interface CheckoutPageProps {
  url: string;
  /** Names the page for screen readers. */
  title: string;
  onLoaded(): void;
  /** The gateway sent the customer back. Anyone can forge that, so it is only a cue to ask. */
  onReturn(cancelled: boolean): void;
  /** The page asked for a payment app, which this phone did or did not have. */
  onPaymentApp(opened: boolean): void;
  onBroken(): void;
}

const schemeOf = (url: string) =>
  /^([a-z][a-z\d+.-]*):/i.exec(url)?.[1]?.toLowerCase() ?? '';

/** Keeps only an intent's scheme and data, so that a page cannot name a component to start. */
function unwrapIntent(url: string): string {
  const [, data, extras = ''] =
    /^intent:(\/\/[^#]*)#Intent(;.*)$/i.exec(url) ?? [];
  const scheme = /;scheme=([^;]+)/.exec(extras)?.[1];
  return scheme ? `${scheme}:${data}` : url;
}

/** Decides what to do with an address that the gateway's page wants to open. */
export function readCheckoutLink(
  link: string,
  serverUrl: string,
): CheckoutLink {
  if (link.split(/[?#]/)[0] === serverUrl + CHECKOUT_RETURN_PATH) {
    return {
      kind: 'return',
      cancelled: /[?&]status=cancelled(?:[&#]|$)/.test(link),
    };
  }
  // Plain HTTP loads only in development, where the server itself uses it.
  if (['https', 'about', schemeOf(serverUrl)].includes(schemeOf(link)))
    return { kind: 'page' };
  const url = unwrapIntent(link);
  return PAYMENT_APP_SCHEMES.includes(schemeOf(url))
    ? { kind: 'paymentApp', url }
    : { kind: 'barred' };
}
