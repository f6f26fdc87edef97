"""The status that each operation gives an unrelated user and a blocked user.

Every path and body refers to the objects of the scenario's owner. A guest gets 401 unless the row
is public.
"""

from dataclasses import dataclass, field
from uuid import uuid4

from tests.accounts.factories import MONTEVIDEO_ID, PASSWORD
from tests.support.scenario import (
    COMMUNITY_BODY,
    OWNER_EMAIL,
    OWNER_PHONE,
    build_import_body,
    build_meeting_body,
    build_photo_body,
)


@dataclass(frozen=True)
class Access:
    unrelated: int | str | None
    blocked: int | str | None
    # A dict whose strings can name scenario ids, or a function that builds a body.
    body: object = None
    query: dict = field(default_factory=dict)
    is_public: bool = False


def allow(status=200, **request):
    return Access(status, status, **request)


def allow_guest(status, **request):
    return Access(status, status, is_public=True, **request)


def hide(**request):
    return Access(404, 404, **request)


def hide_if_blocked(status=200, **request):
    return Access(status, 404, **request)


WRONG_CODE = {"code": "000000"}
PROFILE = {"display_name": "Ana", "languages": ["en"], "city_id": MONTEVIDEO_ID, "position": None}
WANTED_ITEM = {"kind": "wanted", "book_id": "{book_id}"}

HTTP_ACCESS = {
    # Sign-in
    "get_health": allow_guest(200),
    "get_sign_in_options": allow_guest(200),
    "register_user": allow_guest(400, body={"email": OWNER_EMAIL, "password": PASSWORD}),
    "sign_in_with_password": allow_guest(400, body={"email": OWNER_EMAIL, "password": "wrong"}),
    "refresh_session": allow_guest(401, body={"refresh": "invalid"}),
    "request_phone_code": allow_guest(200, body={"phone": "+59894231235"}),
    "sign_in_with_phone": allow_guest(400, body={"phone": OWNER_PHONE, **WRONG_CODE}),
    "request_password_reset": allow_guest(204, body={"email": OWNER_EMAIL}),
    "reset_password": allow_guest(
        400, body={"email": OWNER_EMAIL, "password": PASSWORD, **WRONG_CODE}
    ),
    # The caller's own account
    "get_me": allow(),
    "update_profile": allow(body=PROFILE),
    "update_privacy": allow(body={}),
    "upload_profile_photo": allow(body=build_photo_body),
    "delete_profile_photo": allow(),
    "delete_account": allow(204),
    "revoke_session": allow(204),
    "change_password": allow(204, body={"current_password": PASSWORD, "new_password": PASSWORD}),
    "request_email_verification": allow(204),
    "verify_email": allow(400, body=WRONG_CODE),
    "get_notification_preferences": allow(),
    "update_notification_preferences": allow(body={}),
    "register_device_token": allow(204, body={"token": "device", "platform": "ios"}),
    # Safety
    "list_blocks": allow(),
    "block_user": allow(204),
    "unblock_user": allow(204),
    "create_report": hide_if_blocked(
        204, body={"target_type": "listing", "target_id": "{item_id}", "reason": "spam"}
    ),
    # Catalog and library
    "search_catalog": allow(query={"text": "austen"}),
    "lookup_isbn": allow(),
    "list_library_items": allow(query={"kind": "read"}),
    "create_library_item": hide(body={"id": "{item_id}", **WANTED_ITEM}),
    "get_library_item": hide(),
    "update_library_item": hide(body=WANTED_ITEM),
    "delete_library_item": hide(),
    "upload_item_photo": hide(body=build_photo_body),
    "delete_item_photo": hide(),
    "create_import": allow(201, body=build_import_body),
    "get_import": hide(),
    "start_import": hide(body={"destinations": []}),
    "export_library": allow(),
    # Discovery
    "list_matches": allow(),
    "dismiss_match": hide_if_blocked(204),
    "restore_match": allow(204),
    "search_listings": allow(),
    "get_search_map": allow(),
    "get_nearby_count": allow(),
    "get_listing": hide_if_blocked(),
    "get_user_profile": hide_if_blocked(),
    "list_user_items": hide_if_blocked(query={"kind": "offered"}),
    "list_user_ratings": hide_if_blocked(),
    # Chat and exchanges
    "list_conversations": allow(),
    "get_conversation_counts": allow(),
    "open_conversation": hide_if_blocked(body={"user_id": "{user_id}"}),
    "get_conversation": hide(),
    "list_messages": hide(),
    "mark_conversation_read": hide(body={"sequence": 1}),
    "list_exchanges": hide(query={"conversation_id": "{conversation_id}"}),
    "propose_exchange": hide(
        body={"conversation_id": "{conversation_id}", "give_item_id": "{item_id}"}
    ),
    "get_exchange": hide(),
    "accept_exchange": hide(),
    "decline_exchange": hide(),
    "cancel_exchange": hide(),
    "complete_exchange": hide(),
    "set_meeting": hide(body=build_meeting_body),
    "create_rating": hide(body={"exchange_id": "{exchange_id}", "stars": 1}),
    # Communities
    "list_communities": allow(query={"scope": "discover"}),
    "create_community": allow(201, body=COMMUNITY_BODY),
    "get_community": hide_if_blocked(),
    "join_community": hide_if_blocked(),
    "leave_community": hide_if_blocked(204),
    "update_community": hide_if_blocked(403, body=COMMUNITY_BODY),
    "delete_community": hide_if_blocked(403),
    "transfer_admin_role": hide_if_blocked(403, body={"user_id": "{user_id}"}),
    "approve_join_request": hide_if_blocked(403),
    "decline_join_request": hide_if_blocked(403),
    "remove_community_member": hide_if_blocked(403),
    "revoke_member_removal": hide_if_blocked(403),
    "list_community_members": hide_if_blocked(403),
    "list_community_listings": hide_if_blocked(403),
    "list_community_ranking": hide_if_blocked(403),
    "list_board_posts": hide_if_blocked(403),
    "create_board_post": hide_if_blocked(403, body={"kind": "have", "text": "Text"}),
    "delete_board_post": hide(),
    # Threads
    "list_reading_now": allow(),
    "get_thread": allow(),
    "list_thread_presences": allow(),
    "list_thread_posts": allow(),
    "create_thread_post": allow(201, body={"text": "Text"}),
    "delete_thread_post": hide(),
}

# The acknowledgement's error code, or None for success. A guest cannot open a socket.
SOCKET_ACCESS = {
    "message:send": allow(
        "not_found", body={"id": str(uuid4()), "conversation_id": "{conversation_id}", "body": "Hi"}
    ),
    "presence:set": allow(None, body={"book_id": "{book_id}"}),
    "thread:join": allow(None, body={"book_id": "{book_id}"}),
    "thread:leave": allow(None, body={"book_id": "{book_id}"}),
}
