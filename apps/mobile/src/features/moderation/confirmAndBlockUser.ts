import { blockUser, type UserIdentity } from '@/api/generated';
import { refetchServerData } from '@/api/queryClient';
import { showErrorToast } from '@/api/showErrorToast';
import { requestConfirmation } from '@/components/confirmation';
import { showToast } from '@/components/toast';
import { getFirstName } from '@/lib/text';

export type BlockTarget = Pick<UserIdentity, 'id' | 'display_name'>;

export async function confirmAndBlockUser(
  user: BlockTarget,
  onBlocked?: () => void,
): Promise<void> {
  const firstName = getFirstName(user.display_name);
  const isConfirmed = await requestConfirmation({
    title: `Block ${firstName}?`,
    message:
      "You won't see each other's books or posts, and neither of you can send messages. " +
      'Open exchanges between you are cancelled. You can unblock them from your profile.',
    confirmLabel: 'Block',
    isDestructive: true,
  });
  if (!isConfirmed) {
    return;
  }

  try {
    await blockUser({ path: { user_id: user.id } });
  } catch (error) {
    showErrorToast(error);
    return;
  }
  onBlocked?.();
  showToast(`${firstName} is blocked`);
  // A block changes nearly every list.
  refetchServerData();
}
