// Generated from openapi.yaml by `npm run generate`. Do not edit.
// @ts-nocheck

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

export type Block = {
    user: UserIdentity;
    created_at: string;
};

export type Book = {
    id: string;
    work_id: string;
    isbn13: string | null;
    title: string;
    authors: Array<string>;
    /**
     * ISO 639-1 code; empty when unknown.
     */
    language: string;
    genres: Array<Genre>;
    readonly cover_url: string | null;
};

export type City = {
    id: number;
    name: string;
    country: string;
    lat: number;
    lng: number;
    time_zone: string;
};

export type DeviceTokenPlatform = 'ios' | 'android';

export type DeviceTokenRequest = {
    token: string;
    platform: DeviceTokenPlatform;
};

export type EmailCodeRequest = {
    code: string;
};

export type EmailRequest = {
    email: string;
};

export type Genre = 'fiction' | 'classics' | 'fantasy' | 'science_fiction' | 'mystery' | 'thriller' | 'horror' | 'romance' | 'historical_fiction' | 'adventure' | 'young_adult' | 'children' | 'comics' | 'poetry' | 'drama' | 'biography' | 'history' | 'science' | 'philosophy' | 'self_help' | 'business' | 'art' | 'cooking' | 'travel' | 'nonfiction';

export type Health = {
    is_redis_available: boolean;
};

/**
 * What any user may see of an item. Needs `select_related("book")`.
 */
export type ItemSummary = {
    id: string;
    book: Book;
    condition: LibraryItemCondition | null | null;
    mode: LibraryItemMode | null | null;
    status: LibraryItemStatus;
};

export type Language = 'aa' | 'ab' | 'ae' | 'af' | 'ak' | 'am' | 'an' | 'ar' | 'as' | 'av' | 'ay' | 'az' | 'ba' | 'be' | 'bg' | 'bi' | 'bm' | 'bn' | 'bo' | 'br' | 'bs' | 'ca' | 'ce' | 'ch' | 'co' | 'cr' | 'cs' | 'cu' | 'cv' | 'cy' | 'da' | 'de' | 'dv' | 'dz' | 'ee' | 'el' | 'en' | 'eo' | 'es' | 'et' | 'eu' | 'fa' | 'ff' | 'fi' | 'fj' | 'fo' | 'fr' | 'fy' | 'ga' | 'gd' | 'gl' | 'gn' | 'gu' | 'gv' | 'ha' | 'he' | 'hi' | 'ho' | 'hr' | 'ht' | 'hu' | 'hy' | 'hz' | 'ia' | 'id' | 'ie' | 'ig' | 'ii' | 'ik' | 'io' | 'is' | 'it' | 'iu' | 'ja' | 'jv' | 'ka' | 'kg' | 'ki' | 'kj' | 'kk' | 'kl' | 'km' | 'kn' | 'ko' | 'kr' | 'ks' | 'ku' | 'kv' | 'kw' | 'ky' | 'la' | 'lb' | 'lg' | 'li' | 'ln' | 'lo' | 'lt' | 'lu' | 'lv' | 'mg' | 'mh' | 'mi' | 'mk' | 'ml' | 'mn' | 'mr' | 'ms' | 'mt' | 'my' | 'na' | 'nb' | 'nd' | 'ne' | 'ng' | 'nl' | 'nn' | 'no' | 'nr' | 'nv' | 'ny' | 'oc' | 'oj' | 'om' | 'or' | 'os' | 'pa' | 'pi' | 'pl' | 'ps' | 'pt' | 'qu' | 'rm' | 'rn' | 'ro' | 'ru' | 'rw' | 'sa' | 'sc' | 'sd' | 'se' | 'sg' | 'si' | 'sk' | 'sl' | 'sm' | 'sn' | 'so' | 'sq' | 'sr' | 'ss' | 'st' | 'su' | 'sv' | 'sw' | 'ta' | 'te' | 'tg' | 'th' | 'ti' | 'tk' | 'tl' | 'tn' | 'to' | 'tr' | 'ts' | 'tt' | 'tw' | 'ty' | 'ug' | 'uk' | 'ur' | 'uz' | 've' | 'vi' | 'vo' | 'wa' | 'wo' | 'xh' | 'yi' | 'yo' | 'za' | 'zh' | 'zu';

