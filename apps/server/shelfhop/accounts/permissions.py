from typing import Any

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from shelfhop.accounts.errors import ProfileIncompleteError
from shelfhop.accounts.models import User


def require_complete_profile(user: User) -> None:
    if not user.is_profile_complete:
        raise ProfileIncompleteError


class HasCompleteProfile(BasePermission):
    """The default permission, so every domain can rely on the user's name and city."""

    def has_permission(self, request: Request, view: Any) -> bool:
        if not isinstance(request.user, User):
            return False
        require_complete_profile(request.user)
        return True
