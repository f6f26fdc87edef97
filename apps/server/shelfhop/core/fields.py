from typing import Any, ClassVar

from django.db.models import TextChoices
from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.plumbing import ResolvedComponent
from rest_framework import serializers

LENGTH_MESSAGES = {
    "min_length": "Use at least {min_length} characters.",
    "max_length": "Use at most {max_length} characters.",
}


class EnumField(serializers.ChoiceField):
    """A choice whose OpenAPI component is named after its `TextChoices` class."""

    # DRF's message quotes the input, which may be text that cannot be encoded.
    default_error_messages: ClassVar = {"invalid_choice": "This is not a valid choice."}

    def __init__(self, enum: type[TextChoices], **kwargs: Any) -> None:
        self.enum = enum
        super().__init__(choices=enum.values, **kwargs)


class EnumFieldExtension(OpenApiSerializerFieldExtension):  # type: ignore[no-untyped-call]
    target_class = EnumField

    def map_serializer_field(self, auto_schema: Any, direction: str) -> Any:
        enum = self.target.enum
        component = ResolvedComponent(  # type: ignore[no-untyped-call]
            name=enum.__qualname__.replace(".", ""),
            type=ResolvedComponent.SCHEMA,
            schema={"type": "string", "enum": enum.values},
            object=enum,
        )
        auto_schema.registry.register_on_missing(component)
        if self.target.allow_null:
            # OpenAPI 3.0 validators apply `enum` to null too, so null needs its own branch.
            return {"oneOf": [component.ref, {"type": "string", "nullable": True, "enum": [None]}]}
        return component.ref