export type LibraryItemCondition = 'new' | 'like_new' | 'good' | 'fair' | 'worn';

export type LibraryItemMode = 'exchange' | 'give' | 'either';

export type LibraryItemStatus = 'available' | 'reserved' | 'gone';

/**
 * An offered item with its owner. Needs `select_related("book", "owner")`.
 */
export type Listing = {
    id: string;
    book: Book;
    condition: LibraryItemCondition | null | null;
    mode: LibraryItemMode | null | null;
    status: LibraryItemStatus;
    owner: UserSummary;
};

export type ListingDetail = {
    listing: Listing;
    note: string;
    created_at: string;
    other_offers: Array<ItemSummary>;
};

export type LoginRequest = {
    email: string;
    password: string;
};

export type Me = {
    id: string;
    display_name: string;
    readonly photo_url: string | null;
    email: string | null;
    is_email_verified: boolean;
    phone: string | null;
    is_profile_complete: boolean;
    languages: Array<Language>;
    city: City | null;
    position: Position | null;
    is_location_manual: boolean;
    are_listings_paused: boolean;
    is_reading_hidden: boolean;
    rating_avg: number | null;
    rating_count: number;
    exchanges_done: number;
    created_at: string;
};

export type Notification = {
    id: string;
    category: NotificationCategory;
    title: string;
    body: string;
    subject_type: NotificationSubjectType;
    subject_id: string | null;
};

export type NotificationCategory = 'matches' | 'messages' | 'exchanges' | 'communities';

export type NotificationPreferences = {
    matches: boolean;
    messages: boolean;
    exchanges: boolean;
    communities: boolean;
    unread_email: boolean;
};

export type NotificationSubjectType = 'conversation' | 'matches' | 'community';

export type PaginatedBlockList = {
    results: Array<Block>;
    next_cursor: string | null;
};

export type PaginatedItemSummaryList = {
    results: Array<ItemSummary>;
    next_cursor: string | null;
};

export type PasswordChangeRequest = {
    current_password: string;
    new_password: string;
};

export type PasswordResetRequest = {
    email: string;
    password: string;
    code: string;
};

export type PatchedNotificationPreferencesRequest = {
    matches?: boolean;
    messages?: boolean;
    exchanges?: boolean;
    communities?: boolean;
    unread_email?: boolean;
};

export type PatchedPrivacyRequest = {
    are_listings_paused?: boolean;
    is_reading_hidden?: boolean;
};

export type PhoneCodeRequest = {
    phone: string;
    /**
     * ISO 3166-1 code, for a number without a `+`.
     */
    country?: string;
    code: string;
};

export type PhoneCodeSent = {
    /**
     * The number in E.164 form.
     */
    phone: string;
};

export type PhoneRequest = {
    phone: string;
    /**
     * ISO 3166-1 code, for a number without a `+`.
     */
    country?: string;
};

export type Position = {
    lat: number;
    lng: number;
};

export type PositionRequest = {
    lat: number;
    lng: number;
};

export type ProfileItemKind = 'offered' | 'wanted';

export type ProfilePhotoRequest = {
    file: Blob | File;
};

export type ProfileRequest = {
    display_name: string;
    languages: Array<Language>;
    city_id: number;
    /**
     * Null when the city was chosen by hand. Rounded to 0.01 degree.
     */
    position: PositionRequest | null;
};

export type RefreshRequest = {
    refresh: string;
};

export type RegistrationRequest = {
    email: string;
    password: string;
};

export type SignInOptions = {
    is_phone_sign_in_available: boolean;
};

export type TokenPair = {
    access: string;
    refresh: string;
    user: Me;
};

export type UserIdentity = {
    id: string;
    display_name: string;
    readonly photo_url: string | null;
};

export type UserProfile = {
    user: UserSummary;
    languages: Array<Language>;
    joined_at: string;
    offered_count: number;
    wanted_count: number;
};

/**
 * Another user. Where `distance_km` is null, the app shows `city_name`.
 */
