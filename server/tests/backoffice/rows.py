"""JSON rows for the customer and the supply of the `account` and `supply` fixtures."""

CUSTOMER_CODE = "00700001"
POD = "IT001E00000701"
PDR = "00880000000701"
PDF = b"%PDF-1.7\nfirst version\n%%EOF"

SUPPLY_KEY = {"customerCode": CUSTOMER_CODE, "pointCode": POD}
BILL_KEY = SUPPLY_KEY | {"number": "E-1", "issueDate": "2027-01-06"}

BILL_HEADER = (
    "customer_code,point_code,number,issue_date,period_from,period_to,due_date,amount,vat,status,"
    "consumption_qty"
)
BILL_LINE = (
    f"{CUSTOMER_CODE},{POD},E-1,2027-01-06,2026-11-01,2026-12-31,2027-01-26,131.40,11.95,unpaid,411"
)


def build_customer(**fields):
    defaults = {
        "customerCode": CUSTOMER_CODE,
        "type": "residential",
        "firstName": "Mario",
        "lastName": "Rossi",
        "taxCode": "RSSMRA70A01H501S",
        "phone": "+390200000001",
        "email": "contact@example.com",
        "postalAddress": "Via Roma 1, 20121 Milano MI",
    }
    return defaults | fields


def build_supply(**fields):
    defaults = {
        "commodity": "electricity",
        "address": "Via Roma 1, 20121 Milano MI",
        "tariffName": "Luce Fissa",
        "status": "active",
        "startDate": "2024-01-01",
    }
    return SUPPLY_KEY | defaults | fields


def build_bill(**fields):
    defaults = {
        "periodFrom": "2026-11-01",
        "periodTo": "2026-12-31",
        "dueDate": "2027-01-26",
        "amountCents": 13140,
        "vatCents": 1195,
        "status": "unpaid",
        "consumptionQty": 411,
    }
    return BILL_KEY | defaults | fields


def build_reading(**fields):
    return SUPPLY_KEY | {"month": "2026-12-01", "quantity": 199, "source": "actual"} | fields


def build_message(**fields):
    defaults = {"reference": "works", "title": "Maintenance", "body": "From 9 to 11."}
    return {"customerCode": CUSTOMER_CODE} | defaults | fields
