"""Draws a bill on one A4 page, in Italian like a real one. Lengths are millimetres."""

from babel.numbers import format_currency, format_decimal
from fpdf import FPDF

from dev.server.demo.bills import IBAN, PAYEE, DemoBillRow
from dev.server.demo.customers import DemoSupply

DARK, ACCENT, SOFT, BORDER = "#2A160D", "#B04A18", "#F7F3EC", "#E4DBCB"
TEXT, MUTED, ON_DARK = "#1D1712", "#6A5C4A", "#FBE9DD"
LEFT, MIDDLE, WIDTH = 18, 112, 174

COMMODITIES = {"electricity": ("luce", "POD", "kWh"), "gas": ("gas", "PDR", "Smc")}
LINE_LABELS = {
    "consumption": "Quota consumi",
    "fixed": "Quota fissa",
    "power": "Quota potenza",
    "excise": "Accise",
    "vat": "IVA",
    "bonus": "Bonus",
    "recalculation": "Ricalcoli",
    "tv_licence": "Canone RAI",
}


def format_euros(cents: int) -> str:
    return format_currency(cents / 100, "EUR", locale="it_IT")


class BillPage(FPDF):
    def __init__(self, supply: DemoSupply, bill: DemoBillRow) -> None:
        super().__init__()
        self.supply, self.bill = supply, bill
        self.core_fonts_encoding = "windows-1252"
        self.set_title(f"Bolletta {bill.number}")
        self.set_auto_page_break(False)
        self.add_page()
        self.draw_banner()
        self.draw_parties()
        self.draw_totals()
        self.draw_lines()
        self.draw_payment()

    def draw_text(
        self,
        x: float,
        y: float,
        text: str,
        size: int = 10,
        color: str = TEXT,
        *,
        bold: bool = False,
        right: bool = False,
    ) -> None:
        self.set_font("Helvetica", "B" if bold else "", size)
        self.set_text_color(color)
        self.text(x - self.get_string_width(text) if right else x, y, text)

    def draw_section(self, x: float, y: float, label: str, *lines: str) -> None:
        self.draw_text(x, y, label.upper(), 8, ACCENT, bold=True)
        for index, line in enumerate(lines):
            self.draw_text(x, y + 6.5 + 5.2 * index, line)

    def draw_banner(self) -> None:
        self.set_fill_color(DARK)
        self.rect(0, 0, self.w, 38, "F")
        self.set_fill_color("#F4C152")
        self.star(LEFT + 6, 19, 2, 6.5, 4, style="F")
        self.draw_text(LEFT + 16, 22.3, "Favilla", 26, ON_DARK, bold=True)
        name = COMMODITIES[self.supply.row.commodity][0]
        self.draw_text(LEFT + WIDTH, 18, f"Bolletta {name}", 14, ON_DARK, bold=True, right=True)
        issue = f"n. {self.bill.number} del {self.bill.issue_date:%d/%m/%Y}"
        self.draw_text(LEFT + WIDTH, 24.5, issue, 10, ON_DARK, right=True)

    def draw_parties(self) -> None:
        customer, row = self.supply.customer, self.supply.row
        self.draw_section(
            LEFT,
            52,
            "Intestatario",
            customer.company_name or f"{customer.first_name} {customer.last_name}",
            customer.postal_address,
            f"Codice cliente {customer.customer_code}",
            f"Codice fiscale {customer.tax_code}",
        )
        point = f"{COMMODITIES[row.commodity][1]} {row.point_code}"
        offer, faults = f"Offerta {row.tariff_name}", f"Guasti {row.fault_phone}"
        self.draw_section(
            MIDDLE + 8, 52, "Fornitura", row.address.split(",")[0], point, offer, faults
        )

    def draw_totals(self) -> None:
        bill = self.bill
        self.set_fill_color(SOFT)
        self.rect(LEFT, 86, WIDTH, 36, "F", round_corners=True, corner_radius=4)
        unit = COMMODITIES[self.supply.row.commodity][2]
        quantity = format_decimal(bill.consumption_qty, locale="it_IT")
        total_label = "A tuo credito" if bill.amount_cents < 0 else "Totale da pagare"
        self.draw_text(LEFT + 8, 98, total_label, 10, MUTED)
        total = format_euros(abs(bill.amount_cents))
        self.draw_text(LEFT + 8, 112, total, 30, ACCENT, bold=True)
        for x, label, value in (
            (MIDDLE - 10, "Scadenza", f"{bill.due_date:%d/%m/%Y}"),
            (MIDDLE + 34, "Consumo", f"{quantity} {unit}"),
        ):
            self.draw_text(x, 98, label, 10, MUTED)
            self.draw_text(x, 110, value, 16, bold=True)

    def draw_lines(self) -> None:
        period = f"dal {self.bill.period_from:%d/%m/%Y} al {self.bill.period_to:%d/%m/%Y}"
        self.draw_section(LEFT, 136, f"Scontrino dell'energia, {period}")
        self.set_draw_color(BORDER)
        y = 146
        for line in self.bill.lines:
            self.draw_text(LEFT, y, LINE_LABELS[line.kind], 11)
            self.draw_text(LEFT + WIDTH, y, format_euros(line.amount_cents), 11, right=True)
            self.line(LEFT, y + 3.5, LEFT + WIDTH, y + 3.5)
            y += 10
        self.draw_text(LEFT, y + 1, "Totale", 13, bold=True)
        total = format_euros(self.bill.amount_cents)
        self.draw_text(LEFT + WIDTH, y + 1, total, 13, bold=True, right=True)

    def draw_payment(self) -> None:
        bill = self.bill
        if bill.amount_cents <= 0:
            self.draw_section(LEFT, 236, "Pagamento", "Non c'è nulla da pagare.")
        elif bill.direct_debit_date:
            debit = f"Addebiteremo l'importo sul tuo conto il {bill.direct_debit_date:%d/%m/%Y}."
            self.draw_section(LEFT, 236, "Domiciliazione bancaria", debit)
        else:
            notice = f"Codice avviso {bill.pagopa_notice_number}"
            creditor = f"Ente creditore {bill.pagopa_creditor_code}"
            self.draw_section(LEFT, 236, "Paga con pagoPA", notice, creditor)
            transfer = (PAYEE, IBAN, bill.transfer_reference or "")
            self.draw_section(MIDDLE + 8, 236, "Oppure con bonifico", *transfer)
        self.draw_text(
            LEFT, 284, "Documento dimostrativo: persone e dati sono inventati.", 8, MUTED
        )
