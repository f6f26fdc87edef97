import { createRoot } from 'react-dom/client';

import { scanBarcode } from './camera';
import { DevicePanel } from './DevicePanel';
import { activityStore, settingsStore } from './deviceState';
import { pressNotification } from './localNotifications';
import { deliverPushMessage } from './pushService';

const MIN_WINDOW_WIDTH_FOR_PANEL = 900;

const devDevice = {
  configure: settingsStore.setState,
  getActivity: activityStore.getState,
  scanBarcode,
  pressNotification,
  deliverPushMessage,
};

declare global {
  interface Window {
    devDevice: typeof devDevice;
  }
}

/** Exposes the simulated device to tests as `window.devDevice`, and to people as a panel. */
export function installDeviceControls(): void {
  window.devDevice = devDevice;
  // In a wide window the preview runs the app in a phone-sized iframe.
  const { innerWidth, document } = window.top ?? window;
  if (innerWidth >= MIN_WINDOW_WIDTH_FOR_PANEL) {
    createRoot(document.body.appendChild(document.createElement('div'))).render(<DevicePanel />);
  }
}
