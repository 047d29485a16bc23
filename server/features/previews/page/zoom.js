import { element, scroller, words } from './host.js';

const STEP = 1.5;
const CLOSE_UP = 2.5;
const DOUBLE_TAP = { ms: 350, pixels: 30 };

const spread = ([a, b]) => Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
const middle = ([a, b]) => ({ x: (a.clientX + b.clientX) / 2, y: (a.clientY + b.clientY) / 2 });

/**
 * Zooms by pinch, double tap, Ctrl and the wheel, or buttons. `draw(level)` lays `content` out again, so that
 * it stays sharp; 1 is the size at which it opens. The point under the fingers stays still, or with buttons
 * the one at `focus`, from 0 for the top left. If `content` has gaps that don't grow, `part` selects what does.
 */
export function makeZoomable(content, { least = 0.4, most = 4, focus = 0.5, part, draw }) {
  let level = 1;
  let pinch = null;
  let lastTap = null;
  const bounded = (wanted) => Math.min(most, Math.max(least, wanted));

  function zoomTo(wanted, { x, y } = { x: innerWidth * focus, y: innerHeight * focus }) {
    const anchor = (part && document.elementFromPoint(x, y)?.closest(part)) ?? content;
    const before = anchor.getBoundingClientRect();
    draw((level = bounded(wanted)));
    const after = anchor.getBoundingClientRect();
    scroller.scrollBy(
      after.left + ((x - before.left) * after.width) / before.width - x,
      after.top + ((y - before.top) * after.height) / before.height - y,
    );
  }

  const listeners = {
    touchstart({ touches }) {
      if (touches.length !== 2) return;
      const { left, top } = content.getBoundingClientRect();
      pinch = { from: spread(touches), at: middle(touches), level };
      content.style.transformOrigin = `${pinch.at.x - left}px ${pinch.at.y - top}px`;
    },
    // Stretching keeps up with the fingers, which a new layout would not.
    touchmove(event) {
      if (!pinch) return;
      if (event.cancelable) event.preventDefault();
      pinch.level = bounded((level * spread(event.touches)) / pinch.from);
      content.style.transform = `scale(${pinch.level / level})`;
    },
    touchend() {
      if (!pinch) return;
      content.style.transform = '';
      zoomTo(pinch.level, pinch.at);
      pinch = null;
    },
    touchcancel: () => listeners.touchend(),
    pointerup(tap) {
      if (tap.pointerType !== 'touch' || !tap.isPrimary || pinch) return;
      const isSecond =
        tap.timeStamp - lastTap?.timeStamp < DOUBLE_TAP.ms && spread([tap, lastTap]) < DOUBLE_TAP.pixels;
      lastTap = isSecond ? null : tap;
      if (isSecond) zoomTo(level === 1 ? CLOSE_UP : 1, tap);
    },
    wheel(event) {
      if (!event.ctrlKey) return;
      event.preventDefault();
      zoomTo(level * STEP ** (-event.deltaY / 100), event);
    },
  };
  for (const [type, listener] of Object.entries(listeners)) {
    scroller.addEventListener(type, listener, { passive: false });
  }

  draw(level);
  // A page that the app has covered has no width.
  window.addEventListener('resize', () => innerWidth > 0 && draw(level));

  const button = (sign, ariaLabel, factor) =>
    element('button', { ariaLabel, onclick: () => zoomTo(level * factor) }, sign);
  document
    .querySelector('menu')
    .append(button('−', words.zoomOut, 1 / STEP), button('+', words.zoomIn, STEP));
}

/** Shows flowing content, which zooms as text does. */
export function showZoomable(content) {
  const holder = scroller.appendChild(element('div', {}, content));
  makeZoomable(holder, { focus: 0, draw: (level) => (content.style.zoom = level) });
}
