import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { createChat } from './support/chat';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { waitForContent } from './support/layout';
import { buildUniqueTitle, createItem } from './support/library';
import { openScreen } from './support/navigation';
import { callApi, MONTEVIDEO_ID } from './support/users';

const SERIOUS_IMPACTS = ['serious', 'critical'];

async function expectNoSeriousViolations(page: Page, screenName: string) {
  await waitForContent(page);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact!))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(descriptions, `violations on ${screenName}`).toEqual([]);
}

/** A user with a mutual match, a proposal to answer, a community post and a thread post. */
async function createActiveUser() {
  const { ana, tom, anaItem, tomItem, conversationId } = await createChat();
  await createItem(ana, { kind: 'wanted', title: tomItem.book.title });
  await createItem(tom, { kind: 'wanted', title: anaItem.book.title });
  await callApi(tom, 'POST', '/exchanges', {
    conversation_id: conversationId,
    give_item_id: tomItem.id,
    return_item_id: anaItem.id,
  });
  const community = await callApi(tom, 'POST', '/communities', {
    name: buildUniqueTitle('Riverside'),
    type: 'club',
    city_id: MONTEVIDEO_ID,
    description: 'We swap on Sundays.',
    join_policy: 'open',
  });
  const post = { kind: 'have', text: 'Free to a good home.', book_id: tomItem.book.id };
  await callApi(tom, 'POST', `/communities/${community.id}/posts`, post);
  const { book } = await createItem(tom, { kind: 'reading', title: buildUniqueTitle('Walden') });
  await callApi(tom, 'POST', `/books/${book.id}/thread/posts`, { text: 'The pond again.' });

  const paramsByScreen = {
    Home: undefined,
    Library: undefined,
    Chats: undefined,
    Communities: undefined,
    Search: undefined,
    AddBook: undefined,
    Scanner: { purpose: 'add' },
    ListingDetail: { itemId: tomItem.id },
    UserProfile: { userId: tom.id },
    Chat: { conversationId },
    CommunityDetail: { communityId: community.id, tab: 'board' },
    BookThread: { bookId: book.id },
    Profile: undefined,
    NotificationSettings: undefined,
  };
  return { user: ana, paramsByScreen };
}

for (const colorScheme of ['dark', 'light'] as const) {
  test.describe(`in the ${colorScheme} scheme`, () => {
    test.use({ colorScheme });

    test('the guest screens have no serious axe violation', async ({ openApp }) => {
      const page = await openApp(null);
      await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
      await expectNoSeriousViolations(page, 'Welcome');

      await pressButton(page, 'Sign in');
      await expectNoSeriousViolations(page, 'SignIn');
    });

    test('the main screens have no serious axe violation', async ({ openApp }) => {
      test.slow();
      const { user, paramsByScreen } = await createActiveUser();
      const page = await openApp(user);

      for (const [name, params] of Object.entries(paramsByScreen)) {
        await openScreen(page, name, params);
        await expectNoSeriousViolations(page, name);
      }
    });
  });
}
