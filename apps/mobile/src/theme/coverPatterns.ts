/** Shapes in a 200 x 300 view box. Those of one colour share a path, so a cover mounts few nodes. */
export interface CoverShape {
  path: string;
  color: 'primary' | 'secondary';
  /** Draws the path as a line of this width instead of filling it. */
  strokeWidth?: number;
}

export type CoverPattern = readonly CoverShape[];

function buildCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

const SUNSET: CoverPattern = [
  { color: 'primary', path: buildCirclePath(120, 222, 58) },
  { color: 'secondary', path: 'M0 226h200v12H0ZM0 246h200v15H0ZM0 266h200v18H0ZM0 286h200v21H0Z' },
];

const RINGS: CoverPattern = [
  { color: 'secondary', path: buildCirclePath(200, 300, 152) },
  {
    color: 'primary',
    path: buildCirclePath(200, 300, 107) + buildCirclePath(200, 300, 47),
    strokeWidth: 30,
  },
];

const WAVES: CoverPattern = [
  { color: 'primary', path: buildCirclePath(150, 172, 18) },
  {
    color: 'secondary',
    path: [214, 238, 262, 286].map((y) => `M-20 ${y}q25-22 50 0t50 0 50 0 50 0 50 0`).join(''),
    strokeWidth: 12,
  },
];

const QUADRANTS: CoverPattern = [
  {
    color: 'secondary',
    path: 'M0 233a67 67 0 0 1 67-67v67ZM134 233a67 67 0 0 1 67-67v67ZM134 233a67 67 0 0 1-67 67v-67Z',
  },
  {
    color: 'primary',
    path: 'M67 166a67 67 0 0 1 67 67H67ZM67 300a67 67 0 0 1-67-67h67ZM134 233a67 67 0 0 1 67 67h-67Z',
  },
];

const MOUNTAINS: CoverPattern = [
  { color: 'primary', path: buildCirclePath(146, 190, 34) },
  { color: 'secondary', path: 'M0 300V250L62 168l56 78 30-32 52 56v30Z' },
];

const DOTS: CoverPattern = [
  {
    color: 'secondary',
    path: [184, 226, 268]
      .flatMap((y) => [40, 82, 124, 166].map((x) => buildCirclePath(x, y, 17)))
      .join(''),
  },
  { color: 'primary', path: buildCirclePath(124, 226, 17.5) },
];

const ARCH: CoverPattern = [
  { color: 'secondary', path: 'M42 300V216a62 62 0 0 1 124 0v84Z' },
  { color: 'primary', path: 'M72 300V222a32 32 0 0 1 64 0v78Z' },
];

const STAIRS: CoverPattern = [
  { color: 'secondary', path: 'M0 300v-26h40v-26h40v-26h40v-26h40v-26h40v130Z' },
  { color: 'primary', path: buildCirclePath(98, 200, 20) },
];

export const COVER_PATTERNS = [
  SUNSET,
  RINGS,
  WAVES,
  QUADRANTS,
  MOUNTAINS,
  DOTS,
  ARCH,
  STAIRS,
] as const;
