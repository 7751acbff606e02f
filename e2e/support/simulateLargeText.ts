/**
 * Runs in the page, and scales text as a phone set to 200% does. react-native-web ignores the
 * system font scale, so this reads each text's `maxFontSizeMultiplier` from its React props.
 */
export function simulateLargeText() {
  const FONT_SCALE = 2;
  const scaledElements = new WeakSet();
  window.kaarnaFontScale = FONT_SCALE;

  function getFontScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { maxFontSizeMultiplier, allowFontScaling } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(maxFontSizeMultiplier, FONT_SCALE);
    }
    return FONT_SCALE;
  }

  new MutationObserver(() => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"]')];
    for (const element of elements.filter((candidate) => !scaledElements.has(candidate))) {
      scaledElements.add(element);
      const scale = getFontScale(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}
