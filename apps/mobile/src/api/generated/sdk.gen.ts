// Generated from openapi.yaml by `npm run generate`. Do not edit.
// @ts-nocheck

import { type Client, formDataBodySerializer, type Options as Options2, type TDataShape } from './client';
import { client } from './client.gen';
import type { BlockUserData, BlockUserErrors, BlockUserResponses, ChangePasswordData, ChangePasswordErrors, ChangePasswordResponses, DeleteAccountData, DeleteAccountErrors, DeleteAccountResponses, DeleteProfilePhotoData, DeleteProfilePhotoErrors, DeleteProfilePhotoResponses, GetHealthData, GetHealthErrors, GetHealthResponses, GetListingData, GetListingErrors, GetListingResponses, GetMeData, GetMeErrors, GetMeResponses, GetNotificationPreferencesData, GetNotificationPreferencesErrors, GetNotificationPreferencesResponses, GetSignInOptionsData, GetSignInOptionsErrors, GetSignInOptionsResponses, GetUserProfileData, GetUserProfileErrors, GetUserProfileResponses, ListBlocksData, ListBlocksErrors, ListBlocksResponses, ListUserItemsData, ListUserItemsErrors, ListUserItemsResponses, RefreshSessionData, RefreshSessionErrors, RefreshSessionResponses, RegisterDeviceTokenData, RegisterDeviceTokenErrors, RegisterDeviceTokenResponses, RegisterUserData, RegisterUserErrors, RegisterUserResponses, RequestEmailVerificationData, RequestEmailVerificationErrors, RequestEmailVerificationResponses, RequestPasswordResetData, RequestPasswordResetErrors, RequestPasswordResetResponses, RequestPhoneCodeData, RequestPhoneCodeErrors, RequestPhoneCodeResponses, ResetPasswordData, ResetPasswordErrors, ResetPasswordResponses, RevokeSessionData, RevokeSessionErrors, RevokeSessionResponses, SignInWithPasswordData, SignInWithPasswordErrors, SignInWithPasswordResponses, SignInWithPhoneData, SignInWithPhoneErrors, SignInWithPhoneResponses, UnblockUserData, UnblockUserErrors, UnblockUserResponses, UnregisterDeviceTokenData, UnregisterDeviceTokenErrors, UnregisterDeviceTokenResponses, UpdateNotificationPreferencesData, UpdateNotificationPreferencesErrors, UpdateNotificationPreferencesResponses, UpdatePrivacyData, UpdatePrivacyErrors, UpdatePrivacyResponses, UpdateProfileData, UpdateProfileErrors, UpdateProfileResponses, UploadProfilePhotoData, UploadProfilePhotoErrors, UploadProfilePhotoResponses, VerifyEmailData, VerifyEmailErrors, VerifyEmailResponses } from './types.gen';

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
export const unregisterDeviceToken = <ThrowOnError extends boolean = true>(options?: Options<UnregisterDeviceTokenData, ThrowOnError>) => (options?.client ?? client).delete<UnregisterDeviceTokenResponses, UnregisterDeviceTokenErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/device-tokens',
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
export const getListing = <ThrowOnError extends boolean = true>(options: Options<GetListingData, ThrowOnError>) => (options.client ?? client).get<GetListingResponses, GetListingErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/listings/{item_id}',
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
