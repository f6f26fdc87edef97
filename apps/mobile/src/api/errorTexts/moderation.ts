import type { ErrorTexts } from './types';

export const moderationErrorTexts = {} satisfies ErrorTexts;
