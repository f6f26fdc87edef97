import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';

import {
  getAccountDatabase,
  readAccountEntries,
  readAccountValue,
  removeAccountValues,
  writeAccountValue,
} from '@/lib/accountStorage';
import { STORAGE_MIGRATIONS } from '@/lib/storageMigrations';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const RELEASED_MIGRATION_COUNT = STORAGE_MIGRATIONS.length;

async function readStoredValues() {
  const database = getAccountDatabase('maya');
  return Object.values(await database.getMany(await database.getAllKeys()));
}

function removeTestMigrations() {
  STORAGE_MIGRATIONS.length = RELEASED_MIGRATION_COUNT;
}

afterEach(() => {
  clearAllMockStorages();
  removeTestMigrations();
});

test('a value is readable only for its account', async () => {
  await writeAccountValue('maya', 'draft', { text: 'Hello' });

  expect(await readAccountValue('maya', 'draft')).toEqual({ text: 'Hello' });
  expect(await readAccountValue('ana', 'draft')).toBeNull();
});

test("a large value is stored in rows below Android's limit", async () => {
  const value = '本'.repeat(1_500_000);

  await writeAccountValue('maya', 'library', value);

  const rowSizes = (await readStoredValues()).map((row) => Buffer.byteLength(row));
  expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  expect((await readAccountValue('maya', 'library')) === value).toBe(true);
});

test('every row of a large value survives conversion to UTF-8', async () => {
  await writeAccountValue('maya', 'library', '📚'.repeat(600_000));

  const rows = await readStoredValues();
  expect(rows.every((row) => Buffer.from(row).toString() === row)).toBe(true);
});

test('a shorter value replaces a longer one', async () => {
  await writeAccountValue('maya', 'library', 'x'.repeat(1_200_000));
  await writeAccountValue('maya', 'library', 'short');

  expect(await readAccountValue('maya', 'library')).toBe('short');
});

test('a damaged value reads as missing', async () => {
  await writeAccountValue('maya', 'draft', { text: 'Hello' });
  await getAccountDatabase('maya').setItem('draft#0', '{"text":');

  expect(await readAccountValue('maya', 'draft')).toBeNull();
});

test("removal leaves other keys and other accounts' values", async () => {
  await writeAccountValue('maya', 'draft', 1);
  await writeAccountValue('maya', 'outbox', 2);
  await writeAccountValue('ana', 'draft', 3);

  await removeAccountValues('maya', (key) => key === 'draft');

  expect(await readAccountEntries('maya', '')).toEqual([['outbox', 2]]);
  expect(await readAccountEntries('ana', '')).toEqual([['draft', 3]]);
});

test('the last write wins although the database is slower with the first', async () => {
  const database = getAccountDatabase('maya');
  const { setMany } = database;
  jest.spyOn(database, 'setMany').mockImplementationOnce(async (rows) => {
    await new Promise((resolve) => setImmediate(resolve));
    await setMany(rows);
  });

  await Promise.all([
    writeAccountValue('maya', 'draft', 'first'),
    writeAccountValue('maya', 'draft', 'last'),
  ]);

  expect(await readAccountValue('maya', 'draft')).toBe('last');
});

describe('format versions', () => {
  function addMigration(suffix: string) {
    STORAGE_MIGRATIONS.push((_key, value) => `${value} ${suffix}`);
  }

  test('a value passes through the migrations added since its write, in order', async () => {
    addMigration('earlier');
    await writeAccountValue('maya', 'draft', 'text');
    addMigration('first');
    addMigration('second');

    expect(await readAccountValue('maya', 'draft')).toBe('text first second');
  });

  test('a dropped value does not reach later migrations', async () => {
    await writeAccountValue('maya', 'query/me', 'text');
    STORAGE_MIGRATIONS.push(() => null);
    addMigration('later');

    expect(await readAccountValue('maya', 'query/me')).toBeNull();
  });

  test('a value of a later release is refused', async () => {
    addMigration('later');
    await writeAccountValue('maya', 'draft', 'text');
    removeTestMigrations();

    await expect(readAccountValue('maya', 'draft')).rejects.toThrow(/formatVersion of "draft"/);
  });
});
