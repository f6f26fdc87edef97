import { buildMessage, buildMessages } from '@tests/fixtures/chat';

import {
  hasEarlierMessages,
  loadEarlierMessages,
  MAX_SYNC_PAGE_COUNT,
  mergeMessages,
  syncMessages,
} from '@/features/chat/messageSync';

const PAGE_SIZE = 10;

function createSource({ cachedCount, serverCount }) {
  const source = {
    messages: buildMessages(cachedCount),
    serverMessages: buildMessages(serverCount),
    getMessages: () => source.messages,
    setMessages: (messages) => {
      source.messages = messages;
    },
    fetchPage: jest.fn(async (beforeSequence = Infinity) =>
      source.serverMessages.filter(({ sequence }) => sequence < beforeSequence).slice(0, PAGE_SIZE),
    ),
  };
  return source;
}

test.each([0, 1, PAGE_SIZE, PAGE_SIZE + 1, 3 * PAGE_SIZE + 5])(
  'a sync after %i missed messages has each message once',
  async (missedCount) => {
    const source = createSource({ cachedCount: 5, serverCount: 5 + missedCount });

    await syncMessages(source);

    expect(source.messages).toEqual(source.serverMessages);
  },
);

test('a sync closes a gap that lies below a live message', async () => {
  const source = createSource({ cachedCount: 3, serverCount: 40 });
  source.messages = mergeMessages(source.messages, [buildMessage(20), buildMessage(40)]);

  await syncMessages(source);

  expect(source.messages).toEqual(source.serverMessages);
});

test('a message that arrives during a request is kept, with those before it', async () => {
  const source = createSource({ cachedCount: 0, serverCount: 7 });
  source.fetchPage.mockImplementationOnce(async () => {
    source.messages = [buildMessage(7)];
    return buildMessages(5);
  });

  await syncMessages(source);

  expect(source.messages).toEqual(source.serverMessages);
});

test('a very long gap takes a bounded number of requests and leaves no gap', async () => {
  const source = createSource({ cachedCount: 5, serverCount: 500 });

  await syncMessages(source);

  expect(source.fetchPage).toHaveBeenCalledTimes(MAX_SYNC_PAGE_COUNT);
  expect(source.messages).toEqual(source.serverMessages.slice(0, MAX_SYNC_PAGE_COUNT * PAGE_SIZE));
});

test('loading earlier messages reaches the first one', async () => {
  const source = createSource({ cachedCount: 0, serverCount: 25 });
  await syncMessages(source);

  while (hasEarlierMessages(source.messages)) {
    await loadEarlierMessages(source);
  }

  expect(source.messages).toEqual(source.serverMessages);
});

test('merging known messages returns the same list', () => {
  const messages = buildMessages(3);

  expect(mergeMessages(messages, buildMessages(3))).toBe(messages);
});

test('a removed message replaces its cached copy', () => {
  const removedMessage = buildMessage(1, { body: '', is_removed: true });

  expect(mergeMessages(buildMessages(1), [removedMessage])).toEqual([removedMessage]);
});
