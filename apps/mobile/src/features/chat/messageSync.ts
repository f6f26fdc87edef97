import type { Message } from '@/api/generated';

/** Bounds the requests of one sync. Older history then loads on scroll instead. */
export const MAX_SYNC_PAGE_COUNT = 6;

/** One conversation's messages. Every list here is ordered newest first. */
export interface MessageSource {
  getMessages: () => Message[];
  setMessages: (messages: Message[]) => void;
  /** Fetches the newest messages with a sequence below `beforeSequence`, if that is given. */
  fetchPage: (beforeSequence?: number) => Promise<Message[]>;
}

/** Keeps the identity of each unchanged message, so that its memoized row does not render. */
export function mergeMessages(messages: Message[], incomingMessages: Message[]): Message[] {
  const messagesBySequence = new Map(messages.map((message) => [message.sequence, message]));
  const changedMessages = incomingMessages.filter((message) => {
    const storedMessage = messagesBySequence.get(message.sequence);
    return !storedMessage || (message.is_removed && !storedMessage.is_removed);
  });
  if (changedMessages.length === 0) {
    return messages;
  }

  changedMessages.forEach((message) => messagesBySequence.set(message.sequence, message));
  return [...messagesBySequence.values()].sort((left, right) => right.sequence - left.sequence);
}

/** Returns the sequence just above the newest gap, or undefined if the sequences are contiguous. */
export function findSequenceAboveGap(messages: Message[]): number | undefined {
  return messages.find((message, index) => {
    const olderMessage = messages[index + 1];
    return olderMessage !== undefined && olderMessage.sequence !== message.sequence - 1;
  })?.sequence;
}

export function hasEarlierMessages(messages: Message[]): boolean {
  return (messages.at(-1)?.sequence ?? 1) > 1;
}

async function storePage(source: MessageSource, beforeSequence?: number): Promise<void> {
  const page = await source.fetchPage(beforeSequence);
  // Read after the request: live messages can arrive while it is in flight.
  source.setMessages(mergeMessages(source.getMessages(), page));
}

/** Leaves the source with a contiguous run of messages that ends at the server's newest one. */
export async function syncMessages(source: MessageSource): Promise<void> {
  await storePage(source);

  for (let pageCount = 1; ; pageCount += 1) {
    const sequenceAboveGap = findSequenceAboveGap(source.getMessages());
    if (sequenceAboveGap === undefined) {
      return;
    }
    if (pageCount === MAX_SYNC_PAGE_COUNT) {
      source.setMessages(
        source.getMessages().filter(({ sequence }) => sequence >= sequenceAboveGap),
      );
      return;
    }
    await storePage(source, sequenceAboveGap);
  }
}

export async function loadEarlierMessages(source: MessageSource): Promise<void> {
  await storePage(source, source.getMessages().at(-1)?.sequence);
}
