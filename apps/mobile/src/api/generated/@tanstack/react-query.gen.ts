// Generated from openapi.yaml by `npm run generate`. Do not edit.
// @ts-nocheck

import { queryOptions, type UseMutationOptions } from '@tanstack/react-query';
import type { AxiosError } from 'axios';

import { client } from '../client.gen';
import { acceptExchange, approveJoinRequest, blockUser, cancelExchange, changePassword, completeExchange, createBoardPost, createCommunity, createImport, createLibraryItem, createRating, createReport, createThreadPost, declineExchange, declineJoinRequest, deleteAccount, deleteBoardPost, deleteCommunity, deleteItemPhoto, deleteLibraryItem, deleteProfilePhoto, deleteThreadPost, dismissMatch, exportLibrary, getCommunity, getConversation, getConversationCounts, getExchange, getHealth, getImport, getLibraryItem, getListing, getMe, getNearbyCount, getNotificationPreferences, getSearchMap, getSignInOptions, getThread, getUserProfile, joinCommunity, leaveCommunity, listBlocks, listBoardPosts, listCommunities, listCommunityListings, listCommunityMembers, listCommunityRanking, listConversations, listExchanges, listLibraryItems, listMatches, listMessages, listReadingNow, listThreadPosts, listThreadPresences, listUserItems, listUserRatings, lookupIsbn, markConversationRead, openConversation, type Options, proposeExchange, refreshSession, registerDeviceToken, registerUser, removeCommunityMember, requestEmailVerification, requestPasswordReset, requestPhoneCode, resetPassword, restoreMatch, revokeMemberRemoval, revokeSession, searchCatalog, searchListings, setMeeting, signInWithPassword, signInWithPhone, startImport, transferAdminRole, unblockUser, updateCommunity, updateLibraryItem, updateNotificationPreferences, updatePrivacy, updateProfile, uploadItemPhoto, uploadProfilePhoto, verifyEmail } from '../sdk.gen';
import type { AcceptExchangeData, AcceptExchangeError, AcceptExchangeResponse, ApproveJoinRequestData, ApproveJoinRequestError, ApproveJoinRequestResponse, BlockUserData, BlockUserError, BlockUserResponse, CancelExchangeData, CancelExchangeError, CancelExchangeResponse, ChangePasswordData, ChangePasswordError, ChangePasswordResponse, CompleteExchangeData, CompleteExchangeError, CompleteExchangeResponse, CreateBoardPostData, CreateBoardPostError, CreateBoardPostResponse, CreateCommunityData, CreateCommunityError, CreateCommunityResponse, CreateImportData, CreateImportError, CreateImportResponse, CreateLibraryItemData, CreateLibraryItemError, CreateLibraryItemResponse, CreateRatingData, CreateRatingError, CreateRatingResponse, CreateReportData, CreateReportError, CreateReportResponse, CreateThreadPostData, CreateThreadPostError, CreateThreadPostResponse, DeclineExchangeData, DeclineExchangeError, DeclineExchangeResponse, DeclineJoinRequestData, DeclineJoinRequestError, DeclineJoinRequestResponse, DeleteAccountData, DeleteAccountError, DeleteAccountResponse, DeleteBoardPostData, DeleteBoardPostError, DeleteBoardPostResponse, DeleteCommunityData, DeleteCommunityError, DeleteCommunityResponse, DeleteItemPhotoData, DeleteItemPhotoError, DeleteItemPhotoResponse, DeleteLibraryItemData, DeleteLibraryItemError, DeleteLibraryItemResponse, DeleteProfilePhotoData, DeleteProfilePhotoError, DeleteProfilePhotoResponse, DeleteThreadPostData, DeleteThreadPostError, DeleteThreadPostResponse, DismissMatchData, DismissMatchError, DismissMatchResponse, ExportLibraryData, ExportLibraryError, ExportLibraryResponse, GetCommunityData, GetCommunityError, GetCommunityResponse, GetConversationCountsData, GetConversationCountsError, GetConversationCountsResponse, GetConversationData, GetConversationError, GetConversationResponse, GetExchangeData, GetExchangeError, GetExchangeResponse, GetHealthData, GetHealthError, GetHealthResponse, GetImportData, GetImportError, GetImportResponse, GetLibraryItemData, GetLibraryItemError, GetLibraryItemResponse, GetListingData, GetListingError, GetListingResponse, GetMeData, GetMeError, GetMeResponse, GetNearbyCountData, GetNearbyCountError, GetNearbyCountResponse, GetNotificationPreferencesData, GetNotificationPreferencesError, GetNotificationPreferencesResponse, GetSearchMapData, GetSearchMapError, GetSearchMapResponse, GetSignInOptionsData, GetSignInOptionsError, GetSignInOptionsResponse, GetThreadData, GetThreadError, GetThreadResponse, GetUserProfileData, GetUserProfileError, GetUserProfileResponse, JoinCommunityData, JoinCommunityError, JoinCommunityResponse, LeaveCommunityData, LeaveCommunityError, LeaveCommunityResponse, ListBlocksData, ListBlocksError, ListBlocksResponse, ListBoardPostsData, ListBoardPostsError, ListBoardPostsResponse, ListCommunitiesData, ListCommunitiesError, ListCommunitiesResponse, ListCommunityListingsData, ListCommunityListingsError, ListCommunityListingsResponse, ListCommunityMembersData, ListCommunityMembersError, ListCommunityMembersResponse, ListCommunityRankingData, ListCommunityRankingError, ListCommunityRankingResponse, ListConversationsData, ListConversationsError, ListConversationsResponse, ListExchangesData, ListExchangesError, ListExchangesResponse, ListLibraryItemsData, ListLibraryItemsError, ListLibraryItemsResponse, ListMatchesData, ListMatchesError, ListMatchesResponse, ListMessagesData, ListMessagesError, ListMessagesResponse, ListReadingNowData, ListReadingNowError, ListReadingNowResponse, ListThreadPostsData, ListThreadPostsError, ListThreadPostsResponse, ListThreadPresencesData, ListThreadPresencesError, ListThreadPresencesResponse, ListUserItemsData, ListUserItemsError, ListUserItemsResponse, ListUserRatingsData, ListUserRatingsError, ListUserRatingsResponse, LookupIsbnData, LookupIsbnError, LookupIsbnResponse, MarkConversationReadData, MarkConversationReadError, MarkConversationReadResponse, OpenConversationData, OpenConversationError, OpenConversationResponse, ProposeExchangeData, ProposeExchangeError, ProposeExchangeResponse, RefreshSessionData, RefreshSessionError, RefreshSessionResponse, RegisterDeviceTokenData, RegisterDeviceTokenError, RegisterDeviceTokenResponse, RegisterUserData, RegisterUserError, RegisterUserResponse, RemoveCommunityMemberData, RemoveCommunityMemberError, RemoveCommunityMemberResponse, RequestEmailVerificationData, RequestEmailVerificationError, RequestEmailVerificationResponse, RequestPasswordResetData, RequestPasswordResetError, RequestPasswordResetResponse, RequestPhoneCodeData, RequestPhoneCodeError, RequestPhoneCodeResponse, ResetPasswordData, ResetPasswordError, ResetPasswordResponse, RestoreMatchData, RestoreMatchError, RestoreMatchResponse, RevokeMemberRemovalData, RevokeMemberRemovalError, RevokeMemberRemovalResponse, RevokeSessionData, RevokeSessionError, RevokeSessionResponse, SearchCatalogData, SearchCatalogError, SearchCatalogResponse, SearchListingsData, SearchListingsError, SearchListingsResponse, SetMeetingData, SetMeetingError, SetMeetingResponse, SignInWithPasswordData, SignInWithPasswordError, SignInWithPasswordResponse, SignInWithPhoneData, SignInWithPhoneError, SignInWithPhoneResponse, StartImportData, StartImportError, StartImportResponse, TransferAdminRoleData, TransferAdminRoleError, TransferAdminRoleResponse, UnblockUserData, UnblockUserError, UnblockUserResponse, UpdateCommunityData, UpdateCommunityError, UpdateCommunityResponse, UpdateLibraryItemData, UpdateLibraryItemError, UpdateLibraryItemResponse, UpdateNotificationPreferencesData, UpdateNotificationPreferencesError, UpdateNotificationPreferencesResponse, UpdatePrivacyData, UpdatePrivacyError, UpdatePrivacyResponse, UpdateProfileData, UpdateProfileError, UpdateProfileResponse, UploadItemPhotoData, UploadItemPhotoError, UploadItemPhotoResponse, UploadProfilePhotoData, UploadProfilePhotoError, UploadProfilePhotoResponse, VerifyEmailData, VerifyEmailError, VerifyEmailResponse } from '../types.gen';

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const requestEmailVerificationMutation = (options?: Partial<Options<RequestEmailVerificationData>>): UseMutationOptions<RequestEmailVerificationResponse, AxiosError<RequestEmailVerificationError>, Options<RequestEmailVerificationData>> => {
    const mutationOptions: UseMutationOptions<RequestEmailVerificationResponse, AxiosError<RequestEmailVerificationError>, Options<RequestEmailVerificationData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await requestEmailVerification({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const verifyEmailMutation = (options?: Partial<Options<VerifyEmailData>>): UseMutationOptions<VerifyEmailResponse, AxiosError<VerifyEmailError>, Options<VerifyEmailData>> => {
    const mutationOptions: UseMutationOptions<VerifyEmailResponse, AxiosError<VerifyEmailError>, Options<VerifyEmailData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await verifyEmail({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const signInWithPasswordMutation = (options?: Partial<Options<SignInWithPasswordData>>): UseMutationOptions<SignInWithPasswordResponse, AxiosError<SignInWithPasswordError>, Options<SignInWithPasswordData>> => {
    const mutationOptions: UseMutationOptions<SignInWithPasswordResponse, AxiosError<SignInWithPasswordError>, Options<SignInWithPasswordData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await signInWithPassword({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const revokeSessionMutation = (options?: Partial<Options<RevokeSessionData>>): UseMutationOptions<RevokeSessionResponse, AxiosError<RevokeSessionError>, Options<RevokeSessionData>> => {
    const mutationOptions: UseMutationOptions<RevokeSessionResponse, AxiosError<RevokeSessionError>, Options<RevokeSessionData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await revokeSession({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export type QueryKey<TOptions extends Options> = [
    Pick<TOptions, 'baseURL' | 'body' | 'headers' | 'path' | 'query'> & {
        _id: string;
        _infinite?: boolean;
        tags?: ReadonlyArray<string>;
    }
];

const createQueryKey = <TOptions extends Options>(id: string, options?: TOptions, infinite?: boolean, tags?: ReadonlyArray<string>): [
    QueryKey<TOptions>[0]
] => {
    const params: QueryKey<TOptions>[0] = { _id: id, baseURL: options?.baseURL || (options?.client ?? client).getConfig().baseURL } as QueryKey<TOptions>[0];
    if (infinite) {
        params._infinite = infinite;
    }
    if (tags) {
        params.tags = tags;
    }
    if (options?.body) {
        params.body = options.body;
    }
    if (options?.headers) {
        params.headers = options.headers;
    }
    if (options?.path) {
        params.path = options.path;
    }
    if (options?.query) {
        params.query = options.query;
    }
    return [params];
};

export const getSignInOptionsQueryKey = (options?: Options<GetSignInOptionsData>) => createQueryKey('getSignInOptions', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getSignInOptionsOptions = (options?: Options<GetSignInOptionsData>) => queryOptions<GetSignInOptionsResponse, AxiosError<GetSignInOptionsError>, GetSignInOptionsResponse, ReturnType<typeof getSignInOptionsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getSignInOptions({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getSignInOptionsQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const changePasswordMutation = (options?: Partial<Options<ChangePasswordData>>): UseMutationOptions<ChangePasswordResponse, AxiosError<ChangePasswordError>, Options<ChangePasswordData>> => {
    const mutationOptions: UseMutationOptions<ChangePasswordResponse, AxiosError<ChangePasswordError>, Options<ChangePasswordData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await changePassword({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const requestPasswordResetMutation = (options?: Partial<Options<RequestPasswordResetData>>): UseMutationOptions<RequestPasswordResetResponse, AxiosError<RequestPasswordResetError>, Options<RequestPasswordResetData>> => {
    const mutationOptions: UseMutationOptions<RequestPasswordResetResponse, AxiosError<RequestPasswordResetError>, Options<RequestPasswordResetData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await requestPasswordReset({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const resetPasswordMutation = (options?: Partial<Options<ResetPasswordData>>): UseMutationOptions<ResetPasswordResponse, AxiosError<ResetPasswordError>, Options<ResetPasswordData>> => {
    const mutationOptions: UseMutationOptions<ResetPasswordResponse, AxiosError<ResetPasswordError>, Options<ResetPasswordData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await resetPassword({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const requestPhoneCodeMutation = (options?: Partial<Options<RequestPhoneCodeData>>): UseMutationOptions<RequestPhoneCodeResponse, AxiosError<RequestPhoneCodeError>, Options<RequestPhoneCodeData>> => {
    const mutationOptions: UseMutationOptions<RequestPhoneCodeResponse, AxiosError<RequestPhoneCodeError>, Options<RequestPhoneCodeData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await requestPhoneCode({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const signInWithPhoneMutation = (options?: Partial<Options<SignInWithPhoneData>>): UseMutationOptions<SignInWithPhoneResponse, AxiosError<SignInWithPhoneError>, Options<SignInWithPhoneData>> => {
    const mutationOptions: UseMutationOptions<SignInWithPhoneResponse, AxiosError<SignInWithPhoneError>, Options<SignInWithPhoneData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await signInWithPhone({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const refreshSessionMutation = (options?: Partial<Options<RefreshSessionData>>): UseMutationOptions<RefreshSessionResponse, AxiosError<RefreshSessionError>, Options<RefreshSessionData>> => {
    const mutationOptions: UseMutationOptions<RefreshSessionResponse, AxiosError<RefreshSessionError>, Options<RefreshSessionData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await refreshSession({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const registerUserMutation = (options?: Partial<Options<RegisterUserData>>): UseMutationOptions<RegisterUserResponse, AxiosError<RegisterUserError>, Options<RegisterUserData>> => {
    const mutationOptions: UseMutationOptions<RegisterUserResponse, AxiosError<RegisterUserError>, Options<RegisterUserData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await registerUser({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listBlocksQueryKey = (options?: Options<ListBlocksData>) => createQueryKey('listBlocks', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listBlocksOptions = (options?: Options<ListBlocksData>) => queryOptions<ListBlocksResponse, AxiosError<ListBlocksError>, ListBlocksResponse, ReturnType<typeof listBlocksQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listBlocks({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listBlocksQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const unblockUserMutation = (options?: Partial<Options<UnblockUserData>>): UseMutationOptions<UnblockUserResponse, AxiosError<UnblockUserError>, Options<UnblockUserData>> => {
    const mutationOptions: UseMutationOptions<UnblockUserResponse, AxiosError<UnblockUserError>, Options<UnblockUserData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await unblockUser({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const blockUserMutation = (options?: Partial<Options<BlockUserData>>): UseMutationOptions<BlockUserResponse, AxiosError<BlockUserError>, Options<BlockUserData>> => {
    const mutationOptions: UseMutationOptions<BlockUserResponse, AxiosError<BlockUserError>, Options<BlockUserData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await blockUser({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const deleteBoardPostMutation = (options?: Partial<Options<DeleteBoardPostData>>): UseMutationOptions<DeleteBoardPostResponse, AxiosError<DeleteBoardPostError>, Options<DeleteBoardPostData>> => {
    const mutationOptions: UseMutationOptions<DeleteBoardPostResponse, AxiosError<DeleteBoardPostError>, Options<DeleteBoardPostData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteBoardPost({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const searchCatalogQueryKey = (options: Options<SearchCatalogData>) => createQueryKey('searchCatalog', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const searchCatalogOptions = (options: Options<SearchCatalogData>) => queryOptions<SearchCatalogResponse, AxiosError<SearchCatalogError>, SearchCatalogResponse, ReturnType<typeof searchCatalogQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await searchCatalog({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: searchCatalogQueryKey(options)
});

export const getThreadQueryKey = (options: Options<GetThreadData>) => createQueryKey('getThread', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getThreadOptions = (options: Options<GetThreadData>) => queryOptions<GetThreadResponse, AxiosError<GetThreadError>, GetThreadResponse, ReturnType<typeof getThreadQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getThread({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getThreadQueryKey(options)
});

export const listThreadPostsQueryKey = (options: Options<ListThreadPostsData>) => createQueryKey('listThreadPosts', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listThreadPostsOptions = (options: Options<ListThreadPostsData>) => queryOptions<ListThreadPostsResponse, AxiosError<ListThreadPostsError>, ListThreadPostsResponse, ReturnType<typeof listThreadPostsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listThreadPosts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listThreadPostsQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const createThreadPostMutation = (options?: Partial<Options<CreateThreadPostData>>): UseMutationOptions<CreateThreadPostResponse, AxiosError<CreateThreadPostError>, Options<CreateThreadPostData>> => {
    const mutationOptions: UseMutationOptions<CreateThreadPostResponse, AxiosError<CreateThreadPostError>, Options<CreateThreadPostData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createThreadPost({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listThreadPresencesQueryKey = (options: Options<ListThreadPresencesData>) => createQueryKey('listThreadPresences', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listThreadPresencesOptions = (options: Options<ListThreadPresencesData>) => queryOptions<ListThreadPresencesResponse, AxiosError<ListThreadPresencesError>, ListThreadPresencesResponse, ReturnType<typeof listThreadPresencesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listThreadPresences({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listThreadPresencesQueryKey(options)
});

export const lookupIsbnQueryKey = (options: Options<LookupIsbnData>) => createQueryKey('lookupIsbn', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const lookupIsbnOptions = (options: Options<LookupIsbnData>) => queryOptions<LookupIsbnResponse, AxiosError<LookupIsbnError>, LookupIsbnResponse, ReturnType<typeof lookupIsbnQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await lookupIsbn({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: lookupIsbnQueryKey(options)
});

export const listCommunitiesQueryKey = (options: Options<ListCommunitiesData>) => createQueryKey('listCommunities', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listCommunitiesOptions = (options: Options<ListCommunitiesData>) => queryOptions<ListCommunitiesResponse, AxiosError<ListCommunitiesError>, ListCommunitiesResponse, ReturnType<typeof listCommunitiesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listCommunities({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCommunitiesQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const createCommunityMutation = (options?: Partial<Options<CreateCommunityData>>): UseMutationOptions<CreateCommunityResponse, AxiosError<CreateCommunityError>, Options<CreateCommunityData>> => {
    const mutationOptions: UseMutationOptions<CreateCommunityResponse, AxiosError<CreateCommunityError>, Options<CreateCommunityData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createCommunity({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const deleteCommunityMutation = (options?: Partial<Options<DeleteCommunityData>>): UseMutationOptions<DeleteCommunityResponse, AxiosError<DeleteCommunityError>, Options<DeleteCommunityData>> => {
    const mutationOptions: UseMutationOptions<DeleteCommunityResponse, AxiosError<DeleteCommunityError>, Options<DeleteCommunityData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteCommunity({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getCommunityQueryKey = (options: Options<GetCommunityData>) => createQueryKey('getCommunity', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getCommunityOptions = (options: Options<GetCommunityData>) => queryOptions<GetCommunityResponse, AxiosError<GetCommunityError>, GetCommunityResponse, ReturnType<typeof getCommunityQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getCommunity({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getCommunityQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const updateCommunityMutation = (options?: Partial<Options<UpdateCommunityData>>): UseMutationOptions<UpdateCommunityResponse, AxiosError<UpdateCommunityError>, Options<UpdateCommunityData>> => {
    const mutationOptions: UseMutationOptions<UpdateCommunityResponse, AxiosError<UpdateCommunityError>, Options<UpdateCommunityData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await updateCommunity({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const transferAdminRoleMutation = (options?: Partial<Options<TransferAdminRoleData>>): UseMutationOptions<TransferAdminRoleResponse, AxiosError<TransferAdminRoleError>, Options<TransferAdminRoleData>> => {
    const mutationOptions: UseMutationOptions<TransferAdminRoleResponse, AxiosError<TransferAdminRoleError>, Options<TransferAdminRoleData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await transferAdminRole({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const declineJoinRequestMutation = (options?: Partial<Options<DeclineJoinRequestData>>): UseMutationOptions<DeclineJoinRequestResponse, AxiosError<DeclineJoinRequestError>, Options<DeclineJoinRequestData>> => {
    const mutationOptions: UseMutationOptions<DeclineJoinRequestResponse, AxiosError<DeclineJoinRequestError>, Options<DeclineJoinRequestData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await declineJoinRequest({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const approveJoinRequestMutation = (options?: Partial<Options<ApproveJoinRequestData>>): UseMutationOptions<ApproveJoinRequestResponse, AxiosError<ApproveJoinRequestError>, Options<ApproveJoinRequestData>> => {
    const mutationOptions: UseMutationOptions<ApproveJoinRequestResponse, AxiosError<ApproveJoinRequestError>, Options<ApproveJoinRequestData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await approveJoinRequest({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listCommunityListingsQueryKey = (options: Options<ListCommunityListingsData>) => createQueryKey('listCommunityListings', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listCommunityListingsOptions = (options: Options<ListCommunityListingsData>) => queryOptions<ListCommunityListingsResponse, AxiosError<ListCommunityListingsError>, ListCommunityListingsResponse, ReturnType<typeof listCommunityListingsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listCommunityListings({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCommunityListingsQueryKey(options)
});

export const listCommunityMembersQueryKey = (options: Options<ListCommunityMembersData>) => createQueryKey('listCommunityMembers', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listCommunityMembersOptions = (options: Options<ListCommunityMembersData>) => queryOptions<ListCommunityMembersResponse, AxiosError<ListCommunityMembersError>, ListCommunityMembersResponse, ReturnType<typeof listCommunityMembersQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listCommunityMembers({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCommunityMembersQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const leaveCommunityMutation = (options?: Partial<Options<LeaveCommunityData>>): UseMutationOptions<LeaveCommunityResponse, AxiosError<LeaveCommunityError>, Options<LeaveCommunityData>> => {
    const mutationOptions: UseMutationOptions<LeaveCommunityResponse, AxiosError<LeaveCommunityError>, Options<LeaveCommunityData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await leaveCommunity({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const joinCommunityMutation = (options?: Partial<Options<JoinCommunityData>>): UseMutationOptions<JoinCommunityResponse, AxiosError<JoinCommunityError>, Options<JoinCommunityData>> => {
    const mutationOptions: UseMutationOptions<JoinCommunityResponse, AxiosError<JoinCommunityError>, Options<JoinCommunityData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await joinCommunity({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listBoardPostsQueryKey = (options: Options<ListBoardPostsData>) => createQueryKey('listBoardPosts', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listBoardPostsOptions = (options: Options<ListBoardPostsData>) => queryOptions<ListBoardPostsResponse, AxiosError<ListBoardPostsError>, ListBoardPostsResponse, ReturnType<typeof listBoardPostsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listBoardPosts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listBoardPostsQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const createBoardPostMutation = (options?: Partial<Options<CreateBoardPostData>>): UseMutationOptions<CreateBoardPostResponse, AxiosError<CreateBoardPostError>, Options<CreateBoardPostData>> => {
    const mutationOptions: UseMutationOptions<CreateBoardPostResponse, AxiosError<CreateBoardPostError>, Options<CreateBoardPostData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createBoardPost({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listCommunityRankingQueryKey = (options: Options<ListCommunityRankingData>) => createQueryKey('listCommunityRanking', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listCommunityRankingOptions = (options: Options<ListCommunityRankingData>) => queryOptions<ListCommunityRankingResponse, AxiosError<ListCommunityRankingError>, ListCommunityRankingResponse, ReturnType<typeof listCommunityRankingQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listCommunityRanking({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listCommunityRankingQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const revokeMemberRemovalMutation = (options?: Partial<Options<RevokeMemberRemovalData>>): UseMutationOptions<RevokeMemberRemovalResponse, AxiosError<RevokeMemberRemovalError>, Options<RevokeMemberRemovalData>> => {
    const mutationOptions: UseMutationOptions<RevokeMemberRemovalResponse, AxiosError<RevokeMemberRemovalError>, Options<RevokeMemberRemovalData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await revokeMemberRemoval({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const removeCommunityMemberMutation = (options?: Partial<Options<RemoveCommunityMemberData>>): UseMutationOptions<RemoveCommunityMemberResponse, AxiosError<RemoveCommunityMemberError>, Options<RemoveCommunityMemberData>> => {
    const mutationOptions: UseMutationOptions<RemoveCommunityMemberResponse, AxiosError<RemoveCommunityMemberError>, Options<RemoveCommunityMemberData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await removeCommunityMember({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listConversationsQueryKey = (options?: Options<ListConversationsData>) => createQueryKey('listConversations', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listConversationsOptions = (options?: Options<ListConversationsData>) => queryOptions<ListConversationsResponse, AxiosError<ListConversationsError>, ListConversationsResponse, ReturnType<typeof listConversationsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listConversations({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listConversationsQueryKey(options)
});

/**
 * Return the conversation with `user_id`, and create it if there is none.
 */
export const openConversationMutation = (options?: Partial<Options<OpenConversationData>>): UseMutationOptions<OpenConversationResponse, AxiosError<OpenConversationError>, Options<OpenConversationData>> => {
    const mutationOptions: UseMutationOptions<OpenConversationResponse, AxiosError<OpenConversationError>, Options<OpenConversationData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await openConversation({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getConversationQueryKey = (options: Options<GetConversationData>) => createQueryKey('getConversation', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getConversationOptions = (options: Options<GetConversationData>) => queryOptions<GetConversationResponse, AxiosError<GetConversationError>, GetConversationResponse, ReturnType<typeof getConversationQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getConversation({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getConversationQueryKey(options)
});

export const listMessagesQueryKey = (options: Options<ListMessagesData>) => createQueryKey('listMessages', options);

/**
 * Newest first.
 */
export const listMessagesOptions = (options: Options<ListMessagesData>) => queryOptions<ListMessagesResponse, AxiosError<ListMessagesError>, ListMessagesResponse, ReturnType<typeof listMessagesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listMessages({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listMessagesQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const markConversationReadMutation = (options?: Partial<Options<MarkConversationReadData>>): UseMutationOptions<MarkConversationReadResponse, AxiosError<MarkConversationReadError>, Options<MarkConversationReadData>> => {
    const mutationOptions: UseMutationOptions<MarkConversationReadResponse, AxiosError<MarkConversationReadError>, Options<MarkConversationReadData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await markConversationRead({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getConversationCountsQueryKey = (options?: Options<GetConversationCountsData>) => createQueryKey('getConversationCounts', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getConversationCountsOptions = (options?: Options<GetConversationCountsData>) => queryOptions<GetConversationCountsResponse, AxiosError<GetConversationCountsError>, GetConversationCountsResponse, ReturnType<typeof getConversationCountsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getConversationCounts({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getConversationCountsQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const registerDeviceTokenMutation = (options?: Partial<Options<RegisterDeviceTokenData>>): UseMutationOptions<RegisterDeviceTokenResponse, AxiosError<RegisterDeviceTokenError>, Options<RegisterDeviceTokenData>> => {
    const mutationOptions: UseMutationOptions<RegisterDeviceTokenResponse, AxiosError<RegisterDeviceTokenError>, Options<RegisterDeviceTokenData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await registerDeviceToken({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listExchangesQueryKey = (options: Options<ListExchangesData>) => createQueryKey('listExchanges', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listExchangesOptions = (options: Options<ListExchangesData>) => queryOptions<ListExchangesResponse, AxiosError<ListExchangesError>, ListExchangesResponse, ReturnType<typeof listExchangesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listExchanges({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listExchangesQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const proposeExchangeMutation = (options?: Partial<Options<ProposeExchangeData>>): UseMutationOptions<ProposeExchangeResponse, AxiosError<ProposeExchangeError>, Options<ProposeExchangeData>> => {
    const mutationOptions: UseMutationOptions<ProposeExchangeResponse, AxiosError<ProposeExchangeError>, Options<ProposeExchangeData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await proposeExchange({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getExchangeQueryKey = (options: Options<GetExchangeData>) => createQueryKey('getExchange', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getExchangeOptions = (options: Options<GetExchangeData>) => queryOptions<GetExchangeResponse, AxiosError<GetExchangeError>, GetExchangeResponse, ReturnType<typeof getExchangeQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getExchange({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getExchangeQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const acceptExchangeMutation = (options?: Partial<Options<AcceptExchangeData>>): UseMutationOptions<AcceptExchangeResponse, AxiosError<AcceptExchangeError>, Options<AcceptExchangeData>> => {
    const mutationOptions: UseMutationOptions<AcceptExchangeResponse, AxiosError<AcceptExchangeError>, Options<AcceptExchangeData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await acceptExchange({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const cancelExchangeMutation = (options?: Partial<Options<CancelExchangeData>>): UseMutationOptions<CancelExchangeResponse, AxiosError<CancelExchangeError>, Options<CancelExchangeData>> => {
    const mutationOptions: UseMutationOptions<CancelExchangeResponse, AxiosError<CancelExchangeError>, Options<CancelExchangeData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await cancelExchange({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const completeExchangeMutation = (options?: Partial<Options<CompleteExchangeData>>): UseMutationOptions<CompleteExchangeResponse, AxiosError<CompleteExchangeError>, Options<CompleteExchangeData>> => {
    const mutationOptions: UseMutationOptions<CompleteExchangeResponse, AxiosError<CompleteExchangeError>, Options<CompleteExchangeData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await completeExchange({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const declineExchangeMutation = (options?: Partial<Options<DeclineExchangeData>>): UseMutationOptions<DeclineExchangeResponse, AxiosError<DeclineExchangeError>, Options<DeclineExchangeData>> => {
    const mutationOptions: UseMutationOptions<DeclineExchangeResponse, AxiosError<DeclineExchangeError>, Options<DeclineExchangeData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await declineExchange({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const setMeetingMutation = (options?: Partial<Options<SetMeetingData>>): UseMutationOptions<SetMeetingResponse, AxiosError<SetMeetingError>, Options<SetMeetingData>> => {
    const mutationOptions: UseMutationOptions<SetMeetingResponse, AxiosError<SetMeetingError>, Options<SetMeetingData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await setMeeting({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getHealthQueryKey = (options?: Options<GetHealthData>) => createQueryKey('getHealth', options);

/**
 * 503 without PostgreSQL. Without Redis the API still serves, so the status stays 200.
 */
export const getHealthOptions = (options?: Options<GetHealthData>) => queryOptions<GetHealthResponse, AxiosError<GetHealthError>, GetHealthResponse, ReturnType<typeof getHealthQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getHealth({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getHealthQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const createImportMutation = (options?: Partial<Options<CreateImportData>>): UseMutationOptions<CreateImportResponse, AxiosError<CreateImportError>, Options<CreateImportData>> => {
    const mutationOptions: UseMutationOptions<CreateImportResponse, AxiosError<CreateImportError>, Options<CreateImportData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createImport({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getImportQueryKey = (options: Options<GetImportData>) => createQueryKey('getImport', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getImportOptions = (options: Options<GetImportData>) => queryOptions<GetImportResponse, AxiosError<GetImportError>, GetImportResponse, ReturnType<typeof getImportQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getImport({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getImportQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const startImportMutation = (options?: Partial<Options<StartImportData>>): UseMutationOptions<StartImportResponse, AxiosError<StartImportError>, Options<StartImportData>> => {
    const mutationOptions: UseMutationOptions<StartImportResponse, AxiosError<StartImportError>, Options<StartImportData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await startImport({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const exportLibraryQueryKey = (options?: Options<ExportLibraryData>) => createQueryKey('exportLibrary', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const exportLibraryOptions = (options?: Options<ExportLibraryData>) => queryOptions<ExportLibraryResponse, AxiosError<ExportLibraryError>, ExportLibraryResponse, ReturnType<typeof exportLibraryQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await exportLibrary({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: exportLibraryQueryKey(options)
});

export const listLibraryItemsQueryKey = (options: Options<ListLibraryItemsData>) => createQueryKey('listLibraryItems', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listLibraryItemsOptions = (options: Options<ListLibraryItemsData>) => queryOptions<ListLibraryItemsResponse, AxiosError<ListLibraryItemsError>, ListLibraryItemsResponse, ReturnType<typeof listLibraryItemsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listLibraryItems({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listLibraryItemsQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const createLibraryItemMutation = (options?: Partial<Options<CreateLibraryItemData>>): UseMutationOptions<CreateLibraryItemResponse, AxiosError<CreateLibraryItemError>, Options<CreateLibraryItemData>> => {
    const mutationOptions: UseMutationOptions<CreateLibraryItemResponse, AxiosError<CreateLibraryItemError>, Options<CreateLibraryItemData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createLibraryItem({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const deleteLibraryItemMutation = (options?: Partial<Options<DeleteLibraryItemData>>): UseMutationOptions<DeleteLibraryItemResponse, AxiosError<DeleteLibraryItemError>, Options<DeleteLibraryItemData>> => {
    const mutationOptions: UseMutationOptions<DeleteLibraryItemResponse, AxiosError<DeleteLibraryItemError>, Options<DeleteLibraryItemData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteLibraryItem({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getLibraryItemQueryKey = (options: Options<GetLibraryItemData>) => createQueryKey('getLibraryItem', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getLibraryItemOptions = (options: Options<GetLibraryItemData>) => queryOptions<GetLibraryItemResponse, AxiosError<GetLibraryItemError>, GetLibraryItemResponse, ReturnType<typeof getLibraryItemQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getLibraryItem({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getLibraryItemQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const updateLibraryItemMutation = (options?: Partial<Options<UpdateLibraryItemData>>): UseMutationOptions<UpdateLibraryItemResponse, AxiosError<UpdateLibraryItemError>, Options<UpdateLibraryItemData>> => {
    const mutationOptions: UseMutationOptions<UpdateLibraryItemResponse, AxiosError<UpdateLibraryItemError>, Options<UpdateLibraryItemData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await updateLibraryItem({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const deleteItemPhotoMutation = (options?: Partial<Options<DeleteItemPhotoData>>): UseMutationOptions<DeleteItemPhotoResponse, AxiosError<DeleteItemPhotoError>, Options<DeleteItemPhotoData>> => {
    const mutationOptions: UseMutationOptions<DeleteItemPhotoResponse, AxiosError<DeleteItemPhotoError>, Options<DeleteItemPhotoData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteItemPhoto({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const uploadItemPhotoMutation = (options?: Partial<Options<UploadItemPhotoData>>): UseMutationOptions<UploadItemPhotoResponse, AxiosError<UploadItemPhotoError>, Options<UploadItemPhotoData>> => {
    const mutationOptions: UseMutationOptions<UploadItemPhotoResponse, AxiosError<UploadItemPhotoError>, Options<UploadItemPhotoData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await uploadItemPhoto({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getListingQueryKey = (options: Options<GetListingData>) => createQueryKey('getListing', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getListingOptions = (options: Options<GetListingData>) => queryOptions<GetListingResponse, AxiosError<GetListingError>, GetListingResponse, ReturnType<typeof getListingQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getListing({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getListingQueryKey(options)
});

export const listMatchesQueryKey = (options?: Options<ListMatchesData>) => createQueryKey('listMatches', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listMatchesOptions = (options?: Options<ListMatchesData>) => queryOptions<ListMatchesResponse, AxiosError<ListMatchesError>, ListMatchesResponse, ReturnType<typeof listMatchesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listMatches({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listMatchesQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const restoreMatchMutation = (options?: Partial<Options<RestoreMatchData>>): UseMutationOptions<RestoreMatchResponse, AxiosError<RestoreMatchError>, Options<RestoreMatchData>> => {
    const mutationOptions: UseMutationOptions<RestoreMatchResponse, AxiosError<RestoreMatchError>, Options<RestoreMatchData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await restoreMatch({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const dismissMatchMutation = (options?: Partial<Options<DismissMatchData>>): UseMutationOptions<DismissMatchResponse, AxiosError<DismissMatchError>, Options<DismissMatchData>> => {
    const mutationOptions: UseMutationOptions<DismissMatchResponse, AxiosError<DismissMatchError>, Options<DismissMatchData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await dismissMatch({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const deleteAccountMutation = (options?: Partial<Options<DeleteAccountData>>): UseMutationOptions<DeleteAccountResponse, AxiosError<DeleteAccountError>, Options<DeleteAccountData>> => {
    const mutationOptions: UseMutationOptions<DeleteAccountResponse, AxiosError<DeleteAccountError>, Options<DeleteAccountData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteAccount({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getMeQueryKey = (options?: Options<GetMeData>) => createQueryKey('getMe', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getMeOptions = (options?: Options<GetMeData>) => queryOptions<GetMeResponse, AxiosError<GetMeError>, GetMeResponse, ReturnType<typeof getMeQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getMe({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getMeQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const updateProfileMutation = (options?: Partial<Options<UpdateProfileData>>): UseMutationOptions<UpdateProfileResponse, AxiosError<UpdateProfileError>, Options<UpdateProfileData>> => {
    const mutationOptions: UseMutationOptions<UpdateProfileResponse, AxiosError<UpdateProfileError>, Options<UpdateProfileData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await updateProfile({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getNotificationPreferencesQueryKey = (options?: Options<GetNotificationPreferencesData>) => createQueryKey('getNotificationPreferences', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getNotificationPreferencesOptions = (options?: Options<GetNotificationPreferencesData>) => queryOptions<GetNotificationPreferencesResponse, AxiosError<GetNotificationPreferencesError>, GetNotificationPreferencesResponse, ReturnType<typeof getNotificationPreferencesQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getNotificationPreferences({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getNotificationPreferencesQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const updateNotificationPreferencesMutation = (options?: Partial<Options<UpdateNotificationPreferencesData>>): UseMutationOptions<UpdateNotificationPreferencesResponse, AxiosError<UpdateNotificationPreferencesError>, Options<UpdateNotificationPreferencesData>> => {
    const mutationOptions: UseMutationOptions<UpdateNotificationPreferencesResponse, AxiosError<UpdateNotificationPreferencesError>, Options<UpdateNotificationPreferencesData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await updateNotificationPreferences({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const deleteProfilePhotoMutation = (options?: Partial<Options<DeleteProfilePhotoData>>): UseMutationOptions<DeleteProfilePhotoResponse, AxiosError<DeleteProfilePhotoError>, Options<DeleteProfilePhotoData>> => {
    const mutationOptions: UseMutationOptions<DeleteProfilePhotoResponse, AxiosError<DeleteProfilePhotoError>, Options<DeleteProfilePhotoData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteProfilePhoto({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const uploadProfilePhotoMutation = (options?: Partial<Options<UploadProfilePhotoData>>): UseMutationOptions<UploadProfilePhotoResponse, AxiosError<UploadProfilePhotoError>, Options<UploadProfilePhotoData>> => {
    const mutationOptions: UseMutationOptions<UploadProfilePhotoResponse, AxiosError<UploadProfilePhotoError>, Options<UploadProfilePhotoData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await uploadProfilePhoto({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const updatePrivacyMutation = (options?: Partial<Options<UpdatePrivacyData>>): UseMutationOptions<UpdatePrivacyResponse, AxiosError<UpdatePrivacyError>, Options<UpdatePrivacyData>> => {
    const mutationOptions: UseMutationOptions<UpdatePrivacyResponse, AxiosError<UpdatePrivacyError>, Options<UpdatePrivacyData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await updatePrivacy({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const createRatingMutation = (options?: Partial<Options<CreateRatingData>>): UseMutationOptions<CreateRatingResponse, AxiosError<CreateRatingError>, Options<CreateRatingData>> => {
    const mutationOptions: UseMutationOptions<CreateRatingResponse, AxiosError<CreateRatingError>, Options<CreateRatingData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createRating({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const listReadingNowQueryKey = (options?: Options<ListReadingNowData>) => createQueryKey('listReadingNow', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listReadingNowOptions = (options?: Options<ListReadingNowData>) => queryOptions<ListReadingNowResponse, AxiosError<ListReadingNowError>, ListReadingNowResponse, ReturnType<typeof listReadingNowQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listReadingNow({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listReadingNowQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const createReportMutation = (options?: Partial<Options<CreateReportData>>): UseMutationOptions<CreateReportResponse, AxiosError<CreateReportError>, Options<CreateReportData>> => {
    const mutationOptions: UseMutationOptions<CreateReportResponse, AxiosError<CreateReportError>, Options<CreateReportData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await createReport({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const searchListingsQueryKey = (options?: Options<SearchListingsData>) => createQueryKey('searchListings', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const searchListingsOptions = (options?: Options<SearchListingsData>) => queryOptions<SearchListingsResponse, AxiosError<SearchListingsError>, SearchListingsResponse, ReturnType<typeof searchListingsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await searchListings({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: searchListingsQueryKey(options)
});

export const getSearchMapQueryKey = (options?: Options<GetSearchMapData>) => createQueryKey('getSearchMap', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getSearchMapOptions = (options?: Options<GetSearchMapData>) => queryOptions<GetSearchMapResponse, AxiosError<GetSearchMapError>, GetSearchMapResponse, ReturnType<typeof getSearchMapQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getSearchMap({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getSearchMapQueryKey(options)
});

export const getNearbyCountQueryKey = (options?: Options<GetNearbyCountData>) => createQueryKey('getNearbyCount', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getNearbyCountOptions = (options?: Options<GetNearbyCountData>) => queryOptions<GetNearbyCountResponse, AxiosError<GetNearbyCountError>, GetNearbyCountResponse, ReturnType<typeof getNearbyCountQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getNearbyCount({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getNearbyCountQueryKey(options)
});

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const deleteThreadPostMutation = (options?: Partial<Options<DeleteThreadPostData>>): UseMutationOptions<DeleteThreadPostResponse, AxiosError<DeleteThreadPostError>, Options<DeleteThreadPostData>> => {
    const mutationOptions: UseMutationOptions<DeleteThreadPostResponse, AxiosError<DeleteThreadPostError>, Options<DeleteThreadPostData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await deleteThreadPost({
                ...options,
                ...fnOptions,
                throwOnError: true
            });
            return data;
        }
    };
    return mutationOptions;
};

export const getUserProfileQueryKey = (options: Options<GetUserProfileData>) => createQueryKey('getUserProfile', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const getUserProfileOptions = (options: Options<GetUserProfileData>) => queryOptions<GetUserProfileResponse, AxiosError<GetUserProfileError>, GetUserProfileResponse, ReturnType<typeof getUserProfileQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await getUserProfile({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: getUserProfileQueryKey(options)
});

export const listUserItemsQueryKey = (options: Options<ListUserItemsData>) => createQueryKey('listUserItems', options);

/**
 * Newest first. Reserved items are included, and gone items are not.
 */
export const listUserItemsOptions = (options: Options<ListUserItemsData>) => queryOptions<ListUserItemsResponse, AxiosError<ListUserItemsError>, ListUserItemsResponse, ReturnType<typeof listUserItemsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listUserItems({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listUserItemsQueryKey(options)
});

export const listUserRatingsQueryKey = (options: Options<ListUserRatingsData>) => createQueryKey('listUserRatings', options);

/**
 * Base of every view: validate the input, call one service or selector, serialize.
 */
export const listUserRatingsOptions = (options: Options<ListUserRatingsData>) => queryOptions<ListUserRatingsResponse, AxiosError<ListUserRatingsError>, ListUserRatingsResponse, ReturnType<typeof listUserRatingsQueryKey>>({
    queryFn: async ({ queryKey, signal }) => {
        const { data } = await listUserRatings({
            ...options,
            ...queryKey[0],
            signal,
            throwOnError: true
        });
        return data;
    },
    queryKey: listUserRatingsQueryKey(options)
});
