from pydantic import MISSING, Field

from favilla.core.schemas import Schema


class NotificationPrefs(Schema):
    new_bill: bool
    consumption: bool
    communication: bool


class NotificationPrefsUpdate(Schema):
    new_bill: bool | MISSING = MISSING
    consumption: bool | MISSING = MISSING
    communication: bool | MISSING = MISSING


class PushTokenRegistration(Schema):
    token: str = Field(pattern=r"^ExponentPushToken\[[!-~]+\]$", max_length=255)
