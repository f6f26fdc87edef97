import type { NewMessageRequest } from '@/api/generated';
import { storeMessage } from '@/api/hooks/messages';
import { Outbox } from '@/outbox/Outbox';
import { emitClientEvent } from '@/realtime/socket';

export const messageOutbox = new Outbox<NewMessageRequest>({
  name: 'messages',
  send: async (payload) => storeMessage(await emitClientEvent('message:send', payload)),
});
