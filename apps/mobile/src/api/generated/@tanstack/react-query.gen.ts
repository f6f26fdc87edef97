// Generated from openapi.yaml by `npm run generate`. Do not edit.
// @ts-nocheck

import { queryOptions, type UseMutationOptions } from '@tanstack/react-query';
import type { AxiosError } from 'axios';

import { client } from '../client.gen';
import { blockUser, changePassword, deleteAccount, deleteProfilePhoto, getHealth, getListing, getMe, getNotificationPreferences, getSignInOptions, getUserProfile, listBlocks, listUserItems, type Options, refreshSession, registerDeviceToken, registerUser, requestEmailVerification, requestPasswordReset, requestPhoneCode, resetPassword, revokeSession, signInWithPassword, signInWithPhone, unblockUser, unregisterDeviceToken, updateNotificationPreferences, updatePrivacy, updateProfile, uploadProfilePhoto, verifyEmail } from '../sdk.gen';
import type { BlockUserData, BlockUserError, BlockUserResponse, ChangePasswordData, ChangePasswordError, ChangePasswordResponse, DeleteAccountData, DeleteAccountError, DeleteAccountResponse, DeleteProfilePhotoData, DeleteProfilePhotoError, DeleteProfilePhotoResponse, GetHealthData, GetHealthError, GetHealthResponse, GetListingData, GetListingError, GetListingResponse, GetMeData, GetMeError, GetMeResponse, GetNotificationPreferencesData, GetNotificationPreferencesError, GetNotificationPreferencesResponse, GetSignInOptionsData, GetSignInOptionsError, GetSignInOptionsResponse, GetUserProfileData, GetUserProfileError, GetUserProfileResponse, ListBlocksData, ListBlocksError, ListBlocksResponse, ListUserItemsData, ListUserItemsError, ListUserItemsResponse, RefreshSessionData, RefreshSessionError, RefreshSessionResponse, RegisterDeviceTokenData, RegisterDeviceTokenError, RegisterDeviceTokenResponse, RegisterUserData, RegisterUserError, RegisterUserResponse, RequestEmailVerificationData, RequestEmailVerificationError, RequestEmailVerificationResponse, RequestPasswordResetData, RequestPasswordResetError, RequestPasswordResetResponse, RequestPhoneCodeData, RequestPhoneCodeError, RequestPhoneCodeResponse, ResetPasswordData, ResetPasswordError, ResetPasswordResponse, RevokeSessionData, RevokeSessionError, RevokeSessionResponse, SignInWithPasswordData, SignInWithPasswordError, SignInWithPasswordResponse, SignInWithPhoneData, SignInWithPhoneError, SignInWithPhoneResponse, UnblockUserData, UnblockUserError, UnblockUserResponse, UnregisterDeviceTokenData, UnregisterDeviceTokenError, UnregisterDeviceTokenResponse, UpdateNotificationPreferencesData, UpdateNotificationPreferencesError, UpdateNotificationPreferencesResponse, UpdatePrivacyData, UpdatePrivacyError, UpdatePrivacyResponse, UpdateProfileData, UpdateProfileError, UpdateProfileResponse, UploadProfilePhotoData, UploadProfilePhotoError, UploadProfilePhotoResponse, VerifyEmailData, VerifyEmailError, VerifyEmailResponse } from '../types.gen';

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
export const unregisterDeviceTokenMutation = (options?: Partial<Options<UnregisterDeviceTokenData>>): UseMutationOptions<UnregisterDeviceTokenResponse, AxiosError<UnregisterDeviceTokenError>, Options<UnregisterDeviceTokenData>> => {
    const mutationOptions: UseMutationOptions<UnregisterDeviceTokenResponse, AxiosError<UnregisterDeviceTokenError>, Options<UnregisterDeviceTokenData>> = {
        mutationFn: async (fnOptions) => {
            const { data } = await unregisterDeviceToken({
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
