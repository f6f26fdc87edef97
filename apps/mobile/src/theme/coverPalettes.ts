export interface CoverPalette {
  background: string;
  text: string;
  primary: string;
  secondary: string;
  /** Tints a screen about the book. Pale backgrounds would turn grey on the dark page. */
  backdrop: string;
}

export const COVER_PALETTES: readonly [CoverPalette, ...CoverPalette[]] = [
  {
    background: '#14304f',
    text: '#f6ecd9',
    primary: '#f2b036',
    secondary: '#2f6690',
    backdrop: '#2f6690',
  },
  {
    background: '#f1e6d0',
    text: '#22201c',
    primary: '#d9482b',
    secondary: '#1f3a4d',
    backdrop: '#2b566f',
  },
  {
    background: '#1f4636',
    text: '#f3eedd',
    primary: '#e8c468',
    secondary: '#5f9470',
    backdrop: '#2d6a4c',
  },
  {
    background: '#b8361f',
    text: '#fff4e4',
    primary: '#f4b860',
    secondary: '#5c1a12',
    backdrop: '#9c2f1c',
  },
  {
    background: '#2a1f4d',
    text: '#f3ecff',
    primary: '#f08a8a',
    secondary: '#6a4fc0',
    backdrop: '#55409e',
  },
  {
    background: '#eab64d',
    text: '#211a0e',
    primary: '#fff3d6',
    secondary: '#a4471f',
    backdrop: '#8f4a17',
  },
  {
    background: '#f3c9c0',
    text: '#3a1620',
    primary: '#a8324a',
    secondary: '#fbeee6',
    backdrop: '#93304a',
  },
  {
    background: '#0f4f57',
    text: '#eaf7f2',
    primary: '#f2894f',
    secondary: '#3c9a94',
    backdrop: '#16707a',
  },
  {
    background: '#1b1b20',
    text: '#f2f2f2',
    primary: '#e0413a',
    secondary: '#44444f',
    backdrop: '#7d2a28',
  },
  {
    background: '#bcd6e0',
    text: '#12293a',
    primary: '#f8f3e6',
    secondary: '#2d5f82',
    backdrop: '#2d5f82',
  },
  {
    background: '#5a1f38',
    text: '#fbe9e2',
    primary: '#f0a35e',
    secondary: '#96405c',
    backdrop: '#842f52',
  },
  {
    background: '#cfd9b4',
    text: '#1f2d1a',
    primary: '#d8672f',
    secondary: '#4a6b3c',
    backdrop: '#44662f',
  },
];
