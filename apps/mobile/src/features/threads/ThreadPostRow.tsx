import { useRecyclingState } from '@shopify/flash-list';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThreadPost } from '@/api/generated';
import { removeThreadPost } from '@/api/hooks/threads';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { HiddenPostNotice } from '@/features/posts/HiddenPostNotice';
import { PostByline } from '@/features/posts/PostByline';
import { PostMenu } from '@/features/posts/PostMenu';
import { UserAvatar } from '@/features/users/UserAvatar';
import { spacing } from '@/theme/metrics';

interface ThreadPostRowProps {
  post: ThreadPost;
  bookId: string;
}

export const ThreadPostRow = memo(function ThreadPostRow({ post, bookId }: ThreadPostRowProps) {
  // Reset when the row is recycled, or revealing one spoiler would reveal another.
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [post.id]);

  return (
    <View style={styles.row}>
      <UserAvatar user={post.author} size={36} />
      <View style={styles.content}>
        <View style={styles.byline}>
          <PostByline author={post.author} createdAt={post.created_at} />
          <PostMenu
            key={post.id}
            post={post}
            targetType="thread_post"
            onDelete={() => removeThreadPost(bookId, post.id)}
          />
        </View>
        {post.is_spoiler && !isRevealed ? (
          <View style={styles.spoiler}>
            <Chip label="Spoiler. Tap to show" icon={EyeOff} onPress={() => setIsRevealed(true)} />
          </View>
        ) : (
          <Text selectable>{post.text}</Text>
        )}
        {post.is_hidden && <HiddenPostNotice />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: spacing.xs },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spoiler: { alignItems: 'flex-start' },
});
