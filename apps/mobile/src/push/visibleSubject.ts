import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '@/device/DeviceServicesContext';

let focusedSubjectId: string | undefined;

export function isSubjectVisible(subjectId: string): boolean {
  return subjectId === focusedSubjectId && AppState.currentState !== 'background';
}

/** While the calling screen is visible, notifications about `subjectId` are removed and not shown. */
export function useNotificationSuppression(subjectId: string | undefined): void {
  const { localNotifications } = useDeviceServices();

  useFocusEffect(
    useCallback(() => {
      if (subjectId === undefined) {
        return undefined;
      }
      const cancelNotification = () => void localNotifications.cancel(subjectId);
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') {
          cancelNotification();
        }
      });
      focusedSubjectId = subjectId;
      cancelNotification();

      return () => {
        subscription.remove();
        if (focusedSubjectId === subjectId) {
          focusedSubjectId = undefined;
        }
      };
    }, [localNotifications, subjectId]),
  );
}
