@import '../../../mobile/web/look.css';

.good {
  --tone: #10b981;
  --tone-ink: var(--accent-ink);
}
.caution {
  --tone: #f59e0b;
  --tone-ink: light-dark(#92400e, #fbbf24);
}
.problem {
  --tone: #ef4444;
  --tone-ink: var(--problem-ink);
}
.notice {
  --tone: #3b82f6;
  --tone-ink: light-dark(#1d4ed8, #60a5fa);
}
.neutral {
  --tone: #6b7280;
  --tone-ink: var(--ink-soft);
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--page);
  color: var(--ink);
  font:
    0.8125rem/1.55 Poppins,
    sans-serif;
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
}
h1,
h2,
h3,
b {
  font-size: inherit;
  font-weight: 600;
}
h1 {
  font-size: 1.375rem;
  line-height: 1.35;
}
h2 {
  font-size: 0.875rem;
}
ul,
ol {
  list-style: none;
}
a {
  color: var(--accent-ink);
  font-weight: 500;
  text-decoration: none;
}
td a:hover,
dd a:hover,
p a {
  text-decoration: underline;
}
time {
  white-space: nowrap;
}
pre {
  color: var(--ink-soft);
  font-size: 0.75rem;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
kbd {
  padding: 0 5px;
  border: 1px solid color-mix(in srgb, currentcolor 30%, transparent);
  border-radius: 5px;
  font: inherit;
  font-size: 0.6875rem;
  font-weight: 400;
}
:focus-visible {
  outline: 2px solid var(--accent-ink);
  outline-offset: 2px;
}
main:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
}
.soft,
.wrong {
  color: var(--ink-soft);
  font-size: 0.75rem;
  font-weight: 400;
}
.wrong {
  color: var(--problem-ink);
}
.headline {
  font-size: 1.0625rem;
  font-weight: 600;
}
.clipped {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@keyframes pulse {
  50% {
    opacity: 0.55;
  }
}
@media (prefers-reduced-motion) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
