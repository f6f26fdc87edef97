from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.accounts.base_views import ApiView
from shelfhop.core.rate_limits import enforce_rate_limit
from shelfhop.moderation.serializers import ReportSerializer
from shelfhop.moderation.services import create_report


class ReportListView(ApiView):
    @extend_schema(operation_id="create_report", request=ReportSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        body = self.validate_body(ReportSerializer)
        enforce_rate_limit("report", self.user.id)
        create_report(user=self.user, **body)
        return Response(status=204)
