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

button,
.button,
.pills a {
  display: inline-grid;
  place-items: center;
  min-height: 48px;
  padding: 8px 18px;
  border: 0;
  border-radius: 14px;
  background: var(--accent);
  color: var(--sheet);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
:is(button, .button, .pills a):hover {
  text-decoration: underline;
}
button.danger {
  background: var(--danger);
}
.soft-key {
  background: var(--accent-wash);
  color: var(--accent);
}
.plain,
.pills a[aria-current='false'] {
  background: none;
  color: var(--accent);
}
.plain.danger,
.error {
  color: var(--danger);
  font-weight: 600;
}
.pills {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.top .pills a[aria-current='true'] {
  background: var(--accent-wash);
  color: var(--accent);
}
.actions {
  padding-top: 16px;
  border-top: 1px solid var(--line);
}
.later {
  align-items: end;
}
.search {
  flex-wrap: nowrap;
  overflow-wrap: normal;
}

label,
.label,
dt {
  font-weight: 600;
}
.field > :is(input, select, textarea) {
  display: block;
  margin-top: 4px;
}
.field p {
  margin-top: 4px;
}
input,
select,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 10px 14px;
  border: 1.5px solid var(--line-strong);
  border-radius: 14px;
  background: var(--sheet);
  color: inherit;
  font: inherit;
}
textarea {
  resize: vertical;
}
::placeholder {
  color: var(--ink-soft);
}
[aria-invalid='true'] {
  border: 2px solid var(--danger);
}
.check {
  display: flex;
  align-items: center;
  gap: 12px;
}
.check input {
  flex: none;
  width: 24px;
  accent-color: var(--accent);
}

.notice,
blockquote {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--accent-wash);
}
.notice.danger {
  background: var(--danger-wash);
  color: var(--danger);
  font-weight: 600;
}
.badge {
  display: inline-block;
  padding: 2px 12px;
  border: 1px solid var(--line-strong);
  border-radius: 999px;
  color: var(--ink-soft);
  font-weight: 600;
}
.badge:is(.published, .contacted) {
  border-color: transparent;
  background: var(--accent-wash);
  color: var(--accent);
}
.badge.scheduled {
  border: 1px dashed var(--accent);
  color: var(--accent);
}
.badge.new {
  border-color: transparent;
  background: var(--accent);
  color: var(--sheet);
}

.sheet:has(> table):not(.prose) {
  padding-block: 8px;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th {
  color: var(--ink-soft);
  font-weight: 600;
  text-align: start;
  white-space: nowrap;
}
th,
td {
  padding: 12px 24px 12px 0;
}
td {
  border-top: 1px solid var(--line);
}
.lead ~ td {
  white-space: nowrap;
}
.lead a {
  font-weight: 600;
}
dd + dt {
  margin-top: 12px;
}

.prose {
  gap: 12px;
  line-height: 1.55;
}
.prose :is(h3, h4) {
  margin-top: 8px;
}
.prose :is(ul, ol) {
  padding-inline-start: 1.35em;
}
.prose pre {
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
  .sheet:not(.prose) thead {
    display: none;
  }
  tr:has(.lead) {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px 16px;
    padding-block: 12px;
  }
  tr:has(.lead) + tr {
    border-top: 1px solid var(--line);
  }
  tr:has(.lead) td {
    padding: 0;
    border: 0;
  }
  .lead {
    width: 100%;
  }
}
