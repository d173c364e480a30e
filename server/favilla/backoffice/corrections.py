"""Changes one published record: deletes it, or sets the PDF of a bill."""

import asyncio
from datetime import date
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from favilla.backoffice.backends import Backends
from favilla.backoffice.errors import NotFoundError
from favilla.backoffice.pdf_storage import build_stored_name, remove_unused_pdfs, store_pdf
from favilla.backoffice.rows import ALL_CUSTOMERS
from favilla.backoffice.sql import acquire_publishing_lock
from favilla.bills.models import Bill
from favilla.messages.models import Message
from favilla.notifications.events import Resource, publish_invalidation
from favilla.profiles.models import Account
from favilla.readings.models import Reading
from favilla.supplies.models import Supply


async def find_bill_id(
    backends: Backends, customer_code: str, point_code: str, number: str, issue_year: int
) -> UUID:
    query = select(Bill.id).filter_by(number=number, issue_year=issue_year)
    description = f'bill "{number}" issued in {issue_year}'
    return await _find_id_in_supply(backends, query, customer_code, point_code, description)


async def find_reading_id(
    backends: Backends, customer_code: str, point_code: str, month: date
) -> UUID:
    query = select(Reading.id).filter_by(month=month)
    description = f"reading for {month:%Y-%m}"
    return await _find_id_in_supply(backends, query, customer_code, point_code, description)


async def delete_bill(backends: Backends, bill_id: UUID) -> None:
    """Delete a bill with its PDF, its message and its pending push."""
    async with backends.database.open_session() as session:
        bill = await _lock_bill(session, bill_id)
        await session.delete(bill)
        await session.commit()
    await publish_invalidation(backends.redis, [bill.account_id], Resource.BILLS, Resource.MESSAGES)
    await remove_unused_pdfs(backends, [bill.pdf_path] if bill.pdf_path else [])


async def set_bill_pdf(backends: Backends, bill_id: UUID, content: bytes | None) -> None:
    """Add or replace the PDF of a bill, or delete it when `content` is None."""
    async with backends.database.open_session() as session:
        bill = await _lock_bill(session, bill_id)
        previous_path, bill.pdf_path = bill.pdf_path, None
        if content is not None:
            bill.pdf_path = f"{bill.supply_id}/{build_stored_name(content)}"
            await asyncio.to_thread(store_pdf, backends.pdf_directory / bill.pdf_path, content)
        await session.commit()
    await remove_unused_pdfs(backends, [previous_path] if previous_path else [])


async def delete_reading(backends: Backends, reading_id: UUID) -> None:
    """Delete a reading with the messages that announced it."""
    async with backends.database.open_session() as session:
        await acquire_publishing_lock(session)
        reading = await session.get(Reading, reading_id)
        if reading is None:
            raise NotFoundError(f"reading {reading_id} does not exist")
        supply = await session.get_one(Supply, reading.supply_id)
        await session.delete(reading)
        await session.commit()
    await publish_invalidation(
        backends.redis, [supply.account_id], Resource.READINGS, Resource.MESSAGES
    )


async def delete_message(backends: Backends, reference: str, customer_code: str) -> int:
    """Delete a message for one customer, or for `ALL`, and return the number of copies."""
    statement = delete(Message).filter_by(reference=reference).returning(col(Message.account_id))
    if customer_code != ALL_CUSTOMERS:
        account_id = select(Account.id).filter_by(customer_code=customer_code).scalar_subquery()
        statement = statement.filter_by(account_id=account_id)
    async with backends.database.open_session() as session:
        await acquire_publishing_lock(session)
        account_ids = (await session.exec(statement)).scalars().all()
        if not account_ids:
            raise NotFoundError(f'customer "{customer_code}" has no message "{reference}"')
        await session.commit()
    await publish_invalidation(backends.redis, account_ids, Resource.MESSAGES)
    return len(account_ids)


async def _find_id_in_supply(
    backends: Backends,
    query: SelectOfScalar[UUID],
    customer_code: str,
    point_code: str,
    description: str,
) -> UUID:
    async with backends.database.open_session() as session:
        record_id = await session.scalar(
            query.join(Supply)
            .join(Account)
            .where(Account.customer_code == customer_code, Supply.point_code == point_code)
        )
    if record_id is None:
        raise NotFoundError(f'customer "{customer_code}" has no {description} on "{point_code}"')
    return record_id


async def _lock_bill(session: AsyncSession, bill_id: UUID) -> Bill:
    await acquire_publishing_lock(session)
    bill = await session.get(Bill, bill_id)
    if bill is None:
        raise NotFoundError(f"bill {bill_id} does not exist")
    return bill
