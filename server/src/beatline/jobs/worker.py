"""Runs the periodic tasks with Celery: its worker and its scheduler, in one process."""

import logging
import logging.config
from contextlib import closing
from threading import BoundedSemaphore, Thread

from celery import Celery
from celery.beat import ScheduleEntry, Scheduler, SchedulingError, Service
from celery.signals import setup_logging
from kombu import Producer
from sqlalchemy.exc import InterfaceError, OperationalError

from beatline.core.clock import get_current_time
from beatline.core.database import Database
from beatline.core.logs import LOGGING_CONFIG
from beatline.core.settings import Settings
from beatline.jobs.periodic import PeriodicTask
from beatline.jobs.schedule import PERIODIC_TASKS

logger = logging.getLogger(__name__)

# A stalled run leaves its task one more thread, and a slow task takes no other task's threads.
THREADS_PER_TASK = 2
REDIS_TIMEOUT_S = 10


class InMemoryScheduler(Scheduler):
    """Logs one line for a task that Redis did not accept, where Celery logs two tracebacks."""

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        try:
            self.apply_async(entry, producer=producer, advance=False)
        except SchedulingError as error:
            logger.warning("%s", error)


@setup_logging.connect
def configure_logging(**_: object) -> None:
    logging.config.dictConfig(LOGGING_CONFIG)


def register_task(app: Celery, task: PeriodicTask, database: Database, settings: Settings) -> None:
    semaphore = BoundedSemaphore(THREADS_PER_TASK)

    @app.task(name=task.name, shared=False)
    def run_task() -> None:
        if not semaphore.acquire(blocking=False):
            return
        try:
            task.function(database, settings)
        except (InterfaceError, OperationalError) as error:
            logger.error("Task %s cannot use the database: %s", task.name, error.orig)
        except Exception:
            # Celery would log the exception's message, which can quote personal data.
            logger.exception("Task %s failed", task.name)
        finally:
            semaphore.release()


def build_schedule_entry(task: PeriodicTask) -> dict[str, object]:
    return {
        "task": task.name,
        "schedule": task.interval,
        # Due at once. The schedule is in memory, so restarts would otherwise postpone a daily task.
        "last_run_at": get_current_time() - task.interval,
        "options": {"expires": task.interval.total_seconds()},
    }


def create_celery_app(database: Database, settings: Settings) -> Celery:
    app = Celery("beatline", broker=str(settings.redis_url))
    app.conf.update(
        beat_schedule={task.name: build_schedule_entry(task) for task in PERIODIC_TASKS},
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_prefix}:",
            "socket_timeout": REDIS_TIMEOUT_S,
            "socket_connect_timeout": REDIS_TIMEOUT_S,
            "socket_keepalive": True,
        },
        task_default_queue="tasks",
        task_ignore_result=True,
        # It affects none of these tasks, but while it is off Celery warns at each lost connection.
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
    )
    for task in PERIODIC_TASKS:
        register_task(app, task, database, settings)
    return app


def run_worker(settings: Settings) -> None:
    """Run until SIGINT or SIGTERM."""
    with closing(Database(settings)) as database:
        app = create_celery_app(database, settings)
        # `--beat` would fork a scheduler that outlives a killed worker.
        scheduler = Service(app, scheduler_cls=InMemoryScheduler)
        Thread(target=scheduler.start, name="scheduler", daemon=True).start()
        app.worker_main(
            [
                "--quiet",
                "worker",
                "--pool=threads",
                f"--concurrency={THREADS_PER_TASK * len(PERIODIC_TASKS)}",
                "--without-gossip",
                "--without-heartbeat",
                "--without-mingle",
            ]
        )
