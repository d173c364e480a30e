"""The `favilla` command."""

import typer

from favilla.backoffice.commands import corrections, customers
from favilla.backoffice.commands.import_file import import_file
from favilla.backoffice.commands.runtime import print_line, report_failures
from favilla.core.migrations import migrate_database
from favilla.core.settings import DatabaseSettings

app = typer.Typer(
    help="Back-office operations. They need DATABASE_URL, REDIS_URL and PDF_DIRECTORY.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.command("import")(import_file)
app.add_typer(corrections.delete_app, name="delete")
app.add_typer(corrections.pdf_app, name="pdf")
app.add_typer(customers.profile_edits_app, name="profile-edits")
app.add_typer(customers.self_readings_app, name="self-readings")
app.add_typer(customers.deletion_requests_app, name="deletion-requests")
app.add_typer(customers.customers_app, name="customers")


@app.command()
def migrate() -> None:
    """Create or update the tables of the database at DATABASE_URL."""
    with report_failures():
        migrate_database(DatabaseSettings().database_url)
    print_line("The database is up to date.")
