from shelfhop.core.errors import InvalidInputError


class UnreadableFileError(InvalidInputError):
    """`reason` is shown to the user, so it names the cause and the fix in their words."""

    def __init__(self, reason: str) -> None:
        super().__init__({"file": [reason]})
