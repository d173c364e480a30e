from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

ROME = ZoneInfo("Europe/Rome")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    """Return the date in Europe/Rome, on which due dates and reading windows are based."""
    return datetime.now(ROME).date()
