import { pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { openScreen, selectTab } from '../e2e/support/navigation';
import { captureSheet, captureState } from './support/capture';
import { findListing, findOwnItem, getSeedUser } from './support/data';

test('home and matches', async ({ openApp }) => {
  const page = await openApp(await getSeedUser());
  await expect(page.getByRole('group', { name: /^Match with/ }).first()).toBeVisible();
  await captureState(page, 'home');
  await openScreen(page, 'Matches');
  await captureState(page, 'matches');
  await page.getByRole('group', { name: 'Match with Tom Berg' }).scrollIntoViewIfNeeded();
  await captureState(page, 'matches-one-way');
});

test('search', async ({ openApp }) => {
  const page = await openApp(await getSeedUser(), '/search');
  await expect(page.getByText('Nearest first')).toBeVisible();
  await captureState(page, 'search');
  await captureSheet(page, 'search-distance-sheet', /^Distance/);
  await captureSheet(page, 'search-genre-sheet', /^Genre/);
  await captureSheet(page, 'search-language-sheet', /^Language/);
  await captureSheet(page, 'search-condition-sheet', /^Condition/);

  await selectTab(page, 'Map');
  await expect(page.getByRole('button', { name: /books here/ }).first()).toBeVisible();
  await captureState(page, 'map');
  await page.getByRole('searchbox').fill('Gatsby');
  await pressButton(page, '1 book here');
  await captureState(page, 'map-selection');
  await pressButton(page, 'Show list');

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
