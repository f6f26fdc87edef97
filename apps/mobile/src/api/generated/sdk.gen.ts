// Generated from openapi.yaml by `npm run generate`. Do not edit.
// @ts-nocheck

import { type Client, formDataBodySerializer, type Options as Options2, type TDataShape } from './client';
import { client } from './client.gen';
import type { AcceptExchangeData, AcceptExchangeErrors, AcceptExchangeResponses, ApproveJoinRequestData, ApproveJoinRequestErrors, ApproveJoinRequestResponses, BlockUserData, BlockUserErrors, BlockUserResponses, CancelExchangeData, CancelExchangeErrors, CancelExchangeResponses, ChangePasswordData, ChangePasswordErrors, ChangePasswordResponses, CompleteExchangeData, CompleteExchangeErrors, CompleteExchangeResponses, CreateBoardPostData, CreateBoardPostErrors, CreateBoardPostResponses, CreateCommunityData, CreateCommunityErrors, CreateCommunityResponses, CreateImportData, CreateImportErrors, CreateImportResponses, CreateLibraryItemData, CreateLibraryItemErrors, CreateLibraryItemResponses, CreateRatingData, CreateRatingErrors, CreateRatingResponses, CreateReportData, CreateReportErrors, CreateReportResponses, CreateThreadPostData, CreateThreadPostErrors, CreateThreadPostResponses, DeclineExchangeData, DeclineExchangeErrors, DeclineExchangeResponses, DeclineJoinRequestData, DeclineJoinRequestErrors, DeclineJoinRequestResponses, DeleteAccountData, DeleteAccountErrors, DeleteAccountResponses, DeleteBoardPostData, DeleteBoardPostErrors, DeleteBoardPostResponses, DeleteCommunityData, DeleteCommunityErrors, DeleteCommunityResponses, DeleteItemPhotoData, DeleteItemPhotoErrors, DeleteItemPhotoResponses, DeleteLibraryItemData, DeleteLibraryItemErrors, DeleteLibraryItemResponses, DeleteProfilePhotoData, DeleteProfilePhotoErrors, DeleteProfilePhotoResponses, DeleteThreadPostData, DeleteThreadPostErrors, DeleteThreadPostResponses, DismissMatchData, DismissMatchErrors, DismissMatchResponses, ExportLibraryData, ExportLibraryErrors, ExportLibraryResponses, GetCommunityData, GetCommunityErrors, GetCommunityResponses, GetConversationCountsData, GetConversationCountsErrors, GetConversationCountsResponses, GetConversationData, GetConversationErrors, GetConversationResponses, GetExchangeData, GetExchangeErrors, GetExchangeResponses, GetHealthData, GetHealthErrors, GetHealthResponses, GetImportData, GetImportErrors, GetImportResponses, GetLibraryItemData, GetLibraryItemErrors, GetLibraryItemResponses, GetListingData, GetListingErrors, GetListingResponses, GetMeData, GetMeErrors, GetMeResponses, GetNearbyCountData, GetNearbyCountErrors, GetNearbyCountResponses, GetNotificationPreferencesData, GetNotificationPreferencesErrors, GetNotificationPreferencesResponses, GetSearchMapData, GetSearchMapErrors, GetSearchMapResponses, GetSignInOptionsData, GetSignInOptionsErrors, GetSignInOptionsResponses, GetThreadData, GetThreadErrors, GetThreadResponses, GetUserProfileData, GetUserProfileErrors, GetUserProfileResponses, JoinCommunityData, JoinCommunityErrors, JoinCommunityResponses, LeaveCommunityData, LeaveCommunityErrors, LeaveCommunityResponses, ListBlocksData, ListBlocksErrors, ListBlocksResponses, ListBoardPostsData, ListBoardPostsErrors, ListBoardPostsResponses, ListCommunitiesData, ListCommunitiesErrors, ListCommunitiesResponses, ListCommunityListingsData, ListCommunityListingsErrors, ListCommunityListingsResponses, ListCommunityMembersData, ListCommunityMembersErrors, ListCommunityMembersResponses, ListCommunityRankingData, ListCommunityRankingErrors, ListCommunityRankingResponses, ListConversationsData, ListConversationsErrors, ListConversationsResponses, ListExchangesData, ListExchangesErrors, ListExchangesResponses, ListLibraryItemsData, ListLibraryItemsErrors, ListLibraryItemsResponses, ListMatchesData, ListMatchesErrors, ListMatchesResponses, ListMessagesData, ListMessagesErrors, ListMessagesResponses, ListReadingNowData, ListReadingNowErrors, ListReadingNowResponses, ListThreadPostsData, ListThreadPostsErrors, ListThreadPostsResponses, ListThreadPresencesData, ListThreadPresencesErrors, ListThreadPresencesResponses, ListUserItemsData, ListUserItemsErrors, ListUserItemsResponses, ListUserRatingsData, ListUserRatingsErrors, ListUserRatingsResponses, LookupIsbnData, LookupIsbnErrors, LookupIsbnResponses, MarkConversationReadData, MarkConversationReadErrors, MarkConversationReadResponses, OpenConversationData, OpenConversationErrors, OpenConversationResponses, ProposeExchangeData, ProposeExchangeErrors, ProposeExchangeResponses, RefreshSessionData, RefreshSessionErrors, RefreshSessionResponses, RegisterDeviceTokenData, RegisterDeviceTokenErrors, RegisterDeviceTokenResponses, RegisterUserData, RegisterUserErrors, RegisterUserResponses, RemoveCommunityMemberData, RemoveCommunityMemberErrors, RemoveCommunityMemberResponses, RequestEmailVerificationData, RequestEmailVerificationErrors, RequestEmailVerificationResponses, RequestPasswordResetData, RequestPasswordResetErrors, RequestPasswordResetResponses, RequestPhoneCodeData, RequestPhoneCodeErrors, RequestPhoneCodeResponses, ResetPasswordData, ResetPasswordErrors, ResetPasswordResponses, RestoreMatchData, RestoreMatchErrors, RestoreMatchResponses, RevokeMemberRemovalData, RevokeMemberRemovalErrors, RevokeMemberRemovalResponses, RevokeSessionData, RevokeSessionErrors, RevokeSessionResponses, SearchCatalogData, SearchCatalogErrors, SearchCatalogResponses, SearchListingsData, SearchListingsErrors, SearchListingsResponses, SetMeetingData, SetMeetingErrors, SetMeetingResponses, SignInWithPasswordData, SignInWithPasswordErrors, SignInWithPasswordResponses, SignInWithPhoneData, SignInWithPhoneErrors, SignInWithPhoneResponses, StartImportData, StartImportErrors, StartImportResponses, TransferAdminRoleData, TransferAdminRoleErrors, TransferAdminRoleResponses, UnblockUserData, UnblockUserErrors, UnblockUserResponses, UpdateCommunityData, UpdateCommunityErrors, UpdateCommunityResponses, UpdateLibraryItemData, UpdateLibraryItemErrors, UpdateLibraryItemResponses, UpdateNotificationPreferencesData, UpdateNotificationPreferencesErrors, UpdateNotificationPreferencesResponses, UpdatePrivacyData, UpdatePrivacyErrors, UpdatePrivacyResponses, UpdateProfileData, UpdateProfileErrors, UpdateProfileResponses, UploadItemPhotoData, UploadItemPhotoErrors, UploadItemPhotoResponses, UploadProfilePhotoData, UploadProfilePhotoErrors, UploadProfilePhotoResponses, VerifyEmailData, VerifyEmailErrors, VerifyEmailResponses } from './types.gen';

