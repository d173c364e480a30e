"""One JSON object per line on standard output, from structlog and from `logging` alike."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def _format_exception(exc_info: ExcInfo) -> list[dict[str, object]]:
    """List the types and frames of an exception and its causes.

    Messages are left out, because those of the database and of validators quote customer data.
    """
    chain: list[dict[str, object]] = []
    error: BaseException | None = exc_info[1]
    while error:
        frames = traceback.extract_tb(error.__traceback__)
        chain.append(
            {
                "type": f"{type(error).__module__}.{type(error).__name__}",
                "frames": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
            }
        )
        error = error.__cause__
    return chain


def configure_logging(level: str) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(_format_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(level=level.upper(), handlers=[handler])
    for name in ("uvicorn", "uvicorn.access"):
        logging.getLogger(name).handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # Uvicorn's access log prints the query string, which holds the token of a reset link.
    logging.getLogger("uvicorn.access").propagate = False
