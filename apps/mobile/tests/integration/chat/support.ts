import { fireEvent, screen } from '@testing-library/react-native';
import { socketServer } from '@tests/fakes/socketServer';
import { buildConversation, buildMessage, CONVERSATION_ID } from '@tests/fixtures/chat';
import { CURRENT_USER_ID } from '@tests/fixtures/users';
import { pressButton } from '@tests/support/controls';
import { renderScreen } from '@tests/support/render';
import { buildPage, mockApi } from '@tests/support/server';

import type { Conversation, Exchange, Message } from '@/api/generated';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { MeetingScreen } from '@/screens/chat/MeetingScreen';
import { ProposalScreen } from '@/screens/chat/ProposalScreen';
import { RateScreen } from '@/screens/chat/RateScreen';

interface ChatState {
  conversation: Conversation;
  /** Newest first. */
  messages: Message[];
  exchanges: Exchange[];
  pageSize: number;
}

/** Serves one conversation. A test changes the returned state to act as the server would. */
export function mockChat(overrides: Partial<ChatState> = {}) {
  const state = {
    conversation: buildConversation(),
    messages: [],
    exchanges: [],
    pageSize: 30,
    ...overrides,
    readRequests: mockApi('post', '/conversations/:id/read'),
    storeMessage: ({ id, body }) => {
      if (!state.messages.some((message) => message.id === id)) {
        const fields = { id, body, sender_id: CURRENT_USER_ID };
        state.messages = [buildMessage(state.messages.length + 1, fields), ...state.messages];
      }
      return { data: state.messages.find((message) => message.id === id) };
    },
  };

  mockApi('post', '/conversations', () => state.conversation);
  mockApi('get', `/conversations/${CONVERSATION_ID}`, () => state.conversation);
  mockApi('get', '/conversations/:id/messages', ({ query }) => {
    const beforeSequence = Number(query.get('before_sequence') ?? Infinity);
    const messages = state.messages.filter(({ sequence }) => sequence < beforeSequence);
    return buildPage(messages.slice(0, state.pageSize));
  });
  mockApi('get', '/exchanges', () => buildPage(state.exchanges));
  mockApi('get', '/exchanges/:id', ({ params }) =>
    state.exchanges.find(({ id }) => id === params.id),
  );
  socketServer.handle('message:send', state.storeMessage);
  return state;
}

export function renderChat(params: object = { conversationId: CONVERSATION_ID }) {
  const screens = { Proposal: ProposalScreen, Meeting: MeetingScreen, Rate: RateScreen };
  return renderScreen(ChatScreen, { name: 'Chat', params, screens });
}

/** GiftedChat draws nothing until it is measured. */
export async function layOutTimeline() {
  const layout = { width: 390, height: 600 };
  fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', { nativeEvent: { layout } });
}

export async function sendText(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await pressButton('Send');
}
