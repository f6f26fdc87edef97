import { act, screen } from '@testing-library/react-native';

import { ScannerScreen } from '@/screens/scanner/ScannerScreen';
import { buildBook } from '@tests/fixtures/books';
import { renderScreen } from '@tests/support/render';
import { mockApi, respondWithError } from '@tests/support/server';

export const EMMA = buildBook({ title: 'Emma', authors: ['Jane Austen'], isbn13: '9781250313195' });
export const ODYSSEY = buildBook({
  title: 'The Odyssey',
  authors: ['Homer'],
  isbn13: '9783540496984',
});
export const UNKNOWN_ISBN = '9791099999993';

export function mockCatalog() {
  return mockApi(
    'get',
    '/books/isbn/:isbn',
    ({ params }) =>
      [EMMA, ODYSSEY].find(({ isbn13 }) => isbn13 === params.isbn) ??
      respondWithError(404, 'not_found'),
  );
}

export function renderScanner(
  params: object = {},
  options: Parameters<typeof renderScreen>[1] = {},
) {
  return renderScreen(ScannerScreen, {
    name: 'Scanner',
    params: { purpose: 'add', ...params },
    ...options,
  });
}

export async function scanBarcodes(...values: (string | null)[]) {
  const { onBarcode } = (await screen.findByTestId('barcode-view')).props;
  await act(async () => values.forEach((value) => onBarcode(value)));
}
