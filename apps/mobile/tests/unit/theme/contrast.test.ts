import { AVATAR_COLORS, colorsByScheme } from '@/theme/colors';
import { COVER_PALETTES } from '@/theme/coverPalettes';

const MIN_CONTRAST = 4.5;
const SURFACES = ['page', 'card', 'field', 'raised'] as const;
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accentText',
  'successText',
  'warningText',
  'dangerText',
  'infoText',
] as const;

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(colorsByScheme))('%s scheme', (_scheme, colors) => {
  test.each(TEXT_COLORS)('%s is legible on every surface', (textColor) => {
    const contrasts = SURFACES.map((surface) => getContrast(colors[textColor], colors[surface]));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each([
    ['onAccent', 'accent'],
    ['onStatus', 'success'],
    ['onStatus', 'warning'],
    ['onStatus', 'danger'],
    ['onStatus', 'info'],
  ] as const)('%s is legible on %s', (textColor, fill) => {
    expect(getContrast(colors[textColor], colors[fill])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

test.each(AVATAR_COLORS)('white initials are legible on %s', (color) => {
  expect(getContrast(colorsByScheme.dark.white, color)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test.each(COVER_PALETTES)('a cover title is legible on $background', ({ text, background }) => {
  expect(getContrast(text, background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
