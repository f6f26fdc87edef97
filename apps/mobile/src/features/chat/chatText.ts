import type { Conversation, Message, Peer } from '@/api/generated';
import { formatTransition } from '@/features/exchanges/exchangeText';
import { getFirstName } from '@/lib/text';

export const REMOVED_MESSAGE_TEXT = 'This message was removed.';

export function getPeerName(peer: Peer): string {
  return peer.is_deleted ? peer.display_name : getFirstName(peer.display_name);
}

export function getSenderName(message: Message, peer: Peer): string {
  return message.sender_id === peer.id ? getPeerName(peer) : 'You';
}

export function formatMessagePreview({
  last_message: message,
  peer,
  exchange,
}: Conversation): string {
  if (!message) {
    return '';
  }
  const isFromPeer = message.sender_id === peer.id;
  if (!message.payload) {
    const text = message.is_removed ? REMOVED_MESSAGE_TEXT : message.body;
    return isFromPeer ? text : `You: ${text}`;
  }
  if (isFromPeer && message.type === 'proposal' && message.payload.exchange_id === exchange?.id) {
    const { title } = exchange.give_book;
    return {
      two_way: `Offers ${title} in a swap`,
      offered_gift: `Offers you ${title} as a gift`,
      requested_gift: `Asks for ${title} as a gift`,
    }[exchange.kind];
  }
  return formatTransition(message.payload, getSenderName(message, peer));
}
