import { hash } from 'node:crypto';
import {
  CODE_DIGITS,
  CODE_LIFE_MINUTES,
} from '@smart-gas-meter/domain/wire/account';

const STYLE = `
:root { --page: #fafafa; --panel: #fff; --text: #111827; --soft: #4b5563; --line: #6b7280; --fill: #10b981; --accent: #047857; --problem: #b91c1c }
@media (prefers-color-scheme: dark) {
  :root { --page: #0a0e1a; --panel: #111827; --text: #fafafa; --soft: #b6bcc8; --fill: #34d399; --accent: #34d399; --problem: #f87171 }
}
* { box-sizing: border-box }
body { max-width: 28rem; margin: 0 auto; padding: 40px 16px; font: 1rem/1.5 Poppins, system-ui, sans-serif; background: var(--page); color: var(--text); overflow-wrap: anywhere }
header, a { color: var(--accent); font-weight: 600 }
h1 { margin: 8px 0; font-size: 1.6rem; line-height: 1.25 }
p { margin: 8px 0; color: var(--soft) }
form { display: grid; gap: 8px; margin-top: 24px; padding: 16px; border: 1px solid #6b728033; border-radius: 20px; background: var(--panel) }
label { font-weight: 500 }
input, button { width: 100%; min-height: 52px; padding: 0 20px; border-radius: 26px; font: inherit }
input { border: 1px solid var(--line); background: var(--page); color: inherit }
button { margin-top: 8px; border: 0; background: var(--fill); color: #0a0e1a; font-weight: 600; cursor: pointer }
button:active { transform: scale(0.97) }
.danger { background: var(--problem); color: var(--page) }
#problem { margin: 0; color: var(--problem) }
a { display: block; margin-top: 8px; padding: 12px; text-align: center }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }
`;

/** The pages have no script, and load nothing. */
export const PAGE_POLICY = `default-src 'none'; style-src 'sha256-${hash('sha256', STYLE, 'base64')}'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`;

const escaped = (text: string) =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

export interface PageFacts {
  supplier: string;
  identifier: string;
  callerId: string;
  problem?: string;
}

const page = ({ supplier }: PageFacts, title: string, content: string) =>
  `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title} · ${escaped(supplier)}</title>
<style>${STYLE}</style>
<header>${escaped(supplier)}</header>
<main><h1>${title}</h1>${content}</main>
</html>`;

const hidden = (name: string, value: string) =>
  `<input type="hidden" name="${name}" value="${escaped(value)}">`;

const field = ({ problem }: PageFacts, label: string, attributes: string) =>
  `<label for="field">${label}</label><input id="field" required ${attributes}` +
  (problem
    ? ` aria-invalid="true" aria-describedby="problem"><p id="problem" role="alert">${escaped(problem)}</p>`
    : '>');

export const askingPage = (facts: PageFacts) =>
  page(
    facts,
    'Delete your account',
    `<p>This removes your account in our gas meter app, its list of meters and its settings, and cannot be undone.</p>
<p>Your gas and balance are not affected. Payments, statements and complaints stay with us, as your supplier.</p>
<form method="post">${hidden('callerId', facts.callerId)}
${field(facts, 'Mobile number or e-mail', `name="identifier" value="${escaped(facts.identifier)}" maxlength="300" inputmode="email" autocomplete="username" autocapitalize="none"`)}
<button>Send code</button></form>`,
  );

export const codePage = (facts: PageFacts) =>
  page(
    facts,
    'Enter your code',
    `<p>We sent it to ${escaped(facts.identifier)}. It works for ${CODE_LIFE_MINUTES} minutes.</p>
<form method="post">${hidden('callerId', facts.callerId)}${hidden('identifier', facts.identifier)}
${field(facts, `${CODE_DIGITS}-digit code`, 'name="code" inputmode="numeric" autocomplete="one-time-code" autofocus')}
<button class="danger">Delete my account</button></form>
<a href="delete-account">Start again</a>`,
  );

export const deletedPage = (facts: PageFacts) =>
  page(
    facts,
    'Account deleted',
    `<p>The account of ${escaped(facts.identifier)} is gone, and every phone is signed out of it.</p>
<p>You can still recharge with Quick Pay in the app.</p>`,
  );

export const noAccountPage = (facts: PageFacts) =>
  page(
    facts,
    'Nothing left to delete',
    `<p>We hold no account for ${escaped(facts.identifier)}. If you also signed in with another number or e-mail address, that is a separate account.</p>
<a href="delete-account">Start again</a>`,
  );
