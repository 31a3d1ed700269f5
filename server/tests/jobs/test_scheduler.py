from beatline.jobs.worker import InMemoryScheduler, create_celery_app
from tests.support.tcp_proxy import TcpProxy


def test_task_due_during_a_redis_outage_logs_one_line(database, settings, caplog):
    with TcpProxy(str(settings.redis_url), default_port=6379) as proxy:
        app = create_celery_app(database, settings.model_copy(update={"redis_url": proxy.url}))
        scheduler = InMemoryScheduler(app)
        proxy.cut_connections()

        scheduler.apply_entry(scheduler.schedule["send_emails"])

    [line] = caplog.text.splitlines()
    assert "Couldn't apply scheduled task send_emails" in line
