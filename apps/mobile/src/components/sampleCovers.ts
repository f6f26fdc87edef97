import { COVER_PALETTES } from '@/theme/coverPalettes';
import { COVER_PATTERNS } from '@/theme/coverPatterns';

import type { CoverSource } from './Cover';

function buildCover(
  title: string,
  author: string,
  paletteIndex: number,
  patternIndex: number,
): CoverSource {
  const palette = COVER_PALETTES[paletteIndex] ?? COVER_PALETTES[0];
  const pattern = COVER_PATTERNS[patternIndex] ?? COVER_PATTERNS[0];
  return { seed: title, title, author, art: { palette, pattern } };
}

const A_ROOM_WITH_A_VIEW = buildCover('A Room with a View', 'E. M. Forster', 6, 6);
const THE_TIME_MACHINE = buildCover('The Time Machine', 'H. G. Wells', 7, 7);
const MRS_DALLOWAY = buildCover('Mrs. Dalloway', 'Virginia Woolf', 5, 5);

export const FAN_COVERS = [A_ROOM_WITH_A_VIEW, THE_TIME_MACHINE, MRS_DALLOWAY];

export const GRID_COVER_COLUMNS = [
  [
    buildCover('The Great Gatsby', 'F. Scott Fitzgerald', 0, 0),
    MRS_DALLOWAY,
    buildCover('Wuthering Heights', 'Emily Brontë', 4, 4),
    buildCover('Moby Dick', 'Herman Melville', 2, 2),
    buildCover('Persuasion', 'Jane Austen', 9, 1),
  ],
  [
    buildCover('Middlemarch', 'George Eliot', 1, 1),
    A_ROOM_WITH_A_VIEW,
    THE_TIME_MACHINE,
    buildCover('Dracula', 'Bram Stoker', 8, 0),
    buildCover('Don Quijote', 'Miguel de Cervantes', 3, 3),
  ],
  [
    buildCover('Emma', 'Jane Austen', 10, 2),
    buildCover('Mansfield Park', 'Jane Austen', 11, 3),
    buildCover('Orgullo y prejuicio', 'Jane Austen', 0, 4),
    buildCover('Sense and Sensibility', 'Jane Austen', 1, 5),
    buildCover('The Secret Garden', 'F. H. Burnett', 2, 6),
  ],
  [
    buildCover('Jane Eyre', 'Charlotte Brontë', 3, 7),
    buildCover('The Odyssey', 'Homer', 4, 0),
    buildCover('Dubliners', 'James Joyce', 5, 1),
    buildCover('Little Women', 'Louisa May Alcott', 6, 2),
    buildCover('Walden', 'H. D. Thoreau', 7, 3),
  ],
  [
    buildCover('Heart of Darkness', 'Joseph Conrad', 8, 4),
    buildCover('Anna Karenina', 'Leo Tolstoy', 9, 5),
    buildCover('Hamlet', 'Shakespeare', 10, 6),
    buildCover('Leaves of Grass', 'Walt Whitman', 11, 7),
    buildCover('Frankenstein', 'Mary Shelley', 0, 2),
  ],
];
