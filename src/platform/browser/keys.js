// What a browser's keys do on an ordinary page, and would not do here.

const SCROLLING_KEYS = ['ArrowDown', 'ArrowUp', 'PageDown', 'PageUp', 'Home', 'End', ' '];

export function helpKey(event, page) {
  const { key, target } = event;

  // The tab bar's tabs are links, which Space doesn't press.
  if (key === ' ' && target.matches('a[role=tab]')) {
    event.preventDefault();
    target.click();
  }

  // The document never scrolls, so the key is turned to the part of the page that does.
  const scroller =
    SCROLLING_KEYS.includes(key) && target.matches('body, h1') && page?.querySelector('[data-scrolls]');
  if (scroller) Object.assign(scroller, { tabIndex: -1 }).focus();
}
