import { HOSTED_PAGE_STYLE } from './hostedPageStyle';
import type { GatewayPayment, GatewayStatus, PaymentOutcome } from './records';

type Choice = [outcome: PaymentOutcome, meaning: string, label?: string];

const OTHER_OUTCOMES: Choice[] = [
  ['AtBank', 'Approve on your bank’s own page', 'Bank step'],
  ['Failed', 'The bank declines'],
  ['Pending', 'The bank has not answered yet'],
  ['Cancelled', 'Go back without paying'],
];

const ENDINGS: Record<GatewayStatus, string> = {
  requires_payment_method: 'This link has expired',
  requires_customer_action: 'Waiting for your approval at the bank',
  processing: 'Waiting for the bank',
  succeeded: 'Payment received',
  failed: 'The bank declined this payment',
  cancelled: 'This payment was cancelled',
};

const escaped = (text: string) =>
  text.replace(/[&<>"']/g, mark => `&#${mark.charCodeAt(0)};`);

const page = (content: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sandbox Pay</title>
<link rel="icon" href="data:,">
<style>${HOSTED_PAGE_STYLE}</style>
<main>
<header>
<svg width="24" height="24" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" aria-hidden="true"><rect x="2" y="5" width="20" height="14" rx="3"/><path d="M2 10h20M6 15h4"/></svg>
Sandbox Pay <mark>Simulated</mark>
</header>
${content}
</main>
</html>`;

function summaryOf({ amount, currency, description }: GatewayPayment) {
  const money = new Intl.NumberFormat('en-IN', { style: 'currency', currency });
  return `<section><p>Amount</p><h1>${money.format(amount / 100)}</h1>
${description ? `<p>Reference ${escaped(description)}</p>` : ''}</section>`;
}

const otherOutcome = ([outcome, meaning, label = outcome]: Choice) =>
  `<button name="outcome" value="${outcome}" aria-label="${label}" aria-describedby="${outcome}">
<span>${label}<small id="${outcome}">${meaning}</small></span></button>`;

export const choicePage = (payment: GatewayPayment) =>
  page(`${summaryOf(payment)}
<form method="post">
<p>No real money moves. Choose how this payment ends.</p>
<button class="main" name="outcome" value="Success">Success</button>
<div class="others">${OTHER_OUTCOMES.map(otherOutcome).join('')}</div>
<a class="aside" href="upi://pay">Try the hand-off to a UPI app</a>
</form>`);

/** 3-D Secure or a UPI request. It stays open, and works, whatever the gateway is told meanwhile. */
export const bankPage = (payment: GatewayPayment) =>
  page(`${summaryOf(payment)}
<form method="post">
<p>Your bank asks you to approve this payment.</p>
<input type="hidden" name="atBank" value="true">
<button class="main" name="outcome" value="Success">Approve</button>
<div class="others">${otherOutcome(['Failed', 'No money is taken', 'Decline'])}</div>
</form>`);

export const resultPage = (payment: GatewayPayment, returnUrl: string) =>
  page(`${summaryOf(payment)}
<h2>${ENDINGS[payment.status]}</h2>
<a class="main" href="${escaped(returnUrl)}">Back to the app</a>`);

export const faultPage = (message: string) =>
  page(`<section><h1>Sorry</h1><p>${escaped(message)}</p></section>`);
