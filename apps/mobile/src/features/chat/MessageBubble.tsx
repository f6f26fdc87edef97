import { memo } from 'react';
import { View } from 'react-native';

import type { Message } from '@/api/generated';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/metrics';

import { REMOVED_MESSAGE_TEXT } from './chatText';
import type { TimelineItem } from './timeline';
import { UnsentStatus } from './UnsentStatus';

interface MessageBubbleProps {
  item: TimelineItem;
  isOwn: boolean;
  hasTime: boolean;
  isChatOpen: boolean;
  deliveryStatus?: 'sent' | 'read';
  onOpenMenu: (message: Message) => void;
}

export const MessageBubble = memo(function MessageBubble({
  item: { text, message, unsentEntry },
  isOwn,
  hasTime,
  isChatOpen,
  deliveryStatus,
  onOpenMenu,
}: MessageBubbleProps) {
  const styles = useStyles();

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {message?.is_removed ? (
        <Text variant="caption">{REMOVED_MESSAGE_TEXT}</Text>
      ) : (
        <Touchable
          accessibilityHint={`${isOwn ? 'Sent' : 'Received'} message. Hold for options.`}
          onLongPress={message && (() => onOpenMenu(message))}
          style={[styles.bubble, isOwn ? styles.ownBubble : styles.peerBubble]}
        >
          <Text color={isOwn ? 'onAccent' : 'textPrimary'}>{text}</Text>
        </Touchable>
      )}
      {unsentEntry && <UnsentStatus entry={unsentEntry} isChatOpen={isChatOpen} />}
      {message && hasTime && (
        <Text variant="mono">{joinDetails([formatTime(message.created_at), deliveryStatus])}</Text>
      )}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: { alignItems: 'flex-start', gap: spacing.xs, paddingVertical: spacing.xs },
  ownRow: { alignItems: 'flex-end' },
  bubble: { maxWidth: '80%', paddingHorizontal: 14, paddingVertical: 9, borderRadius: 20 },
  ownBubble: { borderBottomRightRadius: 6, backgroundColor: colors.accent },
  peerBubble: { borderBottomLeftRadius: 6, backgroundColor: colors.raised },
}));
