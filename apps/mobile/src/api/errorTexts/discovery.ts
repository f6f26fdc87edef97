import type { ErrorTexts } from './types';

export const discoveryErrorTexts = {} satisfies ErrorTexts;
