"""Bills whose lines follow from the demo consumption, at prices that rise every year."""

from collections.abc import Iterator
from datetime import date, timedelta
from decimal import Decimal
from itertools import count

from dateutil.relativedelta import relativedelta

from dev.server.demo.customers import DemoSupply
from dev.server.demo.readings import calculate_quantity, count_months
from favilla.backoffice.rows import BillFileRow, BillLineRow

PAYMENT_TERM = timedelta(days=20)
CREDITOR_CODE = "09999990010"
PAYEE = "Favilla Energia S.p.A."
IBAN = "IT55X0000000000000000012345"

UNIT_PRICE_CENTS = {"electricity": 16.2, "gas": 76}
EXCISE_CENTS = {"electricity": 1.25, "gas": 17}
YEARLY_PRICE_RISE = 0.09
MONTHLY_FIXED_CENTS = 1_050
MONTHLY_POWER_CENTS = {"residential": 630, "business": 4_200}
VAT_RATES = {"residential": 0.10, "business": 0.22}
# The licence fee is collected in ten instalments, from January to October.
MONTHLY_TV_LICENCE_CENTS = 900
CREDIT_BEFORE_VAT_CENTS = 1_691


class DemoBillRow(BillFileRow):
    amount_cents: int
    consumption_qty: Decimal
    lines: list[BillLineRow]


def build_bills(supply: DemoSupply, today: date) -> Iterator[DemoBillRow]:
    latest_issue_date = today - timedelta(days=supply.days_since_last_bill)
    for index in count():
        issue_date = latest_issue_date - relativedelta(months=index * supply.months_per_bill)
        ages = range(supply.months_per_bill, 0, -1)
        months = [issue_date + relativedelta(months=-age, day=1) for age in ages]
        if months[0] < supply.row.start_date:
            return
        if months[-1] < (supply.row.end_date or today):
            yield build_bill(
                supply, supply.bill_states.get(index, "paid"), issue_date, months, today
            )


def build_bill(
    supply: DemoSupply, state: str, issue_date: date, months: list[date], today: date
) -> DemoBillRow:
    quantity = sum(calculate_quantity(supply, month, today) for month in months)
    lines = calculate_lines(supply, state, months, quantity, today)
    amount_cents = sum(lines.values())
    serial = f"{supply.row.point_code[-2:]}{issue_date:%m}{len(months)}"
    number = f"{supply.row.commodity[0].upper()}-{issue_date:%y}-{serial}"
    reading_states = [supply.reading_states.get(count_months(month, today)) for month in months]
    due_date = issue_date + PAYMENT_TERM
    payment_date = due_date if supply.has_direct_debit else due_date - timedelta(days=3)
    return DemoBillRow(
        customer_code=supply.row.customer_code,
        point_code=supply.row.point_code,
        number=number,
        issue_date=issue_date,
        period_from=months[0],
        period_to=months[-1] + relativedelta(day=31),
        due_date=due_date,
        amount_cents=amount_cents,
        vat_cents=lines["vat"],
        consumption_qty=quantity,
        consumption_source="estimated" if reading_states[-1] == "estimated" else "actual",
        lines=[{"kind": kind, "amount_cents": cents} for kind, cents in lines.items()],
        **describe_payment(state, amount_cents, payment_date),
        **describe_payment_method(supply, number, issue_date, serial),
    )


def calculate_lines(
    supply: DemoSupply, state: str, months: list[date], quantity: int, today: date
) -> dict[str, int]:
    commodity, account_type = supply.row.commodity, supply.customer.type
    price_factor = (1 + YEARLY_PRICE_RISE) ** -(count_months(months[-1], today) // 12)
    lines = {
        "consumption": round(quantity * UNIT_PRICE_CENTS[commodity] * price_factor),
        "fixed": MONTHLY_FIXED_CENTS * len(months),
        "excise": round(quantity * EXCISE_CENTS[commodity]),
    }
    if commodity == "electricity":
        lines["power"] = MONTHLY_POWER_CENTS[account_type] * len(months)
    if state == "credit":
        lines["recalculation"] = -sum(lines.values()) - CREDIT_BEFORE_VAT_CENTS
    lines["vat"] = round(sum(lines.values()) * VAT_RATES[account_type])
    instalment_count = sum(month.month <= 10 for month in months)
    if commodity == "electricity" and account_type == "residential" and instalment_count:
        lines["tv_licence"] = MONTHLY_TV_LICENCE_CENTS * instalment_count
    if state == "zero":
        lines["bonus"] = -sum(lines.values())
    return lines


def describe_payment(state: str, amount_cents: int, payment_date: date) -> dict[str, object]:
    if state == "paid":
        return {"status": state, "paid_at": payment_date}
    if state == "partially_paid":
        half_in_whole_euros = amount_cents // 200 * 100
        return {"status": state, "paid_at": payment_date, "paid_cents": half_in_whole_euros}
    return {"status": "unpaid"}


def describe_payment_method(
    supply: DemoSupply, number: str, issue_date: date, serial: str
) -> dict[str, object]:
    if supply.has_direct_debit:
        return {"direct_debit_date": issue_date + PAYMENT_TERM}
    return {
        "pagopa_notice_number": f"30100{issue_date:%Y%m%d}{serial}",
        "pagopa_creditor_code": CREDITOR_CODE,
        "transfer_payee": PAYEE,
        "transfer_iban": IBAN,
        "transfer_reference": f"Bolletta {number} cliente {supply.row.customer_code}",
    }
