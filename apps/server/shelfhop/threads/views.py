from operator import attrgetter
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.accounts.base_views import ApiView
from shelfhop.accounts.selectors import get_user_summaries
from shelfhop.threads.live_store import get_live_until_by_user_id
from shelfhop.threads.selectors import (
    get_thread,
    get_thread_key,
    select_presences,
    select_reading_counts,
    select_thread_posts,
)
from shelfhop.threads.serializers import (
    PresenceSerializer,
    ThreadPostInputSerializer,
    ThreadPostSerializer,
    ThreadSerializer,
)
from shelfhop.threads.services.posts import create_thread_post, delete_thread_post


class ReadingNowView(ApiView):
    @extend_schema(operation_id="list_reading_now", responses=ThreadSerializer(many=True))
    def get(self, request: Request) -> Response:
        page = self.read_page(select_reading_counts(user=self.user))
        # The index orders by the count before the viewer's exclusions.
        sorted_page = sorted(page, key=attrgetter("reading_count"), reverse=True)
        return self.build_list_response(ThreadSerializer, sorted_page)


class ThreadView(ApiView):
    @extend_schema(operation_id="get_thread", responses=ThreadSerializer)
    def get(self, request: Request, book_id: UUID) -> Response:
        return self.build_response(ThreadSerializer, get_thread(user=self.user, book_id=book_id))


class PresenceListView(ApiView):
    @extend_schema(operation_id="list_thread_presences", responses=PresenceSerializer(many=True))
    def get(self, request: Request, book_id: UUID) -> Response:
        thread_key = get_thread_key(user=self.user, book_id=book_id)
        live_until_by_user_id = get_live_until_by_user_id(thread_key)
        page: list[Any] = self.read_page(
            select_presences(
                user=self.user,
                work_id=thread_key.work_id,
                live_user_ids=list(live_until_by_user_id),
            )
        )
        users_by_id = get_user_summaries([presence.user_id for presence in page])
        for presence in page:
            presence.user = users_by_id[presence.user_id]
            presence.live_until = live_until_by_user_id.get(presence.user_id)
        return self.build_list_response(PresenceSerializer, page)


class ThreadPostListView(ApiView):
    @extend_schema(operation_id="list_thread_posts", responses=ThreadPostSerializer(many=True))
    def get(self, request: Request, book_id: UUID) -> Response:
        thread_key = get_thread_key(user=self.user, book_id=book_id)
        posts = select_thread_posts(user=self.user, work_id=thread_key.work_id)
        return self.build_page_response(ThreadPostSerializer, posts)

    @extend_schema(
        operation_id="create_thread_post",
        request=ThreadPostInputSerializer,
        responses={201: ThreadPostSerializer},
    )
    def post(self, request: Request, book_id: UUID) -> Response:
        body = self.validate_body(ThreadPostInputSerializer)
        post = create_thread_post(user=self.user, book_id=book_id, **body)
        return self.build_response(ThreadPostSerializer, post, status=201)


class ThreadPostView(ApiView):
    @extend_schema(operation_id="delete_thread_post", responses={204: None})
    def delete(self, request: Request, post_id: UUID) -> Response:
        delete_thread_post(user=self.user, post_id=post_id)
        return Response(status=204)
