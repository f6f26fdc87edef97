"""Which user may move an exchange from which state to which."""

from enum import Enum, auto

from shelfhop.accounts.models import User
from shelfhop.chat.cards import ExchangeState as State
from shelfhop.exchanges.errors import InvalidTransitionError
from shelfhop.exchanges.models import Exchange


class Role(Enum):
    PROPOSER = auto()
    RECEIVER = auto()


EITHER_ROLE = (Role.PROPOSER, Role.RECEIVER)

ALLOWED_ROLES: dict[tuple[str, str], tuple[Role, ...]] = {
    (State.PROPOSED, State.ACCEPTED): (Role.RECEIVER,),
    (State.PROPOSED, State.DECLINED): (Role.RECEIVER,),
    (State.PROPOSED, State.CANCELLED): (Role.PROPOSER,),
    (State.ACCEPTED, State.MEETING_SET): EITHER_ROLE,
    (State.ACCEPTED, State.COMPLETED_ONE): EITHER_ROLE,
    (State.ACCEPTED, State.CANCELLED): EITHER_ROLE,
    (State.MEETING_SET, State.MEETING_SET): EITHER_ROLE,
    (State.MEETING_SET, State.COMPLETED_ONE): EITHER_ROLE,
    (State.MEETING_SET, State.CANCELLED): EITHER_ROLE,
    (State.COMPLETED_ONE, State.COMPLETED): EITHER_ROLE,
    (State.COMPLETED_ONE, State.CANCELLED): EITHER_ROLE,
}


def validate_transition(*, exchange: Exchange, user: User, target_state: State) -> None:
    role = Role.PROPOSER if user.id == exchange.proposer_id else Role.RECEIVER
    if role not in ALLOWED_ROLES.get((exchange.state, target_state), ()):
        raise InvalidTransitionError(
            f"The {role.name.lower()} cannot change state from {exchange.state} to {target_state}."
        )
