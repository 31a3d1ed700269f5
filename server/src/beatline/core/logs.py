"""Log output that holds nothing a user sent."""

import logging
import re
import traceback
from types import TracebackType

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"
# A query string can hold a searched name, and so can a page cursor.
QUERY_STRING_PATTERN = re.compile(r"\?\S+")

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


def format_redacted_traceback(error: BaseException) -> str:
    """Format the frames and types of `error` and its causes, without their messages.

    Database and validation errors quote the values that caused them. An `OSError` does not.
    """
    summary = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, OSError) and error.strerror:
        summary += f": {error.strerror}"
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    cause_tracebacks = [format_redacted_traceback(cause) for cause in causes if cause]
    frames = "".join(traceback.format_tb(error.__traceback__))
    return "\n".join([*cause_tracebacks, f"Traceback (most recent call last):\n{frames}{summary}"])


class RedactingFormatter(logging.Formatter):
    def formatMessage(self, record: logging.LogRecord) -> str:  # noqa: N802
        return QUERY_STRING_PATTERN.sub("", super().formatMessage(record))

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        _, error, _ = exception_info
        return format_redacted_traceback(error) if error else ""


LOGGING_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"class": f"{__name__}.RedactingFormatter", "format": LOG_FORMAT}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    # At INFO, Celery logs three lines for each run of each task.
    "loggers": {"celery": {"level": "WARNING"}, "kombu": {"level": "WARNING"}},
    "root": {"handlers": ["stderr"], "level": "INFO"},
}
