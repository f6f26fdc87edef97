import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { buildUniqueTitle } from './support/library';
import { callApi, createUser, MONTEVIDEO_ID, TEST_PASSWORD, type TestUser } from './support/users';

function createCommunity(admin: TestUser, joinPolicy: 'open' | 'approval') {
  return callApi(admin, 'POST', '/communities', {
    name: buildUniqueTitle('Riverside'),
    type: 'club',
    city_id: MONTEVIDEO_ID,
    description: 'We swap on Sundays.',
    join_policy: joinPolicy,
  });
}

test('acceptance 10: join an open community and post a Seeking note', async ({ openApp }) => {
  const community = await createCommunity(await createUser('Ana Ruiz'), 'open');
  const page = await openApp(await createUser('Tom Berg'));

  await page.getByRole('tab', { name: 'Communities' }).click();
  await page.getByRole('searchbox', { name: 'Search communities' }).fill(community.name);
  await page.getByRole('button', { name: new RegExp(community.name) }).click();
  await getButton(page, 'Join').click();
  await getButton(page, 'New post').click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('Anna Karenina, any edition');
  await getButton(page, 'Post').click();

  await expect(page.getByRole('article')).toContainText(/Tom Berg.*Seeking.*any edition/);
  await getButton(page, '2 members').click();
  await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();
  await expect(getButton(page, "Tom Berg's profile")).toBeVisible();
});

test('the admin approves a request to join', async ({ openApp }) => {
  const admin = await createUser('Ana Ruiz');
  const community = await createCommunity(admin, 'approval');
  const requesterPage = await openApp(await createUser('Tom Berg'), `/communities/${community.id}`);

  await getButton(requesterPage, 'Ask to join').click();
  await expect(getButton(requesterPage, 'Requested')).toBeVisible();
  const adminPage = await openApp(admin, `/communities/${community.id}`);
  await getButton(adminPage, '1 request to join').click();
  await getButton(adminPage, 'Approve Tom Berg').click();

  await expect(adminPage.getByText('No requests waiting')).toBeVisible();
  await expect(requesterPage.getByRole('tab', { name: 'Board' })).toBeVisible();
});

test('an invitation link opens the community after sign-in', async ({ openApp }) => {
  const community = await createCommunity(await createUser('Ana Ruiz'), 'open');
  const invitee = await createUser('Tom Berg');
  const page = await openApp(null, `/communities/${community.id}`);

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(invitee.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('heading', { name: community.name })).toBeVisible();
});
