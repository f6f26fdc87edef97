import type { IMessage } from 'react-native-gifted-chat';

import type { Message, NewMessageRequest } from '@/api/generated';
import type { OutboxEntry } from '@/outbox/Outbox';

export type UnsentEntry = OutboxEntry<NewMessageRequest>;

/** A row of the chat: a stored message, or one that is still in the outbox. */
export type TimelineItem = IMessage &
  (
    | { message: Message; unsentEntry?: undefined }
    | { message?: undefined; unsentEntry: UnsentEntry }
  );

const NO_SENDER_ID = '';

// One item for each message object keeps the props of memoized rows stable.
const itemsByMessage = new WeakMap<Message, TimelineItem>();

function getStoredItem(message: Message): TimelineItem {
  let item = itemsByMessage.get(message);
  if (!item) {
    item = {
      _id: message.id,
      text: message.body,
      createdAt: Date.parse(message.created_at),
      user: { _id: message.sender_id ?? NO_SENDER_ID },
      message,
    };
    itemsByMessage.set(message, item);
  }
  return item;
}

function buildUnsentItem(unsentEntry: UnsentEntry, userId: string): TimelineItem {
  return {
    _id: unsentEntry.payload.id,
    text: unsentEntry.payload.body,
    createdAt: new Date(unsentEntry.createdAt),
    user: { _id: userId },
    unsentEntry,
  };
}

/** Lists the rows newest first. A message that the server has stored hides its outbox entry. */
export function buildTimeline(
  messages: Message[],
  unsentEntries: UnsentEntry[],
  userId: string,
): TimelineItem[] {
  const unsentItems = unsentEntries
    .filter((entry) => !messages.some((message) => message.id === entry.payload.id))
    .map((entry) => buildUnsentItem(entry, userId))
    .reverse();
  return [...unsentItems, ...messages.map(getStoredItem)];
}

// A bubble shows its time when the next message is at least this much later.
const GROUP_INTERVAL_MS = 15 * 60 * 1000;

export function isLastInGroup(item: TimelineItem, nextItem: Partial<TimelineItem> = {}): boolean {
  return (
    nextItem.createdAt === undefined ||
    Number(nextItem.createdAt) - Number(item.createdAt) >= GROUP_INTERVAL_MS
  );
}

/** Only the latest card that sets an exchange's meeting shows the map. */
export function findLatestMeetingCardId(
  messages: Message[],
  exchangeId: string,
): string | undefined {
  return messages.find(
    ({ type, payload }) => type === 'meeting' && payload?.exchange_id === exchangeId,
  )?.id;
}
