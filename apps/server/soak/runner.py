import asyncio
from collections import Counter

import aiohttp
from django.core.management import call_command

from dev.seed.users import MONTEVIDEO_ID
from loadtest.processes import (
    Process,
    build_redis_process,
    build_server_process,
    build_worker_process,
    run_processes,
)
from shelfhop.accounts.models import User
from shelfhop.accounts.services.sessions import TokenPair, create_session
from shelfhop.exchanges.models import Exchange
from soak import workload
from soak.client import TIMEOUT_SECONDS, SoakClient
from soak.delivery import find_message_violations, find_recovery_violations
from soak.faults import inject_faults
from soak.invariants import find_violations

USER_COUNT = 50
MESSAGES_PER_USER = 100
# Below the access token's lifetime, so the clients need no refresh.
MAX_DURATION_SECONDS = 12 * 60
COMMUNITY = {
    "name": "Soak test",
    "type": "club",
    "city_id": MONTEVIDEO_ID,
    "description": "",
    "join_policy": "open",
}


def create_sessions() -> list[TokenPair]:
    users = User.objects.bulk_create(
        User(display_name=f"User {index}", city_id=MONTEVIDEO_ID, languages=["en"])
        for index in range(USER_COUNT)
    )
    return [create_session(user=user) for user in users]


async def run_workload(clients: list[SoakClient], processes: list[Process]) -> list[str]:
    links = await workload.create_links(clients)
    item_ids_by_user = {client.user_id: await workload.create_items(client) for client in clients}
    community = await clients[0].request("POST", "/communities", COMMUNITY)

    activities = [workload.run_exchanges(link, item_ids_by_user) for link in links]
    for client in clients:
        own_links = [link for link in links if link.sender is client]
        activities.append(workload.send_messages(own_links, message_count=MESSAGES_PER_USER))
    activities += [
        workload.toggle_membership(client, community_id=community["id"]) for client in clients[1:]
    ]
    all_activities = asyncio.gather(*activities)
    fault_counts = await inject_faults(processes, clients, is_finished=all_activities.done)
    await all_activities

    print(f"Acknowledged messages: {sum(len(link.acknowledged_messages) for link in links)}")
    print(f"Faults: {dict(fault_counts)}; retries: {sum(client.retry_count for client in clients)}")
    return [
        *await find_recovery_violations(links[0]),
        *await find_message_violations(links),
        *(error for client in clients for error in client.server_errors),
    ]


async def run_clients(
    sessions: list[TokenPair], *, server_urls: list[str], processes: list[Process]
) -> list[str]:
    http = aiohttp.ClientSession(
        connector=aiohttp.TCPConnector(limit=0), timeout=aiohttp.ClientTimeout(TIMEOUT_SECONDS)
    )
    async with http, asyncio.timeout(MAX_DURATION_SECONDS):
        clients = [
            SoakClient(str(pair.user.id), pair.access, server_urls, http) for pair in sessions
        ]
        violations = await run_workload(clients, processes)
        await asyncio.gather(*(client.drop_connection() for client in clients))
        return violations


def run_soak() -> list[str]:
    """Return the violations found."""
    redis, worker = build_redis_process(), build_worker_process()
    servers = [build_server_process("server-1"), build_server_process("server-2")]
    with run_processes(redis):
        call_command("prepare_database", reset=True)
        with run_processes(worker, *servers):
            violations = asyncio.run(
                run_clients(
                    create_sessions(),
                    server_urls=[server.url for server in servers],
                    processes=[redis, worker, *servers],
                )
            )
    print(f"Exchanges: {dict(Counter(Exchange.objects.values_list('state', flat=True)))}")
    return violations + find_violations()
