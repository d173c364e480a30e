"""Keyset pagination, newest first, with no count query."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import UTC, date, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Query, Response
from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import Date, Integer, Select, bindparam, tuple_

from favilla.core.database import AnyRow, Database
from favilla.core.errors import FieldCode, FieldError
from favilla.core.schemas import Schema

DEFAULT_LIMIT = 100
MAX_LIMIT = 500

Cursor = Annotated[str | None, Query(max_length=200, description="`nextCursor` of the last page")]
Limit = Annotated[int, Query(ge=1, le=MAX_LIMIT)]

Item = TypeVar("Item")

# The bounds keep a forged instant from overflowing when it is converted to UTC.
_Instant = Annotated[
    AwareDatetime, Field(gt=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC))
]
_DATE_KEY: TypeAdapter[Any] = TypeAdapter(tuple[date, UUID])
_INSTANT_KEY: TypeAdapter[Any] = TypeAdapter(tuple[_Instant, UUID])


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class PagedQuery:
    """A statement ordered by its date or instant column `sort_by`, then by its `id` column.

    Create it once, at import: building a statement costs more than running it.
    """

    def __init__(self, statement: Select[*tuple[Any, ...]], sort_by: str) -> None:
        columns = statement.selected_columns
        sort_column, id_column = columns[sort_by], columns["id"]
        self._keys = list(map(to_camel, columns.keys()))
        self._sort_by = sort_by
        self._key_adapter = _DATE_KEY if isinstance(sort_column.type, Date) else _INSTANT_KEY
        self._first_page = statement.order_by(sort_column.desc(), id_column.desc()).limit(
            bindparam("row_limit", type_=Integer)
        )
        self._next_page = self._first_page.where(
            tuple_(sort_column, id_column)
            < tuple_(
                bindparam("cursor_value", type_=sort_column.type),
                bindparam("cursor_id", type_=id_column.type),
            )
        )

    async def fetch_page(
        self, database: Database, cursor: str | None, limit: int, **parameters: object
    ) -> dict[str, Any]:
        """Return a `Page` with camelCase keys. `parameters` are the statement's bind parameters."""
        statement = self._first_page
        if cursor:
            statement = self._next_page
            parameters["cursor_value"], parameters["cursor_id"] = self._decode_cursor(cursor)
        rows = await database.fetch_all(statement, parameters | {"row_limit": limit + 1})
        return {
            "items": [dict(zip(self._keys, row, strict=True)) for row in rows[:limit]],
            "nextCursor": self._encode_cursor(rows[limit - 1]) if len(rows) > limit else None,
        }

    async def fetch_response(
        self, database: Database, cursor: str | None, limit: int, **parameters: object
    ) -> Response:
        """Serialize the page directly. Its typed columns need no pass through response models."""
        page = await self.fetch_page(database, cursor, limit, **parameters)
        return Response(to_json(page), media_type="application/json")

    def _encode_cursor(self, row: AnyRow) -> str:
        key = (getattr(row, self._sort_by), row.id)
        return urlsafe_b64encode(self._key_adapter.dump_json(key)).decode()

    def _decode_cursor(self, cursor: str) -> tuple[date, UUID]:
        try:
            key: tuple[date, UUID] = self._key_adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise FieldError("cursor", FieldCode.INVALID) from error
        return key
