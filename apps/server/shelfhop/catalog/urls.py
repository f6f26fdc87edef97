from django.urls import path

from shelfhop.catalog import views

urlpatterns = [
    path("books", views.CatalogSearchView.as_view()),
    path("books/isbn/<str:isbn>", views.IsbnLookupView.as_view()),
]
