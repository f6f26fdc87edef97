"""Each signal is sent inside its service's transaction, with the users' rows locked."""

from django.dispatch import Signal

# user, previous_city_id. The profile, location, privacy settings or suspension changed.
profile_updated = Signal()

# blocker, blocked
user_blocked = Signal()

# blocker, blocked
user_unblocked = Signal()

# user. Sent before the user's row is emptied.
user_deleted = Signal()

# user
user_suspended = Signal()
# user. The suspension was lifted.
user_reinstated = Signal()
