from typing import Any

from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from django.http import HttpRequest

from shelfhop.accounts.models import User
from shelfhop.accounts.services.lifecycle import set_suspension
from shelfhop.core.errors import RateLimitedError
from shelfhop.core.rate_limits import enforce_rate_limit


class RateLimitedLoginForm(AdminAuthenticationForm):
    """Shares the API's limit, so that the admin page allows no further password guesses."""

    def clean(self) -> dict[str, Any]:
        try:
            enforce_rate_limit("login_per_account", self.cleaned_data.get("username", "").lower())
        except RateLimitedError as error:
            raise ValidationError("Too many attempts. Try again in a few minutes.") from error
        return super().clean()


admin.site.site_header = "Shelfhop moderation"
admin.site.site_title = "Shelfhop"
admin.site.site_url = None
admin.site.login_form = RateLimitedLoginForm


@admin.register(User)
class UserAdmin(admin.ModelAdmin[User]):
    list_display = ("display_name", "email", "is_active", "exchanges_done", "created_at")
    list_filter = ("is_active", "is_staff")
    search_fields = ("display_name", "email", "phone")
    ordering = ("-created_at",)
    readonly_fields = (*list_display, "phone", "rating_avg", "deleted_at")
    fields = (*readonly_fields, "is_staff", "groups")
    actions = ("suspend_users", "lift_suspension")

    def get_readonly_fields(self, request: HttpRequest, obj: User | None = None) -> tuple[str, ...]:
        # A moderator needs the change permission to suspend, and must not grant roles with it.
        return self.readonly_fields if request.user.is_superuser else self.fields

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        return False

    @admin.action(description="Suspend", permissions=["change"])
    def suspend_users(self, request: HttpRequest, users: QuerySet[User]) -> None:
        for user in users:
            set_suspension(user_id=user.id, is_suspended=True)

    @admin.action(description="Lift the suspension", permissions=["change"])
    def lift_suspension(self, request: HttpRequest, users: QuerySet[User]) -> None:
        for user in users:
            set_suspension(user_id=user.id, is_suspended=False)
