import structlog
from celery import shared_task

from shelfhop.catalog.enrichment import enrich_due_books
from shelfhop.catalog.provider import CatalogProviderError

logger = structlog.get_logger(__name__)


@shared_task
def enrich_books() -> None:
    """Runs when a Book is stored, and on a schedule that paces the provider calls of an import."""
    try:
        enrich_due_books()
    except CatalogProviderError:
        logger.warning("enrichment_postponed")
