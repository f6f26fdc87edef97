from unittest.mock import Mock

import pytest

from dev.catalog import FixedCatalogProvider


@pytest.fixture
def catalog_provider(monkeypatch):
    """The fixed provider, with its calls recorded and its answers replaceable."""
    provider = Mock(wraps=FixedCatalogProvider())
    monkeypatch.setattr("dev.catalog.FixedCatalogProvider", lambda: provider)
    return provider
