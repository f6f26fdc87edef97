from typing import Any

from rest_framework import serializers

from shelfhop.accounts.serializers.users import UserIdentitySerializer
from shelfhop.catalog.serializers import BookSerializer
from shelfhop.communities.serializers import POST_TEXT_MESSAGES, PostInputSerializer, PostSerializer
from shelfhop.core.serialization import RowSerializer
from shelfhop.threads.models import MAX_THREAD_POST_LENGTH


class ThreadSerializer(RowSerializer[Any]):
    book = BookSerializer()
    reading_count = serializers.IntegerField(help_text="Leaves out the viewer and blocked users.")


class PresenceSerializer(RowSerializer[Any]):
    id = serializers.UUIDField()
    user = UserIdentitySerializer()
    live_until = serializers.DateTimeField(allow_null=True)


class ThreadPostSerializer(PostSerializer):
    is_spoiler = serializers.BooleanField()


class ThreadPostInputSerializer(PostInputSerializer):
    text = serializers.CharField(
        max_length=MAX_THREAD_POST_LENGTH, error_messages=POST_TEXT_MESSAGES
    )
    is_spoiler = serializers.BooleanField(default=False)


class ThreadReferenceSerializer(serializers.Serializer[Any]):
    book_id = serializers.UUIDField(help_text="Any edition of the thread's Work.")


class PresenceUpdateSerializer(serializers.Serializer[Any]):
    work_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    live_until = serializers.DateTimeField(allow_null=True)
    is_renewal = serializers.BooleanField(
        help_text="True when only live_until changed; otherwise the list or its order changed."
    )


class ThreadPostUpdateSerializer(serializers.Serializer[Any]):
    work_id = serializers.UUIDField()
    post_id = serializers.UUIDField()
    post = ThreadPostSerializer(allow_null=True, help_text="Null when the post was deleted.")
