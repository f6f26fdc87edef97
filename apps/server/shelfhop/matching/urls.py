from django.urls import path

from shelfhop.matching.views import MatchDismissalView, MatchListView

urlpatterns = [
    path("matches", MatchListView.as_view()),
    path("matches/<uuid:user_id>/dismissal", MatchDismissalView.as_view()),
]
