/**
 * Runs in the page, and acts out the phone's text-size setting, which the web build ignores: each
 * text grows by `scale`, up to the cap that its component declares.
 */
export function enlargeText(scale) {
  const done = new WeakSet();

  function capOf(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (fiber = fiber.return; typeof fiber.type !== 'string'; fiber = fiber.return) {
      const cap = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (cap) return cap;
    }
    return scale;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir=auto]')) {
      if (done.has(element)) continue;
      done.add(element);
      const factor = Math.min(scale, capOf(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}
