/* The app sends its own theme's values for these. */
:root {
  --page: Canvas;
  --bar: Canvas;
  --desk: #8883;
  --text: CanvasText;
  --muted: GrayText;
  --line: #8886;
  --accent: LinkText;
  --red: red;
}
html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  display: flex;
  flex-direction: column;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  -webkit-text-size-adjust: 100%;
}
body > header p {
  margin: 0;
  padding: 8px 16px;
  background: var(--desk);
}
main {
  position: relative;
  flex: 1;
}
#scroller {
  position: absolute;
  inset: 0;
  overflow: auto;
  isolation: isolate;
  overscroll-behavior: contain;
  touch-action: pan-x pan-y;
  outline-offset: -2px;
}
#scroller:has(.pdfViewer, .word) {
  background: var(--desk);
}
/* The end of a document scrolls clear of the buttons. */
#scroller > div {
  padding-bottom: 72px;
}

button,
menu input {
  min-width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  touch-action: manipulation;
}
button {
  cursor: pointer;
}
button:active {
  background: var(--desk);
}
menu {
  position: absolute;
  right: 16px;
  bottom: 16px;
  display: flex;
  margin: 0;
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 23px;
  background: var(--bar);
  box-shadow: 0 1px 4px #0006;
}
menu button {
  font-size: 22px;
}
menu input {
  width: 44px;
  margin-right: 4px;
  border-radius: 22px;
  outline-offset: -4px;
  text-align: right;
  font-weight: 700;
}
menu label {
  padding-right: 8px;
  font-size: 16px;
}
nav {
  display: flex;
  flex: none;
  overflow-x: auto;
  background: var(--bar);
}
nav:not(:empty) {
  border-top: 1px solid var(--line);
}
nav button {
  flex: none;
  padding: 0 16px;
  color: var(--muted);
  font-weight: 600;
}
nav [aria-selected='true'] {
  color: var(--accent);
  box-shadow: inset 0 3px var(--accent);
}

pre {
  margin: 0;
  padding: 16px;
  font:
    13px/1.5 ui-monospace,
    monospace;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
figure {
  display: grid;
  place-items: center;
  width: max-content;
  min-width: 100%;
  min-height: 100%;
  margin: 0;
}

.pdfViewer .page::after {
  display: none !important;
}

.word section.docx {
  max-width: 820px;
  margin: 0 auto 8px;
  overflow-x: auto;
  background: white;
  color: black;
  color-scheme: light;
  overflow-wrap: break-word;
}
.word section > :is(header, footer) {
  min-height: 0 !important;
  margin: 0 !important;
}
.word article > p :is(img, div:has(> img)) {
  max-width: 100%;
  height: auto !important;
}
@media (max-width: 700px) {
  .word section.docx {
    padding: 16px !important;
  }
  .word article {
    columns: auto !important;
  }
}

.sheet {
  width: max-content;
  border-spacing: 0;
  font-variant-numeric: tabular-nums;
}
.sheet[aria-busy='true'] {
  opacity: 0.4;
}
.sheet :is(td, th) {
  box-sizing: border-box;
  padding: 4px 6px;
  border: solid var(--line);
  border-width: 0 1px 1px 0;
}
.sheet th {
  position: sticky;
  background: var(--desk);
  color: var(--muted);
  font-size: 12px;
  font-weight: 400;
}
.sheet thead th {
  top: 0;
  z-index: 1;
}
.sheet th:first-child {
  left: 0;
  min-width: 32px;
}
.sheet thead th:first-child {
  z-index: 2;
}
.sheet td {
  max-width: 300px;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}
/* These take the width of their column, and don't widen it. */
.sheet :is(.wrap, .alone):not(.number) {
  max-width: 0;
}
.sheet .alone:not(.wrap) {
  white-space: pre;
}
.sheet .number {
  text-align: right;
  white-space: pre;
}
.sheet .left {
  text-align: left;
}
.sheet .center {
  text-align: center;
}
.sheet .right {
  text-align: right;
}
.sheet .b {
  font-weight: 700;
}
.sheet .i {
  font-style: italic;
}
.sheet .strike {
  text-decoration: line-through;
}
.sheet .red {
  color: var(--red);
}
