"""The parts of Open Library's responses that the provider reads. It omits empty fields."""

from typing import Any

from rest_framework import serializers


def build_text_field() -> serializers.CharField:
    return serializers.CharField(allow_blank=True, default="")


def build_text_list_field() -> serializers.ListField:
    return serializers.ListField(child=serializers.CharField(allow_blank=True), default=list)


def build_cover_list_field() -> serializers.ListField:
    return serializers.ListField(child=serializers.IntegerField(allow_null=True), default=list)


class SearchEditionSerializer(serializers.Serializer[Any]):
    title = build_text_field()
    language = build_text_list_field()
    isbn = build_text_list_field()
    cover_i = serializers.IntegerField(default=None)


class SearchEditionListSerializer(serializers.Serializer[Any]):
    docs = SearchEditionSerializer(many=True)


class SearchWorkSerializer(serializers.Serializer[Any]):
    title = build_text_field()
    author_name = build_text_list_field()
    subject = build_text_list_field()
    cover_i = serializers.IntegerField(default=None)
    editions = SearchEditionListSerializer(default={"docs": []})


class SearchResponseSerializer(serializers.Serializer[Any]):
    docs = SearchWorkSerializer(many=True)


class ReferenceSerializer(serializers.Serializer[Any]):
    # The key becomes the path of the next request.
    key = serializers.RegexField(r"^/[a-z]+/\w+$")


class EditionSerializer(serializers.Serializer[Any]):
    title = build_text_field()
    authors = ReferenceSerializer(many=True, default=list)
    works = ReferenceSerializer(many=True, default=list)
    languages = ReferenceSerializer(many=True, default=list)
    subjects = build_text_list_field()
    covers = build_cover_list_field()


class AuthorRoleSerializer(serializers.Serializer[Any]):
    author = ReferenceSerializer(required=False)


class WorkSerializer(serializers.Serializer[Any]):
    title = build_text_field()
    authors = AuthorRoleSerializer(many=True, default=list)
    subjects = build_text_list_field()
    covers = build_cover_list_field()
    # Set in place of the other fields when the work was merged into another.
    location = serializers.RegexField(r"^/works/\w+$", default=None)


class AuthorSerializer(serializers.Serializer[Any]):
    name = build_text_field()
