/** `denied` means that only the system settings can grant the permission. */
export type PermissionStatus = 'not-determined' | 'granted' | 'denied';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt and resolves to whether the permission is granted. */
  request(): Promise<boolean>;
}
