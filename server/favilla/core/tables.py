"""The base class and the column helpers of all tables.

Defaults are declared on the server too, so that `INSERT ... SELECT` computes them for each row.
"""

from enum import StrEnum
from typing import Any
from uuid import uuid4

from pydantic import BaseModel
from pydantic.alias_generators import to_snake
from sqlalchemy import (
    ColumnElement,
    Double,
    Enum,
    Numeric,
    Select,
    String,
    cast,
    func,
    select,
)
from sqlalchemy.orm import declared_attr
from sqlmodel import Field, SQLModel

from favilla.core.clock import get_now

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Table(SQLModel):
    @declared_attr.directive
    @classmethod
    def __tablename__(cls) -> str:
        return to_snake(cls.__name__)


def id_field() -> Any:  # noqa: ANN401
    return Field(
        default_factory=uuid4,
        primary_key=True,
        sa_column_kwargs={"default": None, "server_default": func.gen_random_uuid()},
    )


def now_field() -> Any:  # noqa: ANN401
    return Field(
        default_factory=get_now, sa_column_kwargs={"default": None, "server_default": func.now()}
    )


def default_field(default: bool | int) -> Any:  # noqa: ANN401
    return Field(default=default, sa_column_kwargs={"server_default": str(default).lower()})


def enum_field(enum: type[StrEnum], default: StrEnum | None = None) -> Any:  # noqa: ANN401
    """Declare a PostgreSQL enum column that stores the values of `enum`, not its member names."""
    column_type: Any = Enum(
        enum, name=to_snake(enum.__name__), values_callable=lambda _: [*map(str, enum)]
    )
    if default is None:
        return Field(sa_type=column_type)
    return Field(default, sa_type=column_type, sa_column_kwargs={"server_default": default.value})


def select_fields(
    table: type[Table], schema: type[BaseModel], **expressions: ColumnElement[Any]
) -> Select[*tuple[Any, ...]]:
    """Select the fields of `schema` as plain columns: from `expressions`, or else from `table`."""
    table_columns = SQLModel.metadata.tables[str(table.__tablename__)].columns
    columns = dict(table_columns.items()) | expressions
    return select(*(_cast_for_json(columns[name]).label(name) for name in schema.model_fields))


def _cast_for_json(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """A decimal would serialize to a JSON string, and an enum member is slower than its value."""
    if isinstance(column.type, Numeric):
        return cast(column, Double)
    if isinstance(column.type, Enum):
        return cast(column, String)
    return column
