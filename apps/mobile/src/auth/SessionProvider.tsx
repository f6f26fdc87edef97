import { type ReactNode, useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useDeviceServices } from '@/device/DeviceServicesContext';

import { startSession } from './session';
import { useSessionStore } from './sessionStore';

/** Renders its children once the stored session, if any, is restored. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const deviceServices = useDeviceServices();
  const { showBoundary } = useErrorBoundary();
  const isRestored = useSessionStore((session) => session.isRestored);
  useEffect(() => startSession(deviceServices, showBoundary), [deviceServices, showBoundary]);

  return isRestored ? children : null;
}
