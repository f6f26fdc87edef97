import { generateUuid } from './uuid';

interface StringStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export async function getOrCreateUuid(storage: StringStorage, key: string): Promise<string> {
  const storedUuid = await storage.getItem(key);
  if (storedUuid !== null) {
    return storedUuid;
  }
  const uuid = generateUuid();
  await storage.setItem(key, uuid);
  return uuid;
}
