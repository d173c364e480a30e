"""Factories that insert a row with its irrelevant fields filled in.

Each one commits, which inside the rolled-back `session` fixture only releases a savepoint.
"""

from datetime import date
from decimal import Decimal
from itertools import count

from pwdlib.hashers.argon2 import Argon2Hasher
from pydantic import SecretStr

from favilla.auth.models import AuthSession, Login
from favilla.auth.tokens import encode_session_token
from favilla.bills.models import Bill
from favilla.messages.models import Message
from favilla.notifications.models import NotificationPref, PushToken
from favilla.profiles.models import Account, Profile
from favilla.readings.models import Reading
from favilla.self_readings.models import SelfReading
from favilla.supplies.models import Supply

SECRET_KEY = "secret-key-of-the-test-suite-0123456789"
BACKOFFICE_API_KEY = "backoffice-key-of-the-test-suite-0123456789"
PASSWORD = "lanterna-sul-molo"
PASSWORD_HASH = Argon2Hasher(time_cost=1, memory_cost=8, parallelism=1).hash(PASSWORD)

_sequence = count(1)


async def save(session, row):
    session.add(row)
    await session.commit()
    return row


async def create_account(session, **fields):
    """Create a customer with a profile, as the back office publishes it: not registered."""
    number = next(_sequence)
    defaults = {"customer_code": f"7{number:07}", "type": "residential"}
    account = await save(session, Account(**defaults | {"tax_code": "RSSMRA70A01H501S"} | fields))
    profile = Profile(
        account_id=account.id,
        first_name="Mario",
        last_name="Rossi",
        tax_code=account.tax_code,
        vat_number=account.vat_number,
        phone="+390200000001",
        email="contact@example.com",
        postal_address="Via Roma 1, 20121 Milano MI",
    )
    await save(session, profile)
    return account


async def create_login(session, account=None, **fields):
    """Register `account` with `PASSWORD` and the default notification preferences."""
    account = account or await create_account(session)
    defaults = {"email": f"login{next(_sequence)}@example.com", "password_hash": PASSWORD_HASH}
    login = await save(session, Login(account_id=account.id, **defaults | fields))
    await save(session, NotificationPref(account_id=account.id))
    return login


async def create_auth_session(session, login=None, **fields):
    login = login or await create_login(session)
    return await save(session, AuthSession(account_id=login.account_id, **fields))


def build_token(auth_session):
    return encode_session_token(SecretStr(SECRET_KEY), auth_session.id)


def build_headers(auth_session):
    return {"Authorization": f"Bearer {build_token(auth_session)}"}


async def create_push_token(session, auth_session, **fields):
    defaults = {"token": f"ExponentPushToken[{next(_sequence)}]", "session_id": auth_session.id}
    return await save(session, PushToken(account_id=auth_session.account_id, **defaults | fields))


async def create_supply(session, account=None, **fields):
    account = account or await create_account(session)
    defaults = {
        "commodity": "electricity",
        "point_code": f"IT001E{next(_sequence):08}",
        "address": "Via Roma 1, 20121 Milano MI",
        "tariff_name": "Luce Fissa",
        "status": "active",
        "start_date": date(2024, 1, 1),
    }
    return await save(session, Supply(account_id=account.id, **defaults | fields))


async def create_bill(session, supply=None, **fields):
    supply = supply or await create_supply(session)
    defaults = {
        "number": f"E-{next(_sequence)}",
        "issue_date": date(2026, 11, 6),
        "period_from": date(2026, 9, 1),
        "period_to": date(2026, 10, 31),
        "due_date": date(2026, 11, 26),
        "amount_cents": 13305,
        "vat_cents": 1210,
        "status": "unpaid",
        "consumption_qty": Decimal(416),
        "consumption_source": None,
    }
    bill = Bill(supply_id=supply.id, account_id=supply.account_id, **defaults | fields)
    return await save(session, bill)


async def create_reading(session, supply=None, **fields):
    supply = supply or await create_supply(session)
    defaults = {"month": date(2026, 11, 1), "quantity": Decimal(212), "source": "actual"}
    return await save(session, Reading(supply_id=supply.id, **defaults | fields))


async def create_self_reading(session, supply=None, **fields):
    supply = supply or await create_supply(session)
    defaults = {"window_from": date(2026, 11, 25), "value": 1200}
    return await save(session, SelfReading(supply_id=supply.id, **defaults | fields))


async def create_message(session, account=None, **fields):
    account = account or await create_account(session)
    defaults = {"category": "communication", "title": "Maintenance", "body": "From 9 to 11."}
    return await save(session, Message(account_id=account.id, **defaults | fields))
