import type { Page } from '@playwright/test';

import { MIN_TARGET_SIZE } from '@/config/theme';

/** Counted in frames, because a long frame on a busy machine is not the end of an animation. */
const STABLE_FRAME_COUNT = 15;

/** Resolves when the app's text elements have stopped moving. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async (requiredFrameCount) => {
    let previousSnapshot = '';
    for (let frameCount = 0; frameCount < requiredFrameCount; frameCount += 1) {
      await new Promise(requestAnimationFrame);
      const snapshot = [...document.querySelectorAll('.window [dir]')]
        .map((element) => element.getBoundingClientRect())
        .map(({ left, top }) => `${Math.round(left)},${Math.round(top)}`)
        .join();
      if (snapshot !== previousSnapshot) frameCount = 0;
      previousSnapshot = snapshot;
    }
  }, STABLE_FRAME_COUNT);
}

/** Describes each control without a role, a name or a full-size target, and each overflow. */
export function findLayoutDefects(page: Page): Promise<string[]> {
  return page.evaluate((minTargetSize) => {
    const CONTROL_ROLES = ['button', 'link', 'radio', 'switch', 'tab'];
    const defects: string[] = [];

    for (const element of document.querySelectorAll<HTMLElement>('.window:not([inert]) *')) {
      if (element.closest('[aria-hidden="true"]') || !element.checkVisibility()) continue;
      const { width, height, right } = element.getBoundingClientRect();
      const name = element.ariaLabel ?? element.textContent.trim();
      const style = getComputedStyle(element);
      const hasControlRole =
        element.matches('input, textarea') || CONTROL_ROLES.includes(element.role ?? '');
      // react-native-web gives every Pressable this cursor, which its children inherit.
      const isPressable =
        style.cursor === 'pointer' && getComputedStyle(element.parentElement!).cursor !== 'pointer';
      const report = (defect: string) => defects.push(`${defect}: "${name.slice(0, 60)}"`);

      if (isPressable && !hasControlRole) report('Control without a role');
      if (hasControlRole && name === '') report('Control without a name');
      if (hasControlRole && Math.round(Math.min(width, height)) < minTargetSize) {
        report(`Target of ${width} x ${height}`);
      }

      const isText = element.hasAttribute('dir');
      if ((isText || hasControlRole) && right > innerWidth + 1 && !isInHorizontalList(element)) {
        report(`Overflow of ${right - innerWidth} px`);
      }
    }
    return defects;

    function isInHorizontalList(element: Element | null): boolean {
      if (element === null) return false;
      const { overflowX, overflowY } = getComputedStyle(element);
      return (
        (overflowX === 'auto' && overflowY === 'hidden') ||
        isInHorizontalList(element.parentElement)
      );
    }
  }, MIN_TARGET_SIZE);
}
