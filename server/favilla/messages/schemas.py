from datetime import datetime
from uuid import UUID

from favilla.core.pagination import Page
from favilla.core.schemas import Schema
from favilla.messages.models import MessageCategory


class Message(Schema):
    id: UUID
    category: MessageCategory
    title: str
    body: str
    sent_at: datetime
    read_at: datetime | None
    bill_id: UUID | None
    supply_id: UUID | None


class MessagePage(Page[Message]):
    pass
