import { type QueryKey, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  createThreadPost,
  deleteThreadPost,
  type PresenceUpdate,
  type ThreadPostInputRequest,
  type ThreadPostUpdate,
} from '../generated';
import {
  getThreadOptions,
  getThreadQueryKey,
  listReadingNowOptions,
  listReadingNowQueryKey,
  listThreadPostsOptions,
  listThreadPresencesOptions,
} from '../generated/@tanstack/react-query.gen';
import { buildInfiniteQueryOptions, filterItems, mapItems, prependItem } from '../pagination';
import { persistedQuery } from '../persistedQuery';
import { queryClient } from '../queryClient';
import { sendWithStableId } from '../sendWithStableId';

function buildPostsOptions(bookId: string) {
  return buildInfiniteQueryOptions(listThreadPostsOptions({ path: { book_id: bookId } }));
}

function buildPresencesOptions(bookId: string) {
  return buildInfiniteQueryOptions(listThreadPresencesOptions({ path: { book_id: bookId } }));
}

export function useReadingNow() {
  return useInfiniteQuery({
    ...buildInfiniteQueryOptions(listReadingNowOptions()),
    ...persistedQuery,
  });
}

export function useThread(bookId: string) {
  return useQuery(getThreadOptions({ path: { book_id: bookId } }));
}

export function useThreadPresences(bookId: string) {
  return useInfiniteQuery(buildPresencesOptions(bookId));
}

export function useThreadPosts(bookId: string) {
  return useInfiniteQuery(buildPostsOptions(bookId));
}

export function useCreateThreadPost(bookId: string) {
  return useMutation({
    mutationFn: (body: ThreadPostInputRequest) =>
      sendWithStableId({ bookId, body }, (id) =>
        createThreadPost({ path: { book_id: bookId }, body: { ...body, id } }),
      ),
    onSuccess: ({ data: post }) => applyPostUpdate(bookId, { post_id: post.id, post }),
  });
}

export async function removeThreadPost(bookId: string, postId: string): Promise<void> {
  await deleteThreadPost({ path: { post_id: postId } });
  applyPostUpdate(bookId, { post_id: postId, post: null });
}

/** A request that is already in flight may predate the change, so it is replaced. */
async function restartQuery(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

async function refetchPresences(bookId: string): Promise<void> {
  await Promise.all([
    restartQuery(buildPresencesOptions(bookId).queryKey),
    restartQuery(getThreadQueryKey({ path: { book_id: bookId } })),
  ]);
}

export async function refetchThread(bookId: string): Promise<void> {
  await Promise.all([refetchPresences(bookId), restartQuery(buildPostsOptions(bookId).queryKey)]);
}

/** The author receives a post twice, as the response and as an event. */
export function applyPostUpdate(
  bookId: string,
  { post_id: postId, post }: Omit<ThreadPostUpdate, 'work_id'>,
): void {
  const { queryKey } = buildPostsOptions(bookId);
  queryClient.setQueryData(queryKey, (data) => {
    const otherPosts = filterItems(data, ({ id }) => id !== postId);
    return post ? prependItem(otherPosts, post) : otherPosts;
  });
  if (queryClient.isFetching({ queryKey }) > 0) {
    void restartQuery(queryKey);
  }
}

export function applyPresenceUpdate(bookId: string, update: PresenceUpdate): void {
  if (!update.is_renewal) {
    void refetchPresences(bookId);
    void queryClient.invalidateQueries({ queryKey: listReadingNowQueryKey(), refetchType: 'none' });
    return;
  }
  queryClient.setQueryData(buildPresencesOptions(bookId).queryKey, (data) =>
    mapItems(data, (presence) =>
      presence.user.id === update.user_id
        ? { ...presence, live_until: update.live_until }
        : presence,
    ),
  );
}
