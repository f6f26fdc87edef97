import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Permission, PermissionStatus } from './permissions';

interface PermissionState {
  /** Undefined until the first read completes. */
  status: PermissionStatus | undefined;
  request: () => Promise<void>;
}

/** Reads the status again on foreground, because the user can change it in the system settings. */
export function usePermission(permission: Permission): PermissionState {
  const [systemStatus, setSystemStatus] = useState<PermissionStatus>();
  const [wasRefused, setWasRefused] = useState(false);

  useEffect(() => {
    const refreshStatus = () => void permission.getStatus().then(setSystemStatus);
    refreshStatus();
    const subscription = AppState.addEventListener('change', refreshStatus);
    return () => subscription.remove();
  }, [permission]);

  async function request(): Promise<void> {
    const isGranted = await permission.request();
    setWasRefused(!isGranted);
    setSystemStatus(isGranted ? 'granted' : 'denied');
  }

  // Android still reports not-determined after one refusal.
  return {
    status: wasRefused && systemStatus === 'not-determined' ? 'denied' : systemStatus,
    request,
  };
}
