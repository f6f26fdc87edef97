from typing import Any

import phonenumbers
from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from shelfhop.accounts.serializers.users import MeSerializer
from shelfhop.accounts.services.codes import CODE_LENGTH
from shelfhop.accounts.services.sessions import TokenPair

INVALID_PHONE_MESSAGE = "Enter a valid phone number."


class LowercaseEmailField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=254, error_messages={"blank": "Enter your email."})

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            max_length=128,
            trim_whitespace=False,
            error_messages={"blank": "Enter a password."},
            **kwargs,
        )


class CodeField(serializers.RegexField):
    def __init__(self) -> None:
        super().__init__(
            rf"^[0-9]{{{CODE_LENGTH}}}$",
            error_messages={"invalid": f"Enter the {CODE_LENGTH}-digit code."},
        )


class SignInOptionsSerializer(serializers.Serializer[Any]):
    is_phone_sign_in_available = serializers.BooleanField()


class TokenPairSerializer(serializers.Serializer[TokenPair]):
    access = serializers.CharField()
    refresh = serializers.CharField()
    user = MeSerializer()


class RefreshSerializer(serializers.Serializer[Any]):
    refresh = serializers.CharField()


class EmailSerializer(serializers.Serializer[Any]):
    email = LowercaseEmailField()


class RegistrationSerializer(EmailSerializer):
    password = PasswordField(validators=[validate_password])


class LoginSerializer(EmailSerializer):
    password = PasswordField()


class PasswordResetSerializer(RegistrationSerializer):
    code = CodeField()


class PasswordChangeSerializer(serializers.Serializer[Any]):
    current_password = PasswordField()
    new_password = PasswordField(validators=[validate_password])


class EmailCodeSerializer(serializers.Serializer[Any]):
    code = CodeField()


class PhoneSerializer(serializers.Serializer[Any]):
    phone = serializers.CharField(max_length=40, error_messages={"blank": INVALID_PHONE_MESSAGE})
    country = serializers.RegexField(
        r"^[A-Z]{2}$", required=False, help_text="ISO 3166-1 code, for a number without a `+`."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        try:
            number = phonenumbers.parse(attrs["phone"], attrs.pop("country", None))
        except phonenumbers.NumberParseException as error:
            raise serializers.ValidationError({"phone": INVALID_PHONE_MESSAGE}) from error
        if not phonenumbers.is_valid_number(number):
            raise serializers.ValidationError({"phone": INVALID_PHONE_MESSAGE})
        phone = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
        return {**attrs, "phone": phone}


class PhoneCodeSerializer(PhoneSerializer):
    code = CodeField()


class PhoneCodeSentSerializer(serializers.Serializer[Any]):
    phone = serializers.CharField(help_text="The number in E.164 form.")
