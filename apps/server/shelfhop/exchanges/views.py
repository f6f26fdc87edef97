from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.accounts.base_views import ApiView
from shelfhop.exchanges.selectors import get_exchange, list_exchanges, list_received_ratings
from shelfhop.exchanges.serializers import (
    ExchangeListQuerySerializer,
    ExchangeSerializer,
    NewMeetingSerializer,
    NewRatingSerializer,
    ProposalSerializer,
    RatingSerializer,
)
from shelfhop.exchanges.services import actions
from shelfhop.exchanges.services.proposals import propose_exchange
from shelfhop.exchanges.services.ratings import create_rating


class BaseExchangeView(ApiView):
    def build_exchange_response(self, exchange_id: UUID, *, status: int = 200) -> Response:
        exchange = get_exchange(user=self.user, exchange_id=exchange_id)
        return self.build_response(ExchangeSerializer, exchange, status=status)


class ExchangeListView(BaseExchangeView):
    @extend_schema(
        operation_id="list_exchanges",
        parameters=[ExchangeListQuerySerializer],
        responses=ExchangeSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = self.validate_query(ExchangeListQuerySerializer)
        return self.build_page_response(ExchangeSerializer, list_exchanges(user=self.user, **query))

    @extend_schema(
        operation_id="propose_exchange",
        request=ProposalSerializer,
        responses={201: ExchangeSerializer},
    )
    def post(self, request: Request) -> Response:
        exchange = propose_exchange(user=self.user, **self.validate_body(ProposalSerializer))
        return self.build_exchange_response(exchange.id, status=201)


class ExchangeView(BaseExchangeView):
    @extend_schema(operation_id="get_exchange", responses=ExchangeSerializer)
    def get(self, request: Request, exchange_id: UUID) -> Response:
        return self.build_exchange_response(exchange_id)


class AcceptExchangeView(BaseExchangeView):
    @extend_schema(operation_id="accept_exchange", request=None, responses=ExchangeSerializer)
    def post(self, request: Request, exchange_id: UUID) -> Response:
        actions.accept_exchange(exchange_id=exchange_id, user=self.user)
        return self.build_exchange_response(exchange_id)


class DeclineExchangeView(BaseExchangeView):
    @extend_schema(operation_id="decline_exchange", request=None, responses=ExchangeSerializer)
    def post(self, request: Request, exchange_id: UUID) -> Response:
        actions.decline_exchange(exchange_id=exchange_id, user=self.user)
        return self.build_exchange_response(exchange_id)


class CancelExchangeView(BaseExchangeView):
    @extend_schema(operation_id="cancel_exchange", request=None, responses=ExchangeSerializer)
    def post(self, request: Request, exchange_id: UUID) -> Response:
        actions.cancel_exchange(exchange_id=exchange_id, user=self.user)
        return self.build_exchange_response(exchange_id)


class CompleteExchangeView(BaseExchangeView):
    @extend_schema(operation_id="complete_exchange", request=None, responses=ExchangeSerializer)
    def post(self, request: Request, exchange_id: UUID) -> Response:
        actions.complete_exchange(exchange_id=exchange_id, user=self.user)
        return self.build_exchange_response(exchange_id)


class MeetingView(BaseExchangeView):
    @extend_schema(
        operation_id="set_meeting", request=NewMeetingSerializer, responses=ExchangeSerializer
    )
    def put(self, request: Request, exchange_id: UUID) -> Response:
        body = self.validate_body(NewMeetingSerializer)
        actions.set_meeting(exchange_id=exchange_id, user=self.user, **body)
        return self.build_exchange_response(exchange_id)


class RatingListView(ApiView):
    @extend_schema(
        operation_id="create_rating", request=NewRatingSerializer, responses={201: RatingSerializer}
    )
    def post(self, request: Request) -> Response:
        rating = create_rating(user=self.user, **self.validate_body(NewRatingSerializer))
        return self.build_response(RatingSerializer, rating, status=201)


class UserRatingListView(ApiView):
    @extend_schema(operation_id="list_user_ratings", responses=RatingSerializer(many=True))
    def get(self, request: Request, user_id: UUID) -> Response:
        ratings = list_received_ratings(viewer=self.user, user_id=user_id)
        return self.build_page_response(RatingSerializer, ratings)
