import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback } from 'react';

import { requestConfirmation } from '@/components/confirmation';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import type { Permission } from '@/device/permissions';

// The permission belongs to the installation, so this key is not stored per account.
const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

const PROMPT_TEXTS = {
  messages: {
    title: 'Know when they reply',
    message:
      'Get a notification for new messages and exchange updates. You can choose which in Settings.',
  },
  matches: {
    title: 'Know when it turns up',
    message:
      'Get a notification when a book you want is offered near you. You can choose which in Settings.',
  },
};

type PromptReason = keyof typeof PROMPT_TEXTS;

async function promptOnce(permission: Permission, reason: PromptReason): Promise<void> {
  if (
    (await permission.getStatus()) !== 'not-determined' ||
    (await AsyncStorage.getItem(HAS_PROMPTED_KEY))
  ) {
    return;
  }
  await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
  const isConfirmed = await requestConfirmation({
    ...PROMPT_TEXTS[reason],
    confirmLabel: 'Turn on notifications',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) {
    await permission.request();
  }
}

/** Explains the benefit before the system prompt, which iOS shows only once. */
export function useNotificationPermissionPrompt(): (reason: PromptReason) => void {
  const { permission } = useDeviceServices().localNotifications;
  return useCallback((reason) => void promptOnce(permission, reason), [permission]);
}
