import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '@/api/generated';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { UserAvatar } from '@/features/users/UserAvatar';
import { UserStatsLine } from '@/features/users/UserStatsLine';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

export function ChatHeader({ conversation: { peer, status } }: { conversation: Conversation }) {
  const navigation = useNavigation();
  const isProfileVisible = status === 'open';
  const content = (
    <View style={styles.row}>
      <UserAvatar user={peer} isPressable={false} />
      <View style={styles.text}>
        <Text variant="rowTitle" role="heading" numberOfLines={1}>
          {peer.display_name}
        </Text>
        {isProfileVisible && <UserStatsLine user={peer} hasExchangeCount={false} />}
      </View>
    </View>
  );

  if (!isProfileVisible) {
    return content;
  }
  return (
    <Touchable onPress={() => navigation.navigate('UserProfile', { userId: peer.id })}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
