import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryFunction,
  type QueryFunctionContext,
} from '@tanstack/react-query';

export interface Page<Item> {
  results: Item[];
  next_cursor: string | null;
}

export type Cursor = string | null;

export type PaginatedData<Item> = InfiniteData<Page<Item>, Cursor>;

type OperationKey = [{ query?: object }];

/** Turns the generated options of a `{results, next_cursor}` operation into infinite query options. */
export function buildInfiniteQueryOptions<
  Response extends Page<unknown>,
  Key extends OperationKey,
>(options: { queryKey: Key; queryFn?: QueryFunction<Response, Key> }) {
  const [operation] = options.queryKey;
  const fetchPage = options.queryFn as QueryFunction<Response, OperationKey>;

  return infiniteQueryOptions<Response, Error, InfiniteData<Response, Cursor>, object[], Cursor>({
    queryKey: [{ ...operation, _infinite: true }],
    // The generated query function reads the request's parameters from the key that it is given.
    queryFn: ({ client, meta, signal, pageParam }) => {
      const queryKey: OperationKey = [
        { ...operation, query: { ...operation.query, cursor: pageParam } },
      ];
      const context: QueryFunctionContext<OperationKey> = { client, meta, signal, queryKey };
      return fetchPage(context);
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
  });
}

export async function fetchAllPages<Item>(
  fetchPage: (cursor?: string) => Promise<{ data: Page<Item> }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await fetchPage(cursor);
    items.push(...page.results);
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return items;
}

export function flattenPages<Item>(data: { pages: { results: Item[] }[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.results) ?? [];
}

type ItemOf<Data extends InfiniteData<Page<unknown>>> = Data['pages'][number]['results'][number];

function updateResults<Data extends InfiniteData<Page<unknown>>>(
  data: Data | undefined,
  update: (results: ItemOf<Data>[], pageIndex: number) => ItemOf<Data>[],
): Data | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map((page, index) => ({ ...page, results: update(page.results, index) })),
    }
  );
}

export function prependItem<Data extends InfiniteData<Page<unknown>>>(
  data: Data | undefined,
  item: ItemOf<Data>,
): Data | undefined {
  return updateResults(data, (results, index) => (index === 0 ? [item, ...results] : results));
}

export function mapItems<Data extends InfiniteData<Page<unknown>>>(
  data: Data | undefined,
  transform: (item: ItemOf<Data>) => ItemOf<Data>,
): Data | undefined {
  return updateResults(data, (results) => results.map(transform));
}

export function filterItems<Data extends InfiniteData<Page<unknown>>>(
  data: Data | undefined,
  isKept: (item: ItemOf<Data>) => boolean,
): Data | undefined {
  return updateResults(data, (results) => results.filter(isKept));
}
