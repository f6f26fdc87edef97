import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { useOpenChat } from '@/features/chat/useOpenChat';
import { UserAvatar } from '@/features/users/UserAvatar';
import { getFirstName } from '@/lib/text';
import { radii, spacing } from '@/theme/metrics';

import type { LivePresence } from './useLivePresences';

export const PRESENCE_CARD_SIZE = { width: 104, height: 122 };

export function PresenceCard({ presence: { user, isLive } }: { presence: LivePresence }) {
  const openChat = useOpenChat();

  return (
    <Card isPadded={false} style={styles.card}>
      <UserAvatar user={user} size={44} isLive={isLive} />
      <View
        accessible
        role="group"
        aria-label={isLive ? `${user.display_name}, live` : user.display_name}
        style={styles.name}
      >
        <Text variant="control" align="center" numberOfLines={1}>
          {getFirstName(user.display_name)}
        </Text>
      </View>
      <TextLink
        label="Message"
        accessibilityLabel={`Message ${user.display_name}`}
        onPress={() => openChat(user.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minWidth: PRESENCE_CARD_SIZE.width,
    maxWidth: 150,
    minHeight: PRESENCE_CARD_SIZE.height,
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
  },
  name: { alignSelf: 'stretch', marginTop: 6, marginBottom: -6 },
});
