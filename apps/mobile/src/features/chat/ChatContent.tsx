import { useMemo, useRef } from 'react';

import type { Conversation, Exchange, Message } from '@/api/generated';
import { useExchanges } from '@/api/hooks/exchanges';
import { useMessages } from '@/api/hooks/messages';
import { useCurrentUserId } from '@/auth/sessionStore';
import { QueryStateView } from '@/components/QueryStateView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { isExchangeOpen } from '@/features/exchanges/exchangeRules';
import type { ProposalPrefill } from '@/features/exchanges/proposals/proposalDraft';
import { SuggestedProposal } from '@/features/exchanges/proposals/SuggestedProposal';
import { useRatingPrompt } from '@/features/ratings/useRatingPrompt';
import { useOutboxEntries } from '@/outbox/useOutboxEntries';
import { useNotificationSuppression } from '@/push/visibleSubject';

import { ChatComposer } from './ChatComposer';
import { ChatHeader } from './ChatHeader';
import { ChatMenu } from './ChatMenu';
import { ChatSkeleton } from './ChatSkeleton';
import { ChatToolbar } from './ChatToolbar';
import { ClosedChatNotice } from './ClosedChatNotice';
import { EmptyChat } from './EmptyChat';
import { messageOutbox } from './messageOutbox';
import { MessageTimeline, type TimelineRef } from './MessageTimeline';
import { buildTimeline } from './timeline';
import { useReadMarker } from './useReadMarker';

const NO_MESSAGES: Message[] = [];
const NO_EXCHANGES: Exchange[] = [];

interface ChatContentProps {
  conversation: Conversation;
  prefill?: ProposalPrefill;
}

export function ChatContent({ conversation, prefill }: ChatContentProps) {
  const userId = useCurrentUserId();
  const listRef = useRef<TimelineRef['current']>(null);
  const messagesQuery = useMessages(conversation.id);
  const messages = messagesQuery.data ?? NO_MESSAGES;
  const exchanges = useExchanges(conversation.id).data ?? NO_EXCHANGES;
  const outboxEntries = useOutboxEntries(messageOutbox);
  const items = useMemo(() => {
    const entries = outboxEntries.filter(
      ({ payload }) => payload.conversation_id === conversation.id,
    );
    return buildTimeline(messages, entries, userId);
  }, [conversation.id, messages, outboxEntries, userId]);

  useReadMarker(conversation, messages);
  useRatingPrompt(exchanges);
  useNotificationSuppression(conversation.id);

  const footer = (
    <>
      {prefill && (
        <SuggestedProposal
          key={`${prefill.ownItemId}:${prefill.peerItemId}`}
          conversationId={conversation.id}
          prefill={prefill}
          exchanges={exchanges}
        />
      )}
      <ChatComposer
        conversationId={conversation.id}
        currentExchange={exchanges.find(isExchangeOpen)}
        onSent={() => listRef.current?.scrollToOffset({ offset: 0 })}
      />
    </>
  );

  return (
    <ScreenLayout
      variant="pushed"
      headerContent={<ChatHeader conversation={conversation} />}
      actions={!conversation.peer.is_deleted && <ChatMenu conversation={conversation} />}
      toolbar={<ChatToolbar exchanges={exchanges} peer={conversation.peer} />}
      footer={
        conversation.status === 'open' ? footer : <ClosedChatNotice conversation={conversation} />
      }
    >
      {items.length > 0 ? (
        <MessageTimeline
          conversation={conversation}
          items={items}
          messages={messages}
          exchanges={exchanges}
          listRef={listRef as TimelineRef}
        />
      ) : (
        <QueryStateView query={messagesQuery} loadingView={<ChatSkeleton />}>
          {() => <EmptyChat conversation={conversation} />}
        </QueryStateView>
      )}
    </ScreenLayout>
  );
}
