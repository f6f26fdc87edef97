import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  type BoardPostInputRequest,
  type BoardPostKind,
  type CommunityDetail,
  type CommunityInputRequest,
  type CommunityScope,
  createBoardPost,
  createCommunity,
  deleteBoardPost,
  type MembershipState,
  updateCommunity,
} from '../generated';
import {
  getCommunityOptions,
  getCommunityQueryKey,
  listBoardPostsOptions,
  listBoardPostsQueryKey,
  listCommunitiesOptions,
  listCommunitiesQueryKey,
  listCommunityListingsOptions,
  listCommunityListingsQueryKey,
  listCommunityMembersOptions,
  listCommunityMembersQueryKey,
  listCommunityRankingOptions,
  listCommunityRankingQueryKey,
} from '../generated/@tanstack/react-query.gen';
import { buildInfiniteQueryOptions } from '../pagination';
import { queryClient } from '../queryClient';
import { sendWithStableId } from '../sendWithStableId';

const SCOPES: CommunityScope[] = ['joined', 'discover', 'all'];

// Other members change a community without an event, so each visit refetches.
const ALWAYS_STALE = { staleTime: 0 };

interface TabQueryOptions {
  communityId: string;
  isEnabled: boolean;
}

export function useCommunities(scope: CommunityScope, text = '') {
  return useInfiniteQuery(
    buildInfiniteQueryOptions(listCommunitiesOptions({ query: { scope, text } })),
  );
}

export function useCommunity(communityId: string) {
  return useQuery({
    ...getCommunityOptions({ path: { community_id: communityId } }),
    ...ALWAYS_STALE,
  });
}

export function useCommunityMembers(communityId: string, state: MembershipState) {
  const request = { path: { community_id: communityId }, query: { state } };
  return useInfiniteQuery({
    ...buildInfiniteQueryOptions(listCommunityMembersOptions(request)),
    ...ALWAYS_STALE,
  });
}

export function useCommunityListings({ communityId, isEnabled }: TabQueryOptions, text: string) {
  const request = { path: { community_id: communityId }, query: { text } };
  return useInfiniteQuery({
    ...buildInfiniteQueryOptions(listCommunityListingsOptions(request)),
    ...ALWAYS_STALE,
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}

export function useBoardPosts({ communityId, isEnabled }: TabQueryOptions, kind?: BoardPostKind) {
  const request = { path: { community_id: communityId }, query: { kind } };
  return useInfiniteQuery({
    ...buildInfiniteQueryOptions(listBoardPostsOptions(request)),
    ...ALWAYS_STALE,
    enabled: isEnabled,
  });
}

export function useCommunityRanking({ communityId, isEnabled }: TabQueryOptions) {
  const request = { path: { community_id: communityId } };
  return useInfiniteQuery({
    ...buildInfiniteQueryOptions(listCommunityRankingOptions(request)),
    ...ALWAYS_STALE,
    enabled: isEnabled,
  });
}

export async function invalidateCommunityLists(): Promise<void> {
  await Promise.all(
    SCOPES.map((scope) =>
      queryClient.invalidateQueries({ queryKey: listCommunitiesQueryKey({ query: { scope } }) }),
    ),
  );
}

export async function invalidateCommunity(communityId: string): Promise<void> {
  const request = { path: { community_id: communityId } };
  const contentKeys = [
    listCommunityMembersQueryKey(request),
    listCommunityListingsQueryKey(request),
    listBoardPostsQueryKey(request),
    listCommunityRankingQueryKey(request),
  ];
  await Promise.all([
    invalidateCommunityLists(),
    ...[getCommunityQueryKey(request), ...contentKeys].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  ]);
}

/** Runs a write to one community. It stays pending until the screens show the result. */
export function useCommunityWrite(communityId: string) {
  return useMutation({
    mutationFn: (sendRequest: () => Promise<unknown>) => sendRequest(),
    // A refusal also means that the screen is out of date.
    onError: () => void invalidateCommunity(communityId),
    onSuccess: () => invalidateCommunity(communityId),
  });
}

/** Creates a community, or edits the one with `communityId`. */
export async function saveCommunity(
  body: CommunityInputRequest,
  communityId?: string,
): Promise<CommunityDetail> {
  const { data: community } = communityId
    ? await updateCommunity({ path: { community_id: communityId }, body })
    : await createCommunity({ body });
  queryClient.setQueryData(
    getCommunityQueryKey({ path: { community_id: community.id } }),
    community,
  );
  void invalidateCommunity(community.id);
  return community;
}

export async function saveBoardPost(
  communityId: string,
  body: BoardPostInputRequest,
): Promise<void> {
  await sendWithStableId({ communityId, body }, (id) =>
    createBoardPost({ path: { community_id: communityId }, body: { ...body, id } }),
  );
  void invalidateCommunity(communityId);
}

export async function removeBoardPost(communityId: string, postId: string): Promise<void> {
  await deleteBoardPost({ path: { post_id: postId } });
  await invalidateCommunity(communityId);
}
