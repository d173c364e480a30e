from datetime import date, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.server.demo.bill_pdf import BillPage
from dev.server.demo.bills import DemoBillRow, build_bills
from dev.server.demo.customers import (
    ACCOUNTS,
    COMMUNICATIONS,
    CUSTOMERS,
    DemoSupply,
    build_messages,
    build_supplies,
)
from dev.server.demo.readings import build_readings
from favilla.auth.models import Login
from favilla.auth.passwords import hash_password
from favilla.backoffice.backends import Backends, connect_backends
from favilla.backoffice.csv_import.columns import inspect_pdf_file
from favilla.backoffice.importer import publish_rows
from favilla.backoffice.kinds import bills, customers, messages, readings, supplies
from favilla.bills.models import Bill
from favilla.core.clock import get_now, get_today
from favilla.core.settings import Settings
from favilla.messages.models import Message
from favilla.notifications.models import NotificationPref
from favilla.profiles.models import Account, Language

SIGN_IN_EMAILS = {
    ACCOUNTS[name]["customerCode"]: ACCOUNTS[name]["email"]
    for name in ("household", "business", "empty")
}
IS_REGISTERED = col(Account.customer_code).in_(SIGN_IN_EMAILS)
READ_AFTER = timedelta(days=7)


async def load_demo_data(settings: Settings) -> None:
    """Load the demo data into a migrated database, unless it is there already."""
    async with connect_backends(settings) as backends, backends.database.open_session() as session:
        # The logins come last, so an interrupted load is finished by the next one.
        if await session.scalar(select(Login).join(Account).where(IS_REGISTERED)):
            return
        await publish_rows(backends, customers.CUSTOMERS, enumerate(CUSTOMERS))
        await session.exec(update(Account).where(IS_REGISTERED).values(language=Language.EN))
        await session.commit()
        await publish_history(backends, get_today())
        await backdate_messages(session)
        await create_logins(session)
        await session.commit()


async def publish_history(backends: Backends, today: date) -> None:
    demo_supplies = build_supplies(today)
    await publish_rows(backends, supplies.SUPPLIES, enumerate(each.row for each in demo_supplies))
    used_supplies = [supply for supply in demo_supplies if supply.yearly_quantity]
    reading_rows = [row for supply in used_supplies for row in build_readings(supply, today)]
    await publish_rows(backends, readings.READINGS, enumerate(reading_rows))
    with TemporaryDirectory() as directory:
        bill_rows = [
            attach_pdf(supply, bill, Path(directory))
            for supply in used_supplies
            for bill in build_bills(supply, today)
        ]
        bill_kind = bills.select_bill_kind(allow_payment_reversal=True)
        await publish_rows(backends, bill_kind, enumerate(bill_rows))
    await publish_rows(backends, messages.MESSAGES, enumerate(build_messages()))


def attach_pdf(supply: DemoSupply, bill: DemoBillRow, directory: Path) -> DemoBillRow:
    file_name = f"{bill.number}.pdf"
    BillPage(supply, bill).output(directory / file_name)
    bill.pdf_file = inspect_pdf_file(directory.resolve(), file_name)
    return bill


async def backdate_messages(session: AsyncSession) -> None:
    """Give each message the age of what it announces, and mark the older ones as read."""
    now, today = get_now(), get_today()
    rows = await session.exec(
        select(Message, col(Bill.issue_date))
        .join_from(Message, Account)
        .outerjoin_from(Message, Bill)
        .where(IS_REGISTERED)
    )
    for message, issue_date in rows.all():
        if issue_date:
            age = today - issue_date
        elif message.reference in COMMUNICATIONS:
            age = COMMUNICATIONS[message.reference].age
        else:
            age = today - today.replace(day=min(today.day, 3))
        message.sent_at = now - age
        message.read_at = message.sent_at if age > READ_AFTER and not message.reading_id else None


async def create_logins(session: AsyncSession) -> None:
    password_hash = await hash_password(ACCOUNTS["password"])
    for account in (await session.exec(select(Account).where(IS_REGISTERED))).all():
        email = SIGN_IN_EMAILS[account.customer_code]
        session.add(Login(account_id=account.id, email=email, password_hash=password_hash))
        await session.flush()
        session.add(NotificationPref(account_id=account.id))
