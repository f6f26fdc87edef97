from django.apps import AppConfig
from django.utils.module_loading import autodiscover_modules


class CoreConfig(AppConfig):
    name = "shelfhop.core"

    def ready(self) -> None:
        """Import the modules in which each domain registers itself."""
        autodiscover_modules("lookups", "receivers", "errors", "events")
