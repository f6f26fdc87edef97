from django.urls import path

from shelfhop.exchanges import views

urlpatterns = [
    path("exchanges", views.ExchangeListView.as_view()),
    path("exchanges/<uuid:exchange_id>", views.ExchangeView.as_view()),
    path("exchanges/<uuid:exchange_id>/accept", views.AcceptExchangeView.as_view()),
    path("exchanges/<uuid:exchange_id>/decline", views.DeclineExchangeView.as_view()),
    path("exchanges/<uuid:exchange_id>/cancel", views.CancelExchangeView.as_view()),
    path("exchanges/<uuid:exchange_id>/complete", views.CompleteExchangeView.as_view()),
    path("exchanges/<uuid:exchange_id>/meeting", views.MeetingView.as_view()),
    path("ratings", views.RatingListView.as_view()),
    path("users/<uuid:user_id>/ratings", views.UserRatingListView.as_view()),
]
