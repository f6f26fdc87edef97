"""Checks of message delivery, through the interfaces that the app uses."""

import asyncio
from typing import Any
from urllib.parse import urlencode

from soak.workload import Link, send_message

RECOVERY_TIMEOUT_SECONDS = 60


async def fetch_history(link: Link) -> list[dict[str, Any]]:
    """Return the conversation as its recipient reads it, oldest first."""
    path = f"/conversations/{link.conversation_id}/messages"
    page = await link.recipient.request("GET", path)
    messages = list(page["results"])
    while page["next_cursor"]:
        query = urlencode({"cursor": page["next_cursor"]})
        page = await link.recipient.request("GET", f"{path}?{query}")
        messages += page["results"]
    return messages[::-1]


async def find_message_violations(links: list[Link]) -> list[str]:
    violations = []
    for link in links:
        stored_ids = [
            message["id"]
            for message in await fetch_history(link)
            if message["type"] == "text" and message["sender_id"] == link.sender.user_id
        ]
        if stored_ids != [message["id"] for message in link.acknowledged_messages]:
            violations.append(f"{link.conversation_id} has lost, doubled or reordered messages.")
    return violations


async def find_recovery_violations(link: Link) -> list[str]:
    """After the faults, a message must again cause both an event and the worker's notification."""
    received = link.recipient.payloads_by_event
    received.clear()
    for _ in range(RECOVERY_TIMEOUT_SECONDS):
        await link.recipient.connect()
        await send_message(link)
        await asyncio.sleep(1)
        message = link.acknowledged_messages[-1]
        has_event = any(payload["id"] == message["id"] for payload in received["message:new"])
        if has_event and any(
            item["body"] == message["body"] for item in received["notification:new"]
        ):
            return []
    return [f"Events or notifications did not resume within {RECOVERY_TIMEOUT_SECONDS} s."]
