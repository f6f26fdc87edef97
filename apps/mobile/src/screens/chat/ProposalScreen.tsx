import { useConversation } from '@/api/hooks/conversations';
import { QueryScreen } from '@/features/chat/QueryScreen';
import { ProposalForm } from '@/features/exchanges/proposals/ProposalForm';
import type { RootScreenProps } from '@/navigation/types';

export function ProposalScreen({ route: { params } }: RootScreenProps<'Proposal'>) {
  return (
    <QueryScreen query={useConversation(params.conversationId)} variant="modal">
      {(conversation) => <ProposalForm conversation={conversation} initialDraft={params.draft} />}
    </QueryScreen>
  );
}
