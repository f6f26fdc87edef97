import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Part of every key. Increase it when a stored value changes shape incompatibly; values of other
 * versions are then never read, and are removed at the next start.
 */
export const STORAGE_FORMAT_VERSION = 1;

const KEY_PREFIX = 'account/';
const VERSION_PREFIX = `${KEY_PREFIX}v${STORAGE_FORMAT_VERSION}/`;

// Android cannot read a row above about 2 MB, and one UTF-16 code unit takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 500_000;
const CHUNK_SUFFIX = /#\d+$/;
const ENDS_WITH_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

function buildStorageKey(userId: string, key: string): string {
  return `${VERSION_PREFIX}${userId}/${key}`;
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive conversion to UTF-8.
    if (ENDS_WITH_HIGH_SURROGATE.test(text.charAt(end - 1))) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

async function removeStorageKeys(isRemoved: (storageKey: string) => boolean): Promise<void> {
  const storageKeys = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeMany(storageKeys.filter(isRemoved));
}

/** Stores `value` as JSON in one transaction: the chunk count under `key`, and the chunks beside it. */
export async function writeAccountValue(
  userId: string,
  key: string,
  value: unknown,
): Promise<void> {
  const storageKey = buildStorageKey(userId, key);
  const chunks = splitIntoChunks(JSON.stringify(value));
  await AsyncStorage.setMany({
    [storageKey]: String(chunks.length),
    ...Object.fromEntries(chunks.map((chunk, index) => [`${storageKey}#${index}`, chunk])),
  });
}

/** Returns null for a missing or damaged value. */
export async function readAccountValue<Value>(userId: string, key: string): Promise<Value | null> {
  const storageKey = buildStorageKey(userId, key);
  const chunkCount = Number(await AsyncStorage.getItem(storageKey));
  if (!chunkCount) {
    return null;
  }
  const chunkKeys = Array.from({ length: chunkCount }, (_, index) => `${storageKey}#${index}`);
  const chunks = await AsyncStorage.getMany(chunkKeys);
  try {
    return JSON.parse(chunkKeys.map((chunkKey) => chunks[chunkKey]).join('')) as Value;
  } catch {
    return null;
  }
}

export async function listAccountKeys(userId: string): Promise<string[]> {
  const accountPrefix = buildStorageKey(userId, '');
  const storageKeys = await AsyncStorage.getAllKeys();
  return storageKeys
    .filter((storageKey) => storageKey.startsWith(accountPrefix) && !CHUNK_SUFFIX.test(storageKey))
    .map((storageKey) => storageKey.slice(accountPrefix.length));
}

export function removeAccountValues(
  userId: string,
  isRemoved: (key: string) => boolean,
): Promise<void> {
  const accountPrefix = buildStorageKey(userId, '');
  return removeStorageKeys(
    (storageKey) =>
      storageKey.startsWith(accountPrefix) &&
      isRemoved(storageKey.slice(accountPrefix.length).replace(CHUNK_SUFFIX, '')),
  );
}

export function removeOtherFormatVersions(): Promise<void> {
  return removeStorageKeys(
    (storageKey) => storageKey.startsWith(KEY_PREFIX) && !storageKey.startsWith(VERSION_PREFIX),
  );
}
