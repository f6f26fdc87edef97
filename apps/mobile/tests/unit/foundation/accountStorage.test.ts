import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  listAccountKeys,
  readAccountValue,
  removeAccountValues,
  removeOtherFormatVersions,
  STORAGE_FORMAT_VERSION,
  writeAccountValue,
} from '@/lib/accountStorage';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

async function readStoredValues() {
  return Object.values(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
}

afterEach(() => AsyncStorage.clear());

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
  await AsyncStorage.setItem(`account/v${STORAGE_FORMAT_VERSION}/maya/draft#0`, '{"text":');

  expect(await readAccountValue('maya', 'draft')).toBeNull();
});

test("removal leaves other keys and other accounts' values", async () => {
  await writeAccountValue('maya', 'draft', 1);
  await writeAccountValue('maya', 'outbox', 2);
  await writeAccountValue('ana', 'draft', 3);

  await removeAccountValues('maya', (key) => key === 'draft');

  expect(await listAccountKeys('maya')).toEqual(['outbox']);
  expect(await listAccountKeys('ana')).toEqual(['draft']);
});

describe('a value of another format version', () => {
  const oldKey = `account/v${STORAGE_FORMAT_VERSION - 1}/maya/draft`;

  beforeEach(() => AsyncStorage.setMany({ [oldKey]: '1', [`${oldKey}#0`]: '"old"' }));

  test('is not read', async () => {
    expect(await readAccountValue('maya', 'draft')).toBeNull();
  });

  test('is removed, and unrelated keys are not', async () => {
    await AsyncStorage.setItem('appearance', 'dark');

    await removeOtherFormatVersions();

    expect(await AsyncStorage.getAllKeys()).toEqual(['appearance']);
  });
});
