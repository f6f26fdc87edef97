import type { ErrorTexts } from './types';

export const chatErrorTexts = {
  conversation_closed: 'You can no longer message this reader.',
  item_reserved: 'This book is already promised',
  item_unavailable: 'This book is no longer on offer.',
  gift_not_offered: 'This book is for swapping only. Offer one of yours for it.',
  duplicate_exchange: 'They have already proposed this. Answer it in the chat.',
  invalid_transition: 'This exchange has changed. Check the chat for the latest.',
  rating_unavailable: 'This exchange can no longer be rated.',
  already_rated: 'You have already rated this exchange.',
} satisfies ErrorTexts;
