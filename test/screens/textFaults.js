/**
 * Runs in the page, and finds text that is cut off, spills out of its box, is split within a word or lies on
 * other text. What people `typed` may end in an ellipsis, and their words may be split.
 */
export function textFaults(root, typed) {
  const SLACK = 1.5;
  const faults = [];
  const quoted = (text) => `"${text.trim().slice(0, 40)}"`;
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[inert], [role=status][aria-hidden=true], textarea');

  // A line's box is taller than its letters.
  function inkOf(node, start, end) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + height / 5,
        bottom: bottom - height / 5,
      }));
  }

  /** Holds a text's `ink` to each box around it, up to one that scrolls. Gives what shows, and in which scroller. */
  function confine(node, ink) {
    const text = node.parentElement.closest('[dir=auto]')?.textContent ?? node.data;
    let slides = false;
    for (let element = node.parentElement; element; element = element.parentElement) {
      const style = getComputedStyle(element);
      if (['inline', 'contents'].includes(style.display)) continue;
      const box = element.getBoundingClientRect();
      const isScroller = scrolls(style.overflowY);
      slides ||= scrolls(style.overflowX);
      const fits = ({ left, right, top, bottom }) =>
        (slides || (left > box.left - SLACK && right < box.right + SLACK)) &&
        (isScroller || (top > box.top - SLACK && bottom < box.bottom + SLACK));
      const isDrawn = style.backgroundColor !== 'rgba(0, 0, 0, 0)' || style.borderTopWidth !== '0px';

      if (!ink.every(fits) && (style.overflow !== 'visible' || isDrawn)) {
        const hasEllipsis = style.textOverflow === 'ellipsis';
        if (!hasEllipsis) faults.push(`${quoted(text)} doesn't fit its box`);
        else if (!typed.some((each) => text.includes(each)))
          faults.push(`${quoted(text)} ends in an ellipsis`);
        ink = ink.filter(fits);
      }
      if (isScroller) return { text, ink, scroller: element };
    }
    return { text, ink };
  }

  const texts = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!isShown(node.parentElement)) continue;
    const ink = [...node.data.matchAll(/[\p{L}\d]+(?:[.,:’]\d+)*|\S/gu)].flatMap(({ 0: word, index }) => {
      const pieces = inkOf(node, index, index + word.length);
      const isSplit = pieces.some(({ top }) => top > pieces[0].bottom);
      if (isSplit && !typed.some((each) => each.includes(word))) faults.push(`${quoted(word)} is split`);
      return pieces;
    });
    const shown = confine(node, ink);
    // A count sits on its icon.
    if (!/^\p{Co}$/u.test(node.data)) texts.push(shown);
  }

  const cross = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;
  texts.forEach((one, index) => {
    for (const other of texts.slice(index + 1)) {
      if (one.scroller === other.scroller && one.ink.some((a) => other.ink.some((b) => cross(a, b))))
        faults.push(`${quoted(one.text)} overlaps ${quoted(other.text)}`);
    }
  });

  const ruler = new OffscreenCanvas(0, 0).getContext('2d');
  for (const input of [...root.querySelectorAll('input:placeholder-shown')].filter(isShown)) {
    const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
    const room = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    ruler.font = `${fontSize} ${fontFamily}`;
    if (ruler.measureText(input.placeholder).width > room + SLACK && !typed.includes(input.placeholder))
      faults.push(`The placeholder ${quoted(input.placeholder)} is cut`);
  }

  for (const page of new Set(texts.map(({ scroller }) => scroller ?? document.documentElement))) {
    if (page.scrollWidth > page.clientWidth + SLACK) faults.push('The page is wider than the screen');
    if (page.clientHeight < Math.min(page.scrollHeight, 120)) faults.push('What scrolls has no room');
  }
  return faults;
}