export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client?: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: Record<string, unknown>;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const requestEmailVerification = <ThrowOnError extends boolean = true>(options?: Options<RequestEmailVerificationData, ThrowOnError>) => (options?.client ?? client).post<RequestEmailVerificationResponses, RequestEmailVerificationErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/auth/email/request',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const verifyEmail = <ThrowOnError extends boolean = true>(options: Options<VerifyEmailData, ThrowOnError>) => (options.client ?? client).post<VerifyEmailResponses, VerifyEmailErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/auth/email/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const signInWithPassword = <ThrowOnError extends boolean = true>(options: Options<SignInWithPasswordData, ThrowOnError>) => (options.client ?? client).post<SignInWithPasswordResponses, SignInWithPasswordErrors, ThrowOnError>({
    responseType: 'json',
    url: '/api/v1/auth/login',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const revokeSession = <ThrowOnError extends boolean = true>(options?: Options<RevokeSessionData, ThrowOnError>) => (options?.client ?? client).post<RevokeSessionResponses, RevokeSessionErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/auth/logout',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getSignInOptions = <ThrowOnError extends boolean = true>(options?: Options<GetSignInOptionsData, ThrowOnError>) => (options?.client ?? client).get<GetSignInOptionsResponses, GetSignInOptionsErrors, ThrowOnError>({
    responseType: 'json',
    url: '/api/v1/auth/options',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const changePassword = <ThrowOnError extends boolean = true>(options: Options<ChangePasswordData, ThrowOnError>) => (options.client ?? client).post<ChangePasswordResponses, ChangePasswordErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/auth/password/change',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const requestPasswordReset = <ThrowOnError extends boolean = true>(options: Options<RequestPasswordResetData, ThrowOnError>) => (options.client ?? client).post<RequestPasswordResetResponses, RequestPasswordResetErrors, ThrowOnError>({
    url: '/api/v1/auth/password/request',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const resetPassword = <ThrowOnError extends boolean = true>(options: Options<ResetPasswordData, ThrowOnError>) => (options.client ?? client).post<ResetPasswordResponses, ResetPasswordErrors, ThrowOnError>({
    responseType: 'json',
    url: '/api/v1/auth/password/reset',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const requestPhoneCode = <ThrowOnError extends boolean = true>(options: Options<RequestPhoneCodeData, ThrowOnError>) => (options.client ?? client).post<RequestPhoneCodeResponses, RequestPhoneCodeErrors, ThrowOnError>({
    responseType: 'json',
    url: '/api/v1/auth/phone/request',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const signInWithPhone = <ThrowOnError extends boolean = true>(options: Options<SignInWithPhoneData, ThrowOnError>) => (options.client ?? client).post<SignInWithPhoneResponses, SignInWithPhoneErrors, ThrowOnError>({
    responseType: 'json',
    url: '/api/v1/auth/phone/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const refreshSession = <ThrowOnError extends boolean = true>(options: Options<RefreshSessionData, ThrowOnError>) => (options.client ?? client).post<RefreshSessionResponses, RefreshSessionErrors, ThrowOnError>({
    responseType: 'json',
    url: '/api/v1/auth/refresh',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const registerUser = <ThrowOnError extends boolean = true>(options: Options<RegisterUserData, ThrowOnError>) => (options.client ?? client).post<RegisterUserResponses, RegisterUserErrors, ThrowOnError>({
    responseType: 'json',
    url: '/api/v1/auth/register',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listBlocks = <ThrowOnError extends boolean = true>(options?: Options<ListBlocksData, ThrowOnError>) => (options?.client ?? client).get<ListBlocksResponses, ListBlocksErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/blocks',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const unblockUser = <ThrowOnError extends boolean = true>(options: Options<UnblockUserData, ThrowOnError>) => (options.client ?? client).delete<UnblockUserResponses, UnblockUserErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/blocks/{user_id}',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const blockUser = <ThrowOnError extends boolean = true>(options: Options<BlockUserData, ThrowOnError>) => (options.client ?? client).put<BlockUserResponses, BlockUserErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/blocks/{user_id}',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const deleteBoardPost = <ThrowOnError extends boolean = true>(options: Options<DeleteBoardPostData, ThrowOnError>) => (options.client ?? client).delete<DeleteBoardPostResponses, DeleteBoardPostErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/board-posts/{post_id}',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const searchCatalog = <ThrowOnError extends boolean = true>(options: Options<SearchCatalogData, ThrowOnError>) => (options.client ?? client).get<SearchCatalogResponses, SearchCatalogErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/books',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getThread = <ThrowOnError extends boolean = true>(options: Options<GetThreadData, ThrowOnError>) => (options.client ?? client).get<GetThreadResponses, GetThreadErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/books/{book_id}/thread',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listThreadPosts = <ThrowOnError extends boolean = true>(options: Options<ListThreadPostsData, ThrowOnError>) => (options.client ?? client).get<ListThreadPostsResponses, ListThreadPostsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/books/{book_id}/thread/posts',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const createThreadPost = <ThrowOnError extends boolean = true>(options: Options<CreateThreadPostData, ThrowOnError>) => (options.client ?? client).post<CreateThreadPostResponses, CreateThreadPostErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/books/{book_id}/thread/posts',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listThreadPresences = <ThrowOnError extends boolean = true>(options: Options<ListThreadPresencesData, ThrowOnError>) => (options.client ?? client).get<ListThreadPresencesResponses, ListThreadPresencesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/books/{book_id}/thread/presences',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const lookupIsbn = <ThrowOnError extends boolean = true>(options: Options<LookupIsbnData, ThrowOnError>) => (options.client ?? client).get<LookupIsbnResponses, LookupIsbnErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/books/isbn/{isbn}',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listCommunities = <ThrowOnError extends boolean = true>(options: Options<ListCommunitiesData, ThrowOnError>) => (options.client ?? client).get<ListCommunitiesResponses, ListCommunitiesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/communities',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const createCommunity = <ThrowOnError extends boolean = true>(options: Options<CreateCommunityData, ThrowOnError>) => (options.client ?? client).post<CreateCommunityResponses, CreateCommunityErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/communities',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const deleteCommunity = <ThrowOnError extends boolean = true>(options: Options<DeleteCommunityData, ThrowOnError>) => (options.client ?? client).delete<DeleteCommunityResponses, DeleteCommunityErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/communities/{community_id}',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getCommunity = <ThrowOnError extends boolean = true>(options: Options<GetCommunityData, ThrowOnError>) => (options.client ?? client).get<GetCommunityResponses, GetCommunityErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/communities/{community_id}',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const updateCommunity = <ThrowOnError extends boolean = true>(options: Options<UpdateCommunityData, ThrowOnError>) => (options.client ?? client).put<UpdateCommunityResponses, UpdateCommunityErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/communities/{community_id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const transferAdminRole = <ThrowOnError extends boolean = true>(options: Options<TransferAdminRoleData, ThrowOnError>) => (options.client ?? client).put<TransferAdminRoleResponses, TransferAdminRoleErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/communities/{community_id}/admin',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const declineJoinRequest = <ThrowOnError extends boolean = true>(options: Options<DeclineJoinRequestData, ThrowOnError>) => (options.client ?? client).delete<DeclineJoinRequestResponses, DeclineJoinRequestErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/communities/{community_id}/join-requests/{user_id}',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const approveJoinRequest = <ThrowOnError extends boolean = true>(options: Options<ApproveJoinRequestData, ThrowOnError>) => (options.client ?? client).post<ApproveJoinRequestResponses, ApproveJoinRequestErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/communities/{community_id}/join-requests/{user_id}/approve',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listCommunityListings = <ThrowOnError extends boolean = true>(options: Options<ListCommunityListingsData, ThrowOnError>) => (options.client ?? client).get<ListCommunityListingsResponses, ListCommunityListingsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/communities/{community_id}/listings',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listCommunityMembers = <ThrowOnError extends boolean = true>(options: Options<ListCommunityMembersData, ThrowOnError>) => (options.client ?? client).get<ListCommunityMembersResponses, ListCommunityMembersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/communities/{community_id}/members',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const leaveCommunity = <ThrowOnError extends boolean = true>(options: Options<LeaveCommunityData, ThrowOnError>) => (options.client ?? client).delete<LeaveCommunityResponses, LeaveCommunityErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/communities/{community_id}/membership',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const joinCommunity = <ThrowOnError extends boolean = true>(options: Options<JoinCommunityData, ThrowOnError>) => (options.client ?? client).put<JoinCommunityResponses, JoinCommunityErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/communities/{community_id}/membership',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listBoardPosts = <ThrowOnError extends boolean = true>(options: Options<ListBoardPostsData, ThrowOnError>) => (options.client ?? client).get<ListBoardPostsResponses, ListBoardPostsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/communities/{community_id}/posts',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const createBoardPost = <ThrowOnError extends boolean = true>(options: Options<CreateBoardPostData, ThrowOnError>) => (options.client ?? client).post<CreateBoardPostResponses, CreateBoardPostErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/communities/{community_id}/posts',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listCommunityRanking = <ThrowOnError extends boolean = true>(options: Options<ListCommunityRankingData, ThrowOnError>) => (options.client ?? client).get<ListCommunityRankingResponses, ListCommunityRankingErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/communities/{community_id}/ranking',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const revokeMemberRemoval = <ThrowOnError extends boolean = true>(options: Options<RevokeMemberRemovalData, ThrowOnError>) => (options.client ?? client).delete<RevokeMemberRemovalResponses, RevokeMemberRemovalErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/communities/{community_id}/removed-members/{user_id}',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const removeCommunityMember = <ThrowOnError extends boolean = true>(options: Options<RemoveCommunityMemberData, ThrowOnError>) => (options.client ?? client).put<RemoveCommunityMemberResponses, RemoveCommunityMemberErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/communities/{community_id}/removed-members/{user_id}',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listConversations = <ThrowOnError extends boolean = true>(options?: Options<ListConversationsData, ThrowOnError>) => (options?.client ?? client).get<ListConversationsResponses, ListConversationsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/conversations',
    ...options
});

/**
 * Return the conversation with `user_id`, and create it if there is none.
 */
export const openConversation = <ThrowOnError extends boolean = true>(options: Options<OpenConversationData, ThrowOnError>) => (options.client ?? client).post<OpenConversationResponses, OpenConversationErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/conversations',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getConversation = <ThrowOnError extends boolean = true>(options: Options<GetConversationData, ThrowOnError>) => (options.client ?? client).get<GetConversationResponses, GetConversationErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/conversations/{conversation_id}',
    ...options
});

/**
 * Newest first.
 */
export const listMessages = <ThrowOnError extends boolean = true>(options: Options<ListMessagesData, ThrowOnError>) => (options.client ?? client).get<ListMessagesResponses, ListMessagesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/conversations/{conversation_id}/messages',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const markConversationRead = <ThrowOnError extends boolean = true>(options: Options<MarkConversationReadData, ThrowOnError>) => (options.client ?? client).post<MarkConversationReadResponses, MarkConversationReadErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/conversations/{conversation_id}/read',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getConversationCounts = <ThrowOnError extends boolean = true>(options?: Options<GetConversationCountsData, ThrowOnError>) => (options?.client ?? client).get<GetConversationCountsResponses, GetConversationCountsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/conversations/counts',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const registerDeviceToken = <ThrowOnError extends boolean = true>(options: Options<RegisterDeviceTokenData, ThrowOnError>) => (options.client ?? client).put<RegisterDeviceTokenResponses, RegisterDeviceTokenErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/device-tokens',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listExchanges = <ThrowOnError extends boolean = true>(options: Options<ListExchangesData, ThrowOnError>) => (options.client ?? client).get<ListExchangesResponses, ListExchangesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/exchanges',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const proposeExchange = <ThrowOnError extends boolean = true>(options: Options<ProposeExchangeData, ThrowOnError>) => (options.client ?? client).post<ProposeExchangeResponses, ProposeExchangeErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/exchanges',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getExchange = <ThrowOnError extends boolean = true>(options: Options<GetExchangeData, ThrowOnError>) => (options.client ?? client).get<GetExchangeResponses, GetExchangeErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/exchanges/{exchange_id}',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const acceptExchange = <ThrowOnError extends boolean = true>(options: Options<AcceptExchangeData, ThrowOnError>) => (options.client ?? client).post<AcceptExchangeResponses, AcceptExchangeErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/exchanges/{exchange_id}/accept',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const cancelExchange = <ThrowOnError extends boolean = true>(options: Options<CancelExchangeData, ThrowOnError>) => (options.client ?? client).post<CancelExchangeResponses, CancelExchangeErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/exchanges/{exchange_id}/cancel',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const completeExchange = <ThrowOnError extends boolean = true>(options: Options<CompleteExchangeData, ThrowOnError>) => (options.client ?? client).post<CompleteExchangeResponses, CompleteExchangeErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/exchanges/{exchange_id}/complete',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const declineExchange = <ThrowOnError extends boolean = true>(options: Options<DeclineExchangeData, ThrowOnError>) => (options.client ?? client).post<DeclineExchangeResponses, DeclineExchangeErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/exchanges/{exchange_id}/decline',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const setMeeting = <ThrowOnError extends boolean = true>(options: Options<SetMeetingData, ThrowOnError>) => (options.client ?? client).put<SetMeetingResponses, SetMeetingErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/exchanges/{exchange_id}/meeting',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * 503 without PostgreSQL. Without Redis the API still serves, so the status stays 200.
 */
export const getHealth = <ThrowOnError extends boolean = true>(options?: Options<GetHealthData, ThrowOnError>) => (options?.client ?? client).get<GetHealthResponses, GetHealthErrors, ThrowOnError>({
    responseType: 'json',
    url: '/api/v1/health',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const createImport = <ThrowOnError extends boolean = true>(options: Options<CreateImportData, ThrowOnError>) => (options.client ?? client).post<CreateImportResponses, CreateImportErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/imports',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getImport = <ThrowOnError extends boolean = true>(options: Options<GetImportData, ThrowOnError>) => (options.client ?? client).get<GetImportResponses, GetImportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/imports/{import_id}',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const startImport = <ThrowOnError extends boolean = true>(options: Options<StartImportData, ThrowOnError>) => (options.client ?? client).post<StartImportResponses, StartImportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/imports/{import_id}/start',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const exportLibrary = <ThrowOnError extends boolean = true>(options?: Options<ExportLibraryData, ThrowOnError>) => (options?.client ?? client).get<ExportLibraryResponses, ExportLibraryErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/library-export',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listLibraryItems = <ThrowOnError extends boolean = true>(options: Options<ListLibraryItemsData, ThrowOnError>) => (options.client ?? client).get<ListLibraryItemsResponses, ListLibraryItemsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/library-items',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const createLibraryItem = <ThrowOnError extends boolean = true>(options: Options<CreateLibraryItemData, ThrowOnError>) => (options.client ?? client).post<CreateLibraryItemResponses, CreateLibraryItemErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/library-items',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const deleteLibraryItem = <ThrowOnError extends boolean = true>(options: Options<DeleteLibraryItemData, ThrowOnError>) => (options.client ?? client).delete<DeleteLibraryItemResponses, DeleteLibraryItemErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/library-items/{item_id}',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getLibraryItem = <ThrowOnError extends boolean = true>(options: Options<GetLibraryItemData, ThrowOnError>) => (options.client ?? client).get<GetLibraryItemResponses, GetLibraryItemErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/library-items/{item_id}',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const updateLibraryItem = <ThrowOnError extends boolean = true>(options: Options<UpdateLibraryItemData, ThrowOnError>) => (options.client ?? client).put<UpdateLibraryItemResponses, UpdateLibraryItemErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/library-items/{item_id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const deleteItemPhoto = <ThrowOnError extends boolean = true>(options: Options<DeleteItemPhotoData, ThrowOnError>) => (options.client ?? client).delete<DeleteItemPhotoResponses, DeleteItemPhotoErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/library-items/{item_id}/photos/{photo_id}',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const uploadItemPhoto = <ThrowOnError extends boolean = true>(options: Options<UploadItemPhotoData, ThrowOnError>) => (options.client ?? client).put<UploadItemPhotoResponses, UploadItemPhotoErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/library-items/{item_id}/photos/{photo_id}',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getListing = <ThrowOnError extends boolean = true>(options: Options<GetListingData, ThrowOnError>) => (options.client ?? client).get<GetListingResponses, GetListingErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/listings/{item_id}',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listMatches = <ThrowOnError extends boolean = true>(options?: Options<ListMatchesData, ThrowOnError>) => (options?.client ?? client).get<ListMatchesResponses, ListMatchesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/matches',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const restoreMatch = <ThrowOnError extends boolean = true>(options: Options<RestoreMatchData, ThrowOnError>) => (options.client ?? client).delete<RestoreMatchResponses, RestoreMatchErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/matches/{user_id}/dismissal',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const dismissMatch = <ThrowOnError extends boolean = true>(options: Options<DismissMatchData, ThrowOnError>) => (options.client ?? client).put<DismissMatchResponses, DismissMatchErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/matches/{user_id}/dismissal',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const deleteAccount = <ThrowOnError extends boolean = true>(options?: Options<DeleteAccountData, ThrowOnError>) => (options?.client ?? client).delete<DeleteAccountResponses, DeleteAccountErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/me',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getMe = <ThrowOnError extends boolean = true>(options?: Options<GetMeData, ThrowOnError>) => (options?.client ?? client).get<GetMeResponses, GetMeErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/me',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const updateProfile = <ThrowOnError extends boolean = true>(options: Options<UpdateProfileData, ThrowOnError>) => (options.client ?? client).put<UpdateProfileResponses, UpdateProfileErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/me',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getNotificationPreferences = <ThrowOnError extends boolean = true>(options?: Options<GetNotificationPreferencesData, ThrowOnError>) => (options?.client ?? client).get<GetNotificationPreferencesResponses, GetNotificationPreferencesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/me/notification-preferences',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const updateNotificationPreferences = <ThrowOnError extends boolean = true>(options?: Options<UpdateNotificationPreferencesData, ThrowOnError>) => (options?.client ?? client).patch<UpdateNotificationPreferencesResponses, UpdateNotificationPreferencesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/me/notification-preferences',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const deleteProfilePhoto = <ThrowOnError extends boolean = true>(options?: Options<DeleteProfilePhotoData, ThrowOnError>) => (options?.client ?? client).delete<DeleteProfilePhotoResponses, DeleteProfilePhotoErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/me/photo',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const uploadProfilePhoto = <ThrowOnError extends boolean = true>(options: Options<UploadProfilePhotoData, ThrowOnError>) => (options.client ?? client).put<UploadProfilePhotoResponses, UploadProfilePhotoErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/me/photo',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const updatePrivacy = <ThrowOnError extends boolean = true>(options?: Options<UpdatePrivacyData, ThrowOnError>) => (options?.client ?? client).patch<UpdatePrivacyResponses, UpdatePrivacyErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/me/privacy',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const createRating = <ThrowOnError extends boolean = true>(options: Options<CreateRatingData, ThrowOnError>) => (options.client ?? client).post<CreateRatingResponses, CreateRatingErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/ratings',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listReadingNow = <ThrowOnError extends boolean = true>(options?: Options<ListReadingNowData, ThrowOnError>) => (options?.client ?? client).get<ListReadingNowResponses, ListReadingNowErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/reading-now',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const createReport = <ThrowOnError extends boolean = true>(options: Options<CreateReportData, ThrowOnError>) => (options.client ?? client).post<CreateReportResponses, CreateReportErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/reports',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const searchListings = <ThrowOnError extends boolean = true>(options?: Options<SearchListingsData, ThrowOnError>) => (options?.client ?? client).get<SearchListingsResponses, SearchListingsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/search',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getSearchMap = <ThrowOnError extends boolean = true>(options?: Options<GetSearchMapData, ThrowOnError>) => (options?.client ?? client).get<GetSearchMapResponses, GetSearchMapErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/search/map',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getNearbyCount = <ThrowOnError extends boolean = true>(options?: Options<GetNearbyCountData, ThrowOnError>) => (options?.client ?? client).get<GetNearbyCountResponses, GetNearbyCountErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/search/nearby-count',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const deleteThreadPost = <ThrowOnError extends boolean = true>(options: Options<DeleteThreadPostData, ThrowOnError>) => (options.client ?? client).delete<DeleteThreadPostResponses, DeleteThreadPostErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/thread-posts/{post_id}',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getUserProfile = <ThrowOnError extends boolean = true>(options: Options<GetUserProfileData, ThrowOnError>) => (options.client ?? client).get<GetUserProfileResponses, GetUserProfileErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/users/{user_id}',
    ...options
});

/**
 * Newest first. Reserved items are included, and gone items are not.
 */
export const listUserItems = <ThrowOnError extends boolean = true>(options: Options<ListUserItemsData, ThrowOnError>) => (options.client ?? client).get<ListUserItemsResponses, ListUserItemsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/users/{user_id}/library-items',
    ...options
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listUserRatings = <ThrowOnError extends boolean = true>(options: Options<ListUserRatingsData, ThrowOnError>) => (options.client ?? client).get<ListUserRatingsResponses, ListUserRatingsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/users/{user_id}/ratings',
    ...options
});
