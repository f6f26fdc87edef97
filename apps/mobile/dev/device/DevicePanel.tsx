import type { CSSProperties } from 'react';
import { useStore } from 'zustand';

import { scanBarcode } from './camera';
import {
  activityStore,
  PERMISSION_SETTINGS,
  type PermissionName,
  settingsStore,
} from './deviceState';
import { pressNotification } from './localNotifications';

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['cameraPermission', 'Camera'],
  ['locationPermission', 'Location'],
  ['notificationPermission', 'Notifications'],
];

function submitBarcode(form: FormData): void {
  scanBarcode(String(form.get('barcode')));
}

function updatePosition(text: string): void {
  const [lat = NaN, lng = NaN] = text.split(',').map(parseFloat);
  const isValid = Number.isFinite(lat) && Number.isFinite(lng);
  settingsStore.setState({ position: isValid ? { lat, lng } : null });
}

/** Lets a person operate the simulated device. */
export function DevicePanel() {
  const settings = useStore(settingsStore);
  const { isCameraActive, notifications, badgeCount, events } = useStore(activityStore);

  return (
    <aside style={panelStyle}>
      <strong>Simulated device</strong>
      <form action={submitBarcode}>
        <input
          name="barcode"
          aria-label="Simulated barcode"
          defaultValue="9780141441146"
          size={15}
        />{' '}
        <button disabled={!isCameraActive}>Show to camera</button>
      </form>
      <label>
        <input
          type="checkbox"
          checked={settings.hasCamera}
          onChange={({ target }) => settingsStore.setState({ hasCamera: target.checked })}
        />{' '}
        Has a camera
      </label>
      {PERMISSION_LABELS.map(([name, label]) => (
        <label key={name}>
          {label}{' '}
          <select
            value={settings[name]}
            onChange={({ target }) => settingsStore.setState({ [name]: target.value })}
          >
            {PERMISSION_SETTINGS.map((setting) => (
              <option key={setting}>{setting}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Position{' '}
        <input
          placeholder="latitude, longitude"
          defaultValue={
            settings.position ? `${settings.position.lat}, ${settings.position.lng}` : ''
          }
          onChange={({ target }) => updatePosition(target.value)}
        />
      </label>
      <span>App icon badge: {badgeCount}</span>
      {notifications.map((notification) => (
        <button key={notification.id} onClick={() => pressNotification(notification)}>
          {notification.title}: {notification.body}
        </button>
      ))}
      <code>{events.at(-1)}</code>
    </aside>
  );
}

const panelStyle: CSSProperties = {
  position: 'fixed',
  top: 16,
  right: 16,
  display: 'grid',
  gap: 8,
  width: 250,
  padding: 12,
  borderRadius: 12,
  background: '#1a1a1e',
  color: '#f2f2f2',
  colorScheme: 'dark',
  font: '13px system-ui',
};
