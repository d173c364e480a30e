"""Sends the outbox's mails by SMTP."""

import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote, urlsplit

import aiosmtplib
import structlog
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from favilla.auth.models import Login
from favilla.auth.reset_tokens import create_reset_link
from favilla.core.database import Database
from favilla.core.settings import Settings
from favilla.notifications.mail_content import render_mail
from favilla.notifications.models import Outbox, OutboxKind, OutboxPriority
from favilla.notifications.outbox import claim_due_rows, complete_rows, schedule_retry
from favilla.profiles.models import Account

SMTP_TIMEOUT_SECONDS = 30

logger = structlog.get_logger()


async def send_next_mail(database: Database, settings: Settings) -> bool:
    """Attempt the mail that has been due the longest. Return False when none is due."""
    async with database.open_session() as session:
        row_ids = await claim_due_rows(session, col(Outbox.priority) == OutboxPriority.MAIL, 1)
        if not row_ids:
            return False
        # With its lease committed first, a row that cannot be prepared does not block the others.
        await session.commit()
        mail = await _prepare_mail(session, settings, await session.get_one(Outbox, row_ids[0]))
        await session.commit()

        if mail is None or await _attempt_delivery(settings.smtp_url, mail):
            await complete_rows(session, row_ids)
        else:
            await schedule_retry(session, row_ids)
        await session.commit()
    return True


async def _prepare_mail(
    session: AsyncSession, settings: Settings, row: Outbox
) -> EmailMessage | None:
    """Build the mail and add its reset token to `session`. Return None for an unknown address."""
    link = None
    if row.kind == OutboxKind.PASSWORD_RESET:
        by_email = select(Account).join(Login).where(Login.email == row.recipient)
        account = (await session.exec(by_email)).first()
        if account is None:
            return None
        link, reset_token = create_reset_link(settings.public_url, account.id)
        session.add(reset_token)
    else:
        account = await session.get_one(Account, row.account_id)

    _, sender_address = parseaddr(settings.mail_from)
    mail = render_mail(row.kind, account.language, link)
    mail["From"] = settings.mail_from
    mail["To"] = row.recipient
    mail["Date"] = formatdate(usegmt=True)
    mail["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    mail["Auto-Submitted"] = "auto-generated"
    return mail


async def _attempt_delivery(smtp_url: str, mail: EmailMessage) -> bool:
    """Return True when the outcome is final: `mail` was accepted, or its recipient is invalid."""
    try:
        await _send_by_smtp(smtp_url, mail)
    except aiosmtplib.SMTPRecipientsRefused as error:
        refusal = error.recipients[0]
        logger.warning("mail_recipient_refused", code=refusal.code)
        # Class 5.7 is a policy refusal, such as a denied relay, which the operator can correct.
        return refusal.code >= 500 and not refusal.message.startswith("5.7.")
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.warning("mail_not_sent", error=type(error).__name__)
        return False
    return True


async def _send_by_smtp(smtp_url: str, mail: EmailMessage) -> None:
    url = urlsplit(smtp_url)
    async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
        await aiosmtplib.send(
            mail,
            hostname=url.hostname,
            port=url.port,
            username=url.username and unquote(url.username),
            password=url.password and unquote(url.password),
            use_tls=url.scheme == "smtps",
            # True makes STARTTLS mandatory: the default would fall back to plain text.
            start_tls=url.scheme == "smtp",
        )
