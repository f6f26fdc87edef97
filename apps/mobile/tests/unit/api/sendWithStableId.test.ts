import { sendWithStableId } from '@/api/sendWithStableId';

function sendSuccessfully(text: string): Promise<string> {
  return sendWithStableId({ text }, (id) => Promise.resolve(id));
}

/** Returns the id of the failed attempt. */
function sendWithTimeout(text: string): Promise<string> {
  return sendWithStableId({ text }, (id) => Promise.reject(new Error(id))).catch(
    (error: Error) => error.message,
  );
}

test('a retry has the id of the failed attempt', async () => {
  const failedId = await sendWithTimeout('Retried');

  expect(await sendSuccessfully('Retried')).toBe(failedId);
});

test('edited content has a new id', async () => {
  const failedId = await sendWithTimeout('Draft');

  expect(await sendSuccessfully('Edited draft')).not.toBe(failedId);
});

test('equal content has a new id after a success', async () => {
  const firstId = await sendSuccessfully('Repeated');

  expect(await sendSuccessfully('Repeated')).not.toBe(firstId);
});
