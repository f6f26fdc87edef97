"""The moderation queue."""

from typing import Any, cast

from django.contrib import admin, messages
from django.db.models import Count, OuterRef, QuerySet, Subquery
from django.http import HttpRequest
from django.utils.html import format_html_join
from django.utils.text import Truncator

from shelfhop.accounts.models import User
from shelfhop.core.images import get_image_url, get_thumbnail_url
from shelfhop.moderation.models import Report
from shelfhop.moderation.services import review_report


@admin.register(Report)
class ReportAdmin(admin.ModelAdmin[Report]):
    list_display = (
        "created_at",
        "status",
        "target_type",
        "get_excerpt",
        "render_photos",
        "author",
        "reason",
        "details",
        "reporter",
        "get_report_count",
    )
    list_filter = ("status", "target_type", "reason", "created_at")
    list_select_related = ("author", "reporter")
    search_fields = ("content", "author__display_name", "reporter__display_name")
    ordering = ("status", "created_at")  # "open" sorts first, so the oldest open report leads.
    readonly_fields = (*(field.name for field in Report._meta.fields), "render_photos")
    actions = ("restore_content", "remove_content", "suspend_author")

    def get_queryset(self, request: HttpRequest) -> QuerySet[Report]:
        report_counts = (
            Report.objects.filter(target_id=OuterRef("target_id"), status=Report.Status.OPEN)
            .values("target_id")
            .annotate(count=Count("*"))
            .values("count")
        )
        return super().get_queryset(request).annotate(report_count=Subquery(report_counts))

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Report | None = None) -> bool:
        return False

    @admin.display(description="Content")
    def get_excerpt(self, report: Report) -> str:
        return Truncator(report.content).chars(160)

    @admin.display(description="Photos")
    def render_photos(self, report: Report) -> str:
        urls = [(get_image_url(key), get_thumbnail_url(key)) for key in report.photo_keys]
        return format_html_join(
            " ", '<a href="{}"><img src="{}" height="64" alt="Photo"></a>', urls
        )

    @admin.display(description="Open reports")
    def get_report_count(self, report: Any) -> int:
        return int(report.report_count or 0)

    @admin.action(description="Restore: keep the content and show it again", permissions=["change"])
    def restore_content(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        if reports.filter(status__in=[Report.Status.REMOVED, Report.Status.SUSPENDED]).exists():
            self.message_user(request, "Removed content cannot be restored.", messages.ERROR)
            return
        self.review_reports(request, reports, Report.Status.RESTORED)

    @admin.action(description="Remove the content", permissions=["change"])
    def remove_content(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        self.review_reports(request, reports, Report.Status.REMOVED)

    @admin.action(description="Remove the content and suspend its author", permissions=["change"])
    def suspend_author(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        self.review_reports(request, reports, Report.Status.SUSPENDED)

    def review_reports(
        self, request: HttpRequest, reports: QuerySet[Report], status: Report.Status
    ) -> None:
        for report in reports:
            review_report(report=report, reviewer=cast("User", request.user), status=status)
        self.message_user(request, f"Reports reviewed: {len(reports)}.")
