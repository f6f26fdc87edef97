// Letters that Unicode normalization does not decompose, and variants that users type alike.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
// Latin, Hebrew and Arabic marks only: those of kana and Indic scripts distinguish words.
const DIACRITICS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]/g;
const APOSTROPHES = /['`‘’ʻʼʾʿ]/g;
const WORD_SEPARATORS = /[ \t.,:;!?()/"“”‐–—-]+/g;

/** Removes case, accents and punctuation. Line breaks and `|` are kept, so they can delimit. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(APOSTROPHES, '')
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}
