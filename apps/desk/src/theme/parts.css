.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.panel {
  padding: 16px;
  border: 1px solid var(--edge);
  border-radius: 20px;
  background: var(--panel);
}
.well {
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--well);
}
.tag,
.banner {
  background: color-mix(in srgb, var(--tone) 11%, transparent);
  color: var(--tone-ink);
}
.tag {
  display: inline-block;
  padding: 1px 9px;
  border-radius: 99px;
  font-size: 0.75rem;
  font-weight: 500;
  white-space: nowrap;
}
.banner,
.leak {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 14px;
  border-radius: 14px;
  text-align: left;
  white-space: normal;
}
.banner {
  flex-wrap: wrap;
}
:is(.banner, .leak) > :is(p, div) {
  flex: 1 1 10rem;
}
.leak {
  flex: 1 1 20rem;
  padding: 5px 5px 5px 14px;
  border-radius: 19px;
  background: #b91c1c;
  color: #fff;
}
.leak :focus-visible {
  outline-color: #fff;
}
.digits {
  color: var(--ink);
  font-size: 1.3125rem;
  font-weight: 600;
  letter-spacing: 0.03em;
  word-spacing: 0.25em;
}
.side .digits {
  font-size: 1rem;
}
.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 40px 16px;
  color: var(--ink-soft);
  text-align: center;
}
.empty .icon {
  width: 40px;
  height: 40px;
  padding: 9px;
  border-radius: 12px;
  background: var(--well);
}
.blocks i {
  display: block;
  height: 28px;
  min-width: 96px;
  margin-block: 8px;
  border-radius: 10px;
  background: var(--edge);
  animation: pulse 1.4s infinite;
}

.facts > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding-block: 6px;
}
.facts > div + div,
td {
  border-top: 1px solid var(--rule);
}
dt {
  flex: none;
  max-width: 65%;
  color: var(--ink-soft);
}
dd {
  text-align: right;
  unicode-bidi: isolate;
}

.table {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  max-width: 26rem;
  padding: 8px;
  text-align: left;
}
th {
  padding-top: 2px;
  color: var(--ink-soft);
  font-size: 0.75rem;
  font-weight: 500;
  white-space: nowrap;
}
tbody tr:is(:hover, :focus-within) {
  background: color-mix(in srgb, var(--well) 60%, transparent);
}
.end {
  text-align: right;
  white-space: nowrap;
}
.end .line {
  flex-wrap: nowrap;
  justify-content: end;
}
