from importlib import import_module

from django.conf import settings
from django.contrib import admin
from django.urls import include, path

# One list: the resolver raises an exception for each `include` that it passes without a match.
api_urlpatterns = [
    pattern
    for domain in settings.DOMAINS
    if domain not in {"cities", "realtime"}
    for pattern in import_module(f"shelfhop.{domain}.urls").urlpatterns
]

urlpatterns = [
    path("api/v1/", include(api_urlpatterns)),
    path("admin/", admin.site.urls),
]

handler400 = "shelfhop.core.exception_handling.render_bad_request"
handler404 = "shelfhop.core.exception_handling.render_not_found"
handler500 = "shelfhop.core.exception_handling.render_server_error"
