from rest_framework import serializers

from shelfhop.core.fields import LENGTH_MESSAGES, EnumField
from shelfhop.moderation.models import Report


class ReportSerializer(serializers.Serializer[Report]):
    target_type = EnumField(Report.TargetType)
    target_id = serializers.UUIDField()
    reason = EnumField(Report.Reason)
    details = serializers.CharField(
        max_length=500,
        required=False,
        allow_blank=True,
        error_messages=LENGTH_MESSAGES,
    )
