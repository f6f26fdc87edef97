import type { Conversation } from '@/api/generated';
import { useUnblockUser } from '@/api/hooks/blocks';
import { showErrorToast } from '@/api/showErrorToast';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';

import { getPeerName } from './chatText';

export function ClosedChatNotice({
  conversation: { peer, status },
}: {
  conversation: Conversation;
}) {
  const unblockMutation = useUnblockUser();
  const peerName = getPeerName(peer);

  if (status !== 'blocked') {
    return (
      <Text color="textSecondary" align="center">
        {peer.is_deleted
          ? 'This reader has deleted their account.'
          : 'You can no longer message this reader.'}
      </Text>
    );
  }

  const unblockPeer = () =>
    unblockMutation.mutate(peer.id, {
      onSuccess: () => showToast(`${peerName} is unblocked`),
      onError: showErrorToast,
    });

  return (
    <>
      <Text color="textSecondary" align="center">
        You blocked {peerName}.
      </Text>
      <Button
        label="Unblock"
        variant="secondary"
        size="medium"
        isBusy={unblockMutation.isPending}
        onPress={unblockPeer}
      />
    </>
  );
}
