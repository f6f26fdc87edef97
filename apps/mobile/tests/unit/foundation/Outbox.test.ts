import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { onlineManager } from '@tanstack/react-query';

import { getAccountDatabase } from '@/lib/accountStorage';
import { Outbox } from '@/outbox/Outbox';
import { createFakeDeviceServices } from '@tests/fakes/createFakeDeviceServices';
import { buildApiError, buildNetworkError } from '@tests/fixtures/errors';

const deviceServices = createFakeDeviceServices();
const send = jest.fn();
const onRemove = jest.fn();

async function openOutbox(userId = 'maya') {
  const outbox = new Outbox<string>({ name: 'test', send, onRemove });
  await outbox.open(userId, deviceServices);
  return outbox;
}

async function enqueueOffline(outbox, ...payloads) {
  onlineManager.setOnline(false);
  await Promise.all(payloads.map((payload) => outbox.enqueue(payload)));
  await outbox.flush();
  onlineManager.setOnline(true);
}

function getSentPayloads() {
  return send.mock.calls.map(([payload]) => payload);
}

beforeEach(() => {
  jest.useFakeTimers();
  send.mockReset();
});

afterEach(() => {
  jest.clearAllTimers();
  clearAllMockStorages();
});

test('entries stay pending while offline', async () => {
  const outbox = await openOutbox();

  await enqueueOffline(outbox, 'first');

  expect(outbox.getEntries()).toMatchObject([{ payload: 'first', status: 'pending' }]);
  expect(send).not.toHaveBeenCalled();
});

test('concurrent flushes send each entry once and in order', async () => {
  const outbox = await openOutbox();
  await enqueueOffline(outbox, 'first', 'second', 'third');

  await Promise.all([outbox.flush(), outbox.flush()]);

  expect(getSentPayloads()).toEqual(['first', 'second', 'third']);
  expect(outbox.getEntries()).toEqual([]);
});

test('entries survive a restart', async () => {
  await enqueueOffline(await openOutbox(), 'first', 'second');

  await (await openOutbox()).flush();

  expect(getSentPayloads()).toEqual(['first', 'second']);
});

test("another account does not send the first account's entries", async () => {
  const outbox = await openOutbox('maya');
  await enqueueOffline(outbox, 'first');
  outbox.close();

  await outbox.open('ana', deviceServices);
  await outbox.flush();

  expect(send).not.toHaveBeenCalled();
});

test.each([
  ['a network error', buildNetworkError()],
  ['status 429', buildApiError(429, 'rate_limited')],
  ['status 503', buildApiError(503, 'service_unavailable')],
])('%s is retried after a delay, before any later entry', async (_, error) => {
  const outbox = await openOutbox();
  await enqueueOffline(outbox, 'first', 'second');
  send.mockRejectedValueOnce(error);

  await outbox.flush();
  await jest.runOnlyPendingTimersAsync();

  expect(getSentPayloads()).toEqual(['first', 'first', 'second']);
});

describe('a refused entry', () => {
  let outbox: Outbox<string>;

  beforeEach(async () => {
    outbox = await openOutbox();
    await enqueueOffline(outbox, 'refused', 'second');
    send.mockRejectedValueOnce(buildApiError(404, 'not_found'));
    await outbox.flush();
  });

  test('is kept with the reason', () => {
    expect(outbox.getEntries()).toMatchObject([
      { payload: 'refused', status: 'failed', errorText: 'This is no longer available.' },
    ]);
  });

  test('does not delay later entries', () => {
    expect(getSentPayloads()).toEqual(['refused', 'second']);
  });

  test('is sent again by retry', async () => {
    await outbox.retry(outbox.getEntries()[0].id);
    await outbox.flush();

    expect(getSentPayloads()).toEqual(['refused', 'second', 'refused']);
  });

  test('is removed from storage by discard', async () => {
    await outbox.discard(outbox.getEntries()[0].id);

    expect((await openOutbox()).getEntries()).toEqual([]);
  });

  test('is passed to onRemove only when discarded', async () => {
    expect(onRemove).not.toHaveBeenCalledWith('refused', deviceServices);

    await outbox.discard(outbox.getEntries()[0].id);

    expect(onRemove).toHaveBeenCalledWith('refused', deviceServices);
  });
});

test('an entry stays pending when the session ends during its request', async () => {
  const outbox = await openOutbox();
  await enqueueOffline(outbox, 'first');
  send.mockImplementationOnce(async () => {
    outbox.close();
    throw buildApiError(401, 'not_authenticated');
  });

  await outbox.flush();

  expect((await openOutbox()).getEntries()).toMatchObject([{ status: 'pending' }]);
});

test('enqueue rejects and sends nothing when storage fails', async () => {
  const outbox = await openOutbox();
  jest.spyOn(getAccountDatabase('maya'), 'setMany').mockRejectedValueOnce(new Error('Disk full'));

  await expect(outbox.enqueue('first')).rejects.toThrow('Disk full');
  await outbox.flush();

  expect(send).not.toHaveBeenCalled();
});
