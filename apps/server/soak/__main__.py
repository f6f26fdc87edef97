"""Runs messages and exchanges while processes are killed, and exits non-zero on a violation."""

import sys

from loadtest.environment import set_up_django

set_up_django(name="shelfhop_soak")

from soak.runner import run_soak  # noqa: E402

violations = run_soak()
print("\n".join(violations) or "All invariants hold.")
sys.exit(1 if violations else 0)
