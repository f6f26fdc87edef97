import { pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { createItem } from '../e2e/support/library';
import { openScreen, selectTab } from '../e2e/support/navigation';
import { callApi } from '../e2e/support/users';
import { captureSheet, captureState } from './support/capture';
import {
  createUserInEmptyCity,
  findConversation,
  findListing,
  findOwnItem,
  getSeedUser,
  uploadItemPhoto,
} from './support/data';

test('home and matches', async ({ openApp }) => {
  const page = await openApp(await getSeedUser());
  await expect(page.getByRole('group', { name: /^Match with/ }).first()).toBeVisible();
  await captureState(page, 'home');
  await openScreen(page, 'Matches');
  await captureState(page, 'matches');
  await page.getByRole('group', { name: 'Match with Tom Berg' }).scrollIntoViewIfNeeded();
  await captureState(page, 'matches-one-way');
  await page.getByRole('group', { name: 'Match with Tom Berg' }).hover();
  await page.mouse.wheel(0, 10_000);
  await expect(page.getByText("That's all")).toBeInViewport();
  await captureState(page, 'matches-end');
});

test('search', async ({ openApp }) => {
  const page = await openApp(await getSeedUser(), '/search');
  await expect(page.getByText('Nearest first')).toBeVisible();
  await captureState(page, 'search');
  await captureSheet(page, 'search-distance-sheet', /^Distance/);
  await captureSheet(page, 'search-genre-sheet', /^Genre/);
  await captureSheet(page, 'search-language-sheet', /^Language/);
  await captureSheet(page, 'search-condition-sheet', /^Condition/);
  await captureSheet(page, 'search-mode-sheet', /^Swap or gift/);

  await selectTab(page, 'Map');
  await expect(page.getByRole('button', { name: /books here/ }).first()).toBeVisible();
  await captureState(page, 'map');
  await page.getByRole('searchbox').fill('Gatsby');
  await pressButton(page, '1 book here');
  await captureState(page, 'map-selection');
  await pressButton(page, 'Show list');

  await page.getByRole('searchbox').fill('austin');
  await page.getByRole('searchbox').press('Enter');
  await expect(page.getByText('Similar spellings')).toBeVisible();
  await captureState(page, 'search-corrected');
  await page.getByRole('searchbox').clear();
  await expect(page.getByRole('heading', { name: 'Recent' })).toBeVisible();
  await captureState(page, 'search-recent');

  await page.getByRole('searchbox').fill('zzyzx');
  await expect(page.getByRole('button', { name: 'Add to wanted' })).toBeVisible();
  await captureState(page, 'search-no-results');

  await page.getByRole('searchbox').clear();
  await pressButton(page, 'Another city');
  await page.getByRole('searchbox', { name: 'Search cities' }).fill('lisbon');
  await page
    .getByRole('radio', { name: /^Lisbon/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'Stop searching in Lisbon' })).toBeVisible();
  await captureState(page, 'search-other-city');
});

test('listings and user profiles', async ({ openApp }) => {
  const listing = await findListing('The Great Gatsby');
  const page = await openApp(await getSeedUser());
  await openScreen(page, 'ListingDetail', { itemId: listing.id });
  await captureState(page, 'listing');
  await captureSheet(page, 'listing-menu', 'More options');
  await captureSheet(page, 'report-sheet', 'More options', /^Report/);

  await openScreen(page, 'ListingDetail', {
    itemId: (await findOwnItem('offered', 'Frankenstein')).id,
  });
  await captureState(page, 'listing-own-reserved');
  const { exchange } = await findConversation('Luis Prado');
  await openScreen(page, 'ListingDetail', { itemId: exchange.give_item_id });
  await captureState(page, 'listing-gone');
  await openScreen(page, 'ListingDetail', { itemId: listing.owner.id });
  await captureState(page, 'listing-unavailable');

  await openScreen(page, 'UserProfile', { userId: listing.owner.id });
  await captureState(page, 'user');
  await selectTab(page, /^Want/);
  await captureState(page, 'user-wanted');
  await selectTab(page, /^Ratings/);
  await captureState(page, 'user-ratings');
  await captureSheet(page, 'block-confirmation', 'More options', /^Block/);
});

test('a listing with photos', async ({ openApp }) => {
  const [user, owner] = [await createUserInEmptyCity(), await createUserInEmptyCity('Rui Costa')];
  const item = await createItem(owner, {
    title: 'The Book of Disquiet',
    author: 'Fernando Pessoa',
    note: 'A crease on the spine, and no marks inside.',
  });
  const guestPage = await openApp(null);
  await expect(guestPage.getByRole('button', { name: 'Create account' })).toBeVisible();
  // Portrait, landscape and square crops of the Welcome screen's covers serve as the photos.
  for (const [width, height] of [
    [240, 360],
    [360, 240],
    [200, 200],
  ]) {
    const image = await guestPage.screenshot({ clip: { x: 0, y: 0, width, height } });
    await uploadItemPhoto(owner, item.id, image);
  }
  await guestPage.close();

  const page = await openApp(user);
  await openScreen(page, 'ListingDetail', { itemId: item.id });
  await expect(page.getByRole('button', { name: 'View photo 3' })).toBeVisible();
  await captureState(page, 'listing-photos');

  // empty.spec.ts requires a city with no listings.
  await callApi(owner, 'DELETE', `/library-items/${item.id}`);
});
