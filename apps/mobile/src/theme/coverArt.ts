import { selectByHash } from '@/lib/hash';

import { COVER_PALETTES, type CoverPalette } from './coverPalettes';
import { COVER_PATTERNS, type CoverPattern } from './coverPatterns';

export interface CoverArt {
  palette: CoverPalette;
  pattern: CoverPattern;
}

export function getCoverArt(seed: string): CoverArt {
  // Separate hashes keep the two choices independent: 12 and 8 share a factor.
  return {
    palette: selectByHash(COVER_PALETTES, `palette:${seed}`),
    pattern: selectByHash(COVER_PATTERNS, `pattern:${seed}`),
  };
}
