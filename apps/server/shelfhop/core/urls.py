from django.urls import path

from shelfhop.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
