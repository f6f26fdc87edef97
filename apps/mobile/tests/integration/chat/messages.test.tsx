import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { socketServer } from '@tests/fakes/socketServer';
import {
  buildConversation,
  buildMessage,
  buildMessages,
  CONVERSATION_ID,
  PEER_ID,
} from '@tests/fixtures/chat';
import { buildTokenPair, CURRENT_USER_ID } from '@tests/fixtures/users';
import { pressButton } from '@tests/support/controls';
import { setAppState, setOnline } from '@tests/support/environment';
import { mockApi, respondWithError } from '@tests/support/server';

import * as touchableModule from '@/components/Touchable';

import { layOutTimeline, mockChat, renderChat, sendText } from './support';

async function openChat(overrides = {}) {
  const chat = mockChat({ messages: buildMessages(2), ...overrides });
  const app = await renderChat();
  await layOutTimeline();
  return { chat, ...app };
}

function listBodies(chat) {
  return chat.messages.map(({ body }) => body).reverse();
}

afterEach(() => jest.mocked(touchableModule.Touchable).mockRestore?.());

test('a sent message shows once, though both the acknowledgement and the event carry it', async () => {
  const { chat } = await openChat();

  await sendText('Saturday?');
  await screen.findByText(/sent$/);
  await socketServer.emit('message:new', chat.messages[0]);

  expect(screen.getAllByText('Saturday?')).toHaveLength(1);
});

test('a lost acknowledgement and a restart give one stored message and one bubble', async () => {
  const { chat, restart } = await openChat();
  socketServer.handle('message:send', (payload) => {
    chat.storeMessage(payload);
    throw new Error('Acknowledgement lost');
  });
  await sendText('Saturday?');
  await waitFor(() => expect(chat.messages).toHaveLength(3));
  const replayHandler = jest.fn(chat.storeMessage);
  socketServer.handle('message:send', replayHandler);

  await restart();
  await layOutTimeline();

  await waitFor(() => expect(replayHandler).toHaveBeenCalled());
  await screen.findByText(/sent$/);
  expect(chat.messages).toHaveLength(3);
  expect(screen.getAllByText('Saturday?')).toHaveLength(1);
});

