import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import type { UserIdentity } from '@/api/generated';
import { showErrorToast } from '@/api/showErrorToast';
import { useCurrentUserId } from '@/auth/sessionStore';
import type { SheetAction } from '@/components/ActionSheet';
import { requestConfirmation } from '@/components/confirmation';
import { MenuButton } from '@/components/MenuButton';
import { showToast } from '@/components/toast';
import { useOpenChat } from '@/features/chat/useOpenChat';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';
import { getFirstName } from '@/lib/text';
import { spacing } from '@/theme/metrics';

interface PostMenuProps {
  post: { id: string; author: UserIdentity };
  targetType: 'board_post' | 'thread_post';
  /** Whether the viewer may remove other users' posts. */
  canModerate?: boolean;
  onDelete: () => Promise<void>;
}

/** Give it `key={post.id}`: a recycled row must not keep the sheet open for another post. */
export function PostMenu({ post, targetType, canModerate = false, onDelete }: PostMenuProps) {
  const { author } = post;
  const isOwnPost = useCurrentUserId() === author.id;
  const openChat = useOpenChat();
  const safetyActions = useSafetyActions({ targetType, targetId: post.id, user: author });
  const deleteVerb = isOwnPost ? 'Delete' : 'Remove';

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      title: `${deleteVerb} this post?`,
      message: "It disappears for everyone. This can't be undone.",
      confirmLabel: deleteVerb,
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDelete().then(
        () => showToast(isOwnPost ? 'Post deleted' : 'Post removed'),
        showErrorToast,
      );
    }
  }

  const messageAction: SheetAction = {
    label: `Message ${getFirstName(author.display_name)}`,
    icon: MessageCircle,
    onPress: () => openChat(author.id),
  };
  const deleteAction: SheetAction = {
    label: `${deleteVerb} post`,
    icon: Trash,
    isDestructive: true,
    onPress: () => void confirmAndDelete(),
  };
  const actions = isOwnPost
    ? [deleteAction]
    : [messageAction, ...safetyActions, ...(canModerate ? [deleteAction] : [])];
  const title = isOwnPost ? 'Your post' : `${author.display_name}'s post`;

  return (
    <MenuButton
      label={`Options: ${title}`}
      title={title}
      actions={actions}
      variant="plain"
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // The touch target overflows the byline, so that it does not make the row taller.
  button: { marginVertical: -spacing.md, marginRight: -spacing.md, marginLeft: -spacing.sm },
});
