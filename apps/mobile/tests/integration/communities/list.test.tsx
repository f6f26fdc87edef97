import { fireEvent, screen } from '@testing-library/react-native';

import { CommunityListScreen } from '@/screens/communities/CommunityListScreen';
import { buildCommunity } from '@tests/fixtures/communities';
import { pressButton } from '@tests/support/controls';
import { renderScreen } from '@tests/support/render';
import { buildPage, mockApi } from '@tests/support/server';

function renderList(communitiesByScope) {
  mockApi('get', '/communities', ({ query }) =>
    buildPage(communitiesByScope[query.get('scope')!] ?? []),
  );
  return renderScreen(CommunityListScreen);
}

test("lists the user's communities and the others in the city", async () => {
  await renderList({
    joined: [buildCommunity({ is_admin: true, request_count: 2 })],
    discover: [buildCommunity({ name: 'Pocitos Book Swap', membership_state: null })],
  });

  expect(await screen.findByText('2 requests')).toBeOnTheScreen();
  expect(await screen.findByText('Pocitos Book Swap')).toBeOnTheScreen();
});

test('an empty city invites the user to start a community', async () => {
  const { onNavigate } = await renderList({});

  await pressButton('Start a community');

  expect(onNavigate).toHaveBeenCalledWith('CreateCommunity', undefined);
});

test('a search without results offers to create that community', async () => {
  const { onNavigate } = await renderList({});

  fireEvent.changeText(screen.getByRole('searchbox'), 'Night Owls');
  await pressButton('Start this community');

  expect(onNavigate).toHaveBeenCalledWith('CreateCommunity', { name: 'Night Owls' });
});
