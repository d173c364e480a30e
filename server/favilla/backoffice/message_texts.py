"""The titles and bodies of generated messages, in the account's language."""

from datetime import date, timedelta
from decimal import Decimal
from functools import lru_cache

from babel import Locale
from babel.dates import format_date
from babel.numbers import format_currency, format_decimal

from favilla.bills.models import BillStatus
from favilla.core.database import AnyRow
from favilla.profiles.models import Language
from favilla.readings.models import ReadingSource
from favilla.readings.schemas import Unit
from favilla.supplies.models import Commodity

LOCALES = {Language.EN: Locale("en", "GB"), Language.IT: Locale("it", "IT")}
UNITS = {Commodity.ELECTRICITY: Unit.KWH, Commodity.GAS: Unit.SM3}

TEXTS = {
    Language.EN: {
        "electricity_bill": "New electricity bill",
        "gas_bill": "New gas bill",
        "bill_due": "{amount} for {period}, due {date}.",
        "bill_debited": "{amount} for {period}, to be debited {date}.",
        "bill_paid": "{amount} for {period}, already paid.",
        "bill_credit": "A credit of {amount} for {period}. There is nothing to pay.",
        "bill_zero": "There is nothing to pay for {period}.",
        "two_months": "{first} and {last}",
        "date_range": "{first} – {last}",  # noqa: RUF001
        "on_date": "on {date}",
        "on_date_before_vowel": "on {date}",
        "reading_title": "{month} reading",
        "actual_reading": "You used {quantity} at {street}.",
        "estimated_reading": "You used an estimated {quantity} at {street}.",
    },
    Language.IT: {
        "electricity_bill": "Nuova bolletta luce",
        "gas_bill": "Nuova bolletta gas",
        "bill_due": "{amount} per {period}, con scadenza {date}.",
        "bill_debited": "{amount} per {period}, con addebito {date}.",
        "bill_paid": "{amount} per {period}, già pagata.",
        "bill_credit": "Un credito di {amount} per {period}. Non c'è nulla da pagare.",
        "bill_zero": "Non c'è nulla da pagare per {period}.",
        "two_months": "{first} e {last}",
        "date_range": "il periodo {first} – {last}",  # noqa: RUF001
        "on_date": "il {date}",
        "on_date_before_vowel": "l'{date}",
        "reading_title": "Consumi di {month}",
        "actual_reading": "Hai consumato {quantity} in {street}.",
        "estimated_reading": "Il consumo stimato in {street} è di {quantity}.",
    },
}
# Italian elides the article before "otto" and "undici".
DAYS_STARTING_WITH_VOWEL = (8, 11)


def compose_bill_message(bill: AnyRow) -> tuple[str, str]:
    language = Language(bill.language)
    texts = TEXTS[language]
    amount = Decimal(abs(bill.amount_cents)) / 100
    body = texts[_select_bill_text(bill)].format(
        amount=format_currency(amount, "EUR", locale=LOCALES[language]),
        period=_describe_period(bill.period_from, bill.period_to, language),
        date=_describe_day(bill.direct_debit_date or bill.due_date, language),
    )
    return texts[f"{bill.commodity}_bill"], body


def compose_reading_message(reading: AnyRow) -> tuple[str, str]:
    language = Language(reading.language)
    texts = TEXTS[language]
    quantity = format_decimal(reading.quantity, locale=LOCALES[language])
    title = texts["reading_title"].format(month=_format_date(reading.month, "LLLL", language))
    body = texts[f"{ReadingSource(reading.source)}_reading"].format(
        quantity=f"{quantity} {UNITS[reading.commodity]}", street=reading.address.split(",")[0]
    )
    return title, body


def _select_bill_text(bill: AnyRow) -> str:
    if bill.amount_cents < 0:
        return "bill_credit"
    if bill.amount_cents == 0:
        return "bill_zero"
    if bill.status == BillStatus.PAID:
        return "bill_paid"
    return "bill_debited" if bill.direct_debit_date else "bill_due"


def _describe_period(start: date, end: date, language: Language) -> str:
    """Name the months of a period of one or two whole months, and the dates of any other."""
    texts = TEXTS[language]
    month_count = (end.year - start.year) * 12 + end.month - start.month + 1
    if start.day == 1 and (end + timedelta(days=1)).day == 1 and month_count <= 2:
        first, last = (_format_date(day, "LLLL", language) for day in (start, end))
        return first if month_count == 1 else texts["two_months"].format(first=first, last=last)
    pattern = "d MMMM" if month_count <= 12 else "d MMMM y"
    first, last = (_format_date(day, pattern, language) for day in (start, end))
    return texts["date_range"].format(first=first, last=last)


def _describe_day(day: date, language: Language) -> str:
    key = "on_date_before_vowel" if day.day in DAYS_STARTING_WITH_VOWEL else "on_date"
    return TEXTS[language][key].format(date=_format_date(day, "d MMMM", language))


@lru_cache(maxsize=1024)
def _format_date(day: date, pattern: str, language: Language) -> str:
    return format_date(day, pattern, locale=LOCALES[language])
