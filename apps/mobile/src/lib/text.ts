export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatList(items: readonly string[]): string {
  if (items.length < 2) {
    return items.join('');
  }
  return `${items.slice(0, -1).join(', ')} and ${items.slice(-1).join('')}`;
}

export function joinDetails(details: readonly (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Counts code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export function getFirstName(displayName: string): string {
  return splitWords(displayName)[0] ?? '';
}

export function getInitials(displayName: string): string {
  const [firstWord = '', ...otherWords] = splitWords(displayName);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
