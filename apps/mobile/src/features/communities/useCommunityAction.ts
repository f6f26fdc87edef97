import { useCommunityWrite } from '@/api/hooks/communities';
import { showErrorToast } from '@/api/showErrorToast';
import { requestConfirmation } from '@/components/confirmation';
import { showToast } from '@/components/toast';

export interface CommunityAction {
  confirmation?: Parameters<typeof requestConfirmation>[0];
  sendRequest: () => Promise<unknown>;
  successText: string;
}

interface CommunityActionRunner {
  runAction: (action: CommunityAction) => void;
  isRunning: boolean;
}

/** Confirms an action if it asks for that, sends it, and reports the outcome in a toast. */
export function useCommunityAction(communityId: string): CommunityActionRunner {
  const { mutateAsync, isPending } = useCommunityWrite(communityId);

  async function confirmAndSend({ confirmation, sendRequest, successText }: CommunityAction) {
    if (confirmation && !(await requestConfirmation(confirmation))) {
      return;
    }
    await mutateAsync(sendRequest).then(() => showToast(successText), showErrorToast);
  }

  return { runAction: (action) => void confirmAndSend(action), isRunning: isPending };
}
