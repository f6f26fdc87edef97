import { type ComponentProps, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  type DayProps,
  disableMaintenanceNotice,
  GiftedChat,
  type MessageProps,
} from 'react-native-gifted-chat';

import type { Conversation, Exchange, Message } from '@/api/generated';
import { useLoadEarlierMessages } from '@/api/hooks/messages';
import { showErrorToast } from '@/api/showErrorToast';
import { Text } from '@/components/Text';
import { ExchangeCard } from '@/features/exchanges/cards/ExchangeCard';
import { formatDayHeading } from '@/lib/dates';
import { spacing } from '@/theme/metrics';

import { EarlierMessagesStatus } from './EarlierMessagesStatus';
import { MessageBubble } from './MessageBubble';
import { MessageMenu } from './MessageMenu';
import { hasEarlierMessages } from './messageSync';
import { findLatestMeetingCardId, isLastInGroup, type TimelineItem } from './timeline';

disableMaintenanceNotice();

export type TimelineRef = NonNullable<
  ComponentProps<typeof GiftedChat<TimelineItem>>['messagesContainerRef']
>;

interface MessageTimelineProps {
  conversation: Conversation;
  items: TimelineItem[];
  messages: Message[];
  exchanges: Exchange[];
  listRef: TimelineRef;
}

function renderDay({ createdAt }: DayProps) {
  return (
    <Text variant="label" align="center" style={styles.day}>
      {formatDayHeading(new Date(createdAt))}
    </Text>
  );
}

export function MessageTimeline({
  conversation,
  items,
  messages,
  exchanges,
  listRef,
}: MessageTimelineProps) {
  const { peer } = conversation;
  const earlierMessages = useLoadEarlierMessages(conversation.id);
  const [menu, setMenu] = useState<{ message: Message; isOpen: boolean }>();
  const openMenu = useCallback((message: Message) => setMenu({ message, isOpen: true }), []);

  const loadEarlierMessages = () => earlierMessages.mutate(undefined, { onError: showErrorToast });

  function getDeliveryStatus(message?: Message) {
    if (!message || message !== messages[0] || message.sender_id === peer.id) {
      return undefined;
    }
    return message.sequence <= conversation.peer_last_read_sequence ? 'read' : 'sent';
  }

  // GiftedChat calls this for every mounted row, so it passes memoized rows only stable props.
  function renderMessage({ currentMessage: item, nextMessage }: MessageProps<TimelineItem>) {
    const { message } = item;
    if (message?.payload) {
      const exchangeId = message.payload.exchange_id;
      return (
        <ExchangeCard
          message={message}
          payload={message.payload}
          exchange={exchanges.find(({ id }) => id === exchangeId)}
          peer={peer}
          isLatestMeeting={
            message.type === 'meeting' &&
            findLatestMeetingCardId(messages, exchangeId) === message.id
          }
        />
      );
    }
    return (
      <MessageBubble
        item={item}
        isOwn={item.user._id !== peer.id}
        hasTime={isLastInGroup(item, nextMessage)}
        isChatOpen={conversation.status === 'open'}
        deliveryStatus={getDeliveryStatus(message)}
        onOpenMenu={openMenu}
      />
    );
  }

  return (
    <>
      <GiftedChat<TimelineItem>
        messages={items}
        messagesContainerRef={listRef}
        renderMessage={renderMessage}
        renderDay={renderDay}
        isDayAnimationEnabled={false}
        // The screen's footer holds the composer, and the screen's layout avoids the keyboard.
        renderInputToolbar={() => null}
        disableKeyboardProvider
        keyboardAvoidingViewProps={{ enabled: false }}
        loadEarlierMessagesProps={{
          isAvailable: hasEarlierMessages(messages),
          isLoading: earlierMessages.isPending,
          isInfiniteScrollEnabled: !earlierMessages.isError,
          onPress: loadEarlierMessages,
        }}
        renderLoadEarlier={() => (
          <EarlierMessagesStatus
            isLoading={earlierMessages.isPending}
            onLoad={loadEarlierMessages}
          />
        )}
        listProps={{
          contentContainerStyle: styles.content,
          onEndReachedThreshold: 1,
          initialNumToRender: 16,
          windowSize: 7,
          // A new message scrolls the list only while the user is at its end.
          maintainVisibleContentPosition: { minIndexForVisible: 0, autoscrollToTopThreshold: 80 },
        }}
      />
      {menu && (
        <MessageMenu
          {...menu}
          conversation={conversation}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  day: { paddingVertical: spacing.md },
});
