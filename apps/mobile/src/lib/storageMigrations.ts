/**
 * Converts the value under `key` to the next format version. It returns values of other keys
 * unchanged. It may return null to drop a `query/` value, which the server can send again, and
 * never drops any other: outboxes, drafts and scans exist only on the phone.
 */
export type StorageMigration = (key: string, value: unknown) => unknown;

/** The migration at index 0 converts version 1 to version 2. A released one is never changed. */
export const STORAGE_MIGRATIONS: StorageMigration[] = [];

export function getStorageFormatVersion(): number {
  return STORAGE_MIGRATIONS.length + 1;
}

export function migrateValue(key: string, value: unknown, formatVersion: number): unknown {
  const currentVersion = getStorageFormatVersion();
  // Treating a later release's value as missing would let the next write replace it.
  if (formatVersion > currentVersion) {
    throw new RangeError(
      `formatVersion of "${key}" must be at most ${currentVersion}, got ${formatVersion}`,
    );
  }
  return STORAGE_MIGRATIONS.slice(formatVersion - 1).reduce(
    (migratedValue, migrate) => (migratedValue === null ? null : migrate(key, migratedValue)),
    value,
  );
}
