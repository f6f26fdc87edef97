from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from shelfhop.accounts.serializers.users import UserIdentitySerializer, UserSummarySerializer
from shelfhop.catalog.serializers import BookSerializer
from shelfhop.cities.serializers import CityIdField, CitySerializer
from shelfhop.communities.models import (
    MAX_BOARD_POST_LENGTH,
    MAX_DESCRIPTION_LENGTH,
    MAX_NAME_LENGTH,
    MIN_NAME_LENGTH,
    BoardPost,
    Community,
    Membership,
)
from shelfhop.communities.selectors import CommunityScope, list_preview_members
from shelfhop.core.fields import LENGTH_MESSAGES, EnumField
from shelfhop.core.serialization import RowSerializer

MAX_SEARCH_TEXT_LENGTH = 100
POST_TEXT_MESSAGES = {**LENGTH_MESSAGES, "blank": "Write something first."}


class CommunitySerializer(serializers.Serializer[Community]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    type = EnumField(Community.Type)
    city = CitySerializer()
    description = serializers.CharField()
    join_policy = EnumField(Community.JoinPolicy)
    member_count = serializers.IntegerField(source="visible_member_count")
    membership_state = EnumField(Membership.State, allow_null=True)
    is_admin = serializers.SerializerMethodField()
    request_count = serializers.IntegerField(help_text="Waiting requests; 0 except for the admin.")

    def get_is_admin(self, community: Community) -> bool:
        return bool(community.admin_id == self.context["viewer"].id)


class CommunityDetailSerializer(CommunitySerializer):
    preview_members = serializers.SerializerMethodField(help_text="Empty for a non-member.")

    @extend_schema_field(UserIdentitySerializer(many=True))
    def get_preview_members(self, community: Any) -> Any:
        if community.membership_state != Membership.State.ACTIVE:
            return []
        members = list_preview_members(user=self.context["viewer"], community=community)
        return [UserIdentitySerializer(member).data for member in members]


class CommunityInputSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(
        min_length=MIN_NAME_LENGTH,
        max_length=MAX_NAME_LENGTH,
        error_messages={**LENGTH_MESSAGES, "blank": "Give your community a name."},
    )
    type = EnumField(Community.Type)
    city_id = CityIdField()
    description = serializers.CharField(
        max_length=MAX_DESCRIPTION_LENGTH, allow_blank=True, error_messages=LENGTH_MESSAGES
    )
    join_policy = EnumField(Community.JoinPolicy)

    def validate_name(self, name: str) -> str:
        return " ".join(name.split())


class TextQuerySerializer(serializers.Serializer[Any]):
    text = serializers.CharField(max_length=MAX_SEARCH_TEXT_LENGTH, allow_blank=True, default="")


class CommunityQuerySerializer(TextQuerySerializer):
    scope = EnumField(
        CommunityScope,
        help_text="joined includes pending requests; discover is the rest of the user's city.",
    )


class MemberSerializer(serializers.Serializer[Membership]):
    id = serializers.UUIDField()
    user = UserSummarySerializer()
    is_admin = serializers.SerializerMethodField()
    joined_at = serializers.DateTimeField()

    def get_is_admin(self, membership: Membership) -> bool:
        return membership.user_id == membership.community.admin_id


class MemberQuerySerializer(serializers.Serializer[Any]):
    state = EnumField(Membership.State, default=Membership.State.ACTIVE.value)


class AdminInputSerializer(serializers.Serializer[Any]):
    user_id = serializers.UUIDField()


class PostSerializer(RowSerializer[Any]):
    id = serializers.UUIDField()
    author = UserIdentitySerializer()
    text = serializers.CharField()
    is_hidden = serializers.BooleanField(help_text="True only in the author's own view.")
    created_at = serializers.DateTimeField()


class BoardPostSerializer(PostSerializer):
    kind = EnumField(BoardPost.Kind)
    book = BookSerializer(allow_null=True)


class PostInputSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(
        source="post_id", required=False, help_text="A repeated id returns the first result."
    )


class BoardPostInputSerializer(PostInputSerializer):
    kind = EnumField(BoardPost.Kind)
    text = serializers.CharField(
        max_length=MAX_BOARD_POST_LENGTH, error_messages=POST_TEXT_MESSAGES
    )
    book_id = serializers.UUIDField(required=False, allow_null=True)


class BoardPostQuerySerializer(serializers.Serializer[Any]):
    kind = EnumField(BoardPost.Kind, required=False)


class RankingEntrySerializer(RowSerializer[Any]):
    rank = serializers.IntegerField()
    user = UserIdentitySerializer()
    exchange_count = serializers.IntegerField()
    post_count = serializers.IntegerField()
    score = serializers.IntegerField()
