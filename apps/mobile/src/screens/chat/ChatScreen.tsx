import { useConversation, useConversationId } from '@/api/hooks/conversations';
import { ChatContent } from '@/features/chat/ChatContent';
import { ChatScreenSkeleton } from '@/features/chat/ChatScreenSkeleton';
import { QueryScreen } from '@/features/chat/QueryScreen';
import type { ProposalPrefill } from '@/features/exchanges/proposals/proposalDraft';
import type { RootScreenProps } from '@/navigation/types';

export function ChatScreen({ route: { params } }: RootScreenProps<'Chat'>) {
  return 'userId' in params ? (
    <ChatByUserId userId={params.userId} prefill={params.proposal} />
  ) : (
    <ChatById conversationId={params.conversationId} />
  );
}

function ChatByUserId({ userId, prefill }: { userId: string; prefill?: ProposalPrefill }) {
  return (
    <QueryScreen
      query={useConversationId(userId)}
      variant="pushed"
      loadingView={<ChatScreenSkeleton />}
    >
      {(conversationId) => <ChatById conversationId={conversationId} prefill={prefill} />}
    </QueryScreen>
  );
}

function ChatById({
  conversationId,
  prefill,
}: {
  conversationId: string;
  prefill?: ProposalPrefill;
}) {
  return (
    <QueryScreen
      query={useConversation(conversationId)}
      variant="pushed"
      loadingView={<ChatScreenSkeleton />}
    >
      {(conversation) => (
        <ChatContent key={conversation.id} conversation={conversation} prefill={prefill} />
      )}
    </QueryScreen>
  );
}
