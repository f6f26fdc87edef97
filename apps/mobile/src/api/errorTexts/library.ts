import type { ErrorTexts } from './types';

export const libraryErrorTexts = {} satisfies ErrorTexts;
