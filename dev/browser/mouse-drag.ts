const MAX_CLICK_DISTANCE_PX = 10;

/** A browser ends a mouse drag with a click, which would open the row that was just swiped. */
export function suppressClickAfterDrag(): void {
  let startX = 0;
  document.addEventListener('pointerdown', (event) => (startX = event.clientX), true);
  document.addEventListener(
    'click',
    (event) => {
      // `detail` is 0 for a click from the keyboard, which has no position.
      const isDrag = event.detail > 0 && Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE_PX;
      if (isDrag && event.target instanceof Element && event.target.closest('.window')) {
        event.stopPropagation();
      }
    },
    true,
  );
}
