import re

import pytest

from dev.delivery import list_deliveries


@pytest.fixture
def read_code(settings):
    """Return a function that reads the newest code sent to an email address or phone number."""
    settings.EMAIL_BACKEND = "dev.delivery.LoggingEmailBackend"
    return lambda recipient: re.search(r"\d{6}", list_deliveries(recipient)[0])[0]
