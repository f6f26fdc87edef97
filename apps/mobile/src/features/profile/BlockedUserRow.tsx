import type { Block } from '@/api/generated';
import { useUnblockUser } from '@/api/hooks/blocks';
import { showErrorToast } from '@/api/showErrorToast';
import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/confirmation';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/toast';
import { UserAvatar } from '@/features/users/UserAvatar';
import { formatDate } from '@/lib/dates';

export function BlockedUserRow({ block: { user, created_at } }: { block: Block }) {
  const unblockMutation = useUnblockUser();

  const confirmUnblock = async () => {
    const isConfirmed = await requestConfirmation({
      title: `Unblock ${user.display_name}?`,
      message: "You'll see each other's books and posts, and can message again.",
      confirmLabel: 'Unblock',
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await unblockMutation.mutateAsync(user.id);
      showToast(`${user.display_name} is unblocked`);
    } catch (error) {
      showErrorToast(error);
    }
  };

  return (
    <ListRow
      leading={<UserAvatar user={user} isPressable={false} />}
      title={user.display_name}
      subtitle={`Since ${formatDate(created_at)}`}
      trailing={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${user.display_name}`}
          variant="secondary"
          size="small"
          isBusy={unblockMutation.isPending}
          onPress={() => void confirmUnblock()}
        />
      }
    />
  );
}
