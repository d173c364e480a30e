"""Who the demo customers are, and what is special about each of their supplies."""

import json
from dataclasses import dataclass, field
from datetime import date, timedelta
from pathlib import Path
from typing import Any, NamedTuple

from dateutil.relativedelta import relativedelta

from favilla.backoffice.rows import CustomerRow, MessageRow, SupplyRow
from favilla.profiles.models import AccountType
from favilla.supplies.models import Commodity

ACCOUNTS = json.loads((Path(__file__).parents[2] / "demo-accounts.json").read_text())

ELECTRICITY_FAULT_PHONE = "800000001"
GAS_FAULT_PHONE = "800000002"


# A published row may be a partial update. The demo rows are complete.
class DemoCustomerRow(CustomerRow):
    type: AccountType
    postal_address: str


class DemoSupplyRow(SupplyRow):
    commodity: Commodity
    address: str
    start_date: date


@dataclass(frozen=True)
class DemoSupply:
    customer: DemoCustomerRow
    row: DemoSupplyRow
    yearly_quantity: int = 0
    months_per_bill: int = 2
    days_since_last_bill: int = 5
    has_direct_debit: bool = False
    # By bill, counted back from the latest. The other bills are paid.
    bill_states: dict[int, str] = field(default_factory=dict)
    # By month, counted back from this one. The other readings are actual.
    reading_states: dict[int, str] = field(default_factory=dict)


def build_customer(name: str, **fields: str) -> DemoCustomerRow:
    account = ACCOUNTS[name]
    defaults = {"type": "residential", "email": f"{name}.contact@example.com"}
    return DemoCustomerRow(
        customer_code=account["customerCode"], tax_code=account["taxCode"], **defaults | fields
    )


HOUSEHOLD = build_customer(
    "household",
    first_name="Giulia",
    last_name="Ferrante",
    phone="+390200000011",
    postal_address="Via Garibaldi 12, 20121 Milano MI",
)
BUSINESS = build_customer(
    "business",
    type="business",
    first_name="Luca",
    last_name="Marenghi",
    company_name="Antica Pasticceria e Torrefazione Marenghi e Figli S.r.l.",
    vat_number="09999990028",
    phone="+390110000012",
    postal_address="Corso Vittorio Emanuele II 58, 10121 Torino TO",
)
EMPTY = build_customer(
    "empty",
    first_name="Sara",
    last_name="Contarini",
    phone="+390510000013",
    postal_address="Via dei Tigli 4, 40121 Bologna BO",
)
UNREGISTERED = build_customer(
    "unregistered",
    first_name="Paolo",
    last_name="Gallerani",
    phone="+390550000014",
    postal_address="Via Manzoni 27, 50121 Firenze FI",
)
CUSTOMERS = [HOUSEHOLD, BUSINESS, EMPTY, UNREGISTERED]


def build_supply_row(
    customer: DemoCustomerRow, point_code: str, tariff_name: str, start_date: date, **fields: object
) -> DemoSupplyRow:
    is_electricity = point_code.startswith("IT")
    defaults: dict[str, Any] = {
        "commodity": "electricity" if is_electricity else "gas",
        "address": customer.postal_address,
        "status": "active",
        "fault_phone": ELECTRICITY_FAULT_PHONE if is_electricity else GAS_FAULT_PHONE,
    }
    return DemoSupplyRow(
        customer_code=customer.customer_code,
        point_code=point_code,
        tariff_name=tariff_name,
        start_date=start_date,
        **defaults | fields,
    )


def build_supplies(today: date) -> list[DemoSupply]:
    return [
        *build_household_supplies(today),
        *build_business_supplies(today),
        DemoSupply(EMPTY, build_supply_row(EMPTY, "IT001E90000031", "Luce Fissa 24", today)),
        *build_unregistered_supplies(today),
    ]


