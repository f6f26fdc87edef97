import type { ErrorTexts } from './types';

export const libraryErrorTexts = {
  catalog_unavailable: "The book catalog isn't answering right now.",
  duplicate_item: 'This book is already on that shelf.',
  item_locked: "This book is promised to another reader, so it can't change.",
  photo_limit_reached: 'A book can have up to 3 photos.',
} satisfies ErrorTexts;
