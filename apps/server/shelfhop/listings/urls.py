from django.urls import path

from shelfhop.listings import views

urlpatterns = [
    path("listings/<uuid:item_id>", views.ListingView.as_view()),
    path("users/<uuid:user_id>", views.UserProfileView.as_view()),
    path("users/<uuid:user_id>/library-items", views.UserItemListView.as_view()),
]
