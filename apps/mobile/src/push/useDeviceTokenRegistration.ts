import { useEffect } from 'react';

import { useDeviceServices } from '@/device/DeviceServicesContext';
import type { SecureStorage } from '@/device/secureStorage';
import { generateUuid } from '@/lib/uuid';
import { useIsSocketConnected } from '@/realtime/socket';

const DEVICE_TOKEN_KEY = 'deviceToken';

async function loadDeviceToken(secureStorage: SecureStorage): Promise<string> {
  const storedToken = await secureStorage.getItem(DEVICE_TOKEN_KEY);
  if (storedToken !== null) {
    return storedToken;
  }
  const token = generateUuid();
  await secureStorage.setItem(DEVICE_TOKEN_KEY, token);
  return token;
}

/** Registers at every connection, which also retries a registration that failed. */
export function useDeviceTokenRegistration(): void {
  const { push, secureStorage } = useDeviceServices();
  const isSocketConnected = useIsSocketConnected();

  useEffect(() => {
    if (isSocketConnected) {
      void Promise.allSettled([
        loadDeviceToken(secureStorage).then((token) => push.register(token)),
      ]);
    }
  }, [isSocketConnected, push, secureStorage]);
}
