"""Commands for what customers ask of the back office. A list prints one JSON object per line."""

from uuid import UUID

import typer

from favilla.backoffice import logins, queues
from favilla.backoffice.backends import Backends
from favilla.backoffice.commands.runtime import CodeArgument, print_line, run_operation
from favilla.core.pagination import MAX_LIMIT, PagedQuery
from favilla.core.schemas import Schema

profile_edits_app = typer.Typer(help="List and acknowledge the details that customers edited.")
self_readings_app = typer.Typer(help="List and acknowledge the meter readings that customers sent.")
deletion_requests_app = typer.Typer(help="List and complete requests for data deletion.")
customers_app = typer.Typer(help="Unlink a login, and enable registration again.")


@profile_edits_app.command("list")
def list_profile_edits() -> None:
    """Print the pending edits, newest first."""
    _print_queue(queues.PROFILE_EDITS, queues.PendingProfileEdit)


@profile_edits_app.command("acknowledge")
def acknowledge_profile_edit(edit_id: UUID) -> None:
    """Accept an edit. Until then, imports do not change what the customer sees in that field."""
    run_operation(lambda backends: queues.acknowledge_profile_edit(backends, edit_id))
    print_line(f"Acknowledged profile edit {edit_id}.")


@self_readings_app.command("list")
def list_self_readings() -> None:
    """Print the pending self readings, newest first."""
    _print_queue(queues.SELF_READINGS, queues.PendingSelfReading)


@self_readings_app.command("acknowledge")
def acknowledge_self_reading(self_reading_id: UUID) -> None:
    """Accept a self reading. The app then shows it as received."""
    run_operation(lambda backends: queues.acknowledge_self_reading(backends, self_reading_id))
    print_line(f"Acknowledged self reading {self_reading_id}.")


@deletion_requests_app.command("list")
def list_deletion_requests() -> None:
    """Print the pending requests, newest first."""
    _print_queue(queues.DELETION_REQUESTS, queues.PendingDeletionRequest)


@deletion_requests_app.command("complete")
def complete_deletion(customer_code: CodeArgument) -> None:
    """Delete the login, messages and whatever the customer entered. Billing records stay."""
    run_operation(lambda backends: logins.complete_deletion(backends, customer_code))
    print_line(f"Completed the deletion for customer {customer_code}.")


@customers_app.command("unlink")
def unlink_login(customer_code: CodeArgument) -> None:
    """Remove the login with its pending edits and self readings, and block registration."""
    run_operation(lambda backends: logins.unlink_login(backends, customer_code))
    print_line(f"Unlinked customer {customer_code}. Registration is blocked.")


@customers_app.command("enable-registration")
def enable_registration(customer_code: CodeArgument) -> None:
    """Let an unlinked customer register again."""
    run_operation(lambda backends: logins.enable_registration(backends, customer_code))
    print_line(f"Customer {customer_code} can register.")


def _print_queue(query: PagedQuery, item_schema: type[Schema]) -> None:
    async def print_pages(backends: Backends) -> None:
        cursor = None
        while True:
            page = await query.fetch_page(backends.database, cursor, MAX_LIMIT)
            for item in page["items"]:
                print_line(item_schema.model_validate(item).model_dump_json(by_alias=True))
            if not (cursor := page["nextCursor"]):
                return

    run_operation(print_pages)
