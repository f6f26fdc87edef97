from shelfhop.core.socket_events import ServerEvent
from shelfhop.exchanges.serializers import ExchangeUpdateSerializer

EXCHANGE_UPDATE = ServerEvent("exchange:update", ExchangeUpdateSerializer)
