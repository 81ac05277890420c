import type { Page } from '@playwright/test';

/**
 * Emulates the 200% font size, which react-native-web ignores. Android 14 and later enlarge large
 * text less than small text, so a font grows by at most `MAX_GROWTH_PX`.
 */
export async function enlargeFonts(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const MAX_GROWTH_PX = 16;
    const UNSCALED_TEXT = '.window :is([dir], input, textarea):not([data-font-scaled])';

    new MutationObserver(() => {
      // Every size is read before any is written, because nested text inherits its size.
      const measurements = [...document.querySelectorAll<HTMLElement>(UNSCALED_TEXT)].map(
        (element) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
        },
      );
      for (const { element, fontSize, lineHeight } of measurements) {
        const scale = Math.min(2, 1 + MAX_GROWTH_PX / fontSize);
        element.dataset.fontScaled = 'true';
        element.style.fontSize = `${fontSize * scale}px`;
        if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
      }
    }).observe(document, { childList: true, subtree: true });
  });
}
