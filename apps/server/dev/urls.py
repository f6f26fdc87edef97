from django.conf import settings
from django.conf.urls.static import static
from django.http import HttpRequest, JsonResponse
from django.urls import path

from config import urls as production
from dev.delivery import list_deliveries


def render_deliveries(request: HttpRequest, recipient: str) -> JsonResponse:
    return JsonResponse({"texts": list_deliveries(recipient)})


urlpatterns = [
    *production.urlpatterns,
    path("dev/deliveries/<str:recipient>", render_deliveries),
    *static("/media/", document_root=settings.MEDIA_ROOT),
]
