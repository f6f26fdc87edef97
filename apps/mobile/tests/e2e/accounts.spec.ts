import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { chooseFiles, fillField, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { buildUniqueTitle, createItem } from './support/library';
import { callApi, createUser, listDeliveries, TEST_PASSWORD } from './support/users';

const NEW_PASSWORD = 'a-brand-new-passphrase';

async function waitForCode(recipient: string) {
  await expect.poll(() => listDeliveries(recipient)).not.toHaveLength(0);
  const [text] = await listDeliveries(recipient);
  return text!.match(/\b\d{6}\b/)![0];
}

async function signInWithPassword(page: Page, email: string, password: string) {
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

test('a guest registers, sets up a profile and reaches Home', async ({ openApp }) => {
  const page = await openApp(null);
  await pressButton(page, 'Create account');
  await fillField(page, 'Email', `${randomUUID()}@example.com`);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Create account');

  await fillField(page, 'Name', 'Nina Vega');
  await page.getByRole('checkbox', { name: 'Spanish' }).click();
  await pressButton(page, 'Choose from a list');
  await page.getByRole('searchbox').fill('montevid');
  await page.getByRole('dialog').getByText('Montevideo', { exact: true }).first().click();
  await pressButton(page, 'Continue');

  await expect(page.getByRole('heading', { name: 'Hello, Nina' })).toBeVisible();
});

test('a guest signs in by phone after one wrong code', async ({ openApp }) => {
  const page = await openApp(null);
  await pressButton(page, 'Continue with phone');
  await pressButton(page, /^Country/);
  await page.getByRole('searchbox').fill('urug');
  await page.getByRole('radio', { name: /Uruguay/ }).click();
  await fillField(page, 'Phone number', '094 231 234');
  await pressButton(page, 'Send code');
  const code = await waitForCode('+59894231234');

  await fillField(page, '6-digit code', code === '000000' ? '111111' : '000000');
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await fillField(page, '6-digit code', code);

  await expect(page.getByRole('heading', { name: 'Your profile' })).toBeVisible();
});

test('a password reset signs in here and signs out the other phone', async ({ openApp }) => {
  const user = await createUser('Rosa Díaz');
  const otherPage = await openApp(user);
  await expect(otherPage.getByRole('heading', { name: 'Hello, Rosa' })).toBeVisible();
  const page = await openApp(null);
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', user.email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');

  await fillField(page, '6-digit code', await waitForCode(user.email));
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Set password and sign in');

  await expect(page.getByRole('heading', { name: 'Hello, Rosa' })).toBeVisible();
  await expect(otherPage.getByText('You were signed out.')).toBeVisible();
});

test('a user verifies their email', async ({ openApp }) => {
  const user = await createUser('Vera Lima');
  const page = await openApp(user, '/profile');
  await pressButton(page, 'Account');
  await pressButton(page, 'Verify your email');

  await fillField(page, '6-digit code', await waitForCode(user.email));

  await expect(page.getByText('Verified', { exact: true })).toBeVisible();
});

test('a changed password works after signing out', async ({ openApp }) => {
  const user = await createUser('Paz Mora');
  const page = await openApp(user, '/profile');
  await pressButton(page, 'Account');
  await pressButton(page, 'Change password');
  await fillField(page, 'Current password', TEST_PASSWORD);
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save password');
  await pressButton(page, 'Sign out');

  await signInWithPassword(page, user.email, NEW_PASSWORD);

  await expect(page.getByRole('heading', { name: 'Hello, Paz' })).toBeVisible();
});

test('a user uploads a profile photo', async ({ openApp }) => {
  const user = await createUser('Iris Soto');
  const page = await openApp(user, '/profile');
  await pressButton(page, 'Edit profile');
  await pressButton(page, 'Add a photo');
  const photo = { name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot() };

  await chooseFiles(page, 'Choose from gallery', photo);

  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  expect((await callApi(user, 'GET', '/me')).photo_url).not.toBeNull();
});

test("acceptance 12: a deleted account's listings vanish from search", async ({ openApp }) => {
  const owner = await createUser('Dora Paz');
  const title = buildUniqueTitle('Vanishing Point');
  await createItem(owner, { title });
  const searchPage = await openApp(await createUser('Sam Vidal'));
  const searchForTitle = async () => {
    await searchPage.getByRole('tab', { name: 'Search' }).click();
    await searchPage.getByRole('searchbox').fill(title);
  };
  const listing = searchPage.getByRole('button', { name: new RegExp(`${title}.*Dora`) });
  await searchForTitle();
  await expect(listing).toBeVisible();

  const ownerPage = await openApp(owner, '/profile');
  await pressButton(ownerPage, 'Account');
  await pressButton(ownerPage, 'Delete account');
  await pressButton(ownerPage, 'Delete my account');
  await pressButton(ownerPage, 'Delete for good');
  await expect(ownerPage.getByText('Your account has been deleted')).toBeVisible();

  await searchPage.reload();
  await searchForTitle();
  await expect(searchPage.getByRole('button', { name: 'Add to wanted' })).toBeVisible();
  await expect(listing).toBeHidden();
});