def build_household_supplies(today: date) -> list[DemoSupply]:
    start_date = today + relativedelta(months=-38, day=1)
    price_end_date = today + relativedelta(months=10, day=31)
    last_august = (today.month - 8) % 12 or 12
    return [
        DemoSupply(
            HOUSEHOLD,
            build_supply_row(
                HOUSEHOLD,
                "IT001E90000011",
                "Luce Fissa 24",
                start_date,
                price_end_date=price_end_date,
            ),
            yearly_quantity=2000,
            bill_states={0: "unpaid", 4: "zero"},
            reading_states={0: "partial", 3: "estimated", 8: "missing"},
        ),
        DemoSupply(
            HOUSEHOLD,
            build_supply_row(
                HOUSEHOLD,
                "00889000000012",
                "Gas Fisso 24",
                start_date,
                price_end_date=price_end_date,
                self_reading_from=today - timedelta(days=2),
                self_reading_to=today + timedelta(days=6),
                meter_digits=5,
                last_meter_value=4821,
                last_meter_date=today - timedelta(days=32),
            ),
            yearly_quantity=1100,
            days_since_last_bill=24,
            bill_states={0: "unpaid", 1: "partially_paid", 2: "credit"},
            reading_states={2: "estimated", 9: "missing", last_august: "zero"},
        ),
    ]


def build_business_supplies(today: date) -> list[DemoSupply]:
    start_date = today + relativedelta(months=-20, day=1)
    price_end_date = today + timedelta(days=45)
    active_rows = {
        "IT001E90000021": ("Luce Impresa", 42_000, 6),
        "00889000000022": ("Gas Impresa", 6_500, 9),
    }
    active_supplies = [
        DemoSupply(
            BUSINESS,
            build_supply_row(
                BUSINESS, point_code, tariff_name, start_date, price_end_date=price_end_date
            ),
            yearly_quantity=yearly_quantity,
            months_per_bill=1,
            days_since_last_bill=days_since_last_bill,
            has_direct_debit=True,
            bill_states={0: "unpaid"},
        )
        for point_code, (tariff_name, yearly_quantity, days_since_last_bill) in active_rows.items()
    ]
    shop_address = "Piazza della Repubblica 3, 10024 Moncalieri TO"
    shop_row = build_supply_row(
        BUSINESS,
        "IT001E90000023",
        "Luce Impresa",
        today + relativedelta(months=-8, day=1),
        address=shop_address,
    )
    closed_row = build_supply_row(
        BUSINESS,
        "00889000000024",
        "Gas Impresa",
        start_date,
        address=shop_address,
        status="closed",
        end_date=today + relativedelta(months=-9, day=31),
    )
    return [
        *active_supplies,
        DemoSupply(BUSINESS, shop_row, 9_000, days_since_last_bill=38, has_direct_debit=True),
        DemoSupply(BUSINESS, closed_row, 1_800, has_direct_debit=True),
    ]


def build_unregistered_supplies(today: date) -> list[DemoSupply]:
    start_date = today + relativedelta(months=-16, day=1)
    home_row = build_supply_row(UNREGISTERED, "IT001E90000041", "Luce Fissa 24", start_date)
    gas_row = build_supply_row(UNREGISTERED, "00889000000042", "Gas Fisso 24", start_date)
    seaside_row = build_supply_row(
        UNREGISTERED,
        "IT001E90000043",
        "Luce Seconda Casa",
        start_date,
        address="Lungomare Colombo 8, 55049 Viareggio LU",
    )
    return [
        DemoSupply(UNREGISTERED, home_row, 2400, bill_states={0: "unpaid"}),
        DemoSupply(UNREGISTERED, gas_row, 950, days_since_last_bill=35),
        DemoSupply(UNREGISTERED, seaside_row, 700, days_since_last_bill=40),
    ]


class Communication(NamedTuple):
    age: timedelta
    title: str
    body: str


COMMUNICATIONS = {
    "demo-maintenance": Communication(
        timedelta(days=12),
        "Planned maintenance",
        "The local distributor is renewing the line in your street. Power will be off from 09:00 "
        "to 11:00 on the day shown on the notice at your door.\n\nYou do not need to be at home.",
    ),
    "demo-support-hours": Communication(
        timedelta(days=33),
        "Support is now open on Saturdays",
        "You can reach us from 08:00 to 20:00 on weekdays, and now also from 09:00 to 13:00 on "
        "Saturdays.",
    ),
    "demo-scam-calls": Communication(
        timedelta(days=71),
        "Beware of scam calls",
        "We never phone to ask for your password, your IBAN or your POD and PDR codes. If someone "
        "does so in our name, hang up and let us know.",
    ),
}


def build_messages() -> list[MessageRow]:
    return [
        MessageRow(
            customer_code=customer.customer_code, reference=reference, title=title, body=body
        )
        for customer in (HOUSEHOLD, BUSINESS)
        for reference, (_, title, body) in COMMUNICATIONS.items()
    ]
