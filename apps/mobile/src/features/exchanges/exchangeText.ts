import type { Book, CancellationReason, CardPayload, ExchangeKind } from '@/api/generated';

import type { ExchangeAction } from './exchangeRules';

export const ACTION_LABELS: Record<ExchangeAction, string> = {
  accept: 'Accept',
  decline: 'Decline',
  cancel: 'Cancel exchange',
  setMeeting: 'Set meeting',
  changeMeeting: 'Change meeting',
  complete: 'Mark completed',
  rate: 'Leave a rating',
};

export const PROPOSAL_LABELS: Record<ExchangeKind, string> = {
  two_way: 'Propose swap',
  offered_gift: 'Offer as a gift',
  requested_gift: 'Ask as a gift',
};

const PROPOSAL_HEADINGS: Record<ExchangeKind, { own: string; peer: string }> = {
  two_way: { own: 'You proposed a swap', peer: 'proposes a swap' },
  offered_gift: { own: 'You offered a gift', peer: 'offers a gift' },
  requested_gift: { own: 'You asked for a gift', peer: 'asks for a gift' },
};

const CANCELLATION_TEXTS: Record<Exclude<CancellationReason, 'withdrawn'>, string> = {
  expired: 'Cancelled: nothing happened for too long.',
  item_removed: 'Cancelled: a book was removed by its owner.',
  item_changed: 'Cancelled: the details of a book changed.',
  item_gone: 'Cancelled: a book has changed hands in another exchange.',
  user_blocked: 'Cancelled: you can no longer message each other.',
  user_deleted: 'Cancelled: the other reader deleted their account.',
  user_suspended: 'Cancelled: an account was suspended.',
};

export function getExchangeNoun({ kind }: { kind: ExchangeKind }): string {
  return kind === 'two_way' ? 'swap' : 'gift';
}

export function formatExchangeTitle(items: readonly { book: Book }[]): string {
  const titles = items.map(({ book }) => book.title).join(' for ');
  return items.length === 1 ? `${titles} as a gift` : titles;
}

export function formatProposalHeading(
  kind: ExchangeKind,
  isOwn: boolean,
  peerName: string,
): string {
  const headings = PROPOSAL_HEADINGS[kind];
  return isOwn ? headings.own : `${peerName} ${headings.peer}`;
}

/** Describes the transition that a card records. `actorName` is "You" or the peer's name. */
export function formatTransition(payload: CardPayload, actorName: string): string {
  const noun = getExchangeNoun(payload);
  switch (payload.state) {
    case 'proposed':
      return `${actorName} proposed a ${noun}.`;
    case 'accepted':
      return `${actorName} accepted. ${payload.kind === 'two_way' ? 'Both books are' : 'The book is'} reserved.`;
    case 'declined':
      return `${actorName} declined the ${payload.kind === 'requested_gift' ? 'request' : noun}.`;
    case 'meeting_set':
      return `${actorName} set a meeting.`;
    case 'completed_one':
      return `${actorName} marked the ${noun} completed.`;
    case 'completed':
      return `The ${noun} is completed.`;
    case 'cancelled':
      return payload.cancellation_reason === null || payload.cancellation_reason === 'withdrawn'
        ? `${actorName} cancelled the ${noun}.`
        : CANCELLATION_TEXTS[payload.cancellation_reason];
  }
}
