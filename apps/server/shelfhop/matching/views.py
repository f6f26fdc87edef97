from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.accounts.base_views import ApiView
from shelfhop.core.pagination import decode_cursor, encode_cursor
from shelfhop.matching.selectors import list_matches
from shelfhop.matching.serializers import MatchPageSerializer, MatchQuerySerializer
from shelfhop.matching.services import dismiss_match, restore_match

CURSOR_SCOPE = "matches"


class MatchListView(ApiView):
    page_size = 10
    # A match's rank depends on the others through the cap for each Work, so the cursor is an index.
    pagination_class = None

    @extend_schema(
        operation_id="list_matches",
        parameters=[MatchQuerySerializer],
        responses=MatchPageSerializer,
    )
    def get(self, request: Request) -> Response:
        cursor = self.validate_query(MatchQuerySerializer).get("cursor")
        start = decode_cursor(cursor, scope=CURSOR_SCOPE)[0] if cursor else 0
        stop = start + self.page_size
        page = list_matches(user=self.user, start=start, stop=stop)
        next_cursor = encode_cursor([stop], scope=CURSOR_SCOPE) if stop < page.total_count else None
        return self.build_response(
            MatchPageSerializer,
            {"results": page.matches, "next_cursor": next_cursor, "total_count": page.total_count},
        )


class MatchDismissalView(ApiView):
    @extend_schema(operation_id="dismiss_match", request=None, responses={204: None})
    def put(self, request: Request, user_id: UUID) -> Response:
        dismiss_match(user=self.user, other_user_id=user_id)
        return Response(status=204)

    @extend_schema(operation_id="restore_match", responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        restore_match(user=self.user, other_user_id=user_id)
        return Response(status=204)
