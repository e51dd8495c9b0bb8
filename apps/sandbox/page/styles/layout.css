.demo {
  display: grid;
  grid-template: 'handset masthead' auto 'handset sandbox' 1fr / auto minmax(
      0,
      1fr
    );
  gap: 16px 32px;
  max-width: 1480px;
  margin: auto;
  padding: 24px 32px;
}
.masthead {
  grid-area: masthead;
  display: flex;
  align-items: center;
  gap: 12px;
}
.masthead h1 {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 10px;
  font-size: 20px;
  font-weight: 600;
  line-height: 28px;
  letter-spacing: -0.2px;
}
.handset {
  grid-area: handset;
  position: sticky;
  top: 24px;
  align-self: start;
  padding: 9px;
  border: 1px solid var(--outline);
  border-radius: 40px;
  background: light-dark(#111827, #1f2937);
  box-shadow: 0 16px 40px #0000002e;
}
.handset iframe {
  display: block;
  width: 393px;
  height: clamp(520px, 100dvh - 68px, 852px);
  border: 0;
  border-radius: 30px;
  background: var(--page);
}
.sandbox {
  grid-area: sandbox;
}
.column {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
  gap: 16px;
}
.things-to-try {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 12px 24px;
  padding: 14px 16px;
  border-radius: 20px;
  background: var(--accent-wash);
  color: var(--ink-soft);
  font-size: 13px;
}
.things-to-try li > b:first-child {
  display: block;
  color: var(--ink);
}

/* In one column, the chosen meter belongs straight after the list. */
@media (width < 1250px) {
  .cards {
    grid-template-columns: minmax(0, 1fr);
  }
  .cards .column {
    display: contents;
  }
  .cards .card:first-child {
    order: -1;
  }
}

@media (width < 860px) {
  .demo {
    grid-template: 'masthead' 'handset' 'sandbox' / minmax(0, 1fr);
    padding: 16px;
  }
  .handset {
    position: static;
    justify-self: center;
  }
}

@media (width < 450px) {
  .handset {
    justify-self: stretch;
    margin-inline: -16px;
    padding: 0;
    border-width: 1px 0;
    border-radius: 0;
    box-shadow: none;
  }
  .handset iframe {
    width: 100%;
    height: max(520px, 100dvh - 180px);
    border-radius: 0;
  }
}
