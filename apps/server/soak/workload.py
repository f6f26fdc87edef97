"""Users in a ring. Each one deals with both neighbours, who compete for the same items."""

import asyncio
import random
from dataclasses import dataclass, field
from typing import Any
from uuid import uuid4

from soak.client import SoakClient

ITEMS_PER_USER = 12
EXCHANGES_PER_LINK = 4
MAX_PAUSE_SECONDS = 1.5


@dataclass
class Link:
    """One direction of a conversation."""

    sender: SoakClient
    recipient: SoakClient
    conversation_id: str
    acknowledged_messages: list[dict[str, Any]] = field(default_factory=list)


async def pause() -> None:
    await asyncio.sleep(random.uniform(0, MAX_PAUSE_SECONDS))


async def create_links(clients: list[SoakClient]) -> list[Link]:
    links: list[Link] = []
    for client, neighbour in zip(clients, [*clients[1:], clients[0]], strict=True):
        conversation = await client.request(
            "POST", "/conversations", {"user_id": neighbour.user_id}
        )
        links += [
            Link(client, neighbour, conversation["id"]),
            Link(neighbour, client, conversation["id"]),
        ]
    return links


async def create_items(client: SoakClient) -> list[str]:
    item_ids = [str(uuid4()) for _ in range(ITEMS_PER_USER)]
    for index, item_id in enumerate(item_ids):
        book = {"title": f"Book {index}", "authors": ["An Author"], "language": "en", "genres": []}
        offer = {"kind": "offered", "condition": "good", "mode": "either"}
        if not await client.request(
            "POST", "/library-items", {"id": item_id, "book": book, **offer}
        ):
            raise RuntimeError(f"POST /library-items refused item {item_id}.")
    return item_ids


async def send_message(link: Link) -> None:
    body = f"Message {len(link.acknowledged_messages)}"
    payload = {"id": str(uuid4()), "conversation_id": link.conversation_id, "body": body}
    link.acknowledged_messages.append(await link.sender.send_message(payload))


async def send_messages(links: list[Link], *, message_count: int) -> None:
    """Send one user's messages one at a time, and sometimes read the conversation."""
    for _ in range(message_count):
        link = random.choice(links)
        await send_message(link)
        if random.random() < 0.1:
            receipt = {"sequence": link.acknowledged_messages[-1]["sequence"]}
            await link.sender.request(
                "POST", f"/conversations/{link.conversation_id}/read", receipt
            )
        await pause()


async def run_exchanges(link: Link, item_ids_by_user: dict[str, list[str]]) -> None:
    for _ in range(EXCHANGES_PER_LINK):
        await asyncio.sleep(random.uniform(0, 20))
        proposal = {
            "conversation_id": link.conversation_id,
            "give_item_id": random.choice(item_ids_by_user[link.sender.user_id]),
            "return_item_id": random.choice(item_ids_by_user[link.recipient.user_id]),
        }
        if exchange := await link.sender.request("POST", "/exchanges", proposal):
            await finish_exchange(
                link, exchange_id=exchange["id"], item_id=proposal["give_item_id"]
            )


async def finish_exchange(link: Link, *, exchange_id: str, item_id: str) -> None:
    """Accept, then leave it open, complete it, or race its completion against an ending."""
    path = f"/exchanges/{exchange_id}"
    await pause()
    await link.recipient.request("POST", f"{path}/accept")
    await pause()

    outcome = random.choice(["stay_open", "complete", "complete", "cancel", "delete_item"])
    if outcome == "stay_open":
        return
    clients = (link.sender, link.recipient)
    requests = [client.request("POST", f"{path}/complete") for client in clients]
    if outcome == "cancel":
        requests.append(link.recipient.request("POST", f"{path}/cancel"))
    if outcome == "delete_item":
        requests.append(link.sender.request("DELETE", f"/library-items/{item_id}"))
    await asyncio.gather(*requests)

    rating = {"exchange_id": exchange_id, "stars": random.randint(1, 5)}
    await asyncio.gather(*(client.request("POST", "/ratings", rating) for client in clients))


async def toggle_membership(client: SoakClient, *, community_id: str) -> None:
    for _ in range(4):
        await asyncio.sleep(random.uniform(0, 20))
        method = random.choice(["PUT", "PUT", "DELETE"])
        await client.request(method, f"/communities/{community_id}/membership")
