import asyncio
import random
from collections import Counter
from collections.abc import Callable

from loadtest.processes import Process
from soak.client import SoakClient

UPTIME_SECONDS = (2, 5)
DOWNTIME_SECONDS = (0.5, 4)
DROPPED_CONNECTION_COUNT = 10


async def inject_faults(
    processes: list[Process], clients: list[SoakClient], *, is_finished: Callable[[], bool]
) -> Counter[str]:
    """Kill and restart each process in turn, dropping sockets in between. Return the counts."""
    fault_counts: Counter[str] = Counter()
    while not is_finished():
        for process in random.sample(processes, len(processes)):
            await asyncio.sleep(random.uniform(*UPTIME_SECONDS))
            if is_finished():
                break
            for client in random.sample(clients, DROPPED_CONNECTION_COUNT):
                await client.drop_connection()
            process.kill()
            await asyncio.sleep(random.uniform(*DOWNTIME_SECONDS))
            await asyncio.to_thread(process.start)
            fault_counts.update({process.name: 1, "connections": DROPPED_CONNECTION_COUNT})
    return fault_counts
