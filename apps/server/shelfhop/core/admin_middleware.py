"""Django's cookie-based middleware, which only the admin site needs."""

from typing import Any

from django.contrib.auth.middleware import AuthenticationMiddleware
from django.contrib.messages.middleware import MessageMiddleware
from django.contrib.sessions.middleware import SessionMiddleware
from django.http import HttpRequest
from django.utils.deprecation import MiddlewareMixin

API_PATH_PREFIX = "/api/"


class ApiBypassMixin(MiddlewareMixin):
    def __call__(self, request: HttpRequest) -> Any:
        if request.path_info.startswith(API_PATH_PREFIX):
            return self.get_response(request)
        return super().__call__(request)


class AdminSessionMiddleware(ApiBypassMixin, SessionMiddleware):
    pass


class AdminAuthenticationMiddleware(ApiBypassMixin, AuthenticationMiddleware):
    pass


class AdminMessageMiddleware(ApiBypassMixin, MessageMiddleware):
    pass
