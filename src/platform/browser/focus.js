// A browser drops the focus with the screen or the dialog that held it, and the next Tab starts from the top.
import { helpKey } from './keys.js';

const lastIn = new WeakMap();
let inFront = null;

// A finger needs no focus, and giving it to a field would raise the keyboard.
let byKeyboard = false;
window.addEventListener('keydown', () => (byKeyboard = true), true);
window.addEventListener('pointerdown', () => (byKeyboard = false), true);
window.addEventListener('keydown', (event) => helpKey(event, inFront), true);

function focusWithin(page) {
  if (!byKeyboard || page.contains(document.activeElement)) return;
  lastIn.get(page)?.focus({ preventScroll: true });
  if (!page.contains(document.activeElement)) page.querySelector('h1').focus({ preventScroll: true });
}

export const focus = {
  enter(page) {
    const note = () => lastIn.set(page, document.activeElement);
    inFront = page;
    page.addEventListener('focusin', note);
    focusWithin(page);
    return () => page.removeEventListener('focusin', note);
  },

  giveBack() {
    if (inFront && document.activeElement === document.body) focusWithin(inFront);
  },
};
