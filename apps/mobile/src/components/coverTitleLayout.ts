/** All lengths are fractions of the cover's width, so one layout serves every cover size. */
export const COVER_TEXT_WIDTH = 0.84;
export const COVER_TITLE_LINE_HEIGHT = 1.1;

const MAX_TITLE_HEIGHT = 0.5;
const MIN_FONT_SIZE = 0.05;
const FONT_SIZES = [0.122, 0.11, 0.098, 0.086, 0.074, 0.062];

// A CJK character is a word of its own, since a line can break after any of them.
const WORD_PATTERN = /[\u2e80-\uffef]|[^\s\u2e80-\uffef]+/g;
const SPACE_WIDTH = 0.25;

/** Advance widths of Space Grotesk Bold in em, rounded up by character class. */
function estimateCharacterWidth(character: string): number {
  if (character >= '\u2e80') {
    return 1;
  }
  if (/[mwMW]/.test(character)) {
    return 0.88;
  }
  if (/[iljI.,:;'’!]/.test(character)) {
    return 0.29;
  }
  return /[frt]/.test(character) ? 0.44 : 0.64;
}

function estimateWordWidth(word: string): number {
  return Array.from(word).reduce(
    (width, character) => width + estimateCharacterWidth(character),
    0,
  );
}

function countLines(wordWidths: number[], lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const wordWidth of wordWidths) {
    if (usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    usedWidth += wordWidth + SPACE_WIDTH;
  }
  return lineCount;
}

function getMaxLineCount(fontSize: number): number {
  return Math.floor(MAX_TITLE_HEIGHT / (fontSize * COVER_TITLE_LINE_HEIGHT));
}

/** Finds the largest font size at which the title fits above the pattern with no broken word. */
export function layOutCoverTitle(title: string): { fontSize: number; maxLineCount: number } {
  const wordWidths = (title.match(WORD_PATTERN) ?? []).map(estimateWordWidth);
  const longestWordWidth = Math.max(0, ...wordWidths);
  const fontSize =
    FONT_SIZES.find((size) => {
      const lineWidth = COVER_TEXT_WIDTH / size;
      return (
        longestWordWidth <= lineWidth && countLines(wordWidths, lineWidth) <= getMaxLineCount(size)
      );
    }) ?? MIN_FONT_SIZE;

  return { fontSize, maxLineCount: getMaxLineCount(fontSize) };
}
