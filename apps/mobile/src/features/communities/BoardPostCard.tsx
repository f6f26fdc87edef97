import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BoardPost } from '@/api/generated';
import { removeBoardPost } from '@/api/hooks/communities';
import { useCurrentUserId } from '@/auth/sessionStore';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { BookRow } from '@/features/books/BookRow';
import { useOpenChat } from '@/features/chat/useOpenChat';
import { HiddenPostNotice } from '@/features/posts/HiddenPostNotice';
import { PostByline } from '@/features/posts/PostByline';
import { PostMenu } from '@/features/posts/PostMenu';
import { UserAvatar } from '@/features/users/UserAvatar';
import { coverWidths, spacing } from '@/theme/metrics';

import { POST_KIND_LABELS } from './labels';

const KIND_TONES = { seeking: 'info', have: 'success' } as const;

interface BoardPostCardProps {
  post: BoardPost;
  communityId: string;
  canModerate: boolean;
}

export const BoardPostCard = memo(function BoardPostCard({
  post,
  communityId,
  canModerate,
}: BoardPostCardProps) {
  const navigation = useNavigation();
  const openChat = useOpenChat();
  const { author, book } = post;
  const isOwnPost = useCurrentUserId() === author.id;

  return (
    <Card role="article" style={styles.card}>
      <View style={styles.row}>
        <UserAvatar user={author} size={28} />
        <PostByline author={author} createdAt={post.created_at} />
        <Badge label={POST_KIND_LABELS[post.kind]} tone={KIND_TONES[post.kind]} />
        <PostMenu
          key={post.id}
          post={post}
          targetType="board_post"
          canModerate={canModerate}
          onDelete={() => removeBoardPost(communityId, post.id)}
        />
      </View>
      <Text selectable>{post.text}</Text>
      {post.is_hidden && <HiddenPostNotice />}
      {(book || !isOwnPost) && (
        <View style={styles.row}>
          <View style={styles.book}>
            {book && (
              <BookRow
                book={book}
                coverWidth={coverWidths.thumbnail}
                onPress={() => navigation.navigate('BookThread', { bookId: book.id })}
              />
            )}
          </View>
          {!isOwnPost && (
            <Button
              label="Message"
              accessibilityLabel={`Message ${author.display_name}`}
              variant="secondary"
              size="small"
              onPress={() => openChat(author.id)}
            />
          )}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // Cancels the row's own padding; the card has its own.
  book: { flex: 1, marginVertical: -10 },
});
