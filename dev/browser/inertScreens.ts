/**
 * On a phone, the system keeps keyboard focus out of a covered screen. In a browser, React
 * Navigation only marks such a screen `aria-hidden`, so this also makes it inert.
 */
export function makeHiddenScreensInert(): void {
  const observer = new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      if (target instanceof HTMLElement) target.inert = target.ariaHidden === 'true';
    }
  });
  observer.observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
}
