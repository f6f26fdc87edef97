import { layOutCoverTitle } from '@/components/coverTitleLayout';
import { getCoverArt } from '@/theme/coverArt';
import { COVER_PALETTES } from '@/theme/coverPalettes';
import { COVER_PATTERNS } from '@/theme/coverPatterns';

const FULL_FONT_SIZE = layOutCoverTitle('Emma').fontSize;

test('seeds reach every combination of palette and pattern', () => {
  const combinations = Array.from({ length: 2000 }, (_, index) => {
    const { palette, pattern } = getCoverArt(`work-${index}`);
    return `${COVER_PALETTES.indexOf(palette)}:${COVER_PATTERNS.indexOf(pattern)}`;
  });

  expect(new Set(combinations).size).toBe(COVER_PALETTES.length * COVER_PATTERNS.length);
});

test.each(['Middlemarch', 'Sense and Sensibility', '傭兵と小説家の長い物語'])(
  '"%s" keeps the full font size',
  (title) => {
    expect(layOutCoverTitle(title).fontSize).toBe(FULL_FONT_SIZE);
  },
);

test('a title with a long word shrinks', () => {
  expect(layOutCoverTitle('Metamorphosenlehre').fontSize).toBeLessThan(FULL_FONT_SIZE * 0.7);
});

test('a 200-character title stays in the top half of the cover', () => {
  const { fontSize, maxLineCount } = layOutCoverTitle('long word '.repeat(20));

  expect(fontSize * maxLineCount).toBeLessThanOrEqual(0.5);
});
