from django.dispatch import Signal

# book. Its missing language or genres were filled in from the provider's record.
book_enriched = Signal()
