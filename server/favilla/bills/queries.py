"""Statements over the bills of the bind parameter `account_id`, as they stand on `today`."""

from sqlalchemy import String, and_, bindparam, case, cast
from sqlmodel import col, select

from favilla.bills import schemas
from favilla.bills.models import Bill, BillStatus
from favilla.core.pagination import PagedQuery
from favilla.core.tables import select_fields

_is_own = col(Bill.account_id) == bindparam("account_id")
_has_id = col(Bill.id) == bindparam("bill_id")
_is_outstanding = and_(
    col(Bill.status) != BillStatus.PAID,
    col(Bill.amount_cents) > 0,
    col(Bill.amount_cents) > Bill.paid_cents,
)
_is_overdue = and_(
    col(Bill.status) == BillStatus.UNPAID, _is_outstanding, col(Bill.due_date) < bindparam("today")
)
_status = case((_is_overdue, BillStatus.OVERDUE.value), else_=cast(Bill.status, String))
_own_bills = select_fields(Bill, schemas.Bill, status=_status).where(_is_own)

ALL_BILLS = PagedQuery(_own_bills, sort_by="issue_date")
OUTSTANDING_BILLS = PagedQuery(_own_bills.where(_is_outstanding), sort_by="issue_date")
BILL_BY_ID = _own_bills.where(_has_id)
PDF_BY_BILL_ID = select(Bill.number, Bill.pdf_path).where(_is_own, _has_id)
