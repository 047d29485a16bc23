// Each of these runs in the page, so none may use anything outside itself.

/** Resolves once the page has stayed the same for a few frames. */
export function stillness() {
  return new Promise((resolve) => {
    let frames = 0;
    const observer = new MutationObserver(() => (frames = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    const count = () => (++frames > 3 ? resolve(observer.disconnect()) : requestAnimationFrame(count));
    document.fonts.ready.then(count);
  });
}

/** All that is shown or read out. */
export const wordsIn = (root) => [
  document.title,
  ...root.innerText.split('\n'),
  ...[...root.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel),
];

/** Does what a phone's font scale does: it multiplies each text's size and line height, up to that text's limit. */
export function enlargeText(scale) {
  // A browser ignores the props that set a limit, so only React knows them.
  function limitOf(element) {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return scale;
  }

  const sizeOf = (element) => getComputedStyle(element).fontSize;
  const inherits = (element) =>
    element.matches('[dir=auto] *') && sizeOf(element) === sizeOf(element.parentElement);
  const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] *')]
    .filter((element) => !element.dataset.enlarged && element.checkVisibility() && !inherits(element))
    .map((element) => [element, sizeOf(element), getComputedStyle(element).lineHeight]);

  for (const [element, fontSize, lineHeight] of texts) {
    const times = Math.min(scale, limitOf(element));
    element.dataset.enlarged = times;
    element.style.fontSize = `calc(${fontSize} * ${times})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${times})`;
  }
  return texts.length;
}

/** Controls that have no name, are too small for a thumb, or lie inside another, where a phone's screen reader can't go. */
export function controlFaults(root) {
  const TOUCH = 44;
  const roles = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'slider'];
  const named = `a[href], button, input, textarea, select, ${roles.map((role) => `[role=${role}]`)}`;
  const isControl = (element) =>
    element.matches(named) ||
    (element.matches('[tabindex="0"]') && getComputedStyle(element).cursor === 'pointer');
  const controls = [...root.querySelectorAll(`${named}, [tabindex]`)].filter(
    (element) =>
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.closest('[inert], [aria-hidden=true]') &&
      isControl(element),
  );

  return controls.flatMap((control) => {
    const name = (control.ariaLabel ?? control.innerText).replace(/[\p{Co}\s]+/gu, ' ').trim();
    const { width, height } = control.getBoundingClientRect();
    const isInText = getComputedStyle(control).display === 'inline';
    return [
      !name && `has no name: ${control.outerHTML.slice(0, 60)}`,
      !isInText && Math.min(width, height) < TOUCH - 0.1 && `is ${Math.floor(width)} × ${Math.floor(height)}`,
      controls.some((other) => other !== control && other.contains(control)) && 'is inside another control',
    ]
      .filter(Boolean)
      .map((fault) => `Control "${name.slice(0, 40)}" ${fault}`);
  });
}

/** What axe, with all its usual rules, finds serious or critical. */
export async function axeFaults() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'], iframes: false });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `axe's ${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 120)}`),
    );
}

/** What the page says beneath its title and has in its fields, without icons and with every time of day alike. */
export function contentIn(root) {
  const page = [...root.querySelectorAll('[role=main]')].findLast((each) =>
    each.checkVisibility({ visibilityProperty: true }),
  );
  const title = page.querySelector('[role=heading]').innerText;
  return [
    ...page.innerText.split('\n'),
    ...[...page.querySelectorAll('input, textarea')].map(({ value }) => value),
  ]
    .map((line) =>
      line
        .replace(/\p{Co}/gu, '')
        .replace(/\d\d:\d\d/g, '00:00')
        .trim(),
    )
    .filter((line) => line && line !== title);
}
