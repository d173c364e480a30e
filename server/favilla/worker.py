"""The Celery application: `celery -A favilla.worker worker`, and one `... beat`.

Tasks take no arguments. The pending work is in PostgreSQL, so a lost task loses nothing.
"""

import logging
import time
from collections.abc import Awaitable, Callable
from contextlib import ExitStack
from functools import partial
from threading import BoundedSemaphore

from anyio.from_thread import start_blocking_portal
from celery import Celery, signals
from celery.schedules import crontab

from favilla import cleanup
from favilla.core.database import connect_database
from favilla.core.logging import configure_logging
from favilla.core.settings import Settings
from favilla.notifications.expo import ExpoClient
from favilla.notifications.mail_delivery import send_next_mail
from favilla.notifications.push_delivery import send_push_batch
from favilla.notifications.push_receipts import check_receipts

POLL_INTERVAL_SECONDS = 1
# A drain starts no batch after this long, so that a shutdown never waits for a whole broadcast.
MAX_DRAIN_SECONDS = 5
# Each channel has its own share of the threads: a slow one cannot occupy those of the other.
DRAINS_PER_CHANNEL = 3

settings = Settings()

app = Celery("favilla", broker=settings.redis_url)
app.conf.update(
    worker_pool="threads",
    # The spare threads run the periodic tasks, and the polls that find their channel busy.
    worker_concurrency=2 * DRAINS_PER_CHANNEL + 4,
    broker_connection_max_retries=None,
    task_ignore_result=True,
    # The schedule is fixed, so beat needs no state file.
    beat_scheduler="celery.beat:Scheduler",
)


@signals.setup_logging.connect
def set_up_logging(**_: object) -> None:
    configure_logging(settings.log_level)
    # At the info level Celery writes three lines for every poll.
    logging.getLogger("celery").setLevel(logging.WARNING)


class Runtime:
    """The event loop on which all task threads run their coroutines, and its connections."""

    def __init__(self) -> None:
        self._exit_stack = ExitStack()

    def start(self, **_: object) -> None:
        self.portal = self._exit_stack.enter_context(start_blocking_portal())
        self.database = self._exit_stack.enter_context(
            self.portal.wrap_async_context_manager(connect_database(settings.database_url))
        )
        self.expo = ExpoClient(settings)

    def stop(self, **_: object) -> None:
        self._exit_stack.close()


runtime = Runtime()
signals.worker_init.connect(runtime.start)
signals.worker_shutdown.connect(runtime.stop)

mail_slots = BoundedSemaphore(DRAINS_PER_CHANNEL)
push_slots = BoundedSemaphore(DRAINS_PER_CHANNEL)


def _drain(slots: BoundedSemaphore, send_batch: Callable[[], Awaitable[bool]]) -> None:
    if not slots.acquire(blocking=False):
        return
    try:
        deadline = time.monotonic() + MAX_DRAIN_SECONDS
        while runtime.portal.call(send_batch) and time.monotonic() < deadline:
            pass
    finally:
        slots.release()


@app.task
def drain_mails() -> None:
    _drain(mail_slots, partial(send_next_mail, runtime.database, settings))


@app.task
def drain_pushes() -> None:
    _drain(push_slots, partial(send_push_batch, runtime.database, runtime.expo))


@app.task
def check_push_receipts() -> None:
    runtime.portal.call(check_receipts, runtime.database, runtime.expo)


@app.task
def delete_expired_rows() -> None:
    runtime.portal.call(cleanup.delete_expired_rows, runtime.database)


app.add_periodic_task(POLL_INTERVAL_SECONDS, drain_mails.s())
app.add_periodic_task(POLL_INTERVAL_SECONDS, drain_pushes.s())
app.add_periodic_task(crontab(minute="*/15"), check_push_receipts.s())
app.add_periodic_task(crontab(minute=5), delete_expired_rows.s())
