export const SEARCH_DELAY_MS = 250;
export const MAX_SEARCH_TEXT_LENGTH = 100;
