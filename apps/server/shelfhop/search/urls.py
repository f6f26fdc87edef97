from django.urls import path

from shelfhop.search.views import NearbyCountView, SearchMapView, SearchView

urlpatterns = [
    path("search", SearchView.as_view()),
    path("search/map", SearchMapView.as_view()),
    path("search/nearby-count", NearbyCountView.as_view()),
]
