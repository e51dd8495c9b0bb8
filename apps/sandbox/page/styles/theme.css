@font-face {
  font-family: Poppins;
  font-weight: 400;
  src: url('../../../mobile/src/assets/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins;
  font-weight: 500;
  src: url('../../../mobile/src/assets/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  src: url('../../../mobile/src/assets/fonts/Poppins-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#fafafa, #0a0e1a);
  --panel: light-dark(#fff, #111827);
  --well: light-dark(#f4f5f7, #171f2e);
  --ink: light-dark(#111827, #fafafa);
  --ink-soft: light-dark(#4b5563, #9ca3af);
  --rule: light-dark(#1118270f, #ffffff0f);
  --outline: light-dark(#e5e7eb, #374151);
  --stroke: #6b7280;
  --accent: light-dark(#10b981, #34d399);
  --accent-ink: light-dark(#047857, #34d399);
  --accent-wash: light-dark(#10b9811a, #34d3991a);
  --on-accent: #0a0e1a;
  --problem-ink: light-dark(#b91c1c, #f87171);
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  background: var(--page);
  color: var(--ink);
  font:
    14px/20px Poppins,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}
button,
input,
select,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
  text-align: left;
}
button:disabled {
  cursor: default;
  opacity: 0.5;
}
b {
  font-weight: 600;
}
ul {
  list-style: none;
}
:focus-visible {
  outline: 2px solid var(--accent-ink);
  outline-offset: 2px;
}
.soft {
  color: var(--ink-soft);
  font-size: 12px;
  line-height: 18px;
}
.figure {
  white-space: nowrap;
}

@media (prefers-reduced-motion) {
  *,
  ::before,
  ::after {
    transition: none !important;
  }
}
