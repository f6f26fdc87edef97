from typing import Any

from rest_framework import serializers

from shelfhop.accounts.serializers.users import UserSummarySerializer
from shelfhop.core.fields import EnumField
from shelfhop.core.serialization import RowSerializer
from shelfhop.library.serializers import ItemSummarySerializer
from shelfhop.matching.models import MatchKind
from shelfhop.matching.selectors import Match


class MatchQuerySerializer(serializers.Serializer[Any]):
    cursor = serializers.CharField(required=False)


class MatchSerializer(RowSerializer[Match]):
    user = UserSummarySerializer()
    kind = EnumField(MatchKind)
    score = serializers.IntegerField(help_text="2 for a mutual match, otherwise 1.")
    their_item = ItemSummarySerializer(
        allow_null=True, help_text="An offer of `user` that the viewer wants."
    )
    their_book_count = serializers.IntegerField(help_text="Includes `their_item`.")
    my_item = ItemSummarySerializer(
        allow_null=True, help_text="An offer of the viewer that `user` wants."
    )
    my_book_count = serializers.IntegerField(help_text="Includes `my_item`.")


class MatchPageSerializer(serializers.Serializer[Any]):
    results = MatchSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)
    total_count = serializers.IntegerField()
