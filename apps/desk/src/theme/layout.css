.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.stack > * {
  flex-shrink: 0;
}
.line,
.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
}
.line:empty {
  display: none;
}
.spread {
  justify-content: space-between;
}
.unbroken {
  flex-wrap: nowrap;
  align-items: start;
}
.narrow {
  max-width: 720px;
}
.entrance {
  max-width: 420px;
  margin: 0 auto;
  padding: 16vh 16px 16px;
}
.entrance .panel {
  gap: 16px;
  padding: 28px;
  border-radius: 28px;
}

.workspace {
  display: grid;
  grid-template: auto minmax(0, 1fr) / 13rem minmax(0, 1fr);
  height: 100dvh;
}
.rail {
  display: flex;
  flex-direction: column;
  grid-row: span 2;
  gap: 2px;
  padding: 12px 10px;
  overflow-y: auto;
  border-right: 1px solid var(--edge);
  background: var(--panel);
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 4px 8px 18px;
  line-height: 1.25;
}
.member {
  margin-top: auto;
  padding: 24px 10px 6px;
}
.top {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 12px 20px;
  border-bottom: 1px solid var(--edge);
}
.page {
  gap: 16px;
  padding: 20px;
  overflow-y: auto;
}

.with-side,
.with-list {
  display: grid;
  align-items: start;
  gap: 12px;
}
.with-side {
  grid-template-columns: minmax(0, 1fr) 19rem;
}
.with-list {
  grid-template-columns: 19rem minmax(0, 1fr);
}
.with-list.short {
  grid-template-columns: 15rem minmax(0, 1fr);
}

@media (width < 1340px) {
  .with-list .with-side {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media (width < 1200px) {
  .with-side {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media (width < 960px) {
  .workspace {
    display: block;
    height: auto;
  }
  .rail {
    flex-flow: row wrap;
    align-items: center;
  }
  .brand,
  .member {
    margin: 0;
    padding: 0 10px;
  }
  .with-list,
  .with-list.short {
    grid-template-columns: minmax(0, 1fr);
  }
}
