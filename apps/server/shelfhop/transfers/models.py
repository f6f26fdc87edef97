from datetime import timedelta

from django.db import models
from django.utils import timezone

from shelfhop.accounts.models import User
from shelfhop.core.models import UUIDModel
from shelfhop.transfers.rows import ImportFormat

# A running import records its progress every few seconds.
STALL_TIMEOUT = timedelta(minutes=2)


class LibraryImport(UUIDModel):
    """An uploaded file, from the preview of its shelves to the result of importing it."""

    class State(models.TextChoices):
        UPLOADED = "uploaded"
        RUNNING = "running"
        COMPLETED = "completed"
        FAILED = "failed"

    owner = models.ForeignKey(User, models.CASCADE, related_name="library_imports")
    state = models.CharField(max_length=9, choices=State, default=State.UPLOADED)
    format = models.CharField(max_length=12, choices=ImportFormat)
    rows = models.JSONField(help_text="`ImportRow`s. Emptied when the import completes.")
    row_count = models.PositiveIntegerField()
    invalid_isbn_row_count = models.PositiveIntegerField()
    shelves = models.JSONField(help_text="`ShelfSummary`s, largest first.")
    options = models.JSONField(null=True, help_text="`ImportOptions`.")
    progress = models.FloatField(default=0)
    result = models.JSONField(null=True, help_text="`ImportResult`.")
    updated_at = models.DateTimeField(auto_now=True)

    @property
    def effective_state(self) -> str:
        """A task that was dropped or killed cannot record its own failure."""
        is_stalled = timezone.now() - self.updated_at > STALL_TIMEOUT
        return self.State.FAILED if self.state == self.State.RUNNING and is_stalled else self.state
