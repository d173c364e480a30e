"""An SMTP server that keeps every mail in memory."""

import re
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str
    links: list[str]
    received_at: float = field(default_factory=time.monotonic)


@dataclass
class SmtpSink:
    on_mail: Callable[[Mail], None] = lambda _: None
    mails: list[Mail] = field(default_factory=list)
    # Tests map a recipient to the SMTP reply that refuses it.
    refusals: dict[str, str] = field(default_factory=dict)

    @contextmanager
    def listen(self, port: int, **smtp_options: Any) -> Iterator[None]:  # noqa: ANN401
        controller = Controller(
            self, hostname="127.0.0.1", port=port, server_hostname="localhost", **smtp_options
        )
        controller.start()
        try:
            yield
        finally:
            controller.stop()

    def create_router(self) -> APIRouter:
        router = APIRouter()
        router.get("/mails")(self.list_mails)
        return router

    def list_mails(self, to: str) -> list[Mail]:
        return [mail for mail in self.mails if mail.recipient == to]

    async def handle_RCPT(  # noqa: N802 (aiosmtpd's hook name)
        self, _server: SMTP, _session: Session, envelope: Envelope, address: str, _options: object
    ) -> str:
        if address in self.refusals:
            return self.refusals[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(  # noqa: N802 (aiosmtpd's hook name)
        self, _server: SMTP, _session: Session, envelope: Envelope
    ) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        bodies = {part.get_content_subtype(): part.get_content() for part in message.iter_parts()}
        mail = Mail(
            recipient=envelope.rcpt_tos[0],
            subject=str(message["Subject"]),
            text=bodies["plain"],
            html=bodies["html"],
            links=re.findall(r"https?://\S+", bodies["plain"]),
        )
        self.mails.append(mail)
        self.on_mail(mail)
        return "250 OK"