export type UserSummary = {
    id: string;
    display_name: string;
    readonly photo_url: string | null;
    rating_avg: number | null;
    rating_count: number;
    exchanges_done: number;
    readonly city_name: string | null;
    readonly distance_km: number | null;
    is_deleted: boolean;
};

export type ServerEvents = {
    'notification:new': Notification;
};

export type ClientEvents = {
    [key: string]: unknown;
};

export type ClientEventAcknowledgements = {
    [key: string]: unknown;
};

export type ErrorCode = 'account_suspended' | 'catalog_unavailable' | 'code_attempts_exceeded' | 'code_expired' | 'code_incorrect' | 'duplicate_item' | 'invalid_credentials' | 'invalid_input' | 'item_locked' | 'malformed_request' | 'method_not_allowed' | 'not_authenticated' | 'not_found' | 'payload_too_large' | 'permission_denied' | 'phone_sign_in_unavailable' | 'photo_limit_reached' | 'profile_incomplete' | 'rate_limited' | 'server_error' | 'service_unavailable';

export type ErrorResponse = {
    code: ErrorCode;
    message: string;
    fields?: {
        [key: string]: Array<string>;
    };
    retry_after_seconds?: number;
};

export type BlockWritable = {
    user: UserIdentityWritable;
    created_at: string;
};

export type BookWritable = {
    id: string;
    work_id: string;
    isbn13: string | null;
    title: string;
    authors: Array<string>;
    /**
     * ISO 639-1 code; empty when unknown.
     */
    language: string;
    genres: Array<Genre>;
};

/**
 * What any user may see of an item. Needs `select_related("book")`.
 */
export type ItemSummaryWritable = {
    id: string;
    book: BookWritable;
    condition: LibraryItemCondition | null | null;
    mode: LibraryItemMode | null | null;
    status: LibraryItemStatus;
};

/**
 * An offered item with its owner. Needs `select_related("book", "owner")`.
 */
export type ListingWritable = {
    id: string;
    book: BookWritable;
    condition: LibraryItemCondition | null | null;
    mode: LibraryItemMode | null | null;
    status: LibraryItemStatus;
    owner: UserSummaryWritable;
};

export type ListingDetailWritable = {
    listing: ListingWritable;
    note: string;
    created_at: string;
    other_offers: Array<ItemSummaryWritable>;
};

export type MeWritable = {
    id: string;
    display_name: string;
    email: string | null;
    is_email_verified: boolean;
    phone: string | null;
    is_profile_complete: boolean;
    languages: Array<Language>;
    is_location_manual: boolean;
    are_listings_paused: boolean;
    is_reading_hidden: boolean;
    rating_avg: number | null;
    rating_count: number;
    exchanges_done: number;
    created_at: string;
};

export type PaginatedBlockListWritable = {
    results: Array<BlockWritable>;
    next_cursor: string | null;
};

export type PaginatedItemSummaryListWritable = {
    results: Array<ItemSummaryWritable>;
    next_cursor: string | null;
};

export type TokenPairWritable = {
    access: string;
    refresh: string;
    user: MeWritable;
};

export type UserIdentityWritable = {
    id: string;
    display_name: string;
};

export type UserProfileWritable = {
    user: UserSummaryWritable;
    languages: Array<Language>;
    joined_at: string;
    offered_count: number;
    wanted_count: number;
};

/**
 * Another user. Where `distance_km` is null, the app shows `city_name`.
 */
export type UserSummaryWritable = {
    id: string;
    display_name: string;
    rating_avg: number | null;
    rating_count: number;
    exchanges_done: number;
    is_deleted: boolean;
};

export type ClientEventsWritable = {
    [key: string]: unknown;
};

export type ClientEventAcknowledgementsWritable = {
    [key: string]: unknown;
};

export type RequestEmailVerificationData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/auth/email/request';
};

export type RequestEmailVerificationErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type RequestEmailVerificationError = RequestEmailVerificationErrors[keyof RequestEmailVerificationErrors];

export type RequestEmailVerificationResponses = {
    /**
     * No response body
     */
    204: void;
};

export type RequestEmailVerificationResponse = RequestEmailVerificationResponses[keyof RequestEmailVerificationResponses];

