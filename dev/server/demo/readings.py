"""Seasonal consumption that falls a little every year."""

from collections.abc import Iterator
from datetime import date
from random import Random

from dateutil.relativedelta import relativedelta

from dev.server.demo.customers import DemoSupply
from favilla.backoffice.rows import ReadingRow

# Percent of a year's consumption, from January.
MONTH_SHARES = {
    "electricity": (9.8, 8.6, 8.2, 7.3, 7.1, 8.2, 9.9, 8.3, 7.5, 7.7, 8.2, 9.2),
    "gas": (19, 17, 13, 7, 3, 2, 1, 1, 2, 5, 12, 18),
}
YEARLY_SAVING = 0.08
F1_SHARE, F2_SHARE = 0.31, 0.30


def count_months(start: date, end: date) -> int:
    return (end.year - start.year) * 12 + end.month - start.month


def calculate_quantity(supply: DemoSupply, month: date, today: date) -> int:
    age = count_months(month, today)
    if supply.reading_states.get(age) == "zero":
        return 0
    share = MONTH_SHARES[supply.row.commodity][month.month - 1] / 100
    trend = 1 + YEARLY_SAVING * (age / 12 - 1)
    noise = Random(f"{supply.row.point_code} {age}").uniform(0.94, 1.06)
    return round(supply.yearly_quantity * share * trend * noise)


def build_readings(supply: DemoSupply, today: date) -> Iterator[ReadingRow]:
    newest_age = count_months(supply.row.end_date or today, today)
    for age in range(newest_age, count_months(supply.row.start_date, today) + 1):
        state = supply.reading_states.get(age, "actual" if age else "missing")
        if state != "missing":
            yield build_reading(supply, today + relativedelta(months=-age, day=1), state, today)


def build_reading(supply: DemoSupply, month: date, state: str, today: date) -> ReadingRow:
    quantity = calculate_quantity(supply, month, today)
    fields: dict[str, object] = {}
    if state == "partial":
        covered_days = max(today.day - 2, 1)
        quantity = round(quantity * covered_days / 30)
        fields["coverage_end_date"] = month.replace(day=covered_days)
    if supply.row.commodity == "electricity" and state != "estimated":
        f1, f2 = round(quantity * F1_SHARE), round(quantity * F2_SHARE)
        fields |= {"f1_quantity": f1, "f2_quantity": f2, "f3_quantity": quantity - f1 - f2}
    return ReadingRow(
        customer_code=supply.row.customer_code,
        point_code=supply.row.point_code,
        month=month,
        quantity=quantity,
        source="estimated" if state == "estimated" else "actual",
        **fields,
    )
