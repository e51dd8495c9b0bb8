.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--rule);
  border-radius: 20px;
  background: var(--panel);
  box-shadow: 0 4px 16px #0000000f;
  overflow-wrap: anywhere;
}
.card-head,
.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 12px;
}
.card h2 {
  font-size: 16px;
  font-weight: 600;
  line-height: 24px;
}
.banner {
  padding: 12px;
  border-radius: 12px;
  background: #ef44441f;
  color: var(--problem-ink);
  font-size: 13px;
}
.empty {
  padding: 20px 16px;
  border-radius: 16px;
  background: var(--well);
  color: var(--ink-soft);
  font-size: 13px;
  text-align: center;
}

.rows > * + * {
  border-top: 1px solid var(--rule);
}
.scrolls {
  max-height: 264px;
  overflow-y: auto;
  scrollbar-width: thin;
}
.row,
.toggle {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
  width: 100%;
  min-height: 44px;
  padding-block: 6px;
  font-size: 13px;
}
.row:not(.unbroken) {
  flex-wrap: wrap;
}
.stack {
  display: grid;
  gap: 2px;
  padding-block: 8px;
  font-size: 13px;
}

.toggle::after {
  content: '';
  flex: none;
  width: 40px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, #fff 8.5px, transparent 9.5px) 0 / 24px
    no-repeat var(--stroke);
  transition: background 180ms;
}
.toggle[aria-checked='true']::after {
  background-color: light-dark(#059669, #10b981);
  background-position: 16px;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chip {
  flex: none;
  min-height: 32px;
  padding-inline: 12px;
  border: 1px solid var(--outline);
  border-radius: 99px;
  font-size: 13px;
  font-weight: 500;
  white-space: nowrap;
  transition: scale 120ms;
}
a.chip {
  align-content: center;
  text-decoration: none;
}
.chip:enabled:hover {
  border-color: var(--accent-ink);
}
.chip:enabled:active {
  scale: 0.95;
}
.chip.main {
  padding-inline: 20px;
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
}
.field {
  outline-offset: -2px;
  width: 100%;
  min-width: 0;
  min-height: 44px;
  padding: 11px 16px;
  border: 1px solid var(--stroke);
  border-radius: 22px;
  font-size: 13px;
}
.field::placeholder {
  color: var(--ink-soft);
}

.tag {
  display: inline-block;
  padding: 3px 8px;
  border-radius: 99px;
  font-size: 11px;
  font-weight: 600;
  line-height: 14px;
  letter-spacing: 0;
  white-space: nowrap;
}
.tag.good {
  background: light-dark(#e2f7f0, #113235);
  color: var(--accent-ink);
}
.tag.caution {
  background: light-dark(#fef3e2, #352d23);
  color: light-dark(#92400e, #fbbf24);
}
.tag.problem {
  background: light-dark(#fde9e9, #351f2c);
  color: var(--problem-ink);
}
.tag.notice {
  background: light-dark(#e7f0fe, #182948);
  color: light-dark(#1d4ed8, #60a5fa);
}
.tag.neutral {
  background: light-dark(#eceef1, #1f2937);
  color: var(--ink-soft);
}

.copyable {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  color: var(--accent-ink);
  font-weight: 600;
}
.copyable svg {
  flex: none;
  width: 14px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
