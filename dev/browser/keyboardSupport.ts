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

const ROLES_BY_KEY: Record<string, string[]> = {
  Enter: ['link'],
  ' ': ['checkbox', 'radio', 'tab'],
};

/** react-native-web draws these controls as a `div`, which ignores the usual key for their role. */
export function addActivationKeys(): void {
  function handleKeyDown(event: KeyboardEvent): void {
    const { key, target } = event;
    if (target instanceof HTMLDivElement && ROLES_BY_KEY[key]?.includes(target.role ?? '')) {
      event.preventDefault();
      target.click();
    }
  }
  document.addEventListener('keydown', handleKeyDown, { capture: true });
}
