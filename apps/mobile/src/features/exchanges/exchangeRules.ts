import type { Book, Exchange, ExchangeState } from '@/api/generated';

export type ExchangeAction =
  'accept' | 'decline' | 'cancel' | 'setMeeting' | 'changeMeeting' | 'complete' | 'rate';

export interface ExchangeItem {
  /** Null once the item is deleted. */
  id: string | null;
  book: Book;
  isIncoming: boolean;
}

const AGREED_STATES: ExchangeState[] = ['accepted', 'meeting_set', 'completed_one'];

/** True from acceptance until completion or cancellation: the items are reserved. */
export function isExchangeAgreed(exchange: Exchange): boolean {
  return AGREED_STATES.includes(exchange.state);
}

export function isExchangeOpen(exchange: Exchange): boolean {
  return exchange.state === 'proposed' || isExchangeAgreed(exchange);
}

/** True while only the other user still has to mark the exchange completed. */
export function isAwaitingPeer(exchange: Exchange, peerId: string): boolean {
  return exchange.state === 'completed_one' && !exchange.completed_by.includes(peerId);
}

/** A gift has one item. A swap has two, and the one that `userId` gets comes first. */
export function listExchangeItems(
  exchange: Exchange,
  userId: string,
): [ExchangeItem] | [ExchangeItem, ExchangeItem] {
  const giverId = exchange.kind === 'requested_gift' ? exchange.receiver_id : exchange.proposer_id;
  const isGiver = giverId === userId;
  const giveItem = { id: exchange.give_item_id, book: exchange.give_book, isIncoming: !isGiver };
  if (!exchange.return_book) {
    return [giveItem];
  }
  const returnItem = {
    id: exchange.return_item_id,
    book: exchange.return_book,
    isIncoming: isGiver,
  };
  return isGiver ? [returnItem, giveItem] : [giveItem, returnItem];
}

/** The actions that advance the exchange, with the main one last. */
export function getNextActions(exchange: Exchange, userId: string): ExchangeAction[] {
  switch (exchange.state) {
    case 'proposed':
      return exchange.receiver_id === userId ? ['decline', 'accept'] : [];
    case 'accepted':
      return ['complete', 'setMeeting'];
    case 'meeting_set':
      return ['changeMeeting', 'complete'];
    case 'completed_one':
      return exchange.completed_by.includes(userId) ? [] : ['complete'];
    case 'completed':
      return exchange.can_rate ? ['rate'] : [];
    case 'declined':
    case 'cancelled':
      return [];
  }
}

export function canCancelExchange(exchange: Exchange, userId: string): boolean {
  const isOwnProposal = exchange.state === 'proposed' && exchange.proposer_id === userId;
  return isOwnProposal || isExchangeAgreed(exchange);
}
