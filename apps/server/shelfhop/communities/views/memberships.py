from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.accounts.base_views import ApiView
from shelfhop.communities.selectors import list_members
from shelfhop.communities.serializers import (
    AdminInputSerializer,
    CommunityDetailSerializer,
    MemberQuerySerializer,
    MemberSerializer,
)
from shelfhop.communities.services.memberships import (
    approve_join_request,
    decline_join_request,
    join_community,
    leave_community,
    remove_member,
    revoke_removal,
    transfer_admin_role,
)
from shelfhop.communities.views.communities import CommunityApiView


class OwnMembershipView(CommunityApiView):
    @extend_schema(operation_id="join_community", request=None, responses=CommunityDetailSerializer)
    def put(self, request: Request, community_id: UUID) -> Response:
        join_community(user=self.user, community_id=community_id)
        return self.build_community_response(community_id)

    @extend_schema(operation_id="leave_community", responses={204: None})
    def delete(self, request: Request, community_id: UUID) -> Response:
        leave_community(user=self.user, community_id=community_id)
        return Response(status=204)


class MemberListView(ApiView):
    @extend_schema(
        operation_id="list_community_members",
        parameters=[MemberQuerySerializer],
        responses=MemberSerializer(many=True),
    )
    def get(self, request: Request, community_id: UUID) -> Response:
        query = self.validate_query(MemberQuerySerializer)
        memberships = list_members(user=self.user, community_id=community_id, **query)
        return self.build_page_response(MemberSerializer, memberships)


class JoinRequestApprovalView(ApiView):
    @extend_schema(operation_id="approve_join_request", request=None, responses={204: None})
    def post(self, request: Request, community_id: UUID, user_id: UUID) -> Response:
        approve_join_request(user=self.user, community_id=community_id, member_id=user_id)
        return Response(status=204)


class JoinRequestView(ApiView):
    @extend_schema(operation_id="decline_join_request", responses={204: None})
    def delete(self, request: Request, community_id: UUID, user_id: UUID) -> Response:
        decline_join_request(user=self.user, community_id=community_id, member_id=user_id)
        return Response(status=204)


class RemovedMemberView(ApiView):
    @extend_schema(operation_id="remove_community_member", request=None, responses={204: None})
    def put(self, request: Request, community_id: UUID, user_id: UUID) -> Response:
        remove_member(user=self.user, community_id=community_id, member_id=user_id)
        return Response(status=204)

    @extend_schema(operation_id="revoke_member_removal", responses={204: None})
    def delete(self, request: Request, community_id: UUID, user_id: UUID) -> Response:
        revoke_removal(user=self.user, community_id=community_id, member_id=user_id)
        return Response(status=204)


class AdminRoleView(ApiView):
    @extend_schema(
        operation_id="transfer_admin_role", request=AdminInputSerializer, responses={204: None}
    )
    def put(self, request: Request, community_id: UUID) -> Response:
        member_id = self.validate_body(AdminInputSerializer)["user_id"]
        transfer_admin_role(user=self.user, community_id=community_id, member_id=member_id)
        return Response(status=204)
