import { expect, test } from './support/fixtures';
import { buildUniqueTitle, createItem } from './support/library';
import { createUser } from './support/users';

test('a mutual match shows a notification that opens Matches', async ({ openApp }) => {
  const [user, otherUser] = [await createUser('Sam Reed'), await createUser('Ana Ruiz')];
  const [offeredTitle, wantedTitle] = [buildUniqueTitle('Kindred'), buildUniqueTitle('Solaris')];
  await createItem(user, { kind: 'offered', title: offeredTitle });
  await createItem(user, { kind: 'wanted', title: wantedTitle });
  const page = await openApp(user);
  // The token is registered once the socket has connected.
  await page.waitForFunction(() =>
    window.devDevice?.getActivity().events.includes('registerDeviceToken'),
  );

  await createItem(otherUser, { kind: 'wanted', title: offeredTitle });
  await createItem(otherUser, { kind: 'offered', title: wantedTitle });
  await page.waitForFunction(() => window.devDevice.getActivity().notifications.length > 0);
  await page.evaluate(() =>
    window.devDevice.pressNotification(window.devDevice.getActivity().notifications[0]),
  );

  await expect(page.getByRole('heading', { name: 'Matches', exact: true })).toBeVisible();
});
