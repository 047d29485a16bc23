import { element, fail, fetchContent, scroller, showNotes } from './host.js';
import { showZoomable } from './zoom.js';

const letters = (index) =>
  index < 0 ? '' : letters(Math.floor(index / 26) - 1) + String.fromCharCode(65 + (index % 26));

/** Gives a merge's value to the first of its cells that shows, and marks the others as `covered`. */
function merge(rows, shown, { top, bottom, left, right }) {
  const down = rows.filter(({ number }) => number >= top && number <= bottom);
  const across = shown.filter((index) => index >= left && index <= right);
  if (down.length === 0 || across.length === 0) return;
  const first = { ...down[0].cells[left], rowSpan: down.length, colSpan: across.length };
  for (const { cells } of down) for (const index of across) cells[index] = { covered: true };
  down[0].cells[across[0]] = first;
}

function drawRow({ number, cells }, shown) {
  const last = cells.findLastIndex((cell) => cell?.text || cell?.covered);
  const isAlone = cells.filter((cell) => cell?.text).length === 1;
  const drawn = shown.flatMap((index) => {
    const { text = '', looks = [], fill, covered, ...spans } = cells[index] ?? {};
    if (covered) return [];
    const cell = element('td', { ...spans, className: looks.join(' ') }, text);
    cell.classList.toggle('alone', isAlone && index === last);
    if (fill) cell.style.background = `#${fill}40`;
    return cell;
  });
  return element('tr', {}, element('th', { scope: 'row' }, number), ...drawn);
}

function drawGrid({ rows, width, columns = [], merges = [] }) {
  const shown = [...Array(width).keys()].filter((index) => !columns[index]?.hidden);
  for (const range of merges) merge(rows, shown, range);
  const heads = shown.map((index) =>
    element('th', { scope: 'col', style: `min-width: ${columns[index]?.pixels ?? 64}px` }, letters(index)),
  );
  return [
    element('thead', {}, element('tr', {}, element('th'), ...heads)),
    element('tbody', {}, ...rows.map((row) => drawRow(row, shown))),
  ];
}

export function show(first) {
  const table = element('table', { className: 'sheet' });
  let wanted;

  function draw(content) {
    showNotes(content.notes);
    table.replaceChildren(...(content.rows.length > 0 ? drawGrid(content) : []));
    table.ariaBusy = false;
    scroller.scrollTo(0, 0);
  }

  async function open(index) {
    wanted = index;
    table.ariaBusy = true;
    tabs.forEach((tab, at) => (tab.ariaSelected = at === index));
    const content = await fetchContent(index);
    if (wanted === index) draw(content);
  }

  const tabs = (first.tabs ?? []).map((name, index) =>
    element(
      'button',
      { role: 'tab', ariaSelected: index === first.tab, onclick: () => open(index).catch(fail) },
      name,
    ),
  );
  document.querySelector('nav').append(...tabs);
  draw(first);
  showZoomable(table);
}
