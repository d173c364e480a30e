"""The content of a push. It appears on the lock screen, so it never quotes a message's body."""

from uuid import UUID

from exponent_server_sdk import PushMessage

from favilla.core.database import AnyRow
from favilla.core.schemas import Schema
from favilla.messages.models import MessageCategory
from favilla.profiles.models import Language
from favilla.supplies.models import Commodity

SUPPLY_TITLES = {
    (MessageCategory.NEW_BILL, Commodity.ELECTRICITY): {
        Language.EN: "New electricity bill",
        Language.IT: "Nuova bolletta luce",
    },
    (MessageCategory.NEW_BILL, Commodity.GAS): {
        Language.EN: "New gas bill",
        Language.IT: "Nuova bolletta gas",
    },
    (MessageCategory.CONSUMPTION, Commodity.ELECTRICITY): {
        Language.EN: "Electricity consumption updated",
        Language.IT: "Consumi luce aggiornati",
    },
    (MessageCategory.CONSUMPTION, Commodity.GAS): {
        Language.EN: "Gas consumption updated",
        Language.IT: "Consumi gas aggiornati",
    },
}

SUPPLY_BODIES = {
    Language.EN: "Your supply at {street}. Tap for the details.",
    Language.IT: "Fornitura di {street}. Tocca per i dettagli.",
}

COMMUNICATION_BODIES = {
    Language.EN: "You have a new message. Tap to read it.",
    Language.IT: "Hai un nuovo messaggio. Tocca per leggerlo.",
}


class PushData(Schema):
    category: MessageCategory
    account_id: UUID
    message_id: UUID
    bill_id: UUID | None
    supply_id: UUID | None


def build_push(delivery: AnyRow) -> PushMessage:
    """Build the push for one row of `push_delivery.DELIVERIES`."""
    if delivery.category == MessageCategory.COMMUNICATION or delivery.supply_id is None:
        title = delivery.title
        body = COMMUNICATION_BODIES[delivery.language]
    else:
        title = SUPPLY_TITLES[delivery.category, delivery.commodity][delivery.language]
        body = SUPPLY_BODIES[delivery.language].format(street=delivery.address.partition(",")[0])
    return PushMessage(
        to=delivery.token,
        title=title,
        body=body,
        sound="default",
        priority="high",
        channel_id=delivery.category,
        data=PushData.model_validate(delivery).model_dump(mode="json", by_alias=True),
    )
