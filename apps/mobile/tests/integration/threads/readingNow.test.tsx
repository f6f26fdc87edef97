import { screen, waitFor } from '@testing-library/react-native';

import { ReadingNowRail } from '@/features/threads/ReadingNowRail';
import { buildBook } from '@tests/fixtures/books';
import { pressButton } from '@tests/support/controls';
import { renderComponent } from '@tests/support/render';
import { buildPage, mockApi } from '@tests/support/server';

test('a cover in the rail opens its thread', async () => {
  const book = buildBook();
  mockApi('get', '/reading-now', buildPage([{ book, reading_count: 12 }]));
  const { onNavigate } = await renderComponent(<ReadingNowRail />);

  await pressButton('The Great Gatsby, 12 reading');

  expect(onNavigate).toHaveBeenCalledWith('BookThread', { bookId: book.id });
});

test('the rail is absent when nobody is reading', async () => {
  mockApi('get', '/reading-now', buildPage([]));

  await renderComponent(<ReadingNowRail />);

  await waitFor(() => expect(screen.queryByText('Reading now near you')).toBeNull());
});