export type VerifyEmailData = {
    body: EmailCodeRequest;
    path?: never;
    query?: never;
    url: '/api/v1/auth/email/verify';
};

export type VerifyEmailErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type VerifyEmailError = VerifyEmailErrors[keyof VerifyEmailErrors];

export type VerifyEmailResponses = {
    200: Me;
};

export type VerifyEmailResponse = VerifyEmailResponses[keyof VerifyEmailResponses];

export type SignInWithPasswordData = {
    body: LoginRequest;
    path?: never;
    query?: never;
    url: '/api/v1/auth/login';
};

export type SignInWithPasswordErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type SignInWithPasswordError = SignInWithPasswordErrors[keyof SignInWithPasswordErrors];

export type SignInWithPasswordResponses = {
    200: TokenPair;
};

export type SignInWithPasswordResponse = SignInWithPasswordResponses[keyof SignInWithPasswordResponses];

export type RevokeSessionData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/auth/logout';
};

export type RevokeSessionErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type RevokeSessionError = RevokeSessionErrors[keyof RevokeSessionErrors];

export type RevokeSessionResponses = {
    /**
     * No response body
     */
    204: void;
};

export type RevokeSessionResponse = RevokeSessionResponses[keyof RevokeSessionResponses];

export type GetSignInOptionsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/auth/options';
};

export type GetSignInOptionsErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type GetSignInOptionsError = GetSignInOptionsErrors[keyof GetSignInOptionsErrors];

export type GetSignInOptionsResponses = {
    200: SignInOptions;
};

export type GetSignInOptionsResponse = GetSignInOptionsResponses[keyof GetSignInOptionsResponses];

export type ChangePasswordData = {
    body: PasswordChangeRequest;
    path?: never;
    query?: never;
    url: '/api/v1/auth/password/change';
};

export type ChangePasswordErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ChangePasswordError = ChangePasswordErrors[keyof ChangePasswordErrors];

export type ChangePasswordResponses = {
    /**
     * No response body
     */
    204: void;
};

export type ChangePasswordResponse = ChangePasswordResponses[keyof ChangePasswordResponses];

export type RequestPasswordResetData = {
    body: EmailRequest;
    path?: never;
    query?: never;
    url: '/api/v1/auth/password/request';
};

export type RequestPasswordResetErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type RequestPasswordResetError = RequestPasswordResetErrors[keyof RequestPasswordResetErrors];

export type RequestPasswordResetResponses = {
    /**
     * No response body
     */
    204: void;
};

export type RequestPasswordResetResponse = RequestPasswordResetResponses[keyof RequestPasswordResetResponses];

export type ResetPasswordData = {
    body: PasswordResetRequest;
    path?: never;
    query?: never;
    url: '/api/v1/auth/password/reset';
};

export type ResetPasswordErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ResetPasswordError = ResetPasswordErrors[keyof ResetPasswordErrors];

export type ResetPasswordResponses = {
    200: TokenPair;
};

export type ResetPasswordResponse = ResetPasswordResponses[keyof ResetPasswordResponses];

export type RequestPhoneCodeData = {
    body: PhoneRequest;
    path?: never;
    query?: never;
    url: '/api/v1/auth/phone/request';
};

export type RequestPhoneCodeErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type RequestPhoneCodeError = RequestPhoneCodeErrors[keyof RequestPhoneCodeErrors];

export type RequestPhoneCodeResponses = {
    200: PhoneCodeSent;
};

export type RequestPhoneCodeResponse = RequestPhoneCodeResponses[keyof RequestPhoneCodeResponses];

export type SignInWithPhoneData = {
    body: PhoneCodeRequest;
    path?: never;
    query?: never;
    url: '/api/v1/auth/phone/verify';
};

export type SignInWithPhoneErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type SignInWithPhoneError = SignInWithPhoneErrors[keyof SignInWithPhoneErrors];

export type SignInWithPhoneResponses = {
    200: TokenPair;
};

export type SignInWithPhoneResponse = SignInWithPhoneResponses[keyof SignInWithPhoneResponses];

