from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from babel.numbers import format_currency, format_decimal
from hypothesis import given, settings
from hypothesis import strategies as st

from favilla.backoffice.csv_import.values import (
    DecimalSeparator,
    parse_cents,
    parse_date,
    parse_date_or_instant,
    parse_month,
    parse_number,
)

POINT, COMMA = DecimalSeparator.POINT, DecimalSeparator.COMMA
DATES = st.dates(date(1900, 1, 1), date(2199, 12, 31))
seeded = settings(derandomize=True, deadline=None, database=None)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1284.5", "1284.5"),
        ("1284,5", "1284.5"),
        ("1.284,50", "1284.5"),
        ("1,284.50", "1284.5"),
        ("1\N{NO-BREAK SPACE}284,5", "1284.5"),
        ("1.250.000", "1250000"),
        ("0,250", "0.25"),
        ("1234.567", "1234.567"),
        ("\N{MINUS SIGN}18,6", "-18.6"),
        ("18,6-", "-18.6"),
        ("(18.6)", "-18.6"),
    ],
)
def test_unambiguous_number_needs_no_decimal_separator(text, expected):
    assert parse_number(None, text) == Decimal(expected)


@pytest.mark.parametrize(
    ("separator", "text", "expected"),
    [
        (POINT, "1.250", "1.25"),
        (POINT, "1,250", "1250"),
        (COMMA, "1.250", "1250"),
        (COMMA, "1,250", "1.25"),
    ],
)
def test_decimal_separator_settles_an_ambiguous_number(separator, text, expected):
    assert parse_number(separator, text) == Decimal(expected)


def test_ambiguous_number_is_refused_without_a_decimal_separator():
    with pytest.raises(ValueError, match="pass --decimal-separator"):
        parse_number(None, "1.250")


@pytest.mark.parametrize("text", ["NaN", "inf", "n/a", "#DIV/0!", "1.2.3", "12,34.5", "--1", "1 2"])
def test_malformed_number_is_refused(text):
    with pytest.raises(ValueError, match="is not a number"):
        parse_number(POINT, text)


def test_number_that_a_spreadsheet_shortened_is_refused():
    with pytest.raises(ValueError, match="scientific notation"):
        parse_number(COMMA, "1,28E+03")


def test_amount_with_a_fraction_of_a_cent_is_refused():
    with pytest.raises(ValueError, match="has more than 2 decimals"):
        parse_cents(POINT, "12.345")


@seeded
@given(
    cents=st.integers(-999_999_999, 999_999_999),
    locale=st.sampled_from(["it_IT", "en_GB", "fr_FR", "nl_NL"]),
    separator=st.sampled_from([POINT, COMMA, None]),
)
def test_formatted_amount_round_trips_whatever_the_delimiter(cents, locale, separator):
    text = format_currency(Decimal(cents) / 100, "EUR", locale=locale)

    assert parse_cents(separator, text) == cents


@seeded
@given(
    quantity=st.decimals(0, 999_999_999, places=3),
    convention=st.sampled_from([("it_IT", COMMA), ("en_GB", POINT)]),
)
def test_formatted_quantity_round_trips_with_its_decimal_separator(quantity, convention):
    locale, separator = convention

    assert parse_number(separator, format_decimal(quantity, locale=locale)) == quantity


@seeded
@given(
    day=DATES,
    template=st.sampled_from(["{0:%Y-%m-%d}", "{0:%d/%m/%Y}", "{0.day}/{0.month}/{0.year}"]),
)
def test_formatted_date_round_trips(day, template):
    assert parse_date(template.format(day)) == day


@seeded
@given(day=DATES, date_format=st.sampled_from(["%Y-%m", "%m/%Y", "%Y-%m-01", "01/%m/%Y"]))
def test_formatted_month_round_trips(day, date_format):
    assert parse_month(day.strftime(date_format)) == day.replace(day=1)


@pytest.mark.parametrize("text", ["01/02/2026", "01/02/26", "01.02.2026", "01/02/2026 00:00:00"])
def test_date_is_day_first(text):
    assert parse_date(text) == date(2026, 2, 1)


@pytest.mark.parametrize("text", ["31/02/2027", "12/31/2026", "46022", "2026-12"])
def test_invalid_date_is_refused(text):
    with pytest.raises(ValueError, match="is not a valid date"):
        parse_date(text)


def test_month_is_read_as_italian_excel_rewrites_it():
    assert parse_month("dic-26") == date(2026, 12, 1)


@pytest.mark.parametrize("text", ["20/11/2026 9:30", "2026-11-20T08:30:00Z"])
def test_time_without_an_offset_is_in_rome(text):
    assert parse_date_or_instant(text) == datetime(2026, 11, 20, 8, 30, tzinfo=UTC)


@pytest.mark.parametrize("time_text", ["9:30", "09:30:00", "9.30", "09.30.00"])
def test_time_of_day_has_colons_or_dots(time_text):
    instant = parse_date_or_instant(f"10/01/2027 {time_text}")

    assert instant.isoformat() == "2027-01-10T09:30:00+01:00"
