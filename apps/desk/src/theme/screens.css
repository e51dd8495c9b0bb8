.glance {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.glance h2,
.well h3 {
  color: var(--ink-soft);
  font-size: 0.6875rem;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.spotlight {
  --ink-soft: light-dark(#d1fae5, #9cd9c0);
  --from: light-dark(#047857, #0e2a23);
  --to: light-dark(#064e3b, #031914);
  display: flex;
  flex: 1 1 17rem;
  flex-direction: column;
  padding: 18px;
  border: 1px solid #ffffff14;
  border-radius: 20px;
  background: linear-gradient(135deg, var(--from), var(--to));
  color: var(--ink-soft);
}
.spotlight.alarm {
  --ink-soft: light-dark(#fee2e2, #fca5a5);
  --from: light-dark(#b91c1c, #2a1314);
  --to: light-dark(#7f1d1d, #180a0b);
}
.spotlight.ended {
  --ink-soft: #e5e7eb;
  --from: #374151;
  --to: #1f2937;
}
.spotlight .large {
  color: #fff;
  font-size: 2.125rem;
  font-weight: 600;
  line-height: 1.3;
}
.spotlight .line {
  margin-top: auto;
  padding-top: 12px;
}
.frost {
  padding: 2px 10px;
  border-radius: 99px;
  background: #ffffff1a;
  color: #fff;
  font-size: 0.75rem;
}
.next {
  flex: 99 1 22rem;
}
.next .headline {
  margin-block: 4px 2px;
  color: var(--tone-ink);
}

.bars {
  display: flex;
  align-items: end;
  gap: 4px;
  height: 110px;
  padding-inline: 8px;
}
.bars i {
  flex: 1;
  min-height: 2px;
  border-radius: 5px 5px 0 0;
  background: var(--accent);
}
.bars .estimated {
  border: 1px dashed var(--accent-ink);
  background: var(--accent-wash);
}

.queue ul {
  max-height: calc(100dvh - 15rem);
  overflow-y: auto;
  border: 1px solid var(--edge);
  border-radius: 20px;
  background: var(--panel);
}
.queue li + li {
  border-top: 1px solid var(--edge);
}
.queued {
  display: grid;
  gap: 3px;
  padding: 11px 14px;
  outline-offset: -3px;
  color: inherit;
  font-weight: 400;
}
.queued:hover,
.queued[aria-current='true'] {
  background: color-mix(in srgb, var(--well) 80%, transparent);
}
.queued[aria-current='true'] {
  box-shadow: inset 3px 0 var(--accent);
}

.timeline li {
  position: relative;
  display: grid;
  gap: 6px;
  margin-left: 4px;
  padding: 0 0 14px 16px;
  border-left: 1px solid var(--outline);
}
.timeline li:last-child {
  padding-bottom: 0;
  border-color: transparent;
}
.timeline li::before {
  content: '';
  position: absolute;
  top: 0;
  left: -5px;
  width: 9px;
  height: 9px;
  border-block: 5px solid var(--panel);
  background: radial-gradient(
    circle,
    var(--dot, var(--stroke)) 4px,
    var(--panel) 4.5px
  );
}
.timeline b {
  color: var(--ink);
}
.timeline .ours {
  --dot: var(--accent);
  --well: var(--accent-wash);
}
.words {
  padding: 10px 14px;
  border-radius: 4px 14px 14px;
  background: var(--well);
  font-size: 0.875rem;
  white-space: pre-wrap;
}
.thumbnail img {
  display: block;
  width: 96px;
  height: 96px;
  border-radius: 12px;
  object-fit: cover;
}
dialog:has(.photo) {
  width: fit-content;
}
.photo img {
  max-width: 80vw;
  max-height: 70vh;
  object-fit: contain;
}
