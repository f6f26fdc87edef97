import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { requestConfirmation } from './confirmation';

export function confirmDiscardChanges(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: "What you entered hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

interface UnsavedChangesGuard {
  /** Leaves without asking. `navigate` defaults to going back. */
  leaveScreen: (navigate?: () => void) => void;
}

export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscardChanges().then((isConfirmed) => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });

  return {
    leaveScreen: (navigate = () => navigation.goBack()) => {
      isLeavingRef.current = true;
      navigate();
    },
  };
}
