import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { socketServer } from '@tests/fakes/socketServer';
import {
  buildCard,
  buildConversation,
  buildExchange,
  CONVERSATION_ID,
  MEETING,
  PEER_ID,
} from '@tests/fixtures/chat';
import { buildUserSummary, CURRENT_USER_ID } from '@tests/fixtures/users';
import { pressButton, pressByRole } from '@tests/support/controls';
import { setOnline } from '@tests/support/environment';
import { getCurrentRoute } from '@tests/support/render';
import { mockApi, respondWithError } from '@tests/support/server';

import type { Exchange } from '@/api/generated';

import { layOutTimeline, mockChat, renderChat } from './support';

async function openExchange(overrides: Partial<Exchange> = {}) {
  const exchange = buildExchange(overrides);
  const chat = mockChat({ exchanges: [exchange], messages: [buildCard(1, exchange)] });
  const app = await renderChat();
  await layOutTimeline();

  function advanceExchange(changes: Partial<Exchange>) {
    const nextExchange = { ...exchange, ...changes };
    chat.exchanges = [nextExchange];
    chat.messages = [buildCard(chat.messages.length + 1, nextExchange), ...chat.messages];
    return nextExchange;
  }
  return { exchange, advanceExchange, ...app };
}

test('accepting shows the reservation without any socket event', async () => {
  const { advanceExchange } = await openExchange();
  mockApi('post', '/exchanges/:id/accept', () => advanceExchange({ state: 'accepted' }));

  await pressButton('Accept');

  expect(await screen.findByText('Ana accepted. Both books are reserved.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

test('losing the race for a book says that it is already promised', async () => {
  await openExchange();
  mockApi('post', '/exchanges/:id/accept', respondWithError(409, 'item_reserved'));

  await pressButton('Accept');

  expect(await screen.findByText('This book is already promised')).toBeOnTheScreen();
});

test('an action says that it needs a connection', async () => {
  await openExchange();
  await screen.findByRole('button', { name: 'Accept' });
  await setOnline(false);

  await pressButton('Accept');

  expect(await screen.findByText(/Try again when you have a connection/)).toBeOnTheScreen();
});

test('the user who marked completion first is told whose confirmation is missing', async () => {
  await openExchange({ state: 'completed_one', completed_by: [CURRENT_USER_ID] });

  expect(await screen.findByText('Waiting for Ana to confirm.')).toBeOnTheScreen();
});

test('a cancellation shows its reason', async () => {
  await openExchange({ state: 'cancelled', cancellation_reason: 'item_removed' });

  expect(await screen.findByText('Cancelled: a book was removed by its owner.')).toBeOnTheScreen();
});

test('the agreed meeting is readable after an offline restart', async () => {
  const { restart } = await openExchange({ state: 'meeting_set', meeting: MEETING });
  await screen.findByText('National Library');
  await setOnline(false);

  await restart();
  await layOutTimeline();

  expect(await screen.findByText('28 March at 18:00 · set by Ana')).toBeOnTheScreen();
});

describe('the meeting form', () => {
  test('sends the picked wall clock with the label and the pin', async () => {
    await openExchange({ state: 'meeting_set', meeting: MEETING });
    const requests = mockApi('put', '/exchanges/:id/meeting', buildExchange());
    await pressButton('Change meeting');

    await pressButton('Time: 18:00');
    fireEvent(screen.getByTestId('date-time-picker'), 'change', new Date('2027-03-28T09:30Z'));
    await pressButton('Send meeting');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Chat'));
    expect(requests[0]?.body).toEqual({
      label: MEETING.label,
      pin: MEETING.pin,
      local_time: '2027-03-28T09:30',
    });
  });

  test("shows the server's error and keeps what was typed", async () => {
    await openExchange({ state: 'accepted' });
    const fields = { local_time: ['Choose a time in the future.'] };
    mockApi('put', '/exchanges/:id/meeting', respondWithError(400, 'invalid_input', fields));
    await pressButton('Set meeting');

    fireEvent.changeText(await screen.findByLabelText('Place'), 'Café Brasilero');
    await pressButton('Send meeting');

    expect(await screen.findByText('Choose a time in the future.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Place')).toHaveDisplayValue('Café Brasilero');
  });
});

test("Rate opens when the peer's mark completes the exchange", async () => {
  const { exchange, advanceExchange } = await openExchange({ state: 'accepted' });
  await screen.findByRole('button', { name: 'Set meeting' });
  advanceExchange({ state: 'completed', can_rate: true, completed_by: [PEER_ID] });

  await socketServer.emit('exchange:update', {
    exchange_id: exchange.id,
    conversation_id: CONVERSATION_ID,
    state: 'completed',
  });

  expect(await screen.findByText('How did it go with Ana?')).toBeOnTheScreen();
});

test('Rate omits a name that is too long for its title', async () => {
  const exchange = buildExchange({ state: 'completed', can_rate: true });
  const peer = buildUserSummary({ id: PEER_ID, display_name: 'Wolfeschlegelsteinhausen' });
  const conversation = buildConversation({ peer });
  mockChat({ conversation, exchanges: [exchange], messages: [buildCard(1, exchange)] });
  await renderChat();
  await layOutTimeline();

  await pressButton('Leave a rating');

  expect(await screen.findByText('How did it go?')).toBeOnTheScreen();
});

describe('a completed exchange', () => {
  test('needs stars before a rating is sent', async () => {
    await openExchange({ state: 'completed', can_rate: true });
    await pressButton('Leave a rating');

    await pressButton('Send rating');

    expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
  });

  test('is rated with stars and a comment', async () => {
    const { exchange } = await openExchange({ state: 'completed', can_rate: true });
    const requests = mockApi('post', '/ratings', {});
    await pressButton('Leave a rating');

    await pressByRole('radio', '4 stars');
    fireEvent.changeText(screen.getByLabelText('Comment'), 'On time.');
    await pressButton('Send rating');

    await screen.findByText('Rating sent');
    expect(requests[0]?.body).toEqual({ exchange_id: exchange.id, stars: 4, comment: 'On time.' });
  });

  test('adds the received book to Reading', async () => {
    const { exchange } = await openExchange({ state: 'completed' });
    const requests = mockApi('post', '/library-items', ({ body }) => ({
      ...body,
      book: exchange.give_book,
      photos: [],
    }));

    await pressButton('Start reading');

    await waitFor(() =>
      expect(requests[0]?.body).toMatchObject({ kind: 'reading', book_id: exchange.give_book.id }),
    );
  });
});
