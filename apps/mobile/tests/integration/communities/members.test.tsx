import { screen } from '@testing-library/react-native';

import { CommunityMembersScreen } from '@/screens/communities/CommunityMembersScreen';
import { buildCommunity, buildMember } from '@tests/fixtures/communities';
import { pressButton } from '@tests/support/controls';
import { renderScreen } from '@tests/support/render';
import { buildPage, mockApi } from '@tests/support/server';

async function renderMembers({ isAdmin = true, state = 'active' } = {}) {
  const community = buildCommunity({ is_admin: isAdmin });
  const member = buildMember();
  mockApi('get', '/communities/:id', () => community);
  mockApi('get', '/communities/:id/members', buildPage([member]));
  await renderScreen(CommunityMembersScreen, { params: { communityId: community.id, state } });
  return { community, userId: member.user.id };
}

test('an ordinary member has no admin control', async () => {
  await renderMembers({ isAdmin: false });

  await pressButton('Options: Ana Ruiz');

  expect(await screen.findByRole('button', { name: 'Message' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove from community' })).toBeNull();
  expect(screen.queryByRole('tab')).toBeNull();
});

test.each([
  ['pending', ['Approve Ana Ruiz'], 'post', 'join-requests/:userId/approve', 'Ana is now a member'],
  [
    'pending',
    ['Decline Ana Ruiz', 'Decline'],
    'delete',
    'join-requests/:userId',
    'Request declined',
  ],
  ['removed', ['Allow back Ana Ruiz'], 'delete', 'removed-members/:userId', 'Ana can join again'],
  [
    'active',
    ['Options: Ana Ruiz', 'Remove from community', 'Remove'],
    'put',
    'removed-members/:userId',
    'Ana was removed',
  ],
] as const)(
  'in the %s list, %j sends %s %s',
  async (state, labels, method, path, expectedToast) => {
    const requests = mockApi(method, `/communities/:id/${path}`);
    const { userId } = await renderMembers({ state });

    for (const label of labels) {
      await pressButton(label);
    }

    expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
    expect(requests.map(({ params }) => params.userId)).toEqual([userId]);
  },
);

test('handing over the role removes the admin tabs', async () => {
  const { community, userId } = await renderMembers();
  const requests = mockApi('put', '/communities/:id/admin', () => {
    community.is_admin = false;
  });

  await pressButton('Options: Ana Ruiz');
  await pressButton('Make admin');
  await pressButton('Hand over');

  expect(await screen.findByRole('heading', { name: 'Members' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
  expect(requests[0]?.body).toEqual({ user_id: userId });
});
