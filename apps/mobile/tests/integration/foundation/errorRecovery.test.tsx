import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getMessageDraft, setMessageDraft } from '@/features/chat/messageDrafts';
import { messageOutbox } from '@/features/chat/messageOutbox';
import { readAccountEntries, writeAccountValue } from '@/lib/accountStorage';
import { CONVERSATION_ID } from '@tests/fixtures/chat';
import { buildMatch, buildMatchPage } from '@tests/fixtures/discovery';
import { CURRENT_USER_ID } from '@tests/fixtures/users';
import { pressButton } from '@tests/support/controls';
import { setOnline } from '@tests/support/environment';
import { getCurrentRoute, navigateTo } from '@tests/support/render';
import { renderApp } from '@tests/support/renderApp';
import { mockApi } from '@tests/support/server';

async function readStoredMatches() {
  const entries = await readAccountEntries<any>(CURRENT_USER_ID, 'query/');
  return entries.find(([key]) => key.includes('listMatches'));
}

function findMatchCard() {
  return screen.findByLabelText('Match with Ana Ruiz');
}

async function renderHome() {
  mockApi('get', '/matches', buildMatchPage([buildMatch()]));
  await renderApp();
  await findMatchCard();
  await waitFor(async () => expect(await readStoredMatches()).toBeDefined());
}

/** The screen requires params, so it throws while rendering. */
async function crashScreen() {
  await navigateTo('ListingDetail', undefined);
  await screen.findByRole('button', { name: 'Back to Home' });
}

async function corruptStoredMatches() {
  const [key, storedQuery] = await readStoredMatches();
  storedQuery.data.pages[0].results = [{}];
  await writeAccountValue(CURRENT_USER_ID, key, storedQuery);
}

beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());

afterEach(() => {
  jest.mocked(console.error).mockRestore();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

test('Back to Home replaces a malformed stored response', async () => {
  await renderHome();
  await crashScreen();
  await corruptStoredMatches();

  await pressButton('Back to Home');

  expect(await findMatchCard()).toBeOnTheScreen();
});

test('Back to Home does not open the launch link again', async () => {
  mockApi('get', '/matches', buildMatchPage([buildMatch()]));
  jest.mocked(Linking.getInitialURL).mockResolvedValue('shelfhop://profile');
  await renderApp();
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Profile'));
  await crashScreen();

  await pressButton('Back to Home');

  await findMatchCard();
  expect(getCurrentRoute()?.name).toBe('Home');
});

test('after a recovery online, Back to Home keeps the stored responses offline', async () => {
  await renderHome();
  await crashScreen();
  await pressButton('Back to Home');
  await findMatchCard();
  await waitFor(async () => expect(await readStoredMatches()).toBeDefined());
  await setOnline(false);
  await crashScreen();

  await pressButton('Back to Home');

  expect(await findMatchCard()).toBeOnTheScreen();
});

describe('offline', () => {
  beforeEach(async () => {
    await renderHome();
    await setOnline(false);
  });

  test('Back to Home keeps the stored responses', async () => {
    await crashScreen();

    await pressButton('Back to Home');

    expect(await findMatchCard()).toBeOnTheScreen();
  });

  describe('after a malformed stored response crashes the app again', () => {
    beforeEach(async () => {
      setMessageDraft(CONVERSATION_ID, 'How about Sat');
      await messageOutbox.enqueue({ id: 'unsent', conversation_id: CONVERSATION_ID, body: 'Hi' });
      await crashScreen();
      await corruptStoredMatches();
      await pressButton('Back to Home');
      await pressButton('Back to Home');
      await screen.findByText(/Connect once/);
    });

    test('Home loads when the network returns', async () => {
      await setOnline(true);

      expect(await findMatchCard()).toBeOnTheScreen();
    });

    test('the unsent message is kept', () => {
      expect(messageOutbox.getEntries()).toMatchObject([{ payload: { body: 'Hi' } }]);
    });

    test('the draft is kept', () => {
      expect(getMessageDraft(CONVERSATION_ID)).toBe('How about Sat');
    });
  });
});
