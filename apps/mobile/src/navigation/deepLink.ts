export const DEEP_LINK_PREFIX = 'shelfhop://';

export function buildDeepLink(path: string): string {
  return `${DEEP_LINK_PREFIX}${path}`;
}
