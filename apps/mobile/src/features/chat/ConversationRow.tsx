import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import type { Conversation } from '@/api/generated';
import { useCurrentUserId } from '@/auth/sessionStore';
import { Badge } from '@/components/Badge';
import { PendingLabel } from '@/components/PendingLabel';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { BookCover } from '@/features/books/BookCover';
import { getExchangeBadge } from '@/features/exchanges/exchangeBadge';
import { listExchangeItems } from '@/features/exchanges/exchangeRules';
import { UserAvatar } from '@/features/users/UserAvatar';
import { formatListTimestamp } from '@/lib/dates';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';

import { formatMessagePreview } from './chatText';
import type { UnsentEntry } from './timeline';

interface ConversationRowProps {
  conversation: Conversation;
  /** The conversation's latest message that is still in the outbox. */
  unsentEntry?: UnsentEntry;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  unsentEntry,
}: ConversationRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const userId = useCurrentUserId();
  const { peer, exchange, unread_count: unreadCount } = conversation;
  const timestamp = unsentEntry?.createdAt ?? conversation.last_message?.created_at;

  return (
    <Touchable
      onPress={() => navigation.navigate('Chat', { conversationId: conversation.id })}
      style={styles.row}
    >
      <UserAvatar user={peer} size={48} isPressable={false} />
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
            {peer.display_name}
          </Text>
          {timestamp ? <Text variant="mono">{formatListTimestamp(timestamp)}</Text> : null}
          {unreadCount > 0 && (
            <View role="img" aria-label={`${unreadCount} unread`} style={styles.unreadMark}>
              <Text variant="badge" color="onAccent">
                {unreadCount > 99 ? '99+' : unreadCount}
              </Text>
            </View>
          )}
        </View>
        <Text
          color={unreadCount > 0 ? 'textPrimary' : 'textSecondary'}
          numberOfLines={1}
          style={styles.preview}
        >
          {unsentEntry ? `You: ${unsentEntry.payload.body}` : formatMessagePreview(conversation)}
        </Text>
        {(exchange ?? unsentEntry) && (
          <View style={styles.line}>
            {exchange && <Badge {...getExchangeBadge(exchange, userId)} />}
            {unsentEntry?.status === 'pending' && <PendingLabel />}
            {unsentEntry?.status === 'failed' && <Badge label="Not sent" tone="danger" />}
          </View>
        )}
      </View>
      {exchange && <BookCover book={listExchangeItems(exchange, userId)[0].book} width={40} />}
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 14 },
  content: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  preview: { fontSize: 14, lineHeight: 20 },
  unreadMark: {
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
