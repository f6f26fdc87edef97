import { type AsyncStorage, createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

import { getStorageFormatVersion, migrateValue } from './storageMigrations';

// Android cannot read a row above about 2 MB, and one UTF-16 code unit takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 500_000;
const CHUNK_SUFFIX = /#\d+$/;
const ENDS_WITH_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** The row under a value's own key. Its JSON text is in the rows `<key>#0`, `<key>#1` and so on. */
interface ValueHeader {
  formatVersion: number;
  chunkCount: number;
}

// Android runs concurrent AsyncStorage calls on a thread pool, where a later one can finish first.
const mutex = new Mutex();

/** The library's default export is its legacy storage, which has no transactions on iOS. */
export function getAccountDatabase(userId: string): AsyncStorage {
  return createAsyncStorage(`account-${userId}`);
}

function runExclusive<Result>(
  userId: string,
  operation: (database: AsyncStorage) => Promise<Result>,
): Promise<Result> {
  return mutex.runExclusive(() => operation(getAccountDatabase(userId)));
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

function parseJson<Value>(text: string | null): Value | null {
  try {
    return text === null ? null : (JSON.parse(text) as Value);
  } catch {
    return null;
  }
}

async function readValue<Value>(database: AsyncStorage, key: string): Promise<Value | null> {
  const header = parseJson<ValueHeader>(await database.getItem(key));
  if (header === null) {
    return null;
  }
  const chunkKeys = Array.from({ length: header.chunkCount }, (_, index) => `${key}#${index}`);
  const chunks = await database.getMany(chunkKeys);
  const value = parseJson(chunkKeys.map((chunkKey) => chunks[chunkKey]).join(''));
  return migrateValue(key, value, header.formatVersion) as Value | null;
}

/** Stores `value` as JSON, in one transaction. */
export function writeAccountValue(userId: string, key: string, value: unknown): Promise<void> {
  const chunks = splitIntoChunks(JSON.stringify(value));
  const header: ValueHeader = {
    formatVersion: getStorageFormatVersion(),
    chunkCount: chunks.length,
  };
  return runExclusive(userId, (database) =>
    database.setMany({
      [key]: JSON.stringify(header),
      ...Object.fromEntries(chunks.map((chunk, index) => [`${key}#${index}`, chunk])),
    }),
  );
}

/** Returns the value in the current format, or null if it is missing or damaged. */
export function readAccountValue<Value>(userId: string, key: string): Promise<Value | null> {
  return runExclusive(userId, (database) => readValue<Value>(database, key));
}

/** Reads every value whose key starts with `keyPrefix`, as `[key, value]` pairs. */
export function readAccountEntries<Value>(
  userId: string,
  keyPrefix: string,
): Promise<[string, Value | null][]> {
  return runExclusive(userId, async (database) => {
    const rowKeys = await database.getAllKeys();
    const keys = rowKeys.filter((key) => key.startsWith(keyPrefix) && !CHUNK_SUFFIX.test(key));
    return Promise.all(keys.map(async (key) => [key, await readValue<Value>(database, key)]));
  });
}

export function removeAccountValues(
  userId: string,
  isRemoved: (key: string) => boolean,
): Promise<void> {
  return runExclusive(userId, async (database) => {
    const rowKeys = await database.getAllKeys();
    const removedKeys = rowKeys.filter((rowKey) => isRemoved(rowKey.replace(CHUNK_SUFFIX, '')));
    // removeMany fails above 999 keys with the SQLite of Android 10 and earlier.
    await Promise.all(removedKeys.map((rowKey) => database.removeItem(rowKey)));
  });
}

export function clearAccountValues(userId: string): Promise<void> {
  return runExclusive(userId, (database) => database.clear());
}
