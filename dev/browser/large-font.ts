import { Dimensions } from 'react-native';

const STORAGE_KEY = 'rousebell-large-font';
const FONT_SCALE = 2;
/** Android 14 and later enlarge large text less than small text. */
const MAX_GROWTH_PX = 16;
const UNSCALED_TEXT = '.window :is([dir], input, textarea):not([data-font-scaled])';

export function isLargeFontOn(): boolean {
  return localStorage.getItem(STORAGE_KEY) === 'true';
}

export function setLargeFontOn(isOn: boolean): void {
  localStorage.setItem(STORAGE_KEY, String(isOn));
  location.reload();
}

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** react-native-web drops `maxFontSizeMultiplier`, so it is read from the element's React tree. */
function getMaxScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  const textFiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
  for (let fiber = textFiber; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (maxScale) return maxScale;
  }
  return FONT_SCALE;
}

function scaleNewText(): void {
  // Every size is read before any is written, because nested text inherits its size.
  const measurements = [...document.querySelectorAll<HTMLElement>(UNSCALED_TEXT)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(getMaxScale(element), 1 + MAX_GROWTH_PX / fontSize);
    element.dataset.fontScaled = 'true';
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }
}

/** Emulates Android's font size setting, which react-native-web does not support. */
export function applyFontSize(): void {
  if (!isLargeFontOn()) return;
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale: FONT_SCALE });
  new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true });
}
