import { messageOutbox } from '@/features/chat/messageOutbox';
import { libraryOutbox } from '@/features/library/libraryOutbox';

import type { Outbox } from './Outbox';

type RegisteredOutbox = Pick<
  Outbox<unknown>,
  'open' | 'close' | 'flush' | 'discardAll' | 'getEntries'
>;

/** Each area has its own queue, so that a slow photo upload does not delay a message. */
export const OUTBOXES: RegisteredOutbox[] = [libraryOutbox, messageOutbox];

export function flushOutboxes(): void {
  OUTBOXES.forEach((outbox) => void outbox.flush());
}

export function countUnsentEntries(): number {
  return OUTBOXES.reduce((count, outbox) => count + outbox.getEntries().length, 0);
}
