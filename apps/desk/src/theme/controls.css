button,
input,
select,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  accent-color: var(--accent);
}
button,
summary {
  cursor: pointer;
}
button:disabled {
  cursor: default;
  opacity: 0.5;
}
[aria-busy='true'] {
  cursor: progress;
  animation: pulse 1s infinite;
}

.button,
::file-selector-button {
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 36px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 99px;
  background: var(--panel);
  color: var(--ink);
  font: inherit;
  font-weight: 500;
  white-space: nowrap;
  transition: scale 0.1s;
}
::file-selector-button {
  margin-right: 12px;
}
.button:hover {
  border-color: var(--stroke);
}
.button:active {
  scale: 0.97;
}
.button.main {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
}
.button.small {
  min-height: 28px;
  padding: 0 12px;
  font-size: 0.75rem;
}
.button.more {
  align-self: center;
}

.choice {
  display: flex;
  flex-shrink: 0;
  align-items: center;
  gap: 10px;
  min-height: 36px;
  padding: 0 10px;
  border-radius: 12px;
  color: var(--ink-soft);
  font-weight: 500;
}
.choice > :is(kbd, span) {
  min-width: 20px;
  margin-left: auto;
  text-align: center;
}
.choice:hover {
  background: var(--well);
}
.choice:is([aria-current='page'], [aria-current='true']) {
  background: var(--accent-wash);
  color: var(--accent-ink);
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  align-self: start;
  padding: 3px;
  border-radius: 18px;
  background: var(--well);
}
.tabs > * {
  padding: 5px 14px;
  border-radius: 99px;
  color: var(--ink-soft);
  font-weight: 500;
}
.tabs > :hover {
  color: var(--ink);
}
.tabs > :is([aria-current='true'], [aria-pressed='true']) {
  background: light-dark(#fff, #374151);
  box-shadow: 0 1px 3px #0a0e1a33;
  color: var(--ink);
}

.fields {
  display: flex;
  align-items: start;
  gap: 12px;
}
.fields > .field {
  flex: 1;
}
.fields > .button {
  align-self: center;
}
.questions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.questions > .field {
  flex: 1 1 100%;
}
/* Figures are short, so two share a line. */
.questions > .field:has([inputmode='decimal']) {
  flex-basis: 13rem;
}
.field {
  display: grid;
  align-content: start;
  gap: 4px;
}
.field label {
  font-weight: 500;
}
.field p:empty {
  display: none;
}
.field :is(input, select, textarea),
.search {
  width: 100%;
  min-height: 38px;
  padding: 0 14px;
  border: 1px solid var(--stroke);
  border-radius: 19px;
  background: var(--panel);
}
.field textarea {
  padding-block: 10px;
  border-radius: 14px;
  resize: vertical;
}
.field [aria-invalid='true'] {
  border-color: var(--problem-ink);
}
.field :focus-visible,
.search:focus-within {
  outline: 2px solid var(--accent-ink);
  outline-offset: -1px;
}
::placeholder {
  color: var(--ink-soft);
}

.search {
  display: flex;
  align-items: center;
  gap: 8px;
  max-width: 29rem;
  color: var(--ink-soft);
}
.search input {
  flex: 1;
  align-self: stretch;
  outline: none;
  color: var(--ink);
}
.search ::-webkit-search-cancel-button {
  display: none;
}
progress {
  width: 100%;
  accent-color: var(--accent);
}

dialog {
  width: 32rem;
  margin: auto;
  padding: 24px;
  border: 1px solid var(--edge);
  border-radius: 28px;
  background: var(--panel);
  color: inherit;
}
dialog::backdrop {
  background: light-dark(#0a0e1a66, #00000099);
}
dialog > h2 {
  margin-bottom: 12px;
  font-size: 1.0625rem;
}
