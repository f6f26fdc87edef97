import type { ErrorTexts } from './types';

export const transfersErrorTexts = {} satisfies ErrorTexts;
