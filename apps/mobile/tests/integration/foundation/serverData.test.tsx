import { useInfiniteQuery } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { listBlocksOptions } from '@/api/generated/@tanstack/react-query.gen';
import { buildInfiniteQueryOptions, flattenPages } from '@/api/pagination';
import { persistedQuery } from '@/api/persistedQuery';
import { signIn, signOut } from '@/auth/session';
import { getCurrentUserId } from '@/auth/sessionStore';
import { Button } from '@/components/Button';
import { QueryStateView } from '@/components/QueryStateView';
import { Text } from '@/components/Text';
import { getAccountDatabase } from '@/lib/accountStorage';
import { useConnectivity } from '@/state/connectivity';
import { socketServer } from '@tests/fakes/socketServer';
import { buildMe, buildTokenPair, CURRENT_USER_ID } from '@tests/fixtures/users';
import { setAppState, setOnline, setServerReachable } from '@tests/support/environment';
import { renderComponent } from '@tests/support/render';
import { buildPage, mockApi } from '@tests/support/server';

function NameList({ isPersisted = true }) {
  const query = useInfiniteQuery({
    ...buildInfiniteQueryOptions(listBlocksOptions()),
    ...(isPersisted && persistedQuery),
  });
  return (
    <QueryStateView query={query} loadingView={<Text>Loading</Text>}>
      {(data) => (
        <Button
          label={flattenPages(data)
            .map(({ user }) => user.display_name)
            .join(', ')}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </QueryStateView>
  );
}

function buildNamePage(name: string, nextCursor?: string) {
  return buildPage([{ user: { display_name: name } }], nextCursor);
}

async function renderLoadedList(props = {}) {
  mockApi('get', '/blocks', buildNamePage('Ana'));
  const result = await renderComponent(<NameList {...props} />);
  await screen.findByText('Ana');
  return result;
}

test('the next page is requested with the cursor of the previous one', async () => {
  mockApi('get', '/blocks', ({ query }) =>
    query.get('cursor') === 'page-2' ? buildNamePage('Tom') : buildNamePage('Ana', 'page-2'),
  );
  await renderComponent(<NameList />);

  await userEvent.press(await screen.findByText('Ana'));

  expect(await screen.findByText('Ana, Tom')).toBeOnTheScreen();
});

describe('a restart', () => {
  test('without a network opens signed in, with the persisted data', async () => {
    const { restart } = await renderLoadedList();

    await setOnline(false);
    await restart();

    expect(screen.getByText('Ana')).toBeOnTheScreen();
  });

  test('without a network has no data of a query that is not persisted', async () => {
    const { restart } = await renderLoadedList({ isPersisted: false });

    await setOnline(false);
    await restart();

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test('shows the persisted data before any request returns', async () => {
    const { restart } = await renderLoadedList();
    mockApi('get', '/*', () => new Promise(() => {}));

    await restart();

    expect(screen.getByText('Ana')).toBeOnTheScreen();
  });

  test("replaces the persisted data with the server's", async () => {
    const { restart } = await renderLoadedList();
    mockApi('get', '/blocks', buildNamePage('Tom'));

    await restart();

    expect(await screen.findByText('Tom')).toBeOnTheScreen();
  });
});

test.each([
  ['the network returns', () => setOnline(false), () => setOnline(true)],
  ['the app is foregrounded', () => setAppState('background'), () => setAppState('active')],
  [
    'the socket reconnects',
    () => socketServer.setReachable(false),
    () => socketServer.setReachable(true),
  ],
])('data is refetched when %s', async (_, startGap, endGap) => {
  await renderLoadedList();
  await startGap();
  mockApi('get', '/blocks', buildNamePage('Tom'));

  await endGap();

  expect(await screen.findByText('Tom')).toBeOnTheScreen();
});

describe('a server that is down', () => {
  beforeEach(async () => {
    await renderLoadedList();
    await setServerReachable(false);
    await setAppState('active');
    await waitFor(() => expect(useConnectivity.getState()).toBe('serverUnreachable'));
  });

  test('leaves the session and the data in place', () => {
    expect(getCurrentUserId()).toBe(CURRENT_USER_ID);
    expect(screen.getByText('Ana')).toBeOnTheScreen();
  });

  test('is detected as reachable once it returns', async () => {
    await setServerReachable(true);

    await waitFor(() => expect(useConnectivity.getState()).toBe('online'));
  });
});

describe('after sign-out', () => {
  beforeEach(async () => {
    await renderLoadedList();
    await setAppState('background');
    await act(signOut);
  });

  test('storage holds nothing of the account', async () => {
    expect(await getAccountDatabase(CURRENT_USER_ID).getAllKeys()).toEqual([]);
  });

  test("the next account does not see the previous account's data", async () => {
    await setOnline(false);

    await act(() => signIn(buildTokenPair(buildMe({ id: 'other-user' }))));

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});