test('messages written offline arrive in order after the access token expires', async () => {
  const { chat, me } = await openChat();
  await setOnline(false);
  await sendText('First');
  await sendText('Second');
  await waitFor(() => expect(screen.getAllByText('pending')).toHaveLength(2));
  const tokenPair = buildTokenPair(me!, 2);
  const { access } = tokenPair;
  socketServer.isTokenValid = (token) => token === access;
  mockApi('post', '/auth/refresh', tokenPair);
  mockApi('get', '/me', ({ headers }) =>
    headers.get('Authorization') === `Bearer ${access}`
      ? me
      : respondWithError(401, 'not_authenticated'),
  );

  await setOnline(true);

  await waitFor(() => expect(screen.queryAllByText('pending')).toHaveLength(0));
  expect(listBodies(chat).slice(2)).toEqual(['First', 'Second']);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('history and a pending message are readable after an offline restart', async () => {
  const { restart } = await openChat();
  await setOnline(false);
  await sendText('On my way');

  await restart();
  await layOutTimeline();

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  expect(screen.getByText('On my way')).toBeOnTheScreen();
  expect(screen.getByText('pending')).toBeOnTheScreen();
});

test('unsent text is still in the composer after a restart', async () => {
  const { restart } = await openChat();
  fireEvent.changeText(screen.getByLabelText('Message'), 'How about Sat');

  await restart();

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('How about Sat');
});

describe('a refused message', () => {
  async function sendRefusedMessage() {
    const { chat } = await openChat();
    socketServer.handle('message:send', () => ({
      error: { code: 'conversation_closed', message: '' },
    }));
    await sendText('Hello?');
    await screen.findByText('Not sent. You can no longer message this reader.');
    socketServer.handle('message:send', chat.storeMessage);
    return chat;
  }

  test('is sent by Retry', async () => {
    const chat = await sendRefusedMessage();

    await pressButton('Retry');

    await waitFor(() => expect(listBodies(chat)).toContain('Hello?'));
  });

  test('is removed by Discard', async () => {
    await sendRefusedMessage();

    await pressButton('Discard');

    await waitFor(() => expect(screen.queryByText('Hello?')).toBeNull());
  });
});

describe('a closed chat', () => {
  test('offers only Discard for a refused message, and gives the reason once', async () => {
    const { chat, restart } = await openChat();
    socketServer.handle('message:send', () => ({
      error: { code: 'conversation_closed', message: '' },
    }));
    await sendText('Hello?');
    await screen.findByRole('button', { name: 'Retry' });

    chat.conversation = buildConversation({ status: 'closed' });
    await restart();
    await layOutTimeline();

    expect(await screen.findByText('Not sent.')).toBeOnTheScreen();
    expect(screen.getAllByText(/You can no longer message/)).toHaveLength(1);
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('with no messages does not invite one', async () => {
    mockChat({ conversation: buildConversation({ status: 'closed' }) });

    await renderChat();

    expect(await screen.findByText('No messages')).toBeOnTheScreen();
  });
});

test('a live message after a gap of several pages brings the missing ones', async () => {
  const { chat } = await openChat({ pageSize: 3 });
  chat.messages = buildMessages(10);

  await socketServer.emit('message:new', chat.messages[0]);

  await waitFor(() => expect(screen.getAllByText(/^Message \d+$/)).toHaveLength(10));
});

test('earlier messages load on request', async () => {
  await openChat({ messages: buildMessages(5), pageSize: 3 });

  await pressButton('Load earlier messages');

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test('a message is marked read only while the app is in the foreground', async () => {
  const { chat } = await openChat({ conversation: buildConversation({ last_read_sequence: 2 }) });
  await setAppState('background');
  chat.messages = buildMessages(3);
  await socketServer.emit('message:new', chat.messages[0]);
  await screen.findByText('Message 3');
  expect(chat.readRequests).toEqual([]);

  await setAppState('active');

  await waitFor(() => expect(chat.readRequests[0]?.body).toEqual({ sequence: 3 }));
});

test("the peer's receipt marks the latest own message as read", async () => {
  await openChat({ messages: [buildMessage(1, { sender_id: CURRENT_USER_ID })] });

  await socketServer.emit('message:read', {
    conversation_id: CONVERSATION_ID,
    user_id: PEER_ID,
    sequence: 1,
  });

  expect(await screen.findByText(/read$/)).toBeOnTheScreen();
});

test('holding a received message offers to report it', async () => {
  await openChat();

  await userEvent.longPress(screen.getByText('Message 1'));

  expect(await screen.findByRole('button', { name: /^Report/ })).toBeOnTheScreen();
});

test('a blocked chat has Unblock in place of the composer', async () => {
  await openChat({ conversation: buildConversation({ status: 'blocked' }) });

  expect(screen.getByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

describe('with 5,000 messages', () => {
  async function openLongChat() {
    const touchableSpy = jest.spyOn(touchableModule, 'Touchable');
    const { chat } = await openChat({ messages: buildMessages(5000), pageSize: 5000 });
    await screen.findByText('Message 5000');
    touchableSpy.mockClear();
    const listRenderedBubbles = () =>
      touchableSpy.mock.calls
        .filter(([props]) => props.accessibilityHint?.includes('Hold for options'))
        .map(([props]) => (props.children as any).props.children);
    return { chat, listRenderedBubbles };
  }

  test('only the first rows mount', async () => {
    await openLongChat();

    expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThan(50);
  });

  test('typing renders no row', async () => {
    const { listRenderedBubbles } = await openLongChat();

    fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');

    expect(listRenderedBubbles()).toEqual([]);
  });

  test('a new message renders only itself and its neighbour', async () => {
    const { listRenderedBubbles } = await openLongChat();

    await socketServer.emit('message:new', buildMessage(5001));

    await screen.findByText('Message 5001');
    expect(listRenderedBubbles()).toEqual(['Message 5001', 'Message 5000']);
  });
});
