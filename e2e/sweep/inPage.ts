// These run in the browser, so each stands alone.

/** Scales text as a phone's font setting does: not icons, initials or the tab bar, and a title only so far. */
export async function scaleText({ scale, titleMost }) {
  window.fontScale = scale;
  window.visualViewport.dispatchEvent(new Event('resize'));
  await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
  const texts = [...document.querySelectorAll('[dir=auto], input, textarea, main :not(div)')].filter(
    (text) => !text.closest('[aria-hidden=true], [role=tablist]'),
  );
  for (const text of texts) {
    text.unscaled ??= { fontSize: text.style.fontSize, lineHeight: text.style.lineHeight };
    Object.assign(text.style, text.unscaled);
  }
  if (scale === 1) return;
  const scaled = texts.map((text) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    const by = text.closest('h1') ? titleMost : scale;
    return { fontSize: `${parseFloat(fontSize) * by}px`, lineHeight: `${parseFloat(lineHeight) * by}px` };
  });
  texts.forEach((text, index) => Object.assign(text.style, scaled[index]));
}

export function layoutFaults(touchSize) {
  const CONTROLS = 'a, button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=link]';
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const faults = new Set();
  const fault = (what, element) => {
    const near = element.closest('[data-testid]')?.dataset.testid.replace(/-?[\da-f-]{20,}/, '') ?? '';
    faults.add(`${what}: ${near} "${(element.ariaLabel ?? element.textContent).slice(0, 24)}"`);
  };
  const above = (element, test) =>
    element && (test(getComputedStyle(element)) ? element : above(element.parentElement, test));
  const scrollerOf = (element) => above(element, ({ overflowY }) => overflowY === 'auto');
  const isSurface = ({ backgroundColor, overflowY }) =>
    backgroundColor !== 'rgba(0, 0, 0, 0)' || overflowY !== 'visible';
  const isPinned = (element) => !scrollerOf(element) && getComputedStyle(document.body).overflow === 'hidden';
  // A shelf is made to be swiped sideways, so each thing on it need only fit.
  const shelfOf = (element) =>
    above(element, ({ overflowX, overflowY }) => overflowX === 'auto' && overflowY === 'hidden');
  const isOffScreen = (element, box) =>
    (shelfOf(element) ? box.width > innerWidth : box.left < -1 || box.right > innerWidth + 1) ||
    (isPinned(element) && box.bottom > innerHeight + 1);

  const lines = [];
  for (const element of root.querySelectorAll('*')) {
    if (!element.checkVisibility() || element.closest('[inert], [aria-hidden=true]')) continue;
    const box = element.getBoundingClientRect();
    const style = getComputedStyle(element);
    if (element.matches(CONTROLS)) {
      if (Math.min(box.width, box.height) < touchSize - 0.5) fault('small target', element);
      if (isOffScreen(element.parentElement, box)) fault('control off screen', element);
      continue;
    }
    if (style.cursor === 'pointer' && !element.closest(CONTROLS)) fault('control with no role', element);
    if (style.overflowY === 'auto') {
      if (element.scrollWidth > element.clientWidth + 1) fault('wider than its scroller', element);
      if (box.height < innerHeight / 4 && element.scrollHeight > box.height + 1) fault('no room to scroll', element);
    }
    const words = [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim());
    if (words.length === 0) continue;

    // Text that ends in an ellipsis is shortened by design.
    const shortened = above(element, (s) => s.textOverflow === 'ellipsis' || s.webkitLineClamp !== 'none');
    if (element.closest('[role=tab]') && element.scrollWidth > element.clientWidth) fault('cut label', element);
    const range = document.createRange();
    range.selectNodeContents(words[0]);
    const ink = (shortened ?? range).getBoundingClientRect();
    const size = parseFloat(style.fontSize);
    const surface = above((shortened ?? element).parentElement, isSurface) ?? document.body;
    const room = surface.getBoundingClientRect();
    const spillsAcross = surface !== shelfOf(surface) && (ink.right > room.right + 1 || ink.left < room.left - 1);
    const spillsDown = surface !== scrollerOf(surface) && (ink.bottom > room.bottom + 2 || ink.top < room.top - 2);
    if (isOffScreen(element, ink)) fault('text off screen', element);
    else if (spillsAcross || spillsDown) fault('text spills', element);
    if (box.width < 3 * size && ink.height > 3 * size) fault('text squeezed', element);
    if (!style.display.startsWith('inline') || !element.parentElement.matches('[dir=auto]'))
      lines.push({ element, ink, size, scroller: scrollerOf(element) });
  }

  lines.forEach((one, index) => {
    for (const other of lines.slice(index + 1)) {
      if (one.scroller !== other.scroller || other.element.closest('[data-testid=toast]')) continue;
      const across = Math.min(one.ink.right, other.ink.right) - Math.max(one.ink.left, other.ink.left);
      const down = Math.min(one.ink.bottom, other.ink.bottom) - Math.max(one.ink.top, other.ink.top);
      if (across > 1 && down > one.size / 4) fault('text overlaps', one.element);
    }
  });
  if (document.documentElement.scrollWidth > innerWidth) fault('scrolls sideways', document.body);
  return [...faults];
}
