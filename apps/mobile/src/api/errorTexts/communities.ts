import type { ErrorTexts } from './types';

export const communitiesErrorTexts = {} satisfies ErrorTexts;
