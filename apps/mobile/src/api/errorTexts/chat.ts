import type { ErrorTexts } from './types';

export const chatErrorTexts = {} satisfies ErrorTexts;
