/**
 * A browser scrolls even an `overflow: hidden` element to reveal a focused input, which displaces
 * a sheet that is still sliding in. A phone never scrolls such a view.
 */
export function preventClippedViewScrolling(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
        target.scrollTop = 0;
      }
    },
    { capture: true },
  );
}
