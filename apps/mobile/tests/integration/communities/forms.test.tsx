import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CreateBoardPostScreen } from '@/screens/communities/CreateBoardPostScreen';
import { CreateCommunityScreen } from '@/screens/communities/CreateCommunityScreen';
import { buildCommunity } from '@tests/fixtures/communities';
import { pressButton, pressByRole } from '@tests/support/controls';
import { setOnline } from '@tests/support/environment';
import { getCurrentRoute, renderScreen } from '@tests/support/render';
import { mockApi, respondWithError } from '@tests/support/server';

const POST_PARAMS = { communityId: 'community-id' };

test.each([
  ['empty', '', 'Give your community a name.'],
  ['short', 'ab', 'Use at least 3 characters.'],
  ['over-long', 'a'.repeat(61), 'Use at most 60 characters.'],
])('an invalid name (%s) gets a field error and is kept', async (_, name, expectedError) => {
  await renderScreen(CreateCommunityScreen);

  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Create');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
});

test("a community is created in the user's city and then opened", async () => {
  const community = buildCommunity();
  const requests = mockApi('post', '/communities', community);
  await renderScreen(CreateCommunityScreen, { screens: { CommunityDetail: () => null } });

  fireEvent.changeText(screen.getByLabelText('Name'), ' Night Owls ');
  await pressByRole('radio', 'By approval');
  await pressButton('Create');

  await waitFor(() => expect(getCurrentRoute()?.params).toEqual({ communityId: community.id }));
  expect(requests[0]?.body).toEqual({
    name: 'Night Owls',
    description: '',
    type: 'club',
    city_id: community.city.id,
    join_policy: 'approval',
  });
});

test.each([
  ['empty', ' ', 'Write something first.'],
  ['over-long', 'a'.repeat(501), 'Use at most 500 characters.'],
])('an invalid post (%s) gets a field error and is kept', async (_, text, expectedError) => {
  await renderScreen(CreateBoardPostScreen, { params: POST_PARAMS });

  fireEvent.changeText(screen.getByLabelText('Your note'), text);
  await pressButton('Post');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your note').props.value).toBe(text);
});

test('a refused post shows the reason and is kept', async () => {
  mockApi('post', '/communities/:id/posts', respondWithError(403, 'membership_required'));
  await renderScreen(CreateBoardPostScreen, { params: POST_PARAMS });

  fireEvent.changeText(screen.getByLabelText('Your note'), 'Any edition');
  await pressButton('Post');

  expect(await screen.findByText('Only members of this community can do that.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Any edition');
});

test('posting offline says so', async () => {
  await renderScreen(CreateBoardPostScreen, { params: POST_PARAMS });
  await setOnline(false);

  fireEvent.changeText(screen.getByLabelText('Your note'), 'Any edition');
  await pressButton('Post');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

test('closing a form with typed text asks first', async () => {
  await renderScreen(CreateBoardPostScreen, { params: POST_PARAMS });

  fireEvent.changeText(screen.getByLabelText('Your note'), 'Any edition');
  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
