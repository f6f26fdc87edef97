import { generateUuid } from '@/lib/uuid';

const unacknowledgedIdsByContent = new Map<string, string>();

/**
 * Gives `send` the same id for equal `content` until it succeeds. A request that timed out may have
 * been stored, and the server returns the first result for a repeated id.
 */
export async function sendWithStableId<Result>(
  content: object,
  send: (id: string) => Promise<Result>,
): Promise<Result> {
  const contentKey = JSON.stringify(content);
  const id = unacknowledgedIdsByContent.get(contentKey) ?? generateUuid();
  unacknowledgedIdsByContent.set(contentKey, id);
  const result = await send(id);
  unacknowledgedIdsByContent.delete(contentKey);
  return result;
}
