/** Plainly not the app's look: the page stands for another company's. */
export const HOSTED_PAGE_STYLE = `
:root {
  color-scheme: light dark;
  --page: #f4f5f7; --panel: #fff; --ink: #111827; --soft: #4b5563; --rule: #e5e7eb;
  --main: #4338ca; --on-main: #fff; --caution: #92400e; --wash: #fef3c7;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a0e1a; --panel: #111827; --ink: #fafafa; --soft: #9ca3af; --rule: #374151;
    --main: #a5b4fc; --on-main: #0a0e1a; --caution: #fbbf24; --wash: #2f2617;
  }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--ink); font: 15px/1.4 system-ui, sans-serif; }
main { display: grid; gap: 16px; max-width: 420px; margin: auto; padding: 16px; }
header { display: flex; align-items: center; gap: 10px; font-weight: 600; }
header svg { flex: none; color: var(--main); }
mark {
  margin-left: auto; padding: 3px 10px; border-radius: 6px;
  background: var(--wash); color: var(--caution); font-size: 12px;
}
section, .others { background: var(--panel); border: 1px solid var(--rule); border-radius: 12px; }
section { display: grid; gap: 4px; padding: 16px; overflow-wrap: anywhere; }
h1 { font-size: 30px; line-height: 1.2; letter-spacing: -0.02em; }
h2 { font-size: 17px; }
p, small { color: var(--soft); font-size: 13px; }
form { display: grid; gap: 12px; }
button, a {
  display: flex; align-items: center; gap: 12px; width: 100%; min-height: 56px; padding: 8px 16px;
  border: 0; background: none; color: inherit; font: inherit; font-weight: 600;
  text-align: left; text-decoration: none; cursor: pointer;
}
button small { display: block; font-weight: 400; }
button:hover, a:hover { filter: brightness(1.08); }
button:active, a:active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--main); outline-offset: 2px; }
.main {
  justify-content: center; min-height: 52px; border-radius: 12px;
  background: var(--main); color: var(--on-main); font-size: 16px;
}
.aside { justify-content: center; min-height: 44px; color: var(--main); }
.others button + button { border-top: 1px solid var(--rule); }
.others button::before { content: ''; flex: none; width: 10px; height: 10px; border-radius: 50%; background: #6b7280; }
.others [value='Failed']::before { background: #ef4444; }
.others [value='Pending']::before { background: #f59e0b; }
`;
