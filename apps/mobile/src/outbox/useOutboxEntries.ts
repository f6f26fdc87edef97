import { useStore } from 'zustand';

import type { Outbox, OutboxEntry } from './Outbox';

export function useOutboxEntries<Payload>(outbox: Outbox<Payload>): OutboxEntry<Payload>[] {
  return useStore(outbox.store, (state) => state.entries);
}
