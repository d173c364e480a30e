"""Runs a back-office operation from a command, and prints its result or its failure."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import Annotated, NoReturn, TypeVar

import typer
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import ProgrammingError

from favilla.backoffice.backends import Backends, connect_backends
from favilla.backoffice.errors import NotFoundError, escape_unprintable
from favilla.core.errors import OUTAGE_ERRORS
from favilla.core.fields import remove_spaces
from favilla.core.settings import BackofficeSettings

Result = TypeVar("Result")

CodeArgument = Annotated[str, typer.Argument(callback=remove_spaces)]


def print_line(text: str, *, is_error: bool = False) -> None:
    """Print `text`, which may hold what a customer typed, with no control sequence or markup."""
    typer.echo(escape_unprintable(text), err=is_error)


def exit_with_error(*lines: str) -> NoReturn:
    for line in lines:
        print_line(line, is_error=True)
    raise typer.Exit(1)


@contextmanager
def report_failures() -> Iterator[None]:
    """Turn the failures that an operator can fix into one line and exit status 1."""
    try:
        yield
    except ValidationError as error:
        problems = (f"{entry['loc'][0]}: {entry['msg']}" for entry in error.errors())
        exit_with_error(f"Invalid settings. {'; '.join(problems)}")
    except OUTAGE_ERRORS as error:
        cause = str(error.__cause__ or error).partition("\n")[0]
        exit_with_error(f"The database at DATABASE_URL is not available: {cause}")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        exit_with_error("The database at DATABASE_URL lacks a table; run `favilla migrate`.")
    except (NotFoundError, OSError) as error:
        exit_with_error(f"Error: {error}")


def run_operation(operation: Callable[[Backends], Awaitable[Result]]) -> Result:
    async def connect_and_run() -> Result:
        async with connect_backends(BackofficeSettings()) as backends:
            return await operation(backends)

    with report_failures():
        return asyncio.run(connect_and_run())
