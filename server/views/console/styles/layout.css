/* The colours and shapes of LOOK.md. */
:root {
  color-scheme: light dark;
  --ground: light-dark(#f4f1f8, #17131d);
  --sheet: light-dark(#ffffff, #241e2d);
  --ink: light-dark(#221a2e, #f2edf8);
  --ink-soft: light-dark(#5b5268, #bdb3ca);
  --line: light-dark(#e0d9ea, #3a3247);
  --line-strong: light-dark(#7d738c, #9388a3);
  --accent: light-dark(#563490, #c9b0f5);
  --accent-wash: light-dark(#ebe3f7, #372a4f);
  --danger: light-dark(#b3261e, #ffb4ab);
  --danger-wash: light-dark(#fdeceb, #4a1d1b);
  --gutter: max(16px, 50vw - 600px);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--ground);
  color: var(--ink);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
.brand {
  font-family: Nunito, ui-rounded, system-ui, sans-serif;
  font-weight: 800;
  line-height: 1.2;
}
h1 {
  font-size: 1.75rem;
}
a {
  color: var(--accent);
  text-underline-offset: 3px;
}
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.top {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 32px;
  min-height: 68px;
  padding: 10px var(--gutter);
  background: var(--sheet);
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.125rem;
}
.leaf {
  width: 28px;
  height: 30px;
  border: 2px solid var(--accent);
  border-top-width: 10px;
  border-radius: 7px;
}
.account,
.end {
  margin-inline-start: auto;
}
main {
  padding: 28px var(--gutter) 64px;
}
main.narrow {
  max-width: 480px;
  margin: 6vh auto 0;
  padding-inline: 16px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  align-items: start;
  gap: 24px;
}
.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 240px), 1fr));
  gap: 16px;
}
.sheet {
  padding: 24px;
  border-radius: 20px;
  background: var(--sheet);
}
.soft {
  color: var(--ink-soft);
}
.empty {
  padding-block: 48px;
  text-align: center;
}
.typed {
  white-space: pre-wrap;
}

@media (max-width: 860px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
  .sheet {
    padding: 16px;
  }
  .account {
    margin: 0;
  }
}
