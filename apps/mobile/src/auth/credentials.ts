import type { TokenPair } from '@/api/generated';
import type { SecureStorage } from '@/device/secureStorage';

export const CREDENTIALS_STORAGE_KEY = 'credentials';

export interface Credentials {
  userId: string;
  access: string;
  refresh: string;
}

let storage: SecureStorage;
let credentials: Credentials | null = null;

export function getCredentials(): Credentials | null {
  return credentials;
}

export async function loadCredentials(secureStorage: SecureStorage): Promise<Credentials | null> {
  storage = secureStorage;
  try {
    const storedValue = await storage.getItem(CREDENTIALS_STORAGE_KEY);
    credentials = storedValue === null ? null : (JSON.parse(storedValue) as Credentials);
  } catch {
    // A keychain entry can become unreadable, for example after a restore onto another phone.
    credentials = null;
  }
  return credentials;
}

export async function saveCredentials({ user, access, refresh }: TokenPair): Promise<void> {
  credentials = { userId: user.id, access, refresh };
  await storage.setItem(CREDENTIALS_STORAGE_KEY, JSON.stringify(credentials));
}

export async function clearCredentials(): Promise<void> {
  credentials = null;
  await storage.removeItem(CREDENTIALS_STORAGE_KEY);
}
