import { act, screen } from '@testing-library/react-native';

import { HEARTBEAT_INTERVAL_MS } from '@/features/threads/useThreadSubscription';
import { socketServer } from '@tests/fakes/socketServer';
import { buildPresence } from '@tests/fixtures/communities';

import { book, getEventNames, getTimeAfter, renderThread } from './support';

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

test('a heartbeat is sent every minute', async () => {
  await renderThread();

  await advanceTime(2 * HEARTBEAT_INTERVAL_MS);

  expect(getEventNames().filter((name) => name === 'presence:set')).toHaveLength(3);
});

test('a live mark is dropped on expiry without an event', async () => {
  await renderThread({ presences: [buildPresence({ live_until: getTimeAfter(100_000) })] });
  await screen.findByLabelText('Ana Ruiz, live');

  await advanceTime(100_000);

  expect(screen.queryByLabelText('Ana Ruiz, live')).toBeNull();
  expect(screen.getByRole('button', { name: 'Message Ana Ruiz' })).toBeOnTheScreen();
});

test('a renewal extends the live mark', async () => {
  const presence = buildPresence({ live_until: getTimeAfter(100_000) });
  await renderThread({ presences: [presence] });

  await socketServer.emit('presence:update', {
    work_id: book.work_id,
    user_id: presence.user.id,
    live_until: getTimeAfter(300_000),
    is_renewal: true,
  });
  await advanceTime(1000);
  await advanceTime(100_000);

  expect(screen.getByLabelText('Ana Ruiz, live')).toBeOnTheScreen();
});
