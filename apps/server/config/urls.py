from django.conf import settings
from django.contrib import admin
from django.urls import include, path

api_urlpatterns = [
    path("", include(f"shelfhop.{domain}.urls"))
    for domain in settings.DOMAINS
    if domain not in {"cities", "realtime"}
]

urlpatterns = [
    path("api/v1/", include(api_urlpatterns)),
    path("admin/", admin.site.urls),
]

handler400 = "shelfhop.core.exception_handling.render_bad_request"
handler404 = "shelfhop.core.exception_handling.render_not_found"
handler500 = "shelfhop.core.exception_handling.render_server_error"
