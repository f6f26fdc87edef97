from django.urls import path

from shelfhop.threads import views

urlpatterns = [
    path("reading-now", views.ReadingNowView.as_view()),
    path("books/<uuid:book_id>/thread", views.ThreadView.as_view()),
    path("books/<uuid:book_id>/thread/presences", views.PresenceListView.as_view()),
    path("books/<uuid:book_id>/thread/posts", views.ThreadPostListView.as_view()),
    path("thread-posts/<uuid:post_id>", views.ThreadPostView.as_view()),
]