export type RefreshSessionData = {
    body: RefreshRequest;
    path?: never;
    query?: never;
    url: '/api/v1/auth/refresh';
};

export type RefreshSessionErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type RefreshSessionError = RefreshSessionErrors[keyof RefreshSessionErrors];

export type RefreshSessionResponses = {
    200: TokenPair;
};

export type RefreshSessionResponse = RefreshSessionResponses[keyof RefreshSessionResponses];

export type RegisterUserData = {
    body: RegistrationRequest;
    path?: never;
    query?: never;
    url: '/api/v1/auth/register';
};

export type RegisterUserErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type RegisterUserError = RegisterUserErrors[keyof RegisterUserErrors];

export type RegisterUserResponses = {
    201: TokenPair;
};

export type RegisterUserResponse = RegisterUserResponses[keyof RegisterUserResponses];

export type ListBlocksData = {
    body?: never;
    path?: never;
    query?: {
        cursor?: string;
    };
    url: '/api/v1/blocks';
};

export type ListBlocksErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ListBlocksError = ListBlocksErrors[keyof ListBlocksErrors];

export type ListBlocksResponses = {
    200: PaginatedBlockList;
};

export type ListBlocksResponse = ListBlocksResponses[keyof ListBlocksResponses];

export type UnblockUserData = {
    body?: never;
    path: {
        user_id: string;
    };
    query?: never;
    url: '/api/v1/blocks/{user_id}';
};

export type UnblockUserErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type UnblockUserError = UnblockUserErrors[keyof UnblockUserErrors];

export type UnblockUserResponses = {
    /**
     * No response body
     */
    204: void;
};

export type UnblockUserResponse = UnblockUserResponses[keyof UnblockUserResponses];

export type BlockUserData = {
    body?: never;
    path: {
        user_id: string;
    };
    query?: never;
    url: '/api/v1/blocks/{user_id}';
};

export type BlockUserErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type BlockUserError = BlockUserErrors[keyof BlockUserErrors];

export type BlockUserResponses = {
    /**
     * No response body
     */
    204: void;
};

export type BlockUserResponse = BlockUserResponses[keyof BlockUserResponses];

export type UnregisterDeviceTokenData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/device-tokens';
};

export type UnregisterDeviceTokenErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type UnregisterDeviceTokenError = UnregisterDeviceTokenErrors[keyof UnregisterDeviceTokenErrors];

export type UnregisterDeviceTokenResponses = {
    /**
     * No response body
     */
    204: void;
};

export type UnregisterDeviceTokenResponse = UnregisterDeviceTokenResponses[keyof UnregisterDeviceTokenResponses];

export type RegisterDeviceTokenData = {
    body: DeviceTokenRequest;
    path?: never;
    query?: never;
    url: '/api/v1/device-tokens';
};

export type RegisterDeviceTokenErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type RegisterDeviceTokenError = RegisterDeviceTokenErrors[keyof RegisterDeviceTokenErrors];

export type RegisterDeviceTokenResponses = {
    /**
     * No response body
     */
    204: void;
};

export type RegisterDeviceTokenResponse = RegisterDeviceTokenResponses[keyof RegisterDeviceTokenResponses];

export type GetHealthData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/health';
};

export type GetHealthErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type GetHealthError = GetHealthErrors[keyof GetHealthErrors];

export type GetHealthResponses = {
    200: Health;
};

export type GetHealthResponse = GetHealthResponses[keyof GetHealthResponses];

export type GetListingData = {
    body?: never;
    path: {
        item_id: string;
    };
    query?: never;
    url: '/api/v1/listings/{item_id}';
};

export type GetListingErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type GetListingError = GetListingErrors[keyof GetListingErrors];

export type GetListingResponses = {
    200: ListingDetail;
};

export type GetListingResponse = GetListingResponses[keyof GetListingResponses];

export type DeleteAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/me';
};

export type DeleteAccountErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type DeleteAccountError = DeleteAccountErrors[keyof DeleteAccountErrors];

export type DeleteAccountResponses = {
    /**
     * No response body
     */
    204: void;
};

export type DeleteAccountResponse = DeleteAccountResponses[keyof DeleteAccountResponses];

