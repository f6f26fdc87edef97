import type { Exchange } from '@/api/generated';
import { Composer } from '@/components/Composer';
import { ExchangeMenu } from '@/features/exchanges/ExchangeMenu';
import { generateUuid } from '@/lib/uuid';
import { showStorageErrorToast } from '@/outbox/showStorageErrorToast';
import { useNotificationPermissionPrompt } from '@/push/useNotificationPermissionPrompt';

import { getMessageDraft, setMessageDraft } from './messageDrafts';
import { messageOutbox } from './messageOutbox';

const MAX_MESSAGE_LENGTH = 2000;

interface ChatComposerProps {
  conversationId: string;
  currentExchange?: Exchange;
  onSent: () => void;
}

export function ChatComposer({ conversationId, currentExchange, onSent }: ChatComposerProps) {
  const promptForNotifications = useNotificationPermissionPrompt();

  async function sendMessage(body: string) {
    try {
      await messageOutbox.enqueue({ id: generateUuid(), conversation_id: conversationId, body });
    } catch (error) {
      showStorageErrorToast();
      throw error;
    }
    onSent();
    promptForNotifications('messages');
  }

  return (
    <Composer
      placeholder="Message"
      maxLength={MAX_MESSAGE_LENGTH}
      initialText={getMessageDraft(conversationId)}
      onTextChange={(text) => setMessageDraft(conversationId, text)}
      onSend={sendMessage}
      leading={<ExchangeMenu conversationId={conversationId} exchange={currentExchange} />}
    />
  );
}
