@import '@ionic/vue/css/core.css';
@import '@ionic/vue/css/structure.css';

@font-face {
  font-family: Nunito;
  font-weight: 800;
  font-display: swap;
  src: url('@fontsource/nunito/files/nunito-latin-800-normal.woff2') format('woff2');
}

:root {
  --ground: #f4f1f8;
  --sheet: #ffffff;
  --ink: #221a2e;
  --ink-soft: #5b5268;
  --line: #e0d9ea;
  --line-strong: #7d738c;
  --accent: #563490;
  --accent-wash: #ebe3f7;
  --on-accent: #ffffff;
  --danger: #b3261e;
  --danger-wash: #fdeceb;

  --ion-font-family: -apple-system, Roboto, 'Helvetica Neue', sans-serif;
  --heading-font: Nunito, ui-rounded, var(--ion-font-family);
  --sheet-radius: 20px;
  --control-radius: 14px;
  --target: 48px;

  --ion-background-color: var(--ground);
  --ion-text-color: var(--ink);
  --ion-color-primary: var(--accent);
  --ion-color-primary-contrast: var(--on-accent);
  --ion-toolbar-background: var(--ground);
  --ion-backdrop-color: #0f0a16;
  --ion-tab-bar-background: var(--sheet);
  --ion-tab-bar-border-color: var(--line);
  --ion-tab-bar-color: var(--ink-soft);
  --ion-tab-bar-color-selected: var(--accent);
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #17131d;
    --sheet: #241e2d;
    --ink: #f2edf8;
    --ink-soft: #bdb3ca;
    --line: #3a3247;
    --line-strong: #9388a3;
    --accent: #c9b0f5;
    --accent-wash: #372a4f;
    --on-accent: #22123d;
    --danger: #ffb4ab;
    --danger-wash: #4a1d1b;
  }
}

/* Lets rem follow the iPhone's text size. */
@supports (-webkit-touch-callout: none) {
  html {
    font: -apple-system-body;
  }
}

body {
  font-family: var(--ion-font-family);
  background: var(--ground);
  color: var(--ink);
  font-size: max(1rem, 16px);
  line-height: 1.4;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
figure,
fieldset {
  margin: 0;
}

h1,
h2,
h3 {
  font-family: var(--heading-font);
  font-weight: 800;
  line-height: 1.2;
}
h1 {
  font-size: 1.375rem;
}
h2 {
  font-size: 1.25rem;
}
h3 {
  font-size: 1.125rem;
}

a {
  color: var(--accent);
}

button,
input,
select,
textarea {
  font: inherit;
  color: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  text-align: inherit;
  cursor: pointer;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

/* Focus is put on a new screen's title for screen readers; it is not a control. */
[tabindex='-1']:focus-visible {
  outline: 0;
}

/* A tint. Opacity would need a layer of its own, and so hold up the screen that the tap opens. */
:is(a, button, label.pressable, summary):active {
  background-image: linear-gradient(color-mix(in srgb, currentColor 20%, transparent) 0 0);
}

.column {
  max-width: 640px;
  margin-inline: auto;
  padding-inline: max(16px, var(--ion-safe-area-left, 0px), var(--ion-safe-area-right, 0px));
}

/* Ionic turns this off on a moving screen, which would restyle all that it holds. The router shields it instead. */
ion-router-outlet > .ion-page {
  pointer-events: auto !important;
}

/* `@container (width < 14rem)` then tells that the text is large for the screen. */
.page-body {
  container-type: inline-size;
  padding-block: 4px 24px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}
.stack.tight {
  gap: 4px;
}
.stack.loose {
  gap: 16px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.row.spread {
  justify-content: space-between;
}

.sheet {
  padding: 16px;
  border-radius: var(--sheet-radius);
  background: var(--sheet);
}

/* A sheet of rows with lines between them. */
.sheet.rows {
  padding-block: 4px;
}
.rows > * + * {
  border-top: 1px solid var(--line);
}

.plain-list {
  padding: 0;
  list-style: none;
}

.soft {
  color: var(--ink-soft);
}
.danger {
  color: var(--danger);
}
.strong {
  font-weight: 600;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 2px 0.625em;
  border-radius: 0.875em;
  background: var(--accent-wash);
  color: var(--accent);
  font-weight: 700;
}
.badge.danger {
  background: var(--danger);
  color: var(--sheet);
}

.control {
  width: 100%;
  min-height: var(--target);
  padding: 11px 14px;
  border: 1.5px solid var(--line-strong);
  border-radius: var(--control-radius);
  background: var(--sheet);
}
/* Left alone, iOS centres a date or a time, and makes its field wider than the others. */
input.control {
  appearance: none;
}
.control::-webkit-date-and-time-value {
  text-align: start;
}
.control:focus-visible {
  outline-offset: -2px;
}
.control::placeholder {
  color: var(--ink-soft);
}
.control[aria-invalid='true'] {
  border: 2px solid var(--danger);
  outline-color: var(--danger);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
