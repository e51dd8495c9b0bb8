.meter-list {
  display: grid;
  gap: 2px;
  max-height: 420px;
  margin: -4px -8px -8px;
  overflow-y: auto;
}
.meter-list button {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 2px 8px;
  padding: 8px 12px;
  border-radius: 14px;
  outline-offset: -2px;
}
.meter-list button > :nth-child(even) {
  justify-self: end;
}
.meter-list button:hover {
  background: var(--well);
}
.meter-list button[aria-pressed='true'] {
  background: var(--accent-wash);
  box-shadow: inset 0 0 0 1px var(--accent);
}

.display {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: baseline;
  gap: 8px;
  padding: 16px 20px;
  border-radius: 20px;
  background: linear-gradient(
    135deg,
    light-dark(#047857, #0e3a2f),
    light-dark(#064e3b, #031914)
  );
  color: light-dark(#d1fae5, #9cd9c0);
  font-size: 12px;
}
.display.alarm {
  background: linear-gradient(
    135deg,
    light-dark(#b91c1c, #3d1618),
    light-dark(#7f1d1d, #180a0b)
  );
  color: light-dark(#fee2e2, #fca5a5);
}
.display > :nth-child(even) {
  justify-self: end;
}
.display strong {
  color: #fff;
  font-size: 28px;
  font-weight: 600;
  line-height: 32px;
  letter-spacing: -0.4px;
}
.capitals {
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.frosted {
  padding: 2px 10px;
  border-radius: 99px;
  background: #ffffff24;
  color: #fff;
  font-size: 11px;
  font-weight: 600;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 8px;
}
.tiles > div {
  padding: 8px 12px;
  border-radius: 16px;
  background: var(--well);
}
.tiles dt {
  color: var(--ink-soft);
  font-size: 11px;
  font-weight: 500;
}

.keypad {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 4px 8px;
}
.keypad label,
.keypad output {
  grid-column: 1 / -1;
}
