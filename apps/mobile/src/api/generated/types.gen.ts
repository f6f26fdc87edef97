// Generated from openapi.yaml by `npm run generate`. Do not edit.
// @ts-nocheck

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

export type AdminInputRequest = {
    user_id: string;
};

export type Block = {
    user: UserIdentity;
    created_at: string;
};

export type BoardPost = {
    id: string;
    author: UserIdentity;
    text: string;
    /**
     * True only in the author's own view.
     */
    is_hidden: boolean;
    created_at: string;
    kind: BoardPostKind;
    book: Book | null;
};

export type BoardPostInputRequest = {
    /**
     * A repeated id returns the first result.
     */
    id?: string;
    kind: BoardPostKind;
    text: string;
    book_id?: string | null;
};

export type BoardPostKind = 'seeking' | 'have';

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

/**
 * A book that the user typed.
 */
export type BookDetailsRequest = {
    title: string;
    authors?: Array<string>;
    isbn?: string | null;
    language?: Language | null | null;
    genres?: Array<Genre>;
};

export type CancellationReason = 'withdrawn' | 'expired' | 'item_removed' | 'item_changed' | 'item_gone' | 'user_blocked' | 'user_deleted' | 'user_suspended';

/**
 * The exchange as it was right after the transition that the card records.
 */
export type CardPayload = {
    exchange_id: string;
    kind: ExchangeKind;
    state: ExchangeState;
    cancellation_reason: CancellationReason | null | null;
};

export type City = {
    id: number;
    name: string;
    country: string;
    lat: number;
    lng: number;
    time_zone: string;
};

export type Community = {
    id: string;
    name: string;
    type: CommunityType;
    city: City;
    description: string;
    join_policy: CommunityJoinPolicy;
    member_count: number;
    membership_state: MembershipState | null | null;
    readonly is_admin: boolean;
    /**
     * Waiting requests; 0 except for the admin.
     */
    request_count: number;
};

export type CommunityDetail = {
    id: string;
    name: string;
    type: CommunityType;
    city: City;
    description: string;
    join_policy: CommunityJoinPolicy;
    member_count: number;
    membership_state: MembershipState | null | null;
    readonly is_admin: boolean;
    /**
     * Waiting requests; 0 except for the admin.
     */
    request_count: number;
    /**
     * Empty for a non-member.
     */
    readonly preview_members: Array<UserIdentity>;
};

export type CommunityInputRequest = {
    name: string;
    type: CommunityType;
    city_id: number;
    description: string;
    join_policy: CommunityJoinPolicy;
};

export type CommunityJoinPolicy = 'open' | 'approval';

export type CommunityScope = 'joined' | 'discover' | 'all';

export type CommunityType = 'neighborhood' | 'university' | 'club' | 'other';

export type Conversation = {
    id: string;
    peer: Peer;
    status: ConversationStatus;
    last_message: Message | null;
    unread_count: number;
    last_read_sequence: number;
    peer_last_read_sequence: number;
    /**
     * The latest open exchange, or else the latest one to rate.
     */
    exchange: Exchange | null;
};

export type ConversationCounts = {
    exchanges: number;
    unread: number;
};

export type ConversationFilter = 'all' | 'exchanges' | 'unread';

export type ConversationStatus = 'open' | 'blocked' | 'closed';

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

/**
 * An exchange as one of its two users sees it.
 */
export type Exchange = {
    id: string;
    conversation_id: string;
    proposer_id: string;
    receiver_id: string;
    kind: ExchangeKind;
    state: ExchangeState;
    cancellation_reason: CancellationReason | null | null;
    give_item_id: string | null;
    return_item_id: string | null;
    give_book: Book;
    return_book: Book | null;
    /**
     * True for a proposal with an item that another exchange has reserved.
     */
    is_waiting: boolean;
    time_zone: string;
    meeting: Meeting | null;
    readonly completed_by: Array<string>;
    readonly can_rate: boolean;
    expires_at: string | null;
    updated_at: string;
};

export type ExchangeKind = 'two_way' | 'offered_gift' | 'requested_gift';

export type ExchangeState = 'proposed' | 'accepted' | 'declined' | 'cancelled' | 'meeting_set' | 'completed_one' | 'completed';

export type ExchangeUpdate = {
    exchange_id: string;
    conversation_id: string;
    state: ExchangeState;
};

export type Genre = 'fiction' | 'classics' | 'fantasy' | 'science_fiction' | 'mystery' | 'thriller' | 'horror' | 'romance' | 'historical_fiction' | 'adventure' | 'young_adult' | 'children' | 'comics' | 'poetry' | 'drama' | 'biography' | 'history' | 'science' | 'philosophy' | 'self_help' | 'business' | 'art' | 'cooking' | 'travel' | 'nonfiction';

export type Health = {
    is_redis_available: boolean;
};

export type ImportAddedCounts = {
    offered: number;
    wanted: number;
    reading: number;
    read: number;
};

export type ImportDestinationRequest = {
    shelf: string;
    kind: LibraryItemKind;
};

export type ImportFormat = 'goodreads' | 'storygraph' | 'librarything' | 'shelfhop' | 'plain';

export type ImportResult = {
    added_counts: ImportAddedCounts;
    duplicate_count: number;
    skipped_count: number;
    failed_count: number;
    /**
     * The first 200 failed rows.
     */
    failures: Array<ImportRowFailure>;
};

export type ImportRowError = 'missing_title' | 'unknown_isbn' | 'invalid_encoding' | 'extra_cells';

export type ImportRowFailure = {
    row_number: number;
    text: string;
    error: ImportRowError;
};

export type ImportShelf = {
    /**
     * Lowercase; empty for rows with no shelf.
     */
    name: string;
    row_count: number;
    owned_row_count: number;
    suggested_kind: LibraryItemKind | null | null;
};

export type ImportStartRequest = {
    /**
     * A shelf that is not listed is skipped.
     */
    destinations: Array<ImportDestinationRequest>;
    /**
     * Offer the rows marked as owned, whatever their shelf.
     */
    offers_owned_books?: boolean;
    condition?: LibraryItemCondition;
    mode?: LibraryItemMode;
};

export type ImportUploadRequest = {
    file: Blob | File;
};

export type ItemPhoto = {
    id: string;
    readonly url: string;
    readonly thumbnail_url: string;
};

