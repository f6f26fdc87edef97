from django.urls import path

from shelfhop.library import views

urlpatterns = [
    path("library-items", views.LibraryItemListView.as_view()),
    path("library-items/<uuid:item_id>", views.LibraryItemView.as_view()),
    path("library-items/<uuid:item_id>/photos/<uuid:photo_id>", views.ItemPhotoView.as_view()),
]
