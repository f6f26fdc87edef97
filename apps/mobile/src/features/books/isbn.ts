const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015\u2212]/g;
const LABEL_PATTERN = /^\s*ISBN(?:-?1[03](?=[:\s]))?:?/;
const ISBN10_PATTERN = /^\d{9}[\dX]$/;
// A barcode can end in a 2- or 5-digit price add-on. The 979-0 prefix belongs to printed music.
const ISBN13_PATTERN = /^(?:978\d|979[1-9])\d{9}(?:\d{2}|\d{5})?$/;

/** Returns the ISBN-13 for an ISBN-10 or ISBN-13 in `text`, or null when it is invalid. */
export function parseIsbn(text: string): string | null {
  const digits = compactIsbn(text);
  if (ISBN10_PATTERN.test(digits)) {
    return hasValidIsbn10Checksum(digits) ? appendCheckDigit(`978${digits.slice(0, 9)}`) : null;
  }
  if (ISBN13_PATTERN.test(digits)) {
    const isbn13 = digits.slice(0, 13);
    return appendCheckDigit(isbn13.slice(0, 12)) === isbn13 ? isbn13 : null;
  }
  return null;
}

/** Removes the "ISBN" label and the separators from `text`. */
export function compactIsbn(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(LABEL_PATTERN, '')
    .replace(SEPARATOR_PATTERN, '');
}

function hasValidIsbn10Checksum(digits: string): boolean {
  const weightedSum = digits
    .split('')
    .reduce((sum, digit, index) => sum + (digit === 'X' ? 10 : Number(digit)) * (10 - index), 0);
  return weightedSum % 11 === 0;
}

function appendCheckDigit(firstTwelveDigits: string): string {
  const weightedSum = firstTwelveDigits
    .split('')
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return `${firstTwelveDigits}${(10 - (weightedSum % 10)) % 10}`;
}