export type ItemPhotoUploadRequest = {
    file: Blob | File;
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

export type LibraryExport = {
    csv: string;
};

export type LibraryImport = {
    id: string;
    state: LibraryImportState;
    format: ImportFormat;
    row_count: number;
    invalid_isbn_row_count: number;
    shelves: Array<ImportShelf>;
    /**
     * From 0 to 1.
     */
    progress: number;
    result: ImportResult | null;
};

export type LibraryImportState = 'uploaded' | 'running' | 'completed' | 'failed';

/**
 * An item as its owner sees it.
 */
export type LibraryItem = {
    id: string;
    book: Book;
    condition: LibraryItemCondition | null | null;
    mode: LibraryItemMode | null | null;
    status: LibraryItemStatus;
    kind: LibraryItemKind;
    note: string;
    photos: Array<ItemPhoto>;
    /**
     * How many other users in the city want the book; 0 unless the item is offered.
     */
    readonly want_count: number;
};

export type LibraryItemCondition = 'new' | 'like_new' | 'good' | 'fair' | 'worn';

/**
 * Takes either `book_id` or `book`. `condition` and `mode` apply to an offered item only.
 */
export type LibraryItemCreateRequest = {
    kind: LibraryItemKind;
    book_id?: string;
    book?: BookDetailsRequest;
    condition?: LibraryItemCondition | null | null;
    mode?: LibraryItemMode | null | null;
    note?: string;
    /**
     * Generated by the phone.
     */
    id: string;
};

export type LibraryItemKind = 'offered' | 'wanted' | 'reading' | 'read';

export type LibraryItemMode = 'exchange' | 'give' | 'either';

export type LibraryItemStatus = 'available' | 'reserved' | 'gone';

/**
 * Takes either `book_id` or `book`. `condition` and `mode` apply to an offered item only.
 */
export type LibraryItemUpdateRequest = {
    kind: LibraryItemKind;
    book_id?: string;
    book?: BookDetailsRequest;
    condition?: LibraryItemCondition | null | null;
    mode?: LibraryItemMode | null | null;
    note?: string;
};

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
    photos: Array<ItemPhoto>;
    /**
     * Other users in the viewer's city.
     */
    reading_count: number;
    /**
     * The viewer's offers.
     */
    offers_wanted_by_owner: Array<ItemSummary>;
    /**
     * The owner's newest offers.
     */
    other_offers: Array<ItemSummary>;
};

export type LoginRequest = {
    email: string;
    password: string;
};

export type MapCell = {
    lat: number;
    lng: number;
    count: number;
};

export type Match = {
    user: UserSummary;
    kind: MatchKind;
    /**
     * 2 for a mutual match, otherwise 1.
     */
    score: number;
    /**
     * An offer of `user` that the viewer wants.
     */
    their_item: ItemSummary | null;
    /**
     * Includes `their_item`.
     */
    their_book_count: number;
    /**
     * An offer of the viewer that `user` wants.
     */
    my_item: ItemSummary | null;
    /**
     * Includes `my_item`.
     */
    my_book_count: number;
};

export type MatchKind = 'mutual' | 'gift' | 'exchange_offer' | 'wants_my_book';

export type MatchPage = {
    results: Array<Match>;
    next_cursor: string | null;
    total_count: number;
};

/**
 * The recipient's matches may have changed; the app reads them again over HTTP.
 */
