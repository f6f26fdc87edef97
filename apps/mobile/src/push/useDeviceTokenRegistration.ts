import { useEffect } from 'react';

import { useDeviceServices } from '@/device/DeviceServicesContext';
import { getOrCreateUuid } from '@/lib/storedUuid';
import { useIsSocketConnected } from '@/realtime/socket';

const DEVICE_TOKEN_KEY = 'deviceToken';

/** Registers at every connection, which also retries a registration that failed. */
export function useDeviceTokenRegistration(): void {
  const { push, secureStorage } = useDeviceServices();
  const isSocketConnected = useIsSocketConnected();

  useEffect(() => {
    if (isSocketConnected) {
      void Promise.allSettled([
        getOrCreateUuid(secureStorage, DEVICE_TOKEN_KEY).then((token) => push.register(token)),
      ]);
    }
  }, [isSocketConnected, push, secureStorage]);
}
