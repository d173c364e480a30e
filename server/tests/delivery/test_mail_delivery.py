import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from sqlmodel import select

from dev.server.smtp_sink import SmtpSink
from favilla.auth.models import ResetToken
from favilla.auth.reset_tokens import hash_reset_token
from favilla.notifications.mail_content import render_mail
from favilla.notifications.mail_delivery import send_next_mail
from favilla.notifications.models import OutboxKind
from tests.delivery.helpers import count_outbox_rows, publish_mail, publish_message
from tests.support import factories


@pytest.fixture
async def reset_request(session, login):
    await publish_mail(session, OutboxKind.PASSWORD_RESET, "mario@example.com")


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """The server side of a certificate that the client trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.mark.parametrize(
    ("kind", "language", "subject"),
    [
        ("password_reset", "en", "Reset your Favilla password"),
        ("password_reset", "it", "Reimposta la password di Favilla"),
        ("password_changed", "en", "Your Favilla password was changed"),
        ("password_changed", "it", "La tua password di Favilla è stata modificata"),
        ("email_changed", "en", "Your Favilla sign-in e-mail was changed"),
        ("email_changed", "it", "La tua e-mail di accesso a Favilla è cambiata"),
        ("registered", "en", "Your Favilla account is active"),
        ("registered", "it", "Il tuo account Favilla è attivo"),
    ],
)
async def test_a_mail_uses_the_language_of_the_account(
    database, settings, session, sink, kind, language, subject
):
    account = await factories.create_account(session, language=language)
    await factories.create_login(session, account, email="anna@example.com")
    await publish_mail(session, kind, "anna@example.com", account.id)

    await send_next_mail(database, settings)

    assert [(mail.recipient, mail.subject) for mail in sink.mails] == [
        ("anna@example.com", subject)
    ]


async def test_the_reset_link_holds_the_token_whose_hash_is_stored(
    database, settings, session, sink, reset_request
):
    await send_next_mail(database, settings)

    page, token = sink.mails[0].links[0].split("?token=")
    assert page == "https://favilla.example.com/auth/reset"
    assert await session.scalar(select(ResetToken.token_hash)) == hash_reset_token(token)


def test_the_html_part_escapes_the_link():
    mail = render_mail("password_reset", "en", 'https://example.com/?a=1&b="2"')

    assert 'href="https://example.com/?a=1&amp;b=&#34;2&#34;"' in mail.get_body().get_content()


async def test_a_reset_for_an_unknown_address_is_discarded(database, settings, session, sink):
    await publish_mail(session, OutboxKind.PASSWORD_RESET, "unknown@example.com")

    await send_next_mail(database, settings)

    assert sink.mails == []
    assert await count_outbox_rows(session) == 0


async def test_a_push_is_not_taken_for_a_mail(database, settings, session, account):
    await publish_message(session, account)

    assert await send_next_mail(database, settings) is False


@pytest.mark.parametrize(
    ("refusals", "row_count"),
    [
        pytest.param({}, 0, id="accepted"),
        pytest.param({"mario@example.com": "550 5.1.1 No such user"}, 0, id="no mailbox"),
        pytest.param({"mario@example.com": "451 4.7.1 Try again later"}, 1, id="temporary"),
        pytest.param({"mario@example.com": "554 5.7.1 Relay denied"}, 1, id="misconfigured"),
    ],
)
async def test_a_mail_stays_in_the_outbox_while_a_retry_can_succeed(
    database, settings, session, sink, reset_request, refusals, row_count
):
    sink.refusals = refusals

    await send_next_mail(database, settings)

    assert await count_outbox_rows(session) == row_count


async def test_smtp_scheme_sends_nothing_to_a_server_without_starttls(
    database, settings, session, sink, smtp_port, reset_request
):
    settings.smtp_url = f"smtp://127.0.0.1:{smtp_port}"

    await send_next_mail(database, settings)

    assert sink.mails == []
    assert await count_outbox_rows(session) == 1


@pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")
async def test_smtp_scheme_logs_in_after_starttls(
    database, settings, smtp_port, tls_context, reset_request
):
    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"app@example.com", b"p/ss"), handled=False)

    settings.smtp_url = f"smtp://app%40example.com:p%2Fss@127.0.0.1:{smtp_port}"
    sink = SmtpSink()

    with sink.listen(
        smtp_port, tls_context=tls_context, auth_required=True, authenticator=authenticate
    ):
        await send_next_mail(database, settings)

    assert len(sink.mails) == 1


@pytest.mark.parametrize(("is_trusted", "mail_count"), [(True, 1), (False, 0)])
async def test_smtps_scheme_sends_only_to_a_trusted_certificate(
    database, settings, smtp_port, tls_context, reset_request, monkeypatch, is_trusted, mail_count
):
    if not is_trusted:
        monkeypatch.delenv("SSL_CERT_FILE")
    settings.smtp_url = f"smtps://127.0.0.1:{smtp_port}"
    sink = SmtpSink()

    with sink.listen(smtp_port, ssl_context=tls_context):
        await send_next_mail(database, settings)

    assert len(sink.mails) == mail_count
