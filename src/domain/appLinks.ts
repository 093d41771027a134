const APP_LINK_PATHS = ['log', 'panic', 'privacy'] as const;

/** Reads the screen that a link such as `caffeinequit://log` names. Any query is ignored. */
export function parseAppLink(url: string | null): (typeof APP_LINK_PATHS)[number] | null {
  const path = url?.toLowerCase().match(/^[^:]+:\/*([a-z]+)\/?(?:[?#]|$)/)?.[1];
  return APP_LINK_PATHS.find((knownPath) => knownPath === path) ?? null;
}
