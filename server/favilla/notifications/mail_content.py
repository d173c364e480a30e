"""The text of each mail, and its rendering as plain text and HTML."""

from dataclasses import dataclass
from datetime import timedelta
from email.message import EmailMessage

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from favilla.auth.models import RESET_TOKEN_LIFETIME
from favilla.notifications.models import OutboxKind
from favilla.profiles.models import Language

RESET_MINUTES = RESET_TOKEN_LIFETIME // timedelta(minutes=1)


@dataclass(frozen=True)
class MailText:
    subject: str
    heading: str
    body: str
    advice: str
    link_label: str | None = None


MAIL_TEXTS = {
    (OutboxKind.PASSWORD_RESET, Language.EN): MailText(
        subject="Reset your Favilla password",
        heading="Choose a new password",
        body="We received a request to reset the password of your Favilla account. "
        f"The link works once and expires in {RESET_MINUTES} minutes.",
        advice="If you did not ask for this, ignore this e-mail: your password stays the same.",
        link_label="Reset password",
    ),
    (OutboxKind.PASSWORD_RESET, Language.IT): MailText(
        subject="Reimposta la password di Favilla",
        heading="Scegli una nuova password",
        body="Abbiamo ricevuto una richiesta di reimpostare la password del tuo account Favilla. "
        f"Il link si può usare una sola volta e scade tra {RESET_MINUTES} minuti.",
        advice="Se la richiesta non è tua, ignora questa e-mail: la password resta invariata.",
        link_label="Reimposta la password",
    ),
    (OutboxKind.PASSWORD_CHANGED, Language.EN): MailText(
        subject="Your Favilla password was changed",
        heading="Password changed",
        body="The password of your Favilla account has been changed. "
        "On your other devices, sign in again with the new one.",
        advice="If this was not you, reset your password from the app's sign-in screen "
        "and call the customer service number on your bill.",
    ),
    (OutboxKind.PASSWORD_CHANGED, Language.IT): MailText(
        subject="La tua password di Favilla è stata modificata",
        heading="Password modificata",
        body="La password del tuo account Favilla è stata modificata. "
        "Sugli altri dispositivi, accedi di nuovo con quella nuova.",
        advice="Se non l'hai modificata tu, reimpostala dalla schermata di accesso dell'app "
        "e chiama il servizio clienti al numero che trovi in bolletta.",
    ),
    (OutboxKind.EMAIL_CHANGED, Language.EN): MailText(
        subject="Your Favilla sign-in e-mail was changed",
        heading="Sign-in e-mail changed",
        body="Your Favilla account now uses a different e-mail address. "
        "You can no longer sign in with this one.",
        advice="If this was not you, call the customer service number on your bill "
        "and we will block the access.",
    ),
    (OutboxKind.EMAIL_CHANGED, Language.IT): MailText(
        subject="La tua e-mail di accesso a Favilla è cambiata",
        heading="E-mail di accesso modificata",
        body="Il tuo account Favilla ora usa un altro indirizzo e-mail. "
        "Con questo non è più possibile accedere.",
        advice="Se non l'hai modificata tu, chiama il servizio clienti al numero che trovi "
        "in bolletta: bloccheremo l'accesso.",
    ),
    (OutboxKind.REGISTERED, Language.EN): MailText(
        subject="Your Favilla account is active",
        heading="Welcome to Favilla",
        body="An account was created in the Favilla app with your customer code. "
        "It shows your bills, consumption and supplies.",
        advice="If this was not you, call the customer service number on your bill "
        "and we will block the access.",
    ),
    (OutboxKind.REGISTERED, Language.IT): MailText(
        subject="Il tuo account Favilla è attivo",
        heading="Ti diamo il benvenuto in Favilla",
        body="Nell'app Favilla è stato creato un account con il tuo codice cliente. "
        "Da lì si consultano le tue bollette, i consumi e le forniture.",
        advice="Se non l'hai creato tu, chiama il servizio clienti al numero che trovi "
        "in bolletta: bloccheremo l'accesso.",
    ),
}

FOOTERS = {
    Language.EN: "This is an automatic message. Favilla never asks for your password by e-mail.",
    Language.IT: "Questo è un messaggio automatico. Favilla non chiede mai la password via e-mail.",
}

_templates = Environment(
    loader=PackageLoader("favilla.notifications"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_mail(kind: OutboxKind, language: Language, link: str | None) -> EmailMessage:
    text = MAIL_TEXTS[kind, language]
    context = {"text": text, "language": language, "link": link, "footer": FOOTERS[language]}
    mail = EmailMessage()
    mail["Subject"] = text.subject
    mail.set_content(_templates.get_template("mail.txt").render(context))
    mail.add_alternative(_templates.get_template("mail.html").render(context), subtype="html")
    return mail
