from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.utils import timezone
from rest_framework import serializers

from shelfhop.core.socket_events import ServerEvent, publish_event


class MatchUpdateSerializer(serializers.Serializer[Any]):
    """The recipient's matches may have changed; the app reads them again over HTTP."""

    updated_at = serializers.DateTimeField()


MATCH_UPDATE = ServerEvent("match:update", MatchUpdateSerializer)


def publish_match_update(*, user_ids: Iterable[UUID]) -> None:
    publish_event(MATCH_UPDATE, user_ids=user_ids, payload={"updated_at": timezone.now()})
