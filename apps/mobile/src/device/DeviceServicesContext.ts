import { createContext, useContext } from 'react';

import type { DeviceServices } from './deviceServices';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = useContext(DeviceServicesContext);
  if (services === null) {
    throw new Error('useDeviceServices must be called inside DeviceServicesContext');
  }
  return services;
}
