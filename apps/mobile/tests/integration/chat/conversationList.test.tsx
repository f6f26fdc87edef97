import { screen, waitFor } from '@testing-library/react-native';
import { socketServer } from '@tests/fakes/socketServer';
import {
  buildCard,
  buildConversation,
  buildExchange,
  buildMessage,
  CONVERSATION_ID,
  MEETING,
} from '@tests/fixtures/chat';
import { pressButton, pressByRole } from '@tests/support/controls';
import { setAppState, setOnline } from '@tests/support/environment';
import { renderScreen } from '@tests/support/render';
import { renderApp } from '@tests/support/renderApp';
import { buildPage, mockApi, respondWithError } from '@tests/support/server';

import { hasExchangeVersion } from '@/api/hooks/exchanges';
import { hasMessagesUpTo } from '@/api/hooks/messages';
import { ConversationListScreen } from '@/screens/chat/ConversationListScreen';

import { layOutTimeline, mockChat } from './support';

function mockList(conversation) {
  mockApi('get', '/conversations/counts', { exchanges: 1, unread: 1 });
  mockApi('get', '/conversations', ({ query }) =>
    buildPage(query.get('filter') === 'all' ? [conversation] : []),
  );
}

test("a row shows the peer's proposal and that it is the user's turn", async () => {
  const exchange = buildExchange({ kind: 'requested_gift', return_book: null });
  mockList(buildConversation({ exchange, last_message: buildCard(1, exchange) }));

  await renderScreen(ConversationListScreen);

  expect(await screen.findByText('Asks for The Great Gatsby as a gift')).toBeOnTheScreen();
  expect(screen.getByText('Your turn')).toBeOnTheScreen();
});

test('a row opens its chat', async () => {
  mockList(buildConversation({ last_message: buildMessage(1) }));
  const { onNavigate } = await renderScreen(ConversationListScreen);

  await pressButton(/Ana Ruiz/);

  expect(onNavigate).toHaveBeenCalledWith('Chat', { conversationId: CONVERSATION_ID });
});

test('a filter has its own empty state', async () => {
  mockList(buildConversation({ last_message: buildMessage(1) }));
  await renderScreen(ConversationListScreen);

  await pressByRole('radio', /Unread/);

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

test('a new message updates its row', async () => {
  mockList(buildConversation({ last_message: buildMessage(1) }));
  await renderScreen(ConversationListScreen);
  await screen.findByText('Message 1');
  mockList(buildConversation({ last_message: buildMessage(2) }));

  await socketServer.emit('message:new', buildMessage(2));

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

test('a recent chat that was never opened is readable offline', async () => {
  const messages = [buildMessage(2), buildMessage(1)];
  mockChat({ messages });
  mockList(buildConversation({ last_message: messages[0] }));
  await renderApp();
  await waitFor(() => expect(hasMessagesUpTo(CONVERSATION_ID, 2)).toBe(true));
  await setOnline(false);

  await pressByRole('tab', /Chats/);
  await pressButton(/Ana Ruiz/);
  await layOutTimeline();

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

describe('the meeting of a chat that was never opened', () => {
  const exchange = buildExchange({ state: 'meeting_set', meeting: MEETING });
  const messages = [buildCard(1, exchange)];

  beforeEach(() => {
    mockChat({ messages, exchanges: [exchange] });
    mockList(buildConversation({ exchange, last_message: messages[0] }));
  });

  function waitForMessages() {
    return waitFor(() => expect(hasMessagesUpTo(CONVERSATION_ID, 1)).toBe(true));
  }

  function waitForExchange() {
    return waitFor(() => expect(hasExchangeVersion(exchange)).toBe(true));
  }

  test('is readable after an offline cold start', async () => {
    const { restart } = await renderApp();
    await waitForMessages();
    await waitForExchange();
    await setOnline(false);

    await restart();
    await pressByRole('tab', /Chats/);
    await pressButton(/Ana Ruiz/);
    await layOutTimeline();

    expect(await screen.findByText('National Library')).toBeOnTheScreen();
  });

  test('is fetched at the next foreground if only its messages arrived', async () => {
    const failedRequests = mockApi('get', '/exchanges', respondWithError(503, 'server_error'));
    await renderApp();
    await waitForMessages();
    await waitFor(() => expect(failedRequests.length).toBeGreaterThanOrEqual(2));
    await setAppState('background');
    mockApi('get', '/exchanges', buildPage([exchange]));

    await setAppState('active');

    await waitForExchange();
  });
});
