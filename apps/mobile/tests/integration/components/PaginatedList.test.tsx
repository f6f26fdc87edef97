import { screen, userEvent } from '@testing-library/react-native';

import { PaginatedList } from '@/components/PaginatedList';
import { Text } from '@/components/Text';
import { setOnline } from '@tests/support/environment';
import { renderComponent } from '@tests/support/render';

const EMMA_PAGES = { pages: [{ results: [{ id: '1', title: 'Emma' }] }] };

async function renderList(queryState: object) {
  const query = {
    data: undefined as typeof EMMA_PAGES | undefined,
    error: null,
    isError: false,
    isFetching: false,
    hasNextPage: false,
    isFetchNextPageError: false,
    refetch: jest.fn(async () => {}),
    fetchNextPage: jest.fn(async () => {}),
    ...queryState,
  };
  await renderComponent(
    <PaginatedList
      query={query}
      renderItem={(book) => <Text>{book.title}</Text>}
      emptyView={<Text>No books</Text>}
    />,
  );
  return query;
}

test('shows a skeleton while loading', async () => {
  await renderList({ isFetching: true });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the empty view for an empty result', async () => {
  await renderList({ data: { pages: [{ results: [] }] } });

  expect(screen.getByText('No books')).toBeOnTheScreen();
});

test('offers Retry after a failed first load', async () => {
  const query = await renderList({ isError: true });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('keeps cached rows after a failed refetch', async () => {
  await renderList({ data: EMMA_PAGES, isError: true });

  expect(await screen.findByText('Emma')).toBeOnTheScreen();
});

test('reports being offline when nothing is cached', async () => {
  await renderList({});

  await setOnline(false);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('reports a failed next page below the loaded rows', async () => {
  await renderList({ data: EMMA_PAGES, hasNextPage: true, isFetchNextPageError: true });

  expect(await screen.findByText("Couldn't load more.")).toBeOnTheScreen();
});
