@import '../../../mobile/web/look.css';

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