export type MatchUpdate = {
    updated_at: string;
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

export type Meeting = {
    label: string;
    starts_at: string;
    /**
     * The wall clock in the exchange's time_zone.
     */
    local_time: string;
    /**
     * Null once erased.
     */
    pin: Position | null;
};

export type Member = {
    id: string;
    user: UserSummary;
    readonly is_admin: boolean;
    joined_at: string;
};

export type MembershipState = 'pending' | 'active' | 'removed';

export type Message = {
    id: string;
    conversation_id: string;
    /**
     * Counts from 1 in each conversation; no gaps.
     */
    sequence: number;
    sender_id: string | null;
    type: MessageType;
    body: string;
    payload: CardPayload | null;
    is_removed: boolean;
    created_at: string;
};

export type MessageType = 'text' | 'proposal' | 'response' | 'meeting' | 'completion';

export type NearbyCount = {
    count: number;
    /**
     * There may be more listings than `count`.
     */
    is_capped: boolean;
};

export type NewConversationRequest = {
    user_id: string;
};

export type NewMeetingRequest = {
    label: string;
    /**
     * The wall clock in the exchange's time_zone.
     */
    local_time: string;
    pin: PositionRequest;
};

export type NewMessageRequest = {
    /**
     * Made by the phone; a repeat returns the first result.
     */
    id: string;
    conversation_id: string;
    body: string;
};

export type NewRatingRequest = {
    exchange_id: string;
    stars: number;
    comment?: string;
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

export type PaginatedBoardPostList = {
    results: Array<BoardPost>;
    next_cursor: string | null;
};

export type PaginatedBookList = {
    results: Array<Book>;
    next_cursor: string | null;
};

export type PaginatedCommunityList = {
    results: Array<Community>;
    next_cursor: string | null;
};

export type PaginatedConversationList = {
    results: Array<Conversation>;
    next_cursor: string | null;
};

export type PaginatedExchangeList = {
    results: Array<Exchange>;
    next_cursor: string | null;
};

export type PaginatedItemSummaryList = {
    results: Array<ItemSummary>;
    next_cursor: string | null;
};

export type PaginatedLibraryItemList = {
    results: Array<LibraryItem>;
    next_cursor: string | null;
};

export type PaginatedListingList = {
    results: Array<Listing>;
    next_cursor: string | null;
};

export type PaginatedMemberList = {
    results: Array<Member>;
    next_cursor: string | null;
};

export type PaginatedMessageList = {
    results: Array<Message>;
    next_cursor: string | null;
};

export type PaginatedPresenceList = {
    results: Array<Presence>;
    next_cursor: string | null;
};

export type PaginatedRankingEntryList = {
    results: Array<RankingEntry>;
    next_cursor: string | null;
};

export type PaginatedRatingList = {
    results: Array<Rating>;
    next_cursor: string | null;
};

export type PaginatedThreadList = {
    results: Array<Thread>;
    next_cursor: string | null;
};

export type PaginatedThreadPostList = {
    results: Array<ThreadPost>;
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

/**
 * The other user of a conversation. A block hides where that user is.
 */
export type Peer = {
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

export type Presence = {
    id: string;
    user: UserIdentity;
    live_until: string | null;
};

export type PresenceUpdate = {
    work_id: string;
    user_id: string;
    live_until: string | null;
    /**
     * True when only live_until changed; otherwise the list or its order changed.
     */
    is_renewal: boolean;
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

export type ProposalRequest = {
    conversation_id: string;
    /**
     * In a two-way exchange, the proposer's item. In a gift, either user's.
     */
    give_item_id: string;
    /**
     * In a two-way exchange, the receiver's item.
     */
    return_item_id?: string | null;
};

export type RankingEntry = {
    rank: number;
    user: UserIdentity;
    exchange_count: number;
    post_count: number;
    score: number;
};

export type Rating = {
    id: string;
    rater: UserIdentity;
    stars: number;
    comment: string;
    created_at: string;
};

export type ReadPositionRequest = {
    sequence: number;
};

export type ReadReceipt = {
    conversation_id: string;
    user_id: string;
    sequence: number;
};

export type RefreshRequest = {
    refresh: string;
};

export type RegistrationRequest = {
    email: string;
    password: string;
};

export type ReportReason = 'spam' | 'harassment' | 'inappropriate' | 'scam' | 'unsafe' | 'other';

export type ReportRequest = {
    target_type: ReportTargetType;
    target_id: string;
    reason: ReportReason;
    details?: string;
};

export type ReportTargetType = 'user' | 'listing' | 'message' | 'board_post' | 'thread_post' | 'community';

export type SearchMap = {
    cells: Array<MapCell>;
};

export type SearchPage = {
    results: Array<SearchResult>;
    next_cursor: string | null;
    /**
     * Nothing matched `text` as typed, so the results allow for a typo.
     */
    is_corrected: boolean;
};

/**
 * An offered item with its owner. Needs `select_related("book", "owner")`.
 */
export type SearchResult = {
    id: string;
    book: Book;
    condition: LibraryItemCondition | null | null;
    mode: LibraryItemMode | null | null;
    status: LibraryItemStatus;
    owner: UserSummary;
    /**
     * Whether the viewer wants this book.
     */
    is_wanted: boolean;
};

export type SignInOptions = {
    is_phone_sign_in_available: boolean;
};

export type Thread = {
    book: Book;
    /**
     * Leaves out the viewer and blocked users.
     */
    reading_count: number;
};

export type ThreadPost = {
    id: string;
    author: UserIdentity;
    text: string;
    /**
     * True only in the author's own view.
     */
    is_hidden: boolean;
    created_at: string;
    is_spoiler: boolean;
};

export type ThreadPostInputRequest = {
    /**
     * A repeated id returns the first result.
     */
    id?: string;
    text: string;
    is_spoiler?: boolean;
};

export type ThreadPostUpdate = {
    work_id: string;
    post_id: string;
    /**
     * Null when the post was deleted.
     */
    post: ThreadPost | null;
};

export type ThreadReferenceRequest = {
    /**
     * Any edition of the thread's Work.
     */
    book_id: string;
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
    'exchange:update': ExchangeUpdate;
    'match:update': MatchUpdate;
    'message:new': Message;
    'message:read': ReadReceipt;
    'notification:new': Notification;
    'presence:update': PresenceUpdate;
    'thread:post': ThreadPostUpdate;
};

export type ClientEvents = {
    'message:send': NewMessageRequest;
    'presence:set': ThreadReferenceRequest;
    'thread:join': ThreadReferenceRequest;
    'thread:leave': ThreadReferenceRequest;
};

export type ClientEventAcknowledgements = {
    'message:send': {
        data: Message;
    } | {
        error: ErrorResponse;
    };
    'presence:set': {
        data: {
            [key: string]: unknown;
        };
    } | {
        error: ErrorResponse;
    };
    'thread:join': {
        data: {
            [key: string]: unknown;
        };
    } | {
        error: ErrorResponse;
    };
    'thread:leave': {
        data: {
            [key: string]: unknown;
        };
    } | {
        error: ErrorResponse;
    };
};

export type ErrorCode = 'account_suspended' | 'admin_required' | 'already_rated' | 'catalog_unavailable' | 'code_attempts_exceeded' | 'code_expired' | 'code_incorrect' | 'conversation_closed' | 'duplicate_exchange' | 'duplicate_item' | 'gift_not_offered' | 'invalid_credentials' | 'invalid_input' | 'invalid_transition' | 'item_locked' | 'item_reserved' | 'item_unavailable' | 'malformed_request' | 'membership_removed' | 'membership_required' | 'method_not_allowed' | 'not_authenticated' | 'not_found' | 'payload_too_large' | 'permission_denied' | 'phone_sign_in_unavailable' | 'photo_limit_reached' | 'posting_unavailable' | 'profile_incomplete' | 'rate_limited' | 'rating_unavailable' | 'server_error' | 'service_unavailable';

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

export type BoardPostWritable = {
    id: string;
    author: UserIdentityWritable;
    text: string;
    /**
     * True only in the author's own view.
     */
    is_hidden: boolean;
    created_at: string;
    kind: BoardPostKind;
    book: BookWritable | null;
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

export type CommunityWritable = {
    id: string;
    name: string;
    type: CommunityType;
    city: City;
    description: string;
    join_policy: CommunityJoinPolicy;
    member_count: number;
    membership_state: MembershipState | null | null;
    /**
     * Waiting requests; 0 except for the admin.
     */
    request_count: number;
};

export type CommunityDetailWritable = {
    id: string;
    name: string;
    type: CommunityType;
    city: City;
    description: string;
    join_policy: CommunityJoinPolicy;
    member_count: number;
    membership_state: MembershipState | null | null;
    /**
     * Waiting requests; 0 except for the admin.
     */
    request_count: number;
};

export type ConversationWritable = {
    id: string;
    peer: PeerWritable;
    status: ConversationStatus;
    last_message: Message | null;
    unread_count: number;
    last_read_sequence: number;
    peer_last_read_sequence: number;
    /**
     * The latest open exchange, or else the latest one to rate.
     */
    exchange: ExchangeWritable | null;
};

/**
 * An exchange as one of its two users sees it.
 */
export type ExchangeWritable = {
    id: string;
    conversation_id: string;
    proposer_id: string;
    receiver_id: string;
    kind: ExchangeKind;
    state: ExchangeState;
    cancellation_reason: CancellationReason | null | null;
    give_item_id: string | null;
    return_item_id: string | null;
    give_book: BookWritable;
    return_book: BookWritable | null;
    /**
     * True for a proposal with an item that another exchange has reserved.
     */
    is_waiting: boolean;
    time_zone: string;
    meeting: Meeting | null;
    expires_at: string | null;
    updated_at: string;
};

export type ItemPhotoWritable = {
    id: string;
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
 * An item as its owner sees it.
 */
export type LibraryItemWritable = {
    id: string;
    book: BookWritable;
    condition: LibraryItemCondition | null | null;
    mode: LibraryItemMode | null | null;
    status: LibraryItemStatus;
    kind: LibraryItemKind;
    note: string;
    photos: Array<ItemPhotoWritable>;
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
    photos: Array<ItemPhotoWritable>;
    /**
     * Other users in the viewer's city.
     */
    reading_count: number;
    /**
     * The viewer's offers.
     */
    offers_wanted_by_owner: Array<ItemSummaryWritable>;
    /**
     * The owner's newest offers.
     */
    other_offers: Array<ItemSummaryWritable>;
};

export type MatchWritable = {
    user: UserSummaryWritable;
    kind: MatchKind;
    /**
     * 2 for a mutual match, otherwise 1.
     */
    score: number;
    /**
     * An offer of `user` that the viewer wants.
     */
    their_item: ItemSummaryWritable | null;
    /**
     * Includes `their_item`.
     */
    their_book_count: number;
    /**
     * An offer of the viewer that `user` wants.
     */
    my_item: ItemSummaryWritable | null;
    /**
     * Includes `my_item`.
     */
    my_book_count: number;
};

export type MatchPageWritable = {
    results: Array<MatchWritable>;
    next_cursor: string | null;
    total_count: number;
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

export type MemberWritable = {
    id: string;
    user: UserSummaryWritable;
    joined_at: string;
};

export type PaginatedBlockListWritable = {
    results: Array<BlockWritable>;
    next_cursor: string | null;
};

export type PaginatedBoardPostListWritable = {
    results: Array<BoardPostWritable>;
    next_cursor: string | null;
};

export type PaginatedBookListWritable = {
    results: Array<BookWritable>;
    next_cursor: string | null;
};

export type PaginatedCommunityListWritable = {
    results: Array<CommunityWritable>;
    next_cursor: string | null;
};

export type PaginatedConversationListWritable = {
    results: Array<ConversationWritable>;
    next_cursor: string | null;
};

export type PaginatedExchangeListWritable = {
    results: Array<ExchangeWritable>;
    next_cursor: string | null;
};

export type PaginatedItemSummaryListWritable = {
    results: Array<ItemSummaryWritable>;
    next_cursor: string | null;
};

export type PaginatedLibraryItemListWritable = {
    results: Array<LibraryItemWritable>;
    next_cursor: string | null;
};

export type PaginatedListingListWritable = {
    results: Array<ListingWritable>;
    next_cursor: string | null;
};

export type PaginatedMemberListWritable = {
    results: Array<MemberWritable>;
    next_cursor: string | null;
};

export type PaginatedPresenceListWritable = {
    results: Array<PresenceWritable>;
    next_cursor: string | null;
};

export type PaginatedRankingEntryListWritable = {
    results: Array<RankingEntryWritable>;
    next_cursor: string | null;
};

export type PaginatedRatingListWritable = {
    results: Array<RatingWritable>;
    next_cursor: string | null;
};

export type PaginatedThreadListWritable = {
    results: Array<ThreadWritable>;
    next_cursor: string | null;
};

export type PaginatedThreadPostListWritable = {
    results: Array<ThreadPostWritable>;
    next_cursor: string | null;
};

/**
 * The other user of a conversation. A block hides where that user is.
 */
export type PeerWritable = {
    id: string;
    display_name: string;
    rating_avg: number | null;
    rating_count: number;
    exchanges_done: number;
    is_deleted: boolean;
};

export type PresenceWritable = {
    id: string;
    user: UserIdentityWritable;
    live_until: string | null;
};

export type RankingEntryWritable = {
    rank: number;
    user: UserIdentityWritable;
    exchange_count: number;
    post_count: number;
    score: number;
};

export type RatingWritable = {
    id: string;
    rater: UserIdentityWritable;
    stars: number;
    comment: string;
    created_at: string;
};

export type SearchPageWritable = {
    results: Array<SearchResultWritable>;
    next_cursor: string | null;
    /**
     * Nothing matched `text` as typed, so the results allow for a typo.
     */
    is_corrected: boolean;
};

/**
 * An offered item with its owner. Needs `select_related("book", "owner")`.
 */
export type SearchResultWritable = {
    id: string;
    book: BookWritable;
    condition: LibraryItemCondition | null | null;
    mode: LibraryItemMode | null | null;
    status: LibraryItemStatus;
    owner: UserSummaryWritable;
    /**
     * Whether the viewer wants this book.
     */
    is_wanted: boolean;
};

export type ThreadWritable = {
    book: BookWritable;
    /**
     * Leaves out the viewer and blocked users.
     */
    reading_count: number;
};

export type ThreadPostWritable = {
    id: string;
    author: UserIdentityWritable;
    text: string;
    /**
     * True only in the author's own view.
     */
    is_hidden: boolean;
    created_at: string;
    is_spoiler: boolean;
};

export type ThreadPostUpdateWritable = {
    work_id: string;
    post_id: string;
    /**
     * Null when the post was deleted.
     */
    post: ThreadPostWritable | null;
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

export type ServerEventsWritable = {
    'exchange:update': ExchangeUpdate;
    'match:update': MatchUpdate;
    'message:new': Message;
    'message:read': ReadReceipt;
    'notification:new': Notification;
    'presence:update': PresenceUpdate;
    'thread:post': ThreadPostUpdateWritable;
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

export type DeleteBoardPostData = {
    body?: never;
    path: {
        post_id: string;
    };
    query?: never;
    url: '/api/v1/board-posts/{post_id}';
};

export type DeleteBoardPostErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type DeleteBoardPostError = DeleteBoardPostErrors[keyof DeleteBoardPostErrors];

export type DeleteBoardPostResponses = {
    /**
     * No response body
     */
    204: void;
};

export type DeleteBoardPostResponse = DeleteBoardPostResponses[keyof DeleteBoardPostResponses];

export type SearchCatalogData = {
    body?: never;
    path?: never;
    query: {
        cursor?: string;
        text: string;
    };
    url: '/api/v1/books';
};

export type SearchCatalogErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type SearchCatalogError = SearchCatalogErrors[keyof SearchCatalogErrors];

export type SearchCatalogResponses = {
    200: PaginatedBookList;
};

export type SearchCatalogResponse = SearchCatalogResponses[keyof SearchCatalogResponses];

export type GetThreadData = {
    body?: never;
    path: {
        book_id: string;
    };
    query?: never;
    url: '/api/v1/books/{book_id}/thread';
};

export type GetThreadErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type GetThreadError = GetThreadErrors[keyof GetThreadErrors];

export type GetThreadResponses = {
    200: Thread;
};

export type GetThreadResponse = GetThreadResponses[keyof GetThreadResponses];

export type ListThreadPostsData = {
    body?: never;
    path: {
        book_id: string;
    };
    query?: {
        cursor?: string;
    };
    url: '/api/v1/books/{book_id}/thread/posts';
};

export type ListThreadPostsErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ListThreadPostsError = ListThreadPostsErrors[keyof ListThreadPostsErrors];

export type ListThreadPostsResponses = {
    200: PaginatedThreadPostList;
};

export type ListThreadPostsResponse = ListThreadPostsResponses[keyof ListThreadPostsResponses];

export type CreateThreadPostData = {
    body: ThreadPostInputRequest;
    path: {
        book_id: string;
    };
    query?: never;
    url: '/api/v1/books/{book_id}/thread/posts';
};

export type CreateThreadPostErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type CreateThreadPostError = CreateThreadPostErrors[keyof CreateThreadPostErrors];

export type CreateThreadPostResponses = {
    201: ThreadPost;
};

export type CreateThreadPostResponse = CreateThreadPostResponses[keyof CreateThreadPostResponses];

export type ListThreadPresencesData = {
    body?: never;
    path: {
        book_id: string;
    };
    query?: {
        cursor?: string;
    };
    url: '/api/v1/books/{book_id}/thread/presences';
};

export type ListThreadPresencesErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ListThreadPresencesError = ListThreadPresencesErrors[keyof ListThreadPresencesErrors];

export type ListThreadPresencesResponses = {
    200: PaginatedPresenceList;
};

export type ListThreadPresencesResponse = ListThreadPresencesResponses[keyof ListThreadPresencesResponses];

export type LookupIsbnData = {
    body?: never;
    path: {
        isbn: string;
    };
    query?: never;
    url: '/api/v1/books/isbn/{isbn}';
};

export type LookupIsbnErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type LookupIsbnError = LookupIsbnErrors[keyof LookupIsbnErrors];

export type LookupIsbnResponses = {
    200: Book;
};

export type LookupIsbnResponse = LookupIsbnResponses[keyof LookupIsbnResponses];

export type ListCommunitiesData = {
    body?: never;
    path?: never;
    query: {
        cursor?: string;
        /**
         * joined includes pending requests; discover is the rest of the user's city.
         */
        scope: CommunityScope;
        text?: string;
    };
    url: '/api/v1/communities';
};

export type ListCommunitiesErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ListCommunitiesError = ListCommunitiesErrors[keyof ListCommunitiesErrors];

export type ListCommunitiesResponses = {
    200: PaginatedCommunityList;
};

export type ListCommunitiesResponse = ListCommunitiesResponses[keyof ListCommunitiesResponses];

export type CreateCommunityData = {
    body: CommunityInputRequest;
    path?: never;
    query?: never;
    url: '/api/v1/communities';
};

export type CreateCommunityErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type CreateCommunityError = CreateCommunityErrors[keyof CreateCommunityErrors];

export type CreateCommunityResponses = {
    201: CommunityDetail;
};

export type CreateCommunityResponse = CreateCommunityResponses[keyof CreateCommunityResponses];

export type DeleteCommunityData = {
    body?: never;
    path: {
        community_id: string;
    };
    query?: never;
    url: '/api/v1/communities/{community_id}';
};

export type DeleteCommunityErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type DeleteCommunityError = DeleteCommunityErrors[keyof DeleteCommunityErrors];

export type DeleteCommunityResponses = {
    /**
     * No response body
     */
    204: void;
};

export type DeleteCommunityResponse = DeleteCommunityResponses[keyof DeleteCommunityResponses];

export type GetCommunityData = {
    body?: never;
    path: {
        community_id: string;
    };
    query?: never;
    url: '/api/v1/communities/{community_id}';
};

export type GetCommunityErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type GetCommunityError = GetCommunityErrors[keyof GetCommunityErrors];

export type GetCommunityResponses = {
    200: CommunityDetail;
};

export type GetCommunityResponse = GetCommunityResponses[keyof GetCommunityResponses];

export type UpdateCommunityData = {
    body: CommunityInputRequest;
    path: {
        community_id: string;
    };
    query?: never;
    url: '/api/v1/communities/{community_id}';
};

export type UpdateCommunityErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type UpdateCommunityError = UpdateCommunityErrors[keyof UpdateCommunityErrors];

export type UpdateCommunityResponses = {
    200: CommunityDetail;
};

export type UpdateCommunityResponse = UpdateCommunityResponses[keyof UpdateCommunityResponses];

export type TransferAdminRoleData = {
    body: AdminInputRequest;
    path: {
        community_id: string;
    };
    query?: never;
    url: '/api/v1/communities/{community_id}/admin';
};

export type TransferAdminRoleErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type TransferAdminRoleError = TransferAdminRoleErrors[keyof TransferAdminRoleErrors];

export type TransferAdminRoleResponses = {
    /**
     * No response body
     */
    204: void;
};

export type TransferAdminRoleResponse = TransferAdminRoleResponses[keyof TransferAdminRoleResponses];

export type DeclineJoinRequestData = {
    body?: never;
    path: {
        community_id: string;
        user_id: string;
    };
    query?: never;
    url: '/api/v1/communities/{community_id}/join-requests/{user_id}';
};

export type DeclineJoinRequestErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type DeclineJoinRequestError = DeclineJoinRequestErrors[keyof DeclineJoinRequestErrors];

export type DeclineJoinRequestResponses = {
    /**
     * No response body
     */
    204: void;
};

export type DeclineJoinRequestResponse = DeclineJoinRequestResponses[keyof DeclineJoinRequestResponses];

export type ApproveJoinRequestData = {
    body?: never;
    path: {
        community_id: string;
        user_id: string;
    };
    query?: never;
    url: '/api/v1/communities/{community_id}/join-requests/{user_id}/approve';
};

export type ApproveJoinRequestErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ApproveJoinRequestError = ApproveJoinRequestErrors[keyof ApproveJoinRequestErrors];

export type ApproveJoinRequestResponses = {
    /**
     * No response body
     */
    204: void;
};

export type ApproveJoinRequestResponse = ApproveJoinRequestResponses[keyof ApproveJoinRequestResponses];

export type ListCommunityListingsData = {
    body?: never;
    path: {
        community_id: string;
    };
    query?: {
        cursor?: string;
        text?: string;
    };
    url: '/api/v1/communities/{community_id}/listings';
};

export type ListCommunityListingsErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ListCommunityListingsError = ListCommunityListingsErrors[keyof ListCommunityListingsErrors];

export type ListCommunityListingsResponses = {
    200: PaginatedListingList;
};

export type ListCommunityListingsResponse = ListCommunityListingsResponses[keyof ListCommunityListingsResponses];

export type ListCommunityMembersData = {
    body?: never;
    path: {
        community_id: string;
    };
    query?: {
        cursor?: string;
        state?: MembershipState;
    };
    url: '/api/v1/communities/{community_id}/members';
};

export type ListCommunityMembersErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ListCommunityMembersError = ListCommunityMembersErrors[keyof ListCommunityMembersErrors];

export type ListCommunityMembersResponses = {
    200: PaginatedMemberList;
};

export type ListCommunityMembersResponse = ListCommunityMembersResponses[keyof ListCommunityMembersResponses];

export type LeaveCommunityData = {
    body?: never;
    path: {
        community_id: string;
    };
    query?: never;
    url: '/api/v1/communities/{community_id}/membership';
};

export type LeaveCommunityErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type LeaveCommunityError = LeaveCommunityErrors[keyof LeaveCommunityErrors];

export type LeaveCommunityResponses = {
    /**
     * No response body
     */
    204: void;
};

export type LeaveCommunityResponse = LeaveCommunityResponses[keyof LeaveCommunityResponses];

export type JoinCommunityData = {
    body?: never;
    path: {
        community_id: string;
    };
    query?: never;
    url: '/api/v1/communities/{community_id}/membership';
};

export type JoinCommunityErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type JoinCommunityError = JoinCommunityErrors[keyof JoinCommunityErrors];

export type JoinCommunityResponses = {
    200: CommunityDetail;
};

export type JoinCommunityResponse = JoinCommunityResponses[keyof JoinCommunityResponses];

export type ListBoardPostsData = {
    body?: never;
    path: {
        community_id: string;
    };
    query?: {
        cursor?: string;
        kind?: BoardPostKind;
    };
    url: '/api/v1/communities/{community_id}/posts';
};

export type ListBoardPostsErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ListBoardPostsError = ListBoardPostsErrors[keyof ListBoardPostsErrors];

export type ListBoardPostsResponses = {
    200: PaginatedBoardPostList;
};

export type ListBoardPostsResponse = ListBoardPostsResponses[keyof ListBoardPostsResponses];

export type CreateBoardPostData = {
    body: BoardPostInputRequest;
    path: {
        community_id: string;
    };
    query?: never;
    url: '/api/v1/communities/{community_id}/posts';
};

export type CreateBoardPostErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type CreateBoardPostError = CreateBoardPostErrors[keyof CreateBoardPostErrors];

export type CreateBoardPostResponses = {
    201: BoardPost;
};

export type CreateBoardPostResponse = CreateBoardPostResponses[keyof CreateBoardPostResponses];

export type ListCommunityRankingData = {
    body?: never;
    path: {
        community_id: string;
    };
    query?: {
        cursor?: string;
    };
    url: '/api/v1/communities/{community_id}/ranking';
};

export type ListCommunityRankingErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ListCommunityRankingError = ListCommunityRankingErrors[keyof ListCommunityRankingErrors];

export type ListCommunityRankingResponses = {
    200: PaginatedRankingEntryList;
};

export type ListCommunityRankingResponse = ListCommunityRankingResponses[keyof ListCommunityRankingResponses];

export type RevokeMemberRemovalData = {
    body?: never;
    path: {
        community_id: string;
        user_id: string;
    };
    query?: never;
    url: '/api/v1/communities/{community_id}/removed-members/{user_id}';
};

export type RevokeMemberRemovalErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type RevokeMemberRemovalError = RevokeMemberRemovalErrors[keyof RevokeMemberRemovalErrors];

export type RevokeMemberRemovalResponses = {
    /**
     * No response body
     */
    204: void;
};

export type RevokeMemberRemovalResponse = RevokeMemberRemovalResponses[keyof RevokeMemberRemovalResponses];

export type RemoveCommunityMemberData = {
    body?: never;
    path: {
        community_id: string;
        user_id: string;
    };
    query?: never;
    url: '/api/v1/communities/{community_id}/removed-members/{user_id}';
};

export type RemoveCommunityMemberErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type RemoveCommunityMemberError = RemoveCommunityMemberErrors[keyof RemoveCommunityMemberErrors];

export type RemoveCommunityMemberResponses = {
    /**
     * No response body
     */
    204: void;
};

export type RemoveCommunityMemberResponse = RemoveCommunityMemberResponses[keyof RemoveCommunityMemberResponses];

export type ListConversationsData = {
    body?: never;
    path?: never;
    query?: {
        cursor?: string;
        filter?: ConversationFilter;
    };
    url: '/api/v1/conversations';
};

export type ListConversationsErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ListConversationsError = ListConversationsErrors[keyof ListConversationsErrors];

export type ListConversationsResponses = {
    200: PaginatedConversationList;
};

export type ListConversationsResponse = ListConversationsResponses[keyof ListConversationsResponses];

export type OpenConversationData = {
    body: NewConversationRequest;
    path?: never;
    query?: never;
    url: '/api/v1/conversations';
};

export type OpenConversationErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type OpenConversationError = OpenConversationErrors[keyof OpenConversationErrors];

export type OpenConversationResponses = {
    200: Conversation;
};

export type OpenConversationResponse = OpenConversationResponses[keyof OpenConversationResponses];

export type GetConversationData = {
    body?: never;
    path: {
        conversation_id: string;
    };
    query?: never;
    url: '/api/v1/conversations/{conversation_id}';
};

export type GetConversationErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type GetConversationError = GetConversationErrors[keyof GetConversationErrors];

export type GetConversationResponses = {
    200: Conversation;
};

export type GetConversationResponse = GetConversationResponses[keyof GetConversationResponses];

export type ListMessagesData = {
    body?: never;
    path: {
        conversation_id: string;
    };
    query?: {
        before_sequence?: number;
        cursor?: string;
    };
    url: '/api/v1/conversations/{conversation_id}/messages';
};

export type ListMessagesErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ListMessagesError = ListMessagesErrors[keyof ListMessagesErrors];

export type ListMessagesResponses = {
    200: PaginatedMessageList;
};

export type ListMessagesResponse = ListMessagesResponses[keyof ListMessagesResponses];

export type MarkConversationReadData = {
    body: ReadPositionRequest;
    path: {
        conversation_id: string;
    };
    query?: never;
    url: '/api/v1/conversations/{conversation_id}/read';
};

export type MarkConversationReadErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type MarkConversationReadError = MarkConversationReadErrors[keyof MarkConversationReadErrors];

export type MarkConversationReadResponses = {
    /**
     * No response body
     */
    204: void;
};

export type MarkConversationReadResponse = MarkConversationReadResponses[keyof MarkConversationReadResponses];

export type GetConversationCountsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/conversations/counts';
};

export type GetConversationCountsErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type GetConversationCountsError = GetConversationCountsErrors[keyof GetConversationCountsErrors];

export type GetConversationCountsResponses = {
    200: ConversationCounts;
};

export type GetConversationCountsResponse = GetConversationCountsResponses[keyof GetConversationCountsResponses];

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

export type ListExchangesData = {
    body?: never;
    path?: never;
    query: {
        conversation_id: string;
        cursor?: string;
    };
    url: '/api/v1/exchanges';
};

export type ListExchangesErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ListExchangesError = ListExchangesErrors[keyof ListExchangesErrors];

export type ListExchangesResponses = {
    200: PaginatedExchangeList;
};

export type ListExchangesResponse = ListExchangesResponses[keyof ListExchangesResponses];

export type ProposeExchangeData = {
    body: ProposalRequest;
    path?: never;
    query?: never;
    url: '/api/v1/exchanges';
};

export type ProposeExchangeErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ProposeExchangeError = ProposeExchangeErrors[keyof ProposeExchangeErrors];

export type ProposeExchangeResponses = {
    201: Exchange;
};

export type ProposeExchangeResponse = ProposeExchangeResponses[keyof ProposeExchangeResponses];

export type GetExchangeData = {
    body?: never;
    path: {
        exchange_id: string;
    };
    query?: never;
    url: '/api/v1/exchanges/{exchange_id}';
};

export type GetExchangeErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type GetExchangeError = GetExchangeErrors[keyof GetExchangeErrors];

export type GetExchangeResponses = {
    200: Exchange;
};

export type GetExchangeResponse = GetExchangeResponses[keyof GetExchangeResponses];

export type AcceptExchangeData = {
    body?: never;
    path: {
        exchange_id: string;
    };
    query?: never;
    url: '/api/v1/exchanges/{exchange_id}/accept';
};

export type AcceptExchangeErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type AcceptExchangeError = AcceptExchangeErrors[keyof AcceptExchangeErrors];

export type AcceptExchangeResponses = {
    200: Exchange;
};

export type AcceptExchangeResponse = AcceptExchangeResponses[keyof AcceptExchangeResponses];

export type CancelExchangeData = {
    body?: never;
    path: {
        exchange_id: string;
    };
    query?: never;
    url: '/api/v1/exchanges/{exchange_id}/cancel';
};

export type CancelExchangeErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type CancelExchangeError = CancelExchangeErrors[keyof CancelExchangeErrors];

export type CancelExchangeResponses = {
    200: Exchange;
};

export type CancelExchangeResponse = CancelExchangeResponses[keyof CancelExchangeResponses];

export type CompleteExchangeData = {
    body?: never;
    path: {
        exchange_id: string;
    };
    query?: never;
    url: '/api/v1/exchanges/{exchange_id}/complete';
};

export type CompleteExchangeErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type CompleteExchangeError = CompleteExchangeErrors[keyof CompleteExchangeErrors];

export type CompleteExchangeResponses = {
    200: Exchange;
};

export type CompleteExchangeResponse = CompleteExchangeResponses[keyof CompleteExchangeResponses];

export type DeclineExchangeData = {
    body?: never;
    path: {
        exchange_id: string;
    };
    query?: never;
    url: '/api/v1/exchanges/{exchange_id}/decline';
};

export type DeclineExchangeErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type DeclineExchangeError = DeclineExchangeErrors[keyof DeclineExchangeErrors];

export type DeclineExchangeResponses = {
    200: Exchange;
};

export type DeclineExchangeResponse = DeclineExchangeResponses[keyof DeclineExchangeResponses];

export type SetMeetingData = {
    body: NewMeetingRequest;
    path: {
        exchange_id: string;
    };
    query?: never;
    url: '/api/v1/exchanges/{exchange_id}/meeting';
};

export type SetMeetingErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type SetMeetingError = SetMeetingErrors[keyof SetMeetingErrors];

export type SetMeetingResponses = {
    200: Exchange;
};

export type SetMeetingResponse = SetMeetingResponses[keyof SetMeetingResponses];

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

export type CreateImportData = {
    body: ImportUploadRequest;
    path?: never;
    query?: never;
    url: '/api/v1/imports';
};

export type CreateImportErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type CreateImportError = CreateImportErrors[keyof CreateImportErrors];

export type CreateImportResponses = {
    201: LibraryImport;
};

export type CreateImportResponse = CreateImportResponses[keyof CreateImportResponses];

export type GetImportData = {
    body?: never;
    path: {
        import_id: string;
    };
    query?: never;
    url: '/api/v1/imports/{import_id}';
};

export type GetImportErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type GetImportError = GetImportErrors[keyof GetImportErrors];

export type GetImportResponses = {
    200: LibraryImport;
};

export type GetImportResponse = GetImportResponses[keyof GetImportResponses];

export type StartImportData = {
    body: ImportStartRequest;
    path: {
        import_id: string;
    };
    query?: never;
    url: '/api/v1/imports/{import_id}/start';
};

export type StartImportErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type StartImportError = StartImportErrors[keyof StartImportErrors];

export type StartImportResponses = {
    200: LibraryImport;
};

export type StartImportResponse = StartImportResponses[keyof StartImportResponses];

export type ExportLibraryData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/library-export';
};

export type ExportLibraryErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ExportLibraryError = ExportLibraryErrors[keyof ExportLibraryErrors];

export type ExportLibraryResponses = {
    200: LibraryExport;
};

export type ExportLibraryResponse = ExportLibraryResponses[keyof ExportLibraryResponses];

export type ListLibraryItemsData = {
    body?: never;
    path?: never;
    query: {
        cursor?: string;
        kind: LibraryItemKind;
        page_size?: number;
    };
    url: '/api/v1/library-items';
};

export type ListLibraryItemsErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ListLibraryItemsError = ListLibraryItemsErrors[keyof ListLibraryItemsErrors];

export type ListLibraryItemsResponses = {
    200: PaginatedLibraryItemList;
};

export type ListLibraryItemsResponse = ListLibraryItemsResponses[keyof ListLibraryItemsResponses];

export type CreateLibraryItemData = {
    body: LibraryItemCreateRequest;
    path?: never;
    query?: never;
    url: '/api/v1/library-items';
};

export type CreateLibraryItemErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type CreateLibraryItemError = CreateLibraryItemErrors[keyof CreateLibraryItemErrors];

export type CreateLibraryItemResponses = {
    201: LibraryItem;
};

export type CreateLibraryItemResponse = CreateLibraryItemResponses[keyof CreateLibraryItemResponses];

export type DeleteLibraryItemData = {
    body?: never;
    path: {
        item_id: string;
    };
    query?: never;
    url: '/api/v1/library-items/{item_id}';
};

export type DeleteLibraryItemErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type DeleteLibraryItemError = DeleteLibraryItemErrors[keyof DeleteLibraryItemErrors];

export type DeleteLibraryItemResponses = {
    /**
     * No response body
     */
    204: void;
};

export type DeleteLibraryItemResponse = DeleteLibraryItemResponses[keyof DeleteLibraryItemResponses];

export type GetLibraryItemData = {
    body?: never;
    path: {
        item_id: string;
    };
    query?: never;
    url: '/api/v1/library-items/{item_id}';
};

export type GetLibraryItemErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type GetLibraryItemError = GetLibraryItemErrors[keyof GetLibraryItemErrors];

export type GetLibraryItemResponses = {
    200: LibraryItem;
};

export type GetLibraryItemResponse = GetLibraryItemResponses[keyof GetLibraryItemResponses];

export type UpdateLibraryItemData = {
    body: LibraryItemUpdateRequest;
    path: {
        item_id: string;
    };
    query?: never;
    url: '/api/v1/library-items/{item_id}';
};

export type UpdateLibraryItemErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type UpdateLibraryItemError = UpdateLibraryItemErrors[keyof UpdateLibraryItemErrors];

export type UpdateLibraryItemResponses = {
    200: LibraryItem;
};

export type UpdateLibraryItemResponse = UpdateLibraryItemResponses[keyof UpdateLibraryItemResponses];

export type DeleteItemPhotoData = {
    body?: never;
    path: {
        item_id: string;
        photo_id: string;
    };
    query?: never;
    url: '/api/v1/library-items/{item_id}/photos/{photo_id}';
};

export type DeleteItemPhotoErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type DeleteItemPhotoError = DeleteItemPhotoErrors[keyof DeleteItemPhotoErrors];

export type DeleteItemPhotoResponses = {
    200: LibraryItem;
};

export type DeleteItemPhotoResponse = DeleteItemPhotoResponses[keyof DeleteItemPhotoResponses];

export type UploadItemPhotoData = {
    body: ItemPhotoUploadRequest;
    path: {
        item_id: string;
        photo_id: string;
    };
    query?: never;
    url: '/api/v1/library-items/{item_id}/photos/{photo_id}';
};

export type UploadItemPhotoErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type UploadItemPhotoError = UploadItemPhotoErrors[keyof UploadItemPhotoErrors];

export type UploadItemPhotoResponses = {
    200: LibraryItem;
};

export type UploadItemPhotoResponse = UploadItemPhotoResponses[keyof UploadItemPhotoResponses];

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

export type ListMatchesData = {
    body?: never;
    path?: never;
    query?: {
        cursor?: string;
    };
    url: '/api/v1/matches';
};

export type ListMatchesErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ListMatchesError = ListMatchesErrors[keyof ListMatchesErrors];

export type ListMatchesResponses = {
    200: MatchPage;
};

export type ListMatchesResponse = ListMatchesResponses[keyof ListMatchesResponses];

export type RestoreMatchData = {
    body?: never;
    path: {
        user_id: string;
    };
    query?: never;
    url: '/api/v1/matches/{user_id}/dismissal';
};

export type RestoreMatchErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type RestoreMatchError = RestoreMatchErrors[keyof RestoreMatchErrors];

export type RestoreMatchResponses = {
    /**
     * No response body
     */
    204: void;
};

export type RestoreMatchResponse = RestoreMatchResponses[keyof RestoreMatchResponses];

export type DismissMatchData = {
    body?: never;
    path: {
        user_id: string;
    };
    query?: never;
    url: '/api/v1/matches/{user_id}/dismissal';
};

export type DismissMatchErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type DismissMatchError = DismissMatchErrors[keyof DismissMatchErrors];

export type DismissMatchResponses = {
    /**
     * No response body
     */
    204: void;
};

export type DismissMatchResponse = DismissMatchResponses[keyof DismissMatchResponses];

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

export type CreateRatingData = {
    body: NewRatingRequest;
    path?: never;
    query?: never;
    url: '/api/v1/ratings';
};

export type CreateRatingErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type CreateRatingError = CreateRatingErrors[keyof CreateRatingErrors];

export type CreateRatingResponses = {
    201: Rating;
};

export type CreateRatingResponse = CreateRatingResponses[keyof CreateRatingResponses];

export type ListReadingNowData = {
    body?: never;
    path?: never;
    query?: {
        cursor?: string;
    };
    url: '/api/v1/reading-now';
};

export type ListReadingNowErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ListReadingNowError = ListReadingNowErrors[keyof ListReadingNowErrors];

export type ListReadingNowResponses = {
    200: PaginatedThreadList;
};

export type ListReadingNowResponse = ListReadingNowResponses[keyof ListReadingNowResponses];

export type CreateReportData = {
    body: ReportRequest;
    path?: never;
    query?: never;
    url: '/api/v1/reports';
};

export type CreateReportErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type CreateReportError = CreateReportErrors[keyof CreateReportErrors];

export type CreateReportResponses = {
    /**
     * No response body
     */
    204: void;
};

export type CreateReportResponse = CreateReportResponses[keyof CreateReportResponses];

export type SearchListingsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * `lat,lng` of map cells. Restricts the results to them.
         */
        cell?: Array<string>;
        /**
         * Moves the centre of the search to this city.
         */
        city?: number;
        condition?: Array<LibraryItemCondition>;
        cursor?: string;
        genre?: Array<Genre>;
        language?: Array<Language>;
        mode?: Array<LibraryItemMode>;
        radius_km?: number;
        /**
         * Words of a title or author, or an ISBN. Without it, every listing matches.
         */
        text?: string;
    };
    url: '/api/v1/search';
};

export type SearchListingsErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type SearchListingsError = SearchListingsErrors[keyof SearchListingsErrors];

export type SearchListingsResponses = {
    200: SearchPage;
};

export type SearchListingsResponse = SearchListingsResponses[keyof SearchListingsResponses];

export type GetSearchMapData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Moves the centre of the search to this city.
         */
        city?: number;
        condition?: Array<LibraryItemCondition>;
        genre?: Array<Genre>;
        language?: Array<Language>;
        mode?: Array<LibraryItemMode>;
        radius_km?: number;
        /**
         * Words of a title or author, or an ISBN. Without it, every listing matches.
         */
        text?: string;
    };
    url: '/api/v1/search/map';
};

export type GetSearchMapErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type GetSearchMapError = GetSearchMapErrors[keyof GetSearchMapErrors];

export type GetSearchMapResponses = {
    200: SearchMap;
};

export type GetSearchMapResponse = GetSearchMapResponses[keyof GetSearchMapResponses];

export type GetNearbyCountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/search/nearby-count';
};

export type GetNearbyCountErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type GetNearbyCountError = GetNearbyCountErrors[keyof GetNearbyCountErrors];

export type GetNearbyCountResponses = {
    200: NearbyCount;
};

export type GetNearbyCountResponse = GetNearbyCountResponses[keyof GetNearbyCountResponses];

export type DeleteThreadPostData = {
    body?: never;
    path: {
        post_id: string;
    };
    query?: never;
    url: '/api/v1/thread-posts/{post_id}';
};

export type DeleteThreadPostErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type DeleteThreadPostError = DeleteThreadPostErrors[keyof DeleteThreadPostErrors];

export type DeleteThreadPostResponses = {
    /**
     * No response body
     */
    204: void;
};

export type DeleteThreadPostResponse = DeleteThreadPostResponses[keyof DeleteThreadPostResponses];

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

export type ListUserRatingsData = {
    body?: never;
    path: {
        user_id: string;
    };
    query?: {
        cursor?: string;
    };
    url: '/api/v1/users/{user_id}/ratings';
};

export type ListUserRatingsErrors = {
    /**
     * The request was refused or failed; `code` names the cause.
     */
    503: ErrorResponse;
    /**
     * The request was refused or failed; `code` names the cause.
     */
    '4XX': ErrorResponse;
};

export type ListUserRatingsError = ListUserRatingsErrors[keyof ListUserRatingsErrors];

export type ListUserRatingsResponses = {
    200: PaginatedRatingList;
};

export type ListUserRatingsResponse = ListUserRatingsResponses[keyof ListUserRatingsResponses];
