from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from favilla.core.pagination import Page
from favilla.core.schemas import Schema


class SelfReadingSubmission(Schema):
    value: int = Field(ge=0, strict=True, description="The meter register, whole digits only")


class SelfReading(Schema):
    id: UUID
    supply_id: UUID
    window_from: date
    value: int
    submitted_at: datetime
    acknowledged_at: datetime | None


class SelfReadingPage(Page[SelfReading]):
    pass
