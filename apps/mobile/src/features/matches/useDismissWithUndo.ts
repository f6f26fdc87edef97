import { useCallback } from 'react';

import { isNotFoundError } from '@/api/errors';
import { useDismissMatch, useRestoreMatch } from '@/api/hooks/matches';
import { showErrorToast } from '@/api/showErrorToast';
import { showToast } from '@/components/toast';

function showFailure(error: unknown): void {
  // A match that no longer exists disappears with the refetch, which is what the user asked for.
  if (!isNotFoundError(error)) {
    showErrorToast(error);
  }
}

export function useDismissWithUndo(): (userId: string) => void {
  const { mutateAsync: dismissMatch } = useDismissMatch();
  const { mutateAsync: restoreMatch } = useRestoreMatch();

  return useCallback(
    (userId) => {
      const undo = () => void restoreMatch(userId).catch(showFailure);
      dismissMatch(userId).then(
        () => showToast('Match dismissed', { action: { label: 'Undo', onPress: undo } }),
        showFailure,
      );
    },
    [dismissMatch, restoreMatch],
  );
}