export type GetMeData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/me';
};

export type GetMeErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type GetMeError = GetMeErrors[keyof GetMeErrors];

export type GetMeResponses = {
    200: Me;
};

export type GetMeResponse = GetMeResponses[keyof GetMeResponses];

export type UpdateProfileData = {
    body: ProfileRequest;
    path?: never;
    query?: never;
    url: '/api/v1/me';
};

export type UpdateProfileErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type UpdateProfileError = UpdateProfileErrors[keyof UpdateProfileErrors];

export type UpdateProfileResponses = {
    200: Me;
};

export type UpdateProfileResponse = UpdateProfileResponses[keyof UpdateProfileResponses];

export type GetNotificationPreferencesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/me/notification-preferences';
};

export type GetNotificationPreferencesErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type GetNotificationPreferencesError = GetNotificationPreferencesErrors[keyof GetNotificationPreferencesErrors];

export type GetNotificationPreferencesResponses = {
    200: NotificationPreferences;
};

export type GetNotificationPreferencesResponse = GetNotificationPreferencesResponses[keyof GetNotificationPreferencesResponses];

export type UpdateNotificationPreferencesData = {
    body?: PatchedNotificationPreferencesRequest;
    path?: never;
    query?: never;
    url: '/api/v1/me/notification-preferences';
};

export type UpdateNotificationPreferencesErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type UpdateNotificationPreferencesError = UpdateNotificationPreferencesErrors[keyof UpdateNotificationPreferencesErrors];

export type UpdateNotificationPreferencesResponses = {
    200: NotificationPreferences;
};

export type UpdateNotificationPreferencesResponse = UpdateNotificationPreferencesResponses[keyof UpdateNotificationPreferencesResponses];

export type DeleteProfilePhotoData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/me/photo';
};

export type DeleteProfilePhotoErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type DeleteProfilePhotoError = DeleteProfilePhotoErrors[keyof DeleteProfilePhotoErrors];

export type DeleteProfilePhotoResponses = {
    200: Me;
};

export type DeleteProfilePhotoResponse = DeleteProfilePhotoResponses[keyof DeleteProfilePhotoResponses];

export type UploadProfilePhotoData = {
    body: ProfilePhotoRequest;
    path?: never;
    query?: never;
    url: '/api/v1/me/photo';
};

export type UploadProfilePhotoErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type UploadProfilePhotoError = UploadProfilePhotoErrors[keyof UploadProfilePhotoErrors];

export type UploadProfilePhotoResponses = {
    200: Me;
};

export type UploadProfilePhotoResponse = UploadProfilePhotoResponses[keyof UploadProfilePhotoResponses];

export type UpdatePrivacyData = {
    body?: PatchedPrivacyRequest;
    path?: never;
    query?: never;
    url: '/api/v1/me/privacy';
};

export type UpdatePrivacyErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type UpdatePrivacyError = UpdatePrivacyErrors[keyof UpdatePrivacyErrors];

export type UpdatePrivacyResponses = {
    200: Me;
};

export type UpdatePrivacyResponse = UpdatePrivacyResponses[keyof UpdatePrivacyResponses];

export type GetUserProfileData = {
    body?: never;
    path: {
        user_id: string;
    };
    query?: never;
    url: '/api/v1/users/{user_id}';
};

export type GetUserProfileErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type GetUserProfileError = GetUserProfileErrors[keyof GetUserProfileErrors];

export type GetUserProfileResponses = {
    200: UserProfile;
};

export type GetUserProfileResponse = GetUserProfileResponses[keyof GetUserProfileResponses];

export type ListUserItemsData = {
    body?: never;
    path: {
        user_id: string;
    };
    query: {
        cursor?: string;
        kind: ProfileItemKind;
    };
    url: '/api/v1/users/{user_id}/library-items';
};

export type ListUserItemsErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ListUserItemsError = ListUserItemsErrors[keyof ListUserItemsErrors];

export type ListUserItemsResponses = {
    200: PaginatedItemSummaryList;
};

export type ListUserItemsResponse = ListUserItemsResponses[keyof ListUserItemsResponses];
